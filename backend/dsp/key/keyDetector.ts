import type { Findings, Key } from '@key-and-tempo/contract';

import { type Detector, SAMPLE_RATE } from '../detector';
import { createSpectrogram } from '../spectrogram';

export type KeyFindings = Omit<Findings, 'bpm'>;

const FRAME = 4096;
const STEPS = 120;
const PROFILES = {
  major: [1, 0, 0.45, 0, 0.65, 0.4, 0, 0.85, 0, 0.4, 0, 0.35],
  minor: [1, 0, 0.4, 0.65, 0, 0.4, 0, 0.85, 0.35, 0, 0.3, 0.2],
};
const NO_KEY: KeyFindings = {
  keyTonic: null,
  keyMode: null,
  keyConfidence: null,
  runnerUpKey: null,
  tuningCents: null,
  dominantNotes: [],
};

function standardise(values: number[]): number[] {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const length = Math.hypot(...values.map((value) => value - mean));
  return values.map((value) => (value - mean) / length);
}

export function createKeyDetector(): Detector<KeyFindings> {
  const fine = new Float64Array(STEPS);
  const level = new Float32Array(800);
  const spectrogram = createSpectrogram(FRAME, FRAME / 2, (spectrum) => {
    for (let bin = 1; bin < level.length; bin++) {
      level[bin] = Math.sqrt(spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2);
    }
    for (let bin = 21; bin < level.length - 21; bin++) {
      if (level[bin] <= level[bin - 1] || level[bin] <= level[bin + 1]) continue;
      let floor = 0;
      for (let near = bin - 20; near <= bin + 20; near++) floor += level[near] / 41;
      if (level[bin] < 3 * floor) continue;
      const [below, at, above] = level.subarray(bin - 1, bin + 2);
      const hz = ((bin + (2 * (above - below)) / (below + 2 * at + above)) * SAMPLE_RATE) / FRAME;
      fine[Math.round(690 + STEPS * Math.log2(hz / 440)) % STEPS] += Math.sqrt(at - floor);
    }
  });

  function finish(): KeyFindings {
    let [x, y, total] = [0, 0, 0];
    fine.forEach((weight, step) => {
      x += weight * Math.cos((Math.PI * step) / 5);
      y += weight * Math.sin((Math.PI * step) / 5);
      total += weight;
    });
    if (Math.hypot(x, y) <= 0.2 * total) return NO_KEY;
    const tuning = Math.atan2(y, x) / (2 * Math.PI);
    const chroma = new Array<number>(12).fill(0);
    fine.forEach((weight, step) => (chroma[Math.round(step / 10 - tuning + 12) % 12] += weight));
    const unit = standardise(chroma);
    const [best, second] = (['major', 'minor'] as const)
      .flatMap((mode) =>
        unit.map((_, tonic) => ({
          key: { tonic, mode } satisfies Key,
          correlation: standardise(PROFILES[mode]).reduce(
            (sum, weight, degree) => sum + weight * unit[(tonic + degree) % 12],
            0,
          ),
        })),
      )
      .sort((a, b) => b.correlation - a.correlation);
    return {
      keyTonic: best.key.tonic,
      keyMode: best.key.mode,
      keyConfidence: Math.min(1, 4 * (best.correlation - second.correlation)),
      runnerUpKey: second.key,
      tuningCents: Math.round(100 * tuning),
      dominantNotes: chroma
        .map((weight, pitchClass) => ({ pitchClass, weight: weight / Math.max(...chroma) }))
        .sort((a, b) => b.weight - a.weight)
        .slice(0, 5),
    };
  }

  return { ...spectrogram, finish };
}
