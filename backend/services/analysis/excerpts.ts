import { type Findings, MAX_ANALYZED_SEC } from '@key-and-tempo/contract';

import type { Analyzer } from '../../dsp/analyzer';
import { decodeAudio, type Excerpt, type Header, secondsIn } from './decoder';
import type { Source } from './source';

export interface Job {
  source: Source;
  createAnalyzer: () => Analyzer;
}

interface ExcerptFindings extends Findings {
  analyzedSec: number;
  timeline: null;
}

const EXCERPTS = 8;
const EXCERPT_SEC = MAX_ANALYZED_SEC / EXCERPTS;
const OPENING: Excerpt = { start: { seconds: 0 }, seconds: MAX_ANALYZED_SEC };
/** To reach a time in bare frames, ffmpeg reads all before it. Past this, it is given a byte. */
const LONGEST_EXACT_SEEK_SEC = 3600;
/** Once the excerpts have missed this much, seeking in the file is taken not to work. */
const MOST_MISSED_SEC = 1.5 * EXCERPT_SEC;

/** The first excerpt starts with the audio, and the last ends with it. */
function spreadExcerpts({ seconds, frameFormat }: Header, sizeBytes: number): Excerpt[] {
  return Array.from({ length: EXCERPTS }, (_, index) => {
    const at = (index * (seconds - EXCERPT_SEC)) / (EXCERPTS - 1);
    const byBytes = frameFormat && seconds > LONGEST_EXACT_SEEK_SEC && at > 0;
    const bytes = Math.floor((sizeBytes * at) / seconds);
    return { start: byBytes ? { bytes, frameFormat } : { seconds: at }, seconds: EXCERPT_SEC };
  });
}

async function analyze(
  job: Job,
  excerpts: Excerpt[],
  signal: AbortSignal,
): Promise<ExcerptFindings> {
  const analyzer = job.createAnalyzer();
  let [wantedSec, heardSec] = [0, 0];
  for (const excerpt of excerpts) {
    // ffmpeg cannot seek in chained Ogg, which is how radio is recorded.
    if (wantedSec - heardSec > MOST_MISSED_SEC) return analyze(job, [OPENING], signal);
    wantedSec += excerpt.seconds;
    const decoding = decodeAudio(job.source, signal, excerpt);
    for await (const block of decoding.blocks) {
      analyzer.push(block);
      heardSec += secondsIn(block);
    }
    // A damaged stretch only lowers `analyzedSec`, but a crash must not pass unseen.
    await decoding.succeeded;
  }
  const analyzedSec = Math.min(MAX_ANALYZED_SEC, Math.round(heardSec));
  return { ...(await analyzer.finish()), analyzedSec, timeline: null };
}

/** Analyzes 20 minutes, spread evenly over the length in `header`. */
export function analyzeExcerpts(
  job: Job,
  header: Header,
  signal: AbortSignal,
): Promise<ExcerptFindings> {
  return analyze(job, spreadExcerpts(header, job.source.sizeBytes), signal);
}
