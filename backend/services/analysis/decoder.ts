import { text } from 'node:stream/consumers';

import { SAMPLE_RATE } from '../../dsp/detector';
import { type FfmpegRun, runFfmpeg } from './ffmpeg';

const FRAME_BYTES = 2 * Float32Array.BYTES_PER_ELEMENT;
export const DECODED_BYTES_PER_SEC = SAMPLE_RATE * FRAME_BYTES;
const BLOCK_FRAMES = 8192;

// Two channels, because a mono downmix silences a file whose channels are opposed.
const FLOAT_STEREO = ['-ac', '2', '-ar', String(SAMPLE_RATE), '-f', 'f32le'];

export interface Excerpt {
  start: { seconds: number } | { bytes: number };
  seconds: number;
}

function seekArgs({ start }: Excerpt): string[] {
  if ('seconds' in start) return start.seconds > 0 ? ['-ss', start.seconds.toFixed(3)] : [];
  return ['-f', 'mp3', '-skip_initial_bytes', String(start.bytes)];
}

/** Decodes the whole file, or an excerpt, to interleaved stereo floats at `SAMPLE_RATE`. */
export function startDecoding(path: string, signal: AbortSignal, excerpt?: Excerpt): FfmpegRun {
  const input = ['-v', 'error', ...(excerpt ? seekArgs(excerpt) : [])];
  const length = excerpt ? ['-t', String(excerpt.seconds)] : [];
  const output = [...length, ...FLOAT_STEREO, '-flush_packets', '0', 'pipe:1'];
  return runFfmpeg(path, { input, output }, signal);
}

/** Regroups the decoder's bytes into whole frames. Each block is overwritten by the next. */
export async function* stereoBlocks(bytes: AsyncIterable<Buffer>): AsyncGenerator<Float32Array> {
  const block = new Float32Array(2 * BLOCK_FRAMES);
  const blockBytes = new Uint8Array(block.buffer);
  let filled = 0;
  for await (const chunk of bytes) {
    for (let read = 0; read < chunk.length;) {
      const copied = chunk.copy(blockBytes, filled, read);
      read += copied;
      filled = (filled + copied) % blockBytes.length;
      if (filled === 0) yield block;
    }
  }
  yield block.subarray(0, 2 * Math.floor(filled / FRAME_BYTES));
}

export interface PacketScan {
  seconds: number;
  isMp3: boolean;
}

/** Measures the length by reading every packet and decoding none. Headers can be wrong. */
export async function scanPackets(path: string, signal: AbortSignal): Promise<PacketScan> {
  const output = ['-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'];
  const run = runFfmpeg(path, { input: [], output }, signal);
  const [progress, { log }] = await Promise.all([text(run.output), run.ended]);
  const microseconds = [...progress.matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1] ?? 0;
  return {
    seconds: Number(microseconds) / 1e6,
    isMp3: /^Input #0, (\w+)/m.exec(log)?.[1] === 'mp3',
  };
}
