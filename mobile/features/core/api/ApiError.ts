import type { ErrorCode } from '@key-and-tempo/contract';

export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSec: number | null = null,
  ) {
    super(`Request failed: ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
