import { errorBodySchema, STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';
import type { z } from 'zod';

import { reportUnexpected } from '../failures';
import { useIsOffline } from '../deviceState';
import { API_URL } from './address';
import { RequestFailure, type RequestFailureCode } from './RequestFailure';
import { resumeOnReturn } from './resumeOnReturn';
import { sendFile } from './sendFile';
import type { FileUpload, RawAnswer } from './transport';

/** Counts time without progress, since 200 MB can take longer than this to send. */
const STALL_LIMIT_MS = 60_000;

interface ApiObserver {
  onTokenRefused: (token: string) => void;
  onServerTime: (epochMs: number) => void;
}

let observer: ApiObserver | null = null;

export function observeApi(next: ApiObserver | null): void {
  observer = next;
}

export interface Caller {
  /** Each call names its token, so none can be sent as an account that signed in later. */
  token: string | null;
  signal?: AbortSignal;
  /** This call used the last of the client's allowance, which returns after `waitSec`. */
  onAllowanceSpent?: (waitSec: number) => void;
}

interface Call<Answer> extends Caller {
  path: string;
  schema: z.ZodType<Answer>;
}

export function authorization(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function requestJson<Answer>(
  call: Call<Answer> & { method: 'GET' | 'POST' | 'PUT' | 'DELETE'; body?: object },
): Promise<Answer> {
  const { method, body } = call;
  return exchange(call, async (signal) => {
    const response = await fetch(API_URL + call.path, {
      method,
      headers: {
        ...authorization(call.token),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal,
    });
    const header = (name: string): string | null => response.headers.get(name);
    return { status: response.status, body: await response.text(), header };
  });
}

export function uploadFile<Answer>(
  call: Call<Answer> &
    Pick<FileUpload, 'method' | 'audioPath' | 'mimeType' | 'fields' | 'onProgress'>,
): Promise<Answer> {
  const send = (signal: AbortSignal, noteProgress: () => void): Promise<RawAnswer> =>
    sendFile({
      ...call,
      url: API_URL + call.path,
      headers: authorization(call.token),
      signal,
      onProgress(fraction) {
        noteProgress();
        call.onProgress(fraction);
      },
    });
  return resumeOnReturn(call.signal, () => exchange(call, send));
}

/** Sends one request, and throws a `RequestFailure` for every way that it can fail. */
async function exchange<Answer>(
  call: Call<Answer>,
  send: (signal: AbortSignal, noteProgress: () => void) => Promise<RawAnswer>,
): Promise<Answer> {
  if (call.signal?.aborted) throw new RequestFailure('cancelled');
  const request = new AbortController();
  const abort = (): void => request.abort();
  let stallTimer = setTimeout(abort, STALL_LIMIT_MS);
  call.signal?.addEventListener('abort', abort);

  const answer = await send(request.signal, () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, STALL_LIMIT_MS);
  }).catch(() => null);
  clearTimeout(stallTimer);
  call.signal?.removeEventListener('abort', abort);

  if (call.signal?.aborted) throw new RequestFailure('cancelled');
  if (answer) return interpret(call, answer);
  if (request.signal.aborted) throw new RequestFailure('timeout');
  throw new RequestFailure(useIsOffline.getState() ? 'offline' : 'unreachable');
}

function interpret<Answer>(call: Call<Answer>, answer: RawAnswer): Answer {
  if (answer.header('x-ratelimit-remaining') === '0') {
    call.onAllowanceSpent?.(Number(answer.header('x-ratelimit-reset')) || 0);
  }
  const body = parseJson(answer.body);
  if (answer.status >= 300) {
    const code = errorBodySchema.safeParse(body).data?.errorCode ?? refusalByProxy(answer.status);
    if (call.token && code === 'unauthorized') observer?.onTokenRefused(call.token);
    throw new RequestFailure(code, Number(answer.header('retry-after')) || null);
  }
  // Not our server's answer: a Wi-Fi login, say.
  if (body === undefined) throw new RequestFailure('unreachable');
  const value = call.schema.safeParse(body);
  if (!value.success) {
    reportUnexpected(new TypeError('The server’s answer breaks the contract.'));
    throw new RequestFailure('internal');
  }
  const serverTime = Date.parse(answer.header('date') ?? '');
  if (serverTime) observer?.onServerTime(serverTime);
  return value.data;
}

/** A proxy refuses with a page of its own, so only its status says why. */
function refusalByProxy(status: number): RequestFailureCode {
  const codes = ['too_large', 'rate_limited'] as const;
  return codes.find((code) => STATUS_BY_ERROR_CODE[code] === status) ?? 'unreachable';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
