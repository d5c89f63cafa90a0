import type { Chord } from '../../bench/harte';
import type { Chance } from './chance';
import { beatsPerBarOf, drawHits, type Groove, type Hit, stepsPerBeatOf } from './grooves';
import type { Bar, Sheet } from './sheet';

export interface Note {
  /** In beats from the start of the piece. */
  at: number;
  beats: number;
  /** A MIDI note. */
  pitch: number;
  /** From 0 to 1. */
  force: number;
  /** How late a strum reaches this string. */
  delaySec?: number;
}

export interface Part {
  /** A General MIDI program, or a drum kit. */
  program: number;
  notes: Note[];
  isDrums?: boolean;
  /** The depth in semitones. A part with vibrato plays one note at a time. */
  vibrato?: number;
}

export interface Band {
  sheet: Sheet;
  groove: Groove;
  chance: Chance;
}

// General MIDI programs, each as often as it is likely.
export const GUITARS = [24, 25, 25, 25, 26, 27, 27];
export const PIANOS = [0, 0, 0, 1, 2, 4, 4, 5];
export const OVERDRIVEN = [29, 30, 30];
export const PADS = [16, 17, 18, 19, 21, 48, 49, 50, 51, 52, 61, 62, 79, 88, 89, 90, 91, 94, 95];
export const SYNTHS = [
  4, 5, 7, 8, 10, 11, 12, 45, 46, 62, 63, 80, 81, 81, 84, 87, 90, 98, 105, 108,
];
const BASSES = [32, 32, 33, 33, 34, 35, 36, 38, 38, 39, 87];

// A bar's pattern is put together from a first beat and later ones, so it fits any meter.
// prettier-ignore
const FIGURES: Record<string, Record<number, [first: string, later: string][]>> = {
  held:  { 4: [['x...', '....']], 3: [['x..', '...']] },
  beats: { 4: [['x...', 'x...'], ['x...', '6...'], ['x..2', '5.3.']], 3: [['x..', 'x..'], ['x..', '7.3']] },
  busy:  {
    4: [['x.x.', 'x.x.'], ['x.3.', '8.7.'], ['x.3.', '6.8.'], ['x264', '7375'], ['x..5', '3252'], ['x9x9', 'x9x9']],
    3: [['x.x', 'x.x'], ['xxx', 'xxx'], ['x.3', '8.6']],
  },
  running: { 4: [['x.x.', 'x.x.'], ['x.x.', 'x.x.'], ['x.8.', '9.8.'], ['xxxx', 'xxxx']], 3: [['xxx', 'xxx'], ['x.x', 'x.x']] },
  offbeat: { 4: [['..x.', '..x.'], ['..x3', '..x3'], ['....', 'x...']], 3: [['..x', '..x'], ['...', 'x..']] },
  after: { 4: [['....', 'x...']], 3: [['...', 'x..']] },
};
/** Sixteenth notes are not strummed or picked above this tempo. */
const FASTEST_SIXTEENTHS_BPM = 135;

export function drawFigure(name: keyof typeof FIGURES, { groove, sheet, chance }: Band): Hit[] {
  const figures = FIGURES[name][stepsPerBeatOf(groove)].filter(
    ([, later]) => (sheet.bpm ?? 0) < FASTEST_SIXTEENTHS_BPM || !/^x[9x]x[9x]$/.test(later),
  );
  const [first, later] = chance.pick(figures);
  return drawHits([first, ...Array(beatsPerBarOf(groove) - 1).fill(later)].join(' '), chance);
}

export interface Moment extends Hit {
  bar: Bar;
  barIndex: number;
  chord: Chord;
  /** Its place among the hits of its bar, and among those since the chord changed. */
  index: number;
  sinceChange: number;
}

