import { act, fireEvent } from '@testing-library/react-native';

import { analysisStore, visibleAnalyses } from '@/features/analyses/analysisStore';
import { startAnalysis } from '@/features/analyses/pipeline';
import { closeTake, openTake, useDrafts } from '@/features/record/draftStore';

import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { keychain } from '../support/fakeSecureStore';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { accountServer, CODE, storeSession } from '../sync/accountServer';

let server;
let song;
beforeEach(async () => {
  server = accountServer();
  song = sampleAnalysis({ title: 'Ann’s song', localAudioPath: 'audio/song.mp3' });
  disk.files.set('file:///document/audio/song.mp3', 10);
  await storeSession('ann');
  await renderApp('/settings', [song]);
});

const shown = () => [
  visibleAnalyses().map(({ title }) => title),
  useDrafts.getState().drafts.length,
];

async function signIn(name, button = 'Sign in') {
  await press(button);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), `${name}@example.com`);
  await press('Send code');
  fireEvent.changeText(screen.getByLabelText('Code'), CODE);
  await press('Sign in');
}

async function signOut(history) {
  await press('Sign out');
  await press(`Sign out and ${history} history`);
}

async function recordTake() {
  const take = { id: 'take', path: 'take.m4a', durationSec: null, createdAt: song.createdAt };
  disk.files.set('file:///document/take.m4a', 10);
  await act(() => openTake(take).then(() => closeTake(take, 9)));
}

async function analyze(title, ownerId = undefined) {
  disk.files.set(`file:///document/${title}`, 10);
  const details = { title, sourceType: 'record', fileName: title, format: 'm4a', sizeBytes: 10 };
  await act(() => startAnalysis({ details, ownerId, audio: { path: title } }));
  await passTime(0);
}

async function refuseToken() {
  server.failure = 'unauthorized';
  await act(() => analysisStore.edit(song.id, { capoFret: 1 }));
  await passTime(0);
  server.failure = null;
}

test('kept rows and takes show until another account signs in, and then only to their owner', async () => {
  await recordTake();
  await signOut('keep');
  expect(shown()).toEqual([['Ann’s song'], 1]);
  await signIn('bob');
  expect(shown()).toEqual([[], 0]);
  await signOut('remove');
  expect(shown()).toEqual([[], 0]);

  screen.unmount();
  await renderApp(`/result/${song.id}`);
  expect(screen.getByText('This analysis is not here')).toBeOnTheScreen();
  screen.unmount();
  await renderApp('/settings');
  expect(shown()).toEqual([[], 0]);
  await signIn('ann');
  expect([shown(), server.live('bob')]).toEqual([[['Ann’s song'], 1], []]);
});

test('a deletion while signed out removes this device’s copy alone', async () => {
  await signOut('keep');
  await act(() => analysisStore.remove(song.id));
  expect([shown(), disk.files.size]).toEqual([[[], 0], 0]);
  await signIn('ann');
  expect([shown(), server.live('ann').length]).toEqual([[['Ann’s song'], 0], 1]);
});

test.each([
  ['remove', 0],
  ['keep', 2],
])(
  'what is made after a refused token never passes to the next account (%s)',
  async (history, left) => {
    await refuseToken();
    await analyze('Made meanwhile');
    await recordTake();
    await press('Sign out');
    expect(screen.getByText(/not have 1 analysis, 1 change and 1 recording\./)).toBeOnTheScreen();
    await press(`Sign out and ${history} history`);
    await signIn('bob');
    expect([shown(), server.live('bob')]).toEqual([[[], 0], []]);
    expect(Object.keys(analysisStore.rows.getState())).toHaveLength(left);
    expect(disk.files.has('file:///document/take.m4a')).toBe(left > 0);
  },
);

test('a kept take that is analyzed after sign-out stays its account’s', async () => {
  await signOut('keep');
  await analyze('Kept take', 'ann');
  await signIn('bob');
  expect([shown(), server.live('bob')]).toEqual([[[], 0], []]);
});

test('an address that comes back under a new id, after a restore, keeps its rows and takes', async () => {
  await recordTake();
  await refuseToken();
  server.userIds['ann@example.com'] = 'ann-again';
  await signIn('ann', 'Sign in again');
  expect(shown()).toEqual([['Ann’s song'], 1]);
  expect(server.live('ann-again')).toMatchObject([{ id: song.id, capoFret: 1 }]);
  expect(server.hasAudio('ann-again', song.id)).toBe(true);
});

test('an offline sign-out warns of a deletion and keeps it, and its token ends once online', async () => {
  server.failure = 'down';
  act(() => setConnected(false));
  await act(() => analysisStore.remove(song.id));
  await press('Sign out');
  expect(screen.getByText(/1 deletion will not reach your account until/)).toBeOnTheScreen();
  await press('Sign out and remove history');
  expect(server.revoked).toEqual([]);

  screen.unmount();
  server.failure = null;
  await renderApp('/settings');
  act(() => setConnected(true));
  await passTime(0);
  expect([server.revoked[0], keychain.size]).toEqual(['ann', 0]);
  await signIn('ann');
  expect(server.live('ann')).toEqual([]);
});

test('sign-out finds out that the server has lost audio before it says what is safe', async () => {
  server.loseAudio('ann', song.id);
  await press('Sign out');
  expect(screen.getByText(/The server does not have 1 audio file\./)).toBeOnTheScreen();
  await press('Cancel');
});
