import { RequestFailure } from './api/RequestFailure';
import { reportError } from './crashReports';

// No module has a code for it, so these are the words of Android, SQLite, iOS and browsers.
const OUT_OF_SPACE = /ENOSPC|no space left|disk is full|enough space|Code=640|QuotaExceeded/i;

export function isDeviceFull(error: unknown): boolean {
  // AsyncStorage rejects a write of many keys with a list of errors.
  return OUT_OF_SPACE.test(String(error));
}

/** Sends an error to the crash reporter, unless it is a failed request or a full device. */
export function reportUnexpected(error: unknown): void {
  if (error instanceof RequestFailure || isDeviceFull(error)) return;
  reportError(error instanceof Error ? error : new Error('Not an Error', { cause: error }));
}
