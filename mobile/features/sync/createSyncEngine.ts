import { createStore, type StoreApi } from 'zustand';

import { type Row, syncCursor } from '@/features/analyses/storedRow';
import { hasErrorCode, RequestFailure } from '@/features/core/api/RequestFailure';
import { isDeviceFull, reportUnexpected } from '@/features/core/failures';
import { createSerialQueue } from '@/features/core/tasks';

import type { SyncAccount, SyncContext, SyncDevice } from './syncContext';
import { checkRecords, pull, push } from './syncRecords';
import { withoutCache } from './syncRules';
import { createUploader } from './uploadFiles';

export interface SyncStatus {
  isSyncing: boolean;
  /** This device holds the account's history, as it was at some time. */
  hasPulled: boolean;
  /** An exchange has succeeded since launch or sign-in. */
  hasSynced: boolean;
  /** Attempts that have failed since the last success. */
  failures: number;
  /** How long the server asked to be left alone, after the last failure. */
  retryAfterSec: number;
  isAccountFull: boolean;
  /** The last attempt failed for want of space here. */
  isDeviceFull: boolean;
}

const AT_REST: SyncStatus = {
  isSyncing: false,
  hasPulled: false,
  hasSynced: false,
  failures: 0,
  retryAfterSec: 0,
  isAccountFull: false,
  isDeviceFull: false,
};

interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Whatever is under way for the account before is abandoned. */
  setAccount(account: SyncAccount | null): void;
  /** True once a full exchange, begun after this call, has succeeded. It never rejects. */
  sync(): Promise<boolean>;
  /** True once the rows say what the server really has of them. It never rejects. */
  verify(): Promise<boolean>;
  /** Removes what the server confirms that it has. False if it could not be asked. */
  clearCache(): Promise<boolean>;
  /** Takes rows or their audio off this device only. `keep` returns what stays of each row. */
  evict(keep: (row: Row) => Row | null): Promise<void>;
}

interface Connection extends Pick<SyncEngine, 'sync' | 'verify'> {
  close: () => void;
}

export function createSyncEngine(device: SyncDevice): SyncEngine {
  const { store, storage } = device;
  const status = createStore<SyncStatus>(() => AT_REST);
  const inTurn = createSerialQueue();
  let account: SyncAccount | null = null;
  let connection: Connection | null = null;

  function connect(to: SyncAccount): Connection {
    const controller = new AbortController();
    const context: SyncContext = { ...device, ...to, signal: controller.signal };
    const note = (change: Partial<SyncStatus>): void =>
      void (context.signal.aborted || status.setState(change));
    // Requests that come during an exchange share the one after it.
    let next: Promise<boolean> | null = null;
    const sync = (): Promise<boolean> => (next ??= inTurn(exchange));
    const sendFiles = createUploader(context, {
      onRoomKnown: (isAccountFull) => note({ isAccountFull }),
      onRecordLost: () => void sync(),
    });

    async function exchange(): Promise<boolean> {
      next = null;
      if (context.signal.aborted) return false;
      note({ isSyncing: true });
      try {
        note({ hasPulled: !!(await syncCursor(storage, to.ownerId).read())?.isWhole });
        await store.claim(to.ownerId, to.formerOwners);
        await pull(context);
        note({ hasPulled: true });
        // A row that the server refuses must not hold back the files of the others.
        await push(context).finally(sendFiles);
      } catch (error) {
        reportUnexpected(error);
        note({
          isSyncing: false,
          failures: status.getState().failures + 1,
          isDeviceFull: isDeviceFull(error),
          retryAfterSec: (error instanceof RequestFailure && error.retryAfterSec) || 0,
          ...(hasErrorCode(error, 'account_full') && { isAccountFull: true }),
        });
        return false;
      }
      note({ isSyncing: false, hasSynced: true, failures: 0 });
      return !context.signal.aborted;
    }

    const verify = (): Promise<boolean> =>
      inTurn(() => checkRecords(context)).then(
        () => !context.signal.aborted,
        (error: unknown) => (reportUnexpected(error), false),
      );

    return { sync, verify, close: () => controller.abort() };
  }

  function setAccount(next: SyncAccount | null): void {
    connection?.close();
    account = next;
    connection = next && connect(next);
    status.setState(AT_REST);
  }

  const evict: SyncEngine['evict'] = (keep) => {
    setAccount(account);
    return inTurn(() =>
      store.apply((rows) => Object.values(rows).map((row) => [row.id, keep(row)])),
    );
  };
  const verify = async (): Promise<boolean> => connection?.verify() ?? false;

  return {
    status,
    setAccount,
    evict,
    verify,
    sync: async () => connection?.sync() ?? false,
    async clearCache() {
      const ownerId = account?.ownerId;
      if (!(await verify())) return false;
      await evict((row) => (row.ownerId === ownerId ? withoutCache(row) : row));
      return true;
    },
  };
}
