import type { Key, Mode } from '@key-and-tempo/contract';
import * as Note from '@tonaljs/note';

const TONICS: Record<Mode, string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** Semitones above the tonic. Minor is the natural minor. */
export const SCALE_STEPS: Record<Mode, number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};

const RAISED_SIXTH_AND_SEVENTH = [9, 11];

// The interval that spells each semitone above the tonic.
export const SPELLING_INTERVALS = '1P 2m 2M 3m 3M 4P 4A 5P 6m 6M 7m 7M'.split(' ');

/** What notes are spelled in when there is no key. */
export const C_MAJOR: Key = { tonic: 0, mode: 'major' };

export function pitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

/** Turns tonal's "Bb" into "B♭". */
export function withAccidentalSigns(note: string): string {
  return note[0] + note.slice(1).replaceAll('#', '♯').replaceAll('b', '♭');
}

/** The key's tonic in tonal's notation, such as "Bb". */
export function tonicOf({ tonic, mode }: Key): string {
  return TONICS[mode][tonic];
}

export function keyName(key: Key): string {
  return `${withAccidentalSigns(tonicOf(key))} ${key.mode}`;
}

export function isSameKey(one: Key | null, other: Key | null): boolean {
  return one?.tonic === other?.tonic && one?.mode === other?.mode;
}

export function relativeKey({ tonic, mode }: Key): Key {
  return mode === 'major'
    ? { tonic: pitchClass(tonic + 9), mode: 'minor' }
    : { tonic: pitchClass(tonic + 3), mode: 'major' };
}

/** Spelled from the key's own scale: F♯ major's relative is D♯ minor, not E♭ minor. */
export function relativeKeyName(key: Key): string {
  const { tonic, mode } = relativeKey(key);
  return `${noteName(tonic, key)} ${mode}`;
}

/** Steps clockwise from the top of the circle of fifths, 0 to 11. */
export function circlePosition(key: Key): number {
  return pitchClass(7 * (key.mode === 'major' ? key : relativeKey(key)).tonic);
}

/** The code that DJs mix by: A minor is 8A and C major is 8B. */
export function wheelCode(key: Key): string {
  return `${pitchClass(circlePosition(key) + 7) + 1}${key.mode === 'minor' ? 'A' : 'B'}`;
}

/** Spells a pitch class as the key would. */
export function noteName(note: number, key: Key | null): string {
  const context = key ?? C_MAJOR;
  const interval = SPELLING_INTERVALS[pitchClass(note - context.tonic)];
  return withAccidentalSigns(noteAbove(context, interval));
}

/** The note at an interval such as "3m" above the tonic, in tonal's notation. */
export function noteAbove(key: Key, interval: string): string {
  const spelled = Note.transpose(tonicOf(key), interval);
  const { chroma, alt } = Note.get(spelled);
  // Only the key's own notes earn a name like E♯ or C♭, and none earns a double accidental.
  const steps = [...SCALE_STEPS[key.mode], ...RAISED_SIXTH_AND_SEVENTH];
  const isReadable = steps.includes(pitchClass(chroma - key.tonic)) && Math.abs(alt) < 2;
  return isReadable ? spelled : Note.simplify(spelled);
}

/** Names and symbols as a screen reader should say them. */
export function spoken(text: string): string {
  return text.replaceAll('♯', ' sharp').replaceAll('♭', ' flat');
}
