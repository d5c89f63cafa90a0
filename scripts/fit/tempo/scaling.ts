import { tempoFeatures } from '../../../backend/dsp/tempo/candidates';
import type { Scorer, StoredScorer } from '../../../backend/dsp/tempo/scorer';
import type { Example } from './examples';

/** Training sees each feature as (feature − mean) × scale. */
export interface Scaling {
  means: Float32Array;
  scales: Float32Array;
}

const FEATURE_DEVIATION = 0.5;
/** The tempo's few features are made larger, so that they are not lost among the hundreds. */
const TEMPO_SCALE = 2.5;
const WEIGHT_STEP = 0.002;

export function measureScaling(examples: Example[]): Scaling {
  const rows = examples.flatMap(({ candidates }) => candidates.map(({ features }) => features));
  const sums = new Float64Array(rows[0].length);
  const squares = new Float64Array(sums.length);
  for (const features of rows) {
    for (let index = 0; index < features.length; index++) {
      sums[index] += features[index];
      squares[index] += features[index] ** 2;
    }
  }
  const means = Float32Array.from(sums, (sum) => sum / rows.length);
  const scales = means.map(
    (mean, index) =>
      FEATURE_DEVIATION / (Math.sqrt(Math.max(0, squares[index] / rows.length - mean ** 2)) + 0.01),
  );
  return { means, scales: scales.fill(TEMPO_SCALE, -tempoFeatures(120).length) };
}

/** Folds the scaling into the weights, so that the stored scorer reads raw features. */
export function storeScorer({ weights, units }: Scorer, { means, scales }: Scaling): StoredScorer {
  const inSteps = (weight: number): number => Math.round(weight / WEIGHT_STEP);
  const count = means.length;
  const rows = Array.from({ length: units }, (_, unit) => {
    const row = weights.subarray(unit * (count + 2));
    const featureWeights = Array.from(scales, (scale, index) => inSteps(row[index] * scale));
    const shift = featureWeights.reduce(
      (sum, weight, index) => sum + weight * WEIGHT_STEP * means[index],
      0,
    );
    return [...featureWeights, inSteps(row[count] - shift), inSteps(row[count + 1])];
  });
  return { step: WEIGHT_STEP, rows };
}
