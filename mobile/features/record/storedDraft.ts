import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { decodeValue, encodeValue, readValues } from '@/features/core/storedValue';

const KEY_PREFIX = 'draft:';

const takeSchema = z.object({
  id: z.string(),
  /** Relative to the document folder. */
  path: z.string(),
  /** Null from the start of a take until it is saved, so that a kill leaves a trace. */
  durationSec: z.number().nonnegative().nullable(),
  createdAt: z.iso.datetime(),
  title: z.string().optional(),
  /** A guest's take has none. */
  ownerId: z.string().optional(),
});

export type StoredTake = z.infer<typeof takeSchema>;
export type Draft = StoredTake & { durationSec: number };

export function storeTake(take: StoredTake): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + take.id, encodeValue(take));
}

export function forgetTake(id: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + id);
}

/** Every account's. */
export function readTakes(): Promise<StoredTake[]> {
  return readValues(AsyncStorage, KEY_PREFIX, (text) => decodeValue(text, takeSchema));
}
