import type { ServerRecord } from '@key-and-tempo/contract';

import { isDiskFull } from '../../core/errors';
import type { Attachments, Storage } from './attachmentUseCases';
import { deletedEntry, type Entry, liveEntry, requireRoom, toRecord } from './entry';
import type { Change } from './lockedHistory';
import { afterPut, type PutRequest } from './recordRules';
import type { History } from './repository';

export interface Sync {
  /** One page of what changed after `since`, oldest change first. */
  list(ownerId: string, since?: string): Promise<ServerRecord[]>;
  /** Resolves to what is now stored, whether or not the request won. */
  put(ownerId: string, id: string, request: PutRequest): Promise<ServerRecord>;
  remove(ownerId: string, id: string): Promise<ServerRecord>;
  /** Resolves to the number of records that were deleted. */
  removeAll(ownerId: string): Promise<number>;
  /** Whether a write with one of these times is missing from the account's past. */
  hasLost(ownerId: string, changedAt: string[]): Promise<boolean>;
  /** The records with these ids, after looking in the store for each one's audio. */
  check(ownerId: string, ids: string[]): Promise<ServerRecord[]>;
}

type TombstoneFor = (id: string, before: Change['before']) => Change;

const CHECKS_AT_ONCE = 16;

export function createSync(attachments: Attachments, storage: Storage): Sync {
  const { repository, audioStore, looseAudio, limits, now } = storage;
  const records = (ownerId: string, entries: Entry[]): ServerRecord[] =>
    entries.map((entry) => toRecord(ownerId, entry));

  /** Runs a change that leaves tombstones, and then erases their audio. */
  async function withDeletions<Result>(
    ownerId: string,
    change: (history: History, tombstoneFor: TombstoneFor) => Promise<Result>,
  ): Promise<Result> {
    const audioKeys: string[] = [];
    const tombstoneFor: TombstoneFor = (id, before) => {
      if (before?.audioKey) audioKeys.push(before.audioKey);
      return { before, after: deletedEntry(id, now()) };
    };
    const attempt = () => repository.withLock(ownerId, (history) => change(history, tombstoneFor));
    const result = await attempt().catch(async (error: unknown) => {
      if (!isDiskFull(error)) throw error;
      // Only then does the audio go first, to make room for the tombstones.
      await audioStore.delete(audioKeys.splice(0));
      return attempt();
    });
    await looseAudio.erase(audioKeys);
    return result;
  }

  return {
    list: async (ownerId, since) =>
      records(ownerId, await repository.listChangedAfter(ownerId, since ? Date.parse(since) : 0)),

    async put(ownerId, id, request) {
      const saved = await repository.withLock(ownerId, async (history) => {
        const before = await history.find(id);
        if (before?.state === 'deleted') return before;
        const stored = before?.state === 'live' ? before.content : undefined;
        const after = liveEntry(id, afterPut(stored, request, now()), before);
        if (!before) requireRoom(history.usage, limits, 'live');
        // A timeline belongs to the findings that it came with.
        if (after.content.analyzerVersion !== stored?.analyzerVersion) after.timelineBytes = 0;
        return history.save({ before, after });
      });
      return toRecord(ownerId, saved);
    },

    async remove(ownerId, id) {
      const tombstone = await withDeletions(ownerId, async (history, tombstoneFor) => {
        const before = await history.find(id);
        if (before?.state === 'deleted') return before;
        if (!before) requireRoom(history.usage, limits, 'deleted');
        return history.save(tombstoneFor(id, before));
      });
      return toRecord(ownerId, tombstone);
    },

    // In short transactions, between which other requests are served.
    async removeAll(ownerId) {
      for (let count = 0, lastId = ''; ;) {
        const removed = await withDeletions(ownerId, async (history, tombstoneFor) => {
          const live = await history.listLiveAfter(lastId);
          return history.saveAll(live.map((before) => tombstoneFor(before.id, before)));
        });
        if (removed.length === 0) return count;
        count += removed.length;
        lastId = removed[removed.length - 1].id;
      }
    },

    hasLost: async (ownerId, changedAt) =>
      !(await repository.knowsChanges(ownerId, changedAt.map(Date.parse))),

    async check(ownerId, ids) {
      const entries = await repository.findAll(ownerId, ids);
      const verified: Entry[] = [];
      while (entries.length > 0) {
        const some = entries.splice(0, CHECKS_AT_ONCE);
        verified.push(
          ...(await Promise.all(some.map((entry) => attachments.verifyAudio(ownerId, entry)))),
        );
      }
      return records(ownerId, verified);
    },
  };
}
