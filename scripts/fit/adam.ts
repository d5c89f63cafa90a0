type Vector = Float32Array | Float64Array;

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
const EPSILON = 1e-8;

/**
 * Adam with decoupled weight decay. Each call of the returned step moves `parameters` in place
 * against `gradient`, and then clears `gradient` for the next batch.
 */
export function createAdam(
  parameters: Vector,
  { weightDecay = 0 } = {},
): (gradient: Vector, learningRate: number) => void {
  const mean = new Float64Array(parameters.length);
  const variance = new Float64Array(parameters.length);
  let steps = 0;

  return (gradient, learningRate) => {
    steps++;
    const meanBias = 1 - MEAN_DECAY ** steps;
    const varianceBias = 1 - VARIANCE_DECAY ** steps;
    for (let index = 0; index < parameters.length; index++) {
      mean[index] += (1 - MEAN_DECAY) * (gradient[index] - mean[index]);
      variance[index] += (1 - VARIANCE_DECAY) * (gradient[index] ** 2 - variance[index]);
      const slope = mean[index] / meanBias / (Math.sqrt(variance[index] / varianceBias) + EPSILON);
      parameters[index] -= learningRate * (slope + weightDecay * parameters[index]);
    }
    gradient.fill(0);
  };
}
