import type { Profiles } from './correlation';
import type { Form } from './loops';
import type { Weighting } from './weighting';

/** Every fitted number. scripts/fit/key/main.ts writes them to model.json. */
export interface KeyModel extends Record<Form, Profiles> {
  /** Fitted from different seeds, so that their chance errors average out. */
  networks: Weighting[];
  /** One weight for each of `claritySigns`. */
  clarity: Float64Array;
}

type Stored<Arrays> = Record<keyof Arrays, number[]>;

export interface StoredKeyModel extends Record<Form, Stored<Profiles>> {
  networks: Stored<Weighting>[];
  clarity: number[];
}

function toTypedArrays<Name extends string>(stored: Record<Name, number[]>) {
  const entries = Object.entries<number[]>(stored).map(([name, values]) => [
    name,
    Float64Array.from(values),
  ]);
  return Object.fromEntries(entries) as Record<Name, Float64Array>;
}

export function readKeyModel({ song, loop, networks, clarity }: StoredKeyModel): KeyModel {
  return {
    song: toTypedArrays(song),
    loop: toTypedArrays(loop),
    networks: networks.map(toTypedArrays),
    clarity: Float64Array.from(clarity),
  };
}
