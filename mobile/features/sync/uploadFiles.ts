import type { ServerRecord } from '@key-and-tempo/contract';

import { mayPass } from '@/features/analyses/jobQueue';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { isAnalysis, type Row, rowsOf } from '@/features/analyses/storedRow';
import type { Caller } from '@/features/core/api/client';
import { hasErrorCode, RequestFailure } from '@/features/core/api/RequestFailure';
import { reportUnexpected } from '@/features/core/failures';
import { inBatches } from '@/features/core/tasks';

import { callerOf, storeAnswers, type SyncContext } from './syncContext';
import { afterAnswers, afterLoss, needsAudioUpload, needsTimelineUpload } from './syncRules';

/** Some minutes of back-off. After that a file waits for the next sync. */
const TRIES = 8;
/** Timelines are small and many, so their answers are stored together. */
const KINDS = {
  localTimelinePath: { isWaiting: needsTimelineUpload, perWrite: 100 },
  localAudioPath: { isWaiting: needsAudioUpload, perWrite: 1 },
};
type PathField = keyof typeof KINDS;

interface UploadListener {
  onRoomKnown: (isAccountFull: boolean) => void;
  /** The server lacks a record that it once had, and a sync has to send it again. */
  onRecordLost: () => void;
}

/**
 * Sends the timelines and then the audio that the server lacks, smallest first, through the job
 * queue. Call the result whenever there may be something new to send.
 */
export function createUploader(context: SyncContext, listener: UploadListener): () => void {
  const { store, server, uploads, ownerId, signal, hasAudio } = context;
  /** Paths that would be refused again. They wait for the next launch. */
  const refused = new Set<string>();
  /** Ids that the server did not know. Their records are sent again, but only once. */
  const resent = new Set<string>();
  let isRunning = false;
  let isWanted = false;

  function waiting(field: PathField): LocalAnalysis[] {
    return rowsOf(store.rows.getState(), ownerId)
      .filter(KINDS[field].isWaiting)
      .filter((row) => !refused.has(row[field]!));
  }

  function inQueue<Result>(
    send: (caller: Caller) => Promise<Result>,
    retries = 0,
  ): Promise<Result> {
    const attempt = (onAllowanceSpent: Caller['onAllowanceSpent']): Promise<Result> =>
      send({ ...callerOf(context), onAllowanceSpent });
    return uploads.run({ signal, retries, attempt });
  }

  function changeRow(id: string, change: (row: LocalAnalysis) => Row): Promise<void> {
    return storeAnswers(context, (rows) =>
      rows[id] && isAnalysis(rows[id]) ? [[id, change(rows[id])]] : [],
    );
  }

  /** Null when the file is not to be tried again for now. A failure of one file stops no other. */
  async function upload(
    row: LocalAnalysis,
    field: PathField,
  ): Promise<ServerRecord | 'dropped' | null> {
    const path = row[field]!;
    if (store.find(row.id)?.[field] !== path) return null;
    const timeline = field === 'localTimelinePath' && (await store.readTimeline(row));
    const isThere = field === 'localTimelinePath' ? timeline : await hasAudio(path);
    if (!isThere) {
      await changeRow(row.id, (now) => (now[field] === path ? { ...now, [field]: null } : now));
      return null;
    }
    try {
      return await inQueue((caller) =>
        timeline ? server.putTimeline(row, timeline, caller) : server.putAudio(row, path, caller),
      );
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      if (['offline', 'cancelled', 'unauthorized'].includes(error.code)) throw error;
      if (mayPass(error)) return 'dropped';
      if (hasErrorCode(error, 'not_found') && !resent.has(row.id)) {
        resent.add(row.id);
        await changeRow(row.id, afterLoss);
        listener.onRecordLost();
      } else if (hasErrorCode(error, 'account_full')) listener.onRoomKnown(true);
      else if (!hasErrorCode(error, 'internal')) refused.add(path);
      return null;
    }
  }

  /** Resolves to the rows whose upload was dropped. */
  async function tryEach(rows: LocalAnalysis[], field: PathField): Promise<LocalAnalysis[]> {
    const dropped: LocalAnalysis[] = [];
    for (const batch of inBatches(rows, KINDS[field].perWrite)) {
      const answers: { record: ServerRecord }[] = [];
      try {
        for (const row of batch) {
          const record = await upload(row, field);
          if (record === 'dropped') dropped.push(row);
          else if (record) answers.push({ record });
        }
      } finally {
        await storeAnswers(context, (all) => afterAnswers(all, answers, ownerId));
      }
    }
    return dropped;
  }

  /** The server is asked first, so that no file is sent only to be refused. */
  async function audioThatFits(): Promise<LocalAnalysis[]> {
    const rows = waiting('localAudioPath').sort((a, b) => a.sizeBytes - b.sizeBytes);
    if (rows.length === 0) return (listener.onRoomKnown(false), []);
    const { audioBytes, audioLimitBytes } = await inQueue(server.usage, TRIES);
    let roomBytes = audioLimitBytes - audioBytes;
    const fitting = rows.filter(({ sizeBytes }) => (roomBytes -= sizeBytes) >= 0);
    listener.onRoomKnown(fitting.length < rows.length);
    return fitting;
  }

  async function sendWaiting(): Promise<void> {
    let timelines = await tryEach(waiting('localTimelinePath'), 'localTimelinePath');
    let audio = await tryEach(await audioThatFits(), 'localAudioPath');
    // New work does not wait for these, and the round that it starts includes them.
    for (let tries = 1; tries < TRIES && !isWanted; tries++) {
      timelines = await tryEach(timelines, 'localTimelinePath');
      audio = await tryEach(audio, 'localAudioPath');
    }
  }

  async function run(): Promise<void> {
    isRunning = true;
    while (isWanted && !signal.aborted) {
      isWanted = false;
      // After a lost connection, the next sync that succeeds starts it again.
      await sendWaiting().catch(reportUnexpected);
    }
    isRunning = false;
  }

  return () => {
    isWanted = true;
    if (!isRunning) void run();
  };
}
