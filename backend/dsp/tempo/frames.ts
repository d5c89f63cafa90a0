import { SAMPLE_RATE } from '../detector';
import { createSpectrogram, type Spectrogram } from '../spectrogram';

const FRAME_SIZE = 512;
const HOP = 128;
const BINS = FRAME_SIZE / 2;
export const FRAMES_PER_SEC = SAMPLE_RATE / HOP;

// Band edges in bins of 21.5 Hz.
const FLUX_EDGES = Int32Array.of(1, 6, 14, 32, 70, 140, BINS);
const SHAPE_EDGES = Int32Array.of(2, 4, 7, 10, 13, 16, 19, 23, 27, 33, 40, 49, 60);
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
/** The first frames rise from nothing, whether or not a note starts there. */
const SETTLING_FRAMES = 2;
const FLOAT_STEPS_PER_DOUBLING = 2 ** 23;

// A positive float's bits, read as an integer, are close to its logarithm and far cheaper.
const power = new Float32Array(BINS);
const logPower = new Int32Array(power.buffer);
const bandPower = new Float64Array(FLUX_BANDS);

function measurePower(spectrum: Float32Array): number {
  let total = 0;
  for (let band = 0; band < FLUX_BANDS; band++) {
    let sum = 0;
    for (let bin = FLUX_EDGES[band], end = FLUX_EDGES[band + 1]; bin < end; bin++) {
      const value =
        spectrum[2 * bin] * spectrum[2 * bin] + spectrum[2 * bin + 1] * spectrum[2 * bin + 1];
      power[bin] = value;
      sum += value;
    }
    bandPower[band] = sum;
    total += sum;
  }
  return total;
}

/** Rescales `power` to the floor, and replaces `earlier` with this frame's logarithms. */
function measureBands(frame: Float32Array, earlier: Int32Array, peak: number): void {
  const gain = 1 / (peak * FLOOR);
  for (let band = 0; band < FLUX_BANDS; band++) {
    const start = FLUX_EDGES[band];
    const end = FLUX_EDGES[band + 1];
    let rises = 0;
    for (let bin = start; bin < end; bin++) {
      power[bin] = 1 + power[bin] * gain;
      const level = logPower[bin];
      const change = (level - earlier[bin]) | 0;
      earlier[bin] = level;
      // Keeps only rises, without a branch that would be mispredicted half the time.
      rises += change & ~(change >> 31);
    }
    frame[FRAME_LAYOUT.flux + band] = rises / (FLOAT_STEPS_PER_DOUBLING * (end - start));
    frame[FRAME_LAYOUT.amplitude + band] = Math.sqrt(bandPower[band] / peak);
  }
}

function measureShape(frame: Float32Array): void {
  let total = 0;
  for (let band = 0; band < SHAPE_BANDS; band++) {
    let sum = 0;
    for (let bin = SHAPE_EDGES[band], end = SHAPE_EDGES[band + 1]; bin < end; bin++)
      sum += power[bin];
    const level = Math.sqrt(Math.sqrt(sum));
    frame[FRAME_LAYOUT.shape + band] = level;
    total += level;
  }
  for (let index = FRAME_LAYOUT.shape; index < FRAME_LAYOUT.width; index++) frame[index] /= total;
}

/** Calls `onFrame` 86 times a second, with an array that it must not keep. */
export function createFrames(onFrame: (frame: Float32Array) => void): Spectrogram {
  const frame = new Float32Array(FRAME_LAYOUT.width);
  // Comparing with the frame before last gives a rise that varies less with where the hop falls.
  const history = [new Int32Array(BINS), new Int32Array(BINS)];
  const state = { count: 0, peak: 0 };
  const spectrogram = createSpectrogram(FRAME_SIZE, HOP, (spectrum) => {
    state.peak = Math.max(measurePower(spectrum), state.peak * PEAK_DECAY, 1e-12);
    measureBands(frame, history[state.count & 1], state.peak);
    measureShape(frame);
    if (state.count++ >= SETTLING_FRAMES) onFrame(frame);
  });
  return {
    push: spectrogram.push,
    cut() {
      spectrogram.cut();
      Object.assign(state, { count: 0, peak: 0 });
    },
  };
}
