import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { lstat, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { AudioFormat } from '@key-and-tempo/contract';

import type { Limits } from '../core/config';
import { serverBusy, systemCode } from '../core/errors';

export interface TempFile {
  /** Resolves to the number of bytes written. */
  write(content: Readable): Promise<number>;
  /** Adds the extension, which ffmpeg takes as a hint, and resolves to the path. */
  nameAs(format: AudioFormat): Promise<string>;
}

export interface UploadFolder {
  /** A path that starts with this is spared while the process lives, and swept up after it. */
  ownPrefix: string;
  /** Lends a file for as long as `use` runs. Past the limit of uploads it throws `busy`. */
  withTempFile<Result>(use: (file: TempFile) => Promise<Result>): Promise<Result>;
  /** Resolves once every lent file is gone. */
  close(): Promise<void>;
}

// Nodes may share the folder, so a file's name says which machine and process is using it.
const MACHINE = createHash('sha256').update(hostname()).digest('hex').slice(0, 12);

/** Also the most that one upload parses at a stretch, while other requests wait. */
const WRITE_BUFFER_BYTES = 192 * 1024;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return systemCode(error) === 'EPERM';
  }
}

function isAbandoned(name: string, modifiedAt: number, limits: Limits): boolean {
  if (Date.now() - modifiedAt > limits.requestMs) return true;
  const [machine, pid] = name.split('_');
  if (machine !== MACHINE) return false;
  // In a container, the process that crashed had the same id as this one.
  if (Number(pid) === process.pid) return modifiedAt < performance.timeOrigin;
  return !isRunning(Number(pid));
}

async function removeAbandoned(folder: string, limits: Limits): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const file = await lstat(path).catch(() => null);
    if (file && isAbandoned(name, file.mtimeMs, limits)) {
      await rm(path, { force: true, recursive: true });
    }
  }
}

export async function openUploadFolder(folder: string, limits: Limits): Promise<UploadFolder> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await removeAbandoned(folder, limits);
  // What another machine left can be told only by its age. A failed sweep is made up by the next.
  const sweeper = setInterval(() => removeAbandoned(folder, limits).catch(() => {}), 3_600_000);
  sweeper.unref();
  const ownPrefix = join(folder, `${MACHINE}_${process.pid}_`);
  const inFlight = new Set<Promise<unknown>>();

  async function lend<Result>(use: (file: TempFile) => Promise<Result>): Promise<Result> {
    let path = ownPrefix + randomUUID();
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
        async nameAs(format) {
          await rename(path, `${path}.${format}`);
          return (path = `${path}.${format}`);
        },
      });
    } finally {
      await rm(path, { force: true });
    }
  }

  return {
    ownPrefix,
    async withTempFile(use) {
      if (inFlight.size >= limits.uploadsInFlight) throw serverBusy();
      const work = lend(use);
      inFlight.add(work);
      return work.finally(() => inFlight.delete(work));
    },
    async close() {
      clearInterval(sweeper);
      await Promise.allSettled(inFlight);
    },
  };
}
