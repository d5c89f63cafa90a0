import { type Detector, SAMPLE_RATE } from '../detector';
import { createSpectrogram } from '../spectrogram';

const FRAME_SIZE = 512;
const HOP = 128;
const FRAMES_PER_MINUTE = (60 * SAMPLE_RATE) / HOP;
const MIN_STRENGTH = 0.1;

/** Answers in BPM with one decimal, or null when there is no steady beat. */
export function createTempoDetector(): Detector<number | null> {
  const onsets: number[] = [];
  const previous = new Float32Array(FRAME_SIZE / 2);
  const spectrogram = createSpectrogram(FRAME_SIZE, HOP, (spectrum) => {
    let flux = 0;
    for (let bin = 1; bin < previous.length; bin++) {
      const level = Math.sqrt(Math.sqrt(spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2));
      flux += Math.max(0, level - previous[bin]);
      previous[bin] = level;
    }
    onsets.push(flux);
  });
  return { ...spectrogram, finish: () => strongestTempo(onsets.slice(1)) };
}

function strongestTempo(onsets: number[]): number | null {
  const mean = onsets.reduce((sum, value) => sum + value, 0) / onsets.length;
  const centred = Float32Array.from(onsets, (value) => value - mean);
  const correlation = Float32Array.from({ length: 800 }, (_, lag) => {
    let sum = 0;
    for (let frame = lag; frame < centred.length; frame++)
      sum += centred[frame] * centred[frame - lag];
    return sum / Math.max(1, centred.length - lag);
  });
  const at = (lag: number): number => {
    const [before, here, after] = correlation.subarray(Math.round(lag) - 1);
    const offset = lag - Math.round(lag);
    return here + (offset * (after - before + offset * (after + before - 2 * here))) / 2;
  };
  let best = { bpm: 0, strength: 0 };
  for (let tenths = 780; tenths < 1560; tenths++) {
    const period = FRAMES_PER_MINUTE / (tenths / 10);
    const strength = (at(period) + at(2 * period) + at(4 * period) + at(8 * period)) / 4;
    if (strength > best.strength) best = { bpm: tenths / 10, strength };
  }
  return best.strength > MIN_STRENGTH * correlation[0] + 1e-3 ? best.bpm : null;
}
