import type { Key, Mode } from '@key-and-tempo/contract';

import { type Degree, DEGREES } from './degrees';
import { noteName, pitchClass, SCALE_STEPS, spoken } from './keys';

export type Quality = 'major' | 'minor' | 'diminished';

export interface Triad {
  /** A pitch class. */
  root: number;
  quality: Quality;
}

export interface Chord extends Triad, Degree {
  /** 1 to 7. */
  degree: number;
  /** Root, third and fifth, as the key spells them. */
  notes: string[];
  /** "Dm". A diminished chord has only its root here, and is read with its quality: "B dim". */
  symbol: string;
  /** "D minor". */
  name: string;
}

/** Semitones from the root to the root, third and fifth. */
export const TRIAD_STEPS: Record<Quality, number[]> = {
  major: [0, 4, 7],
  minor: [0, 3, 7],
  diminished: [0, 3, 6],
};

export const SHORT_QUALITY: Record<Quality, string> = {
  major: 'maj',
  minor: 'min',
  diminished: 'dim',
};

const QUALITIES: Record<Mode, Quality[]> = {
  major: ['major', 'minor', 'minor', 'major', 'major', 'minor', 'diminished'],
  minor: ['minor', 'diminished', 'major', 'minor', 'minor', 'major', 'major'],
};

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];

export function diatonicChords(key: Key): Chord[] {
  return SCALE_STEPS[key.mode].map((step, index) => {
    const root = pitchClass(key.tonic + step);
    const quality = QUALITIES[key.mode][index];
    const notes = TRIAD_STEPS[quality].map((above) => noteName(root + above, key));
    return {
      ...DEGREES[key.mode][index],
      degree: index + 1,
      root,
      quality,
      notes,
      symbol: quality === 'minor' ? `${notes[0]}m` : notes[0],
      name: `${notes[0]} ${quality}`,
    };
  });
}

/** "five, G major, dominant". */
export function spokenChord({ degree, name, role }: Chord): string {
  return `${NUMBER_WORDS[degree - 1]}, ${spoken(name)}, ${role}`;
}

/** The major chord that songs often play in place of a minor key's v. Null for other chords. */
export function majorDominantName({ role, quality, notes }: Chord): string | null {
  return role === 'dominant' && quality === 'minor' ? `${notes[0]} major` : null;
}
