import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { SAVE_FAILED } from '@/features/analyses/analysisActions';
import { analysisStore } from '@/features/analyses/analysisStore';
import { draftTitle } from '@/features/record/describeDraft';
import { useDrafts } from '@/features/record/draftStore';

import { playableSec, recorders } from '../support/fakeAudioRecorder';
import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { standInServer } from '../support/standInServer';
import { draftKeys, drafts, fillStorage, resetRecording } from './device';
import format1 from './draftFormat1.json';
import { recordFor, stopRecording } from './steps';

const SAVED = 'file:///document/ExpoAudio/recording-saved.m4a';
const CUT_OFF = 'file:///document/ExpoAudio/recording-cut-off.m4a';

const rows = () => Object.values(analysisStore.rows.getState());
const storage = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

async function recordDraft() {
  await renderApp('/record');
  await recordFor(6);
  await stopRecording();
}

/** Starts the app afresh on what a kill would have left in storage. */
async function relaunch(stored, route = '/record') {
  await passTime(2000);
  screen.unmount();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored);
  useDrafts.setState({ drafts: [] });
  await renderApp(route);
  await passTime(100);
}

async function openFormat1(more = {}) {
  disk.files.set(SAVED, 680_000).set(CUT_OFF, 190_000);
  await AsyncStorage.multiSet(Object.entries({ ...format1, ...more }));
  await renderApp('/record');
  await passTime(100);
}

beforeEach(() => resetRecording());

test('drafts of the first format open, and a cut-off take that plays is offered', async () => {
  playableSec.set(CUT_OFF, 12);
  await openFormat1();
  expect(screen.getByText('Take recovered')).toBeOnTheScreen();
  expect(drafts()).toMatchObject([
    { path: 'ExpoAudio/recording-cut-off.m4a', durationSec: 12 },
    {
      id: '0b9f3c1e-6a55-4d0c-9f0a-3f6f1f0e8a21',
      path: 'ExpoAudio/recording-saved.m4a',
      durationSec: 42.5,
      createdAt: '2027-01-05T18:30:00.000Z',
    },
  ]);
});

test('a cut-off take that does not play is reported, and unreadable drafts are left alone', async () => {
  const unreadable = { 'draft:a': '{"version":2,"draft":{}}', 'draft:b': '{"vers' };
  await openFormat1(unreadable);
  expect(screen.getByText('A take was cut off')).toBeOnTheScreen();
  expect(drafts()).toMatchObject([{ durationSec: 42.5 }]);
  expect([...disk.files.keys()]).toEqual([SAVED]);
  expect(Object.fromEntries(await storage())).toMatchObject(unreadable);
});

test('a new take never replaces one, and Discard asks before it removes the open one', async () => {
  await recordDraft();
  await recordFor(9);
  await stopRecording();
  await press(/^0:0[56]$/);
  await press('Discard');
  await press('Cancel');
  expect(disk.files.size).toBe(2);

  await press('Discard');
  await press('Discard');
  expect([...disk.files.keys()]).toEqual([recorders[1].uri]);
  expect(await draftKeys()).toEqual([`draft:${drafts()[0].id}`]);
});

test('Analyze waits for a connection, then hands the take to its analysis', async () => {
  await recordDraft();
  const [{ path }] = drafts();
  act(() => setConnected(false));
  expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled();
  act(() => setConnected(true));
  await press('Analyze');
  await passTime(1000);
  expect(screen.getByTestId('key')).toHaveTextContent(/A minor/);
  const title = expect.stringMatching(/^\w{3} \d+, \d{4}, \d+:\d\d:\d\d [AP]M$/);
  expect(rows()).toMatchObject([{ title, sourceType: 'record', localAudioPath: path }]);
  expect([drafts(), await draftKeys(), disk.files.size]).toEqual([[], [], 1]);
});

