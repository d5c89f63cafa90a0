import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { fileNameFor } from '@/features/core/files/sharedFile';
import { chartAsText } from '@/features/export/chartText';
import { analysesAsCsv } from '@/features/export/csv';

import { sampleAnalysis } from '../support/sampleAnalysis';
import { writtenTimeline } from '../theory/writtenTimeline';

const readBack = (csv) => parse(csv, { header: true, skipEmptyLines: true, delimiter: ',' }).data;

describe('CSV', () => {
  test('has the corrected key and tempo, and says what is in doubt or failed', () => {
    const csv = analysesAsCsv([
      sampleAnalysis({ title: 'Café, "Nuit"', keyOverride: { tonic: 10, mode: 'major' } }),
      sampleAnalysis({ keyConfidence: 0.123, bpmOverride: 88.9, sourceType: 'record' }),
      sampleAnalysis({ status: 'failed', errorCode: 'too_short', keyTonic: null, bpm: null }),
    ]);
    expect(csv.startsWith('\uFEFFTitle,')).toBe(true);
    expect(readBack(csv)).toMatchObject([
      {
        Title: 'Café, "Nuit"',
        Key: 'B♭ major',
        'Wheel code': '6B',
        'Key confidence (%)': '',
        Notes: 'Key set by you',
      },
      {
        BPM: '88.9',
        'Key confidence (%)': '12',
        Source: 'Recording',
        Notes: 'Low confidence. Tempo set by you',
      },
      { Key: '', BPM: '', 'Length (s)': '', Notes: 'Too short to analyze' },
    ]);
  });

  test('any title and file name come back whole, and never as a formula', () => {
    const unit = fc.constantFrom(...'=+-@\t\r\n",; 1aé♭🎸');
    fc.assert(
      fc.property(fc.string({ unit, minLength: 1 }), (text) => {
        const [row, ...others] = readBack(
          analysesAsCsv([sampleAnalysis({ title: text, fileName: text })]),
        );
        const cell = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
        expect([row.Title, row['File name'], others]).toEqual([cell, cell, []]);
      }),
      { seed: 14, numRuns: 300 },
    );
  });
});

describe('the chord chart', () => {
  const song = (changes) =>
    sampleAnalysis({ title: 'Demo', keyTonic: 5, keyMode: 'major', ...changes });
  const FOOT = ['', 'The chords were detected from the audio, and may be wrong.', ''];

  test('has key, tempo and capo over bars in fours, spelled for the key', () => {
    const timeline = writtenTimeline(
      'C7 | F . . . | Bb . C7 . | Dm . . . | . . . . | Gm7 . . C | N . . .',
      { pickup: true },
    );
    expect(chartAsText(song(), timeline).split('\n')).toEqual([
      'Demo',
      'Key: F major',
      'Tempo: 120.0 BPM',
      'Capo: none',
      '',
      '0:00  | C7        |',
      '0:00  | F / / /   | B♭ / C7 /  | Dm / / / | Dm / / / |',
      '0:08  | Gm7 / / C | N.C. / / / |',
      ...FOOT,
    ]);
  });

  test('is written in the chosen key and capo shapes', () => {
    const text = chartAsText(
      song({ transposeSemitones: 2, capoFret: 5 }),
      writtenTimeline('F . Bb .'),
    );
    expect(text).toContain('Key: G major (recorded in F major)\n');
    expect(text).toContain('Capo: fret 5, D shapes\n\n0:00  | D / G / |');
  });

  test('marks a change of key in place', () => {
    const keys = [
      { tonic: 5, mode: 'major', startSec: 0, endSec: 2 },
      { tonic: 2, mode: 'major', startSec: 2, endSec: 4 },
    ];
    expect(chartAsText(song(), writtenTimeline('F . . . | F#m . . .', { keys }))).toContain(
      '|\n\nChanges to D major\n0:02  | F♯m / / / |',
    );
  });

  test('gives chords by time when there is no steady beat', () => {
    const timeline = { ...writtenTimeline('F . . . | C . . .'), beats: [] };
    expect(chartAsText(song({ bpm: null }), timeline)).toContain(
      'Tempo: No steady beat\nCapo: none\n\n0:00  F\n0:02  C\n',
    );
  });
});

test.each([
  ['Café B♭ #2', 'Café B♭ #2.txt'],
  ['Jan 10, 2027, 9:14:05 PM', 'Jan 10, 2027, 9.14.05 PM.txt'],
  ['../AC/DC: "Live" [1991]?', 'AC DC Live 1991.txt'],
  ['...', 'Untitled.txt'],
  ['🎸'.repeat(80), `${'🎸'.repeat(60)}.txt`],
])('"%s" is saved as "%s"', (title, name) => expect(fileNameFor(title, 'txt')).toBe(name));
