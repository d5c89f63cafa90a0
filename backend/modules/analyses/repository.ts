import { type ServerRecord, SYNC_PAGE_SIZE } from '@key-and-tempo/contract';

import type { Database } from '../../models/tables';

/** A record before the repository has given it its `changedAt`. */
export type Unstamped<Record = ServerRecord> = Record extends unknown
  ? Omit<Record, 'changedAt'>
  : never;

/** One account's records, while no other request or node can write to them. */
export interface LockedHistory {
  find(id: string): Promise<ServerRecord | undefined>;
  listLiveIds(): Promise<string[]>;
  storedAudioBytes(): Promise<number>;
  /** Stores each record under the account's next `changedAt`, and resolves to them as stored. */
  save(records: Unstamped[]): Promise<ServerRecord[]>;
}

export interface AnalysisRepository {
  find(ownerId: string, id: string): Promise<ServerRecord | undefined>;
  listChangedAfter(ownerId: string, time: number): Promise<ServerRecord[]>;
  /** Runs `change` in one transaction that holds the account's lock. */
  withLock<Result>(
    ownerId: string,
    change: (history: LockedHistory) => Promise<Result>,
  ): Promise<Result>;
}

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_INSERT = 500;

const ownRows = (db: Database, ownerId: string) =>
  db.selectFrom('analyses').where('ownerId', '=', ownerId);

async function find(db: Database, ownerId: string, id: string): Promise<ServerRecord | undefined> {
  const row = await ownRows(db, ownerId).select('record').where('id', '=', id).executeTakeFirst();
  return row && JSON.parse(row.record);
}

async function upsert(db: Database, ownerId: string, records: ServerRecord[]): Promise<void> {
  const rows = records.map((record) => ({
    ownerId,
    id: record.id,
    changedAt: Date.parse(record.changedAt ?? ''),
    deleted: record.syncState === 'deleted' ? (1 as const) : (0 as const),
    audioBytes: record.syncState !== 'deleted' && record.remoteAudioPath ? record.sizeBytes : 0,
    record: JSON.stringify(record),
  }));
  await db
    .insertInto('analyses')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'id']).doUpdateSet(({ ref }) => ({
        changedAt: ref('excluded.changedAt'),
        deleted: ref('excluded.deleted'),
        audioBytes: ref('excluded.audioBytes'),
        record: ref('excluded.record'),
      })),
    )
    .execute();
}

async function lockHistory(db: Database, ownerId: string, now: () => number) {
  const account = db.updateTable('accounts').where('id', '=', ownerId);
  // A write that changes nothing takes the row's lock in PostgreSQL and the write lock in SQLite.
  let { lastChangedAt } = await account
    .set(({ ref }) => ({ lastChangedAt: ref('lastChangedAt') }))
    .returning('lastChangedAt')
    .executeTakeFirstOrThrow();

  return {
    find: (id) => find(db, ownerId, id),
    async listLiveIds() {
      const rows = await ownRows(db, ownerId).select('id').where('deleted', '=', 0).execute();
      return rows.map(({ id }) => id);
    },
    async storedAudioBytes() {
      const { total } = await ownRows(db, ownerId)
        .select(({ fn }) => fn.sum('audioBytes').as('total'))
        .executeTakeFirstOrThrow();
      return Number(total);
    },
    async save(unstamped) {
      const records = unstamped.map((record) => {
        lastChangedAt = Math.max(now(), lastChangedAt + 1);
        return { ...record, changedAt: new Date(lastChangedAt).toISOString() };
      });
      for (let start = 0; start < records.length; start += ROWS_PER_INSERT) {
        await upsert(db, ownerId, records.slice(start, start + ROWS_PER_INSERT));
      }
      await account.set({ lastChangedAt }).execute();
      return records;
    },
  } satisfies LockedHistory;
}

export function createAnalysisRepository(db: Database, now: () => number): AnalysisRepository {
  return {
    find: (ownerId, id) => find(db, ownerId, id),
    async listChangedAfter(ownerId, time) {
      const rows = await ownRows(db, ownerId)
        .select('record')
        .where('changedAt', '>', time)
        .orderBy('changedAt')
        .limit(SYNC_PAGE_SIZE)
        .execute();
      return rows.map(({ record }) => JSON.parse(record));
    },
    withLock: (ownerId, change) =>
      db.transaction().execute(async (trx) => change(await lockHistory(trx, ownerId, now))),
  };
}
