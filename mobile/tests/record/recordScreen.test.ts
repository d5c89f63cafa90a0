import { act } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { useDrafts } from '@/features/record/draftStore';

import { players } from '../support/fakeAudioPlayer';
import { recorders } from '../support/fakeAudioRecorder';
import { disk } from '../support/fakeFileSystem';
import { microphone } from '../support/fakeMicrophone';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { draftKeys, drafts, fillStorage, resetRecording, setAppState, unreleased } from './device';
import { recordFor, stopRecording } from './steps';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

beforeEach(async () => {
  resetRecording();
  await renderApp('/record');
});

test('shows the clock and when there is enough, keeps the screen on, then offers the draft', async () => {
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  await recordFor(3.5);
  expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  await passTime(26_500);
  expectText('Keep going to 0:30');
  await passTime(700);
  expectText('Enough to analyze');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await stopRecording();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(unreleased()).toEqual([]);
  expect(drafts()).toMatchObject([{ path: expect.stringMatching(/^ExpoAudio\/[^/]+\.m4a$/) }]);
  expect(drafts()[0].durationSec).toBeCloseTo(30.7, 1);

  await press('Play');
  expect(players.at(-1).source.uri).toBe(recorders[0].uri);
  expect(players.at(-1).play).toHaveBeenCalled();
  expect(microphone.allowsRecording).toBe(false);
});

test.each(['ios', 'android'])('on %s a take is as long as its clock said', async (os) => {
  Platform.OS = os as typeof Platform.OS;
  await recordFor(4.5);
  while (!screen.queryByText('0:05')) await passTime(20);
  await stopRecording();
  expect(drafts()[0].durationSec).toBeGreaterThanOrEqual(5);
  expectText('The key is surer from 30 seconds.');
  expect(screen.getByRole('button', { name: 'Analyze' })).toBeEnabled();
});

test.each([
  [-58, /^Too quiet/],
  [-160, /^No sound/],
  [-3, /^Too loud/],
])('an average of %d dB hints %s until the level is good', async (levelDb, hint) => {
  microphone.levelDb = levelDb;
  await recordFor(2.5);
  expectText(hint);
  microphone.levelDb = -25;
  await passTime(2000);
  expectText('Good level');
  await stopRecording();
});

test('a take under 5 s says so and cannot be analyzed; a double tap leaves nothing', async () => {
  await recordFor(0);
  await stopRecording();
  expectText('Too short to keep');
  expect([[...disk.files], await draftKeys()]).toEqual([[], []]);

  await recordFor(4.8);
  await stopRecording();
  expectText('Too short to analyze');
  expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled();
});

test.each([
  ['Recording stopped when you left the app', () => act(() => setAppState('background'))],
  ['Recording was interrupted', () => recorders[0].systemPause()],
  ['The recorder stopped with an error', () => recorders[0].systemFail({ spoilsFile: false })],
  ['Recording stopped when you left this tab', () => press('History', 'tab')],
])('%s: saves, lets go, and does not resume', async (message, disturb) => {
  await recordFor(7);
  await disturb();
  await passTime(500);
  act(() => setAppState('active'));
  await press('Record', 'tab');
  await passTime(3000);
  expectText(message);
  expectText('Your take is saved.');
  expect([recorders.length, unreleased()]).toEqual([1, []]);
  expect(drafts()[0].durationSec).toBeCloseTo(7, 0);
});

test('“Your take is saved” goes when the take is erased elsewhere', async () => {
  await recordFor(7);
  await press('Settings', 'tab');
  await passTime(500);
  await act(() => useDrafts.getState().discardDraft(drafts()[0].id));
  await press('Record', 'tab');
  expect(screen.queryByText('Your take is saved.')).toBeNull();
});

test('stops and saves at 10:00', async () => {
  await recordFor(1);
  recorders[0].skipAhead(596);
  await passTime(500);
  expectText('Stops and saves at 10:00');
  await passTime(5000);
  expectText('Recording stopped at the 10:00 limit');
  expect([drafts(), unreleased()]).toMatchObject([[{ durationSec: expect.closeTo(600) }], []]);
});

