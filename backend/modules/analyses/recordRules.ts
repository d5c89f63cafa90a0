import {
  type Analysis,
  analysisSchema,
  EDIT_FIELDS,
  type EditRequest,
  editTimes,
  fitTitle,
  laterEdits,
  measurementSchema,
  titleSchema,
} from '@key-and-tempo/contract';
import type { z } from 'zod';

import { CodedError } from '../../core/errors';

/** What clients and the analyzer say of an analysis. The rest of the record is the server's. */
export const contentSchema = analysisSchema.omit({
  id: true,
  ownerId: true,
  localAudioPath: true,
  remoteAudioPath: true,
  hasTimeline: true,
  changedAt: true,
  syncState: true,
});
export type Content = z.infer<typeof contentSchema>;

/** The body of a `PUT`, read as edits and, if it is one, as a whole record. */
export interface PutRequest {
  edits: EditRequest;
  whole?: Analysis;
}

export const toInstant = (time: number): string => new Date(time).toISOString();

const notAfter = (instant: string, now: number): number =>
  Math.max(0, Math.min(Date.parse(instant), now));

function created(whole: Analysis, { fieldTimes = {}, updatedAt }: EditRequest, now: number) {
  const clamped = (instant: string): string => toInstant(notAfter(instant, now));
  const editedAt = editTimes({ editedAt: fieldTimes, updatedAt });
  for (const field of EDIT_FIELDS) editedAt[field] = clamped(editedAt[field]);
  return {
    ...contentSchema.parse(whole),
    // A device may hold a title from before the rules for titles, and it must still sync.
    title: fitTitle(whole.title),
    editedAt,
    createdAt: clamped(whole.createdAt),
    updatedAt: clamped(updatedAt),
  };
}

function edited(stored: Content, edits: EditRequest, now: number): Content {
  const incoming = { ...edits, editedAt: edits.fieldTimes ?? {} };
  const fields = laterEdits(stored, incoming);
  if (fields.length === 0) return stored;
  if (fields.includes('title') && edits.title !== stored.title) {
    const fault = titleSchema.safeParse(edits.title).error?.issues[0];
    if (fault) throw new CodedError('bad_request', `title: ${fault.message}`);
  }
  const [editedAt, claimedAt] = [editTimes(stored), editTimes(incoming)];
  // Clamping must not leave an edit level with the version that it replaces.
  const times = fields.map((field) =>
    Math.max(notAfter(claimedAt[field], now), Date.parse(editedAt[field]) + 1),
  );
  fields.forEach((field, index) => (editedAt[field] = toInstant(times[index])));
  return {
    ...stored,
    ...Object.fromEntries(fields.map((field) => [field, edits[field]])),
    editedAt,
    updatedAt: toInstant(Math.max(Date.parse(stored.updatedAt), ...times)),
  };
}

export const noSuchRecord = (): CodedError =>
  new CodedError('not_found', 'The server has no such analysis.');

/** What a `PUT` makes of a record. It returns `stored` itself if nothing changes. */
export function afterPut(stored: Content | undefined, request: PutRequest, now: number): Content {
  const { edits, whole } = request;
  if (!stored) {
    if (!whole) throw noSuchRecord();
    return created(whole, edits, now);
  }
  const content = edited(stored, edits, now);
  return whole && whole.analyzerVersion > stored.analyzerVersion
    ? { ...content, ...measurementSchema.parse(whole) }
    : content;
}
