import {
  type FileHandle,
  mkdir,
  open,
  readdir,
  rm,
  rmdir,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { systemCode } from '../../core/errors';
import { AUDIO_KEY, type AudioStore } from './audioStore';

/** Writes a file or a folder's entries through to the disk. */
export async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

function nullIfMissing(error: unknown): null {
  if (systemCode(error) === 'ENOENT' || systemCode(error) === 'ENOTDIR') return null;
  throw error;
}

const namesIn = async (folder: string) => (await readdir(folder).catch(nullIfMissing)) ?? [];

export function createFolderStore(root: string): AudioStore {
  async function create(path: string): Promise<FileHandle> {
    if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await flush(root);
    // A deletion may have taken the folder away again while it was empty.
    return (await open(path, 'w', 0o600).catch(nullIfMissing)) ?? create(path);
  }

  return {
    async put(key, content) {
      const path = join(root, key);
      const write = async (file: FileHandle) => {
        await writeFile(file, content);
        await file.sync();
      };
      // The error is met when the content is read. Unheard before that, it would end the process.
      content.on('error', () => {});
      await create(path)
        .then((file) => write(file).finally(() => file.close()))
        .finally(() => content.destroy());
      await flush(dirname(path));
    },
    async read(key, range) {
      const file = await open(join(root, key)).catch(nullIfMissing);
      return file && file.createReadStream(range);
    },
    size: (key) => stat(join(root, key)).then(({ size }) => size, nullIfMissing),
    async delete(keys) {
      for (const key of keys) await rm(join(root, key), { force: true });
      // This fails for any folder that still holds audio.
      await Promise.allSettled(
        [...new Set(keys.map(dirname))].map((owner) => rmdir(join(root, owner))),
      );
    },
    async *keys(ownerId) {
      for (const owner of ownerId ? [ownerId] : await namesIn(root)) {
        const names = await namesIn(join(root, owner));
        yield* names.map((name) => `${owner}/${name}`).filter((key) => AUDIO_KEY.test(key));
      }
    },
    async check() {
      await mkdir(root, { recursive: true, mode: 0o700 });
    },
  };
}
