import { channelsOf } from './channels';
import { addPower, autocorrelate, type Moments, transformSeries } from './series';

/** About 12 s: eight beats at the slowest tempo, yet short enough that a band's drift is small. */
export const WINDOW_FRAMES = 1024;
/** A lag seen in less than this share of a window fades out, since little supports it. */
const MIN_OVERLAP = 0.3;

/** How one channel repeats, averaged over the windows. */
export interface Periodicity extends Moments {
  /** By lag in frames. */
  correlation: Float32Array;
  /** The share of power up to each bin, where bin k is k cycles in two windows. */
  cumulativePower: Float32Array;
}

export interface PeriodicityMeter {
  addWindow(frames: Float32Array[], freshFrames: number): void;
  /** One entry a channel, or none if there was no window. */
  finish(): Periodicity[];
}

export function createPeriodicityMeter(): PeriodicityMeter {
  const sums: (Moments & { power: Float32Array })[] = [];
  const overlap = new Float32Array(WINDOW_FRAMES);
  const windowPower = new Float32Array(WINDOW_FRAMES);

  function addWindow(frames: Float32Array[], freshFrames: number): void {
    const { length } = frames[0];
    let weight = 0;
    channelsOf(frames).forEach(({ series, trendRadius }, channel) => {
      windowPower.fill(0);
      const moments = series.map((values) => {
        const measured = transformSeries(values, trendRadius, 2 * WINDOW_FRAMES);
        addPower(windowPower, 1 / measured.deviation);
        return measured;
      });
      // Windows count by the strength of their pulse, so that pauses and noise count for little.
      if (channel === 0) weight = freshFrames * moments[0].deviation ** 2;
      const sum = (sums[channel] ??= {
        power: new Float32Array(WINDOW_FRAMES),
        mean: 0,
        deviation: 0,
        skew: 0,
      });
      let deviations = 0;
      for (const { mean, deviation, skew } of moments) {
        sum.mean += (weight * mean) / series.length;
        sum.deviation += (weight * deviation) / series.length;
        sum.skew += (weight * skew) / series.length;
        deviations += deviation;
      }
      const gain = weight / (deviations * length);
      for (let bin = 0; bin < WINDOW_FRAMES; bin++) sum.power[bin] += gain * windowPower[bin];
    });
    for (let lag = 0; lag < length; lag++) overlap[lag] += weight * (1 - lag / length);
  }

  function finish(): Periodicity[] {
    const totalWeight = overlap[0];
    return sums.map(({ power, mean, deviation, skew }) => ({
      correlation: withoutTaper(autocorrelate(power), overlap),
      cumulativePower: cumulativeShares(power),
      mean: mean / totalWeight,
      deviation: deviation / totalWeight,
      skew: skew / totalWeight,
    }));
  }

  return { addWindow, finish };
}

function withoutTaper(correlation: Float32Array, overlap: Float32Array): Float32Array {
  for (let lag = 0; lag < correlation.length; lag++) {
    correlation[lag] /= Math.max(MIN_OVERLAP, overlap[lag] / overlap[0]);
  }
  return correlation;
}

function cumulativeShares(power: Float32Array): Float32Array {
  const shares = new Float32Array(power.length);
  let total = 1e-30;
  for (let bin = 0; bin < power.length; bin++) shares[bin] = total += power[bin];
  for (let bin = 0; bin < power.length; bin++) shares[bin] /= total;
  return shares;
}
