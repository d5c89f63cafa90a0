import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { analysisStore } from '@/features/analyses/analysisStore';
import { storeTake } from '@/features/record/storedDraft';
import { useSettings } from '@/features/settings/settingsStore';

import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { keychain } from '../support/fakeSecureStore';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { accountServer, storeSession } from '../sync/accountServer';

const MB = 1024 ** 2;
const titles = () => Object.values(analysisStore.rows.getState()).map(({ title }) => title);
const files = () => [...disk.files.keys()].map((uri) => uri.split('/').at(-1));

function withAudio(title, changes = {}) {
  disk.files.set(`file:///document/audio/${title}`, 2 * MB);
  return sampleAnalysis({ title, localAudioPath: `audio/${title}`, ...changes });
}

/** One row in each state that an account's row can be in, with the server out of reach. */
async function renderAccount() {
  const known = { ownerId: 'ann', syncState: 'synced', changedAt: '2026-06-01T00:00:00.000Z' };
  await storeSession('ann');
  server.failure = 'down';
  await renderApp('/settings', [
    withAudio('cached', { ...known, remoteAudioPath: 'there' }),
    withAudio('renamed', { ...known, remoteAudioPath: 'there', syncState: 'dirty' }),
    withAudio('audio only here', known),
    withAudio('unsent', { ownerId: 'ann', syncState: 'dirty' }),
  ]);
}

let server;
beforeEach(() => void (server = accountServer()));

test('the theme reaches the system’s own views, and is kept for the next launch', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/settings');
  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  screen.unmount();
  useSettings.setState({ theme: 'system' });
  await renderApp('/settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await press('System', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a guest’s only copies survive Clear local cache, and go only by a counted step', async () => {
  disk.files.set('file:///document/take.m4a', MB);
  const take = { id: sampleAnalysis().id, path: 'take.m4a', createdAt: '2027-01-01T00:00:00.000Z' };
  await storeTake({ ...take, durationSec: 9 });
  await renderApp('/settings', [withAudio('one'), withAudio('two')]);
  await passTime(500);
  expect(screen.getByText('5.0 MB')).toBeOnTheScreen();

  await press(/Clear local cache/);
  await press('OK');
  await press(/Erase what is only here/);
  expect(screen.getByText(/^2 analyses and 1 recording will be lost/)).toBeOnTheScreen();
  await press('Cancel');
  expect([titles().length, files().length]).toEqual([2, 3]);

  await press(/Erase what is only here/);
  await press('Erase');
  await passTime(500);
  expect([titles(), files(), await AsyncStorage.getAllKeys()]).toEqual([[], [], []]);
  expect(screen.getByText('0 KB')).toBeOnTheScreen();
});

test('Clear local cache removes only what the server also has', async () => {
  await renderAccount();
  await press(/Clear local cache/);
  await press('Clear cache');
  expect(titles()).toEqual(['renamed', 'audio only here', 'unsent']);
  expect(files()).toEqual(['audio only here', 'unsent']);
});

test.each([
  ['keep', 4],
  ['remove', 0],
])('sign-out warns of what the server lacks, and can %s the history', async (choice, left) => {
  await renderAccount();
  await press('Sign out');
  expect(screen.getByText(/not have 1 analysis, 1 change and 1 audio file\./)).toBeOnTheScreen();
  await press(`Sign out and ${choice} history`);
  expect([titles().length, files().length, keychain.size]).toEqual([left, left, 0]);
  expect(server.requests.at(-1)).toBe('POST /auth/sign-out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Delete synced history counts what other devices added, and asks first', async () => {
  await storeSession('ann');
  await renderApp('/settings', [withAudio('here')]);
  await server.put('ann', sampleAnalysis());
  await press('Delete synced history');
  expect(screen.getByText(/^2 analyses .* on all your devices/)).toBeOnTheScreen();
  expect(server.live('ann')).toHaveLength(2);
  await press('Delete');
  expect([server.live('ann'), titles(), files()]).toEqual([[], [], []]);
});

test('Delete synced history deletes nothing while the server is out of reach', async () => {
  await renderAccount();
  await press('Delete synced history');
  expect(screen.getByText('Nothing was deleted')).toBeOnTheScreen();
  await press('OK');
  act(() => setConnected(false));
  expect(screen.getByRole('button', { name: 'Delete synced history' })).toBeDisabled();
  expect(titles()).toHaveLength(4);
});
