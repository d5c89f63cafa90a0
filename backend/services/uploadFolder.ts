import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { lstat, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { AudioFormat } from '@key-and-tempo/contract';

import type { Limits } from '../core/config';
import { createPlaces } from '../core/fairness';
import { isAbandoned, THIS_PROCESS } from '../core/processMark';

export interface TempFile {
  /** Replaces what the file held, and resolves to the number of bytes written. */
  write(content: Readable): Promise<number>;
  read(): Readable;
  /** Adds the extension, which ffmpeg takes as a hint, and resolves to the path. */
  nameAs(format: AudioFormat): Promise<string>;
}

export interface UploadFolder {
  /** Lends a file for as long as `use` runs. Past the client's share of places it throws `busy`. */
  withTempFile<Result>(client: string, use: (file: TempFile) => Promise<Result>): Promise<Result>;
  /** Removes what crashed processes left. */
  sweep(): Promise<void>;
  /** Rejects unless the disk takes a write. */
  check(): Promise<void>;
  /** Resolves once every lent file is gone. */
  close(): Promise<void>;
}

/** Also the most that one upload parses at a stretch, while other requests wait. */
const WRITE_BUFFER_BYTES = 192 * 1024;
const TRIAL_WRITE = Buffer.alloc(64 * 1024);

export async function openUploadFolder(folder: string, limits: Limits): Promise<UploadFolder> {
  const takePlace = createPlaces(limits.uploadsInFlight);
  const inFlight = new Set<Promise<unknown>>();
  const newPath = (): string => join(folder, `${THIS_PROCESS}_${randomUUID()}`);

  async function sweep(): Promise<void> {
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      const file = await lstat(path).catch(() => null);
      if (file && isAbandoned(name, file.mtimeMs, limits.requestMs)) {
        await rm(path, { force: true, recursive: true });
      }
    }
  }

  async function lend<Result>(use: (file: TempFile) => Promise<Result>): Promise<Result> {
    let path = newPath();
    try {
      return await use({
        async write(content) {
          const target = createWriteStream(path, {
            mode: 0o600,
            highWaterMark: WRITE_BUFFER_BYTES,
          });
          // A failed pipeline can settle before the file is even created.
          const closed = new Promise<void>((resolve) => target.on('close', resolve));
          await pipeline(content, target).finally(() => closed);
          return target.bytesWritten;
        },
        read: () => createReadStream(path, { highWaterMark: WRITE_BUFFER_BYTES }),
        async nameAs(format) {
          await rename(path, `${path}.${format}`);
          return (path = `${path}.${format}`);
        },
      });
    } finally {
      await rm(path, { force: true });
    }
  }

  await mkdir(folder, { recursive: true, mode: 0o700 });
  await sweep();
  return {
    sweep,
    async withTempFile(client, use) {
      const leave = takePlace(client);
      const work = lend(use).finally(leave);
      inFlight.add(work);
      return work.finally(() => inFlight.delete(work));
    },
    async check() {
      const path = newPath();
      await writeFile(path, TRIAL_WRITE).finally(() => rm(path, { force: true }));
    },
    async close() {
      await Promise.allSettled(inFlight);
    },
  };
}
