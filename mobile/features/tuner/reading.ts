import { centsBetween, midiToHz, nearestMidi } from './pitch/notes';
import type { InstrumentString } from './strings';

const NOTE_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
const WRONG_STRING_CENTS = 600;
export const IN_TUNE_CENTS = 5;

export type Verdict = 'flat' | 'inTune' | 'sharp' | 'wrongString' | 'none';

export interface Reading {
  freqHz: number;
  /** The note that sounds, whatever the target is. */
  note: string;
  octave: number;
  /** From the locked string, or else from the nearest note. */
  cents: number;
}

export function readPitch(freqHz: number, locked: InstrumentString | null): Reading {
  const midi = nearestMidi(freqHz);
  return {
    freqHz,
    note: NOTE_NAMES[midi % 12],
    octave: Math.floor(midi / 12) - 1,
    cents: centsBetween(freqHz, locked?.freqHz ?? midiToHz(midi)),
  };
}

export function verdictOf(reading: Reading | null): Verdict {
  if (!reading) return 'none';
  const distance = Math.abs(reading.cents);
  if (distance <= IN_TUNE_CENTS) return 'inTune';
  if (distance > WRONG_STRING_CENTS) return 'wrongString';
  return reading.cents < 0 ? 'flat' : 'sharp';
}

/** The verdict belongs to the locked string, or else to the string whose note sounds. */
export function verdictOfString(
  string: InstrumentString,
  locked: InstrumentString | null,
  reading: Reading | null,
): Verdict {
  const sounds = reading?.note === string.note && reading.octave === string.octave;
  return (locked ? locked === string : sounds) ? verdictOf(reading) : 'none';
}

export function formatCents(cents: number): string {
  const distance = Math.round(Math.abs(cents));
  const sign = distance === 0 ? '' : cents < 0 ? '−' : '+';
  return `${sign}${distance} ${distance === 1 ? 'cent' : 'cents'}`;
}
