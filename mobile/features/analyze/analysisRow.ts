import { type Analysis, editsSchema, findingsSchema } from '@key-and-tempo/contract';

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
export function adoptAnswer(
  row: Analysis,
  answer: Analysis,
  stampAfter: (version: string) => string,
): Partial<Analysis> {
  const { sizeBytes, durationSec, analyzedSec, status, errorCode } = answer;
  const result = {
    ...findingsSchema.parse(answer),
    sizeBytes,
    durationSec,
    analyzedSec,
    status,
    errorCode,
  };
  if (!answer.ownerId) return { ...result, syncState: row.ownerId ? 'dirty' : 'local' };

  const { remoteAudioPath, createdAt, updatedAt, changedAt } = answer;
  const stored = { ...result, remoteAudioPath, createdAt, changedAt };
  const isEdited =
    JSON.stringify(editsSchema.parse(row)) !== JSON.stringify(editsSchema.parse(answer));
  return isEdited
    ? { ...stored, updatedAt: stampAfter(updatedAt), syncState: 'dirty' }
    : { ...stored, updatedAt, syncState: 'synced' };
}
