import { realFft } from '../fft';
import { BIN_COUNT, FRAME_SIZE, type Peaks, POSITION_COUNT, POSITIONS_PER_BIN } from './peaks';

// An echo combs the spectrum, so some notes come out louder than played and others all but vanish.
// The comb runs evenly through the treble too, where music is mostly noise, so it is measured there.

const TREBLE = { from: 300, to: 1950, fade: 150 };
const TREND_REACH = 20;
/** Strong partials must not pass for a comb. */
const MAX_RIPPLE = 0.5;
/** In samples: 9 to 150 ms, searched in blocks that each have their own noise level. */
const DELAYS = { from: 100, to: 1660, block: 156 };
const MIN_TIMES_MEDIAN = 9;
const MAX_ECHOES = 12;
/** A held note sees a deeper comb than the noise in which it was measured. */
const DEPTH_FOR_NOTES = 2.5;
const MAX_GAIN = 4;
const SIZE = FRAME_SIZE * POSITIONS_PER_BIN;

interface Echo {
  /** The delay in eighths of a sample. */
  lag: number;
  depth: number;
}

/** The cepstrum of the treble, by `Echo.lag`. */
function trebleCepstrum(logSpectrum: Float64Array): Float32Array {
  const fft = realFft(SIZE);
  const buffer = fft.buffer().fill(0);
  let fadeSum = 0;
  for (let bin = TREBLE.from; bin < TREBLE.to; bin++) {
    let trend = 0;
    for (let near = bin - TREND_REACH; near <= bin + TREND_REACH; near++)
      trend += logSpectrum[near];
    const ripple = logSpectrum[bin] - trend / (2 * TREND_REACH + 1);
    const fade = Math.min(1, (bin - TREBLE.from) / TREBLE.fade, (TREBLE.to - bin) / TREBLE.fade);
    buffer[bin] = fade * Math.max(-MAX_RIPPLE, Math.min(MAX_RIPPLE, ripple));
    fadeSum += fade;
  }
  fft.forward();
  const cepstrum = new Float32Array(BIN_COUNT * POSITIONS_PER_BIN);
  for (let lag = 0; lag < cepstrum.length; lag++) cepstrum[lag] = buffer[2 * lag] / fadeSum;
  return cepstrum;
}

function findEchoes(cepstrum: Float32Array): Echo[] {
  const sizes = cepstrum.map(Math.abs);
  const reach = 4 * POSITIONS_PER_BIN;
  const echoes: Echo[] = [];
  for (let start = DELAYS.from; start < DELAYS.to; start += DELAYS.block) {
    const block = Float32Array.from(
      { length: DELAYS.block },
      (_, index) => sizes[(start + index) * POSITIONS_PER_BIN],
    );
    const threshold = MIN_TIMES_MEDIAN * block.sort()[DELAYS.block / 2];
    const end = (start + DELAYS.block) * POSITIONS_PER_BIN;
    for (let lag = start * POSITIONS_PER_BIN; lag < end; lag++) {
      if (sizes[lag] <= threshold) continue;
      if (sizes.subarray(lag - reach, lag + reach).some((size) => size > sizes[lag])) continue;
      echoes.push({ lag, depth: cepstrum[lag] });
    }
  }
  return echoes.sort((a, b) => Math.abs(b.depth) - Math.abs(a.depth)).slice(0, MAX_ECHOES);
}

/** For each peak position, the gain that undoes the distinct echoes of the room. */
export function echoCancellingGains(logSpectrum: Float64Array): Float32Array {
  const comb = new Float32Array(POSITION_COUNT);
  for (const { lag, depth } of findEchoes(trebleCepstrum(logSpectrum))) {
    // Of a late echo, less falls in the same frame as its source.
    const overlap = Math.exp(-6.8 * (lag / SIZE) ** 2);
    const turn = (2 * Math.PI * lag) / (SIZE * POSITIONS_PER_BIN);
    const twiceCosine = 2 * Math.cos(turn);
    let value = (DEPTH_FOR_NOTES * depth) / overlap;
    let previous = value * Math.cos(turn);
    for (let position = 0; position < POSITION_COUNT; position++) {
      comb[position] += value;
      const next = twiceCosine * value - previous;
      previous = value;
      value = next;
    }
  }
  return comb.map((level) => 1 / Math.max(1 / MAX_GAIN, 1 + level));
}

/** Gives the peaks, in place, the heights that they would have had without the echoes. */
export function undoEchoes({ frames, logSpectrum }: Peaks): void {
  const gains = echoCancellingGains(logSpectrum);
  for (const { positions, weights, prominences } of frames) {
    for (let peak = 0; peak < positions.length; peak++) {
      const prominence = prominences[peak] * gains[positions[peak]];
      weights[peak] *= Math.max(0, prominence - 1) / (prominences[peak] - 1);
      prominences[peak] = prominence;
    }
  }
}
