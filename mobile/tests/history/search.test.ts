import * as fc from 'fast-check';

import { sortAnalyses } from '@/features/history/historyItems';
import { searchFor } from '@/features/history/search';
import { keyName, wheelCode } from '@/features/theory/keys';

import { sampleAnalysis } from '../support/sampleAnalysis';

const song = (title, keyTonic, keyMode, bpm, more = {}) =>
  sampleAnalysis({ title, keyTonic, keyMode, bpm, ...more });

const SONGS = [
  song('Café Nuit', 9, 'minor', 119.6),
  song('Dream', 10, 'major', 124.4),
  song('Amazing Grace', 7, 'major', 80),
  song('Søren’s Straße', 10, 'minor', 124.5),
  song('loop_10', 6, 'minor', 117.4),
  song('Loop_2 (x+y)', 9, 'major', 60, { bpmOverride: 120 }),
  song('夜の雨', null, null, null),
  song('Zero', null, null, null, { status: 'failed', errorCode: 'timeout' }),
];
const found = (query, songs = SONGS) => songs.filter(searchFor(query)).map(({ title }) => title);

test.each([
  ['CAFE', ['Café Nuit']],
  ['cafe\u0301  nuit ', ['Café Nuit']],
  ["soren's strasse", ['Søren’s Straße']],
  ['の', ['夜の雨']],
  ['(x+y', ['Loop_2 (x+y)']],
  ['ream', ['Dream']],
  ['Am', ['Café Nuit', 'Amazing Grace']],
  ['a minor', ['Café Nuit']],
  ['A MIN', ['Café Nuit']],
  ['a major', ['Loop_2 (x+y)']],
  ['Bb', ['Dream']],
  ['A♯', ['Dream']],
  ['b flat minor', ['Søren’s Straße']],
  ['B♭m', ['Søren’s Straße']],
  ['gbm', ['loop_10']],
  ['8A', ['Café Nuit']],
  ['08a', ['Café Nuit']],
  ['11b', ['Loop_2 (x+y)']],
  ['minor', ['Café Nuit', 'Søren’s Straße', 'loop_10']],
  ['120', ['Café Nuit', 'Loop_2 (x+y)']],
  ['120 BPM', ['Café Nuit', 'Loop_2 (x+y)']],
  ['119,6', ['Café Nuit']],
  ['60', []],
  ['118-124', ['Café Nuit', 'Dream', 'Loop_2 (x+y)']],
  ['124 – 118', ['Café Nuit', 'Dream', 'Loop_2 (x+y)']],
  ['120-1', ['Café Nuit', 'Loop_2 (x+y)']],
  ['loop 10', ['loop_10']],
  ['8a 118-124', ['Café Nuit']],
  ['loop 120 a major', ['Loop_2 (x+y)']],
])('"%s" finds %j', (query, titles) => expect(found(query)).toEqual(titles));

test('each of the 24 keys is found, alone, by its name and by its wheel code', () => {
  const keys = ['major', 'minor'].flatMap((mode) =>
    Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode })),
  );
  const songs = keys.map((key, index) => sampleAnalysis({ title: `_${index}`, keyOverride: key }));
  for (const [index, key] of keys.entries()) {
    expect([found(keyName(key), songs), found(wheelCode(key), songs)]).toEqual([
      [`_${index}`],
      [`_${index}`],
    ]);
  }
});

test('any title is found at every step of typing it', () => {
  const word = fc.oneof(
    fc.constantFrom('A', 'b', 'flat', 'minor', '120', '-', '8A', 'bpm', '1.', ' '),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const titles = fc.array(word, { maxLength: 5 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(titles, (title) =>
      [...title].every((_, index, letters) =>
        searchFor(letters.slice(0, index + 1).join(''))(sampleAnalysis({ title })),
      ),
    ),
    { seed: 14, numRuns: 300 },
  );
});

test.each([
  ['title', ['Amaz', 'Café', 'Drea', 'Loop', 'loop', 'Søre', 'Zero', '夜の雨']],
  ['key', ['Søre', 'Drea', 'Café', 'Amaz', 'loop', 'Loop', '夜の雨', 'Zero']],
  ['tempo', ['Amaz', 'loop', 'Café', 'Loop', 'Drea', 'Søre', '夜の雨', 'Zero']],
])('sorted by %s', (order, titles) => {
  const sorted = sortAnalyses(SONGS, order, Date.now());
  expect(sorted.map(({ analysis }) => analysis.title.slice(0, 4))).toEqual(titles);
});
