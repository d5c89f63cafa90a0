import { fireEvent } from '@testing-library/react-native';

import { analysisStore } from '@/features/analyses/analysisStore';

import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

const HALVE = 'Halve the tempo';
const DOUBLE = 'Double the tempo';
const TWO_THIRDS = 'Two thirds of the tempo';
const THREE_HALVES = 'One and a half times the tempo';

const field = () => screen.getByLabelText('Beats per minute');

async function openSheet(changes = {}) {
  const row = sampleAnalysis(changes);
  await renderApp(`/result/${row.id}`, [row]);
  await press(/^Tempo/);
  return () => analysisStore.find(row.id);
}

test.each([
  [DOUBLE, 240],
  [HALVE, 60],
  [THREE_HALVES, 180],
  [TWO_THIRDS, 80],
])('%s, and undo it', async (label, bpm) => {
  const stored = await openSheet();
  await press(label);
  await press('Done');
  expect(stored()).toMatchObject({ bpm: 120, bpmOverride: bpm });
  expect(screen.getByTestId('tempo')).toHaveTextContent(/Set by you/);
  await press('Detected: 120.0 BPM. Undo');
  expect(stored().bpmOverride).toBeNull();
});

test('scalings undo each other exactly', async () => {
  const stored = await openSheet({ bpm: 88.9 });
  for (const label of [HALVE, DOUBLE, TWO_THIRDS, THREE_HALVES]) await press(label);
  expect(field()).toHaveDisplayValue('88.9');
  await press('Done');
  expect(stored().bpmOverride).toBeNull();
});

test('a halving that was saved is undone exactly too', async () => {
  await openSheet({ bpm: 88.9, bpmOverride: 44.5 });
  await press(DOUBLE);
  expect(field()).toHaveDisplayValue('88.9');
});

test('a typed tempo is checked, and takes a comma', async () => {
  const stored = await openSheet();
  fireEvent.changeText(field(), '9000');
  await press('Done');
  expect(screen.getByText('Enter a tempo from 20 to 480 BPM.')).toBeOnTheScreen();
  fireEvent.changeText(field(), '127,5');
  await press('Done');
  expect(stored().bpmOverride).toBe(127.5);
});

test('Close discards the draft, and the earlier correction stands', async () => {
  const stored = await openSheet({ bpmOverride: 97 });
  await press(DOUBLE);
  await press('Close');
  expect(screen.queryByLabelText('Beats per minute')).toBeNull();
  expect(stored().bpmOverride).toBe(97);
});

test('tapping along gives a tempo, counted from the last pause', async () => {
  const stored = await openSheet({ bpm: null });
  for (const gap of [300, 5000, 250, 250, 250, 250]) {
    fireEvent.press(screen.getByRole('button', { name: /Tap along/ }));
    await passTime(gap);
  }
  await press('Done');
  expect(stored().bpmOverride).toBe(240);
});
