import type { Config } from './core/config';
import type { ReportFault } from './core/errors';
import type { Database } from './models/tables';
import type { Storage } from './modules/analyses/attachmentUseCases';
import { createLooseAudio } from './modules/analyses/looseAudio';
import { createAnalysisRepository } from './modules/analyses/repository';
import type { AudioStore } from './services/audio/audioStore';

interface Parts {
  db: Database;
  audioStore: AudioStore;
  now: () => number;
  report: ReportFault;
}

/** Joins the database and the audio store, for the server and for the operator's commands. */
export function createStorage(config: Config, { db, audioStore, now, report }: Parts): Storage {
  const limits = { ...config.limits, accountAudioBytes: config.accountAudioBytes };
  const { rememberedChanges } = limits;
  return {
    repository: createAnalysisRepository(db, { now, rememberedChanges, report }),
    looseAudio: createLooseAudio(db, audioStore, report),
    audioStore,
    limits,
    now,
  };
}
