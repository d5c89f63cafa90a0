import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { describeLoop } from '@/features/player/loops';
import { createPlayback } from '@/features/player/playback';

import { livePlayers } from '../support/fakeAudioPlayer';
import { song } from './openSong';

const bar = (number) => ({ number, startSec: 2 * (number - 1), endSec: 2 * number });
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const openFile = async () => ({ source: { uri: 'file:///document/audio/song.m4a' } });

async function loaded(open = openFile) {
  const playback = createPlayback();
  playback.store.setState({ durationSec: 180 });
  const detach = playback.attach(open);
  await pass(0);
  return { ...playback, detach, state: playback.store.getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  Platform.OS = 'ios';
});

test('two bars, in either order, make a loop that turns on its end', async () => {
  const { chooseLoop, pressBar, setSpeed, play, state } = await loaded();
  chooseLoop();
  pressBar(bar(8));
  pressBar(bar(5));
  expect(state()).toMatchObject({ loop: { startSec: 8, endSec: 16 }, loopChoice: null });
  setSpeed(0.7);
  play();
  let latestSec = 0;
  for (let ms = 0; ms < (10 * 8000) / 0.7 + 100; ms += 5) {
    await pass(5);
    latestSec = Math.max(latestSec, song().currentTime);
  }
  expect(song().seekTo.mock.calls).toEqual(Array(11).fill([8, 0, 0]));
  expect(latestSec).toBeLessThan(16.002);
});

test.each(['ios', 'android'])('on %s, a loop that ends with the file turns too', async (os) => {
  Platform.OS = os;
  const { store, setLoop, play } = await loaded();
  // The player's idea of the length is a little short of the decoded one.
  store.setState({ durationSec: 180.05 });
  setLoop({ startSec: 178, endSec: 181 });
  play();
  await pass(5000);
  expect(song().playing).toBe(true);
  expect(song().currentTime).toBeCloseTo(179, 1);
});

test('a seek past the loop plays on, and one before it runs into it', async () => {
  const { setLoop, seek, play, state } = await loaded();
  setLoop({ startSec: 8, endSec: 10 });
  play();
  seek(20);
  await pass(3000);
  expect(state().positionSec).toBeCloseTo(23, 1);
  seek(7);
  await pass(3500);
  expect(state().positionSec).toBeCloseTo(8.5, 1);
});

test('a tapped bar is marked, though the player lands just before it', async () => {
  const { pressBar, play, store } = await loaded();
  play();
  await pass(100);
  const positions = [];
  store.subscribe(({ positionSec }) => positions.push(positionSec));
  pressBar({ startSec: 12.3456, endSec: 14 });
  await pass(100);
  expect(Math.min(...positions)).toBe(12.3456);
});

test('a transposition moves pitch and speed together, until a speed is chosen', async () => {
  const { setSpeed, setSemitones, play } = await loaded();
  setSpeed(0.7);
  setSemitones(-2);
  play();
  await pass(0);
  expect(song()).toMatchObject({ rate: 2 ** (-2 / 12), keepsPitch: false });
  setSemitones(0);
  expect(song()).toMatchObject({ rate: 0.7, keepsPitch: true });
  setSemitones(5);
  setSpeed(1);
  expect(song()).toMatchObject({ rate: 1, keepsPitch: true });
});

test('audio that could not be opened is opened again by Play', async () => {
  const open = jest.fn(openFile).mockRejectedValueOnce(new Error('No connection'));
  const { play, state } = await loaded(open);
  expect(state().problem).toBe('unread');
  play();
  await pass(0);
  expect([state().problem, song().playing]).toEqual([null, true]);
});

test('after any commands, the sound and the state agree and nothing is left open', async () => {
  const command = fc.oneof(
    fc.tuple(fc.constantFrom('play', 'play', 'pause', 'interrupt')),
    fc.tuple(fc.constant('seek'), fc.integer({ min: -5, max: 185 })),
    fc.tuple(fc.constant('setSpeed'), fc.constantFrom(0.5, 1.25)),
    fc.tuple(fc.constant('setLoop'), fc.constantFrom(null, bar(3), bar(90))),
    fc.tuple(fc.constantFrom('fail', 'systemPause', 'systemResume')),
    fc.tuple(fc.constant('wait'), fc.constantFrom(0, 40, 2500)),
  );
  const run = async (os, commands) => {
    Platform.OS = os;
    const playback = await loaded();
    for (const [name, value] of commands) {
      if (name === 'wait') await pass(value);
      else if (name in playback) playback[name](value);
      else song()?.[name]();
    }
    await pass(95);
    const { isPlaying, positionSec } = playback.state();
    expect(song()?.playing ?? false).toBe(isPlaying);
    if (isPlaying) expect(Math.abs(song().currentTime - positionSec)).toBeLessThan(0.05);
    playback.detach();
    await pass(0);
    expect(livePlayers()).toEqual([]);
  };
  const commands = fc.array(command, { maxLength: 25, size: 'max' });
  await fc.assert(fc.asyncProperty(fc.constantFrom('ios', 'android'), commands, run), {
    seed: 13,
    numRuns: 300,
  });
});

test('a loop is named by its bars, or else by its times', () => {
  const bars = [1, 2, 3, 4].map(bar);
  expect(describeLoop({ startSec: 2, endSec: 8 }, bars)).toBe('Bars 2–4');
  expect(describeLoop(bar(3), bars)).toBe('Bar 3');
  expect(describeLoop({ startSec: 59.96, endSec: 67.44 }, [])).toBe('1:00.0–1:07.4');
});
