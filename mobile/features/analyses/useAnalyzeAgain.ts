import { ANALYZER_VERSION } from '@key-and-tempo/contract';

import { tokenFor, useSession } from '@/features/account/sessionStore';
import { useIsOffline } from '@/features/core/deviceState';

import type { FailureCode, LocalAnalysis } from './localAnalysis';
import { type Job, retryAnalysis, useJobs, useRepeatFailures } from './pipeline';

export interface AnalyzeAgain {
  /** The result is an older analyzer's. */
  isOffered: boolean;
  obstacle: 'offline' | 'noAudio' | null;
  /** While it runs, the row keeps its earlier result. */
  job: Job | undefined;
  failure: FailureCode | null;
  start: () => void;
}

export function useAnalyzeAgain(analysis: LocalAnalysis): AnalyzeAgain {
  const { id, ownerId, status, analyzerVersion, localAudioPath, remoteAudioPath } = analysis;
  const isOffline = useIsOffline();
  const isOwner = useSession((state) => tokenFor(ownerId, state) !== null);
  const hasAudio = !!localAudioPath || (isOwner && !!remoteAudioPath);
  return {
    isOffered: status === 'done' && analyzerVersion < ANALYZER_VERSION,
    obstacle: !hasAudio ? 'noAudio' : isOffline ? 'offline' : null,
    job: useJobs((jobs) => jobs[id]),
    failure: useRepeatFailures((failures) => failures[id] ?? null),
    start: () => void retryAnalysis(id),
  };
}
