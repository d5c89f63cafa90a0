import type { Analysis } from '@key-and-tempo/contract';

import type { RequestFailureCode } from '@/features/core/api/RequestFailure';

/** An analysis as this device holds it. */
export type LocalAnalysis = Analysis;

export type FailureCode = RequestFailureCode | 'interrupted' | 'audio_missing' | 'device_full';

/** Whether sending the same file again will most likely end the same way. */
export function isFaultOfFile(errorCode: string | null): boolean {
  return ['too_large', 'unsupported_format', 'decode_error', 'too_short'].includes(errorCode ?? '');
}
