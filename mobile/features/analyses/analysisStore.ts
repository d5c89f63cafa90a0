import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { accountId, isVisibleTo, useSession, viewerId } from '@/features/account/sessionStore';
import { clock } from '@/features/core/clock';
import { audioSize, removeAudio } from '@/features/core/files/audioFiles';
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

/** Android's cloud backup brings no copies of chosen files, so one missing means that all may be. */
export async function forgetAudioLeftBehind(): Promise<void> {
  const copies = Object.values(analysisStore.rows.getState())
    .filter(isAnalysis)
    .filter((row) => row.sourceType === 'upload' && row.status === 'done' && row.localAudioPath);
  const missing: LocalAnalysis[] = [];
  for (const row of copies) {
    if ((await audioSize(row.localAudioPath!)) === null) missing.push(row);
    else if (missing.length === 0) return;
  }
  await analysisStore.apply(() => missing.map((row) => [row.id, { ...row, localAudioPath: null }]));
}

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
