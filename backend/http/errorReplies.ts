import { type ErrorBody, errorBodySchema, STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { CodedError, isDiskFull, serverBusy, systemCode } from '../core/errors';

/** PostgreSQL is out of reach, stopping or starting, or another process holds SQLite. */
const DATABASE_AWAY_CODES = new Set(['ECONNREFUSED', '57P01', '57P03', 'SQLITE_BUSY']);

export function answersWith<Schema>(body: Schema): {
  200: Schema;
  default: typeof errorBodySchema;
} {
  return { 200: body, default: errorBodySchema };
}

/** For what a route's schema cannot check beforehand. A refusal names the first bad field. */
export function parseRequest<Parsed>(schema: z.ZodType<Parsed>, value: unknown): Parsed {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new CodedError('bad_request', `${path.join('.')}: ${message}`);
}

function toCodedError(error: FastifyError): CodedError {
  if (error instanceof CodedError) return error;
  if (isDiskFull(error)) {
    const message = 'The server’s storage is full. Try again later.';
    return new CodedError('storage_full', message, { cause: error });
  }
  if (DATABASE_AWAY_CODES.has(systemCode(error) ?? '')) return serverBusy(error);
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
  reply
    .code(STATUS_BY_ERROR_CODE[errorCode])
    .type('application/json')
    .send({ errorCode, message } satisfies ErrorBody);
}
