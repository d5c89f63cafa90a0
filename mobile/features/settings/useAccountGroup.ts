import { useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import type { Row } from '@/features/analyses/storedRow';
import { formatCount } from '@/features/core/formatCount';
import { useIsOffline } from '@/features/core/network';
import { useHasSyncFailed } from '@/features/sync/syncEngine';
import { needsAudioUpload, needsPush, rowsOf } from '@/features/sync/syncRules';

import { deleteSyncedHistory } from './accountActions';

interface AccountGroupState {
  email: string | null;
  isSignedIn: boolean;
  syncSummary: string;
  canDelete: boolean;
  deleteHistory: () => void;
}

function describeSync(rows: Row[], trouble: string | null): string {
  const changes = rows.filter(needsPush).length;
  const files = rows.filter(needsAudioUpload).length;
  const parts = [
    trouble,
    changes > 0 && `${formatCount(changes, 'change')} waiting`,
    files > 0 && `${formatCount(files, 'audio file')} to upload`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Up to date';
}

export function useAccountGroup(): AccountGroupState {
  const { session, account } = useSession();
  const isOffline = useIsOffline();
  const hasFailed = useHasSyncFailed();
  const [isDeleting, setIsDeleting] = useState(false);
  const failure = hasFailed ? 'Sync failed' : null;
  const trouble = session ? (isOffline ? 'Offline' : failure) : 'Sync has stopped';
  const syncSummary = useStore(analysisStore.rows, (rows) =>
    account ? describeSync(rowsOf(rows, account.userId), trouble) : '',
  );
  return {
    email: account?.email ?? null,
    isSignedIn: session !== null,
    syncSummary,
    canDelete: !isOffline && !isDeleting,
    deleteHistory() {
      setIsDeleting(true);
      void deleteSyncedHistory().finally(() => setIsDeleting(false));
    },
  };
}
