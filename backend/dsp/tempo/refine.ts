import { FRAMES_PER_SEC } from './frames';
import { isLoopOf } from './loopLength';
import type { Rhythm } from './rhythm';
import { interpolate } from './series';

const SEARCH_SPAN = 0.03;
const STEPS = 300;
/** The share of the comb's range, from its top, that is averaged. */
const PEAK_DEPTH = 0.15;
/** A whole number is preferred if over the whole audio its beats drift no further than this. */
const TIMING_ERROR_SEC = 0.005;
const MAX_ROUNDING_BPM = 0.12;
/** A length that agrees with the whole number is further evidence for it. */
const MAX_LOOP_ROUNDING_BPM = 0.25;

/** The correlation summed over every multiple of the beat. */
function combStrength(correlation: Float32Array, bpm: number): number {
  const period = (60 * FRAMES_PER_SEC) / bpm;
  let strength = 0;
  for (let lag = period; lag < correlation.length; lag += period)
    strength += interpolate(correlation, lag);
  return strength;
}

/** The centre of the comb's top: when a band drifts, that moves less than its highest point. */
function centreOfPeak(correlation: Float32Array, roughBpm: number): number {
  const tempi = Array.from(
    { length: 2 * STEPS + 1 },
    (_, step) => roughBpm * (1 + SEARCH_SPAN * (step / STEPS - 1)),
  );
  const strengths = tempi.map((bpm) => combStrength(correlation, bpm));
  const strongest = Math.max(...strengths);
  const threshold = strongest - PEAK_DEPTH * (strongest - Math.min(...strengths));
  let weighted = 0;
  let total = 0;
  strengths.forEach((strength, step) => {
    const weight = Math.max(0, strength - threshold) ** 2;
    weighted += weight * tempi[step];
    total += weight;
  });
  return total > 0 ? weighted / total : roughBpm;
}

/** The tempo near `roughBpm` that the whole audio supports best, with one decimal. */
export function refineTempo(
  { longCorrelation, seconds }: Pick<Rhythm, 'longCorrelation' | 'seconds'>,
  roughBpm: number,
): number {
  const bpm = centreOfPeak(longCorrelation, roughBpm);
  const whole = Math.round(bpm);
  const tolerance = isLoopOf(seconds, whole)
    ? MAX_LOOP_ROUNDING_BPM
    : Math.min(MAX_ROUNDING_BPM, (bpm * TIMING_ERROR_SEC) / seconds);
  return Math.abs(bpm - whole) <= tolerance ? whole : Math.round(10 * bpm) / 10;
}
