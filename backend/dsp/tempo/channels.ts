import { FRAME_LAYOUT } from './frames';

/** One view of the rhythm. The periodicities of its series are pooled. */
export interface Channel {
  series: Float32Array[];
  /** Change slower than this many frames each way is removed. */
  trendRadius: number;
}

/** The pulse, six bands of flux and four of accents, which lead the list of channels. */
export const ONSET_CHANNELS = 11;

const ONSET_TREND = 20;
const LEVEL_TREND = 86;
const SHAPE_TREND = 344;
const ACCENT_FRAMES = 3;
const LEVEL_RISE_WEIGHT = 3;
/** The low bands have few bins, so their flux is noisier. */
const PULSE_WEIGHTS = [0.1, 0.14, 0.19, 0.19, 0.19, 0.19];

// Plain loops throughout: a typed array's own map() is several times slower.

/** The flux of all bands together: any onset at all. */
function pulseOf(frames: Float32Array[]): Float32Array {
  const pulse = new Float32Array(frames[0].length);
  PULSE_WEIGHTS.forEach((weight, band) => {
    const flux = frames[FRAME_LAYOUT.flux + band];
    for (let index = 0; index < pulse.length; index++) pulse[index] += weight * flux[index];
  });
  return pulse;
}

function squared(series: Float32Array): Float32Array {
  const result = new Float32Array(series.length);
  for (let index = 0; index < result.length; index++) result[index] = series[index] * series[index];
  return result;
}

function rooted(series: Float32Array): Float32Array {
  const result = new Float32Array(series.length);
  for (let index = 0; index < result.length; index++) result[index] = Math.sqrt(series[index]);
  return result;
}

function jointAmplitude(first: Float32Array, second: Float32Array): Float32Array {
  const result = new Float32Array(first.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = Math.sqrt(first[index] * first[index] + second[index] * second[index]);
  }
  return result;
}

function rises(series: Float32Array, frames: number): Float32Array {
  const result = new Float32Array(series.length);
  for (let index = frames; index < result.length; index++) {
    const change = series[index] - series[index - frames];
    result[index] = (change + Math.abs(change)) / 2;
  }
  return result;
}

function deviationOf(series: Float32Array): number {
  let sum = 0;
  let squares = 0;
  for (let index = 0; index < series.length; index++) {
    sum += series[index];
    squares += series[index] * series[index];
  }
  return Math.sqrt(Math.max(1e-10, squares / series.length - (sum / series.length) ** 2));
}

/** Swings between two series that take turns, as kick and snare do from beat to beat. */
function contrast(first: Float32Array, second: Float32Array): Float32Array {
  const firstScale = 1 / deviationOf(first);
  const secondScale = 1 / deviationOf(second);
  const result = new Float32Array(first.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = first[index] * firstScale - second[index] * secondScale;
  }
  return result;
}

export function channelsOf(frames: Float32Array[]): Channel[] {
  const pulse = pulseOf(frames);
  const flux = frames.slice(FRAME_LAYOUT.flux, FRAME_LAYOUT.amplitude);
  const bands = frames.slice(FRAME_LAYOUT.amplitude, FRAME_LAYOUT.shape);
  const amplitudes = [
    bands[0],
    jointAmplitude(bands[1], bands[2]),
    jointAmplitude(bands[3], bands[4]),
    bands[5],
  ];
  const accents = amplitudes.map((amplitude) => rises(amplitude, ACCENT_FRAMES));
  const levels = amplitudes.map(rooted);
  const [bass, body, presence] = accents;
  const onsets = [
    ...[pulse, ...flux, ...accents, squared(pulse)],
    ...[
      contrast(bass, presence),
      contrast(body, presence),
      contrast(bass, body),
      contrast(flux[0], flux[3]),
    ],
  ];
  return [
    ...onsets.map((series) => ({ series: [series], trendRadius: ONSET_TREND })),
    ...[...levels, contrast(levels[0], levels[2])].map((series) => ({
      series: [series],
      trendRadius: LEVEL_TREND,
    })),
    { series: frames.slice(FRAME_LAYOUT.shape), trendRadius: SHAPE_TREND },
  ];
}

/** Onsets for exact timing. Flux peaks early after quiet; rises in level pull it back. */
export function timingOf(frames: Float32Array[]): Float32Array {
  const timing = pulseOf(frames);
  // The bass swells too slowly to time anything by.
  for (const amplitude of frames.slice(FRAME_LAYOUT.amplitude + 1, FRAME_LAYOUT.shape)) {
    const rise = rises(rooted(amplitude), 2);
    for (let index = 0; index < timing.length; index++)
      timing[index] += LEVEL_RISE_WEIGHT * rise[index];
  }
  return timing;
}
