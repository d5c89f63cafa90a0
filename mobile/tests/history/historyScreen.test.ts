import { act, fireEvent, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { analysisStore } from '@/features/analyses/analysisStore';
import { useIsForeground } from '@/features/core/deviceState';
import { asItems, sortAnalyses } from '@/features/history/historyItems';

import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { accountServer, storeSession } from '../sync/accountServer';

const BANNER = 'Showing cached results';
const rows = () => screen.queryAllByTestId('history-row');

let server;
beforeEach(() => void (server = accountServer()));

test('rows are newest first, with key, tempo, corrections and where they are stored', async () => {
  const older = sampleAnalysis({ title: '<b>"Old"</b> 🎸', keyTonic: null, keyMode: null });
  const newer = sampleAnalysis({ sourceType: 'record', keyOverride: { tonic: 10, mode: 'major' } });
  await renderApp('/history', [older, newer]);
  await act(() => analysisStore.edit(older.id, { bpmOverride: 60 }));

  expect(rows()[0]).toHaveTextContent(/B♭ major · 120\.0 BPMKey set by you.*On this device/);
  expect(rows()[1]).toHaveTextContent(/^<b>"Old"<\/b> 🎸No clear key · 60\.0 BPMTempo set by you/);
  fireEvent.press(rows()[0]);
  await passTime(0);
  expect(screen).toHavePathname(`/result/${newer.id}`);
});

test('a row shows its wheel code, and a doubtful key is marked until it is corrected', async () => {
  const doubtful = sampleAnalysis({ keyConfidence: 0.29 });
  await renderApp('/history', [sampleAnalysis({ keyConfidence: 0.3 }), doubtful]);
  expect(rows()[0]).toHaveTextContent(/BPM(?!Low).*8A$/);
  expect(rows()[1]).toHaveTextContent(/BPMLow confidence.*8A\?$/);
  await act(() => analysisStore.edit(doubtful.id, { keyOverride: { tonic: 0, mode: 'major' } }));
  expect(rows()[1]).toHaveTextContent(/BPMKey set by you.*8B$/);
});

test('search narrows the list and its count, and sorting keeps the search', async () => {
  const songs = [
    sampleAnalysis({ title: 'Slow', bpm: 90 }),
    sampleAnalysis({ title: 'Bright', keyTonic: 0, keyMode: 'major' }),
    sampleAnalysis({ title: 'Fast', bpm: 140 }),
  ];
  await renderApp('/history', songs);
  const titles = () =>
    rows().map((row) => within(row).getByText(/^(Slow|Bright|Fast)$/).children[0]);
  fireEvent.changeText(screen.getByRole('searchbox'), 'a minor');
  expect(titles()).toEqual(['Fast', 'Slow']);
  expect(screen.getByText('2 of 3 analyses')).toBeOnTheScreen();
  await press('Sort');
  await press('Tempo');
  expect(titles().sort()).toEqual(['Fast', 'Slow']);
  expect(screen.getByRole('heading', { name: '90–99 BPM' })).toBeOnTheScreen();

  fireEvent.changeText(screen.getByRole('searchbox'), 'polka');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Export/ })).toBeDisabled();
  await press('Clear search');
  expect(rows()).toHaveLength(3);
});

test.each(['too_short', 'decode_error', 'too_large', 'audio_missing'])(
  'a row that failed with %s offers no Retry',
  async (errorCode) => {
    await renderApp('/history', [sampleAnalysis({ status: 'failed', errorCode })]);
    expect(rows()).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  },
);

test('rows are grouped by local date', () => {
  const on = (month, day, hour) =>
    sampleAnalysis({ createdAt: new Date(2027, month, day, hour).toISOString() });
  const analyses = [on(1, 1, 9), on(2, 20, 0), on(2, 19, 23), on(2, 13, 0), on(2, 12, 23)];
  const items = asItems(sortAnalyses([...analyses, on(2, 21, 9)], 'date', +new Date(2027, 2, 20)));
  expect(items.map(({ group, isFirst, isLast }) => [isFirst ? group : null, isLast])).toEqual([
    ['Today', false],
    [null, true],
    ['Yesterday', true],
    ['Previous 7 days', true],
    ['March 2027', true],
    ['February 2027', true],
  ]);
});

test('a failed row says why, and Retry finishes it', async () => {
  await storeSession('ann');
  disk.files.set('file:///document/a.mp3', 10);
  const failed = { status: 'failed', errorCode: 'timeout', localAudioPath: 'a.mp3' };
  await renderApp('/history', [sampleAnalysis(failed)]);
  expect(rows()[0]).toHaveTextContent(/The analysis timed out/);
  await press('Retry');
  expect(rows()[0]).toHaveTextContent(/A minor · 120\.0 BPM.*Synced/);
});

test('the screen reader’s Delete asks first, then reaches the server', async () => {
  await server.put('ann', sampleAnalysis());
  await storeSession('ann');
  await renderApp('/history');
  const remove = () =>
    fireEvent(rows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  void remove();
  await press('Cancel');
  expect(rows()).toHaveLength(1);
  void remove();
  await press('Delete');
  expect(screen.getByText('No analyses yet')).toBeOnTheScreen();
  expect(server.live('ann')).toEqual([]);
});

test('another account’s rows are hidden, on Result too', async () => {
  const bobs = sampleAnalysis({ ownerId: 'bob', syncState: 'dirty' });
  await storeSession('ann');
  await renderApp(`/result/${bobs.id}`, [bobs]);
  expect(screen.getByText('This analysis is not here')).toBeOnTheScreen();
  await press('Open History');
  expect([rows(), server.live('ann')]).toEqual([[], []]);
});

test('an account whose history has not arrived is not told that it has none', async () => {
  await storeSession('ann');
  server.failure = 'down';
  await renderApp('/history');
  expect(screen.getByText('Your history is not on this device')).toBeOnTheScreen();
  server.failure = null;
  await passTime(5000);
  expect(screen.getByText('No analyses yet')).toBeOnTheScreen();
});

test('a row does not read "Synced" while its only audio is on this device', async () => {
  const kept = { ownerId: 'ann', syncState: 'synced', localAudioPath: 'a.mp3' };
  await storeSession('ann');
  server.failure = 'down';
  await renderApp('/history', [
    sampleAnalysis(kept),
    sampleAnalysis({ ...kept, remoteAudioPath: 'a' }),
  ]);
  expect(rows()[0]).toHaveTextContent(/Synced/);
  expect(rows()[1]).toHaveTextContent(/Audio not uploaded/);
});

test('the banner shows offline and after a failed sync, which is tried again', async () => {
  await storeSession('ann');
  server.failure = 'down';
  await renderApp('/history', [sampleAnalysis()]);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(rows()[0]).toHaveTextContent(/Waiting to sync/);

  server.failure = null;
  await passTime(5000);
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(rows()[0]).toHaveTextContent(/Synced/);
  act(() => setConnected(false));
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test.each([
  ['pulling down', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ['coming to the front', () => [false, true].forEach((is) => useIsForeground.setState(is))],
  ['reconnecting', () => [false, true].forEach(setConnected)],
])('%s brings what another device added', async (_name, trigger) => {
  await storeSession('ann');
  await renderApp('/history');
  await server.put('ann', sampleAnalysis());
  act(() => void trigger());
  await passTime(0);
  expect(rows()).toHaveLength(1);
});
