import { act } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';

import { setAudioModeAsync } from '../support/fakeAudio';
import { livePlayers } from '../support/fakeAudioPlayer';
import { setConnected } from '../support/fakeNetwork';
import { passTime, press, screen } from '../support/renderApp';
import { drag, measureSeekBar, openSong, openSpeeds, slider, song } from './openSong';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('sets the audio mode, keeps the screen awake, and starts again from the end', async () => {
  await openSong();
  await drag('Position', 178);
  await press('Play');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await passTime(3000);
  expect(slider()).toHaveAccessibilityValue({ text: '3:00 of 3:00' });
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);

  await press('Play');
  expect(song()).toMatchObject({ playing: true, currentTime: 0 });
  await press('Pause');
  expect(song().playing).toBe(false);
});

test('a drag shows its place, and seeks exactly once it ends', async () => {
  await openSong();
  await press('Play');
  act(() => void slider().props.onResponderGrant({ nativeEvent: { pageX: 110, locationX: 10 } }));
  act(() => slider().props.onResponderMove({ nativeEvent: { pageX: 190, locationX: -7 } }));
  expect(slider()).toHaveAccessibilityValue({ text: '1:30 of 3:00' });
  expect(song().seekTo).not.toHaveBeenCalled();
  await act(async () => slider().props.onResponderRelease({ nativeEvent: { pageX: 235 } }));
  expect(song().seekTo.mock.calls).toEqual([[135, 0, 0]]);
});

test('the speed steps from 50 to 125% at the same pitch', async () => {
  await openSong();
  await press('Play');
  await openSpeeds();
  for (let step = 0; step < 6; step++) await press('Faster');
  expect(song()).toMatchObject({ rate: 1.25, keepsPitch: true });
  await press('75%', 'radio');
  await press('Slower');
  expect(song()).toMatchObject({ rate: 0.7, keepsPitch: true });
  await press('50%', 'radio');
  expect(screen.getByRole('button', { name: 'Slower' })).toBeDisabled();
});

test('without bars, handles set the loop, on a bar that shows its surroundings', async () => {
  await openSong();
  await drag('Position', 60);
  await press('Loop');
  // The bar now spans 24 s, so 15 points are 2 s.
  await drag('Loop start', 40, 55);
  await drag('Loop end', 4, 19);
  expect(screen.getByRole('button', { name: 'End loop, 1:02.0–1:10.0' })).toBeOnTheScreen();
  await drag('Loop start', 40, 900);
  expect(slider('Loop start')).toHaveAccessibilityValue({ text: '1:09.5' });
  await press(/^End loop/);
  expect(screen.queryByRole('adjustable', { name: 'Loop start' })).toBeNull();
});

test('position, speed and loop are found as they were left', async () => {
  const { id } = await openSong();
  await drag('Position', 60);
  await press('Loop');
  await openSpeeds();
  await press('50%', 'radio');
  await press('Play');
  await passTime(4500);
  act(() => router.replace('/history'));
  await passTime(1000);
  expect(livePlayers()).toEqual([]);

  act(() => router.push(`/result/${id}`));
  await passTime(0);
  measureSeekBar();
  expect(slider()).toHaveAccessibilityValue({ text: '1:02 of 3:00' });
  expect(screen.getByRole('button', { name: 'End loop, 1:00.0–1:08.0' })).toBeOnTheScreen();
  await press('Play');
  expect(song().rate).toBe(0.5);
  expect(Math.floor(song().currentTime)).toBe(62);
});

test('says where the audio is when it is not here', async () => {
  await openSong({ localAudioPath: null });
  expect(screen.getByText('Audio is on another device')).toBeOnTheScreen();
  act(() => setConnected(false));
  expect(screen.getByText('Audio not available offline')).toBeOnTheScreen();
});
