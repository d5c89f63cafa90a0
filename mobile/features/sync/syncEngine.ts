import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';

import { analysisStore } from '@/features/analyses/analysisStore';
import { clock } from '@/features/core/clock';
import { audioSize } from '@/features/core/files/audioFiles';

import { syncServer } from './api';
import { createSyncEngine } from './createSyncEngine';

export const syncEngine = createSyncEngine({
  store: analysisStore,
  storage: AsyncStorage,
  server: syncServer,
  hasAudio: async (path) => (await audioSize(path)) !== null,
  now: clock.now,
});

export function useHasSyncFailed(): boolean {
  return useStore(syncEngine.status, ({ failures }) => failures > 0);
}
