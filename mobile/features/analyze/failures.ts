import { MAX_FILE_BYTES, MIN_DURATION_SEC, refuseFile } from '@key-and-tempo/contract';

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

export const UNREADABLE: Failure = {
  headline: 'Couldn’t open that file',
  detail: 'If it is stored in the cloud, download it to this device and choose it again.',
};

const SERVER_FAULT: Failure = {
  headline: 'Something went wrong',
  detail: 'The server could not finish the analysis. Try again.',
};

const REFUSED_ON_THE_WAY: Failure = {
  headline: 'Too large for this server',
  detail: 'It takes less than the app’s 200 MB. Choose a smaller copy, such as an MP3 or M4A.',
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
  // The queue waits out the limit. Only a row stored by an earlier version has this code.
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
    detail: 'Choose the file again in Analyze, and it takes this entry’s place.',
  },
  copy_failed: UNREADABLE,
  device_full: DEVICE_FULL,
  unexpected: { headline: 'Something went wrong', detail: 'The app met a fault. Try again.' },
} satisfies Partial<Record<FailureCode, Failure>>;

export function describeFailureCode(code: string | null): Failure {
  return FAILURES[code ?? ''] ?? SERVER_FAULT;
}

export function describeFailure({ errorCode, fileName, sizeBytes }: LocalAnalysis): Failure {
  // A proxy in front of the server may have a lower limit.
  if (errorCode === 'too_large' && sizeBytes > 0 && sizeBytes <= MAX_FILE_BYTES) {
    return REFUSED_ON_THE_WAY;
  }
  if (errorCode === 'too_large' || errorCode === 'unsupported_format') {
    return refuseFile(errorCode, fileName);
  }
  return describeFailureCode(errorCode);
}

/** Whether a row without a result has any hope in being sent again. */
export function canRetry({ status, errorCode }: LocalAnalysis): boolean {
  return status !== 'done' && errorCode !== 'audio_missing' && !isFaultOfFile(errorCode);
}
