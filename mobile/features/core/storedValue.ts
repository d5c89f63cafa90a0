import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { inBatches } from './tasks';

const FORMAT_VERSION = 2;
/** On a phone, `multiGet` takes time in the square of its number of keys. */
const KEYS_PER_READ = 250;

export type ValueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;

/** By format version, what makes the next version's value of it. Without one it is unchanged. */
export type Upgrades = Partial<Record<number, (value: unknown) => unknown>>;

// Compiled, because every row passes through it at start-up.
const envelopeSchema = z.compile(
  z.object({
    version: z.int().min(1).max(FORMAT_VERSION),
    value: z.unknown().optional(),
    // Format 1 had these names for an analysis and a take.
    row: z.unknown().optional(),
    draft: z.unknown().optional(),
  }),
);

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/**
 * The one way in for all that the app stores. An older value is upgraded as it is read, so a full
 * disk or a kill cannot leave a store half migrated. Null for one that is damaged or from a later
 * release, which stays in storage untouched.
 */
export function decodeValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
  upgrades: Upgrades = {},
): Value | null {
  if (!text) return null;
  try {
    const stored = envelopeSchema.parse(JSON.parse(text));
    let value = stored.value ?? stored.row ?? stored.draft;
    for (let { version } = stored; version < FORMAT_VERSION; version++) {
      const upgrade = upgrades[version];
      if (upgrade) value = upgrade(value);
    }
    return schema.parse(value);
  } catch {
    return null;
  }
}

export interface StoredValue<Value> {
  /** Null when there is none, or none that this version can read. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
}

/** One small value under one key. */
export function storedValue<Value>(
  storage: ValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  upgrades?: Upgrades,
): StoredValue<Value> {
  return {
    read: async () => decodeValue(await storage.getItem(key), schema, upgrades),
    write: (value) => storage.setItem(key, encodeValue(value)),
    erase: () => storage.removeItem(key),
  };
}

/** Every readable value whose key starts with `prefix`. */
export async function readValues<Value>(
  storage: Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet'>,
  prefix: string,
  decode: (text: string | null) => Value | null,
): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const values: Value[] = [];
  for (const batch of inBatches(keys, KEYS_PER_READ)) {
    for (const [, text] of await storage.multiGet(batch)) {
      const value = decode(text);
      if (value !== null) values.push(value);
    }
  }
  return values;
}
