import type { Kysely } from 'kysely';

// Times are milliseconds since 1970. The database spells these names in snake case.

interface AccountRow {
  id: string;
  email: string;
  /** The highest `changedAt` given to any of the account's analyses. */
  lastChangedAt: number;
}

interface SessionRow {
  tokenHash: string;
  accountId: string;
  createdAt: number;
}

export interface SignInCodeRow {
  email: string;
  /** Counts up for each address. Only the highest one can sign in. */
  serial: number;
  salt: string;
  codeHash: string;
  triesLeft: number;
  createdAt: number;
}

interface AnalysisRow {
  ownerId: string;
  id: string;
  changedAt: number;
  deleted: 0 | 1;
  /** The size of the stored audio, or 0 without any. */
  audioBytes: number;
  /** The Analysis or tombstone as JSON, which keeps any text intact in both databases. */
  record: string;
}

export interface Tables {
  accounts: AccountRow;
  sessions: SessionRow;
  signInCodes: SignInCodeRow;
  analyses: AnalysisRow;
}

export type Database = Kysely<Tables>;
