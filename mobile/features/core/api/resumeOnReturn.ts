import { useIsForeground } from '../deviceState';
import { RequestFailure } from './RequestFailure';

const LOST_CONNECTION = ['offline', 'unreachable', 'timeout'];

/**
 * Phones cut an app's connections soon after it is left or the screen locks, and its timers all
 * fire on return. So a request that lost its connection after a time away is sent again once the
 * app is in front. The server takes a repeated upload as the same one.
 */
export async function resumeOnReturn<Answer>(
  signal: AbortSignal | undefined,
  send: () => Promise<Answer>,
): Promise<Answer> {
  let wasAway = !useIsForeground.getState();
  const stopWatching = useIsForeground.subscribe(() => (wasAway = true));
  try {
    return await send();
  } catch (error) {
    const wasCut = error instanceof RequestFailure && LOST_CONNECTION.includes(error.code);
    if (!wasCut || !wasAway) throw error;
  } finally {
    stopWatching();
  }
  await returnOrCancel(signal);
  return resumeOnReturn(signal, send);
}

function returnOrCancel(signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = useIsForeground.subscribe(check);
    function check(): void {
      if (!useIsForeground.getState() && !signal?.aborted) return;
      stopWatching();
      signal?.removeEventListener('abort', check);
      resolve();
    }
    signal?.addEventListener('abort', check);
    check();
  });
}
