import type { Key, Mode } from '@key-and-tempo/contract';

/** Twelve weights for each mode, from the tonic upwards. */
export type Profiles = Record<Mode, Float64Array>;

export const MODES = ['major', 'minor'] as const;
export const KEYS: Key[] = MODES.flatMap((mode) =>
  Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode })),
);

/** The values less their mean and scaled to unit length, and the length that they had. */
export function standardise(values: Float64Array): { unit: Float64Array; length: number } {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const centred = values.map((value) => value - mean);
  const length = Math.sqrt(centred.reduce((sum, value) => sum + value * value, 1e-18));
  return { unit: centred.map((value) => value / length), length };
}

/** Pearson's correlation of the chroma with each of `KEYS`. */
export function correlateWithKeys(chroma: Float64Array, profiles: Profiles): number[] {
  const { unit } = standardise(chroma);
  const units = {
    major: standardise(profiles.major).unit,
    minor: standardise(profiles.minor).unit,
  };
  return KEYS.map(({ tonic, mode }) =>
    units[mode].reduce((sum, weight, degree) => sum + weight * unit[(tonic + degree) % 12], 0),
  );
}
