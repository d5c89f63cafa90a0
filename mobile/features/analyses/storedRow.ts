import { analysisIdSchema, editTimes, instantSchema } from '@key-and-tempo/contract';
import { z } from 'zod';

import {
  decodeValue,
  encodeValue,
  type StoredValue,
  storedValue,
  type Upgrades,
  type ValueStorage,
} from '@/features/core/storedValue';

import { type LocalAnalysis, localAnalysisSchema, UNEDITED } from './localAnalysis';

export const ROW_KEY_PREFIX = 'analysis:';

/** It is kept after the server has heard of it, since a restore can make the server forget. */
const deletionSchema = z.object({
  id: analysisIdSchema,
  ownerId: z.string(),
  syncState: z.literal('deleted'),
  updatedAt: instantSchema,
  /** Null until the server has it. */
  changedAt: instantSchema.nullable().default(null),
});

// Compiled, because every row passes through it at start-up.
const rowSchema = z.compile(
  z.discriminatedUnion('syncState', [localAnalysisSchema, deletionSchema]),
);

export type Row = z.infer<typeof rowSchema>;
export type Rows = Readonly<Record<string, Row>>;

export const isAnalysis = (row: Row): row is LocalAnalysis => row.syncState !== 'deleted';

export function rowsOf(rows: Rows, ownerId: string | null): Row[] {
  return Object.values(rows).filter((row) => row.ownerId === ownerId);
}

const ROW_UPGRADES: Upgrades = {
  // Format 1 had one time for all edits, and no capo. Only an unsent edit may beat the server's.
  1(value) {
    const row = value as Pick<LocalAnalysis, 'syncState' | 'createdAt' | 'updatedAt'>;
    const isEdited = row.syncState !== 'synced' && row.updatedAt !== row.createdAt;
    const times = isEdited ? editTimes({ editedAt: {}, updatedAt: row.updatedAt }) : UNEDITED;
    return { ...row, editedAt: { ...times, capoFret: UNEDITED.capoFret } };
  },
};

/** The fields that the schema would fill in with the same value. */
const DEFAULTS: Partial<Record<string, unknown>> = Object.fromEntries(
  Object.entries(localAnalysisSchema.shape).flatMap(([field, schema]) =>
    schema instanceof z.ZodDefault ? [[field, schema.parse(undefined)]] : [],
  ),
);

function without(usual: Partial<Record<string, unknown>>, values: object): object {
  return Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== usual[key]));
}

/** What goes without saying is left out, since every row is read at start-up. */
export function encodeRow(row: Row): string {
  if (!isAnalysis(row)) return encodeValue(row);
  return encodeValue({ ...without(DEFAULTS, row), editedAt: without(UNEDITED, editTimes(row)) });
}

export function decodeRow(text: string | null): Row | null {
  const row = decodeValue(text, rowSchema, ROW_UPGRADES);
  if (row && isAnalysis(row)) row.editedAt = { ...UNEDITED, ...row.editedAt };
  return row;
}

const cursorSchema = z.object({
  /** The `changedAt` of the last record that was pulled and stored. */
  since: instantSchema.nullable(),
  /** A pull has reached the end, so the device has had the account's whole history. */
  isWhole: z.boolean(),
});

type Cursor = z.infer<typeof cursorSchema>;
export const NOTHING_PULLED: Cursor = { since: null, isWhole: false };

export function syncCursor(storage: ValueStorage, ownerId: string): StoredValue<Cursor> {
  // The first release dropped the fields that it did not know, so all is pulled once more.
  return storedValue(storage, `lastSyncAt:${ownerId}`, cursorSchema, { 1: () => NOTHING_PULLED });
}
