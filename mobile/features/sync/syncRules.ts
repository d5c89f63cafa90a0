import type { ServerRecord } from '@key-and-tempo/contract';

import type { RowChange } from '@/features/analyses/createAnalysisStore';
import {
  asUnsent,
  hasOnlyCopyOfAudio,
  hasOnlyCopyOfTimeline,
  type LocalAnalysis,
} from '@/features/analyses/localAnalysis';
import { isAfter, mergeRecord, rowFromRecord } from '@/features/analyses/mergeRecord';
import { isAnalysis, type Row, type Rows } from '@/features/analyses/storedRow';

/** Only finished rows and deletions sync. */
export function needsPush(row: Row): boolean {
  return isAnalysis(row) ? row.syncState === 'dirty' && row.status === 'done' : !row.changedAt;
}

/** Its record is on the server, and its audio is only here. */
export function needsAudioUpload(row: Row): row is LocalAnalysis {
  return isAnalysis(row) && !!row.changedAt && hasOnlyCopyOfAudio(row);
}

/** The server has the findings that the timeline belongs to, and not the timeline. */
export function needsTimelineUpload(row: Row): row is LocalAnalysis {
  return row.syncState === 'synced' && hasOnlyCopyOfTimeline(row);
}

export function afterLoss(row: Row): Row {
  return isAnalysis(row) ? asUnsent(row) : { ...row, changedAt: null };
}

/**
 * What a row becomes when the server shows this record, which may come late. `sent` is the row that
 * it answers, if it answers a push.
 */
function afterRecord(row: Row, record: ServerRecord, ownerId: string, sent?: Row): Row {
  if (row.ownerId !== ownerId) return row;
  if (record.syncState === 'deleted') {
    return !isAnalysis(row) && row.changedAt === record.changedAt ? row : { ...record, ownerId };
  }
  // A deletion is final, so a record that outlives it means that the server has forgotten it.
  if (!isAnalysis(row)) return isAfter(record.changedAt, row.changedAt) ? afterLoss(row) : row;
  return mergeRecord(row, record, sent && isAnalysis(sent) ? sent : undefined);
}

/** The changes for records that answer the device's own requests. No row that has gone comes back. */
export function afterAnswers(
  rows: Rows,
  answers: { record: ServerRecord; sent?: Row }[],
  ownerId: string,
): RowChange[] {
  return answers
    .filter(({ record }) => record.id in rows)
    .map(({ record, sent }) => [record.id, afterRecord(rows[record.id], record, ownerId, sent)]);
}

/**
 * The changes for a list of records. `expected` are the rows, as they were before it was asked for,
 * that the list has to show in that version or a later one. The server has lost any other.
 */
export function afterList(
  rows: Rows,
  records: ServerRecord[],
  expected: Row[],
  ownerId: string,
): RowChange[] {
  const changes = new Map<string, Row>();
  const shownAt = new Map(records.map(({ id, changedAt }) => [id, changedAt]));
  for (const { id, changedAt } of expected) {
    const isLost = isAfter(changedAt, shownAt.get(id) ?? null);
    if (isLost && rows[id]?.changedAt === changedAt) changes.set(id, afterLoss(rows[id]));
  }
  for (const record of records) {
    const row = changes.get(record.id) ?? rows[record.id];
    if (row) changes.set(record.id, afterRecord(row, record, ownerId));
    else if (record.syncState !== 'deleted') changes.set(record.id, rowFromRecord(record));
  }
  return [...changes];
}

/** Whether this device holds anything of the analysis that the server does not. */
export function isOnlyHere(row: LocalAnalysis): boolean {
  return row.syncState !== 'synced' || hasOnlyCopyOfAudio(row) || hasOnlyCopyOfTimeline(row);
}

/** What stays of a row once all that the server also has is gone. */
export function withoutCache(row: Row): Row | null {
  if (!isAnalysis(row)) return row;
  if (!isOnlyHere(row)) return null;
  return row.localAudioPath && row.remoteAudioPath ? { ...row, localAudioPath: null } : row;
}
