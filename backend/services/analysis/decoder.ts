import { text } from 'node:stream/consumers';

import { SAMPLE_RATE } from '../../dsp/frames';
import { runFfmpeg } from './ffmpeg';
import type { Source } from './source';
import { BLOCK_FRAMES, stereoBlocks } from './stereoBlocks';

/** Formats that are a bare run of frames, which can be joined at any byte. */
type FrameFormat = 'mp3' | 'aac';

export interface Header {
  /** What the file claims, which can be wrong. It is 0 if the file does not say. */
  seconds: number;
  frameFormat?: FrameFormat;
}

export interface Excerpt {
  start: { seconds: number } | { bytes: number; frameFormat: FrameFormat };
  seconds: number;
}

interface Decoding {
  /** Interleaved stereo at `SAMPLE_RATE`, from the time zero that a player shows. */
  blocks: AsyncIterable<Float32Array>;
  /** Known once the first block has come. */
  header(): Header;
  loggedErrors(): boolean;
  /** Resolves to false if ffmpeg refuses the file. Rejects if it is missing, crashes or is stopped. */
  succeeded: Promise<boolean>;
}

/** Half the default filter length. */
const RESAMPLE = `aresample=${SAMPLE_RATE}:filter_size=16`;
/** ffmpeg holds all of a gap's silence in memory, so a wild timestamp must not set its length. */
const LONGEST_GAP_SEC = 10;
const LIMIT_GAPS =
  `asetpts='if(N,PREV_OUTPTS+min(PTS-PREV_INPTS,${LONGEST_GAP_SEC}/TB),` +
  `min(PTS,${LONGEST_GAP_SEC}/TB))'`;
/** A player waits through a late start or a dropout, so they become silence. */
const FILL_GAPS = 'aresample=async=1:first_pts=0';
/** Each write wakes the worker, so there is one a block. */
const GATHER = `asetnsamples=${BLOCK_FRAMES}:p=0`;
const FLOAT_WAV = ['-map_metadata', '-1', '-c:a', 'pcm_f32le', '-f', 'wav', '-avioflags', 'direct'];

export const secondsIn = (stereo: Float32Array): number => stereo.length / 2 / SAMPLE_RATE;

function seekArgs({ start }: Excerpt): string[] {
  if ('bytes' in start) return ['-f', start.frameFormat, '-skip_initial_bytes', `${start.bytes}`];
  return start.seconds > 0 ? ['-ss', start.seconds.toFixed(3)] : [];
}

/** Reads ffmpeg's account of the file, which it logs before the first samples. */
function readHeader(log: string): Header {
  const clock = /Duration: (\d+:\d+:[\d.]+)/.exec(log)?.[1] ?? '0';
  return {
    seconds: clock.split(':').reduce((sum, part) => 60 * sum + Number(part), 0),
    frameFormat: /Input #0, (mp3|aac),/.exec(log)?.[1] as FrameFormat | undefined,
  };
}

/** Decodes the whole source, or one excerpt of it. */
export function decodeAudio(source: Source, signal: AbortSignal, excerpt?: Excerpt): Decoding {
  const keepsTime = source.isTimed && !excerpt;
  const filters = [RESAMPLE, ...(keepsTime ? [LIMIT_GAPS, FILL_GAPS] : []), GATHER];
  const length = excerpt ? ['-t', String(excerpt.seconds)] : [];
  const output = [...length, '-af', filters.join(), ...FLOAT_WAV, 'pipe:1'];
  const run = runFfmpeg(source, { input: excerpt ? seekArgs(excerpt) : [], output }, signal);
  return {
    blocks: stereoBlocks(run.output),
    header: () => readHeader(run.log()),
    loggedErrors: () => run.log().includes('[error]'),
    succeeded: run.succeeded,
  };
}

/** Measures the length in seconds by reading every packet and decoding none. */
export async function scanLength(source: Source, signal: AbortSignal): Promise<number> {
  const output = ['-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'];
  const run = runFfmpeg(source, { input: [], output }, signal);
  const [progress] = await Promise.all([text(run.output), run.succeeded]);
  return Number([...progress.matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1] ?? 0) / 1e6;
}
