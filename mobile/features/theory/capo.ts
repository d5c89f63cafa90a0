import { type Key, MAX_TRANSPOSE, type Mode } from '@key-and-tempo/contract';

import { type Chord, diatonicChords } from './chords';
import { pitchClass } from './keys';

const HIGHEST_CAPO = 7;
const PRIMARY_DEGREES = [1, 4, 5];

// C, G, D, A and E major; A, E and D minor.
const OPEN_TONICS: Record<Mode, number[]> = { major: [0, 7, 2, 9, 4], minor: [9, 4, 2] };

export interface CapoPosition {
  fret: number;
  /** The shape key's I, IV and V. */
  shapes: Chord[];
}

export function transposeKey({ tonic, mode }: Key, semitones: number): Key {
  return { tonic: pitchClass(tonic + semitones), mode };
}

export function clampTranspose(semitones: number): number {
  return Math.min(Math.max(semitones, -MAX_TRANSPOSE), MAX_TRANSPOSE);
}

/** The frets at which open chord shapes sound in this key, lowest first. */
export function capoPositions(key: Key): CapoPosition[] {
  const frets = Array.from({ length: HIGHEST_CAPO + 1 }, (_, fret) => fret);
  return frets.flatMap((fret) => {
    const shapeKey = transposeKey(key, -fret);
    if (!OPEN_TONICS[key.mode].includes(shapeKey.tonic)) return [];
    const chords = diatonicChords(shapeKey);
    return { fret, shapes: PRIMARY_DEGREES.map((degree) => chords[degree - 1]) };
  });
}
