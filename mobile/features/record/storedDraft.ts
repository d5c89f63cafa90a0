import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const KEY_PREFIX = 'draft:';
const FORMAT_VERSION = 1;

const takeSchema = z.object({
  id: z.string(),
  /** Relative to the document folder. */
  path: z.string(),
  /** Null from the start of a take until it is saved, so that a kill leaves a trace. */
  durationSec: z.number().nonnegative().nullable(),
  createdAt: z.iso.datetime(),
});
const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), draft: takeSchema });

export type StoredTake = z.infer<typeof takeSchema>;
export type Draft = StoredTake & { durationSec: number };

export function storeTake(draft: StoredTake): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, draft });
  return AsyncStorage.setItem(KEY_PREFIX + draft.id, text);
}

export function forgetTake(id: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + id);
}

/** A value that this version cannot read is skipped, and stays in storage untouched. */
export async function readTakes(): Promise<StoredTake[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => {
    try {
      return [storedSchema.parse(JSON.parse(text ?? '')).draft];
    } catch {
      return [];
    }
  });
}
