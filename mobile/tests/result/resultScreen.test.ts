import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent } from '@testing-library/react-native';

import { openResult } from '../panels/openResult';
import { disk } from '../support/fakeFileSystem';
import { passTime, press, screen } from '../support/renderApp';
import { standInServer } from '../support/standInServer';

const key = () => screen.getByTestId('key');
const tempo = () => screen.getByTestId('tempo');

describe('the summary', () => {
  test('gives the key, wheel code, confidence, tempo and ranked notes', async () => {
    const stored = await openResult();
    expect(key()).toHaveTextContent('KeyA minor82% confidence');
    expect(tempo()).toHaveTextContent('Tempo120.0 BPM');
    expect(
      screen.getByLabelText(
        'Dominant notes, by strength: A 100%, E 50%, C 33%, D 25%, G sharp 20%',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Tuned/)).toBeNull();
    await press(/^8A on the DJs’ key wheel.*Find matches$/);
    expect(screen).toHavePathname(`/matches/${stored().id}`);
  });

  test.each([
    [0.3, 'text-secondary'],
    [0.7, 'text-good'],
  ])('a confidence of %d is set in %s', async (keyConfidence, tone) => {
    await openResult({ keyConfidence });
    expect(screen.getByText(/% confidence/).props.className).toContain(tone);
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
    await openResult(changes);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  test('the runner-up is taken in one tap, marked, and undone', async () => {
    const stored = await openResult();
    await press(/^Runner-up: C major/);
    expect(key()).toHaveTextContent('KeyC majorSet by you');
    expect(stored()).toMatchObject({ keyTonic: 9, keyOverride: { tonic: 0, mode: 'major' } });
    await press('Detected: A minor. Undo');
    expect(stored().keyOverride).toBeNull();
  });

  test('a correction that cannot be stored says so, and does not show as made', async () => {
    await openResult();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press(/^Runner-up/);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await press('OK');
    expect(key()).toHaveTextContent(/A minor/);
  });
});

describe('Analyze again', () => {
  test('is offered for an older analyzer’s result, and keeps the user’s edits', async () => {
    const edits = { title: 'Mine', bpmOverride: 60 };
    const stored = await openResult({ analyzerVersion: 1, ...edits });
    standInServer.script = ['down'];
    await press(/Analyze again$/);
    await passTime(1000);
    expect(screen.getByText(/reach the server/)).toBeOnTheScreen();
    await press(/Analyze again$/);
    expect(screen.getByText('Analyzing again')).toBeOnTheScreen();
    await passTime(1000);
    expect(stored()).toMatchObject({ analyzerVersion: 2, ...edits });
    expect(screen.queryByText('Analyze again')).toBeNull();
  });

  test('says why it cannot', async () => {
    await openResult({ analyzerVersion: 1, localAudioPath: null });
    expect(screen.getByRole('button', { name: /audio is not on this device/ })).toBeDisabled();
  });
});

describe('rename and delete', () => {
  test('an empty title is refused in place, and markup stays text', async () => {
    const stored = await openResult();
    await press('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), '  ');
    await press('Save');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Title'), ' <b>"Live"</b> 🎸 ');
    await press('Save');
    expect(stored().title).toBe('<b>"Live"</b> 🎸');
  });

  test('Delete asks first, then removes the row and its audio', async () => {
    const stored = await openResult();
    await press('Delete');
    await press('Cancel');
    expect(stored()).toBeDefined();
    await press('Delete');
    await press('Delete');
    expect([stored(), disk.files.size]).toEqual([undefined, 0]);
    expect(screen).toHavePathname('/history');
  });
});
