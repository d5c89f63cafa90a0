import { type AnalysisAnswer, analysisSchema } from '@key-and-tempo/contract';
import { create, useStore } from 'zustand';

import { accountId, tokenFor } from '@/features/account/sessionStore';
import type { Caller } from '@/features/core/api/client';
import { hasErrorCode, RequestFailure } from '@/features/core/api/RequestFailure';
import { clock } from '@/features/core/clock';
import { isDeviceFull, reportUnexpected } from '@/features/core/failures';
import { audioSize, removeAudio } from '@/features/core/files/audioFiles';
import { newId } from '@/features/core/newId';
import { createSerialQueue } from '@/features/core/tasks';

import { analysisStore, jobQueue, visibleAnalyses } from './analysisStore';
import { analyzeStoredAudio, postAnalysis } from './api';
import type { Pause } from './jobQueue';
import {
  type AudioDetails,
  type FailureCode,
  failureCodeOf,
  type LocalAnalysis,
  pendingAnalysis,
} from './localAnalysis';
import { adoptAnswer } from './mergeRecord';
import { isAnalysis } from './storedRow';

/** A file that the user chose. It is discarded here, once it is copied or no longer wanted. */
interface ChosenFile {
  keepAs: (path: string) => Promise<void>;
  discard: () => void;
}

export interface AudioInput {
  details: AudioDetails;
  /** A recording is already among the app's files, and stays there if cancelled. */
  audio: { path: string } | ChosenFile;
  /** For a take that was kept after sign-out. Otherwise the row is the current account's. */
  ownerId?: string | null;
}

export type Outcome = 'done' | 'failed' | 'cancelled';

export interface Run {
  id: string;
  /** Never rejects: a failure is stored on the row. */
  outcome: Promise<Outcome>;
}

export interface Job {
  phase: 'copying' | 'waiting' | 'sending';
  /** From 0 to 1. At 1 the server is analyzing. */
  uploaded: number;
  cancel: () => void;
}

const RETRIES_IN_BATCH = 7;

/** The analyses under way, by id. They go on whichever screen is showing. */
export const useJobs = create<Partial<Record<string, Job>>>(() => ({}));

/** Why the last "Analyze again" failed, by id. The row itself keeps its earlier result. */
export const useRepeatFailures = create<Partial<Record<string, FailureCode>>>(() => ({}));

/** Why the waiting analyses are held back, or null when they are not. */
export function useQueuePause(): Pause | null {
  return useStore(jobQueue.analyzing.pause);
}

/** By id. One stays here after a failed copy, so that Retry can repeat it. */
const uncopied = new Map<string, ChosenFile>();
const copyInTurn = createSerialQueue();

analysisStore.rows.subscribe(() => {
  for (const id of new Set([...Object.keys(useJobs.getState()), ...uncopied.keys()])) {
    if (analysisStore.find(id)) continue;
    const job = useJobs.getState()[id];
    if (job) job.cancel();
    else discardChosen(id);
  }
});

function discardChosen(id: string): void {
  const file = uncopied.get(id);
  uncopied.delete(id);
  try {
    file?.discard();
  } catch (error) {
    reportUnexpected(error);
  }
}

/** Stores a pending row for each, and starts on them. Rejects only if the rows could not be stored. */
export async function startAnalyses(inputs: AudioInput[]): Promise<Run[]> {
  let rows: LocalAnalysis[] = [];
  await analysisStore.apply(() => (rows = rowsFor(inputs)).map((row) => [row.id, row]));
  return rows.map(({ id }, index) => {
    const { audio } = inputs[index];
    discardChosen(id);
    if ('keepAs' in audio) uncopied.set(id, audio);
    return runJob(id);
  });
}

export async function startAnalysis(input: AudioInput): Promise<Run> {
  return (await startAnalyses([input]))[0];
}

/** A file that failed before gets its row back. A pending row keeps the code of its last failure. */
function rowsFor(inputs: AudioInput[]): LocalAnalysis[] {
  const isInBatch = inputs.length > 1;
  const failed = visibleAnalyses().filter(
    (row) => row.status === 'failed' && row.sourceType === 'upload' && !useJobs.getState()[row.id],
  );
  const now = clock.now();
  return inputs.map(({ details, audio, ownerId }, index) => {
    const earlier = failed.findIndex(
      ({ fileName, sizeBytes }) => fileName === details.fileName && sizeBytes === details.sizeBytes,
    );
    const id = earlier < 0 ? newId() : failed[earlier].id;
    const localAudioPath = 'path' in audio ? audio.path : `audio/${id}.${details.format}`;
    const shared = { id, localAudioPath, isInBatch };
    if (earlier >= 0) return { ...failed.splice(earlier, 1)[0], ...shared, status: 'pending' };
    // A millisecond apart, so that their order outlasts a restart.
    const createdAt = new Date(now + index).toISOString();
    return pendingAnalysis({ ...details, ...shared, ownerId: ownerId ?? accountId(), createdAt });
  });
}

/** Analyzes a failed row once more, or a finished one whose analyzer is out of date. */
export function retryAnalysis(id: string): Run {
  if (useJobs.getState()[id]) return { id, outcome: Promise.resolve('cancelled') };
  useRepeatFailures.setState({ [id]: undefined });
  return runJob(id);
}

