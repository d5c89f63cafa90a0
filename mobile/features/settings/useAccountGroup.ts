import { useStore } from 'zustand';

import { useSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { type Row, rowsOf } from '@/features/analyses/storedRow';
import { useIsOffline } from '@/features/core/deviceState';
import { formatCount } from '@/features/core/format';
import { type SyncStanding, useSyncStanding } from '@/features/sync/syncEngine';
import { needsAudioUpload, needsPush, needsTimelineUpload } from '@/features/sync/syncRules';

interface AccountGroupState {
  email: string | null;
  isSignedIn: boolean;
  isOffline: boolean;
  syncSummary: string;
  /** Some audio stays on this device for want of room. */
  isFull: boolean;
}

function describeStanding(
  { hasFailed, hasSynced, isDeviceFull }: SyncStanding,
  isOffline: boolean,
): string | null {
  if (isOffline) return 'Offline';
  if (hasFailed) return isDeviceFull ? 'Sync failed: this device is full' : 'Sync failed';
  return hasSynced ? null : 'Syncing…';
}

function describeSync(rows: Row[], standing: string | null): string {
  const changes = rows.filter((row) => needsPush(row) || needsTimelineUpload(row)).length;
  const files = rows.filter(needsAudioUpload).length;
  const parts = [
    standing,
    changes > 0 && `${formatCount(changes, 'change')} waiting`,
    files > 0 && `${formatCount(files, 'audio file')} to upload`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Up to date';
}

export function useAccountGroup(): AccountGroupState {
  const { session, account } = useSession();
  const isOffline = useIsOffline();
  const sync = useSyncStanding();
  const standing = session ? describeStanding(sync, isOffline) : 'Sync has stopped';
  const syncSummary = useStore(analysisStore.rows, (rows) =>
    account ? describeSync(rowsOf(rows, account.userId), standing) : '',
  );
  return {
    email: account?.email ?? null,
    isSignedIn: session !== null,
    isOffline,
    syncSummary,
    isFull: sync.isAccountFull,
  };
}
