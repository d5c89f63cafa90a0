import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { accountId, isVisibleTo, useSession, viewerId } from '@/features/account/sessionStore';
import { clock } from '@/features/core/clock';
import { removeAudio } from '@/features/core/files/audioFiles';
import { readTextFile, writeTextFile } from '@/features/core/files/textFiles';

import { createAnalysisStore } from './createAnalysisStore';
import { createJobQueue } from './jobQueue';
import type { LocalAnalysis } from './localAnalysis';
import { isAnalysis, type Rows } from './storedRow';

export const analysisStore = createAnalysisStore({
  storage: AsyncStorage,
  files: { readText: readTextFile, writeText: writeTextFile, remove: removeAudio },
  now: clock.now,
  accountId,
});

export const jobQueue = createJobQueue(AsyncStorage);

export function visibleAnalyses(
  rows: Rows = analysisStore.rows.getState(),
  viewer = viewerId(),
): LocalAnalysis[] {
  return Object.values(rows).filter(
    (row): row is LocalAnalysis => isAnalysis(row) && isVisibleTo(viewer, row),
  );
}

export function useAnalysis(id: string): LocalAnalysis | undefined {
  const viewer = useSession(viewerId);
  return useStore(analysisStore.rows, () => {
    const analysis = analysisStore.find(id);
    return analysis && isVisibleTo(viewer, analysis) ? analysis : undefined;
  });
}

export function useVisibleAnalyses(): LocalAnalysis[] {
  const rows = useStore(analysisStore.rows);
  const viewer = useSession(viewerId);
  return useMemo(() => visibleAnalyses(rows, viewer), [rows, viewer]);
}
