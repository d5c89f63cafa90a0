import type { Profiles } from './correlation';
import type { Weighting } from './weighting';

/** Every fitted number. scripts/fit/key/main.ts writes them to model.json. */
export interface KeyModel extends Profiles {
  /** Fitted from different seeds, so that their chance errors average out. */
  networks: Weighting[];
  /** One weight for each of `claritySigns`. */
  clarity: Float64Array;
}

type Stored<Arrays> = Record<keyof Arrays, number[]>;
export type StoredKeyModel = Stored<Omit<KeyModel, 'networks'>> & { networks: Stored<Weighting>[] };

function toTypedArrays<Name extends string>(stored: Record<Name, number[]>) {
  const entries = Object.entries<number[]>(stored).map(([name, values]) => [
    name,
    Float64Array.from(values),
  ]);
  return Object.fromEntries(entries) as Record<Name, Float64Array>;
}

export function readKeyModel({ networks, ...others }: StoredKeyModel): KeyModel {
  return { ...toTypedArrays(others), networks: networks.map(toTypedArrays) };
}
