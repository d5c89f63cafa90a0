import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { beginSession, endSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { cancelAnalyses, useJobs } from '@/features/analyses/pipeline';

import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { offerFile } from '../support/fakePicker';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { standInServer } from '../support/standInServer';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

/** How long the stand-in server takes over one file. */
const FILE_MS = 400;

const titles = () => Object.values(analysisStore.rows.getState()).map(({ title }) => title);
const loops = (count) => Array.from({ length: count }, (_, index) => `Loop ${index + 1}.wav`);
const summary = () => screen.getByTestId('batch-summary');

async function choose(names, button = 'Choose file') {
  for (const name of names) offerFile({ name });
  await press(button);
}

function expectListed(...patterns) {
  const rows = screen.getAllByTestId('batch-row');
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
}

beforeEach(() => renderApp());
afterEach(() => act(async () => cancelAnalyses(Object.keys(useJobs.getState()))));

test('each file shows its progress and result, and a bad one does not stop the rest', async () => {
  standInServer.script = ['answer', 'too_short', 'internal'];
  await choose(['One.mp3', 'Notes.txt', 'Blip.wav', 'Unlucky.ogg', 'Last.flac']);
  await passTime(40);
  expectListed(/OneUploading… 40%/, /Notes.txtUnsupported format/, /Waiting/, /Waiting/, /Waiting/);

  await passTime(4 * FILE_MS);
  expectListed(
    /OneA minor · 120\.0 BPM8A/,
    /Unsupported/,
    /Too short/,
    /went wrong/,
    /LastA minor/,
  );
  expect(summary()).toHaveTextContent(/Finished2 of 5 files analyzed, 3 failed/);
  expect(screen.getAllByRole('button', { name: /^Retry/ })).toHaveLength(1);
  expect([...disk.files.keys()].filter((uri) => uri.includes('Inbox'))).toEqual([]);

  await press('Retry Unlucky');
  await passTime(FILE_MS);
  expect(summary()).toHaveTextContent(/3 of 5 files analyzed, 2 failed/);
  await press(/^Last/);
  expect(screen.getByRole('heading', { name: 'Last' })).toBeOnTheScreen();
});

test('Cancel takes out one file, and Cancel all keeps only what is finished', async () => {
  await choose(loops(5));
  await press('Cancel Loop 2');
  await passTime(FILE_MS + 40);
  expectListed(/Loop 1A minor/, /Loop 3Uploading/, /Loop 4/, /Loop 5/);

  await press('Cancel all');
  await passTime(4 * FILE_MS);
  expectListed(/Loop 1A minor/);
  expect(standInServer.uploads.map(({ parameters }) => parameters.title)).toEqual([
    'Loop 1',
    'Loop 3',
  ]);
  expect([...disk.files.keys()].filter((uri) => uri.endsWith('.wav'))).toHaveLength(1);

  await press('Clear list');
  expect(screen.queryByTestId('batch-summary')).toBeNull();
  expect(titles()).toEqual(['Loop 1']);
  expect(await AsyncStorage.getItem('batch')).toBeNull();
});

test('200 files are taken, and 201 are refused whole with nothing left behind', async () => {
  await choose(loops(201));
  expect(screen.getByText('Choose up to 200 files at a time')).toBeOnTheScreen();
  expect([titles(), [...disk.files]]).toEqual([[], []]);
  await choose(loops(200));
  expect(summary()).toHaveTextContent(/0 of 200 files analyzed/);
});

test('files join a list that is running, and replace one that has ended', async () => {
  await choose(['A.mp3', 'B.mp3']);
  await choose(['C.mp3'], 'Add files');
  await passTime(3 * FILE_MS);
  expectListed(/^AA minor/, /^BA minor/, /^CA minor/);
  await choose(['D.mp3', 'E.mp3']);
  expectListed(/^D/, /^E/);
});

test('the rate limit pauses the list, which says for how long and then goes on', async () => {
  standInServer.script = ['answer', 'rate_limited'];
  await choose(loops(3));
  await passTime(2 * FILE_MS);
  expect(summary()).toHaveTextContent(/limit reached\. Resumes in 0:02/);
  await passTime(2000 + 2 * FILE_MS);
  expect(summary()).toHaveTextContent(/Finished3 of 3 files analyzed/);
});

test('the screen stays awake while files move, and a lost connection only pauses them', async () => {
  standInServer.script = ['answer', 'down'];
  await choose(loops(3));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  act(() => setConnected(false));
  await passTime(FILE_MS + 100);
  expect(summary()).toHaveTextContent(/1 of 3 files analyzedPaused until you are back online/);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);

  act(() => setConnected(true));
  await passTime(2 * FILE_MS + 100);
  expect(summary()).toHaveTextContent(/Finished3 of 3/);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(2);
});

test('a list that ends on another tab takes no screen, and says so on return', async () => {
  await choose(loops(2));
  await press('Settings', 'tab');
  await passTime(2 * FILE_MS + 100);
  expect(screen).toHavePathname('/settings');
  await press('Analyze', 'tab');
  expect(summary()).toHaveTextContent(/Finished2 of 2/);
});

test('the next account on the phone sees nothing of the list', async () => {
  await act(() => beginSession({ userId: 'ann', idToken: 'ann' }, 'ann@example.com'));
  await choose(['Private.mp3', 'Private too.aiff']);
  await passTime(FILE_MS);
  await act(() => endSession({ keepsHistory: true }));
  expectListed(/PrivateA minor/, /Private too/);

  await act(() => beginSession({ userId: 'bob', idToken: 'bob' }, 'bob@example.com'));
  expect(screen.queryByText(/Private/)).toBeNull();
  expect(await AsyncStorage.getItem('batch')).toBeNull();
});
