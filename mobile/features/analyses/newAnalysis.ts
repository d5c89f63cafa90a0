import { type Analysis, findingsSchema } from '@key-and-tempo/contract';

import { hasSeen, mergeRecord } from './mergeRecord';

export type AudioDetails = Pick<
  Analysis,
  'title' | 'sourceType' | 'fileName' | 'format' | 'sizeBytes'
>;

export function pendingAnalysis(
  known: AudioDetails & Pick<Analysis, 'id' | 'ownerId' | 'localAudioPath' | 'createdAt'>,
): Analysis {
  return {
    ...known,
    durationSec: 0,
    analyzedSec: null,
    remoteAudioPath: null,
    keyTonic: null,
    keyMode: null,
    keyConfidence: null,
    runnerUpKey: null,
    tuningCents: null,
    dominantNotes: [],
    bpm: null,
    transposeSemitones: 0,
    keyOverride: null,
    bpmOverride: null,
    status: 'pending',
    errorCode: null,
    updatedAt: known.createdAt,
    changedAt: null,
    syncState: 'local',
  };
}

/** What the server's answer changes in a row. Edits made during the upload are kept. */
export function adoptAnswer(row: Analysis, answer: Analysis): Partial<Analysis> {
  if (answer.ownerId) return hasSeen(row, answer) ? {} : mergeRecord(row, answer);
  const { sizeBytes, durationSec, analyzedSec, status, errorCode } = answer;
  return {
    ...findingsSchema.parse(answer),
    sizeBytes,
    durationSec,
    analyzedSec,
    status,
    errorCode,
    syncState: row.ownerId ? 'dirty' : 'local',
  };
}
