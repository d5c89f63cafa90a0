import type { OpenAudio } from '../files/types';
import { API_URL } from './address';
import { authorization } from './client';

/** The phone's player streams the address itself, with Range requests. */
export async function openRemoteAudio(
  path: string,
  token: string,
  _signal: AbortSignal,
): Promise<OpenAudio> {
  return { source: { uri: API_URL + path, headers: authorization(token) } };
}
