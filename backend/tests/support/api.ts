import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import {
  type Analysis,
  ANALYZER_VERSION,
  errorBodySchema,
  STATUS_BY_ERROR_CODE,
  type Timeline,
} from '@key-and-tempo/contract';

import { upload, type UploadOptions } from './upload';

export const newEmail = () => `${randomUUID()}@example.com`;

const answerOf = async (response: Response) => ({
  status: response.status,
  headers: response.headers,
  body: JSON.parse(await response.text()),
});

/** A client of the API, as a guest or with a token. `network` counts behind a trusted proxy. */
export function apiClient(address: string, token?: string, network?: string) {
  const origin: Record<string, string> = network ? { 'x-forwarded-for': network } : {};
  const send = (path: string, init: RequestInit = {}) =>
    fetch(address + path, {
      ...init,
      headers: { ...origin, ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
    });

  async function call(method: string, path: string, body?: unknown) {
    const headers = { 'content-type': 'application/json' };
    const response = await send(path, { method, headers, body: JSON.stringify(body) });
    return answerOf(response);
  }

  return {
    send,
    call,
    put: (record: Analysis) => call('PUT', `/analyses/${record.id}`, record),
    remove: (id: string) => call('DELETE', `/analyses/${id}`),
    putAudio: (id: string, body: RequestInit['body']) =>
      send(`/analyses/${id}/audio`, { method: 'PUT', body, duplex: 'half' }).then(answerOf),
    audio: async (id: string) =>
      Buffer.from(await (await send(`/analyses/${id}/audio`)).arrayBuffer()),
    check: async (...ids: string[]) => (await call('POST', '/analyses/check', { ids })).body,
    hasLost: async (...changedAt: string[]) =>
      (await call('POST', '/analyses/check-changes', { changedAt })).body.lost,
    list: async (since = '') => (await call('GET', `/analyses?since=${since}`)).body,
    upload: (content: Parameters<typeof upload>[1], options?: UploadOptions) =>
      upload(address, content, { token, headers: origin, ...options }),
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
    capoFret: null,
    editedAt: {},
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
    analyzerVersion: ANALYZER_VERSION,
    hasTimeline: false,
    status: 'done',
    errorCode: null,
    createdAt: '2024-01-01T00:00:00.000Z',
    updatedAt: '2024-01-01T00:00:00.000Z',
    changedAt: null,
    syncState: 'local',
    ...changes,
  };
}

/** The record in an upload's answer, as lists have it. */
export function recordIn<Answer extends object>(answer: Answer): Answer {
  return Object.fromEntries(
    Object.entries(answer).filter(([name]) => name !== 'timeline'),
  ) as Answer;
}

/** A song's timeline at 120 BPM, with a chord to the bar. */
export function sampleTimeline(seconds = 30): Timeline {
  return {
    beats: Array.from({ length: 2 * seconds }, (_, beat) => ({
      sec: beat / 2,
      inBar: (beat % 4) + 1,
    })),
    chords: Array.from({ length: seconds / 2 }, (_, bar) => ({
      startSec: 2 * bar,
      endSec: 2 * bar + 2,
      root: [9, 2, 4][bar % 3],
      quality: 'min',
    })),
    keys: [{ startSec: 0, endSec: seconds, tonic: 9, mode: 'minor' }],
    waveform: Array.from({ length: 200 }, (_, index) => ((index * 37) % 100) / 100),
  };
}
