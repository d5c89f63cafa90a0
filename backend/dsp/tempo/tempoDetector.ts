import type { Detector } from '../detector';
import { findCandidates } from './candidates';
import { isLoopOf } from './loopLength';
import { refineTempo } from './refine';
import { createRhythmMeter } from './rhythm';
import { chooseTempo, loadScorer } from './scorer';
import weights from './weights.json';

const scorer = loadScorer(weights);

export interface Tempo {
  /** With one decimal, or null when there is no steady beat. */
  bpm: number | null;
  /** Whether the audio is 2, 4, 8… bars long at that tempo. */
  isWholeBars: boolean;
}

export function createTempoDetector(): Detector<Tempo> {
  const meter = createRhythmMeter();
  return {
    push: meter.push,
    cut: meter.cut,
    finish() {
      const rhythm = meter.finish();
      const roughBpm = rhythm && chooseTempo(scorer, findCandidates(rhythm));
      if (!roughBpm) return { bpm: null, isWholeBars: false };
      const bpm = refineTempo(rhythm, roughBpm);
      return { bpm, isWholeBars: isLoopOf(rhythm.seconds, bpm) };
    },
  };
}