/** Goes on with the batch that the last launch left unfinished. */
export function resumeAnalyses(): void {
  Object.values(analysisStore.rows.getState())
    .filter(isAnalysis)
    .filter(({ status }) => status === 'pending')
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .forEach(({ id }) => retryAnalysis(id));
}

export function cancelAnalyses(ids: string[]): void {
  for (const id of ids) useJobs.getState()[id]?.cancel();
}

class JobFailure extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
  }
}

function runJob(id: string): Run {
  const request = new AbortController();
  const { signal } = request;
  const cancel = (): void => request.abort();
  const report = (phase: Job['phase'], uploaded = 0): void =>
    useJobs.setState({ [id]: { phase, uploaded, cancel } });
  report(uncopied.has(id) ? 'copying' : 'waiting');

  async function work(): Promise<Outcome> {
    const { status, isInBatch } = rowOf(id);
    if (status === 'failed') await analysisStore.update(id, unlessDone({ status: 'pending' }));
    if (uncopied.has(id)) await copyInTurn(() => copyChosen(id, signal));
    report('waiting');
    const isPatient = isInBatch && status !== 'done';
    const answer = await jobQueue.analyzing.run({
      signal,
      isUrgent: !isPatient,
      retries: isPatient ? RETRIES_IN_BATCH : 0,
      attempt(onAllowanceSpent) {
        report('sending');
        const onProgress = (uploaded: number): void => report('sending', uploaded);
        return send(id, { signal, onAllowanceSpent }, onProgress).catch((error: unknown) => {
          report('waiting');
          throw error;
        });
      },
    });
    return adopt(id, answer);
  }

  const outcome = work()
    .catch(async (error: unknown): Promise<Outcome> => {
      if (signal.aborted) return undo(id).then(() => 'cancelled');
      await markFailed(id, error instanceof JobFailure ? error.code : failureCodeOf(error));
      return 'failed';
    })
    // Storage refused even the failure. A row without a job is shown as failed all the same.
    .catch((error: unknown): Outcome => (reportUnexpected(error), 'failed'))
    .finally(() => {
      if (!analysisStore.find(id)) discardChosen(id);
      useJobs.setState(({ [id]: _finished, ...others }) => others, true);
    });
  return { id, outcome };
}

function rowOf(id: string): LocalAnalysis {
  const row = analysisStore.find(id);
  if (!row) throw new RequestFailure('cancelled');
  return row;
}

async function copyChosen(id: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) throw new RequestFailure('cancelled');
  const path = rowOf(id).localAudioPath!;
  await removeAudio(path);
  await uncopied
    .get(id)!
    .keepAs(path)
    .catch((error: unknown) => {
      throw new JobFailure(isDeviceFull(error) ? 'device_full' : 'copy_failed');
    });
  discardChosen(id);
  // The store could not remove a file that was still being copied.
  if (!analysisStore.find(id)) await removeAudio(path);
}

async function send(
  id: string,
  caller: Omit<Caller, 'token'>,
  onProgress: (fraction: number) => void,
): Promise<AnalysisAnswer> {
  const row = rowOf(id);
  const token = tokenFor(row.ownerId);
  const audioPath = row.localAudioPath;
  if (token && row.remoteAudioPath) {
    onProgress(1);
    try {
      return await analyzeStoredAudio(id, { ...caller, token });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'unauthorized')) throw error;
    }
  }
  if (!audioPath || (await audioSize(audioPath)) === null) throw new JobFailure('audio_missing');

  const post = (token: string | null): Promise<AnalysisAnswer> =>
    postAnalysis(row, { ...caller, token, audioPath, onProgress });
  // A finished row goes as a guest's: a record made afresh would outdate the user's corrections.
  if (!token || row.status === 'done') return post(null);
  return post(token).catch((error: unknown) => {
    if (hasErrorCode(error, 'unauthorized')) return post(null);
    throw error;
  });
}

async function adopt(id: string, answer: AnalysisAnswer): Promise<Outcome> {
  if (answer.syncState === 'deleted') {
    await analysisStore.remove(id);
    return 'cancelled';
  }
  const record = analysisSchema.parse(answer);
  await analysisStore.update(id, (row) => adoptAnswer(row, record), answer);
  return 'done';
}

/** Cancel removes a new row, leaves one that had failed as failed, and a finished one as it is. */
async function undo(id: string): Promise<void> {
  const row = analysisStore.find(id);
  if (!row || row.status === 'done') return;
  if (row.errorCode) return markFailed(id, 'cancelled');
  await analysisStore.remove(id, { keepAudio: row.sourceType === 'record' });
}

/** A sync may bring the result at any time, when an upload's own answer was lost. */
function unlessDone(change: Partial<LocalAnalysis>): (row: LocalAnalysis) => typeof change {
  return ({ status }) => (status === 'done' ? {} : change);
}

async function markFailed(id: string, errorCode: FailureCode): Promise<void> {
  if (analysisStore.find(id)?.status === 'done') useRepeatFailures.setState({ [id]: errorCode });
  else await analysisStore.update(id, unlessDone({ status: 'failed', errorCode }));
}
