import { type Detector, SAMPLE_RATE } from '../detector';
import { createSpectrogram } from '../spectrogram';

export const FRAME_SIZE = 4096;
export const BIN_COUNT = FRAME_SIZE / 2;
/** A peak's position counts eighths of an FFT bin. */
export const POSITIONS_PER_BIN = 8;
export const HZ_PER_POSITION = SAMPLE_RATE / FRAME_SIZE / POSITIONS_PER_BIN;
const LOWEST_BIN = 12;
const HIGHEST_BIN = 1040;
export const POSITION_COUNT = (HIGHEST_BIN + 1) * POSITIONS_PER_BIN;

/** The floor under a peak is the mean of this many bins on either side. */
const FLOOR_REACH = 20;
const FLOOR_SHARE = 1 / (2 * FLOOR_REACH + 1);
const MIN_PROMINENCE = 1.3;
/** The power of a frame at about -82 dBFS. Quieter ones count as silence. */
const SILENT_POWER = 0.02;
/** A damaged float file can hold samples whose power no 32-bit float can. */
const OVERFLOWING_POWER = 1e36;
const LOG_PER_FLOAT_BIT = Math.LN2 / 2 ** 23;

export interface PeakFrame {
  power: number;
  positions: Uint16Array;
  /** In proportion to the prominence, less 1. */
  weights: Float32Array;
  /** How many times each peak is as high as its floor. */
  prominences: Float32Array;
}

export interface Peaks {
  /** Silent frames are left out. */
  frames: PeakFrame[];
  /** The mean log magnitude of each bin, plus a constant. */
  logSpectrum: Float64Array;
}

/** The MIDI note, with its fraction, at each position. */
export const PITCH_AT = Float32Array.from({ length: POSITION_COUNT }, (_, position) => {
  const hz = Math.max(1, position) * HZ_PER_POSITION;
  return 69 + 12 * Math.log2(hz / 440);
});

const powers = new Float32Array(BIN_COUNT);
// Read as an integer, a float is close to its own logarithm, at a tenth of Math.log's cost.
const powerBits = new Int32Array(powers.buffer);
const peakBins = new Uint16Array(HIGHEST_BIN);
const peakFloors = new Float32Array(HIGHEST_BIN);

/** Fills `powers`, and returns their sum. */
function measurePowers(spectrum: Float32Array): number {
  let sum = 0;
  for (let bin = 1; bin < BIN_COUNT; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    sum += powers[bin] = real * real + imaginary * imaginary;
  }
  return sum;
}

function storePowers(bitSums: Float64Array, magnitudes: Float32Array): void {
  for (let bin = 0; bin < bitSums.length; bin++) bitSums[bin] += powerBits[bin];
  for (let bin = 0; bin < magnitudes.length; bin++) magnitudes[bin] = Math.sqrt(powers[bin]);
}

/** Fills `peakBins` and `peakFloors`, and returns their count. */
function locatePeaks(magnitudes: Float32Array): number {
  let count = 0;
  let floorSum = 0;
  for (let bin = 0; bin < LOWEST_BIN + FLOOR_REACH; bin++) floorSum += magnitudes[bin];
  for (let bin = LOWEST_BIN; bin < HIGHEST_BIN; bin++) {
    const leaving = bin > FLOOR_REACH ? magnitudes[bin - FLOOR_REACH - 1] : 0;
    floorSum += magnitudes[bin + FLOOR_REACH] - leaving;
    const floor = floorSum * FLOOR_SHARE;
    const height = magnitudes[bin];
    peakBins[count] = bin;
    peakFloors[count] = floor;
    // Counted without branches, which the processor could not predict here.
    count +=
      +(height > MIN_PROMINENCE * floor) &
      +(height > magnitudes[bin - 1]) &
      +(height >= magnitudes[bin + 1]) &
      +(floor > 0);
  }
  return count;
}

/** Peaks weigh more the higher they stand, and less if they last no longer than a drum hit. */
function describeFrame(power: number, [before, now, after]: Float32Array[]): PeakFrame {
  const count = locatePeaks(now);
  const storage = new ArrayBuffer(10 * count);
  const weights = new Float32Array(storage, 0, count);
  const prominences = new Float32Array(storage, 4 * count, count);
  const positions = new Uint16Array(storage, 8 * count, count);
  for (let peak = 0; peak < count; peak++) {
    const bin = peakBins[peak];
    const floor = peakFloors[peak];
    const height = now[bin];
    // Exact for a steady sine under a Hann window.
    const offset = (2 * (now[bin + 1] - now[bin - 1])) / (now[bin - 1] + 2 * height + now[bin + 1]);
    const sustain = Math.min(1, Math.max(before[bin], after[bin]) / height);
    positions[peak] = (bin + offset) * POSITIONS_PER_BIN + 0.5;
    prominences[peak] = height / floor;
    // The floor to the power 3/8, so that the loud parts of the spectrum count somewhat more.
    const loudness = Math.sqrt(Math.sqrt(floor * Math.sqrt(floor)));
    weights[peak] = sustain * loudness * (prominences[peak] - 1);
  }
  return { power, positions, weights, prominences };
}

/** Keeps each frame's spectral peaks, since notes can only be named once the tuning is known. */
export function createPeakCollector(): Detector<Peaks> {
  const frames: PeakFrame[] = [];
  const bitSums = new Float64Array(BIN_COUNT);
  let lastThree = [0, 1, 2].map(() => new Float32Array(HIGHEST_BIN + FLOOR_REACH));
  let previousPower = 0;

  const spectrogram = createSpectrogram(FRAME_SIZE, FRAME_SIZE / 2, (spectrum) => {
    const power = measurePowers(spectrum);
    if (!(power > SILENT_POWER && power < OVERFLOWING_POWER)) return;
    lastThree = [lastThree[1], lastThree[2], lastThree[0]];
    storePowers(bitSums, lastThree[2]);
    if (previousPower > 0) frames.push(describeFrame(previousPower, lastThree));
    previousPower = power;
  });

  return {
    ...spectrogram,
    finish: () => ({
      frames,
      logSpectrum: bitSums.map((sum) => (sum * LOG_PER_FLOAT_BIT) / 2 / (frames.length + 1)),
    }),
  };
}
