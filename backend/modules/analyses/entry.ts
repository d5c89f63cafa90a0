import { type Analysis, editTimes, type ServerRecord } from '@key-and-tempo/contract';

import type { Limits } from '../../core/config';
import { CodedError } from '../../core/errors';
import { type Content, toInstant } from './recordRules';

interface Held {
  id: string;
  audioKey: string | null;
  /** Each is 0 if the server does not have it. */
  audioBytes: number;
  timelineBytes: number;
}

export type LiveEntry = Held & { state: 'live'; content: Content };
export type DeletedEntry = Held & { state: 'deleted'; deletedAt: string };
export type Stamped<Entry> = Entry & { changedAt: number };

/** What an account holds under an id. */
export type Entry = Stamped<LiveEntry | DeletedEntry>;
/** A row that fails to parse is kept and skipped. A device that has the record can put it back. */
export type FoundEntry = Entry | Stamped<Held & { state: 'unreadable' }>;

export interface Usage {
  records: number;
  /** Records and tombstones together. */
  ids: number;
  audioBytes: number;
  timelineBytes: number;
}

export type AccountLimits = Limits & { accountAudioBytes: number };

const NOTHING_HELD = { audioKey: null, audioBytes: 0, timelineBytes: 0 };

/** The entry with this content, and with the audio and timeline that `before` had. */
export function liveEntry(id: string, content: Content, before?: Held): LiveEntry {
  const { audioKey, audioBytes, timelineBytes } = before ?? NOTHING_HELD;
  return { id, state: 'live', content, audioKey, audioBytes, timelineBytes };
}

export function deletedEntry(id: string, time: number): DeletedEntry {
  return { id, state: 'deleted', deletedAt: toInstant(time), ...NOTHING_HELD };
}

/** Throws unless the account may take a new id, for an entry of this kind. */
export function requireRoom(usage: Usage, limits: Limits, state: Entry['state']): void {
  const refuse = (most: number, what: string): never => {
    const message = `An account holds at most ${most.toLocaleString('en')} ${what}.`;
    throw new CodedError('account_full', message);
  };
  if (usage.ids >= limits.accountIds) refuse(limits.accountIds, 'analyses and deletions');
  if (state === 'live' && usage.records >= limits.accountRecords) {
    refuse(limits.accountRecords, 'analyses');
  }
}

export function guestRecord(id: string, content: Content): Analysis {
  return {
    id,
    ...content,
    editedAt: editTimes(content),
    ownerId: null,
    localAudioPath: null,
    remoteAudioPath: null,
    hasTimeline: false,
    changedAt: null,
    syncState: 'local',
  };
}

export function toRecord(ownerId: string, entry: Entry): ServerRecord {
  const { id } = entry;
  const changedAt = toInstant(entry.changedAt);
  if (entry.state === 'deleted') {
    return { id, syncState: 'deleted', updatedAt: entry.deletedAt, changedAt };
  }
  return {
    ...guestRecord(id, entry.content),
    ownerId,
    remoteAudioPath: entry.audioBytes > 0 ? `/analyses/${id}/audio` : null,
    hasTimeline: entry.timelineBytes > 0,
    changedAt,
    syncState: 'synced',
  };
}
