/** How much stronger the difference of the channels must be than their sum to be used instead. */
const OPPOSED_ENERGY_RATIO = 4;
/** A damaged float file can hold NaN or numbers past this, which would spoil every frame. */
const DAMAGED_SAMPLE = 1e10;

/**
 * Mixes interleaved stereo to mono. Where the channels have so far mostly cancelled, it takes their
 * difference, since their sum is near silence. The returned array is reused by the next call.
 */
export function createDownmix(): (stereo: Float32Array) => Float32Array {
  let mono = new Float32Array(0);
  const energy = { sum: 0, difference: 0 };

  return (stereo) => {
    const length = stereo.length >> 1;
    if (mono.length < length) mono = new Float32Array(length);
    let { sum: sumEnergy, difference: differenceEnergy } = energy;
    for (let index = 0; index < length; index++) {
      const sum = (stereo[2 * index] + stereo[2 * index + 1]) / 2;
      const difference = (stereo[2 * index] - stereo[2 * index + 1]) / 2;
      if (!(Math.abs(sum) + Math.abs(difference) < DAMAGED_SAMPLE)) {
        mono[index] = 0;
        continue;
      }
      sumEnergy += sum * sum;
      differenceEnergy += difference * difference;
      mono[index] = differenceEnergy > OPPOSED_ENERGY_RATIO * sumEnergy ? difference : sum;
    }
    energy.sum = sumEnergy;
    energy.difference = differenceEnergy;
    return mono.subarray(0, length);
  };
}
