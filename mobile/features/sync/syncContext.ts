import { type Analysis, instantSchema, type ServerRecord } from '@key-and-tempo/contract';

import type { AnalysisStore } from '@/features/analyses/createAnalysisStore';
import { RequestFailure } from '@/features/core/api/RequestFailure';
import { type StoredValue, storedValue, type ValueStorage } from '@/features/core/storedValue';

export interface Caller {
  token: string;
  signal: AbortSignal;
}

export interface SyncServer {
  list(since: string | null, caller: Caller): Promise<ServerRecord[]>;
  put(analysis: Analysis, caller: Caller): Promise<ServerRecord>;
  remove(id: string, caller: Caller): Promise<ServerRecord>;
  uploadAudio(analysis: Analysis, audioPath: string, caller: Caller): Promise<ServerRecord>;
}

export interface SyncDevice {
  store: AnalysisStore;
  storage: ValueStorage;
  server: SyncServer;
  hasAudio: (path: string) => Promise<boolean>;
  now: () => number;
}

/** One stretch of syncing for one account. Its signal ends it, at sign-out or before an eviction. */
export interface SyncContext extends SyncDevice, Caller {
  ownerId: string;
}

/** The `changedAt` of the last record that was pulled and stored. */
export function lastSyncAt(storage: ValueStorage, ownerId: string): StoredValue<string> {
  return storedValue(storage, `lastSyncAt:${ownerId}`, instantSchema);
}

/** Stores what the server said, unless this stretch of syncing ended while it was on its way. */
export function storeAnswers(
  { store, signal }: SyncContext,
  plan: Parameters<AnalysisStore['apply']>[0],
): Promise<void> {
  return store.apply((rows) => {
    if (signal.aborted) throw new RequestFailure('cancelled');
    return plan(rows);
  });
}
