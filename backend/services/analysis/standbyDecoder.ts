import { randomUUID } from 'node:crypto';
import { rmSync, symlinkSync } from 'node:fs';
import { extname } from 'node:path';

import { DECODE_ARGS } from './decoder';
import { type FfmpegRun, runFfmpeg } from './ffmpeg';

/**
 * ffmpeg takes 80 ms to load, a quarter of the time that it takes to decode a song, so one is
 * started ahead. It opens its inputs in order, and waits on an empty first one until its stdin is
 * closed. By then its second input is a link to the upload.
 */
export interface StandbyDecoder {
  /** Decodes the whole file. `signal` must fire in the end, since that removes the link. */
  decode(path: string, signal: AbortSignal): FfmpegRun;
  /** Starts an ffmpeg for the next file, on the guess that it has the extension of `path`. */
  prepare(path: string): void;
}

const WAIT_FOR_STDIN = ['-f', 'u8', '-i', 'pipe:0'];

/** Some file systems have no links. */
function tryLink(path: string, link: string): boolean {
  try {
    symlinkSync(path, link);
    return true;
  } catch {
    return false;
  }
}

/** Links are made at paths that start with `linkPrefix`. */
export function createStandbyDecoder(linkPrefix: string): StandbyDecoder {
  let waiting: { link: string; run: FfmpegRun; stopper: AbortController } | undefined;

  return {
    decode(path, signal) {
      signal.throwIfAborted();
      const standby = waiting;
      waiting = undefined;
      if (!standby || extname(standby.link) !== extname(path) || !tryLink(path, standby.link)) {
        standby?.stopper.abort();
        return runFfmpeg(path, DECODE_ARGS, signal);
      }
      signal.addEventListener('abort', () => {
        standby.stopper.abort();
        rmSync(standby.link, { force: true });
      });
      standby.run.stdin.end();
      return standby.run;
    },

    prepare(path) {
      if (waiting) return;
      const link = linkPrefix + randomUUID() + extname(path);
      const stopper = new AbortController();
      const run = runFfmpeg(link, { ...DECODE_ARGS, firstInput: WAIT_FOR_STDIN }, stopper.signal);
      waiting = { link, run, stopper };
      const forget = (): void => {
        if (waiting?.run === run) waiting = undefined;
      };
      run.succeeded.then(forget, forget);
    },
  };
}
