import type { Generated, Kysely } from 'kysely';

// Times are milliseconds since 1970. The database spells these names in snake case.

interface AccountRow {
  id: string;
  /** A closed account has its id here. */
  email: string;
  /** The highest `changedAt` given to any of the account's analyses. */
  lastChangedAt: number;
  /** Running totals over its analyses, so that no write has to add them up. */
  records: Generated<number>;
  ids: Generated<number>;
  audioBytes: Generated<number>;
  timelineBytes: Generated<number>;
  overwrites: Generated<number>;
  /** 1 from its deletion until all that it held is erased. */
  closed: Generated<0 | 1>;
}

export interface SessionRow {
  tokenHash: string;
  accountId: string;
  createdAt: number;
  /** To within a day. */
  lastUsedAt: number;
}

/** What a client did for an address. */
export interface SignInEvent {
  email: string;
  /** Counts up for each address, so that two requests cannot both be the last one allowed. */
  serial: number;
  client: string;
  createdAt: number;
}

export interface SignInCodeRow extends SignInEvent {
  salt: string;
  /** Empty once the code is used. */
  codeHash: string;
}

export interface SignInTryRow extends SignInEvent {
  /** Names the code that was tried. */
  codeSalt: string;
}

export interface AnalysisRow {
  ownerId: string;
  id: string;
  changedAt: number;
  deleted: 0 | 1;
  /** The audio's name in the store. It stays while the audio is missing, in case it comes back. */
  audioKey: string | null;
  /** Each is 0 if the server does not have it. */
  audioBytes: number;
  timelineBytes: number;
  /** The content, or a deletion's time, as JSON, which keeps any text intact in both databases. */
  record: string;
}

interface TimelineRow {
  ownerId: string;
  id: string;
  gzipped: Buffer;
}

/** A ring of the `changedAt` values that later writes have replaced. */
interface PastChangeRow {
  ownerId: string;
  slot: number;
  changedAt: number;
}

/** Audio that no record names, because it is on its way into the store or out of it. */
export interface LooseAudioRow {
  key: string;
  /** The process that is storing it, or null if it is to be erased. */
  writer: string | null;
  createdAt: number;
}

interface RateCountRow {
  key: string;
  count: number;
  endsAt: number;
}

export interface Tables {
  accounts: AccountRow;
  sessions: SessionRow;
  signInCodes: SignInCodeRow;
  signInTries: SignInTryRow;
  analyses: AnalysisRow;
  timelines: TimelineRow;
  pastChanges: PastChangeRow;
  looseAudio: LooseAudioRow;
  rateCounts: RateCountRow;
}

export type Database = Kysely<Tables>;
