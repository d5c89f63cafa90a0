import { fireEvent } from '@testing-library/react-native';

import { passTime, press, screen } from '../support/renderApp';
import { labelsOf, NO_KEY, openResult, resize } from './openResult';

test('without a chart the chords show first, and their sheet steps round all seven', async () => {
  await openResult();
  expect(labelsOf('chord-card')).toEqual([
    'one, A minor, tonic',
    'two, B diminished, subdominant',
    'three, C major, mediant',
    'four, D minor, subdominant',
    'five, E minor, dominant',
    'six, F major, submediant',
    'seven, G major, subtonic',
  ]);

  await press(/^five/);
  expect(screen.getByLabelText('Notes: E, G, B')).toBeOnTheScreen();
  expect(screen.getByText(/Songs often use the major V, E major/)).toBeOnTheScreen();
  for (let step = 0; step < 4; step++) await press('Next chord');
  expect(screen.getByLabelText('Degree: 2, supertonic')).toBeOnTheScreen();
  expect(screen.getByLabelText('Function: subdominant')).toBeOnTheScreen();
  expect(screen.queryByText(/major V/)).toBeNull();
  await press('Previous chord');
  await press('Previous chord');
  expect(screen.getByText('Chord 7 of A minor')).toBeOnTheScreen();
});

test('rotating keeps the open sheet and the chosen panel', async () => {
  await resize(390, 844);
  await openResult();
  await press(/^three/);
  await resize(844, 390);
  expect(screen.getByText('Chord 3 of A minor')).toBeOnTheScreen();
  await press('Close');
  await press('Capo', 'radio');
  await resize(390, 844);
  expect(screen.getByRole('radio', { name: 'Capo' })).toBeChecked();
});

test('the circle marks a minor key inside and its relative outside, and names a tapped key', async () => {
  await openResult();
  await press('Circle', 'radio');
  expect(labelsOf('inner-key')[0]).toBe('A minor, Detected key');
  expect(labelsOf('outer-key')[0]).toBe('C major, Relative key');
  await press('E flat major');
  expect(screen.getByText('E♭ major, 3 flats')).toBeOnTheScreen();

  await press(/^Runner-up/);
  expect(screen.queryByText(/E♭ major/)).toBeNull();
  expect(screen.getByTestId('circle-hub', { hidden: true })).toHaveTextContent('Cmajor');
});

test('fast taps all count, stop at 11 semitones and leave the other panels alone', async () => {
  const stored = await openResult({ transposeSemitones: 8 });
  await press('Capo', 'radio');
  const up = screen.getByRole('button', { name: 'Up a semitone' });
  for (let taps = 0; taps < 5; taps++) fireEvent.press(up);
  await passTime(0);
  expect(stored().transposeSemitones).toBe(11);
  expect(screen.getByRole('button', { name: 'Up a semitone' })).toBeDisabled();
  expect(labelsOf('transposed-key')).toEqual(['G sharp minor, +11 semitones']);
  await press('Chords', 'radio');
  expect(labelsOf('chord-card')[0]).toBe('one, A minor, tonic');
});

test('a corrected key changes every panel', async () => {
  await openResult({ keyOverride: { tonic: 6, mode: 'major' } });
  expect(labelsOf('chord-card')[6]).toBe('seven, E sharp diminished, leading tone');
  await press('Circle', 'radio');
  expect(screen.getByLabelText('Your key: F sharp major')).toBeOnTheScreen();
  expect(screen.getByLabelText('Relative key: D sharp minor')).toBeOnTheScreen();
  await press('Capo', 'radio');
  expect(screen.getAllByTestId('capo-row')[0]).toHaveTextContent('Capo 2E shapesIEIVAVB');
});

test('with no clear key, the panels say so and offer the picker', async () => {
  await openResult(NO_KEY);
  expect(screen.getByText('No key stood out')).toBeOnTheScreen();
  await press('Choose a key');
  expect(screen.getByRole('button', { name: 'Use this key' })).toBeDisabled();
  await press('D minor', 'radio');
  await press('Use D minor');
  expect(labelsOf('chord-card')[0]).toBe('one, D minor, tonic');
});
