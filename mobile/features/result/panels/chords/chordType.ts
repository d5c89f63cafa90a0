import { type Chord, chordSymbol } from '@/features/theory/chords';

/** What follows the root is set smaller, as in a printed chart. */
export const SUFFIX_SIZE = 0.72;

// As shares of the font size, in the widest system font: DejaVu Sans Bold.
const LETTER_WIDTHS: Record<string, number> = {
  m: 1.05,
  i: 0.35,
  j: 0.35,
  '.': 0.39,
  '♯': 0.56,
  '♭': 0.56,
  E: 0.69,
  F: 0.69,
};
const CAPITAL_WIDTH = 0.84;
const SMALL_LETTER_WIDTH = 0.72;

export function splitSymbol(chord: Chord | null): { root: string; suffix: string } {
  const root = chord?.notes[0] ?? '';
  return { root, suffix: chordSymbol(chord).slice(root.length) };
}

/** A chord symbol's width as a share of its font size, so that it is fitted without measuring. */
export function symbolWidth(chord: Chord | null): number {
  const { root, suffix } = splitSymbol(chord);
  return textWidth(root) + SUFFIX_SIZE * textWidth(suffix);
}

function textWidth(text: string): number {
  let width = 0;
  for (const letter of text) {
    width += LETTER_WIDTHS[letter] ?? (/[A-Z]/.test(letter) ? CAPITAL_WIDTH : SMALL_LETTER_WIDTH);
  }
  return width;
}
