import { seededRandom } from '../../backend/tests/audio/synth';

export interface Chance {
  between(low: number, high: number): number;
  /** A whole number from 0 up to, but without, `count`. */
  below(count: number): number;
  happens(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

export function createChance(seed: number): Chance {
  // Neighbouring seeds would otherwise start with nearly the same number.
  const random = seededRandom(Math.imul(seed ^ (seed >>> 3), 0x9e3779b1) ^ (seed << 13));
  const below = (count: number): number => Math.floor(random() * count);
  return {
    between: (low, high) => low + random() * (high - low),
    below,
    happens: (probability) => random() < probability,
    pick: (items) => items[below(items.length)],
  };
}
