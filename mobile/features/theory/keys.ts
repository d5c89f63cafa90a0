import type { Key, Mode } from '@key-and-tempo/contract';
import { Note } from 'tonal';

const TONICS: Record<Mode, string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

// The interval that spells each semitone above the tonic. Minor raises its sixth and seventh.
const SPELLING_INTERVALS = ['1P', '2m', '2M', '3m', '3M', '4P', '4A', '5P', '6m', '6M', '7m', '7M'];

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

/** Steps clockwise from the top of the circle of fifths, 0 to 11. */
export function circlePosition(key: Key): number {
  return pitchClass(7 * (key.mode === 'major' ? key : relativeKey(key)).tonic);
}

/** The code that DJs mix by: A minor is 8A and C major is 8B. */
export function wheelCode(key: Key): string {
  return `${pitchClass(circlePosition(key) + 7) + 1}${key.mode === 'minor' ? 'A' : 'B'}`;
}

/** Spells a pitch class as the key would, without double accidentals. With no key, as C major would. */
export function noteName(note: number, key: Key | null): string {
  const context = key ?? { tonic: 0, mode: 'major' };
  const spelled = Note.transpose(
    tonicOf(context),
    SPELLING_INTERVALS[pitchClass(note - context.tonic)],
  );
  return withAccidentalSigns(
    Math.abs(Note.get(spelled).alt) > 1 ? Note.simplify(spelled) : spelled,
  );
}

/** Names and symbols as a screen reader should say them. */
export function spoken(text: string): string {
  return text.replaceAll('♯', ' sharp').replaceAll('♭', ' flat');
}
