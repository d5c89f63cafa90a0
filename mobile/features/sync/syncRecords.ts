import { type ServerRecord, SYNC_PAGE_SIZE } from '@key-and-tempo/contract';

import { isAfter } from '@/features/analyses/mergeRecord';
import {
  isAnalysis,
  NOTHING_PULLED,
  type Row,
  rowsOf,
  syncCursor,
} from '@/features/analyses/storedRow';
import { hasErrorCode } from '@/features/core/api/RequestFailure';
import { inBatches } from '@/features/core/tasks';

import { callerOf, storeAnswers, type SyncContext } from './syncContext';
import { afterAnswers, afterList, needsPush } from './syncRules';

const REQUESTS_AT_ONCE = 6;
/** Answers are stored together, because iOS rewrites its whole store at every write. */
const ROWS_PER_WRITE = 250;

const ownRows = ({ store, ownerId }: SyncContext): Row[] => rowsOf(store.rows.getState(), ownerId);

/**
 * Brings what has changed. A pull also shows this device's own writes, so one that it passes over
 * was lost in a restore, and is sent again. If the restore went back past the cursor, the pull
 * starts afresh, and so finds every such write.
 */
export async function pull(context: SyncContext): Promise<void> {
  const { server, storage, ownerId } = context;
  const stored = syncCursor(storage, ownerId);
  let cursor = (await stored.read()) ?? NOTHING_PULLED;
  for (;;) {
    const { since } = cursor;
    const unseen = ownRows(context).filter(({ changedAt }) => isAfter(changedAt, since));
    const page = await server.list(since, callerOf(context));
    // Asked after the page, so that a restore between the two cannot go unnoticed.
    if (since && (await server.hasLost(since, callerOf(context)))) {
      await stored.write((cursor = { ...cursor, since: null }));
      continue;
    }
    const end = page.at(-1)?.changedAt;
    const expected = end ? unseen.filter(({ changedAt }) => !isAfter(changedAt, end)) : unseen;
    await storeAnswers(context, (rows) => afterList(rows, page, expected, ownerId));
    if (!end) break;
    await stored.write((cursor = { ...cursor, since: end }));
  }
  if (!cursor.isWhole) await stored.write({ ...cursor, isWhole: true });
}

/** Sends every waiting change. It rejects if any was left, and is safe to repeat. */
export async function push(context: SyncContext): Promise<void> {
  const errors: unknown[] = [];
  // The server's refusal of one row must not hold back the others.
  const isRefusal = (error: unknown): boolean =>
    hasErrorCode(error, 'bad_request') || hasErrorCode(error, 'account_full');

  for (const batch of inBatches(ownRows(context).filter(needsPush), ROWS_PER_WRITE)) {
    const answers: { sent: Row; record: ServerRecord }[] = [];
    const neverStored: string[] = [];
    const sendUntilEmpty = async (): Promise<void> => {
      for (let sent; errors.every(isRefusal) && (sent = batch.pop());) {
        try {
          answers.push({ sent, record: await send(context, sent) });
        } catch (error) {
          // A full account refuses only the deletion of a record that it never had.
          if (!isAnalysis(sent) && hasErrorCode(error, 'account_full')) neverStored.push(sent.id);
          else errors.push(error);
        }
      }
    };
    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, sendUntilEmpty));
    await storeAnswers(context, (rows) => [
      ...afterAnswers(rows, answers, context.ownerId),
      ...neverStored.map((id): [string, null] => [id, null]),
    ]);
  }
  if (errors.length > 0) throw errors.at(-1);
}

function send(context: SyncContext, row: Row): Promise<ServerRecord> {
  const caller = callerOf(context);
  return isAnalysis(row) ? context.server.put(row, caller) : context.server.remove(row.id, caller);
}

/** Has the server confirm, record by record, what this device believes it to have. */
export async function checkRecords(context: SyncContext): Promise<void> {
  const believed = ownRows(context).filter((row) => isAnalysis(row) && row.changedAt);
  for (const expected of inBatches(believed, SYNC_PAGE_SIZE)) {
    const ids = expected.map(({ id }) => id);
    const records = await context.server.check(ids, callerOf(context));
    await storeAnswers(context, (rows) => afterList(rows, records, expected, context.ownerId));
  }
}
