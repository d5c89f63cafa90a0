import type { Key, Mode } from '@key-and-tempo/contract';

import { SAMPLE_RATE } from '../../../backend/dsp/detector';
import type { Chance } from '../chance';
import { createInstrument, type Instrument } from './instrument';
import { type Chord, drawProgression, type Style } from './progressions';

/** A chord with its place in seconds. */
interface Change extends Chord {
  at: number;
  length: number;
}

interface Piece {
  key: Key;
  style: Style;
  changes: Change[];
  beatSec: number;
  chance: Chance;
}

// Scale degrees, each repeated as often as tunes tend to use it.
const TUNE_DEGREES: Record<Mode, number[]> = {
  major: [0, 0, 0, 0, 2, 2, 2, 4, 4, 4, 5, 7, 7, 7, 9, 9, 11],
  minor: [0, 0, 0, 0, 0, 2, 2, 3, 3, 3, 5, 5, 7, 7, 7, 8, 10, 10],
};

// Bass, chords and tune.
const BAND_PARTS = ['c', 'bc', 'bct', 'bct', 'bct', 'bct', 'bct', 'bct'];
const LOOP_PARTS = ['b', 'c', 't', 'bc', 'bt', 'ct', 'bct', 'bct'];
/** Without overtones the fifth is weaker, and the subdominant can pass for the key. */
const PURE_TONE_SHARE = 0.15;

/** The note of a degree of the key within the octave above `lowest`. */
function noteAbove(lowest: number, { tonic }: Key, degree: number): number {
  return lowest + ((((tonic + degree - lowest) % 12) + 12) % 12);
}

/** Calls `play` on a rhythm that always holds the first step of a chord. */
function onRhythm(
  { changes, beatSec, chance }: Piece,
  stepBeats: number,
  play: (change: Change, at: number, length: number, step: number) => void,
): void {
  const density = chance.between(0.4, 1.1);
  const sounds = Array.from({ length: 16 }, (_, step) => step === 0 || chance.happens(density));
  const legato = chance.between(0.5, 1);
  for (const change of changes) {
    const stepSec = Math.min(change.length, stepBeats * beatSec);
    for (let step = 0; step < Math.round(change.length / stepSec); step++) {
      if (sounds[step]) play(change, change.at + step * stepSec, stepSec * legato, step);
    }
  }
}

/** A degree of the tune's scale, bent to the chord where the two would clash. */
function passingDegree({ key, chance }: Piece, { root, tones }: Chord): number {
  const degree = chance.pick(TUNE_DEGREES[key.mode]);
  const third = (root + tones[1]) % 12;
  const clashes = !TUNE_DEGREES[key.mode].includes(third) && Math.abs(degree - third) === 1;
  return clashes ? third : degree;
}

function playBass(piece: Piece, instrument: Instrument): void {
  const { key, style, chance } = piece;
  const lowest = 26 + chance.below(12);
  const wander = { loop: chance.pick([0, 0, 0.3]), riff: 0.5, song: 0.3, jazz: 0.8 }[style];
  const stepBeats =
    style === 'jazz' ? 1 : chance.pick([0.5, 0.5, 1, style === 'riff' ? 0.25 : 2, 4]);
  onRhythm(piece, stepBeats, (change, at, length, step) => {
    const other = chance.happens(0.5)
      ? change.root + chance.pick([...change.tones, change.tones[2]])
      : passingDegree(piece, change);
    const degree = step > 0 && chance.happens(wander) ? other : change.root;
    instrument(at, length, noteAbove(lowest, key, degree));
  });
}

