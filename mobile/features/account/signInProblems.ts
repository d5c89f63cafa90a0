import { RequestFailure } from '@/features/core/api/RequestFailure';
import { formatCount } from '@/features/core/formatCount';

export interface Problem {
  title: string;
  detail: string;
}

export const NEEDS_CONNECTION: Problem = {
  title: 'Sign-in needs a connection',
  detail: 'Reconnect, then try again.',
};

export function describeProblem(error: unknown): Problem {
  if (!(error instanceof RequestFailure)) {
    return {
      title: 'Couldn’t save on this device',
      detail: 'Free some space, then ask for a new code.',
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
      return { title: 'The code could not be sent', detail: 'Check the address and try again.' };
    default:
      return { title: 'Something went wrong', detail: 'Try again in a moment.' };
  }
}
