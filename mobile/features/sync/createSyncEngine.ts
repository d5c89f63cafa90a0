import type { Analysis, Session } from '@key-and-tempo/contract';
import { createStore, type StoreApi } from 'zustand';

import type { RowChange } from '@/features/analyses/createAnalysisStore';
import { createSerialQueue } from '@/features/core/serialQueue';

import { createAudioQueue } from './audioQueue';
import { lastSyncAt, type SyncDevice } from './syncContext';
import { syncRecords } from './syncRecords';

export interface SyncStatus {
  isSyncing: boolean;
  /** Attempts that have failed since the last success. */
  failures: number;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Whatever is under way for the session before is abandoned. */
  setSession(session: Session | null): void;
  /** True once a full exchange, begun after this call, has succeeded. It never rejects. */
  sync(): Promise<boolean>;
  /** Takes rows or their audio off this device only. `keep` returns what stays of each row. */
  evict(keep: (analysis: Analysis) => Analysis | null): Promise<void>;
}

interface Connection {
  sync: () => Promise<boolean>;
  close: () => void;
}

export function createSyncEngine(device: SyncDevice): SyncEngine {
  const { store, storage } = device;
  const status = createStore<SyncStatus>(() => ({ isSyncing: false, failures: 0 }));
  const inTurn = createSerialQueue();
  let session: Session | null = null;
  let connection: Connection | null = null;

  function connect({ userId, idToken }: Session): Connection {
    const controller = new AbortController();
    const { signal } = controller;
    const context = { ...device, ownerId: userId, token: idToken, signal };
    const sendAudio = createAudioQueue(context);
    // Requests that come during an exchange share the one after it.
    let next: Promise<boolean> | null = null;

    async function exchange(): Promise<boolean> {
      next = null;
      if (signal.aborted) return false;
      status.setState({ isSyncing: true });
      const succeeded = await syncRecords(context).then(
        () => true,
        () => false,
      );
      if (signal.aborted) return false;
      status.setState(({ failures }) => ({
        isSyncing: false,
        failures: succeeded ? 0 : failures + 1,
      }));
      if (succeeded) sendAudio();
      return succeeded;
    }

    return { sync: () => (next ??= inTurn(exchange)), close: () => controller.abort() };
  }

  function setSession(next: Session | null): void {
    connection?.close();
    session = next;
    connection = next && connect(next);
    status.setState({ isSyncing: false, failures: 0 });
  }

  const analyses = (): Analysis[] =>
    Object.values(store.rows.getState()).filter((row) => row.syncState !== 'deleted');

  return {
    status,
    setSession,
    sync: async () => connection?.sync() ?? false,
    evict(keep) {
      setSession(session);
      return inTurn(async () => {
        // First, so that a crash cannot leave rows missing behind a cursor that has passed them.
        const owners = new Set(analyses().flatMap((row) => (keep(row) ? [] : (row.ownerId ?? []))));
        for (const ownerId of owners) await lastSyncAt(storage, ownerId).erase();
        await store.apply(() => analyses().map((row): RowChange => [row.id, keep(row)]));
      });
    },
  };
}
