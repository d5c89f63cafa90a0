import type { Key } from '@key-and-tempo/contract';

import { meanOf, sumOf } from '../numbers';
import { KEYS } from './classes';

/**
 * From the tonic up. A key is about equally like its relative, its parallel and its neighbors, so
 * that the music picks the runner-up.
 */
const PROFILES = {
  major: [9, 0, 3, 0, 4, 3, 0, 4, 0, 3, 0, 3],
  minor: [9, 0, 3, 4, 0, 3, 0, 4, 3, 0, 3, 0],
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

/** The model's chroma vector: the weight that each pitch class has in the likely keys. */
export function toChroma(keyChances: Float32Array): number[] {
  // Squared, so that many unlikely keys cannot together outweigh the likeliest.
  const greatest = Math.max(...keyChances);
  const weights = keyChances.map((chance) => chance ** 2 / greatest);
  return Array.from({ length: 12 }, (_, pitchClass) =>
    sumOf(KEY_PROFILES.map((profile, key) => weights[key] * profile[pitchClass])),
  );
}

export interface KeyMatch {
  key: Key;
  runnerUp: Key;
  /** The gap between their correlations, normalized to run from 0 to 1. */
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
  // Like keys can never be far apart, and a correlation hides how flat a doubtful vector is.
  const scale = dot(chroma, unit) / (1 - dot(best.profile, second.profile));
  const gap = scale * (best.correlation - second.correlation);
  return { key: KEYS[best.index], runnerUp: KEYS[second.index], gap: Math.min(1, gap) };
}
