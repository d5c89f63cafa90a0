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

/** Four sums at once, since each addition must wait for the one before it. */
function dot(features: Float32Array, weights: Float32Array, row: number): number {
  const { length } = features;
  let a = 0;
  let b = 0;
  let c = 0;
  let d = 0;
  let index = 0;
  for (; index + 3 < length; index += 4) {
    const at = row + index;
    a += features[index] * weights[at];
    b += features[index + 1] * weights[at + 1];
    c += features[index + 2] * weights[at + 2];
    d += features[index + 3] * weights[at + 3];
  }
  for (; index < length; index++) a += features[index] * weights[row + index];
  return a + b + c + d;
}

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
    const sum = dot(features, weights, row) + weights[row + count];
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
