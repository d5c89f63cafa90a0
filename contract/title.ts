import { z } from 'zod';

export const MAX_TITLE_LENGTH = 80;

/** Length is counted in code points, so an emoji is not charged twice. */
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title.')
  .refine((title) => [...title].length <= MAX_TITLE_LENGTH, 'Use 80 characters or fewer.')
  .refine((title) => !title.includes('\0'), 'A title cannot hold a NUL character.');

// One visible symbol: a flag, or a character with its marks, skin tone, tags and joined parts.
// Hermes has no Intl.Segmenter.
const ATTACHED = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]*';
const SYMBOL = new RegExp(`[\\u{1F1E6}-\\u{1F1FF}]{2}|.${ATTACHED}(?:\\u200D.${ATTACHED})*`, 'gsu');

/** Cuts text to the title limit without splitting an emoji or an accented letter. */
export function fitTitle(text: string): string {
  let title = '';
  for (const [symbol] of text.replaceAll('\0', '').trim().matchAll(SYMBOL)) {
    if ([...title, ...symbol].length > MAX_TITLE_LENGTH) break;
    title += symbol;
  }
  return title.trimEnd() || 'Untitled';
}

export function titleFromFileName(fileName: string): string {
  return fitTitle(fileName.replace(/\.[^.]*$/, ''));
}
