import type { ChordQuality, Key, Mode } from '@key-and-tempo/contract';
import * as Note from '@tonaljs/note';

import { DEGREES, type Role } from './degrees';
import {
  C_MAJOR,
  keyName,
  noteAbove,
  noteName,
  pitchClass,
  SCALE_STEPS,
  SPELLING_INTERVALS,
  spoken,
  withAccidentalSigns,
} from './keys';

/** A chord as it sounds, before a key names it. */
export interface Harmony {
  /** A pitch class. */
  root: number;
  quality: ChordQuality;
}

/** What a chord does in a key. */
export interface ChordPlace {
  /** "V7", "♭VII". */
  numeral: string;
  /** The numeral in words: "flat seven". */
  spokenNumeral: string;
  /** 1 to 7 for the key's own chords, with or without a seventh. Null for the others. */
  degree: number | null;
  degreeName: string | null;
  role: Role;
  effect: string;
}

export interface Chord extends Harmony {
  /** From the root up, as the key spells them. */
  notes: string[];
  /** "Dm", "G7", "Bdim". */
  symbol: string;
  /** "D minor". */
  name: string;
  /** Null when there is no key. */
  place: ChordPlace | null;
}

export interface ChordInKey extends Chord {
  place: ChordPlace;
}

interface Quality {
  /** Semitones from the root to each note. */
  steps: number[];
  /** What is left without the seventh. */
  triad: ChordQuality;
  suffix: string;
  numeralSuffix: string;
  words: string;
}

// prettier-ignore
export const QUALITIES: Record<ChordQuality, Quality> = {
  maj: { steps: [0, 4, 7], triad: 'maj', suffix: '', numeralSuffix: '', words: 'major' },
  min: { steps: [0, 3, 7], triad: 'min', suffix: 'm', numeralSuffix: '', words: 'minor' },
  dim: { steps: [0, 3, 6], triad: 'dim', suffix: 'dim', numeralSuffix: '°', words: 'diminished' },
  7: { steps: [0, 4, 7, 10], triad: 'maj', suffix: '7', numeralSuffix: '7', words: 'seventh' },
  maj7: { steps: [0, 4, 7, 11], triad: 'maj', suffix: 'maj7', numeralSuffix: 'maj7', words: 'major seventh' },
  min7: { steps: [0, 3, 7, 10], triad: 'min', suffix: 'm7', numeralSuffix: '7', words: 'minor seventh' },
};

const SCALE_QUALITIES: Record<Mode, ChordQuality[]> = {
  major: ['maj', 'min', 'min', 'maj', 'maj', 'min', 'dim'],
  minor: ['min', 'dim', 'maj', 'min', 'min', 'maj', 'maj'],
};

// A diminished chord outside the scale leads up a half step, so its root is a raised note.
const RAISED_ROOTS: Record<number, string> = { 1: '1A', 3: '2A', 8: '5A', 10: '6A' };

const ROMAN = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];

export function tonicChord({ tonic, mode }: Key): Harmony {
  return { root: tonic, quality: SCALE_QUALITIES[mode][0] };
}

export function diatonicChords(key: Key): ChordInKey[] {
  return SCALE_STEPS[key.mode].map((step, index) =>
    chordInKey(
      { root: pitchClass(key.tonic + step), quality: SCALE_QUALITIES[key.mode][index] },
      key,
    ),
  );
}

export function chordInKey(harmony: Harmony, key: Key): ChordInKey {
  return { ...spell(harmony, key), place: placeOf(harmony, key) };
}

export function nameChord(harmony: Harmony, key: Key | null): Chord {
  return key ? chordInKey(harmony, key) : { ...spell(harmony, C_MAJOR), place: null };
}

/** The same for a triad and its sevenths. */
export function triadId({ root, quality }: Harmony): string {
  return `${root} ${QUALITIES[quality].triad}`;
}

/** "N.C." is how charts say that no chord sounds. */
export function chordSymbol(chord: Chord | null): string {
  return chord?.symbol ?? 'N.C.';
}

export function spokenChordName(chord: Chord | null): string {
  return chord ? spoken(chord.name) : 'no chord';
}

/** "five, G major, dominant". */
export function spokenChord(chord: Chord): string {
  const name = spokenChordName(chord);
  return chord.place ? `${chord.place.spokenNumeral}, ${name}, ${chord.place.role}` : name;
}

