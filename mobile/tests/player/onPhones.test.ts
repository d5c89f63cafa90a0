import { act, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useIsForeground } from '@/features/core/deviceState';

import { players } from '../support/fakeAudioPlayer';
import { playableSec } from '../support/fakeAudioRecorder';
import { passTime, press, screen } from '../support/renderApp';
import { drag, openSong, slider, song, SONG_URI } from './openSong';

const mockUnplugListeners = new Set<() => void>();
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const headphones = {
    addListener(name, listener) {
      if (name === 'onUnplugged') mockUnplugListeners.add(listener);
      return { remove: () => mockUnplugListeners.delete(listener) };
    },
  };
  const requireOptionalNativeModule = (name) =>
    name === 'Headphones' ? headphones : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});

const CANNOT_PLAY = 'This device couldn’t play this OGG file. Analysis is not affected.';

const isAnySounding = () => players.some(({ playing }) => playing);

async function systemDoes(action: 'systemPause' | 'systemResume' | 'fail') {
  act(() => players.forEach((player) => player[action]()));
  await passTime(0);
}

afterEach(() => {
  Platform.OS = 'ios';
  playableSec.clear();
});

test('a file that this phone cannot play says so, and keeps saying so', async () => {
  playableSec.set(SONG_URI, NaN);
  await openSong({ format: 'ogg' });
  await passTime(2000);
  expect(screen.getByText(CANNOT_PLAY)).toBeOnTheScreen();
  await press('Play');
  await passTime(2000);
  expect(screen.getByText(CANNOT_PLAY)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a file whose header claims too little says that only its start plays', async () => {
  const onlyTheStart = () => screen.getByText(/can play only the start of this WAV file/);
  playableSec.set(SONG_URI, 2);
  await openSong({ format: 'wav' });
  expect(onlyTheStart()).toBeOnTheScreen();
  await drag('Position', 60);
  await press('Loop');
  await press('Play');
  expect(song()).toMatchObject({ playing: true, currentTime: 0 });
  await passTime(3000);
  expect(isAnySounding()).toBe(false);
  expect(onlyTheStart()).toBeOnTheScreen();
});

test('after an error, Play loads the source again and goes on from the same place', async () => {
  await openSong({ format: 'ogg' });
  await press('Play');
  await passTime(7500);
  await systemDoes('fail');
  expect(screen.getByText(CANNOT_PLAY)).toBeOnTheScreen();
  await press('Play');
  expect(song().playing).toBe(true);
  expect(Math.floor(song().currentTime)).toBeGreaterThanOrEqual(7);
  expect(screen.queryByText(CANNOT_PLAY)).toBeNull();
});

test('on iOS, a song that unplugged headphones paused does not restart by itself', async () => {
  await openSong();
  await press('Play');
  await passTime(3500);
  await systemDoes('systemPause');
  await systemDoes('systemResume');
  expect(isAnySounding()).toBe(false);
  await press('Play');
  expect(Math.floor(song().currentTime)).toBeGreaterThanOrEqual(3);
});

test('on Android, unplugging headphones pauses the song', async () => {
  Platform.OS = 'android';
  await openSong();
  await press('Play');
  act(() => mockUnplugListeners.forEach((listener) => listener()));
  expect(isAnySounding()).toBe(false);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('leaving the app stops the song, even if the player’s own report comes too late', async () => {
  await openSong();
  await press('Play');
  act(() => {
    song().systemPause();
    useIsForeground.setState(false, true);
  });
  act(() => {
    players.forEach((player) => player.systemResume());
    useIsForeground.setState(true, true);
  });
  await passTime(0);
  expect(isAnySounding()).toBe(false);
});

test('on Android, a seek after the end does not start playback', async () => {
  Platform.OS = 'android';
  await openSong();
  await drag('Position', 179);
  await press('Play');
  await passTime(2000);
  await drag('Position', 30);
  expect(isAnySounding()).toBe(false);
  expect(slider()).toHaveAccessibilityValue({ text: '0:30 of 3:00' });
});

test('VoiceOver can move the seek bar', async () => {
  await openSong();
  // iOS takes its traits from `role` when there is one, and has none for "slider".
  expect(slider().props.role).toBeUndefined();
  fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider()).toHaveAccessibilityValue({ text: '0:05 of 3:00' });
});