/** Calls `play` on each hit of each bar while a chord sounds, adding a hit where one changes. */
export function playAlong(
  { bars }: Sheet,
  hitsOf: (barIndex: number) => Hit[],
  play: (moment: Moment) => Note[],
): Note[] {
  let barStart = 0;
  return bars.flatMap((bar, barIndex) => {
    const { chords } = bar;
    const changes = chords.flatMap((chord, beat) =>
      beat > 0 && !isSame(chord, chords[beat - 1]) ? beat : [],
    );
    const hits = hitsOf(barIndex).filter(({ at }) => at < chords.length);
    const isCovered = (beat: number): boolean => hits.some(({ at }) => at >= beat && at < beat + 1);
    const added = changes
      .filter((beat) => !isCovered(beat))
      .map((at) => ({ at, beats: chords.length }));
    let sinceChange = 0;
    const notes = [...hits, ...added]
      .sort((a, b) => a.at - b.at)
      .flatMap(({ at, beats }, index, all) => {
        const chord = chords[Math.floor(at)];
        const end = changes.find((beat) => beat > at) ?? chords.length;
        sinceChange =
          index > 0 && isSame(chord, chords[Math.floor(all[index - 1].at)]) ? sinceChange + 1 : 0;
        const moment = {
          at: barStart + at,
          beats: Math.min(beats, end - at),
          bar,
          barIndex,
          index,
          sinceChange,
        };
        return chord ? play({ ...moment, chord }) : [];
      });
    barStart += chords.length;
    return notes;
  });
}

const isSame = (a: Chord | null, b: Chord | null): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** The first note of a pitch class from `lowest` up. */
const placeFrom = (lowest: number, pitchClass: number): number =>
  lowest + ((((pitchClass - lowest) % 12) + 12) % 12);

/** A bar's first beat is stressed most, and notes between the beats least. */
const stressOf = ({ at, index }: Moment): number => (index === 0 ? 0.8 : at % 1 === 0 ? 0.7 : 0.58);

function closeVoicing({ root, tones }: Chord, lowest: number): number[] {
  return tones.map((tone) => placeFrom(lowest, root + tone)).sort((a, b) => a - b);
}

/** The bass note, then chord tones a third to a fifth apart, as a guitar's strings give them. */
function openVoicing({ root, tones, bass }: Chord, lowest: number): number[] {
  const bottom = placeFrom(lowest, root + bass);
  const fifth = placeFrom(bottom + 3, root + (tones[2] ?? 0));
  return [...new Set([bottom, fifth, ...closeVoicing({ root, tones, bass }, lowest + 15)])].sort(
    (a, b) => a - b,
  );
}

export const COMPING = [
  'pad',
  'block',
  'strum',
  'picking',
  'stride',
  'power',
  'skank',
  'boogie',
] as const;
export type Comping = (typeof COMPING)[number];

const FIGURE_BY_COMPING: Record<Comping, string[]> = {
  pad: ['held'],
  block: ['held', 'beats', 'beats', 'busy'],
  strum: ['beats', 'busy', 'busy', 'busy'],
  picking: ['running'],
  stride: ['beats'],
  power: ['held', 'busy', 'busy', 'running'],
  skank: ['offbeat'],
  boogie: ['running'],
};

