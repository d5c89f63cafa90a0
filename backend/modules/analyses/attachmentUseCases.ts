import type { Readable } from 'node:stream';

import type { AudioFormat, ServerRecord, Timeline } from '@key-and-tempo/contract';

import { CodedError, serverBusy } from '../../core/errors';
import type { AudioStore, ByteRange } from '../../services/audio/audioStore';
import {
  type AccountLimits,
  type Entry,
  type FoundEntry,
  type LiveEntry,
  toRecord,
  type Usage,
} from './entry';
import type { LooseAudio, NewAudio } from './looseAudio';
import { noSuchRecord } from './recordRules';
import type { AnalysisRepository, History } from './repository';
import { packTimeline } from './rowFormat';

export interface StoredAudio {
  format: AudioFormat;
  sizeBytes: number;
  read(range?: ByteRange): Promise<Readable>;
}

/** A record's audio and timeline, which are stored apart from it. */
export interface Attachments {
  /** The entry, corrected if the store has lost its audio or has it again. */
  verifyAudio(ownerId: string, entry: Entry): Promise<Entry>;
  findAudio(ownerId: string, id: string): Promise<StoredAudio>;
  putAudio(audio: NewAudio): Promise<ServerRecord>;
  findTimeline(ownerId: string, id: string): Promise<Timeline>;
  /** It stores nothing if `analyzerVersion` is given and is not the record's. */
  putTimeline(
    ownerId: string,
    id: string,
    timeline: Timeline,
    analyzerVersion?: number,
  ): Promise<ServerRecord>;
}

export interface Storage {
  repository: AnalysisRepository;
  audioStore: AudioStore;
  looseAudio: LooseAudio;
  limits: AccountLimits;
  now: () => number;
}

export const hasAudioRoom = (usage: Usage, sizeBytes: number, limits: AccountLimits): boolean =>
  usage.audioBytes + sizeBytes <= limits.accountAudioBytes;

export const hasTimelineRoom = (
  usage: Usage,
  entry: LiveEntry,
  packed: Buffer,
  limits: AccountLimits,
): boolean =>
  usage.timelineBytes - entry.timelineBytes + packed.length <= limits.accountTimelineBytes;

/** Gives an entry the audio that was stored under `audioKey`. */
export async function withAudio(
  history: History,
  entry: LiveEntry,
  audioKey: string,
  sizeBytes: number,
): Promise<LiveEntry> {
  if (!(await history.claimAudio(audioKey))) throw serverBusy();
  return { ...entry, content: { ...entry.content, sizeBytes }, audioKey, audioBytes: sizeBytes };
}

function required(entry: FoundEntry | undefined): Entry {
  if (!entry || entry.state === 'unreadable') throw noSuchRecord();
  return entry;
}

const lacking = (what: string): CodedError =>
  new CodedError('not_found', `The server has no ${what} for this analysis.`);

const noRoom = (what: string): CodedError =>
  new CodedError('account_full', `The account has no room for more ${what}. Delete some analyses.`);

export function createAttachments(storage: Storage): Attachments {
  const { repository, audioStore, looseAudio, limits } = storage;

  async function verifyAudio(ownerId: string, entry: Entry): Promise<Entry> {
    if (entry.state !== 'live' || !entry.audioKey) return entry;
    const { sizeBytes } = entry.content;
    const audioBytes = (await audioStore.size(entry.audioKey)) === sizeBytes ? sizeBytes : 0;
    if (audioBytes === entry.audioBytes) return entry;
    return repository.withLock(ownerId, async (history) => {
      const before = required(await history.find(entry.id));
      if (before.audioKey !== entry.audioKey) return before;
      return history.save({ before, after: { ...before, audioBytes } });
    });
  }

  return {
    verifyAudio,

    async findAudio(ownerId, id) {
      const entry = await verifyAudio(ownerId, required(await repository.find(ownerId, id)));
      const { audioKey, audioBytes } = entry;
      if (entry.state !== 'live' || !audioKey || !audioBytes) throw lacking('audio');
      return {
        format: entry.content.format,
        sizeBytes: audioBytes,
        read: async (range) =>
          (await audioStore.read(audioKey, range)) ?? Promise.reject(lacking('audio')),
      };
    },

    async putAudio(audio) {
      const { ownerId, id, sizeBytes } = audio;
      const known = await verifyAudio(ownerId, required(await repository.find(ownerId, id)));
      if (known.state === 'deleted' || known.audioBytes > 0) return toRecord(ownerId, known);
      if (!hasAudioRoom(await repository.usage(ownerId), sizeBytes, limits)) throw noRoom('audio');

      const saved = await looseAudio.withStored(audio, (key) =>
        repository.withLock(ownerId, async (history) => {
          const before = required(await history.find(id));
          if (before.state === 'deleted' || before.audioBytes > 0) return before;
          if (!hasAudioRoom(history.usage, sizeBytes, limits)) throw noRoom('audio');
          return history.save({ before, after: await withAudio(history, before, key, sizeBytes) });
        }),
      );
      await looseAudio.erase([known.audioKey]);
      return toRecord(ownerId, saved);
    },

    findTimeline: async (ownerId, id) =>
      (await repository.findTimeline(ownerId, id)) ?? Promise.reject(lacking('timeline')),

    async putTimeline(ownerId, id, timeline, analyzerVersion) {
      const packed = await packTimeline(timeline);
      const saved = await repository.withLock(ownerId, async (history) => {
        const before = required(await history.find(id));
        if (before.state === 'deleted') return before;
        if (analyzerVersion && analyzerVersion !== before.content.analyzerVersion) return before;
        if (!hasTimelineRoom(history.usage, before, packed, limits)) throw noRoom('timelines');
        const after = { ...before, timelineBytes: packed.length };
        return history.save({ before, after, timeline: packed });
      });
      return toRecord(ownerId, saved);
    },
  };
}
