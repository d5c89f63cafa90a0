import { z } from 'zod';

import {
  type Analysis,
  analysisIdSchema,
  analysisSchema,
  type Edits,
  editsSchema,
  editTimesSchema,
  instantSchema,
  SYNC_PAGE_SIZE,
  tombstoneSchema,
} from './analysis';
import { timelineSchema } from './timeline';

type EditField = keyof Edits;
type EditTimes = Record<EditField, string>;
type Edited = Edits & Pick<Analysis, 'editedAt' | 'updatedAt'>;

export const EDIT_FIELDS = editsSchema.keyof().options;

/** When each of the user's fields was last set. One without a time of its own has `updatedAt`. */
export function editTimes({ editedAt, updatedAt }: Omit<Edited, EditField>): EditTimes {
  const times = EDIT_FIELDS.map((field) => [field, editedAt[field] ?? updatedAt]);
  return Object.fromEntries(times) as EditTimes;
}

/** The fields that `other` carries and set later than `base` did. So `base` wins ties. */
export function laterEdits(
  base: Edited,
  other: Partial<Edits> & Omit<Edited, EditField>,
): EditField[] {
  const [baseTimes, otherTimes] = [editTimes(base), editTimes(other)];
  return EDIT_FIELDS.filter(
    (field) =>
      other[field] !== undefined && Date.parse(otherTimes[field]) > Date.parse(baseTimes[field]),
  );
}

const { shape } = analysisSchema;

/**
 * The part of a `PUT` that changes the user's fields. `fieldTimes` is not named `editedAt`, since
 * a client that fetches a record, changes it and sends it back would echo the old times.
 */
export const editRequestSchema = z.object({
  id: analysisIdSchema.optional(),
  title: shape.title.optional(),
  transposeSemitones: shape.transposeSemitones.optional(),
  keyOverride: shape.keyOverride.unwrap().optional(),
  bpmOverride: shape.bpmOverride.unwrap().optional(),
  capoFret: shape.capoFret.unwrap().optional(),
  updatedAt: instantSchema,
  fieldTimes: editTimesSchema.optional(),
});

/** The answer to an analysis. The timeline is no part of the record. */
export const analysisAnswerSchema = z.discriminatedUnion('syncState', [
  analysisSchema.extend({ timeline: timelineSchema.nullable().default(null) }),
  tombstoneSchema,
]);

export const changeCheckSchema = z.object({
  changedAt: z.array(instantSchema).max(SYNC_PAGE_SIZE),
});
export const changeCheckAnswerSchema = z.object({ lost: z.boolean() });

export const recordCheckSchema = z.object({ ids: z.array(analysisIdSchema).max(SYNC_PAGE_SIZE) });

export type EditRequest = z.infer<typeof editRequestSchema>;
export type AnalysisAnswer = z.infer<typeof analysisAnswerSchema>;
