import type { ServerRecord } from '@key-and-tempo/contract';

import type { Row } from '@/features/analyses/storedRow';
import { hasErrorCode } from '@/features/core/api/RequestFailure';
import { inBatches } from '@/features/core/inBatches';

import { lastSyncAt, storeAnswers, type SyncContext } from './syncContext';
import { afterAnswer, afterPull, claimGuestRows, needsPush, rowsOf } from './syncRules';

const REQUESTS_AT_ONCE = 6;
/** Answers are stored together, because iOS rewrites its whole store at every write. */
const ROWS_PER_WRITE = 250;

/** One full exchange. It rejects if anything was left undone, and is safe to repeat. */
export async function syncRecords(context: SyncContext): Promise<void> {
  await storeAnswers(context, (rows) => claimGuestRows(rows, context.ownerId));
  await pull(context);
  await push(context);
}

async function pull(context: SyncContext): Promise<void> {
  const { server, storage, ownerId } = context;
  const cursor = lastSyncAt(storage, ownerId);
  let page = await server.list(await cursor.read(), context);
  for (let since; (since = page.at(-1)?.changedAt); page = await server.list(since, context)) {
    await storeAnswers(context, (rows) =>
      page.map((record) => [record.id, afterPull(rows[record.id], record, ownerId)]),
    );
    await cursor.write(since);
  }
}

async function push(context: SyncContext): Promise<void> {
  const waiting = rowsOf(context.store.rows.getState(), context.ownerId).filter(needsPush);
  const errors: unknown[] = [];
  // The server's refusal of one row must not hold back the others.
  const canGoOn = (): boolean => errors.every((error) => hasErrorCode(error, 'bad_request'));

  for (const batch of inBatches(waiting, ROWS_PER_WRITE)) {
    const answers: [sent: Row, record: ServerRecord][] = [];
    const sendUntilEmpty = async (): Promise<void> => {
      for (let row; canGoOn() && (row = batch.pop());) {
        try {
          answers.push([row, await send(context, row)]);
        } catch (error) {
          errors.push(error);
        }
      }
    };
    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, sendUntilEmpty));
    await storeAnswers(context, (rows) =>
      answers.map(([sent, record]) => [sent.id, afterAnswer(rows[sent.id], record, sent)]),
    );
  }
  if (errors.length > 0) throw errors[0];
}

function send(context: SyncContext, row: Row): Promise<ServerRecord> {
  return row.syncState === 'deleted'
    ? context.server.remove(row.id, context)
    : context.server.put({ ...row, localAudioPath: null }, context);
}
