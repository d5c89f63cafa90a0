import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { instantSchema, type Timeline, timelineSchema } from '@key-and-tempo/contract';
import { z } from 'zod';

import type { ReportFault } from '../../core/errors';
import type { AnalysisRow } from '../../models/tables';
import type { Entry, FoundEntry } from './entry';
import { contentSchema } from './recordRules';

// Rows of the first format hold a whole record. These schemas drop the rest and add what is new.
const storedContentSchema = z.compile(contentSchema);
const deletionSchema = z.object({ updatedAt: instantSchema });

export function toRow(ownerId: string, entry: Entry): AnalysisRow {
  const { id, changedAt, audioKey, audioBytes, timelineBytes } = entry;
  const isLive = entry.state === 'live';
  const record = JSON.stringify(isLive ? entry.content : { updatedAt: entry.deletedAt });
  const deleted = isLive ? 0 : 1;
  return { ownerId, id, changedAt, deleted, audioKey, audioBytes, timelineBytes, record };
}

export function toEntry(row: AnalysisRow, report: ReportFault): FoundEntry {
  const { ownerId, deleted, record, ...held } = row;
  try {
    const stored: unknown = JSON.parse(record);
    return deleted
      ? { ...held, state: 'deleted', deletedAt: deletionSchema.parse(stored).updatedAt }
      : { ...held, state: 'live', content: storedContentSchema.parse(stored) };
  } catch (error) {
    report(error, `Analysis ${row.id} of account ${ownerId} cannot be read`);
    return deleted
      ? { ...held, state: 'deleted', deletedAt: new Date(row.changedAt).toISOString() }
      : { ...held, state: 'unreadable' };
  }
}

export const packTimeline = (timeline: Timeline): Promise<Buffer> =>
  promisify(gzip)(JSON.stringify(timeline));

export async function unpackTimeline(gzipped: Buffer): Promise<Timeline> {
  return timelineSchema.parse(JSON.parse((await promisify(gunzip)(gzipped)).toString()));
}
