import { song } from '../player/openSong';
import { passTime, press, screen } from '../support/renderApp';
import { writtenTimeline } from '../theory/writtenTimeline';
import { labelsOf, NO_KEY, openResult, resize } from './openResult';

const IN_A_MINOR = writtenTimeline('Am . . . | Dm . E7 . | Am . . . | . . .');
const IN_F = writtenTimeline('F . . . | Bb . C7 . | Dm . . .');
const F_MAJOR = { keyTonic: 5, keyMode: 'major' };

const nowAndNext = () =>
  screen
    .getAllByRole('button', { name: /^(Now|Next):/ })
    .map(({ props }) => props.accessibilityLabel);
const soundingBar = () =>
  screen.getByRole('button', { name: /^Bar/, selected: true }).props.accessibilityLabel;
const loopedBars = () => labelsOf('bar').map((label) => label.endsWith('in the loop'));

beforeEach(() => resize(390, 844));

test('a song with chords opens on its chart, which reads bar by bar and owns up once', async () => {
  await openResult({}, IN_A_MINOR);
  expect(screen.getByRole('radio', { name: 'Song' })).toBeChecked();
  expect(labelsOf('bar')).toEqual([
    'Bar 1, A minor',
    'Bar 2, D minor, then E seventh on beat 3',
    'Bar 3, A minor',
    'Bar 4, 3 beats, A minor',
  ]);
  expect(screen.getAllByText(/detected and may be wrong/)).toHaveLength(1);
});

test('the bar, the chord now and the next follow the song, and a tap on a bar seeks', async () => {
  await openResult({}, IN_A_MINOR);
  expect(nowAndNext()).toEqual(['Now: A minor', 'Next: D minor']);
  await press('Play');
  await passTime(3200);
  expect(soundingBar()).toMatch(/^Bar 2/);
  expect(screen.getAllByTestId('sounding-beat')).toHaveLength(1);
  expect(nowAndNext()).toEqual(['Now: E seventh', 'Next: A minor']);
  await press(/^Bar 4/);
  expect(song().seekTo).toHaveBeenLastCalledWith(6, 0, 0);
  expect(nowAndNext()).toEqual(['Now: A minor', 'Next: the end']);
});

test('a loop is chosen on the chart, from any panel, and its first chord follows its last', async () => {
  await openResult({}, IN_A_MINOR);
  await press('Circle', 'radio');
  await press(/^Loop/);
  await press(/^Bar 2/);
  expect(loopedBars()).toEqual([false, true, false, false]);
  await press(/^Bar 3/);
  expect(loopedBars()).toEqual([false, true, true, false]);
  await press(/^Bar 3/);
  expect(nowAndNext()).toEqual(['Now: A minor', 'Next: D minor']);
});

test('leaving the chart gives up choosing a loop', async () => {
  await openResult({}, IN_A_MINOR);
  await press(/^Loop/);
  expect(screen.getByText('Tap the first bar')).toBeOnTheScreen();
  await press('Capo', 'radio');
  expect(screen.queryByText('Tap the first bar')).toBeNull();
});

test('the sheet serves a chord from outside the key, and steps through the song’s', async () => {
  await openResult({}, IN_A_MINOR);
  await press(/^Next:/);
  await press('Next chord');
  expect(screen.getByRole('heading', { name: 'E seventh' })).toBeOnTheScreen();
  expect(screen.getByText('V7 · outside the key')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes: E, G sharp, B, D')).toBeOnTheScreen();
});

test('the Chords panel gives shares, lists the other chords, and lights what sounds', async () => {
  await openResult({}, IN_A_MINOR);
  await press('Chords', 'radio');
  const cards = screen.getAllByTestId(/chord-card|other-chord/);
  expect(cards[0]).toHaveTextContent(/73%/);
  expect(cards[1]).toHaveTextContent(/Bdim/);
  expect(cards[4]).toHaveTextContent(/Em.*0%/);
  expect(cards.slice(7)).toHaveLength(1);
  expect(cards[7]).toHaveTextContent(/^V7E7.*13%/);
  await press('Play');
  await passTime(3200);
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/E7/);
});

test('a key change is named in the summary and marked in the chart', async () => {
  const keys = [
    { startSec: 0, endSec: 4, tonic: 9, mode: 'minor' },
    { startSec: 4, endSec: 8, tonic: 2, mode: 'major' },
  ];
  await openResult({}, { ...IN_A_MINOR, keys });
  expect(screen.getByText('Changes to D major at 0:04')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Changes to D major' })).toBeOnTheScreen();
});

test('without a steady beat or a key, the chords go by time', async () => {
  await openResult({ ...NO_KEY, bpm: null }, { ...IN_F, beats: [] });
  expect(labelsOf('bar').slice(0, 2)).toEqual(['At 0:00, F major', 'At 0:02, B flat major']);
});

test('doubling the tempo bars the chart again', async () => {
  await openResult(F_MAJOR, IN_F);
  await press(/^Tempo/);
  await press('Double the tempo');
  await press('Done');
  expect(labelsOf('bar').slice(2, 4)).toEqual(['Bar 3, B flat major', 'Bar 4, C seventh']);
});

describe('Capo', () => {
  test('a row is stored and rewrites the chart, moves with the key, and is undone', async () => {
    const stored = await openResult(F_MAJOR, IN_F);
    await press('Capo', 'radio');
    await press('Capo 3, D major shapes', 'radio');
    await press('Song', 'radio');
    expect(screen.getByText('Capo 3 · D shapes')).toBeOnTheScreen();
    expect(labelsOf('bar')[1]).toBe('Bar 2, G major, then A seventh on beat 3');

    await press('Capo', 'radio');
    await press('Up a semitone');
    expect(stored()).toMatchObject({ transposeSemitones: 1, capoFret: 4 });
    await press('Capo 4, D major shapes', 'radio');
    expect(stored().capoFret).toBeNull();
  });

  test('a chip opens its shape, and says what it sounds as', async () => {
    await openResult(F_MAJOR);
    await press('Capo', 'radio');
    await press('D major shape');
    expect(screen.getByText('Sounds as F with capo 3')).toBeOnTheScreen();
  });

  test('"Hear it" plays in the new key by speed, and keeps up with the stepper', async () => {
    await openResult({ ...F_MAJOR, transposeSemitones: 2 }, IN_F);
    await press('Capo', 'radio');
    await press('Hear it in G. The tempo moves with it: 134.7 BPM');
    const rate = () => song().rate;
    expect(song().playing).toBe(true);
    expect(rate()).toBeCloseTo(2 ** (2 / 12));
    for (let step = 0; step < 5; step++) await press('Up a semitone');
    expect(rate()).toBeCloseTo(2 ** (-5 / 12));
    await press(/^Back to F/);
    expect(rate()).toBe(1);
  });
});

const SILENT = writtenTimeline('N . . . | . . . .');

test.each([
  ['an old result', { analyzerVersion: 1 }, null, /before the app could hear chords/],
  ['drums', NO_KEY, SILENT, /drums or percussion/],
  ['speech', { ...NO_KEY, bpm: null }, { ...SILENT, beats: [] }, /speech or noise/],
  ['a long recording', { durationSec: 1500, analyzedSec: 1200 }, null, /over 20 minutes/],
])('%s says why it has no chart', async (_, changes, timeline, reason) => {
  await openResult(changes, timeline);
  await press('Song', 'radio');
  expect(screen.getByText(reason)).toBeOnTheScreen();
});
