import type { ErrorCode } from '@key-and-tempo/contract';

/** A refusal that the client is told about, with a message written for its user. */
export class CodedError extends Error {
  readonly retryAfterSec?: number;

  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSec?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSec = options.retryAfterSec;
  }
}

export function serverBusy(cause?: unknown): CodedError {
  return new CodedError('busy', 'The server is busy. Try again in a moment.', {
    retryAfterSec: 5,
    cause,
  });
}

export const signInAgain = (): CodedError => new CodedError('unauthorized', 'Sign in again.');

/** Tells the operator of a fault that no request fails for. */
export type ReportFault = (error: unknown, what: string) => void;

/** The code that Node and the database drivers put on their errors. */
export function systemCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL_CODES = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

export const isDiskFull = (error: unknown): boolean => DISK_FULL_CODES.has(systemCode(error) ?? '');
