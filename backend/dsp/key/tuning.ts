import { type PeakFrame, PITCH_AT, POSITION_COUNT } from './peaks';

/** Below A2, kick drums abound and a bin is too wide to tell cents. */
export const LOWEST_CLEAR_PITCH = 45;
const COSINE_AT = PITCH_AT.map((pitch) => Math.cos(2 * Math.PI * pitch));
const SINE_AT = PITCH_AT.map((pitch) => Math.sin(2 * Math.PI * pitch));

export interface Tuning {
  /** From A4 = 440 Hz, -0.5 to 0.5. */
  semitones: number;
  /** 1 if all peaks lie on that grid of semitones, and near 0 if they lie anywhere. */
  agreement: number;
}

/** The circular mean of the peaks' offsets from equal temperament. */
export function estimateTuning(frames: PeakFrame[]): Tuning {
  const votes = new Float64Array(POSITION_COUNT);
  for (const { positions, weights, prominences } of frames) {
    for (let peak = 0; peak < positions.length; peak++) {
      votes[positions[peak]] += weights[peak] * (1 - 1 / prominences[peak]) ** 2;
    }
  }
  let [x, y, total] = [0, 0, Number.MIN_VALUE];
  for (let position = 0; position < POSITION_COUNT; position++) {
    if (PITCH_AT[position] < LOWEST_CLEAR_PITCH) continue;
    x += votes[position] * COSINE_AT[position];
    y += votes[position] * SINE_AT[position];
    total += votes[position];
  }
  return { semitones: Math.atan2(y, x) / (2 * Math.PI), agreement: Math.hypot(x, y) / total };
}
