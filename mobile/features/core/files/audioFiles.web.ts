import { del, get } from 'idb-keyval';

import { blobStore, openBlob, readBlob } from './blobStore.web';
import type { OpenAudio } from './types';

export async function audioSize(path: string): Promise<number | null> {
  return (await get<Blob>(path, blobStore))?.size ?? null;
}

export async function openAudio(path: string): Promise<OpenAudio> {
  return openBlob(await readBlob(path));
}

export function removeAudio(path: string): Promise<void> {
  return del(path, blobStore);
}
