import { analysisSchema, editTimes } from '@key-and-tempo/contract';
import { z } from 'zod';

import { RequestFailure, type RequestFailureCode } from '@/features/core/api/RequestFailure';
import { isDeviceFull, reportUnexpected } from '@/features/core/failures';

export const localAnalysisSchema = analysisSchema.extend({
  /** Relative to the document folder, as the audio's is. */
  localTimelinePath: z.string().nullable().default(null),
  /** Chosen with other files, so it waits out a lost connection or a restart and does not fail. */
  isInBatch: z.boolean().default(false),
});

/** An analysis as this device holds it. */
export type LocalAnalysis = z.infer<typeof localAnalysisSchema>;

export type AudioDetails = Pick<
  LocalAnalysis,
  'title' | 'sourceType' | 'fileName' | 'format' | 'sizeBytes'
>;

/** The times of fields that no one has set. They lose to any edit, however wrong a clock was. */
export const UNEDITED = editTimes({ editedAt: {}, updatedAt: new Date(0).toISOString() });

export function pendingAnalysis(
  known: AudioDetails &
    Pick<LocalAnalysis, 'id' | 'ownerId' | 'localAudioPath' | 'createdAt' | 'isInBatch'>,
): LocalAnalysis {
  return localAnalysisSchema.parse({
    ...known,
    durationSec: 0,
    keyTonic: null,
    keyMode: null,
    keyConfidence: null,
    dominantNotes: [],
    bpm: null,
    transposeSemitones: 0,
    status: 'pending',
    updatedAt: known.createdAt,
    editedAt: UNEDITED,
    syncState: 'local',
  });
}

/** The row once it is known that the server lacks it, or some write to it. All is sent again. */
export function asUnsent(analysis: LocalAnalysis): LocalAnalysis {
  if (analysis.status !== 'done') return analysis;
  const lost = { changedAt: null, remoteAudioPath: null, hasTimeline: false };
  return { ...analysis, ...lost, syncState: 'dirty' };
}

export function hasOnlyCopyOfAudio({ localAudioPath, remoteAudioPath }: LocalAnalysis): boolean {
  return !!localAudioPath && !remoteAudioPath;
}

export function hasOnlyCopyOfTimeline({ localTimelinePath, hasTimeline }: LocalAnalysis): boolean {
  return !!localTimelinePath && !hasTimeline;
}

export type FailureCode =
  | RequestFailureCode
  | 'interrupted'
  | 'audio_missing'
  | 'copy_failed'
  | 'device_full'
  | 'unexpected';

/** Names an error for the user, and reports it if it is a fault of the app's. */
export function failureCodeOf(error: unknown): FailureCode {
  reportUnexpected(error);
  if (error instanceof RequestFailure) return error.code;
  return isDeviceFull(error) ? 'device_full' : 'unexpected';
}

/** Whether sending the same file again will most likely end the same way. */
export function isFaultOfFile(errorCode: string | null): boolean {
  return ['too_large', 'unsupported_format', 'decode_error', 'too_short'].includes(errorCode ?? '');
}
