import { SAMPLE_RATE } from '../detector';
import { createSpectrogram, type Spectrogram } from '../spectrogram';

const FRAME_SIZE = 512;
const HOP = 128;
/** Each joins two of the FFT's bins, which a Hann window hardly tells apart anyway. */
const BINS = FRAME_SIZE / 4;
export const FRAMES_PER_SEC = SAMPLE_RATE / HOP;

// Band edges in bins of 43 Hz.
const FLUX_EDGES = Int32Array.of(1, 3, 7, 16, 35, 70, BINS);
const SHAPE_EDGES = Int32Array.of(1, 2, 3, 5, 7, 9, 11, 13, 16, 20, 24, 30);
const FLUX_BANDS = FLUX_EDGES.length - 1;
const SHAPE_BANDS = SHAPE_EDGES.length - 1;

/** Where each group of values starts in a frame. */
export const FRAME_LAYOUT = {
  /** Per band, the mean rise of its bins in doublings of power. */
  flux: 0,
  /** Per band, its amplitude relative to the recent peak. */
  amplitude: FLUX_BANDS,
  /** Narrow bands' shares of the range that holds bass, chords and melody. */
  shape: 2 * FLUX_BANDS,
  width: 2 * FLUX_BANDS + SHAPE_BANDS,
};

/** Bins more than 50 dB under the recent peak count as silent, so the level never matters. */
const FLOOR = 1e-5;
/** The recent peak halves in four seconds. */
const PEAK_DECAY = 0.998;
const MIN_PEAK = 1e-12;
/** A rise since the frame before last varies less with where the hop falls. */
const FLUX_LAG = 2;
const FLOAT_STEPS_PER_DOUBLING = 2 ** 23;

// The hot loops take their arrays as arguments, which V8 checks once and not at each bin.

/** Fills a band of `power` and returns its sum. */
function measurePower(spectrum: Float32Array, band: number, power: Float32Array): number {
  let sum = 0;
  for (let bin = FLUX_EDGES[band], end = FLUX_EDGES[band + 1]; bin < end; bin++) {
    const at = 4 * bin;
    const value =
      spectrum[at] ** 2 + spectrum[at + 1] ** 2 + spectrum[at + 2] ** 2 + spectrum[at + 3] ** 2;
    power[bin] = value;
    sum += value;
  }
  return sum;
}

/** Turns `power` into multiples of the floor, 1 at least. */
function raiseToFloor(power: Float32Array, peak: number): void {
  const gain = 1 / (peak * FLOOR);
  for (let bin = 1; bin < BINS; bin++) power[bin] = 1 + power[bin] * gain;
}

function meanRise(levels: Int32Array, earlier: Int32Array, band: number): number {
  const start = FLUX_EDGES[band];
  const end = FLUX_EDGES[band + 1];
  let sum = 0;
  for (let bin = start; bin < end; bin++) {
    const change = (levels[bin] - earlier[bin]) | 0;
    // Keeps only rises, without a branch that would be mispredicted half the time.
    sum += change & ~(change >> 31);
  }
  return sum / (FLOAT_STEPS_PER_DOUBLING * (end - start));
}

function measureShape(power: Float32Array, frame: Float32Array): void {
  const { shape, width } = FRAME_LAYOUT;
  let total = 0;
  for (let band = 0; band < SHAPE_BANDS; band++) {
    let sum = 0;
    for (let bin = SHAPE_EDGES[band], end = SHAPE_EDGES[band + 1]; bin < end; bin++)
      sum += power[bin];
    const level = Math.sqrt(Math.sqrt(sum));
    frame[shape + band] = level;
    total += level;
  }
  const scale = 1 / total;
  for (let index = shape; index < width; index++) frame[index] *= scale;
}

/** Calls `onFrame` 86 times a second, with an array that it must not keep. */
export function createFrames(onFrame: (frame: Float32Array) => void): Spectrogram {
  const frame = new Float32Array(FRAME_LAYOUT.width);
  const bandPower = new Float64Array(FLUX_BANDS);
  const powers = Array.from({ length: FLUX_LAG + 1 }, () => new Float32Array(BINS));
  // A positive float's bits, read as an integer, are close to its logarithm and far cheaper.
  const levels = powers.map(({ buffer }) => new Int32Array(buffer));
  const state = { count: 0, peak: 0 };

  const spectrogram = createSpectrogram(FRAME_SIZE, HOP, (spectrum) => {
    const now = state.count % powers.length;
    const earlier = (now + 1) % powers.length;
    let total = 0;
    for (let band = 0; band < FLUX_BANDS; band++) {
      total += bandPower[band] = measurePower(spectrum, band, powers[now]);
    }
    state.peak = Math.max(total, state.peak * PEAK_DECAY, MIN_PEAK);
    raiseToFloor(powers[now], state.peak);
    if (state.count++ < FLUX_LAG) return;
    for (let band = 0; band < FLUX_BANDS; band++) {
      frame[FRAME_LAYOUT.flux + band] = meanRise(levels[now], levels[earlier], band);
      frame[FRAME_LAYOUT.amplitude + band] = Math.sqrt(bandPower[band] / state.peak);
    }
    measureShape(powers[now], frame);
    onFrame(frame);
  });

  return {
    push: spectrogram.push,
    cut() {
      spectrogram.cut();
      Object.assign(state, { count: 0, peak: 0 });
    },
  };
}
