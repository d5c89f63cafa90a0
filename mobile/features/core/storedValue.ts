import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;

export type ValueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;

export interface StoredValue<Value> {
  /** Null when there is none, or none that this version can read. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
}

/** One small value under one key, stored with its format version. */
export function storedValue<Value>(
  storage: ValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const text = await storage.getItem(key);
      if (!text) return null;
      try {
        const stored = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
        return stored.parse(JSON.parse(text)).value;
      } catch {
        return null;
      }
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    erase: () => storage.removeItem(key),
  };
}
