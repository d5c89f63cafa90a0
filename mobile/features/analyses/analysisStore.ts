import type { Analysis } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession, viewerId } from '@/features/account/sessionStore';
import { clock } from '@/features/core/clock';
import { removeAudio } from '@/features/core/files/audioFiles';

import { createAnalysisStore } from './createAnalysisStore';
import { isVisibleTo, visibleAnalyses } from './visibility';

export const analysisStore = createAnalysisStore({
  storage: AsyncStorage,
  removeAudio,
  now: clock.now,
});

export function useAnalysis(id: string): Analysis | undefined {
  const viewer = useSession(viewerId);
  return useStore(analysisStore.rows, () => {
    const analysis = analysisStore.find(id);
    return analysis && isVisibleTo(viewer, analysis) ? analysis : undefined;
  });
}

export function useVisibleAnalyses(): Analysis[] {
  const rows = useStore(analysisStore.rows);
  const viewer = useSession(viewerId);
  return useMemo(() => visibleAnalyses(rows, viewer), [rows, viewer]);
}
