import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useState, useSyncExternalStore } from 'react';

import { askUser } from '@/components/Prompts';
import { accountId, useSession } from '@/features/account/sessionStore';
import { useVisibleAnalyses } from '@/features/analyses/analysisStore';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { useIsForeground, useIsOffline } from '@/features/core/deviceState';
import { shareAsCsv } from '@/features/export/share';
import { syncEngine, useSyncStanding } from '@/features/sync/syncEngine';

import { type AnalysisItem, asItems, type Order, sortAnalyses } from './historyItems';
import { searchFor } from './search';

/** Why the list has no rows, when it has none. */
export type Emptiness = 'noneFound' | 'loading' | 'notFetched' | 'none';

interface HistoryScreenState {
  items: AnalysisItem[];
  /** "3 of 40 analyses". Undefined when there are none to search. */
  count?: string;
  emptiness: Emptiness;
  /** Why the list may be out of date, or null when it is not. */
  cachedReason: string | null;
  search: { query: string; setQuery: (query: string) => void };
  chooseOrder: () => void;
  /** Only an account has anything to refresh. */
  refresh: { isRunning: boolean; start?: () => void };
  exportCsv: () => void;
}

function useCachedReason(): string | null {
  const isOffline = useIsOffline();
  const { hasFailed } = useSyncStanding();
  const hasLapsed = useSession(({ session, account }) => !session && !!account);
  if (isOffline) return 'You are offline.';
  if (hasLapsed) return 'Sign in again in Settings to sync.';
  return hasFailed ? 'The last sync failed. Pull down to try again.' : null;
}

function useRefresh(): HistoryScreenState['refresh'] {
  const isSignedIn = useSession(({ session }) => session !== null);
  const [isRunning, setIsRunning] = useState(false);
  function start(): void {
    setIsRunning(true);
    void syncEngine.sync().then(() => setIsRunning(false));
  }
  return { isRunning, start: isSignedIn ? start : undefined };
}

const ORDER_LABELS: Record<Order, string> = {
  date: 'Date',
  title: 'Title',
  key: 'Key',
  tempo: 'Tempo',
};

async function askForOrder(current: Order): Promise<Order> {
  const choices = (Object.keys(ORDER_LABELS) as Order[]).map((order) => ({
    label: ORDER_LABELS[order],
    answer: order,
    kind: order === current ? ('filled' as const) : ('tinted' as const),
  }));
  const message = `The list is now in order of ${current}.`;
  return (await askUser({ title: 'Sort by', message, choices })) ?? current;
}

function describeCount(listed: number, total: number): string | undefined {
  if (total === 0) return undefined;
  return (listed < total ? `${listed.toLocaleString('en-US')} of ` : '') + countAnalyses(total);
}

export function useHistoryScreen(): HistoryScreenState {
  const analyses = useVisibleAnalyses();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order>('date');
  // The field goes with the last row, and its text must not hide the next one or the next account's.
  if (analyses.length === 0 && query !== '') setQuery('');

  const today = useSyncExternalStore(useIsForeground.subscribe, () => +startOfToday());
  const sorted = useMemo(() => sortAnalyses(analyses, order, today), [analyses, order, today]);
  const items = useMemo(() => {
    const isFound = searchFor(query);
    return asItems(sorted.filter(({ analysis }) => isFound(analysis)));
  }, [sorted, query]);

  const cachedReason = useCachedReason();
  const hasAccount = useSession((state) => accountId(state) !== null);
  const isAwaited = !useSyncStanding().hasPulled && hasAccount;
  const whileAwaited = cachedReason ? 'notFetched' : 'loading';

  return {
    items,
    count: describeCount(items.length, analyses.length),
    emptiness: analyses.length > 0 ? 'noneFound' : isAwaited ? whileAwaited : 'none',
    cachedReason,
    search: { query, setQuery },
    chooseOrder: () => void askForOrder(order).then(setOrder),
    refresh: useRefresh(),
    exportCsv: () => void shareAsCsv(items.map(({ analysis }) => analysis)),
  };
}
