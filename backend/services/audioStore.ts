import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Accounts' audio, one file per analysis. Both ids are UUIDs, so they are safe in a path. */
export interface AudioStore {
  locate(ownerId: string, id: string): { folder: string; name: string };
  /** Writes a file through to the disk. It can be slow, so it is a step apart from `keep`. */
  flush(path: string): Promise<void>;
  /** Moves a flushed file into the store. */
  keep(ownerId: string, id: string, path: string): Promise<void>;
  erase(ownerId: string, id: string): Promise<void>;
  eraseAll(ownerId: string): Promise<void>;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function createAudioStore(root: string): AudioStore {
  return {
    locate: (ownerId, id) => ({ folder: join(root, ownerId), name: id }),
    flush,
    async keep(ownerId, id, path) {
      const folder = join(root, ownerId);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flush(root);
      await rename(path, join(folder, id));
      await flush(folder);
    },
    erase: (ownerId, id) => rm(join(root, ownerId, id), { force: true }),
    eraseAll: (ownerId) => rm(join(root, ownerId), { force: true, recursive: true }),
  };
}
