import { createStore, get } from 'idb-keyval';

import type { OpenAudio } from './types';

/** The web build's stand-in for the document folder: blobs by path. */
export const blobStore = createStore('key-and-tempo', 'audio');

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) throw new Error('The audio file is missing.');
  return blob;
}

export function openBlob(blob: Blob): OpenAudio {
  const uri = URL.createObjectURL(blob);
  return { source: { uri }, close: () => URL.revokeObjectURL(uri) };
}
