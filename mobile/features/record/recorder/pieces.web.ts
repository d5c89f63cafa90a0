import { delMany, getMany, keys, set } from 'idb-keyval';

import { blobStore } from '@/features/core/files/blobStore.web';

// A browser cannot append to a stored file, so a take is stored piece by piece and joined at its
// end. Memory stays flat, and a closed page keeps what it had recorded.

export function storePiece(path: string, index: number, piece: Blob): Promise<void> {
  return set(`${path}#${String(index).padStart(5, '0')}`, piece, blobStore);
}

export async function joinPieces(path: string): Promise<void> {
  const names = (await keys<string>(blobStore)).filter((name) => name.startsWith(`${path}#`));
  if (names.length === 0) return;
  const pieces = (await getMany(names, blobStore)) as Blob[];
  await set(path, new Blob(pieces, { type: pieces[0].type }), blobStore);
  await delMany(names, blobStore);
}
