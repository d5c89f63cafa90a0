import { realFft } from '../fft';

/** Writes `series` less its moving mean over `radius` frames each way. */
function removeTrend(series: Float32Array, radius: number, output: Float32Array): void {
  const { length } = series;
  let count = Math.min(radius, length);
  let sum = 0;
  for (let index = 0; index < count; index++) sum += series[index];
  let share = 1 / count;
  for (let index = 0; index < length; index++) {
    const enters = index + radius < length;
    const leaves = index > radius;
    sum += (enters ? series[index + radius] : 0) - (leaves ? series[index - radius - 1] : 0);
    if (enters !== leaves) share = 1 / (count += enters ? 1 : -1);
    output[index] = series[index] - sum * share;
  }
}

export interface Moments {
  mean: number;
  deviation: number;
  skew: number;
}

/**
 * Leaves the spectrum of the detrended `series` in the buffer of the FFT of `fftSize`. The mean is
 * the series' own; the deviation and the skew are about its trend.
 */
export function transformSeries(
  series: Float32Array,
  trendRadius: number,
  fftSize: number,
): Moments {
  const fft = realFft(fftSize);
  const buffer = fft.buffer();
  const { length } = series;
  removeTrend(series, trendRadius, buffer);
  buffer.fill(0, length);
  let sum = 0;
  let squares = 0;
  let cubes = 0;
  for (let index = 0; index < length; index++) {
    const value = buffer[index];
    sum += series[index];
    squares += value * value;
    cubes += value * value * value;
  }
  fft.forward();
  const deviation = Math.sqrt(squares / length) + 1e-6;
  return { mean: sum / length, deviation, skew: cubes / length / deviation ** 3 };
}

/** Adds the power of the spectrum that `transformSeries` left to `power`, which has half its size. */
export function addPower(power: Float32Array, gain: number): void {
  const spectrum = realFft(2 * power.length).buffer();
  for (let bin = 1; bin < power.length; bin++) {
    power[bin] +=
      gain *
      (spectrum[2 * bin] * spectrum[2 * bin] + spectrum[2 * bin + 1] * spectrum[2 * bin + 1]);
  }
}

const smoothingBySize = new Map<number, Float32Array>();

/** The autocorrelation, 1 at lag 0, smoothed over about a frame so that it can be interpolated. */
export function autocorrelate(power: Float32Array): Float32Array {
  const { length } = power;
  const smoothing =
    smoothingBySize.get(length) ??
    power.map((_, bin) => Math.exp(-(((Math.PI * bin) / length) ** 2)));
  smoothingBySize.set(length, smoothing);
  const fft = realFft(2 * length);
  const buffer = fft.buffer().fill(0);
  for (let bin = 1; bin < length; bin++) buffer[2 * bin] = power[bin] * smoothing[bin];
  fft.backward();
  const correlation = buffer.slice(0, length);
  const scale = 1 / (buffer[0] + 1e-20);
  for (let lag = 0; lag < length; lag++) correlation[lag] *= scale;
  return correlation;
}

/** Reads between the values on a Catmull-Rom curve; 0 outside them. */
export function interpolate(values: Float32Array, position: number): number {
  const index = Math.floor(position);
  if (index < 1 || index + 2 >= values.length) return 0;
  const t = position - index;
  const a = values[index - 1];
  const b = values[index];
  const c = values[index + 1];
  const d = values[index + 2];
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}