test('a file that Android could not finish is reported, and earlier takes stay', async () => {
  Platform.OS = 'android';
  await recordFor(6);
  await stopRecording();
  await recordFor(8);
  recorders[1].spoil();
  await stopRecording();
  expectText('Couldn’t save the take');
  expect([...disk.files.keys()]).toEqual([recorders[0].uri]);
  expect(drafts()).toHaveLength(1);
});

test('a take that ended well is kept even if the player cannot open it', async () => {
  await recordFor(6);
  recorders[0].spoil();
  await stopRecording();
  expect(drafts()).toMatchObject([{ durationSec: expect.closeTo(6, 0) }]);
});

test('a refusal shows the card, which goes once the user returns with the permission', async () => {
  microphone.answer = 'denied';
  await recordFor(1);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await act(async () => setAppState('active'));
  expectText('Microphone access is off');

  microphone.permission = 'granted';
  await act(async () => setAppState('active'));
  expectText('Ready');
  expect(recorders).toEqual([]);
});

test('Android’s permission dialog, which puts the app in the background, stops nothing', async () => {
  Platform.OS = 'android';
  let allow;
  microphone.answer = new Promise((resolve) => (allow = () => resolve('granted')));
  await recordFor(0);
  act(() => setAppState('background'));
  await passTime(2000);
  act(() => setAppState('active'));
  allow();
  await passTime(1600);
  expect(screen.getByRole('timer')).toHaveTextContent('0:01');
  await stopRecording();
});

test.each([
  ['ios', 'busy', 'The microphone is in use'],
  ['android', 'busy', 'The microphone is in use'],
  ['ios', 'missing', 'No microphone found'],
] as const)('on %s a %s microphone says "%s" and leaves nothing', async (os, hardware, title) => {
  Platform.OS = os;
  microphone.hardware = hardware;
  await recordFor(1);
  expectText(title);
  expect([unreleased(), [...disk.files], await draftKeys()]).toEqual([[], [], []]);

  microphone.hardware = 'free';
  await press('Try again');
  await passTime(1500);
  expectText('Recording');
  await stopRecording();
});

async function leaveAndReturn() {
  act(() => setAppState('background'));
  act(() => setAppState('active'));
}

test.each([
  ['a time in another app', leaveAndReturn],
  ['a time on another tab', () => press('History', 'tab').then(() => press('Record', 'tab'))],
  ['a wait', () => passTime(10_000)],
])('after %s the microphone is no longer said to be in use', async (_case, pass) => {
  microphone.hardware = 'busy';
  await recordFor(1);
  microphone.hardware = 'free';
  await pass();
  expectText('Ready');
  expect(unreleased()).toEqual([]);
});

test('a song that another app plays goes on during and after a take', async () => {
  await recordFor(6);
  await stopRecording();
  const modes = jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode);
  expect(modes).toMatchObject([
    { allowsRecording: true, interruptionMode: 'mixWithOthers' },
    { allowsRecording: false, interruptionMode: 'mixWithOthers' },
  ]);
});

test('records with the phone’s microphone when a Bluetooth headset is connected', async () => {
  microphone.route = 'BluetoothHFP';
  await recordFor(1);
  expect(microphone.route).toBe('MicrophoneBuiltIn');
  await stopRecording();
});

function nearlyFillDisk() {
  Object.assign(Paths, { availableDiskSpace: 1e6 });
  return () => Object.assign(Paths, { availableDiskSpace: 1e9 });
}

test.each([
  ['is nearly full', nearlyFillDisk],
  ['refuses the take’s note', fillStorage],
])('does not start when the disk %s', async (_case, fill) => {
  const free = fill();
  await recordFor(1);
  free();
  expectText('Not enough space to record');
  expect([unreleased(), [...disk.files]]).toEqual([[], []]);
});
