import { dropRefusedToken, useSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { observeApi } from '@/features/core/api/client';
import { clock } from '@/features/core/clock';
import { useIsForeground } from '@/features/core/foreground';
import { useIsOffline } from '@/features/core/network';
import { syncEngine } from '@/features/sync/syncEngine';
import { needsAudioUpload, needsPush } from '@/features/sync/syncRules';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

/**
 * Syncs at launch, on sign-in, on foreground, on reconnecting and after each change, and tries
 * again after a failure, until the returned function is called.
 */
export function watchSync(): () => void {
  const sync = (): void => void syncEngine.sync();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function followSession(): void {
    syncEngine.setSession(useSession.getState().session);
    sync();
  }

  function retry(): void {
    if (useIsForeground.getState() && !useIsOffline.getState()) sync();
  }

  observeApi({ onTokenRefused: dropRefusedToken, onServerTime: clock.noteServerTime });
  const subscriptions = [
    useSession.subscribe((state, before) => state.session !== before.session && followSession()),
    useIsForeground.subscribe((isForeground) => isForeground && sync()),
    useIsOffline.subscribe((isOffline) => !isOffline && sync()),
    analysisStore.lastWritten.subscribe((row) => {
      // A guest's upload can finish after sign-in, and is then claimed.
      if (row && (needsPush(row) || needsAudioUpload(row) || !row.ownerId)) sync();
    }),
    syncEngine.status.subscribe(({ isSyncing, failures }) => {
      clearTimeout(retryTimer);
      if (isSyncing || failures === 0) return;
      const delay = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      retryTimer = setTimeout(retry, delay);
    }),
  ];
  followSession();

  return () => {
    syncEngine.setSession(null);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    observeApi(null);
  };
}
