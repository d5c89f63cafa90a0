import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import * as synthesis from '@/features/chordSound/strum';

import { players } from '../support/fakeAudioPlayer';
import { disk } from '../support/fakeFileSystem';
import { press, screen } from '../support/renderApp';
import { openResult } from './openResult';

const mockSpeaker = { pause: jest.fn(), replace: jest.fn(), play: jest.fn() };
jest.mock('expo-audio', () => ({
  ...jest.requireActual('../support/fakeAudio'),
  createAudioPlayer: jest.fn((source) =>
    source ? jest.requireActual('../support/fakeAudio').createAudioPlayer(source) : mockSpeaker,
  ),
}));

const strum = jest.spyOn(synthesis, 'strum');
const chordFiles = () => [...disk.files.keys()].filter((uri) => uri.includes('/cache/chord/'));

// The app makes one chord player in its life, so this test comes first.
test('a chord sounds over the song, in its tuning, from a single file', async () => {
  await openResult({ tuningCents: -20 });
  await press('Play');
  const song = players.at(-1);
  await press(/^one/);
  await press('Play chord');
  await press('Next chord');
  await press('Play chord');

  expect(jest.mocked(createAudioPlayer).mock.calls.slice(1)).toEqual([
    [null, { keepAudioSessionActive: true }],
  ]);
  expect(strum.mock.calls).toMatchObject([
    [{ root: 9, quality: 'min' }, -20],
    [{ root: 11, quality: 'dim' }, -20],
  ]);
  expect(chordFiles()).toEqual([mockSpeaker.replace.mock.calls[1][0].uri]);
  expect(jest.mocked(setAudioModeAsync).mock.invocationCallOrder.at(-1)).toBeLessThan(
    mockSpeaker.play.mock.invocationCallOrder[1],
  );

  await press('Close');
  await press('Circle', 'radio');
  expect(song.playing).toBe(true);
});

test('a chord that cannot be played says so, until one can', async () => {
  await openResult();
  await press(/^one/);
  disk.isFull = true;
  await press('Play chord');
  expect(screen.getByText('Couldn’t play the chord')).toBeOnTheScreen();
  disk.isFull = false;
  await press('Play chord');
  expect(screen.queryByText('Couldn’t play the chord')).toBeNull();
});

test('the picker sounds each tapped key and stores only the one settled on', async () => {
  const stored = await openResult();
  await press(/^Key, A minor/);
  expect(screen.getAllByRole('radio', { name: /major|minor/ })).toHaveLength(24);
  expect(screen.getByRole('radio', { name: 'A minor, Detected' })).toBeChecked();
  await press('C major, Runner-up', 'radio');
  await press('F sharp minor', 'radio');
  expect(strum.mock.calls.map(([triad]) => triad)).toEqual([
    { root: 0, quality: 'maj' },
    { root: 6, quality: 'min' },
  ]);
  expect(stored().keyOverride).toBeNull();
  await press('Use F sharp minor');
  expect(stored()).toMatchObject({ keyTonic: 9, keyOverride: { tonic: 6, mode: 'minor' } });
});

test('closing the picker changes nothing, and the detected key clears a correction', async () => {
  const keyOverride = { tonic: 2, mode: 'major' };
  const stored = await openResult({ keyOverride });
  await press(/^Key, D major/);
  await press('E major', 'radio');
  await press('Close');
  expect(stored().keyOverride).toEqual(keyOverride);
  await press(/^Key, D major/);
  await press('A minor, Detected', 'radio');
  await press('Use A minor');
  expect(stored().keyOverride).toBeNull();
});
