import { SYNC_PAGE_SIZE } from '@key-and-tempo/contract';

import { createSerialQueue } from '@/features/core/serialQueue';

import { createAnalyse } from '../../../backend/modules/analyses/analyseUseCases';
import { createSync } from '../../../backend/modules/analyses/syncUseCases';
import { sampleAnalysis } from '../support/sampleAnalysis';

/** The backend's own use cases, over records in memory and an analyser with one answer. */
export function serverRules({ now = () => Date.now(), accountAudioBytes = Infinity } = {}) {
  const accounts = new Map();
  const recordsOf = (ownerId) =>
    accounts.get(ownerId) ?? accounts.set(ownerId, new Map()).get(ownerId);
  const live = (ownerId) =>
    [...recordsOf(ownerId).values()].filter(({ syncState }) => syncState !== 'deleted');
  const inTurn = createSerialQueue();
  let lastChangedAt = 0;

  const history = (ownerId) => ({
    find: async (id) => recordsOf(ownerId).get(id),
    listLiveIds: async () => live(ownerId).map(({ id }) => id),
    storedAudioBytes: async () =>
      live(ownerId).reduce((sum, row) => sum + (row.remoteAudioPath ? row.sizeBytes : 0), 0),
    save: async (records) =>
      records.map((record) => {
        lastChangedAt = Math.max(now(), lastChangedAt + 1);
        const saved = { ...record, changedAt: new Date(lastChangedAt).toISOString() };
        recordsOf(ownerId).set(saved.id, saved);
        return saved;
      }),
  });
  const repository = {
    find: (ownerId, id) => history(ownerId).find(id),
    withLock: (ownerId, change) => inTurn(() => change(history(ownerId))),
    listChangedAfter: async (ownerId, time) =>
      [...recordsOf(ownerId).values()]
        .filter(({ changedAt }) => Date.parse(changedAt) > time)
        .sort((a, b) => Date.parse(a.changedAt) - Date.parse(b.changedAt))
        .slice(0, SYNC_PAGE_SIZE),
  };

  const done = async () => undefined;
  const audioStore = { flush: done, keep: done, erase: done, eraseAll: done };
  const { id, title, sourceType, fileName, format, sizeBytes, ...measured } = sampleAnalysis();
  const pool = { analyse: async () => measured };
  const analyse = createAnalyse({ pool, repository, audioStore, accountAudioBytes, now });

  return {
    ...createSync(repository, audioStore, now),
    live,
    upload: (ownerId, { id, title, sourceType, fileName, format, sizeBytes }) =>
      analyse.forAccount(ownerId, { id, title, sourceType, fileName, format, sizeBytes }),
  };
}
