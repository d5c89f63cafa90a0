import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession, viewerId } from '@/features/account/sessionStore';
import { useIsOffline } from '@/features/core/network';

import { type AnalysisItem, historyItems } from './historyItems';
import { analysisStore } from './store/analysisStore';
import { visibleAnalyses } from './store/visibility';

export function useHistoryScreen(): { items: AnalysisItem[]; isCached: boolean } {
  const rows = useStore(analysisStore.rows);
  const viewer = useSession(viewerId);
  const items = useMemo(
    () => historyItems(visibleAnalyses(rows, viewer), Date.now()),
    [rows, viewer],
  );
  return { items, isCached: useIsOffline() };
}
