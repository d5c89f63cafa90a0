import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { type Analysis, errorBodySchema, STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';

import { upload, type UploadOptions } from './upload';

export const newEmail = () => `${randomUUID()}@example.com`;

/** A client of the API, as a guest or with a token. */
export function apiClient(address: string, token?: string) {
  const send = (path: string, init: RequestInit = {}) =>
    fetch(address + path, {
      ...init,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
    });

  async function call(method: string, path: string, body?: unknown) {
    const headers = { 'content-type': 'application/json' };
    const response = await send(path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return {
    send,
    call,
    put: (record: Analysis) => call('PUT', `/analyses/${record.id}`, record),
    remove: (id: string) => call('DELETE', `/analyses/${id}`),
    list: async (since = '') => (await call('GET', `/analyses?since=${since}`)).body,
    upload: (content: Parameters<typeof upload>[1], options?: UploadOptions) =>
      upload(address, content, { token, ...options }),
  };
}

export async function signIn(
  address: string,
  email: string,
  readCode: (email: string) => string | Promise<string>,
) {
  const guest = apiClient(address);
  assert.equal((await guest.call('POST', '/auth/code', { email })).status, 200);
  const code = await readCode(email);
  const { status, body } = await guest.call('POST', '/auth/verify', { email, code });
  assert.equal(status, 200);
  return { ...apiClient(address, body.idToken), userId: body.userId, token: body.idToken };
}

export function assertRefused(
  answer: { status: number; body: unknown },
  errorCode: keyof typeof STATUS_BY_ERROR_CODE,
) {
  assert.equal(errorBodySchema.safeParse(answer.body).data?.errorCode, errorCode);
  assert.equal(answer.status, STATUS_BY_ERROR_CODE[errorCode]);
}

/** A finished row as a device holds it. */
export function deviceRecord(changes: Partial<Analysis> = {}): Analysis {
  return {
    id: randomUUID(),
    ownerId: null,
    title: 'Song',
    transposeSemitones: 0,
    keyOverride: null,
    bpmOverride: null,
    sourceType: 'upload',
    fileName: 'song.mp3',
    format: 'mp3',
    sizeBytes: 1000,
    durationSec: 30,
    analyzedSec: 30,
    localAudioPath: 'audio/song.mp3',
    remoteAudioPath: null,
    keyTonic: 9,
    keyMode: 'minor',
    keyConfidence: 0.8,
    runnerUpKey: { tonic: 0, mode: 'major' },
    tuningCents: 0,
    dominantNotes: [{ pitchClass: 9, weight: 1 }],
    bpm: 120,
    status: 'done',
    errorCode: null,
    createdAt: '2024-01-01T00:00:00.000Z',
    updatedAt: '2024-01-01T00:00:00.000Z',
    changedAt: null,
    syncState: 'local',
    ...changes,
  };
}
