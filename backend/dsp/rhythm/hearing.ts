import type { Frames } from '../frames';
import { STEP_WIDTH } from '../frontEnd/grid';
import type { Network } from '../networks';
import { indexOfMax, softmax, sumOf } from '../numbers';
import { type Windowing, windowsOver } from '../windows';

/** The tempi that the network scores, 0.7% apart. */
export const TEMPI = Array.from({ length: 256 }, (_, index) => 44 * (256 / 44) ** (index / 255));
export const RHYTHM_WINDOWS: Windowing = { size: 1024, multiple: 32, margin: 48 };

/** Tempi within this many places count as one, since a band drifts. */
const TEMPO_REACH = 4;
/** A tempo for a doubtful beat harms less than none for a real one, so "none" must win clearly. */
const NO_BEAT_CHANCE = 0.7;
/** One doubtful window in a long talk is no beat. */
const MIN_BEAT_SHARE = 0.1;
const FULL_LEVEL = 0.5;

interface RhythmHearing {
  /** For each step, the logit of a beat and then that of a downbeat. */
  pulses: Float32Array;
  /** Good to about 1%, or null when there is no steady beat. */
  roughBpm: number | null;
}

function likeliestTempo(chances: Float32Array): number {
  const near = (index: number): Float32Array =>
    chances.subarray(Math.max(0, index - TEMPO_REACH), index + TEMPO_REACH + 1);
  const center = indexOfMax(chances.map((_, index) => sumOf(near(index))));
  return TEMPI[Math.max(0, center - TEMPO_REACH) + indexOfMax(near(center))];
}

export async function hearRhythm(
  { steps, levels, seconds }: Frames,
  network: Network,
): Promise<RhythmHearing> {
  const pulses = new Float32Array(2 * levels.length);
  const pooled = new Float32Array(TEMPI.length);
  // Windows count by their sound, so that pauses and hiss count for little.
  const weights = levels.map((level) => Math.min(level, FULL_LEVEL));
  let leastNoBeat = 1;
  for (const window of windowsOver(steps, STEP_WIDTH, RHYTHM_WINDOWS)) {
    const [windowPulses, tempoLogits] = await network(window, seconds);
    window.copy(windowPulses, pulses);
    const chances = softmax(tempoLogits);
    const weight = sumOf(weights.subarray(window.from, window.to));
    for (let index = 0; index < pooled.length; index++) pooled[index] += weight * chances[index];
    if (weight > 0) leastNoBeat = Math.min(leastNoBeat, chances[TEMPI.length]);
  }
  const hasBeat = leastNoBeat < NO_BEAT_CHANCE && sumOf(pooled) > MIN_BEAT_SHARE * sumOf(weights);
  return { pulses, roughBpm: hasBeat ? likeliestTempo(pooled) : null };
}
