import { isDeepStrictEqual } from 'node:util';

import { signInAgain } from '../../core/errors';
import type { AnalysisRow, Database } from '../../models/tables';
import type { DeletedEntry, Entry, FoundEntry, LiveEntry, Usage } from './entry';
import { toRow } from './rowFormat';

export interface Change {
  before: FoundEntry | undefined;
  after: LiveEntry | DeletedEntry;
  /** A packed timeline to store. `after.timelineBytes` is its length, and 0 erases the old one. */
  timeline?: Buffer;
}

/** One account's records, while no other request or node can write to them. */
export interface LockedHistory {
  usage: Usage;
  /** Takes audio that this process has put into the store. False if a sweep got there first. */
  claimAudio(key: string): Promise<boolean>;
  /** Stores an entry under the account's next `changedAt`, unless nothing has changed. */
  save(change: Change): Promise<Entry>;
  /** Stores several. Audio that an entry stops naming is marked for erasing. */
  saveAll(changes: Change[]): Promise<Entry[]>;
}

export const USAGE_COLUMNS = ['records', 'ids', 'audioBytes', 'timelineBytes'] as const;

async function writeRows(db: Database, rows: AnalysisRow[]): Promise<void> {
  await db
    .insertInto('analyses')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'id']).doUpdateSet(({ ref }) => ({
        changedAt: ref('excluded.changedAt'),
        deleted: ref('excluded.deleted'),
        audioKey: ref('excluded.audioKey'),
        audioBytes: ref('excluded.audioBytes'),
        timelineBytes: ref('excluded.timelineBytes'),
        record: ref('excluded.record'),
      })),
    )
    .execute();
}

async function writeTimelines(db: Database, ownerId: string, changes: Change[]): Promise<void> {
  const ended = changes
    .filter(
      ({ before, after, timeline }) => before?.timelineBytes && (timeline || !after.timelineBytes),
    )
    .map(({ after }) => after.id);
  if (ended.length > 0) {
    await db
      .deleteFrom('timelines')
      .where('ownerId', '=', ownerId)
      .where('id', 'in', ended)
      .execute();
  }
  for (const { after, timeline: gzipped } of changes) {
    if (gzipped)
      await db.insertInto('timelines').values({ ownerId, id: after.id, gzipped }).execute();
  }
}

async function loosenAudio(db: Database, changes: Change[]): Promise<void> {
  const rows = changes.flatMap(({ before, after }) =>
    before?.audioKey && before.audioKey !== after.audioKey
      ? [{ key: before.audioKey, writer: null, createdAt: Date.now() }]
      : [],
  );
  if (rows.length > 0) await db.insertInto('looseAudio').values(rows).execute();
}

function count(usage: Usage, entry: Change['before'] | Change['after'], sign: 1 | -1): void {
  if (!entry) return;
  usage.ids += sign;
  usage.records += entry.state === 'deleted' ? 0 : sign;
  usage.audioBytes += sign * entry.audioBytes;
  usage.timelineBytes += sign * entry.timelineBytes;
}

/** Takes the account's lock for the rest of the transaction `db`. */
export async function lockHistory(
  db: Database,
  ownerId: string,
  { now, rememberedChanges }: { now: () => number; rememberedChanges: number },
): Promise<LockedHistory> {
  const account = db.updateTable('accounts').where('id', '=', ownerId);
  // A write that changes nothing takes the row's lock in PostgreSQL and the write lock in SQLite.
  const totals = await account
    .where('closed', '=', 0)
    .set(({ ref }) => ({ lastChangedAt: ref('lastChangedAt') }))
    .returning([...USAGE_COLUMNS, 'lastChangedAt', 'overwrites'])
    .executeTakeFirstOrThrow(signInAgain);

  async function rememberOverwritten(changes: Change[]): Promise<void> {
    const rows = changes
      .flatMap(({ before }) => before?.changedAt ?? [])
      .slice(-rememberedChanges)
      .map((changedAt) => ({ ownerId, slot: totals.overwrites++ % rememberedChanges, changedAt }));
    if (rows.length === 0) return;
    await db
      .insertInto('pastChanges')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['ownerId', 'slot'])
          .doUpdateSet(({ ref }) => ({ changedAt: ref('excluded.changedAt') })),
      )
      .execute();
  }

  async function saveAll(changes: Change[]): Promise<Entry[]> {
    if (changes.length === 0) return [];
    const entries = changes.map(({ before, after }) => {
      count(totals, before, -1);
      count(totals, after, 1);
      totals.lastChangedAt = Math.max(now(), totals.lastChangedAt + 1);
      return { ...after, changedAt: totals.lastChangedAt };
    });
    await writeRows(
      db,
      entries.map((entry) => toRow(ownerId, entry)),
    );
    await writeTimelines(db, ownerId, changes);
    await loosenAudio(db, changes);
    await rememberOverwritten(changes);
    await account.set(totals).execute();
    return entries;
  }

  return {
    usage: totals,
    async claimAudio(key) {
      const { numDeletedRows } = await db
        .deleteFrom('looseAudio')
        .where('key', '=', key)
        .where('writer', 'is not', null)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },
    async save(change) {
      const unchanged = { ...change.after, changedAt: change.before?.changedAt ?? 0 };
      if (!change.timeline && isDeepStrictEqual(unchanged, change.before)) return unchanged;
      return (await saveAll([change]))[0];
    },
    saveAll,
  };
}
