import { CHORD_QUALITIES } from '@key-and-tempo/contract';
import * as fc from 'fast-check';

import { buildChart, songKeys } from '@/features/theory/chart';
import { chordSymbol } from '@/features/theory/chords';
import { chordShares } from '@/features/theory/chordShares';
import { keyName } from '@/features/theory/keys';

import { writtenTimeline } from './writtenTimeline';

const IN_C = {
  keyTonic: 0,
  keyMode: 'major',
  keyOverride: null,
  bpm: 120,
  bpmOverride: null,
  transposeSemitones: 0,
  capoFret: null,
};

/** "2/4 F@0 G@2": the bar's number and beats, then each chord and its beat. Held ones are in (). */
function read(timeline, changes = {}) {
  return buildChart(timeline, { ...IN_C, ...changes }).bars.map((bar) =>
    [
      bar.number === null ? `${bar.startSec}s` : `${bar.number}/${bar.beats.length}`,
      ...(bar.newKey ? [`[${keyName(bar.newKey)}]`] : []),
      ...bar.chords.map(({ chord, beat, isHeld }) =>
        isHeld ? `(${chordSymbol(chord)})` : `${chordSymbol(chord)}@${beat}`,
      ),
    ].join(' '),
  );
}

test('bars keep their own lengths, after a pickup', () => {
  const timeline = writtenTimeline('G7 | C . . . | . . F . | Bb . | N . .', { pickup: true });
  expect(read(timeline)).toEqual(['0/1 G7@0', '1/4 C@0', '2/4 (C) F@2', '3/2 B♭@0', '4/3 N.C.@0']);
});

test('a one-beat pickup on the first bar’s chord is left out', () => {
  expect(read(writtenTimeline('C | . . F .', { pickup: true }))).toEqual(['1/4 C@0 F@2']);
});

test('a downbeat at the very end starts no bar, and the last bar ends with the audio', () => {
  const timeline = writtenTimeline('C . . . | .');
  timeline.chords[0].endSec = 2.02;
  expect(buildChart(timeline, IN_C).bars).toMatchObject([{ number: 1, endSec: 2.02 }]);
});

test('a chord is written on its nearest beat, and one shorter than a beat is not lost', () => {
  const timeline = writtenTimeline('C . . . | F . G Am');
  const [c, f, g, am] = timeline.chords;
  c.endSec = f.startSec = 1.85;
  g.endSec = am.startSec = 3.125;
  expect(read(timeline)).toEqual(['1/4 C@0', '2/4 F@0 G@2 Am@2.25']);
});

test('without a beat, and in a pause, chords go by time', () => {
  const timeline = writtenTimeline('N . . . | C . . . | F . . . | G . . . | Am . . . | C . . .');
  expect(read({ ...timeline, beats: [] })).toEqual([
    '2s C@0',
    '4s F@0',
    '6s G@0',
    '8s Am@0',
    '10s C@0',
  ]);
  const beats = timeline.beats.filter(({ sec }) => sec >= 2 && (sec < 6 || sec >= 10));
  expect(read({ ...timeline, beats })).toEqual([
    '1/4 C@0',
    '2/4 F@0',
    '6s G@0',
    '8s Am@0',
    '3/4 C@0',
  ]);
});

test('doubling or halving the tempo bars the song again, and another tempo does not', () => {
  const timeline = writtenTimeline('G . . . | C . . . | . . . . | F . . . | . . . .');
  expect(read(timeline, { bpmOverride: 60 })).toEqual(['1/2 G@0', '2/4 C@0', '3/4 F@0']);
  expect(read(writtenTimeline('C . F . | G . .'), { bpmOverride: 238.5 })).toEqual([
    '1/4 C@0',
    '2/4 F@0',
    '3/3 G@0',
    '4/3 (G)',
  ]);
  expect(read(timeline, { bpmOverride: 180 })).toEqual(read(timeline));
});

