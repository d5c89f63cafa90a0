import { type Triad, TRIAD_STEPS } from '@/features/theory/chords';
import { pitchClass } from '@/features/theory/keys';

export interface PianoKey {
  isBlack: boolean;
  /** The key's middle, in white keys from the left edge. */
  centre: number;
  /** 0, 1 or 2 for the chord's root, third or fifth; otherwise −1. */
  chordNote: number;
}

export const WHITE_KEYS = 8;
const BLACK_NOTES = [1, 3, 6, 8, 10];

/** An octave that holds the triad in root position. It starts on a white key below the root. */
export function keyboardLayout({ root, quality }: Triad): PianoKey[] {
  const isBlackNote = (note: number): boolean => BLACK_NOTES.includes(pitchClass(note));
  const lowest = isBlackNote(root - 1) ? root - 2 : root - 1;
  let whites = 0;
  return Array.from({ length: 13 }, (_, step) => {
    const isBlack = isBlackNote(lowest + step);
    const centre = isBlack ? whites : whites++ + 0.5;
    return { isBlack, centre, chordNote: TRIAD_STEPS[quality].indexOf(lowest + step - root) };
  });
}
