import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';

import { analysisStore } from '@/features/analyses/analysisStore';

import { setAudioModeAsync } from '../support/fakeAudio';
import { players } from '../support/fakeAudioPlayer';
import { disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

async function open(changes = {}) {
  const row = sampleAnalysis({ localAudioPath: 'audio/song.mp3', ...changes });
  disk.files.set('file:///document/audio/song.mp3', 10);
  await renderApp(`/result/${row.id}`, [row]);
  return () => analysisStore.find(row.id);
}

const key = () => screen.getByTestId('key');
const tempo = () => screen.getByTestId('tempo');

describe('the summary', () => {
  test('gives the key, wheel code, confidence, tempo and ranked notes', async () => {
    await open();
    expect(key()).toHaveTextContent('KeyA minor 8A82% confidence');
    expect(tempo()).toHaveTextContent('Tempo120.0 BPM');
    expect(
      screen.getByLabelText('Dominant notes, strongest first: A, E, C, D, G sharp'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Tuned/)).toBeNull();
  });

  test.each([
    [{ keyConfidence: 0.29 }, 'Low confidence'],
    [{ keyConfidence: 0.3 }, '30% confidence'],
    [{ tuningCents: -32.4 }, 'Tuned 32 cents flat'],
    [{ tuningCents: 10 }, 'Tuned 10 cents sharp'],
    [{ bpm: null }, 'No steady beat'],
    [{ keyTonic: null, keyMode: null, keyConfidence: null, runnerUpKey: null }, 'No clear key'],
    [{ durationSec: 7200, analyzedSec: 1200 }, /Analyzed from 20 minutes/],
  ])('%j reads "%s"', async (changes, text) => {
    await open(changes);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  test('the runner-up is taken in one tap, marked, and undone', async () => {
    const stored = await open();
    await press(/^Runner-up: C major/);
    expect(key()).toHaveTextContent('KeyC major 8BSet by you');
    expect(stored()).toMatchObject({ keyTonic: 9, keyOverride: { tonic: 0, mode: 'major' } });
    await press('Detected: A minor. Undo');
    expect(stored().keyOverride).toBeNull();
  });

  test.each([
    ['Double the tempo', 240],
    ['Halve the tempo', 60],
  ])('%s, and undo it', async (label, bpm) => {
    const stored = await open();
    await press(/^Tempo/);
    await press(label);
    await press('Done');
    expect(stored()).toMatchObject({ bpm: 120, bpmOverride: bpm });
    expect(tempo()).toHaveTextContent(/Set by you/);
    await press('Detected: 120.0 BPM. Undo');
    expect(tempo()).toHaveTextContent('Tempo120.0 BPM');
  });

  test('a typed tempo is checked, takes a comma, and is kept on Close', async () => {
    const stored = await open();
    await press(/^Tempo/);
    fireEvent.changeText(screen.getByLabelText('Beats per minute'), '9000');
    await press('Done');
    expect(screen.getByText('Enter a tempo from 20 to 480 BPM.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Beats per minute'), '127,5');
    await press('Close');
    expect(stored().bpmOverride).toBe(127.5);
  });

  test('tapping along gives a tempo, counted from the last pause', async () => {
    const stored = await open({ bpm: null });
    await press(/^Tempo/);
    for (const gap of [300, 5000, 600, 600, 600, 600]) {
      await press(/Tap along/);
      await passTime(gap);
    }
    await press('Done');
    expect(stored().bpmOverride).toBe(100);
  });

  test('a correction that cannot be stored says so, and does not show as made', async () => {
    await open();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press(/^Runner-up/);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await press('OK');
    expect(key()).toHaveTextContent(/A minor/);
  });
});

describe('rename and delete', () => {
  test('an empty title is refused in place, and markup stays text', async () => {
    const stored = await open();
    await press('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), '  ');
    await press('Save');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Title'), ' <b>"Live"</b> 🎸 ');
    await press('Save');
    expect(stored().title).toBe('<b>"Live"</b> 🎸');
  });

  test('Delete asks first, then removes the row and its audio', async () => {
    const stored = await open();
    await press('Delete');
    await press('Cancel');
    expect(stored()).toBeDefined();
    await press('Delete');
    await press('Delete');
    expect([stored(), disk.files.size]).toEqual([undefined, 0]);
    expect(screen).toHavePathname('/history');
  });
});

describe('the player', () => {
  const song = () => players.findLast(({ source }) => source?.uri.endsWith('song.mp3'));

  test('sets the audio mode, plays, and starts again from the end', async () => {
    await open();
    act(() => song().report({ currentTime: 180 }));
    await press('Play');
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false }),
    );
    expect(song().status).toMatchObject({ playing: true, currentTime: 0 });
    await press('Pause');
    expect(song().status.playing).toBe(false);
  });

  test('a drag shows its place, and seeks exactly once it ends', async () => {
    await open();
    const bar = screen.getByRole('slider');
    act(() => bar.props.onLayout({ nativeEvent: { layout: { width: 200 } } }));
    act(() => void bar.props.onResponderGrant({ nativeEvent: { pageX: 110, locationX: 10 } }));
    act(() => bar.props.onResponderMove({ nativeEvent: { pageX: 200, locationX: -7 } }));
    expect(bar).toHaveAccessibilityValue({ text: '1:30 of 3:00' });
    expect(song().seekTo).not.toHaveBeenCalled();
    await act(async () => bar.props.onResponderRelease({ nativeEvent: { pageX: 250 } }));
    expect(song().seekTo.mock.calls).toEqual([[135, 0, 0]]);
  });

  test('says when this device cannot play the format', async () => {
    await open({ format: 'ogg' });
    act(() => song().report({ error: 'Cannot Open' }));
    expect(
      screen.getByText(/couldn’t play this OGG file. Analysis is not affected/),
    ).toBeOnTheScreen();
  });

  test('says where the audio is when it is not here', async () => {
    await open({ localAudioPath: null });
    expect(screen.getByText('Audio is on another device')).toBeOnTheScreen();
    act(() => setConnected(false));
    expect(screen.getByText('Audio not available offline')).toBeOnTheScreen();
  });
});
