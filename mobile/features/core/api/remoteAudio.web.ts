import { openBlob } from '../files/blobStore.web';
import type { OpenAudio } from '../files/types';
import { API_URL } from './address';
import { authorization } from './client';

/** A browser's audio element cannot send the token, so the file is fetched first. */
export async function openRemoteAudio(
  path: string,
  token: string,
  signal: AbortSignal,
): Promise<OpenAudio> {
  const response = await fetch(API_URL + path, { headers: authorization(token), signal });
  if (!response.ok) throw new Error(`The audio was refused with status ${response.status}.`);
  return openBlob(await response.blob());
}
