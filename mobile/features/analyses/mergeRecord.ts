import {
  type Analysis,
  analysisSchema,
  editTimes,
  laterEdits,
  measurementSchema,
} from '@key-and-tempo/contract';

import type { LocalAnalysis } from './localAnalysis';

export function rowFromRecord(record: Analysis): LocalAnalysis {
  const deviceFields = { localAudioPath: null, localTimelinePath: null, isInBatch: false };
  return { ...record, ...deviceFields, editedAt: editTimes(record), syncState: 'synced' };
}

export function recordFromRow(row: LocalAnalysis): Analysis {
  return analysisSchema.parse({ ...row, localAudioPath: null });
}

/** Whether `changedAt` is the later of two writes to the server. */
export function isAfter(changedAt: string | null, other: string | null): boolean {
  return !!changedAt && (!other || Date.parse(changedAt) > Date.parse(other));
}

/**
 * The server's record, under whatever this device has that is later, field by field. The row is
 * dirty if there is any, and is returned as it is if nothing changes. `sent` is the row that the
 * record answers.
 */
export function mergeRecord(
  row: LocalAnalysis,
  record: Analysis,
  sent?: LocalAnalysis,
): LocalAnalysis {
  if (isAfter(row.changedAt, record.changedAt)) return row;
  const mine = { ...row, editedAt: timesAgainst(row, record) };
  // The server has ruled on what was sent, and may have moved its time back from the future.
  const fields = laterEdits(record, mine).filter(
    (field) => !sent || editTimes(sent)[field] !== mine.editedAt[field],
  );
  const isMeasuredHere = row.status === 'done' && row.analyzerVersion > record.analyzerVersion;
  const only = <Values>(values: Record<(typeof fields)[number], Values>): Record<string, Values> =>
    Object.fromEntries(fields.map((field) => [field, values[field]]));

  const merged: LocalAnalysis = {
    ...rowFromRecord(record),
    ...only<unknown>(row),
    ...(isMeasuredHere && { ...measurementSchema.parse(row), hasTimeline: false }),
    editedAt: { ...editTimes(record), ...only(mine.editedAt) },
    updatedAt: [record.updatedAt, ...Object.values(only(mine.editedAt))].sort().at(-1)!,
    localAudioPath: row.localAudioPath,
    localTimelinePath: row.analyzerVersion < record.analyzerVersion ? null : row.localTimelinePath,
    syncState: fields.length > 0 || isMeasuredHere ? 'dirty' : 'synced',
  };
  return isSame(row, merged) ? row : merged;
}

/** The server dates an upload by its end, which must not undo a rename made on the way. */
function timesAgainst(row: LocalAnalysis, record: Analysis): ReturnType<typeof editTimes> {
  const times = editTimes(row);
  const isRenamed = (each: Analysis): boolean => isAfter(editTimes(each).title, each.createdAt);
  if (row.status === 'done' || !isRenamed(row) || isRenamed(record)) return times;
  if (row.title === record.title || isAfter(times.title, record.createdAt)) return times;
  return { ...times, title: new Date(Date.parse(record.createdAt) + 1).toISOString() };
}

function isSame(row: LocalAnalysis, other: LocalAnalysis): boolean {
  return (Object.keys(other) as (keyof LocalAnalysis)[]).every(
    (key) => row[key] === other[key] || JSON.stringify(row[key]) === JSON.stringify(other[key]),
  );
}

/** What the answer to an analysis makes of its row. The title and corrections are kept. */
export function adoptAnswer(row: LocalAnalysis, answer: Analysis): LocalAnalysis {
  if (answer.ownerId) return answer.ownerId === row.ownerId ? mergeRecord(row, answer) : row;
  if (row.status === 'done' && row.analyzerVersion >= answer.analyzerVersion) return row;
  return {
    ...row,
    ...measurementSchema.parse(answer),
    sizeBytes: answer.sizeBytes,
    status: 'done',
    errorCode: null,
    hasTimeline: false,
    localTimelinePath: null,
    syncState: row.ownerId ? 'dirty' : 'local',
  };
}
