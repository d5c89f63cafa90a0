import { z } from 'zod';

const MAX_TITLE_LENGTH = 80;

/** Control characters, line breaks, direction overrides and halves of a surrogate pair. */
const DISRUPTIVE = /[\p{Cc}\p{Cs}\u2028\u2029\u202A-\u202E\u2066-\u2069]/gu;
/** Anything but spaces, joiners, lone marks and the letters that are drawn as nothing. */
const VISIBLE = /[^\p{Z}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** Any title that was ever accepted. Length is in code points, so an emoji counts once. */
export const storedTitleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title.')
  .refine((title) => [...title].length <= MAX_TITLE_LENGTH, 'Use 80 characters or fewer.');

/** A title that is being set. */
export const titleSchema = storedTitleSchema
  .refine((title) => title.search(DISRUPTIVE) < 0, 'Use one line, without control characters.')
  .refine((title) => !title || VISIBLE.test(title), 'Enter a title.');

// One visible symbol: a flag, or a character with its marks, skin tone, tags and joined parts.
// Hermes has no Intl.Segmenter.
const ATTACHED = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]*';
const SYMBOL = new RegExp(`[\\u{1F1E6}-\\u{1F1FF}]{2}|.${ATTACHED}(?:\\u200D.${ATTACHED})*`, 'gsu');

/** Makes a valid title of any text, cut without splitting an emoji or an accented letter. */
export function fitTitle(text: string): string {
  const line = text.replace(/[\t-\r\u2028\u2029]+/g, ' ').replace(DISRUPTIVE, '');
  let title = '';
  for (const [symbol] of line.trim().matchAll(SYMBOL)) {
    if ([...title, ...symbol].length > MAX_TITLE_LENGTH) break;
    title += symbol;
  }
  return VISIBLE.test(title) ? title.trimEnd() : 'Untitled';
}

export function titleFromFileName(fileName: string): string {
  return fitTitle(fileName.replace(/\.[^.]*$/, ''));
}
