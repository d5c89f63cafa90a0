import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { SAMPLE_RATE } from '../../backend/dsp/detector';

const CACHE_FOLDER = resolve(import.meta.dirname, '../../.cache/clips');

/**
 * Decodes a file to mono at `SAMPLE_RATE`, through an ffmpeg filter graph such as `ROOM_FILTER` if
 * one is given. The samples are cached on disk by the file's content and the graph.
 */
export function decodeClip(path: string, filterGraph?: string): Float32Array {
  const name = createHash('sha1')
    .update(readFileSync(path))
    .update(filterGraph ?? '')
    .digest('hex');
  const cached = join(CACHE_FOLDER, `${name}.f32`);
  if (!existsSync(cached)) {
    mkdirSync(CACHE_FOLDER, { recursive: true });
    // Renamed once whole, so that an interrupted or parallel run never reads half a clip.
    const partial = `${cached}.${process.pid}`;
    const filter = filterGraph ? ['-filter_complex', filterGraph] : [];
    const output = ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le', `file:${partial}`];
    execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', `file:${path}`, ...filter, ...output]);
    renameSync(partial, cached);
  }
  return new Float32Array(new Uint8Array(readFileSync(cached)).buffer);
}
