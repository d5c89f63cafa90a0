import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/features/account/sessionStore';
import { useVisibleAnalyses } from '@/features/analyses/analysisStore';
import { useIsForeground } from '@/features/core/foreground';
import { useIsOffline } from '@/features/core/network';
import { syncEngine, useHasSyncFailed } from '@/features/sync/syncEngine';

import { type AnalysisItem, historyItems } from './historyItems';

interface HistoryScreenState {
  items: AnalysisItem[];
  /** Why the list may be out of date, or null when it is not. */
  cachedReason: string | null;
  /** An account's history is on its way to an empty list. */
  isLoading: boolean;
  isRefreshing: boolean;
  /** Only an account has anything to refresh. */
  refresh?: () => void;
}

function useCachedReason(): string | null {
  const isOffline = useIsOffline();
  const hasFailed = useHasSyncFailed();
  const hasLapsed = useSession(({ session, account }) => !session && !!account);
  if (isOffline) return 'You are offline.';
  if (hasLapsed) return 'Sign in again in Settings to sync.';
  return hasFailed ? 'The last sync failed. Pull down to try again.' : null;
}

export function useHistoryScreen(): HistoryScreenState {
  const analyses = useVisibleAnalyses();
  const today = useSyncExternalStore(useIsForeground.subscribe, () => +startOfToday());
  const items = useMemo(() => historyItems(analyses, today), [analyses, today]);
  const cachedReason = useCachedReason();
  const isEmptyWhileSyncing = useStore(
    syncEngine.status,
    ({ isSyncing }) => isSyncing && items.length === 0,
  );
  const isSignedIn = useSession(({ session }) => session !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void syncEngine.sync().then(() => setIsRefreshing(false));
  }

  return {
    items,
    cachedReason,
    isLoading: isEmptyWhileSyncing && !cachedReason,
    isRefreshing,
    refresh: isSignedIn ? refresh : undefined,
  };
}
