import { stat } from 'node:fs/promises';

import { type Findings, MAX_ANALYZED_SEC } from '@key-and-tempo/contract';

import type { Analyzer } from '../../dsp/analyzer';
import { decodeExcerpt, type Excerpt, type Header, secondsIn, stereoBlocks } from './decoder';

export interface ExcerptFindings extends Findings {
  analyzedSec: number;
  timeline: null;
}

const EXCERPTS = 8;
const EXCERPT_SEC = MAX_ANALYZED_SEC / EXCERPTS;
const OPENING: Excerpt = { start: { seconds: 0 }, seconds: MAX_ANALYZED_SEC };
/** To reach a time in an MP3, ffmpeg reads all before it. Past this, it is given a byte instead. */
const LONGEST_EXACT_MP3_SEEK_SEC = 3600;
/** Once the excerpts have missed this much, seeking in the file is taken not to work. */
const MOST_MISSED_SEC = 1.5 * EXCERPT_SEC;

/** The first excerpt starts with the audio, and the last ends with it. */
function spreadExcerpts({ seconds, isMp3 }: Header, sizeBytes: number): Excerpt[] {
  return Array.from({ length: EXCERPTS }, (_, index) => {
    const at = (index * (seconds - EXCERPT_SEC)) / (EXCERPTS - 1);
    const byBytes = isMp3 && seconds > LONGEST_EXACT_MP3_SEEK_SEC && at > 0;
    const start = byBytes ? { bytes: Math.floor((sizeBytes * at) / seconds) } : { seconds: at };
    return { start, seconds: EXCERPT_SEC };
  });
}

async function analyze(
  path: string,
  excerpts: Excerpt[],
  createAnalyzer: () => Analyzer,
  signal: AbortSignal,
): Promise<ExcerptFindings> {
  const analyzer = createAnalyzer();
  let [wantedSec, heardSec] = [0, 0];
  for (const excerpt of excerpts) {
    // ffmpeg cannot seek in chained Ogg, which is how radio is recorded.
    if (wantedSec - heardSec > MOST_MISSED_SEC)
      return analyze(path, [OPENING], createAnalyzer, signal);
    wantedSec += excerpt.seconds;
    const run = decodeExcerpt(path, excerpt, signal);
    for await (const block of stereoBlocks(run)) {
      analyzer.push(block);
      heardSec += secondsIn(block);
    }
    analyzer.cut();
    // A damaged stretch only lowers `analyzedSec`, but a crash must not pass unseen.
    await run.succeeded;
  }
  return {
    ...(await analyzer.finish()),
    timeline: null,
    analyzedSec: Math.min(MAX_ANALYZED_SEC, Math.round(heardSec)),
  };
}

/** Analyzes 20 minutes, spread evenly over the length in `header`. */
export async function analyzeExcerpts(
  path: string,
  header: Header,
  createAnalyzer: () => Analyzer,
  signal: AbortSignal,
): Promise<ExcerptFindings> {
  return analyze(path, spreadExcerpts(header, (await stat(path)).size), createAnalyzer, signal);
}
