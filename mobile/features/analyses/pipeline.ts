import type { Analysis, ServerRecord } from '@key-and-tempo/contract';
import { create } from 'zustand';

import { useSession } from '@/features/account/sessionStore';
import { RequestFailure, hasErrorCode } from '@/features/core/api/RequestFailure';
import { clock } from '@/features/core/clock';
import { audioSize, removeAudio } from '@/features/core/files/audioFiles';
import { newId } from '@/features/core/newId';

import { analysisStore } from './analysisStore';
import { postAnalysis } from './api';
import type { FailureCode } from './localAnalysis';
import { adoptAnswer, type AudioDetails, pendingAnalysis } from './newAnalysis';

export interface AudioInput {
  details: AudioDetails;
  /** A recording is already among the app's files, and stays there if cancelled. */
  audio: { path: string } | { keepAs: (path: string) => Promise<void> };
}

export type Outcome = 'done' | 'failed' | 'cancelled';

export interface Run {
  id: string;
  /** Never rejects: a failure is stored on the row. */
  outcome: Promise<Outcome>;
}

interface Job {
  /** From 0 to 1. At 1 the server is analysing. */
  uploaded: number;
  cancel: () => void;
}

/** The analyses under way, by id. They go on whichever screen is showing. */
export const useJobs = create<Partial<Record<string, Job>>>(() => ({}));

/** Stores a pending row and starts on it. Rejects only if the row could not be stored. */
export async function startAnalysis({ details, audio }: AudioInput): Promise<Run> {
  const id = newId();
  const isRecording = 'path' in audio;
  const localAudioPath = isRecording ? audio.path : `audio/${id}.${details.format}`;
  const ownerId = useSession.getState().session?.userId ?? null;
  const createdAt = new Date(clock.now()).toISOString();
  await analysisStore.add(pendingAnalysis({ ...details, id, ownerId, localAudioPath, createdAt }));

  return runJob(id, {
    prepare: async () => (isRecording ? undefined : audio.keepAs(localAudioPath)),
    async undo() {
      await analysisStore.remove(id, { keepAudio: true });
      // Not left to the store: the row may have been deleted while its audio was being copied.
      if (!isRecording) await removeAudio(localAudioPath);
    },
  });
}

export function retryAnalysis(id: string): Run {
  if (useJobs.getState()[id]) return { id, outcome: Promise.resolve('cancelled') };
  const userId = useSession.getState().session?.userId ?? null;
  return runJob(id, {
    prepare: () =>
      analysisStore.update(id, (row) => ({
        status: 'pending',
        errorCode: null,
        ownerId: row.ownerId ?? userId,
      })),
    undo: () => markFailed(id, 'cancelled'),
  });
}

interface JobSteps {
  prepare: () => Promise<void>;
  /** What Cancel leaves behind. */
  undo: () => Promise<void>;
}

function runJob(id: string, { prepare, undo }: JobSteps): Run {
  const request = new AbortController();
  const cancel = (): void => request.abort();
  const report = (uploaded: number): void => useJobs.setState({ [id]: { uploaded, cancel } });
  const stopWatching = analysisStore.rows.subscribe(() => !analysisStore.find(id) && cancel());
  report(0);

  async function attempt(): Promise<Outcome> {
    try {
      await prepare();
      return await analyzeRow(id, request.signal, report);
    } catch (error) {
      if (!request.signal.aborted) {
        return markFailed(id, error instanceof RequestFailure ? error.code : 'device_full').then(
          () => 'failed',
        );
      }
      await undo();
      return 'cancelled';
    }
  }

  const outcome = attempt()
    // Storage refused even the failure. A row without a job is shown as failed all the same.
    .catch((): Outcome => 'failed')
    .finally(() => {
      stopWatching();
      useJobs.setState(({ [id]: _finished, ...others }) => others, true);
    });
  return { id, outcome };
}

async function analyzeRow(
  id: string,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Outcome> {
  const row = analysisStore.find(id);
  if (!row) throw new RequestFailure('cancelled');
  const audioPath = row.localAudioPath;
  if (!audioPath || (await audioSize(audioPath)) === null) {
    await markFailed(id, 'audio_missing');
    return 'failed';
  }

  const answer = await postAsOwnerOrGuest(row, (token) =>
    postAnalysis(row, { audioPath, token, signal, onProgress }),
  );
  if (answer.syncState === 'deleted') {
    await analysisStore.remove(id);
    return 'cancelled';
  }
  await analysisStore.update(id, (current) => adoptAnswer(current, answer));
  return 'done';
}

async function postAsOwnerOrGuest(
  row: Analysis,
  post: (token: string | null) => Promise<ServerRecord>,
): Promise<ServerRecord> {
  const { session } = useSession.getState();
  const token = session?.userId === row.ownerId ? session.idToken : null;
  try {
    return await post(token);
  } catch (error) {
    if (token && hasErrorCode(error, 'unauthorized')) return post(null);
    throw error;
  }
}

function markFailed(id: string, errorCode: FailureCode): Promise<void> {
  // A sync may have brought the result while the upload's own answer was lost.
  return analysisStore.update(id, ({ status }) =>
    status === 'done' ? {} : { status: 'failed', errorCode },
  );
}
