import type { ErrorCode } from '@key-and-tempo/contract';

export type RequestFailureCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'cancelled';

export class RequestFailure extends Error {
  constructor(
    readonly code: RequestFailureCode,
    readonly retryAfterSec: number | null = null,
  ) {
    super(`Request failed: ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: RequestFailureCode): boolean {
  return error instanceof RequestFailure && error.code === code;
}
