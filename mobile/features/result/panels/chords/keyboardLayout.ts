import { type Harmony, QUALITIES } from '@/features/theory/chords';
import { pitchClass } from '@/features/theory/keys';

export interface PianoKey {
  isBlack: boolean;
  /** The key's middle, in white keys from the left edge. */
  centre: number;
  /** Which of the chord's notes it is, from the root's 0; otherwise −1. */
  chordNote: number;
}

export const WHITE_KEYS = 9;
const BLACK_NOTES = [1, 3, 6, 8, 10];

/** The keys that hold the chord in root position. They start on a white key below the root. */
export function keyboardLayout({ root, quality }: Harmony): PianoKey[] {
  const isBlackNote = (note: number): boolean => BLACK_NOTES.includes(pitchClass(note));
  const keys: PianoKey[] = [];
  for (let note = root - (isBlackNote(root - 1) ? 2 : 1), whites = 0; whites < WHITE_KEYS; note++) {
    const isBlack = isBlackNote(note);
    const centre = isBlack ? whites : whites++ + 0.5;
    keys.push({ isBlack, centre, chordNote: QUALITIES[quality].steps.indexOf(note - root) });
  }
  return keys;
}
