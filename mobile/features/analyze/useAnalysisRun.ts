import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { analysisStore, useAnalysis } from '@/features/analyses/analysisStore';
import {
  type AudioInput,
  type Outcome,
  retryAnalysis,
  type Run,
  startAnalysis,
  useJobs,
} from '@/features/analyses/pipeline';

export interface AnalysisRun {
  /**
   * The analysis that this screen is waiting on, that failed, or that finished while the user was
   * elsewhere. Show it with `AnalysisStatus`.
   */
  id: string | null;
  isWorking: boolean;
  /** Rejects only if the device could not store a row, in which case nothing was started. */
  start: (input: AudioInput) => Promise<Outcome>;
  retry: () => void;
  dismiss: () => void;
}

/** Runs an analysis from a screen, and opens its Result if the user is still there. */
export function useAnalysisRun(): AnalysisRun {
  const navigation = useNavigation();
  const [id, setId] = useState<string | null>(null);
  const isWorking = useJobs((jobs) => id !== null && id in jobs);
  const analysis = useAnalysis(id ?? '');

  // News of a result is shown once: it goes when the user next leaves the screen.
  useFocusEffect(
    useCallback(
      () => () =>
        setId((shown) => (analysisStore.find(shown ?? '')?.status === 'done' ? null : shown)),
      [],
    ),
  );

  async function follow(run: Run): Promise<Outcome> {
    setId(run.id);
    const outcome = await run.outcome;
    if (outcome === 'done' && navigation.isFocused()) {
      setId(null);
      router.push(`/result/${run.id}`);
    }
    return outcome;
  }

  return {
    id: analysis ? id : null,
    isWorking,
    start: async (input) => follow(await startAnalysis(input)),
    retry: () => void (id && follow(retryAnalysis(id))),
    dismiss: () => setId(null),
  };
}
