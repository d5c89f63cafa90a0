import type { AccountUsage, ServerRecord, Timeline } from '@key-and-tempo/contract';

import type { AnalysisStore } from '@/features/analyses/createAnalysisStore';
import type { Lane } from '@/features/analyses/jobQueue';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import type { Caller } from '@/features/core/api/client';
import { RequestFailure } from '@/features/core/api/RequestFailure';
import type { ValueStorage } from '@/features/core/storedValue';

export interface SyncServer {
  list(since: string | null, caller: Caller): Promise<ServerRecord[]>;
  /** Whether the write at this time is missing from the server's past. */
  hasLost(changedAt: string, caller: Caller): Promise<boolean>;
  /** The records as they are stored, once the server has looked for their audio. */
  check(ids: string[], caller: Caller): Promise<ServerRecord[]>;
  put(analysis: LocalAnalysis, caller: Caller): Promise<ServerRecord>;
  remove(id: string, caller: Caller): Promise<ServerRecord>;
  putAudio(analysis: LocalAnalysis, audioPath: string, caller: Caller): Promise<ServerRecord>;
  putTimeline(analysis: LocalAnalysis, timeline: Timeline, caller: Caller): Promise<ServerRecord>;
  usage(caller: Caller): Promise<AccountUsage>;
}

export interface SyncDevice {
  store: AnalysisStore;
  storage: ValueStorage;
  uploads: Lane;
  server: SyncServer;
  hasAudio: (path: string) => Promise<boolean>;
}

export interface SyncAccount {
  ownerId: string;
  token: string;
  formerOwners: (string | null)[];
}

/** One stretch of syncing for one account. Its signal ends it, at sign-out or before an eviction. */
export interface SyncContext extends SyncDevice, SyncAccount {
  signal: AbortSignal;
}

export function callerOf({ token, signal }: SyncContext): Caller {
  return { token, signal };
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
