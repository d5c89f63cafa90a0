import {
  type Findings,
  MAX_ANALYZED_SEC,
  MIN_DURATION_SEC,
  type Timeline,
} from '@key-and-tempo/contract';

import type { Analyzer } from '../../dsp/analyzer';
import { decodeAudio, type Header, scanLength, secondsIn } from './decoder';
import { analyzeExcerpts, type Job } from './excerpts';
import { inspectSource, type Source } from './source';

export interface Measurement extends Findings {
  durationSec: number;
  analyzedSec: number;
  /** Null for audio that was analyzed in excerpts. */
  timeline: Timeline | null;
}

export type Outcome = Measurement | 'decode_error' | 'too_short';

/** Encoders pad the end, which must not tip exactly 20 minutes into excerpts. */
const LONGEST_WHOLE_SEC = MAX_ANALYZED_SEC + 0.5;
/** A browser's WebM states no length. From this size, a scan is quicker than finding it too long. */
const SCAN_FIRST_BYTES = 20 * 1024 ** 2;
/** Noise can pass for a few frames of MP3, with errors around them. */
const STRAY_FRAMES_SEC = 1;

const rounded = (seconds: number): number => Math.round(seconds * 100) / 100;
const isHeader = (result: Outcome | Header): result is Header =>
  typeof result === 'object' && 'seconds' in result;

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

const seemsLong = ({ seconds }: Header, { sizeBytes }: Source): boolean =>
  seconds > LONGEST_WHOLE_SEC || (seconds === 0 && sizeBytes > SCAN_FIRST_BYTES);

/** Gives up, and resolves to the header, once the audio proves too long or seems so by its header. */
async function analyzeWhole(
  job: Job,
  trustHeader: boolean,
  signal: AbortSignal,
): Promise<Outcome | Header> {
  const decoding = decodeAudio(job.source, signal);
  const analyzer = job.createAnalyzer();
  let header: Header | undefined;
  let seconds = 0;
  for await (const block of decoding.blocks) {
    analyzer.push(block);
    seconds += secondsIn(block);
    if (seconds < MIN_DURATION_SEC) continue;
    header ??= decoding.header();
    if (seconds > LONGEST_WHOLE_SEC || (trustHeader && seemsLong(header, job.source))) {
      return { ...header, seconds: Math.max(seconds, header.seconds) };
    }
  }
  const durationSec = rounded(seconds);
  // The verdict is worked out while ffmpeg exits.
  const findings = durationSec >= MIN_DURATION_SEC ? await analyzer.finish() : null;
  const isNoise = (): boolean => seconds < STRAY_FRAMES_SEC && decoding.loggedErrors();
  if (!(await decoding.succeeded) || isNoise()) return 'decode_error';
  return findings ? { ...findings, durationSec, analyzedSec: durationSec } : 'too_short';
}

/**
 * A scan can take seconds, so excerpts placed by the header are analyzed meanwhile. They are
 * dropped if the scan proves the header wrong.
 */
async function scanBesideExcerpts(job: Job, header: Header, signal: AbortSignal) {
  const excerpts = header.seconds > LONGEST_WHOLE_SEC ? analyzeExcerpts(job, header, signal) : null;
  excerpts?.catch(() => {});
  const seconds = await scanLength(job.source, signal);
  const headerHolds = seconds > LONGEST_WHOLE_SEC && Math.abs(seconds / header.seconds - 1) < 0.01;
  return { seconds, findings: headerHolds ? await excerpts : null };
}

/** Decodes the file and analyzes its samples as they arrive. */
export async function analyzeFile(
  path: string,
  createAnalyzer: () => Analyzer,
  cancel: AbortSignal,
): Promise<Outcome> {
  const job = { source: inspectSource(path), createAnalyzer };
  const tryWhole = (trustHeader: boolean) =>
    scoped(cancel, (signal) => analyzeWhole(job, trustHeader, signal));

  const claimed = await tryWhole(true);
  if (!isHeader(claimed)) return claimed;

  const scan = await scoped(cancel, (signal) => scanBesideExcerpts(job, claimed, signal));
  if (scan.findings) return { ...scan.findings, durationSec: rounded(scan.seconds) };

  const isLong = scan.seconds > LONGEST_WHOLE_SEC;
  const actual = isLong ? { ...claimed, seconds: scan.seconds } : await tryWhole(false);
  if (!isHeader(actual)) return actual;
  const findings = await scoped(cancel, (signal) => analyzeExcerpts(job, actual, signal));
  return { ...findings, durationSec: rounded(actual.seconds) };
}
