import {
  type Analysis,
  type AudioFormat,
  editsSchema,
  type ServerRecord,
  type Tombstone,
} from '@key-and-tempo/contract';

import { CodedError } from '../../core/errors';
import type { AudioStore } from '../../services/audioStore';
import type { AnalysisRepository, Unstamped } from './repository';

export interface Sync {
  /** One page of what changed after `since`, oldest change first. */
  list(ownerId: string, since?: string): Promise<ServerRecord[]>;
  /** Resolves to what is now stored, whether or not `incoming` won. */
  put(ownerId: string, incoming: Analysis): Promise<ServerRecord>;
  remove(ownerId: string, id: string): Promise<ServerRecord>;
  /** Resolves to the number of records that were deleted. */
  removeAll(ownerId: string): Promise<number>;
  findAudio(
    ownerId: string,
    id: string,
  ): Promise<{ folder: string; name: string; format: AudioFormat }>;
}

const toInstant = (time: number): string => new Date(time).toISOString();

export function createSync(
  repository: AnalysisRepository,
  audioStore: AudioStore,
  now: () => number,
): Sync {
  const notInFuture = (instant: string): number =>
    Math.max(0, Math.min(Date.parse(instant), now()));

  const tombstone = (id: string): Unstamped<Tombstone> => ({
    id,
    syncState: 'deleted',
    updatedAt: toInstant(now()),
  });

  function created(ownerId: string, incoming: Analysis): Analysis {
    return {
      ...incoming,
      ownerId,
      localAudioPath: null,
      remoteAudioPath: null,
      createdAt: toInstant(notInFuture(incoming.createdAt)),
      updatedAt: toInstant(notInFuture(incoming.updatedAt)),
      syncState: 'synced',
    };
  }

  function edited(stored: Analysis, incoming: Analysis): Analysis {
    // Clamping must not leave an edit level with the version that it replaces.
    const updatedAt = Math.max(notInFuture(incoming.updatedAt), Date.parse(stored.updatedAt) + 1);
    return { ...stored, ...editsSchema.parse(incoming), updatedAt: toInstant(updatedAt) };
  }

  return {
    list: (ownerId, since) => repository.listChangedAfter(ownerId, since ? Date.parse(since) : 0),

    put: (ownerId, incoming) =>
      repository.withLock(ownerId, async (history) => {
        const stored = await history.find(incoming.id);
        if (stored?.syncState === 'deleted') return stored;
        if (stored && Date.parse(incoming.updatedAt) <= Date.parse(stored.updatedAt)) return stored;
        const record = stored ? edited(stored, incoming) : created(ownerId, incoming);
        return (await history.save([record]))[0];
      }),

    // Audio goes first: a crash then leaves none behind, and a full disk gains room for the row.
    remove: (ownerId, id) =>
      repository.withLock(ownerId, async (history) => {
        await audioStore.erase(ownerId, id);
        const stored = await history.find(id);
        return stored?.syncState === 'deleted' ? stored : (await history.save([tombstone(id)]))[0];
      }),

    removeAll: (ownerId) =>
      repository.withLock(ownerId, async (history) => {
        await audioStore.eraseAll(ownerId);
        return (await history.save((await history.listLiveIds()).map(tombstone))).length;
      }),

    async findAudio(ownerId, id) {
      const stored = await repository.find(ownerId, id);
      if (!stored || stored.syncState === 'deleted' || !stored.remoteAudioPath) {
        throw new CodedError('not_found', 'The server has no audio for this analysis.');
      }
      return { ...audioStore.locate(ownerId, id), format: stored.format };
    },
  };
}