test('two takes from one minute have different titles', () => {
  const titles = ['00', '07'].map((second) =>
    draftTitle({ id: '', path: '', durationSec: 6, createdAt: `2027-01-05T18:30:${second}.000Z` }),
  );
  expect(titles[0]).not.toBe(titles[1]);
});

async function renameTake(title) {
  await press('Rename take');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await press('Save');
}

test('a take keeps the name that it is given: after a restart, when shared and when analyzed', async () => {
  await recordDraft();
  await renameTake(' Bridge in B♭ ');
  await relaunch(await storage());
  await press('Share take');
  expect(decodeURI(jest.mocked(shareAsync).mock.calls[0][0])).toMatch(/\/Bridge in B♭\.m4a$/);
  await press('Analyze');
  await passTime(1000);
  expect(rows()).toMatchObject([{ title: 'Bridge in B♭', status: 'done' }]);
});

test('a name that cannot be stored stays in its field, with the reason', async () => {
  await recordDraft();
  const free = fillStorage();
  await renameTake('Bridge');
  free();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bridge');
  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
});

test('an analysis that ends while the user is on another tab says so on their return', async () => {
  await recordDraft();
  await press('Analyze');
  await press('Settings', 'tab');
  await passTime(1000);
  await press('Record', 'tab');
  expect(screen.getByText('Analysis finished')).toBeOnTheScreen();
  await press('Open result');
  expect(screen.getByTestId('key')).toHaveTextContent(/A minor/);
});

test('Cancel brings the draft back, and its next analysis has a new id', async () => {
  await recordDraft();
  const before = drafts();
  await press('Analyze');
  await press('Cancel');
  expect([drafts(), rows(), disk.files.size]).toEqual([before, [], 1]);
  await press('Analyze');
  await passTime(1000);
  expect(new Set(standInServer.uploads.map(({ parameters }) => parameters.id)).size).toBe(2);
});

test('a failed analysis keeps the take, and Retry finishes it', async () => {
  standInServer.script = ['down'];
  await recordDraft();
  await press('Analyze');
  expect([drafts(), rows()]).toMatchObject([[], [{ status: 'failed' }]]);
  await press('Retry');
  await passTime(1000);
  expect(rows()).toMatchObject([{ status: 'done' }]);
});

test('a disk that fills during a take loses nothing, now or after a restart', async () => {
  await renderApp('/record');
  await recordFor(6);
  const free = fillStorage();
  await stopRecording();
  await press('Analyze');
  await passTime(100);
  free();
  expect(screen.getByText('Couldn’t save on this device')).toBeOnTheScreen();
  expect(screen.queryByText('Take recovered')).toBeNull();
  expect(drafts()).toHaveLength(1);
  // A new id stands for a new process, which has forgotten the length.
  const { id } = drafts()[0];
  await relaunch((await storage()).map((pair) => pair.map((text) => text.replace(id, 'anew'))));
  expect(screen.getByText('Take recovered')).toBeOnTheScreen();
  expect(drafts()[0].durationSec).toBeCloseTo(6, 0);
});

test('after a kill during the upload, the analysis alone owns the take', async () => {
  await recordDraft();
  await press('Analyze');
  await relaunch(await storage());
  expect([drafts(), await draftKeys(), disk.files.size]).toEqual([[], [], 1]);
  expect(rows()).toMatchObject([{ status: 'failed', errorCode: 'interrupted' }]);
});

test('deleting that analysis before Record is opened brings no draft back', async () => {
  await recordDraft();
  await press('Analyze');
  await relaunch(await storage(), '/history');
  await act(() => analysisStore.remove(rows()[0].id));
  await press('Record', 'tab');
  expect([drafts(), await draftKeys(), disk.files.size]).toEqual([[], [], 0]);
});

test('deleting an analysis that is under way brings no draft back', async () => {
  await recordDraft();
  await press('Analyze');
  await act(() => analysisStore.remove(rows()[0].id));
  await passTime(1000);
  expect([drafts(), await draftKeys(), disk.files.size]).toEqual([[], [], 0]);
});