function playChords(piece: Piece, instrument: Instrument): void {
  const { key, style, chance } = piece;
  const lowest = 46 + chance.below(20);
  const isPowerChord = style === 'riff' && chance.happens(0.4);
  const hasSevenths = style === 'jazz' || chance.happens(style === 'loop' ? 0.5 : 0.3);
  const hasNinths = hasSevenths && chance.happens(0.4);
  const isArpeggio = !isPowerChord && chance.happens(0.3);
  const stepBeats = chance.pick(isArpeggio ? [0.25, 0.5] : [0.5, 1, 2, 4, 4]);
  onRhythm(piece, stepBeats, ({ root, tones }, at, length, step) => {
    const rootNote = noteAbove(lowest - 8, key, root);
    const degrees = tones.slice(0, hasSevenths ? 4 : 3).map((tone) => root + tone);
    if (hasNinths && TUNE_DEGREES[key.mode].includes((root + 2) % 12)) degrees.push(root + 2);
    const notes = isPowerChord
      ? [rootNote, rootNote + 7, rootNote + 12]
      : [rootNote, ...degrees.map((degree) => noteAbove(lowest, key, degree))];
    if (isArpeggio) instrument(at, 2 * length, notes[step % notes.length]);
    else for (const note of notes) instrument(at, length, note);
  });
}

function playTune(piece: Piece, instrument: Instrument): void {
  const { key, chance } = piece;
  const lowest = 53 + chance.below(20);
  const chordToneShare = chance.between(0.1, 0.6);
  onRhythm(piece, chance.pick([0.5, 0.5, 1, 1, 2]), (change, at, length, step) => {
    const degree = chance.happens(step === 0 ? 0.8 : chordToneShare)
      ? change.root + change.tones[chance.below(3)]
      : passingDegree(piece, change);
    instrument(at, length, noteAbove(lowest + chance.below(5), key, degree));
  });
}

function arrangeChanges(style: Style, mode: Mode, barSec: number, seconds: number, chance: Chance) {
  const repeats = style === 'loop' || style === 'riff';
  let bars = drawProgression(style, mode, chance);
  while (bars.length * barSec < seconds) {
    bars = [...bars, ...(repeats ? bars : drawProgression(style, mode, chance))];
  }
  return bars
    .flatMap((chords, bar) =>
      chords.map((chord, index): Change => {
        const length = barSec / chords.length;
        return { ...chord, at: bar * barSec + index * length, length };
      }),
    )
    .filter((change) => change.at < seconds);
}

/** Makes up a piece without drums: any of a bass line, chords and a tune. */
export function composePiece(
  style: Style,
  key: Key,
  seconds: number,
  chance: Chance,
): Float32Array {
  const track = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  const beatSec = 60 / chance.between(80, style === 'jazz' ? 220 : 170);
  const changes = arrangeChanges(style, key.mode, 4 * beatSec, seconds, chance);
  const piece = { key, style, changes, beatSec, chance };
  const isBand = style === 'song' || style === 'jazz';
  const parts = chance.pick(isBand ? BAND_PARTS : LOOP_PARTS);
  const isPure = chance.happens(PURE_TONE_SHARE);
  const instrument = (gain: number, isVoice = false): Instrument =>
    createInstrument(track, chance, { gain: gain * chance.between(0.4, 1.4), isVoice, isPure });
  if (parts.includes('b')) playBass(piece, instrument(0.15));
  if (parts.includes('c')) playChords(piece, instrument(0.04));
  if (parts.includes('t')) playTune(piece, instrument(0.08, chance.happens(isBand ? 0.7 : 0.2)));
  return track;
}

/** One triad from start to end, held or struck over and over. */
export function composeOneChord(seconds: number, chance: Chance): Float32Array {
  const track = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  const [isHeld, isPure] = [chance.happens(0.5), chance.happens(0.4)];
  const instrument = createInstrument(track, chance, { gain: 0.1, isHeld, isPure });
  const root = 45 + chance.below(27);
  const notes = [root, root + chance.pick([3, 4]), root + 7];
  const length = isHeld ? seconds : chance.between(0.3, 2.5);
  for (let at = 0; at < seconds; at += length)
    for (const note of notes) instrument(at, length, note);
  return track;
}
