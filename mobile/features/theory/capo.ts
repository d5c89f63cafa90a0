import { type Key, MAX_CAPO_FRET, MAX_TRANSPOSE, type Mode } from '@key-and-tempo/contract';

import { type ChordInKey, chordInKey, diatonicChords, tonicChord } from './chords';
import { pitchClass } from './keys';

const PRIMARY_DEGREES = [1, 4, 5];

// C, G, D, A and E major; A, E and D minor.
const OPEN_TONICS: Record<Mode, number[]> = { major: [0, 7, 2, 9, 4], minor: [9, 4, 2] };

export interface CapoPosition {
  fret: number;
  shapeKey: Key;
  /** The shape key's I, IV and V. */
  shapes: ChordInKey[];
}

export function transposeKey({ tonic, mode }: Key, semitones: number): Key {
  return { tonic: pitchClass(tonic + semitones), mode };
}

export function clampTranspose(semitones: number): number {
  return Math.min(Math.max(semitones, -MAX_TRANSPOSE), MAX_TRANSPOSE);
}

/** The shorter way to the same key: +11 is −1. */
export function nearestShift(semitones: number): number {
  return Math.abs(semitones) > 6 ? semitones - 12 * Math.sign(semitones) : semitones;
}

/**
 * The fret, if open chord shapes sound in this key there. A stored fret can stop fitting when the
 * key is corrected, or is transposed on another device.
 */
export function fittingCapo(key: Key, fret: number | null): number | null {
  if (fret === null || fret < 0 || fret > MAX_CAPO_FRET) return null;
  return OPEN_TONICS[key.mode].includes(pitchClass(key.tonic - fret)) ? fret : null;
}

/** The frets at which open chord shapes sound in this key, lowest first. */
export function capoPositions(key: Key): CapoPosition[] {
  const frets = Array.from({ length: MAX_CAPO_FRET + 1 }, (_, fret) => fret);
  return frets.flatMap((fret) => {
    if (fittingCapo(key, fret) === null) return [];
    const shapeKey = transposeKey(key, -fret);
    const chords = diatonicChords(shapeKey);
    return { fret, shapeKey, shapes: PRIMARY_DEGREES.map((degree) => chords[degree - 1]) };
  });
}

export function capoName(fret: number): string {
  return fret === 0 ? 'No capo' : `Capo ${fret}`;
}

/** "D shapes", "Am shapes". */
export function shapesName(shapeKey: Key): string {
  return `${chordInKey(tonicChord(shapeKey), shapeKey).symbol} shapes`;
}
