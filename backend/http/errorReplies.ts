import { type ErrorBody, errorBodySchema, STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { CodedError, systemCode } from '../core/errors';

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL_CODES = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);
const RANGE_NOT_SATISFIABLE = 416;

export function answersWith<Schema>(body: Schema): {
  200: Schema;
  default: typeof errorBodySchema;
} {
  return { 200: body, default: errorBodySchema };
}

function toCodedError(error: FastifyError): CodedError {
  if (error instanceof CodedError) return error;
  if (DISK_FULL_CODES.has(systemCode(error) ?? '')) {
    const message = 'The server’s storage is full. Try again later.';
    return new CodedError('storage_full', message, { cause: error });
  }
  if ((error.statusCode ?? 500) < 500) return new CodedError('bad_request', error.message);
  return new CodedError('internal', 'Something went wrong on the server.', { cause: error });
}

/** Gives every failure the contract's shape, and logs those that the operator must hear of. */
export function replyWithError(
  error: FastifyError | CodedError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { errorCode, message, retryAfterSec, cause } = toCodedError(error as FastifyError);
  if (cause) request.log.error({ err: cause }, `${request.method} ${request.routeOptions.url}`);
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  if (errorCode === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  // A player that asked for bytes past the end acts on this status and its Content-Range.
  const { statusCode, headers = {} } = error as { statusCode?: number; headers?: object };
  const isBadRange = statusCode === RANGE_NOT_SATISFIABLE;
  if (isBadRange) reply.headers(headers);
  reply
    .code(isBadRange ? statusCode : STATUS_BY_ERROR_CODE[errorCode])
    .type('application/json')
    .send({ errorCode, message } satisfies ErrorBody);
}
