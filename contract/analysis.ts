import { z } from 'zod';

import { AUDIO_FORMATS } from './audioFile';
import { storedTitleSchema, titleSchema } from './title';

/** Rises when the analyzer gets better, so that older results can be made again. */
export const ANALYZER_VERSION = 2;
/** Below this `keyConfidence`, the result reads "Low confidence". */
export const LOW_CONFIDENCE = 0.3;
export const MAX_TRANSPOSE = 11;
export const MAX_CAPO_FRET = 7;
const MIN_BPM = 20;
export const MAX_BPM = 480;
export const SYNC_PAGE_SIZE = 500;

export const analysisIdSchema = z.guid().toLowerCase();
export const sourceTypeSchema = z.enum(['upload', 'record']);
export const instantSchema = z.iso.datetime({ offset: true });

export const pitchClassSchema = z.int().min(0).max(11);
const modeSchema = z.enum(['major', 'minor']);
export const keySchema = z.object({ tonic: pitchClassSchema, mode: modeSchema });

const BPM_RANGE = `Enter a tempo from ${MIN_BPM} to ${MAX_BPM} BPM.`;
export const bpmSchema = z.number(BPM_RANGE).min(MIN_BPM, BPM_RANGE).max(MAX_BPM, BPM_RANGE);

/** What the analyzer hears in the audio. */
export const findingsSchema = z.object({
  keyTonic: pitchClassSchema.nullable(),
  keyMode: modeSchema.nullable(),
  keyConfidence: z.number().min(0).max(1).nullable(),
  runnerUpKey: keySchema.nullable().default(null),
  tuningCents: z.number().min(-50).max(50).nullable().default(null),
  dominantNotes: z.array(z.object({ pitchClass: pitchClassSchema, weight: z.number() })).max(5),
  bpm: bpmSchema.nullable(),
});

/** All that one analysis yields. It is replaced as a whole, by a higher `analyzerVersion`. */
export const measurementSchema = z.object({
  durationSec: z.number().min(0),
  analyzedSec: z.number().min(0).nullable().default(null),
  ...findingsSchema.shape,
  analyzerVersion: z.int().min(1).default(1),
});

/** The only fields that a user changes after an analysis. */
export const editsSchema = z.object({
  title: titleSchema,
  transposeSemitones: z.int().min(-MAX_TRANSPOSE).max(MAX_TRANSPOSE),
  keyOverride: keySchema.nullable().default(null),
  bpmOverride: bpmSchema.nullable().default(null),
  capoFret: z.int().min(0).max(MAX_CAPO_FRET).nullable().default(null),
});

/** When each of the user's fields was last set. Read it with `editTimes`, which fills the gaps. */
export const editTimesSchema = z.partialRecord(editsSchema.keyof(), instantSchema);

/** The record as it travels. The device and the server each store it in a row of their own. */
export const analysisSchema = z.object({
  id: analysisIdSchema,
  ownerId: z.string().nullable().default(null),
  ...editsSchema.shape,
  title: storedTitleSchema,
  editedAt: editTimesSchema.default({}),
  sourceType: sourceTypeSchema,
  fileName: z.string().max(1024),
  format: z.enum(AUDIO_FORMATS),
  sizeBytes: z.int().min(0),
  localAudioPath: z.string().nullable().default(null),
  remoteAudioPath: z.string().nullable().default(null),
  hasTimeline: z.boolean().default(false),
  ...measurementSchema.shape,
  status: z.enum(['pending', 'analyzing', 'done', 'failed']),
  errorCode: z.string().max(64).nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  changedAt: instantSchema.nullable().default(null),
  syncState: z.enum(['local', 'synced', 'dirty']),
});

export const tombstoneSchema = z.object({
  id: analysisIdSchema,
  syncState: z.literal('deleted'),
  updatedAt: instantSchema,
  changedAt: instantSchema,
});

/** What the server holds under an id. */
export const serverRecordSchema = z.discriminatedUnion('syncState', [
  analysisSchema,
  tombstoneSchema,
]);

export type Key = z.infer<typeof keySchema>;
export type Mode = Key['mode'];
export type SourceType = z.infer<typeof sourceTypeSchema>;
export type Findings = z.infer<typeof findingsSchema>;
export type Edits = z.infer<typeof editsSchema>;
export type Analysis = z.infer<typeof analysisSchema>;
export type ServerRecord = z.infer<typeof serverRecordSchema>;
