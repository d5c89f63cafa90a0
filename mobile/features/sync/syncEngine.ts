import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { analysisStore, jobQueue } from '@/features/analyses/analysisStore';
import { audioSize } from '@/features/core/files/audioFiles';

import { syncServer } from './api';
import { createSyncEngine, type SyncStatus } from './createSyncEngine';

export const syncEngine = createSyncEngine({
  store: analysisStore,
  storage: AsyncStorage,
  uploads: jobQueue.storing,
  server: syncServer,
  hasAudio: async (path) => (await audioSize(path)) !== null,
});

export type SyncStanding = Omit<SyncStatus, 'failures' | 'retryAfterSec'> & { hasFailed: boolean };

export function useSyncStanding(): SyncStanding {
  return useStore(
    syncEngine.status,
    useShallow(({ failures, retryAfterSec: _wait, ...rest }) => ({
      ...rest,
      hasFailed: failures > 0,
    })),
  );
}
