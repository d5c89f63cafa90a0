import { act, renderHook } from '@testing-library/react-native';

import { useSession } from '@/features/account/sessionStore';
import { analysisStore, jobQueue, useAnalysis } from '@/features/analyses/analysisStore';
import { useAnalyzeAgain } from '@/features/analyses/useAnalyzeAgain';
import { useTimeline } from '@/features/analyses/useTimeline';
import { useIsOffline } from '@/features/core/deviceState';
import { syncEngine } from '@/features/sync/syncEngine';

import { disk } from '../support/fakeFileSystem';
import { passTime } from '../support/renderApp';
import { SAMPLE_TIMELINE, sampleAnalysis } from '../support/sampleAnalysis';
import { withTimeline } from '../support/withTimeline';
import { accountServer } from '../sync/accountServer';
import { testDevice } from '../sync/testDevice';

const READY = { status: 'ready', timeline: SAMPLE_TIMELINE };
const EDITS = { title: 'Mine', keyOverride: { tonic: 2, mode: 'major' }, bpmOverride: 60 };

let server;
beforeEach(async () => {
  jest.useFakeTimers();
  server = accountServer();
  useIsOffline.setState(false);
  syncEngine.setAccount(null);
  await Promise.all([analysisStore.load(), jobQueue.load()]);
});

async function signInAndSync() {
  useSession.setState({ session: { userId: 'ann', idToken: 'ann' } });
  syncEngine.setAccount({ ownerId: 'ann', token: 'ann', formerOwners: [null] });
  await syncEngine.sync();
  await passTime(0);
}

async function open(id) {
  const { result } = renderHook(() => {
    const analysis = useAnalysis(id);
    return { timeline: useTimeline(analysis), again: useAnalyzeAgain(analysis) };
  });
  await passTime(0);
  return result;
}

test.each([
  [READY, () => withTimeline(sampleAnalysis())],
  [{ status: 'oldAnalyzer' }, () => sampleAnalysis({ analyzerVersion: 1 })],
  [{ status: 'tooLong' }, () => sampleAnalysis({ durationSec: 1300, analyzerVersion: 1 })],
  [{ status: 'elsewhere', reason: 'notUploaded' }, () => sampleAnalysis()],
  [{ status: 'elsewhere', reason: 'signedOut' }, () => sampleAnalysis({ hasTimeline: true })],
])('with no server, the timeline is %j', async (expected, makeRow) => {
  const row = makeRow();
  await analysisStore.add(row);
  expect((await open(row.id)).current.timeline).toEqual(expected);
  expect(server.requests).toEqual([]);
});

test('the account’s timeline is fetched only when opened, and is then there offline', async () => {
  const { id } = await server.upload('ann', sampleAnalysis());
  await signInAndSync();
  useIsOffline.setState(true);
  const first = await open(id);
  expect([first.current.timeline, disk.files.size]).toEqual([
    { status: 'elsewhere', reason: 'offline' },
    0,
  ]);

  server.failure = 'down';
  act(() => useIsOffline.setState(false));
  await passTime(0);
  server.failure = null;
  act(() => first.current.timeline.retry());
  expect(first.current.timeline).toEqual({ status: 'loading' });
  await passTime(0);
  expect(first.current.timeline).toEqual(READY);

  act(() => useIsOffline.setState(true));
  expect((await open(id)).current.timeline).toEqual(READY);
});

test('a guest’s audio and timeline are stored at sign-in with no second analysis', async () => {
  const row = withTimeline(sampleAnalysis({ localAudioPath: 'song.mp3' }));
  disk.files.set('file:///document/song.mp3', 10);
  await analysisStore.add(row);
  await signInAndSync();
  expect(server.requests.filter((request) => !request.startsWith('GET'))).toEqual(
    ['', '/timeline', '/audio'].map((part) => `PUT /analyses/${row.id}${part}`),
  );
});

describe('Analyze again', () => {
  async function storeOldResult() {
    const row = sampleAnalysis({
      ...EDITS,
      bpm: 80,
      analyzerVersion: 1,
      localAudioPath: 'song.mp3',
    });
    disk.files.set('file:///document/song.mp3', 10);
    await analysisStore.add(row);
    return row.id;
  }

  test.each([
    [
      'this device’s audio',
      (id) => server.loseAudio('ann', id) && syncEngine.verify(),
      /analyses$/,
    ],
    ['the account’s audio', () => syncEngine.clearCache().then(syncEngine.sync), /analyze$/],
  ])('from %s keeps the corrections, and reaches another device', async (_name, prepare, route) => {
    const id = await storeOldResult();
    await signInAndSync();
    const other = await testDevice(server);
    other.signIn('ann');
    await other.engine.sync();
    await other.store.edit(id, { capoFret: 2 });
    await prepare(id);

    const result = await open(id);
    act(() => result.current.again.start());
    await passTime(0);
    expect(server.requests.at(-1)).toMatch(route);
    expect(result.current).toMatchObject({ timeline: READY, again: { isOffered: false } });
    await act(() => syncEngine.sync());
    await passTime(0);
    await other.engine.sync();
    expect(other.analyses()).toMatchObject([
      { ...EDITS, capoFret: 2, bpm: 120, hasTimeline: true },
    ]);
  });

  test('that fails keeps the old result, and says why', async () => {
    const id = await storeOldResult();
    const result = await open(id);
    server.failure = 'down';
    act(() => result.current.again.start());
    await passTime(0);
    expect(result.current.again).toMatchObject({ isOffered: true, failure: 'unreachable' });
    expect(analysisStore.find(id)).toMatchObject({ status: 'done', errorCode: null, bpm: 80 });
  });
});
