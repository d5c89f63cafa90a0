import { Transform } from 'node:stream';

import {
  analysisSchema,
  checkAudioFile,
  type FileRefusal,
  MAX_FILE_BYTES,
  refuseFile,
  titleSchema,
} from '@key-and-tempo/contract';
import type { FastifyRequest } from 'fastify';

import { CodedError } from '../../core/errors';
import { parseRequest } from '../../http/errorReplies';
import type { TempFile } from '../../services/uploadFolder';
import type { Upload } from './analyzeUseCases';

export const uploadFieldsSchema = analysisSchema
  .pick({ id: true, title: true, sourceType: true, fileName: true })
  .extend({ title: titleSchema })
  .partial({ fileName: true });

const FORM_OPTIONS = {
  isPartAFile: (fieldName?: string) => fieldName === 'file',
  limits: { fileSize: MAX_FILE_BYTES, fieldSize: 8192, parts: 32 },
};
/** The largest file, with ample room for the fields. */
const LARGEST_FORM_BYTES = MAX_FILE_BYTES + 1024 ** 2;
/** What the parser reports for a part that has no type. */
const UNSTATED_MIME_TYPE = 'text/plain';

const refusal = ({ errorCode, headline, detail }: FileRefusal): CodedError =>
  new CodedError(errorCode, `${headline}. ${detail}`);

const malformed = (): CodedError =>
  new CodedError('bad_request', 'Send multipart/form-data with one part named “file”.');

export const cancelled = (): CodedError =>
  new CodedError('bad_request', 'The upload was cancelled.');

async function readForm(request: FastifyRequest, target: TempFile) {
  const fields = new Map<string, unknown>();
  let file: { name: string; mimeType: string; sizeBytes: number } | undefined;
  for await (const part of request.parts(FORM_OPTIONS)) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    if (file) throw malformed();
    const name = part.filename ?? '';
    const tooLarge = () => refusal(refuseFile('too_large', String(fields.get('fileName') || name)));
    // At its limit the parser would silently cut the file off and read on.
    if (part.file.truncated || Number(request.headers['content-length']) > LARGEST_FORM_BYTES) {
      throw tooLarge();
    }
    part.file.on('limit', () => part.file.destroy(tooLarge()));
    file = { name, mimeType: part.mimetype, sizeBytes: await target.write(part.file) };
  }
  if (!file) throw malformed();
  return { fields: Object.fromEntries(fields), file };
}

async function readBytes({ raw, headers }: FastifyRequest, target: TempFile): Promise<number> {
  const tooLarge = () => refusal(refuseFile('too_large', 'The audio'));
  if (Number(headers['content-length']) > MAX_FILE_BYTES) throw tooLarge();
  let received = 0;
  const limited = new Transform({
    transform: (chunk: Buffer, _encoding, done) =>
      done((received += chunk.length) > MAX_FILE_BYTES ? tooLarge() : null, chunk),
  });
  // A pipeline would destroy the request on a refusal, and the answer with it.
  raw.on('error', (error) => limited.destroy(error));
  return target.write(raw.pipe(limited));
}

/** Runs `read`, and blames the client for any failure that is not the disk's. */
async function receive<Result>(request: FastifyRequest, read: () => Promise<Result>) {
  // A reader would wait for ever on a request that has already closed.
  if (request.raw.destroyed) throw cancelled();
  return read().catch((error: unknown) => {
    const isOurs = error instanceof CodedError || (error as NodeJS.ErrnoException).syscall;
    throw isOurs ? error : malformed();
  });
}

/** Streams the file part to `target`, then checks it and the fields, which come in any order. */
export async function receiveUpload(request: FastifyRequest, target: TempFile): Promise<Upload> {
  const { fields, file } = await receive(request, () => readForm(request, target));
  const { id, ...named } = parseRequest(uploadFieldsSchema.required(), {
    ...fields,
    fileName: fields.fileName || file.name,
  });
  const mimeType = file.mimeType === UNSTATED_MIME_TYPE ? null : file.mimeType;
  const check = checkAudioFile({ name: named.fileName, mimeType });
  if (!check.ok) throw refusal(check);
  return { id, facts: { ...named, format: check.format, sizeBytes: file.sizeBytes }, file: target };
}

/** Streams the body, or a form's file part, to `target`, and resolves to its size. */
export async function receiveAudio(request: FastifyRequest, target: TempFile): Promise<number> {
  const sizeBytes = await receive(request, async () =>
    request.isMultipart()
      ? (await readForm(request, target)).file.sizeBytes
      : readBytes(request, target),
  );
  if (sizeBytes === 0) throw new CodedError('bad_request', 'The audio is empty.');
  return sizeBytes;
}
