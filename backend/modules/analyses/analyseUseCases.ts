import {
  type Analysis,
  type AudioFormat,
  editsSchema,
  type ServerRecord,
  type SourceType,
} from '@key-and-tempo/contract';

import type { AnalysisPool } from '../../services/analysis/pool';
import type { AudioStore } from '../../services/audioStore';
import type { AnalysisRepository } from './repository';

export interface Upload {
  /** A temporary file that the caller removes. */
  path: string;
  id: string;
  title: string;
  sourceType: SourceType;
  fileName: string;
  format: AudioFormat;
  sizeBytes: number;
}

export interface Analyse {
  /** Keeps nothing and never touches the database. */
  forGuest(upload: Upload, signal: AbortSignal): Promise<Analysis>;
  forAccount(ownerId: string, upload: Upload, signal: AbortSignal): Promise<ServerRecord>;
}

interface Adapters {
  pool: AnalysisPool;
  repository: AnalysisRepository;
  audioStore: AudioStore;
  accountAudioBytes: number;
  now: () => number;
}

/** Another upload can add nothing to a record that is deleted or has its audio. */
const isComplete = (record: ServerRecord): boolean =>
  record.syncState === 'deleted' || record.remoteAudioPath !== null;

export function createAnalyse(adapters: Adapters): Analyse {
  const { pool, repository, audioStore, accountAudioBytes, now } = adapters;

  async function forGuest({ path, ...facts }: Upload, signal: AbortSignal): Promise<Analysis> {
    const measurement = await pool.analyse(path, signal);
    const createdAt = new Date(now()).toISOString();
    return {
      ...facts,
      ...measurement,
      ownerId: null,
      transposeSemitones: 0,
      keyOverride: null,
      bpmOverride: null,
      capoFret: null,
      editedAt: {},
      hasTimeline: false,
      analyzerVersion: 1,
      localAudioPath: null,
      remoteAudioPath: null,
      status: 'done',
      errorCode: null,
      createdAt,
      updatedAt: createdAt,
      changedAt: null,
      syncState: 'local',
    };
  }

  async function forAccount(ownerId: string, upload: Upload, signal: AbortSignal) {
    const { id, path, sizeBytes } = upload;
    const known = await repository.find(ownerId, id);
    if (known && isComplete(known)) return known;
    const [analysis] = await Promise.all([forGuest(upload, signal), audioStore.flush(path)]);

    return repository.withLock(ownerId, async (history) => {
      // It may have been edited, deleted or uploaded again during the analysis.
      const stored = await history.find(id);
      if (stored && isComplete(stored)) return stored;
      const kept = stored?.syncState !== 'deleted' && stored && keptOnRepeat(stored);
      const hasRoom = (await history.storedAudioBytes()) + sizeBytes <= accountAudioBytes;
      const remoteAudioPath = hasRoom ? `/analyses/${id}/audio` : null;
      const [saved] = await history.save([
        { ...analysis, ...kept, ownerId, remoteAudioPath, syncState: 'synced' },
      ]);
      // Before the commit, so that no record ever names audio that is not there.
      if (hasRoom) await audioStore.keep(ownerId, id, path);
      return saved;
    });
  }

  return { forGuest, forAccount };
}

function keptOnRepeat(stored: Analysis): Partial<Analysis> {
  return { ...editsSchema.parse(stored), createdAt: stored.createdAt, updatedAt: stored.updatedAt };
}
