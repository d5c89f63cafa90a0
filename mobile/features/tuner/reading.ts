import { centsBetween, nearestMidi } from './pitch/notes';
import { type InstrumentString, stringAt, type Tuning } from './strings';

const WRONG_STRING_CENTS = 600;
export const IN_TUNE_CENTS = 5;

export type Verdict = 'flat' | 'inTune' | 'sharp' | 'wrongString' | 'none';

export interface Reading {
  freqHz: number;
  /** The note that sounds, whatever the target is. It is spelled as the tuning spells it. */
  note: string;
  octave: number;
  midi: number;
  /** From the locked string, or else from the nearest note. */
  cents: number;
}

export function readPitch(
  freqHz: number,
  tuning: Tuning,
  locked: InstrumentString | null,
): Reading {
  const midi = nearestMidi(freqHz);
  const nearest = tuning.strings.find((string) => string.midi === midi) ?? stringAt(midi);
  return { ...nearest, freqHz, cents: centsBetween(freqHz, (locked ?? nearest).freqHz) };
}

/** The verdict is judged on the same whole number that is shown. */
const wholeDistance = (cents: number): number => Math.round(Math.abs(cents));

export function verdictOf(reading: Reading | null): Verdict {
  if (!reading) return 'none';
  const distance = wholeDistance(reading.cents);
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
  return (locked ?? reading)?.midi === string.midi ? verdictOf(reading) : 'none';
}

export function formatCents(cents: number): string {
  const distance = wholeDistance(cents);
  const sign = distance === 0 ? '' : cents < 0 ? '−' : '+';
  return `${sign}${distance} ${distance === 1 ? 'cent' : 'cents'}`;
}
