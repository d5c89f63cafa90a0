import type { ServerRecord } from '@key-and-tempo/contract';

import { mayPass } from '@/features/analyses/jobQueue';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { isAnalysis, type Row, rowsOf } from '@/features/analyses/storedRow';
import type { Caller } from '@/features/core/api/client';
import { hasErrorCode, RequestFailure } from '@/features/core/api/RequestFailure';
import { reportUnexpected } from '@/features/core/failures';
import { inBatches } from '@/features/core/inBatches';

import { callerOf, storeAnswers, type SyncContext } from './syncContext';
import { afterAnswers, afterLoss, needsAudioUpload, needsTimelineUpload } from './syncRules';

/** Some minutes of back-off. After that a file waits for the next sync. */
const TRIES = 8;
/** Timelines are small and many, so their answers are stored together. */
const TIMELINES_PER_WRITE = 100;

type PathField = 'localAudioPath' | 'localTimelinePath';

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
  /** By path, since uploads last started. */
  const tries = new Map<string, number>();
  /** Paths that would be refused again. They wait for the next launch. */
  const refused = new Set<string>();
  /** Ids that the server did not know. Their records are sent again, but only once. */
  const resent = new Set<string>();
  let isRunning = false;
  let isWanted = false;

  function waiting(field: PathField): LocalAnalysis[] {
    return rowsOf(store.rows.getState(), ownerId)
      .filter(field === 'localAudioPath' ? needsAudioUpload : needsTimelineUpload)
      .filter((row) => !refused.has(row[field]!) && (tries.get(row[field]!) ?? 0) < TRIES);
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

  /** Resolves to the server's answer, if there is one. A failure of one file stops no other. */
  async function upload(row: LocalAnalysis, field: PathField): Promise<ServerRecord[]> {
    const path = row[field]!;
    const triesBefore = tries.get(path) ?? 0;
    tries.set(path, TRIES);
    if (store.find(row.id)?.[field] !== path) return [];
    const timeline = field === 'localTimelinePath' && (await store.readTimeline(row));
    if (!timeline && (field === 'localTimelinePath' || !(await hasAudio(path)))) {
      await changeRow(row.id, (now) => (now[field] === path ? { ...now, [field]: null } : now));
      return [];
    }
    try {
      return [
        await inQueue((caller) =>
          timeline ? server.putTimeline(row, timeline, caller) : server.putAudio(row, path, caller),
        ),
      ];
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      if (['offline', 'cancelled', 'unauthorized'].includes(error.code)) throw error;
      if (hasErrorCode(error, 'not_found') && !resent.has(row.id)) {
        resent.add(row.id);
        await changeRow(row.id, afterLoss);
        listener.onRecordLost();
      } else if (hasErrorCode(error, 'account_full')) listener.onRoomKnown(true);
      else if (mayPass(error)) tries.set(path, triesBefore + 1);
      else if (!hasErrorCode(error, 'internal')) refused.add(path);
      return [];
    }
  }

  async function uploadAll(rows: LocalAnalysis[], field: PathField): Promise<void> {
    const answers: { record: ServerRecord }[] = [];
    try {
      for (const row of rows)
        for (const record of await upload(row, field)) answers.push({ record });
    } finally {
      await storeAnswers(context, (all) => afterAnswers(all, answers, ownerId));
    }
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

  /** False when there was nothing to try. */
  async function tryEachOnce(): Promise<boolean> {
    const timelines = waiting('localTimelinePath');
    for (const rows of inBatches(timelines, TIMELINES_PER_WRITE)) {
      await uploadAll(rows, 'localTimelinePath');
    }
    const audio = await audioThatFits();
    for (const row of audio) await uploadAll([row], 'localAudioPath');
    return timelines.length + audio.length > 0;
  }

  async function run(): Promise<void> {
    isRunning = true;
    while (isWanted && !signal.aborted) {
      isWanted = false;
      tries.clear();
      try {
        while (await tryEachOnce());
      } catch (error) {
        // After a lost connection, the next sync that succeeds starts it again.
        reportUnexpected(error);
      }
    }
    isRunning = false;
  }

  return () => {
    isWanted = true;
    if (!isRunning) void run();
  };
}
