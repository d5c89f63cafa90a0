import { type Findings, MAX_ANALYZED_SEC, MIN_DURATION_SEC } from '@key-and-tempo/contract';

import { createAnalyser } from '../../dsp/analyser';
import {
  type Header,
  loggedErrors,
  readHeader,
  scanLength,
  secondsIn,
  stereoBlocks,
} from './decoder';
import { analyseExcerpts } from './excerpts';
import type { FfmpegRun } from './ffmpeg';
import type { StandbyDecoder } from './standbyDecoder';

export interface Measurement extends Findings {
  durationSec: number;
  analyzedSec: number;
}

export type Outcome = Measurement | 'decode_error' | 'too_short';

/** Encoders pad the end, which must not tip exactly 20 minutes into excerpts. */
const LONGEST_WHOLE_SEC = MAX_ANALYZED_SEC + 0.5;
/** Noise can pass for a few frames of MP3, with errors around them. */
const STRAY_FRAMES_SEC = 1;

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
