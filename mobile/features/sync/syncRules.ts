import type { Analysis, ServerRecord } from '@key-and-tempo/contract';

import type { RowChange } from '@/features/analyses/createAnalysisStore';
import { adoptRecord, hasSeen, mergeRecord } from '@/features/analyses/mergeRecord';
import type { Row, Rows } from '@/features/analyses/storedRow';

/** Only finished rows and deletions sync. */
export function needsPush(row: Row): boolean {
  return row.syncState === 'deleted' || (row.syncState === 'dirty' && row.status === 'done');
}

/** Its record is on the server, and its audio is only here. */
export function needsAudioUpload(row: Row): row is Analysis & { localAudioPath: string } {
  return (
    row.syncState !== 'deleted' && !!row.changedAt && !!row.localAudioPath && !row.remoteAudioPath
  );
}

export function rowsOf(rows: Rows, ownerId: string | null): Row[] {
  return Object.values(rows).filter((row) => row.ownerId === ownerId);
}

export function claimGuestRows(rows: Rows, ownerId: string): RowChange[] {
  return rowsOf(rows, null).map((row) => {
    const isDone = row.syncState !== 'deleted' && row.status === 'done';
    return [row.id, isDone ? { ...row, ownerId, syncState: 'dirty' } : { ...row, ownerId }];
  });
}

/** What a row becomes when the server shows this record. Null when there is to be no row. */
export function afterPull(row: Row | undefined, record: ServerRecord, ownerId: string): Row | null {
  if (row && row.ownerId !== ownerId) return row;
  if (record.syncState === 'deleted') return null;
  if (!row) return adoptRecord(row, record);
  return row.syncState === 'deleted' || hasSeen(row, record) ? row : mergeRecord(row, record);
}

/** The same for the answer to `sent`, which may be late: it brings back no row that has gone. */
export function afterAnswer(row: Row | undefined, record: ServerRecord, sent: Row): Row | null {
  if (!row || record.syncState === 'deleted') return null;
  if (row.syncState === 'deleted') return row;
  return row.updatedAt === sent.updatedAt ? adoptRecord(row, record) : mergeRecord(row, record);
}
