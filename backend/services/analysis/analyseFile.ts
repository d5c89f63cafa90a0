import { stat } from 'node:fs/promises';

import { type Findings, MAX_ANALYZED_SEC, MIN_DURATION_SEC } from '@key-and-tempo/contract';

import { createAnalyser } from '../../dsp/analyser';
import { SAMPLE_RATE } from '../../dsp/detector';
import {
  decodeExcerpt,
  type Excerpt,
  type Header,
  loggedErrors,
  readHeader,
  scanLength,
  stereoBlocks,
} from './decoder';
import type { FfmpegRun } from './ffmpeg';
import type { StandbyDecoder } from './standbyDecoder';

export interface Measurement extends Findings {
  durationSec: number;
  analyzedSec: number;
}

export type Outcome = Measurement | 'decode_error' | 'too_short';

/** Encoders pad the end, which must not tip exactly 20 minutes into excerpts. */
const LONGEST_WHOLE_SEC = MAX_ANALYZED_SEC + 0.5;
const EXCERPTS = 8;
const EXCERPT_SEC = MAX_ANALYZED_SEC / EXCERPTS;
/** To reach a time in an MP3, ffmpeg reads all before it. Past this, it is given a byte instead. */
const LONGEST_EXACT_MP3_SEEK_SEC = 3600;
/** Noise can pass for a few frames of MP3, with errors around them. */
const STRAY_FRAMES_SEC = 1;

const secondsIn = (stereo: Float32Array): number => stereo.length / 2 / SAMPLE_RATE;
const rounded = (seconds: number): number => Math.round(seconds * 100) / 100;
const isHeader = (result: Outcome | Header): result is Header =>
  typeof result === 'object' && 'isMp3' in result;

/** Runs `work` with a signal that also fires when it ends, so that no ffmpeg outlives it. */
async function scoped<Result>(
  outer: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  outer.throwIfAborted();
  const scope = new AbortController();
  outer.addEventListener('abort', () => scope.abort());
  return work(scope.signal).finally(() => scope.abort());
}

/** Gives up, and resolves to the header, once the audio proves too long or its header says so. */
async function analyseWhole(run: FfmpegRun, trustHeader: boolean): Promise<Outcome | Header> {
  const analyser = createAnalyser();
  let header: Header | undefined;
  let seconds = 0;
  for await (const block of stereoBlocks(run)) {
    analyser.push(block);
    seconds += secondsIn(block);
    if (seconds < MIN_DURATION_SEC) continue;
    header ??= readHeader(run);
    if (Math.max(seconds, trustHeader ? header.seconds : 0) > LONGEST_WHOLE_SEC) {
      return { ...header, seconds: Math.max(seconds, header.seconds) };
    }
  }
  const durationSec = rounded(seconds);
  // The verdict is worked out while ffmpeg exits.
  const findings = durationSec >= MIN_DURATION_SEC ? analyser.finish() : null;
  const isNoise = (): boolean => seconds < STRAY_FRAMES_SEC && loggedErrors(run);
  if (!(await run.succeeded) || isNoise()) return 'decode_error';
  return findings ? { ...findings, durationSec, analyzedSec: durationSec } : 'too_short';
}

/** The first excerpt starts with the audio, and the last ends with it. */
function spreadExcerpts({ seconds, isMp3 }: Header, sizeBytes: number): Excerpt[] {
  return Array.from({ length: EXCERPTS }, (_, index) => {
    const at = (index * (seconds - EXCERPT_SEC)) / (EXCERPTS - 1);
    const byBytes = isMp3 && seconds > LONGEST_EXACT_MP3_SEEK_SEC && at > 0;
    const start = byBytes ? { bytes: Math.floor((sizeBytes * at) / seconds) } : { seconds: at };
    return { start, seconds: EXCERPT_SEC };
  });
}

async function analyseExcerpts(path: string, header: Header, signal: AbortSignal) {
  const analyser = createAnalyser();
  let seconds = 0;
  for (const excerpt of spreadExcerpts(header, (await stat(path)).size)) {
    const run = decodeExcerpt(path, excerpt, signal);
    for await (const block of stereoBlocks(run)) {
      analyser.push(block);
      seconds += secondsIn(block);
    }
    analyser.cut();
    // A damaged stretch only lowers `analyzedSec`, but a crash must not pass unseen.
    await run.succeeded;
  }
  return { ...analyser.finish(), analyzedSec: Math.min(MAX_ANALYZED_SEC, Math.round(seconds)) };
}

/**
 * A scan can take seconds, so excerpts placed by the header are analysed meanwhile. They are
 * dropped if the scan proves the header wrong.
 */
async function scanBesideExcerpts(path: string, header: Header, signal: AbortSignal) {
  const excerpts = analyseExcerpts(path, header, signal);
  excerpts.catch(() => {});
  const seconds = await scanLength(path, signal);
  const headerHolds = seconds > LONGEST_WHOLE_SEC && Math.abs(seconds / header.seconds - 1) < 0.01;
  return { seconds, findings: headerHolds ? await excerpts : null };
}

/** Decodes the file and analyses its samples as they arrive. */
export async function analyseFile(
  path: string,
  decoder: StandbyDecoder,
  cancel: AbortSignal,
): Promise<Outcome> {
  const tryWhole = (trustHeader: boolean) =>
    scoped(cancel, (signal) => analyseWhole(decoder.decode(path, signal), trustHeader));

  const claimed = await tryWhole(true);
  if (!isHeader(claimed)) return claimed;

  const scan = await scoped(cancel, (signal) => scanBesideExcerpts(path, claimed, signal));
  if (scan.findings) return { ...scan.findings, durationSec: rounded(scan.seconds) };

  const isLong = scan.seconds > LONGEST_WHOLE_SEC;
  const actual = isLong ? { ...claimed, seconds: scan.seconds } : await tryWhole(false);
  if (!isHeader(actual)) return actual;
  const findings = await scoped(cancel, (signal) => analyseExcerpts(path, actual, signal));
  return { ...findings, durationSec: rounded(actual.seconds) };
}
