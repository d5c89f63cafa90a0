import { text } from 'node:stream/consumers';

import { SAMPLE_RATE } from '../../dsp/frames';
import { type FfmpegArgs, type FfmpegRun, runFfmpeg } from './ffmpeg';

const FRAME_BYTES = 2 * Float32Array.BYTES_PER_ELEMENT;
const BLOCK_FRAMES = 16_384;
/** Half the default filter length, and a block a write: each write wakes the worker. */
const RESAMPLE = `aresample=${SAMPLE_RATE}:filter_size=16,asetnsamples=${BLOCK_FRAMES}:p=0`;

/** Interleaved floats in two channels, because a mono downmix silences opposed channels. */
export const DECODE_ARGS: FfmpegArgs = {
  input: [],
  output: ['-af', RESAMPLE, '-ac', '2', '-f', 'f32le', '-avioflags', 'direct', 'pipe:1'],
};

export interface Excerpt {
  /** Only an MP3 can start at a byte. */
  start: { seconds: number } | { bytes: number };
  seconds: number;
}

function seekArgs({ start }: Excerpt): string[] {
  if ('bytes' in start) return ['-f', 'mp3', '-skip_initial_bytes', String(start.bytes)];
  return start.seconds > 0 ? ['-ss', start.seconds.toFixed(3)] : [];
}

export function decodeExcerpt(path: string, excerpt: Excerpt, signal: AbortSignal): FfmpegRun {
  const output = ['-t', String(excerpt.seconds), ...DECODE_ARGS.output];
  return runFfmpeg(path, { input: seekArgs(excerpt), output }, signal);
}

/** Regroups the decoder's bytes into whole frames. Each block is overwritten by the next. */
export async function* stereoBlocks({ output }: FfmpegRun): AsyncGenerator<Float32Array> {
  const block = new Float32Array(2 * BLOCK_FRAMES);
  const blockBytes = new Uint8Array(block.buffer);
  let filled = 0;
  for await (const chunk of output as AsyncIterable<Buffer>) {
    for (let read = 0; read < chunk.length;) {
      const copied = chunk.copy(blockBytes, filled, read);
      read += copied;
      filled = (filled + copied) % blockBytes.length;
      if (filled === 0) yield block;
    }
  }
  yield block.subarray(0, 2 * Math.floor(filled / FRAME_BYTES));
}

export const secondsIn = (stereo: Float32Array): number => stereo.length / 2 / SAMPLE_RATE;

export interface Header {
  /** What the file claims, which can be wrong. It is 0 if the file does not say. */
  seconds: number;
  isMp3: boolean;
}

/** Reads ffmpeg's account of the file, which it logs before the first samples. */
export function readHeader(run: FfmpegRun): Header {
  const log = run.log();
  const clock = /Duration: (\d+:\d+:[\d.]+)/.exec(log)?.[1] ?? '0';
  return {
    seconds: clock.split(':').reduce((sum, part) => 60 * sum + Number(part), 0),
    isMp3: /Input #\d, mp3,/.test(log),
  };
}

export const loggedErrors = (run: FfmpegRun): boolean => run.log().includes('[error]');

/** Measures the length in seconds by reading every packet and decoding none. */
export async function scanLength(path: string, signal: AbortSignal): Promise<number> {
  const output = ['-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'];
  const run = runFfmpeg(path, { input: [], output }, signal);
  const [progress] = await Promise.all([text(run.output), run.succeeded]);
  return Number([...progress.matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1] ?? 0) / 1e6;
}
