import type { Detector } from '../detector';
import { findCandidates } from './candidates';
import { refineTempo } from './refine';
import { createRhythmMeter } from './rhythm';
import { chooseTempo, loadScorer } from './scorer';
import weights from './weights.json';

const scorer = loadScorer(weights);

/** Answers in BPM with one decimal, or null when there is no steady beat. */
export function createTempoDetector(): Detector<number | null> {
  const meter = createRhythmMeter();
  return {
    push: meter.push,
    cut: meter.cut,
    finish() {
      const rhythm = meter.finish();
      if (!rhythm) return null;
      const bpm = chooseTempo(scorer, findCandidates(rhythm));
      return bpm === null ? null : refineTempo(rhythm, bpm);
    },
  };
}
