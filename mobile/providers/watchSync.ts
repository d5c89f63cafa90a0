import {
  accountId,
  dropRefusedToken,
  formerOwners,
  revokeEndedTokens,
  useSession,
} from '@/features/account/sessionStore';
import { analysisStore, jobQueue } from '@/features/analyses/analysisStore';
import { observeApi } from '@/features/core/api/client';
import { clock } from '@/features/core/clock';
import { useIsForeground, useIsOffline } from '@/features/core/deviceState';
import { reportUnexpected } from '@/features/core/failures';
import { claimTakes } from '@/features/record/draftStore';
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
    const { session } = useSession.getState();
    const [ownerId, owners] = [accountId(), formerOwners()];
    // Also without a token: the first release left what was then made with no owner.
    if (ownerId) {
      analysisStore.claim(ownerId, owners).catch(reportUnexpected);
      claimTakes(ownerId, owners).catch(reportUnexpected);
    }
    syncEngine.setAccount(
      session && { ownerId: session.userId, token: session.idToken, formerOwners: owners },
    );
    sync();
  }

  function catchUp(): void {
    jobQueue.wake();
    void revokeEndedTokens();
    sync();
  }

  function retry(): void {
    if (useIsForeground.getState() && !useIsOffline.getState()) sync();
  }

  observeApi({ onTokenRefused: dropRefusedToken, onServerTime: clock.noteServerTime });
  const subscriptions = [
    useSession.subscribe((state, before) => state.session !== before.session && followSession()),
    useIsForeground.subscribe((isForeground) => isForeground && catchUp()),
    useIsOffline.subscribe((isOffline) => !isOffline && catchUp()),
    analysisStore.lastWritten.subscribe((row) => {
      if (row && (needsPush(row) || needsAudioUpload(row))) sync();
    }),
    syncEngine.status.subscribe(({ isSyncing, failures, retryAfterSec }) => {
      clearTimeout(retryTimer);
      if (isSyncing || failures === 0) return;
      const delay = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      retryTimer = setTimeout(retry, Math.max(delay, retryAfterSec * 1000));
    }),
  ];
  followSession();
  void revokeEndedTokens();

  return () => {
    syncEngine.setAccount(null);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    observeApi(null);
  };
}
