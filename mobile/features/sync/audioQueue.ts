import type { Analysis } from '@key-and-tempo/contract';
import { z } from 'zod';

import { isFaultOfFile } from '@/features/analyses/localAnalysis';
import { RequestFailure, type RequestFailureCode } from '@/features/core/api/RequestFailure';
import { storedValue } from '@/features/core/storedValue';

import { storeAnswers, type SyncContext } from './syncContext';
import { afterPull, needsAudioUpload, rowsOf } from './syncRules';

const MINUTE_MS = 60_000;
/** Half the server's default allowance, which the user's own analyses share. */
const UPLOADS_PER_MINUTE = 15;
/** A full account takes the whole upload before it says so, so it is seldom asked again. */
const ACCOUNT_FULL_WAIT_MS = 24 * 60 * MINUTE_MS;

const isAboutOneFile = (code: RequestFailureCode): boolean =>
  isFaultOfFile(code) || code === 'bad_request' || code === 'internal';

/**
 * Uploads the audio that the server lacks, one file at a time and smallest first. The rows are the
 * queue, so it survives a restart. Call the result whenever there may be something new to send.
 */
export function createAudioQueue(context: SyncContext): () => void {
  const { store, storage, server, ownerId, signal, hasAudio, now } = context;
  const resumeAt = storedValue(storage, `audioResumeAt:${ownerId}`, z.number());
  const unsendable = new Set<string>();
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  /** Resolves to how long the queue must then wait. */
  async function upload(row: Analysis, path: string): Promise<number> {
    try {
      const record = await server.uploadAudio(row, path, context);
      await storeAnswers(context, (rows) =>
        rows[row.id] ? [[row.id, afterPull(rows[row.id], record, ownerId)]] : [],
      );
      return record.syncState === 'deleted' || record.remoteAudioPath ? 0 : ACCOUNT_FULL_WAIT_MS;
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      if (error.retryAfterSec) return error.retryAfterSec * 1000;
      if (!isAboutOneFile(error.code)) throw error;
      unsendable.add(row.id);
      return 0;
    }
  }

  async function nextFile(): Promise<[Analysis, string] | null> {
    const waiting = rowsOf(store.rows.getState(), ownerId)
      .filter(needsAudioUpload)
      .filter(({ id }) => !unsendable.has(id))
      .sort((a, b) => a.sizeBytes - b.sizeBytes);
    for (const row of waiting) {
      if (await hasAudio(row.localAudioPath)) return [row, row.localAudioPath];
      unsendable.add(row.id);
    }
    return null;
  }

  async function drain(): Promise<number> {
    const remainingMs = ((await resumeAt.read()) ?? 0) - now();
    if (remainingMs > 0) return Math.min(remainingMs, ACCOUNT_FULL_WAIT_MS);
    for (let sent = 0, file; !signal.aborted && (file = await nextFile()); sent++) {
      const waitMs = sent < UPLOADS_PER_MINUTE ? await upload(...file) : MINUTE_MS;
      if (waitMs > 0) return resumeAt.write(now() + waitMs).then(() => waitMs);
    }
    return 0;
  }

  async function run(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(timer);
    // After a lost connection, the next sync that succeeds starts it again.
    const waitMs = await drain().catch(() => 0);
    isRunning = false;
    if (waitMs > 0 && !signal.aborted) timer = setTimeout(run, waitMs);
  }

  return () => void run();
}