export function playChords(band: Band, comping: Comping, program: number, isAlone: boolean): Part {
  const { sheet, chance } = band;
  const figure = chance.pick(FIGURE_BY_COMPING[comping]);
  const figures = [drawFigure(figure, band)];
  figures.push(chance.happens(0.3) ? drawFigure(figure, band) : figures[0]);
  const lowest = 50 + chance.below(14);
  const bottom = 38 + chance.below(6);
  const legato =
    comping === 'pad' || (comping !== 'skank' && chance.happens(0.7))
      ? 1
      : chance.between(0.3, 0.8);
  const hasLeftHand = chance.happens(isAlone ? 0.7 : 0.3);
  const order = [
    0,
    ...Array.from({ length: chance.pick([2, 3, 3, 7]) }, () => 1 + chance.below(5)),
  ];
  const stringGapSec = chance.between(0.003, 0.014);
  const ring = chance.pick([1, 2, 4]);

  function pitchesAt({ chord, at, sinceChange }: Moment): number[] {
    const bass = placeFrom(bottom, chord.root + chord.bass);
    const strings = openVoicing(chord, bottom);
    const fifth = placeFrom(bottom, chord.root) + (chord.tones[2] ?? 7);
    switch (comping) {
      case 'strum':
        return at % 1 === 0 ? strings : strings.slice(2).reverse();
      case 'picking':
        return [strings[order[sinceChange % order.length] % strings.length]];
      case 'stride': {
        const isBass = beatsPerBarOf(band.groove) === 3 ? sinceChange === 0 : sinceChange % 2 === 0;
        return isBass ? [sinceChange === 0 ? bass : fifth - 12] : closeVoicing(chord, lowest);
      }
      case 'power':
        return [placeFrom(bottom, chord.root), fifth, placeFrom(bottom, chord.root) + 12];
      case 'boogie':
        return [bass, bass + (Math.floor(at) % 2 === 0 ? 7 : chord.tones.includes(3) ? 10 : 9)];
      default:
        return [...(hasLeftHand ? [bass] : []), ...closeVoicing(chord, lowest)];
    }
  }

  const notes = playAlong(
    sheet,
    (bar) => figures[bar % 2],
    (moment) =>
      pitchesAt(moment).map((pitch, string) => {
        const leftInBar =
          (moment.bar.chords.length * (figures[0].length - moment.index)) / figures[0].length;
        return {
          at: moment.at,
          beats:
            comping === 'picking'
              ? Math.max(moment.beats, Math.min(ring * moment.beats, leftInBar))
              : legato * moment.beats,
          // Players slip in a second or a fourth that the chart does not name.
          pitch:
            pitch +
            (comping !== 'pad' && pitch > 58 && chance.happens(0.03)
              ? neighborStep(pitch, moment.bar)
              : 0),
          force: stressOf(moment),
          delaySec: comping === 'strum' ? (string - 1) * stringGapSec : 0,
        };
      }),
  );
  return { program, notes };
}

export const SCALES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };

const neighborStep = (pitch: number, { key }: Bar): number =>
  SCALES[key.mode].includes((pitch + 2 - key.tonic) % 12) ? 2 : 1;

export function playBass(band: Band): Part {
  const { sheet, groove, chance } = band;
  const followsKick = drawHits(`x${groove.kick.slice(1)}`, chance);
  const hits = chance.happens(0.35)
    ? followsKick
    : drawFigure(chance.pick(['held', 'beats', 'beats', 'busy', 'running']), band);
  const lowest = 26 + chance.below(9);
  const wandering = chance.pick([0, 0, 0.25, 0.5, 0.9]);
  const moves = hits.map(() =>
    chance.happens(wandering) ? chance.pick(['fifth', 'fifth', 'octave', 'third', 'step']) : 'root',
  );
  const legato = chance.between(0.5, 1);
  const notes = playAlong(
    sheet,
    () => hits,
    (moment) => {
      const { chord, bar, index, sinceChange } = moment;
      const root = placeFrom(lowest, chord.root);
      const pitch = {
        fifth: placeFrom(lowest, chord.root + (chord.tones[2] ?? 7)),
        third: root + (chord.tones[1] ?? 0),
        octave: root + 12,
        step:
          root +
          (index % 2 === 0
            ? neighborStep(root, bar)
            : chord.tones.includes(10) || bar.key.mode === 'minor'
              ? -2
              : -3),
      }[sinceChange === 0 ? 'root' : moves[index]];
      const beats = legato * moment.beats;
      return [
        {
          at: moment.at,
          beats,
          pitch: pitch ?? placeFrom(lowest, chord.root + chord.bass),
          force: stressOf(moment),
        },
      ];
    },
  );
  return { program: chance.pick(BASSES), notes };
}
