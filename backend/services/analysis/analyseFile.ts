import { stat } from 'node:fs/promises';
import { PassThrough } from 'node:stream';

import { type Findings, MAX_ANALYZED_SEC, MIN_DURATION_SEC } from '@key-and-tempo/contract';

import { createAnalyser } from '../../dsp/analyser';
import { SAMPLE_RATE } from '../../dsp/detector';
import {
  DECODED_BYTES_PER_SEC,
  type Excerpt,
  type PacketScan,
  scanPackets,
  startDecoding,
  stereoBlocks,
} from './decoder';

export interface Measurement extends Findings {
  durationSec: number;
  analyzedSec: number;
}

export type Outcome = Measurement | 'decode_error' | 'too_short';

/** Only audio that runs past this is scanned for its length, so an ordinary song never is. */
const SCAN_AFTER_SEC = 5 * 60;
/** Encoders pad the end, which must not tip exactly 20 minutes into excerpts. */
const LONGEST_WHOLE_SEC = MAX_ANALYZED_SEC + 0.5;
const EXCERPTS = 8;
const EXCERPT_SEC = MAX_ANALYZED_SEC / EXCERPTS;
/** Noise can pass for a few frames of MP3, with errors around them. */
const STRAY_FRAMES_SEC = 1;

const secondsIn = (stereo: Float32Array): number => stereo.length / 2 / SAMPLE_RATE;
const rounded = (seconds: number): number => Math.round(seconds * 100) / 100;

/** Runs `work` with a signal that also fires when it ends, so that no ffmpeg outlives it. */
async function scoped<Result>(
  outer: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const scope = new AbortController();
  return work(AbortSignal.any([outer, scope.signal])).finally(() => scope.abort());
}

/** Analyses everything, unless the audio proves too long: then it resolves to its scan. */
async function analyseWhole(path: string, signal: AbortSignal): Promise<Outcome | PacketScan> {
  const run = startDecoding(path, signal);
  const analyser = createAnalyser();
  let seconds = 0;
  let scan: Promise<PacketScan> | undefined;
  let scannedSec = 0;
  for await (const block of stereoBlocks(run.output)) {
    analyser.push(block);
    seconds += secondsIn(block);
    if (seconds < SCAN_AFTER_SEC) continue;
    if (!scan) {
      scan = scanPackets(path, signal);
      // A failed scan matters only if it is awaited below.
      scan.then((found) => (scannedSec = found.seconds)).catch(() => {});
    }
    if (Math.max(seconds, scannedSec) > LONGEST_WHOLE_SEC) {
      const found = await scan;
      return { ...found, seconds: Math.max(seconds, found.seconds) };
    }
  }
  const durationSec = rounded(seconds);
  // The verdict is worked out while ffmpeg exits.
  const findings = durationSec >= MIN_DURATION_SEC ? analyser.finish() : null;
  const { ok, log } = await run.ended;
  if (!ok || (log && seconds < STRAY_FRAMES_SEC)) return 'decode_error';
  return findings ? { ...findings, durationSec, analyzedSec: durationSec } : 'too_short';
}

/** The first excerpt starts with the audio, and the last ends with it. */
function spreadExcerpts({ seconds, isMp3 }: PacketScan, sizeBytes: number): Excerpt[] {
  return Array.from({ length: EXCERPTS }, (_, index) => {
    const at = (index * (seconds - EXCERPT_SEC)) / (EXCERPTS - 1);
    // To reach a time in an MP3, ffmpeg reads everything before it. An MP3 can start at any byte.
    const start =
      isMp3 && at > 0 ? { bytes: Math.floor((sizeBytes * at) / seconds) } : { seconds: at };
    return { start, seconds: EXCERPT_SEC };
  });
}

async function analyseExcerpts(
  path: string,
  scan: PacketScan,
  signal: AbortSignal,
): Promise<Outcome> {
  const excerpts = spreadExcerpts(scan, (await stat(path)).size);
  // The next excerpt is decoded into memory while this one is analysed.
  const decodeAhead = (excerpt: Excerpt) => {
    const { output, ended } = startDecoding(path, signal, excerpt);
    const samples = new PassThrough({ writableHighWaterMark: EXCERPT_SEC * DECODED_BYTES_PER_SEC });
    output.on('close', () => samples.end()).pipe(samples, { end: false });
    return { samples, ended };
  };
  const analyser = createAnalyser();
  const runs = [decodeAhead(excerpts[0])];
  let seconds = 0;
  for (const { samples, ended } of runs) {
    if (runs.length < EXCERPTS) runs.push(decodeAhead(excerpts[runs.length]));
    for await (const block of stereoBlocks(samples)) {
      analyser.push(block);
      seconds += secondsIn(block);
    }
    analyser.cut();
    await ended;
  }
  if (seconds < MIN_DURATION_SEC) return 'decode_error';
  const analyzedSec = Math.min(MAX_ANALYZED_SEC, Math.round(seconds));
  return { ...analyser.finish(), durationSec: rounded(scan.seconds), analyzedSec };
}

/** Decodes the file and analyses its samples as they arrive. */
export async function analyseFile(path: string, cancel: AbortSignal): Promise<Outcome> {
  const whole = await scoped(cancel, (signal) => analyseWhole(path, signal));
  if (typeof whole === 'string' || 'durationSec' in whole) return whole;
  return scoped(cancel, (signal) => analyseExcerpts(path, whole, signal));
}
