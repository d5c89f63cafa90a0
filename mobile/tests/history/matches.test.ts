import { findMatches } from '@/features/history/matches';
import { wheelCode } from '@/features/theory/keys';

import { press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

const NO_KEY = { keyTonic: null, keyMode: null };
const KEYS = ['major', 'minor'].flatMap((mode) =>
  Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode })),
);

test('every key matches its own code, its other letter and the numbers on either side', () => {
  const songs = KEYS.map((keyOverride) => sampleAnalysis({ keyOverride }));
  for (const key of KEYS) {
    const [, number, letter] = /(\d+)(.)/.exec(wheelCode(key));
    const matches = findMatches(sampleAnalysis({ keyOverride: key }), songs);
    expect(matches.map(({ analysis }) => wheelCode(analysis.keyOverride))).toEqual([
      number + letter,
      number + (letter === 'A' ? 'B' : 'A'),
      (number % 12) + 1 + letter,
      ((+number + 10) % 12) + 1 + letter,
    ]);
  }
});

test('tempos match within 6%, half and double time included, nearest first', () => {
  const tempos = [93.9, 94, 100, 106.1, 105, 46.9, 51, 212.1, 198, 150, null];
  const song = sampleAnalysis({ bpm: 50, bpmOverride: 100 });
  const matches = findMatches(song, [song, ...tempos.map((bpm) => sampleAnalysis({ bpm }))]);
  expect(matches.map(({ analysis, remark }) => [analysis.bpm, remark])).toEqual([
    [100, 'Same tempo'],
    [198, 'Double time, 1.0% slower'],
    [51, 'Half time, 2.0% faster'],
    [105, '5.0% faster'],
    [94, '6.0% slower'],
  ]);
});

test('drums match on tempo alone, a pad on key alone, and speech on nothing', () => {
  const songs = [sampleAnalysis({ bpm: 90 }), sampleAnalysis({ keyTonic: 3 })];
  const matched = (changes) =>
    findMatches(sampleAnalysis(changes), songs).map(({ analysis }) => analysis);
  expect(matched(NO_KEY)).toEqual([songs[1]]);
  expect(matched({ bpm: null })).toEqual([songs[0]]);
  expect(matched({ ...NO_KEY, bpm: null })).toEqual([]);
});

test('the page says why each match fits, and opens it', async () => {
  const song = sampleAnalysis();
  const match = sampleAnalysis({ title: 'Fits', keyTonic: 4, bpm: 61 });
  await renderApp(`/matches/${song.id}`, [song, match, sampleAnalysis({ bpm: 100 })]);
  expect(screen.getByRole('heading', { name: 'A fifth up · 9A · E minor' })).toBeOnTheScreen();
  expect(screen.getByTestId('history-row')).toHaveTextContent(/Fits.*Half time, 1\.7% faster/);
  await press(/Fits/);
  expect(screen).toHavePathname(`/result/${match.id}`);
});
