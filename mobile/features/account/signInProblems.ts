import { RequestFailure } from '@/features/core/api/RequestFailure';
import { isDeviceFull, reportUnexpected } from '@/features/core/failures';
import { formatCount } from '@/features/core/format';

export interface Problem {
  title: string;
  detail: string;
}

export const NEEDS_CONNECTION: Problem = {
  title: 'Sign-in needs a connection',
  detail: 'Reconnect, then try again.',
};

export const NEEDS_NEW_CODE: Problem = {
  title: 'You need a new code',
  detail: 'That one has expired or was tried too often. Tap Resend code.',
};

export function describeProblem(error: unknown): Problem {
  reportUnexpected(error);
  if (!(error instanceof RequestFailure)) {
    return {
      title: 'Couldn’t save the sign-in on this device',
      detail: `${isDeviceFull(error) ? 'Free some space, then ask' : 'Ask'} for a new code.`,
    };
  }
  switch (error.code) {
    case 'offline':
      return NEEDS_CONNECTION;
    case 'unreachable':
    case 'timeout':
      return { ...NEEDS_CONNECTION, detail: 'The server did not answer. Try again in a moment.' };
    case 'rate_limited': {
      const minutes = Math.ceil((error.retryAfterSec ?? 60) / 60);
      return { title: 'Too many tries', detail: `Try again in ${formatCount(minutes, 'minute')}.` };
    }
    case 'busy':
      return {
        title: 'The code could not be sent',
        detail: 'The fault is on our side, not in your address. Try again in a few minutes.',
      };
    case 'bad_request':
      return { title: 'The code could not be sent', detail: 'Check the address and try again.' };
    default:
      return { title: 'Something went wrong', detail: 'Try again in a moment.' };
  }
}
