import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';

import { analysisStore } from '@/features/analyses/analysisStore';
import { storeTake } from '@/features/record/storedDraft';
import { useSettings } from '@/features/settings/settingsStore';

import { fillStorage } from '../record/device';
import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { keychain } from '../support/fakeSecureStore';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { accountServer, storeSession } from '../sync/accountServer';

const MB = 1024 ** 2;
const titles = () =>
  Object.values(analysisStore.rows.getState()).flatMap(({ title }) => title ?? []);
const files = () => [...disk.files.keys()].map((uri) => uri.split('/').at(-1));

function withAudio(title, changes = {}) {
  disk.files.set(`file:///document/audio/${title}`, 2 * MB);
  return sampleAnalysis({ title, localAudioPath: `audio/${title}`, ...changes });
}

/** One row in each state that an account's row can be in, with the server then out of reach. */
async function renderAccount() {
  await storeSession('ann');
  await renderApp('/settings', [withAudio('cached'), withAudio('renamed')]);
  server.failure = 'down';
  const [, renamed] = Object.keys(analysisStore.rows.getState());
  const record = await server.put('ann', withAudio('audio only here', { ownerId: 'ann' }));
  await act(async () => {
    await analysisStore.edit(renamed, { capoFret: 1 });
    await analysisStore.add({ ...sampleAnalysis(record), localAudioPath: 'audio/audio only here' });
    await analysisStore.add(withAudio('unsent', { ownerId: 'ann', syncState: 'dirty' }));
  });
  await passTime(0);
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

test('Clear local cache asks the server, and removes only what it also has', async () => {
  await renderAccount();
  await press(/Clear local cache/);
  await press('Clear cache');
  expect(screen.getByText('Nothing was removed')).toBeOnTheScreen();
  expect([titles().length, files().length]).toEqual([4, 4]);

  await press('OK');
  server.failure = null;
  await press(/Clear local cache/);
  await press('Clear cache');
  expect(files()).toEqual(['audio only here', 'unsent']);
});

test('Storage used and Clear local cache leave out another account’s rows and takes', async () => {
  const known = { ownerId: 'bob', syncState: 'synced', remoteAudioPath: 'there' };
  disk.files.set('file:///document/take.m4a', MB);
  await storeTake({
    id: 'a',
    path: 'take.m4a',
    durationSec: 9,
    createdAt: new Date().toISOString(),
    ownerId: 'bob',
  });
  await storeSession('ann');
  await renderApp('/settings', [withAudio('Bob’s', known)]);
  await passTime(500);
  expect(screen.getByText('0 KB')).toBeOnTheScreen();
  await press(/Clear local cache/);
  expect(screen.getByText('Nothing to clear')).toBeOnTheScreen();
  await press('OK');
});

test('"Up to date" waits for the first pull', async () => {
  await storeSession('ann');
  const answer = globalThis.fetch;
  globalThis.fetch = (...request) =>
    new Promise((resolve) => setTimeout(() => resolve(answer(...request)), 1000));
  await renderApp('/settings');
  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  await passTime(1000);
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('a sync that the device has no room for says so', async () => {
  await server.put('ann', sampleAnalysis());
  await storeSession('ann');
  const undo = fillStorage();
  await renderApp('/settings').finally(undo);
  expect(screen.getByText('Sync failed: this device is full')).toBeOnTheScreen();
});

test('a full account is explained, until a deletion makes room', async () => {
  server = accountServer({ audioLimitBytes: 5_000_000 });
  const rows = [withAudio('one'), withAudio('two')];
  await storeSession('ann');
  await renderApp('/settings', rows);
  expect(screen.getByText('Your account is full')).toBeOnTheScreen();
  expect(screen.getByText('1 audio file to upload')).toBeOnTheScreen();
  await act(() => analysisStore.remove(rows.find(({ id }) => server.hasAudio('ann', id)).id));
  await passTime(0);
  expect(screen.queryByText('Your account is full')).toBeNull();
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test.each([
  ['keep', 4],
  ['remove', 0],
])('sign-out warns of what the server lacks, and can %s the history', async (choice, left) => {
  await renderAccount();
  await press('Sign out');
  expect(screen.getByText(/not have 1 analysis, 1 change and 1 audio file\./)).toBeOnTheScreen();
  await press(`Sign out and ${choice} history`);
  expect([titles().length, files().length, keychain.has('session')]).toEqual([left, left, false]);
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

test('Delete account asks first, and leaves nothing of the account on the device', async () => {
  await storeSession('ann');
  await renderApp('/settings', [withAudio('Ann’s'), withAudio('Bob’s', { ownerId: 'bob' })]);
  await press('Delete account');
  await press('Cancel');
  server.failure = 'down';
  await press('Delete account');
  await press('Delete account');
  expect([screen.getByText('Not deleted'), titles().length]).toEqual([expect.anything(), 2]);

  await press('OK');
  server.failure = null;
  await press('Delete account');
  await press('Delete account');
  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  expect([server.live('ann'), titles(), files(), keychain.size]).toEqual([
    [],
    ['Bob’s'],
    ['Bob’s'],
    0,
  ]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('ann@example.com');
  await press('OK');
});

test.each(['/settings', '/sign-in'])('%s links to the privacy page', async (route) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(route);
  await press(/Privacy/);
  expect(openURL).toHaveBeenCalledWith('http://localhost:8000/privacy');
});
