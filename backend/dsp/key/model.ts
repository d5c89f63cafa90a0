import type { Profiles } from './correlation';
import type { Weighting } from './weighting';

/** Every fitted number. scripts/fit/key/main.ts writes them to model.json. */
export interface KeyModel extends Weighting, Profiles {
  /** One weight for each of `claritySigns`. */
  clarity: Float64Array;
}

export function readKeyModel(stored: Record<keyof KeyModel, number[]>): KeyModel {
  const entries = Object.entries(stored).map(([name, values]) => [name, Float64Array.from(values)]);
  return Object.fromEntries(entries) as KeyModel;
}
