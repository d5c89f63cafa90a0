import { MIN_DURATION_SEC, refuseFile } from '@key-and-tempo/contract';

import {
  type FailureCode,
  isFaultOfFile,
  type LocalAnalysis,
} from '@/features/analyses/localAnalysis';

export interface Failure {
  headline: string;
  detail: string;
}

export const NEEDS_CONNECTION = 'Analysis needs a connection';

export const DEVICE_FULL: Failure = {
  headline: 'Couldn’t save on this device',
  detail: 'Its storage may be full. Free some space, then try again.',
};

const SERVER_FAULT: Failure = {
  headline: 'Something went wrong',
  detail: 'The server could not finish the analysis. Try again.',
};

const FAILURES: Partial<Record<string, Failure>> = {
  offline: { headline: 'Connection lost', detail: 'Reconnect, then try again.' },
  unreachable: {
    headline: 'Can’t reach the server',
    detail: 'You are online, but the server did not answer. Try again in a moment.',
  },
  timeout: {
    headline: 'The analysis timed out',
    detail: 'Nothing got through for 60 seconds. Check your connection and try again.',
  },
  busy: { headline: 'The server is busy', detail: 'Try again in a few seconds.' },
  rate_limited: { headline: 'Too many uploads', detail: 'Wait a minute, then try again.' },
  storage_full: { headline: 'The server is out of space', detail: 'Try again later.' },
  decode_error: {
    headline: 'Couldn’t read this audio',
    detail: 'The file is damaged, protected or not really audio. Download or export it again.',
  },
  too_short: {
    headline: 'Too short to analyze',
    detail: `Use audio that lasts at least ${MIN_DURATION_SEC} seconds. Longer is better.`,
  },
  cancelled: { headline: 'Analysis cancelled', detail: 'Your audio is still here.' },
  interrupted: {
    headline: 'Analysis was interrupted',
    detail: 'The app closed before it finished.',
  },
  audio_missing: {
    headline: 'The audio is not on this device',
    detail: 'Delete this entry and choose the file again.',
  },
  device_full: DEVICE_FULL,
} satisfies Partial<Record<FailureCode, Failure>>;

export function describeFailure({ errorCode, fileName }: LocalAnalysis): Failure {
  if (errorCode === 'too_large' || errorCode === 'unsupported_format') {
    return refuseFile(errorCode, fileName);
  }
  return FAILURES[errorCode ?? ''] ?? SERVER_FAULT;
}

/** Whether a row without a result has any hope in being sent again. */
export function canRetry({ status, errorCode }: LocalAnalysis): boolean {
  return status !== 'done' && errorCode !== 'audio_missing' && !isFaultOfFile(errorCode);
}
