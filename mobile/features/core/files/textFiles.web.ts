import { get, set } from 'idb-keyval';

import { blobStore } from './blobStore.web';

export async function readTextFile(path: string): Promise<string | null> {
  return (await get<Blob>(path, blobStore))?.text() ?? null;
}

export function writeTextFile(path: string, text: string): Promise<void> {
  return set(path, new Blob([text]), blobStore);
}
