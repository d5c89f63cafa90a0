import { analysisIdSchema, analysisSchema, instantSchema } from '@key-and-tempo/contract';
import { z } from 'zod';

export const ROW_KEY_PREFIX = 'analysis:';
const FORMAT_VERSION = 1;

/** A deletion that the server has not heard of yet. */
const pendingDeletionSchema = z.object({
  id: analysisIdSchema,
  ownerId: z.string(),
  syncState: z.literal('deleted'),
  updatedAt: instantSchema,
});

const rowSchema = z.discriminatedUnion('syncState', [analysisSchema, pendingDeletionSchema]);
// Compiled, because every row passes through it at start-up.
const storedSchema = z.compile(z.object({ version: z.literal(FORMAT_VERSION), row: rowSchema }));

export type Row = z.infer<typeof rowSchema>;
export type Rows = Readonly<Record<string, Row>>;

export function encodeRow(row: Row): string {
  return JSON.stringify({ version: FORMAT_VERSION, row });
}

/** Null for a value that this version cannot read. It stays in storage, untouched. */
export function decodeRow(text: string): Row | null {
  try {
    return storedSchema.parse(JSON.parse(text)).row;
  } catch {
    return null;
  }
}