describe('a change of key', () => {
  const keys = [
    { startSec: 0, endSec: 3.9, tonic: 0, mode: 'major' },
    { startSec: 3.9, endSec: 8, tonic: 4, mode: 'major' },
  ];
  const timeline = writtenTimeline('C . . . | Abm . . . | E . . . | Abm . . .', { keys });

  test('is marked at the nearest barline, and spells what follows', () => {
    expect(read(timeline)).toEqual(['1/4 C@0', '2/4 A♭m@0', '3/4 [E major] E@0', '4/4 G♯m@0']);
  });

  test('numbers the new key’s chords in that key', () => {
    const { others } = chordShares(timeline.chords.slice(2), keys[0], keys);
    expect(others).toMatchObject([
      {
        key: { tonic: 4 },
        shares: ['I', 'iii'].map((numeral) => ({ chord: { place: { numeral } } })),
      },
    ]);
  });

  test('outlasts a correction', () => {
    const named = (keyOverride) => songKeys(timeline, { ...IN_C, keyOverride }).map(keyName);
    expect(named({ tonic: 9, mode: 'minor' })).toEqual(['A minor', 'E major']);
    expect(named({ tonic: 4, mode: 'major' })).toEqual(['C major', 'E major']);
  });
});

test.each([
  [{}, 'F B♭ C7', null],
  [{ capoFret: 3 }, 'D G A7', 'Capo 3 · D shapes'],
  [{ transposeSemitones: 2 }, 'G C D7', 'In G major'],
  [{ transposeSemitones: 2, capoFret: 0 }, 'G C D7', 'In G major · No capo · G shapes'],
  [{ capoFret: 2 }, 'F B♭ C7', null],
  [{ keyOverride: { tonic: 2, mode: 'minor' }, capoFret: 5 }, 'C F G7', 'Capo 5 · Am shapes'],
  [{ keyTonic: null, keyMode: null, transposeSemitones: 2, capoFret: 3 }, 'F B♭ C7', null],
])('a song in F with %j reads %s', (changes, symbols, setting) => {
  const chart = buildChart(writtenTimeline('F Bb C7'), { ...IN_C, keyTonic: 5, ...changes });
  expect(chart.changes.map(({ chord }) => chordSymbol(chord)).join(' ')).toBe(symbols);
  expect(chart.setting).toBe(setting);
});

test('shares count a seventh with its triad, and list the outside chords that matter', () => {
  const { chords } = writtenTimeline(
    `${'Am . . . | Am7 . Dm . | E7 . . E | N . . . |'.repeat(5)} Bb Am . .`,
  );
  const { diatonic, others } = chordShares(chords, { tonic: 9, mode: 'minor' }, []);
  expect(diatonic.map(({ share }) => share * 64)).toEqual([33, 0, 0, 10, 0, 0, 0]);
  expect(others).toMatchObject([{ shares: [{ chord: { symbol: 'E7' }, share: 20 / 64 }] }]);
});

test('any timeline gives bars without gaps, each with a chord, and loses none inside a bar', () => {
  const bars = fc.array(fc.record({ beats: fc.integer({ min: 2, max: 7 }), pause: fc.nat(12) }), {
    maxLength: 12,
  });
  const chord = fc.record({
    sec: fc.integer({ min: 2, max: 60 }),
    quality: fc.constantFrom(...CHORD_QUALITIES),
  });
  const tempos = fc.constantFrom(null, 30, 60, 80, 240, 480);
  fc.assert(
    fc.property(bars, fc.array(chord, { minLength: 1 }), tempos, (bars, spans, bpmOverride) => {
      let now = 0;
      const beats = bars.flatMap((bar) => {
        if (bar.pause === 0) now += 5;
        return Array.from({ length: bar.beats }, (_, index) => ({
          sec: (now += 0.5),
          inBar: index + 1,
        }));
      });
      let end = 0;
      const chords = spans.map(({ sec, quality }, index) => {
        return { startSec: end, endSec: (end += sec / 10), root: index % 12, quality };
      });
      const chart = buildChart({ beats, chords, keys: [], waveform: [] }, { ...IN_C, bpmOverride });

      chart.bars.forEach((bar, index) => {
        expect(bar.endSec).toBeGreaterThan(bar.startSec);
        expect(bar.startSec).toBeCloseTo(chart.bars[index - 1]?.endSec ?? bar.startSec);
        const places = bar.chords.map(({ beat }) => beat);
        expect(places[0]).toBe(0);
        expect(places).toEqual([...new Set(places)].sort((one, other) => one - other));
        for (const change of chart.changes) {
          if (change.startSec <= bar.startSec || change.startSec > bar.beats.at(-1)) continue;
          if (bar.number === null) continue;
          expect(bar.chords.map(({ chord }) => chord)).toContain(change.chord);
        }
      });
    }),
    { seed: 1 },
  );
});
