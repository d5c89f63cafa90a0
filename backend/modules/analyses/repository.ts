import { SYNC_PAGE_SIZE, type Timeline } from '@key-and-tempo/contract';

import { type ReportFault, signInAgain } from '../../core/errors';
import { createTurns } from '../../core/fairness';
import type { Database } from '../../models/tables';
import type { Entry, FoundEntry, Usage } from './entry';
import { type LockedHistory, lockHistory, USAGE_COLUMNS } from './lockedHistory';
import { toEntry, unpackTimeline } from './rowFormat';

export interface History extends LockedHistory {
  find(id: string): Promise<FoundEntry | undefined>;
  /** The next records in the order of their ids, as many as can be deleted without a stall. */
  listLiveAfter(id: string): Promise<FoundEntry[]>;
}

export interface AnalysisRepository {
  find(ownerId: string, id: string): Promise<FoundEntry | undefined>;
  findAll(ownerId: string, ids: string[]): Promise<Entry[]>;
  findTimeline(ownerId: string, id: string): Promise<Timeline | null>;
  /** One page, oldest change first. It is empty only if nothing readable is left. */
  listChangedAfter(ownerId: string, time: number): Promise<Entry[]>;
  /** Whether each of these was once the `changedAt` of a record, as far as is remembered. */
  knowsChanges(ownerId: string, times: number[]): Promise<boolean>;
  usage(ownerId: string): Promise<Usage>;
  /** Runs `change` in one transaction that holds the account's lock. */
  withLock<Result>(ownerId: string, change: (history: History) => Promise<Result>): Promise<Result>;
}

interface Options {
  now: () => number;
  rememberedChanges: number;
  report: ReportFault;
}

/** Twice an ordinary page, so only one that is full of very long file names is cut short. */
const PAGE_CHARACTERS = 800_000;
const DELETION_BATCH = { rows: 50, timelineBytes: 1024 ** 2 };

const ownRows = (db: Database, ownerId: string) =>
  db.selectFrom('analyses').where('ownerId', '=', ownerId);

const isReadable = (entry: FoundEntry): entry is Entry => entry.state !== 'unreadable';

/** The first rows, up to and including the one that takes their sizes past `most`. */
function upTo<Row>(most: number, rows: Row[], sizeOf: (row: Row) => number): Row[] {
  let total = 0;
  const last = rows.findIndex((row) => (total += sizeOf(row)) > most);
  return last < 0 ? rows : rows.slice(0, last + 1);
}

export function createAnalysisRepository(db: Database, options: Options): AnalysisRepository {
  const { report } = options;
  // Waiting here, and not for the database's lock, leaves the connections to other accounts.
  const takeTurn = createTurns(1);

  async function find(db: Database, ownerId: string, id: string): Promise<FoundEntry | undefined> {
    const row = await ownRows(db, ownerId).selectAll().where('id', '=', id).executeTakeFirst();
    return row && toEntry(row, report);
  }

  async function listChangedAfter(ownerId: string, time: number): Promise<Entry[]> {
    const rows = await ownRows(db, ownerId)
      .selectAll()
      .where('changedAt', '>', time)
      .orderBy('changedAt')
      .limit(SYNC_PAGE_SIZE)
      .execute();
    const page = upTo(PAGE_CHARACTERS, rows, ({ record }) => record.length);
    const entries = page.map((row) => toEntry(row, report)).filter(isReadable);
    const last = page.at(-1);
    return entries.length > 0 || !last ? entries : listChangedAfter(ownerId, last.changedAt);
  }

  async function openHistory(db: Database, ownerId: string): Promise<History> {
    return {
      ...(await lockHistory(db, ownerId, options)),
      find: (id) => find(db, ownerId, id),
      async listLiveAfter(id) {
        const rows = await ownRows(db, ownerId)
          .selectAll()
          .where('id', '>', id)
          .where('deleted', '=', 0)
          .orderBy('id')
          .limit(DELETION_BATCH.rows)
          .execute();
        const batch = upTo(DELETION_BATCH.timelineBytes, rows, (row) => row.timelineBytes);
        return batch.map((row) => toEntry(row, report));
      },
    };
  }

  return {
    find: (ownerId, id) => find(db, ownerId, id),
    async findAll(ownerId, ids) {
      if (ids.length === 0) return [];
      const rows = await ownRows(db, ownerId).selectAll().where('id', 'in', ids).execute();
      return rows.map((row) => toEntry(row, report)).filter(isReadable);
    },
    async findTimeline(ownerId, id) {
      const row = await db
        .selectFrom('timelines')
        .select('gzipped')
        .where('ownerId', '=', ownerId)
        .where('id', '=', id)
        .executeTakeFirst();
      if (!row) return null;
      return unpackTimeline(row.gzipped).catch((error: unknown) => {
        report(error, `The timeline of analysis ${id} of account ${ownerId} cannot be read`);
        return null;
      });
    },
    listChangedAfter,
    async knowsChanges(ownerId, times) {
      if (times.length === 0) return true;
      const within = (table: 'analyses' | 'pastChanges') =>
        db
          .selectFrom(table)
          .select('changedAt')
          .where('ownerId', '=', ownerId)
          .where('changedAt', 'in', times);
      const known = await within('analyses').union(within('pastChanges')).execute();
      return known.length === new Set(times).size;
    },
    usage: (ownerId) =>
      db
        .selectFrom('accounts')
        .select(USAGE_COLUMNS)
        .where('id', '=', ownerId)
        .executeTakeFirstOrThrow(signInAgain),
    async withLock(ownerId, change) {
      const leave = await takeTurn(ownerId);
      return db
        .transaction()
        .execute(async (trx) => change(await openHistory(trx, ownerId)))
        .finally(leave);
    },
  };
}