/** The index of the scale's own triad that this chord is or extends, or −1. */
function scaleIndex({ root, quality }: Harmony, key: Key): number {
  const index = SCALE_STEPS[key.mode].indexOf(pitchClass(root - key.tonic));
  return SCALE_QUALITIES[key.mode][index] === QUALITIES[quality].triad ? index : -1;
}

function rootInterval({ root, quality }: Harmony, key: Key): string {
  const step = pitchClass(root - key.tonic);
  const { triad } = QUALITIES[quality];
  if (SCALE_STEPS[key.mode].includes(step)) return SPELLING_INTERVALS[step];
  if (triad === 'maj' && step === 6) return '5d';
  const isRaised = triad === 'dim' || (triad === 'min' && step === 1);
  return (isRaised && RAISED_ROOTS[step]) || SPELLING_INTERVALS[step];
}

function spell(harmony: Harmony, key: Key): Omit<Chord, 'place'> {
  const { root, quality } = harmony;
  const { steps, suffix, words } = QUALITIES[quality];
  const rootNote = noteAbove(key, rootInterval(harmony, key));
  const notes = steps.map((step) => {
    const note = Note.transpose(rootNote, step === 6 ? '5d' : SPELLING_INTERVALS[step]);
    return withAccidentalSigns(Math.abs(Note.get(note).alt) < 2 ? note : Note.simplify(note));
  });
  return { root, quality, notes, symbol: notes[0] + suffix, name: `${notes[0]} ${words}` };
}

function placeOf(harmony: Harmony, key: Key): ChordPlace {
  const { triad, numeralSuffix } = QUALITIES[harmony.quality];
  const index = parseInt(rootInterval(harmony, key)) - 1;
  const step = pitchClass(harmony.root - key.tonic);
  const sign = ['♭', '', '♯'][step - SCALE_STEPS[key.mode][index] + 1];
  const roman = triad === 'maj' ? ROMAN[index] : ROMAN[index].toLowerCase();
  const numerals = {
    numeral: sign + roman + numeralSuffix,
    spokenNumeral: spoken(`${sign} ${NUMBER_WORDS[index]}`).trim(),
  };
  if (scaleIndex(harmony, key) < 0) {
    return { ...numerals, degree: null, degreeName: null, ...outsideRole(harmony, key) };
  }
  const { degreeName, role, effect } = DEGREES[key.mode][index];
  const isMinorFive = role === 'dominant' && triad === 'min';
  const hint = ` Songs often use the major V, ${noteName(harmony.root, key)} major, for a stronger pull.`;
  return {
    ...numerals,
    degree: index + 1,
    degreeName,
    role,
    effect: effect + (isMinorFive ? hint : ''),
  };
}

function outsideRole(harmony: Harmony, key: Key): Pick<ChordPlace, 'role' | 'effect'> {
  const parallel: Key = { tonic: key.tonic, mode: key.mode === 'major' ? 'minor' : 'major' };
  const borrowed = DEGREES[parallel.mode][scaleIndex(harmony, parallel)];
  // A minor key raises its seventh to lead home, which gives it the major key's V and vii°.
  if (key.mode === 'minor' && ['dominant', 'leading tone'].includes(borrowed?.role)) {
    return { role: borrowed.role, effect: borrowed.effect };
  }
  const target = pitchClass(harmony.root + 5);
  const targetQuality =
    SCALE_QUALITIES[key.mode][SCALE_STEPS[key.mode].indexOf(pitchClass(target - key.tonic))];
  const canLead = harmony.quality === '7' || (harmony.quality === 'maj' && !borrowed);
  if (canLead && targetQuality && targetQuality !== 'dim') {
    const { name } = spell({ root: target, quality: targetQuality }, key);
    return { role: 'secondary dominant', effect: `It pulls toward ${name}, as five pulls home.` };
  }
  if (borrowed) {
    const effect = `It comes from ${keyName(parallel)}, and ${key.mode === 'major' ? 'darkens' : 'brightens'} the song for a moment.`;
    return { role: 'borrowed', effect };
  }
  return { role: 'chromatic', effect: 'It lies outside the key, and usually passes quickly.' };
}
