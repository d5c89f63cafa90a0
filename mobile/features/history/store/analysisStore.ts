import type { Analysis } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';

import { removeAudio } from '@/features/core/files/audioFiles';

import { createAnalysisStore } from './createAnalysisStore';

export const analysisStore = createAnalysisStore({
  storage: AsyncStorage,
  removeAudio,
  now: Date.now,
});

export function useAnalysis(id: string): Analysis | undefined {
  return useStore(analysisStore.rows, () => analysisStore.find(id));
}
