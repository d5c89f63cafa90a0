import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent } from '@testing-library/react-native';

import { analysisStore } from '@/features/analyses/analysisStore';

import { disk } from '../support/fakeFileSystem';
import { press, renderApp, screen } from '../support/renderApp';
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
