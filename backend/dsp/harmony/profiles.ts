import type { Key } from '@key-and-tempo/contract';

import { meanOf, sumOf } from '../numbers';
import { KEYS } from './classes';

/** From the tonic up: the tonic, the rest of its triad, the rest of the scale, and other notes. */
const PROFILES = {
  major: [6, 0, 1, 0, 3, 1, 0, 3, 0, 1, 0, 1],
  minor: [6, 0, 1, 3, 0, 1, 0, 3, 1, 0, 1, 0],
};

/** The values less their mean, scaled to a length of 1. */
function standardize(values: number[]): number[] {
  const mean = meanOf(values);
  const length = Math.hypot(...values.map((value) => value - mean)) || 1;
  return values.map((value) => (value - mean) / length);
}

const dot = (a: number[], b: number[]): number => sumOf(a.map((value, index) => value * b[index]));

const KEY_PROFILES = KEYS.map(({ tonic, mode }) =>
  standardize(
    PROFILES[mode].map((_, pitchClass, profile) => profile[(pitchClass - tonic + 12) % 12]),
  ),
);

/** The model's chroma vector: the weight that each pitch class is expected to have in the key. */
export function toChroma(keyChances: Float32Array): number[] {
  return Array.from({ length: 12 }, (_, pitchClass) =>
    sumOf(KEY_PROFILES.map((profile, key) => keyChances[key] * profile[pitchClass])),
  );
}

export interface KeyMatch {
  key: Key;
  runnerUp: Key;
  /** The gap between their correlations, as a share of the widest that these two keys can have. */
  gap: number;
}

/** Correlates the chroma vector with the major and the minor profile on each tonic. */
export function matchProfiles(chroma: number[]): KeyMatch {
  const unit = standardize(chroma);
  const [best, second] = KEY_PROFILES.map((profile, index) => ({
    profile,
    index,
    correlation: dot(profile, unit),
  })).sort((a, b) => b.correlation - a.correlation);
  const gap = (best.correlation - second.correlation) / (1 - dot(best.profile, second.profile));
  return { key: KEYS[best.index], runnerUp: KEYS[second.index], gap: Math.min(1, gap) };
}
