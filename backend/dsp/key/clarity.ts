import type { Chromagram } from './chromagram';
import { PITCH_AT, type PeakFrame, POSITION_COUNT } from './peaks';
import { LOWEST_CLEAR_PITCH } from './tuning';

const CLEAR_PROMINENCE = 3;
const STRONG_PROMINENCE = 4;
/** A partial is held if it stays within a quarter of a bin for three frames. */
const HELD = { positions: 2, frames: 3 };

/** Per frame, the clear partials and those that are held; and the share of weight in strong ones. */
function countPartials(frames: PeakFrame[]) {
  const lastHeardIn = new Int32Array(POSITION_COUNT + HELD.positions).fill(-2);
  const heardFor = new Int32Array(lastHeardIn.length);
  let [clear, held, strongWeight, allWeight] = [0, 0, 0, Number.MIN_VALUE];
  for (let frame = 0; frame < frames.length; frame++) {
    const { positions, weights, prominences } = frames[frame];
    for (let peak = 0; peak < positions.length; peak++) {
      const position = positions[peak];
      if (PITCH_AT[position] < LOWEST_CLEAR_PITCH) continue;
      allWeight += weights[peak];
      if (prominences[peak] < CLEAR_PROMINENCE) continue;
      if (prominences[peak] > STRONG_PROMINENCE) strongWeight += weights[peak];
      let age = 0;
      for (let near = position - HELD.positions; near <= position + HELD.positions; near++) {
        if (lastHeardIn[near] === frame - 1) age = Math.max(age, heardFor[near]);
      }
      lastHeardIn[position] = frame;
      heardFor[position] = age + 1;
      clear++;
      if (age + 1 >= HELD.frames) held++;
    }
  }
  return {
    clear: clear / frames.length,
    held: held / frames.length,
    strongShare: strongWeight / allWeight,
  };
}

/** From 0 to 1: how far the levels lean to one side of the circle of fifths, as a key's notes do. */
function measureLean(chroma: Float64Array): number {
  let [x, y, total] = [0, 0, 0];
  chroma.forEach((level, pitchClass) => {
    const angle = (2 * Math.PI * 7 * pitchClass) / 12;
    x += level * Math.cos(angle);
    y += level * Math.sin(angle);
    total += level;
  });
  return Math.hypot(x, y) / total;
}

/** How the chroma is shaped in each step, and how it changes from step to step. */
function describeHarmony(full: Float32Array) {
  const mean = new Float64Array(12);
  for (let at = 0; at < full.length; at++) mean[at % 12] += (12 * full[at]) / full.length;
  let [covariance, variance, levelSum, strongestSum] = [0, 0, 0, 0];
  for (let start = 0; start < full.length; start += 12) {
    let [shift, squares, strongest] = [0, 0, 0];
    for (let at = start; at < start + 12; at++) {
      const departure = full[at] - mean[at - start];
      if (start > 0) covariance += departure * (full[at - 12] - mean[at - start]);
      shift += departure;
      squares += departure * departure;
      levelSum += full[at];
      strongest = Math.max(strongest, full[at]);
    }
    variance += squares - (shift * shift) / 12;
    strongestSum += strongest;
  }
  return {
    lean: measureLean(mean),
    variety: variance / full.length,
    // A chord's departure from the mean carries into the next step, and a syllable's does not.
    persistence: Math.max(0, covariance / full.length),
    sharpness: 1 - levelSum / 12 / strongestSum,
  };
}

/** What tells pitched music from noise, drums and speech. The first is a constant. */
export function measureClaritySigns(
  frames: PeakFrame[],
  tuningAgreement: number,
  chromagram: Chromagram,
): number[] {
  const { clear, held, strongShare } = countPartials(frames);
  const { lean, variety, persistence, sharpness } = describeHarmony(chromagram.full);
  // The offsets keep the logarithms of small values in bounds.
  const signs = [
    tuningAgreement + 0.03,
    persistence + 0.0005,
    clear + 0.1,
    held + 0.1,
    strongShare + 0.02,
    variety + 0.001,
    sharpness + 0.001,
  ];
  return [1, lean, ...signs.map(Math.log)];
}

/** The log odds that the audio is pitched music. */
export function clarityOf(signs: number[], weights: ArrayLike<number>): number {
  return signs.reduce((sum, sign, index) => sum + sign * weights[index], 0);
}
