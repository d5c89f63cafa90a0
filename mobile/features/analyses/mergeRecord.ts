import { type Analysis, editsSchema } from '@key-and-tempo/contract';

/** The server's version of a row, with the audio that this device has. */
export function adoptRecord(row: Analysis | undefined, record: Analysis): Analysis {
  return { ...record, localAudioPath: row?.localAudioPath ?? null, syncState: 'synced' };
}

/** The server's version of a row, under any edit of this device's that is later. */
export function mergeRecord(row: Analysis, record: Analysis): Analysis {
  const adopted = adoptRecord(row, record);
  if (row.syncState !== 'dirty') return adopted;

  const edited: Analysis = { ...adopted, ...editsSchema.parse(row), syncState: 'dirty' };
  const serverTime = Date.parse(record.updatedAt);
  if (Date.parse(row.updatedAt) > serverTime) return { ...edited, updatedAt: row.updatedAt };
  // The server dates an upload by its end, which must not undo a rename made on the way.
  if (row.status !== 'done' && row.title !== record.title) {
    return { ...edited, updatedAt: new Date(serverTime + 1).toISOString() };
  }
  return adopted;
}

/** Whether the row already reflects this version or a later one. */
export function hasSeen(row: Analysis, { changedAt }: Analysis): boolean {
  return !!row.changedAt && !!changedAt && Date.parse(row.changedAt) >= Date.parse(changedAt);
}
