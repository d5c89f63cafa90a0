import type { Candidate } from './candidates';

/** A network with one hidden layer that scores each candidate alone. */
export interface Scorer {
  /** A row for each hidden unit: a weight for each feature, its bias, and its own output weight. */
  weights: Float32Array;
  units: number;
}

/** "No steady beat" competes with the candidates at this fixed score. */
export const NO_BEAT_SCORE = 0;
/** A tempo for a doubtful beat harms less than none for a real one, so "none" must win clearly. */
const NO_BEAT_MARGIN = 2;

/** Leaves the hidden units' outputs in `activations`. */
export function score(
  { weights, units }: Scorer,
  features: Float32Array,
  activations: Float32Array,
): number {
  const count = features.length;
  let total = 0;
  for (let unit = 0; unit < units; unit++) {
    const row = unit * (count + 2);
    let sum = weights[row + count];
    for (let index = 0; index < count; index++) sum += weights[row + index] * features[index];
    activations[unit] = Math.max(0, sum);
    total += activations[unit] * weights[row + count + 1];
  }
  return total;
}

/** The tempo of the best candidate, or null when none is a steady beat. */
export function chooseTempo(scorer: Scorer, candidates: Candidate[]): number | null {
  const activations = new Float32Array(scorer.units);
  const scores = candidates.map(({ features }) => score(scorer, features, activations));
  const best = Math.max(...scores);
  return best > NO_BEAT_SCORE - NO_BEAT_MARGIN ? candidates[scores.indexOf(best)].bpm : null;
}

/** The stored form, in which weights are whole multiples of `step`. */
export interface StoredScorer {
  step: number;
  rows: number[][];
}

export function loadScorer({ step, rows }: StoredScorer): Scorer {
  return { weights: Float32Array.from(rows.flat(), (weight) => weight * step), units: rows.length };
}
