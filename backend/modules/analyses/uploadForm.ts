import {
  analysisSchema,
  checkAudioFile,
  type FileRefusal,
  MAX_FILE_BYTES,
  refuseFile,
} from '@key-and-tempo/contract';
import type { FastifyRequest } from 'fastify';

import { CodedError } from '../../core/errors';
import type { TempFile } from '../../services/uploadFolder';
import type { Upload } from './analyseUseCases';

export const uploadFieldsSchema = analysisSchema
  .pick({ id: true, title: true, sourceType: true, fileName: true })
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

/** Streams the file part to `target`, then checks it and the fields, which come in any order. */
export async function receiveUpload(request: FastifyRequest, target: TempFile): Promise<Upload> {
  const { fields, file } = await readForm(request, target).catch((error: unknown) => {
    const isOurs = error instanceof CodedError || (error as NodeJS.ErrnoException).syscall;
    throw isOurs ? error : malformed();
  });
  const parsed = uploadFieldsSchema
    .required()
    .safeParse({ ...fields, fileName: fields.fileName || file.name });
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new CodedError('bad_request', `${path.join('.')}: ${message}`);
  }
  const mimeType = file.mimeType === UNSTATED_MIME_TYPE ? null : file.mimeType;
  const check = checkAudioFile({ name: parsed.data.fileName, mimeType });
  if (!check.ok) throw refusal(check);
  const { format } = check;
  return { ...parsed.data, format, sizeBytes: file.sizeBytes, path: await target.nameAs(format) };
}
