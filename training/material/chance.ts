import { createHash } from 'node:crypto';

export interface Chance {
  between(low: number, high: number): number;
  /** A whole number from 0 up to, but without, `count`. */
  below(count: number): number;
  happens(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same draws for the same `seed`, and unrelated ones for any other. */
export function createChance(seed: string): Chance {
  let state = createHash('sha256').update(seed).digest().readUInt32LE() || 1;
  function random(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }
  const below = (count: number): number => Math.floor(random() * count);
  return {
    between: (low, high) => low + random() * (high - low),
    below,
    happens: (probability) => random() < probability,
    pick: (items) => items[below(items.length)],
  };
}
