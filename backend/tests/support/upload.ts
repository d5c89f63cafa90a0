import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { type IncomingHttpHeaders, request } from 'node:http';
import { basename } from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { Analysis, ErrorBody, Timeline } from '@key-and-tempo/contract';

export interface UploadOptions {
  /** The part's file name. It defaults to the path's. */
  name?: string;
  /** `null` leaves the part without a type. */
  mimeType?: string | null;
  /** Replace the default fields; `undefined` leaves one out. */
  fields?: Record<string, string | undefined>;
  fieldsLast?: boolean;
  token?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadAnswer {
  status: number;
  headers: IncomingHttpHeaders;
  body: Analysis & { timeline: Timeline | null } & Partial<ErrorBody>;
  totalMs: number;
  afterLastByteMs: number;
}

/**
 * Sends `POST /analyses` as phones do: streamed, and reading the answer only after the last byte.
 * `content` is a path, bytes, or chunks, which go without a Content-Length.
 */
export async function upload(
  address: string,
  content: string | Buffer | AsyncIterable<Buffer>,
  options: UploadOptions = {},
): Promise<UploadAnswer> {
  const isPath = typeof content === 'string';
  const { name = isPath ? basename(content) : 'song.mp3', token, signal } = options;
  const { mimeType = 'application/octet-stream', fieldsLast = false } = options;
  const boundary = randomUUID();
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fields = Object.entries({
    id: randomUUID(),
    title: 'Song',
    sourceType: 'upload',
    ...options.fields,
  })
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => `${partStart}"${field}"\r\n\r\n${value}\r\n`)
    .join('');
  const type = mimeType ? `Content-Type: ${mimeType}\r\n` : '';
  const filePart = `${partStart}"file"; filename="${name}"\r\n${type}\r\n`;
  const head = Buffer.from(fieldsLast ? filePart : fields + filePart);
  const tail = Buffer.from(`\r\n${fieldsLast ? fields : ''}--${boundary}--\r\n`);
  const size = isPath ? statSync(content).size : Buffer.isBuffer(content) ? content.length : null;

  async function* body(): AsyncGenerator<Buffer> {
    yield head;
    if (Buffer.isBuffer(content)) yield content;
    else yield* isPath ? createReadStream(content, { highWaterMark: 1024 ** 2 }) : content;
    yield tail;
  }

  const startedAt = performance.now();
  const call = request(`${address}/analyses`, {
    method: 'POST',
    signal,
    agent: false,
    headers: {
      'content-type': `multipart/form-data; boundary=${boundary}`,
      ...(size !== null && { 'content-length': head.length + size + tail.length }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...options.headers,
    },
  });
  const answered = new Promise<Pick<UploadAnswer, 'status' | 'headers' | 'body'>>(
    (resolve, reject) => {
      call.on('error', reject).on('response', (response) => {
        const { statusCode: status = 0, headers } = response;
        json(response).then(
          (parsed) => resolve({ status, headers, body: parsed as UploadAnswer['body'] }),
          reject,
        );
      });
    },
  );
  const sent = pipeline(body, call).then(() => performance.now());
  const [answer, sentAt] = await Promise.all([answered, sent]);
  const now = performance.now();
  return { ...answer, totalMs: now - startedAt, afterLastByteMs: now - sentAt };
}
