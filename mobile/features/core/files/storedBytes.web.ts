import { values } from 'idb-keyval';

import { blobStore } from './blobStore.web';

export async function storedAudioBytes(): Promise<number> {
  return (await values<Blob>(blobStore)).reduce((total, { size }) => total + size, 0);
}
