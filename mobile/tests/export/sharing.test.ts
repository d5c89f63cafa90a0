import { act, fireEvent } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { shareTake } from '@/features/export/share';

import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { withTimeline } from '../support/withTimeline';
import { storeSession } from '../sync/accountServer';
import { writtenTimeline } from '../theory/writtenTimeline';

const SHARED = 'file:///cache/shared';
const sharedFiles = () => [...disk.files.keys()].filter((uri) => uri.startsWith(SHARED));

async function openShareSheet(row) {
  await renderApp(`/result/${row.id}`, [row]);
  await press('Share');
}

test('History shares the rows that it lists', async () => {
  await renderApp('/history', [sampleAnalysis({ title: 'Kept' }), sampleAnalysis({ bpm: 90 })]);
  fireEvent.changeText(screen.getByRole('searchbox'), '120');
  await press('Export this list as CSV');
  const [[uri, options]] = shareAsync.mock.calls;
  expect([uri, options]).toEqual([expect.stringMatching(/\.csv$/), { mimeType: 'text/csv' }]);
  expect(disk.contents.get(uri).trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^Kept,A minor,8A/),
  ]);
});

test('a result shares its chart, then its audio, and only the last file is left', async () => {
  disk.files.set('file:///document/audio/a.ogg', 1234);
  const audio = { fileName: 'PTT.opus', format: 'ogg', localAudioPath: 'audio/a.ogg' };
  await openShareSheet(
    withTimeline(sampleAnalysis({ title: 'Idea', ...audio }), writtenTimeline('Am . E7 .')),
  );
  await press(/^Chord chart/);
  expect(disk.contents.get(`${SHARED}/Idea.txt`)).toContain('| Am / E7 / |');

  await press('Share');
  await press(/^Audio/);
  expect(shareAsync.mock.calls).toEqual([
    [`${SHARED}/Idea.txt`, { mimeType: 'text/plain' }],
    [`${SHARED}/Idea.opus`, { mimeType: 'audio/ogg' }],
  ]);
  expect(sharedFiles()).toEqual([`${SHARED}/Idea.opus`]);
  expect(disk.files.get('file:///document/audio/a.ogg')).toBe(1234);
});

test('audio that only the account has is downloaded, and a failure says what to do', async () => {
  await storeSession('ann');
  const row = sampleAnalysis({
    title: 'Far',
    ownerId: 'ann',
    syncState: 'synced',
    remoteAudioPath: 'a',
  });
  await openShareSheet(row);
  expect(screen.getByRole('button', { name: /^Chord chart/ })).toBeDisabled();
  await press(/^Audio/);
  expect(screen.getByText('Couldn’t download the audio')).toBeOnTheScreen();

  act(() => setConnected(false));
  expect(screen.getByRole('button', { name: /^Audio.*not available offline/ })).toBeDisabled();
  act(() => setConnected(true));
  globalThis.fetch = jest.fn(async (url, { headers }) => ({
    status: url.endsWith(`/${row.id}/audio`) && headers.Authorization === 'Bearer ann' ? 200 : 404,
    text: async () => 'the audio',
  }));
  await press(/^Audio/);
  expect(disk.contents.get(shareAsync.mock.calls[0][0])).toBe('the audio');
});

test('a take goes out once under its title, and a full device is named', async () => {
  await renderApp();
  disk.files.set('file:///document/takes/1.m4a', 99);
  const take = { title: 'Riff', path: 'takes/1.m4a' };
  await Promise.all([shareTake(take), shareTake(take)]);
  expect(shareAsync.mock.calls).toEqual([[`${SHARED}/Riff.m4a`, { mimeType: 'audio/mp4' }]]);

  disk.isFull = true;
  await act(async () => void shareTake(take));
  expect(await screen.findByText('No room to share this')).toBeOnTheScreen();
  await press('OK');
});
