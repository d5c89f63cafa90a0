import { randomBytes } from 'node:crypto';
import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where accounts' audio is kept. What a key holds never changes. */
export interface AudioStore {
  /** Resolves once the content would survive a power cut. A failure may leave a part of it. */
  put(key: string, content: Readable, sizeBytes: number): Promise<void>;
  /** Null if there is no such key. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  size(key: string): Promise<number | null>;
  /** A key that is not there counts as deleted. */
  delete(keys: string[]): Promise<void>;
  /** One account's keys, or everyone's. */
  keys(ownerId?: string): AsyncIterable<string>;
  /** Rejects if the store cannot be reached. */
  check(): Promise<void>;
}

/** Each upload has a key of its own, so that two of one id cannot overwrite or erase each other. */
export const newAudioKey = (ownerId: string, id: string): string =>
  `${ownerId}/${id}.${randomBytes(6).toString('hex')}`;

/**
 * Keys of the first format end with the id. Whatever else lies in a folder or bucket is not ours
 * to list, and so never to delete.
 */
export const AUDIO_KEY = /^[\da-f-]{36}\/[\da-f-]{36}(\.[\da-f]+)?$/;

export function partsOfKey(key: string): { ownerId: string; id: string } {
  const [ownerId, id] = key.split(/[/.]/);
  return { ownerId, id };
}

/** Copies a key unless the target has it whole. Resolves to false if neither has it. */
export async function copyAudio(key: string, from: AudioStore, to: AudioStore): Promise<boolean> {
  const [size, sizeThere] = await Promise.all([from.size(key), to.size(key)]);
  const content = size !== sizeThere && (await from.read(key));
  if (!content || size === null) return sizeThere !== null;
  await to.put(key, content, size);
  return true;
}
