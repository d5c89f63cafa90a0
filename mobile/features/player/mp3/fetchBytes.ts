import type { OpenAudio } from '@/features/core/files/types';

/** The whole audio at an address, or its first `length` bytes. */
export async function fetchBytes(
  { uri, headers }: OpenAudio['source'],
  signal: AbortSignal,
  length?: number,
): Promise<Uint8Array> {
  const range = length ? { Range: `bytes=0-${length - 1}` } : undefined;
  const response = await fetch(uri, { headers: { ...headers, ...range }, signal });
  if (!response.ok) throw new Error(`The audio was refused with status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
