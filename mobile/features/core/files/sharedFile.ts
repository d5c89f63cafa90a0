import type { OpenAudio } from './types';

export interface OutgoingFile {
  /** From `fileNameFor`. */
  name: string;
  mimeType: string;
  content: string | OpenAudio['source'];
}

// What some file system refuses, and what Android cannot parse in a file's address.
const UNSAFE = /[\p{Cc}/\\:*?"<>|^[\]\s]+/gu;
/** A name holds 255 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 60;

/** A name that every system accepts, as near to the title as it can be. */
export function fileNameFor(title: string, extension: string): string {
  const safe = title.replace(/(\d):(?=\d)/g, '$1.').replace(UNSAFE, ' ');
  const stem = [...safe].slice(0, MAX_CHARACTERS).join('');
  return `${stem.replace(/^[. ]+|[. ]+$/g, '') || 'Untitled'}.${extension}`;
}
