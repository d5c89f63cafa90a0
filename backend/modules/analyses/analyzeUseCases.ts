import {
  type AnalysisAnswer,
  ANALYZER_VERSION,
  type AudioFormat,
  MAX_ANALYZED_SEC,
  measurementSchema,
  type SourceType,
  type Timeline,
} from '@key-and-tempo/contract';

import type { AnalysisPool, AnalyzerResult, Requester } from '../../services/analysis/pool';
import type { TempFile } from '../../services/uploadFolder';
import {
  type Attachments,
  hasAudioRoom,
  hasTimelineRoom,
  type Storage,
  withAudio,
} from './attachmentUseCases';
import { type Entry, guestRecord, liveEntry, requireRoom, toRecord } from './entry';
import { type Content, noSuchRecord, toInstant } from './recordRules';
import { packTimeline } from './rowFormat';

interface UploadFacts {
  title: string;
  sourceType: SourceType;
  fileName: string;
  format: AudioFormat;
  sizeBytes: number;
}

export interface Upload {
  id: string;
  facts: UploadFacts;
  file: TempFile;
}

export interface Analyze {
  /** Keeps nothing and never touches the database. */
  forGuest(upload: Upload, requester: Requester): Promise<AnalysisAnswer>;
  forAccount(ownerId: string, upload: Upload, requester: Requester): Promise<AnalysisAnswer>;
  /** Brings a record up to this analyzer from the server's own copy of its audio. */
  again(ownerId: string, id: string, file: TempFile, requester: Requester): Promise<AnalysisAnswer>;
}

const UNEDITED = {
  transposeSemitones: 0,
  keyOverride: null,
  bpmOverride: null,
  capoFret: null,
  editedAt: {},
};

/** The content after an analysis. The user's fields and the dates of `stored` are kept. */
function analyzed(
  stored: Content | undefined,
  facts: UploadFacts,
  result: AnalyzerResult,
  time: number,
): Content {
  const createdAt = toInstant(time);
  const measurement = measurementSchema.parse(result);
  const base = stored ?? { ...UNEDITED, title: facts.title, createdAt, updatedAt: createdAt };
  return { ...base, ...facts, title: base.title, ...measurement, status: 'done', errorCode: null };
}

function answer(ownerId: string, entry: Entry, timeline: Timeline | null): AnalysisAnswer {
  const record = toRecord(ownerId, entry);
  return record.syncState === 'deleted' ? record : { ...record, timeline };
}

export function createAnalyze(
  pool: AnalysisPool,
  attachments: Attachments,
  storage: Storage,
): Analyze {
  const { repository, looseAudio, limits, now } = storage;

  const measure = async ({ file, facts }: Upload, requester: Requester) =>
    pool.analyze(await file.nameAs(facts.format), requester);

  /** The record may have been edited, deleted or uploaded again during the analysis. */
  async function keep(ownerId: string, upload: Upload, result: AnalyzerResult, audioKey?: string) {
    const { id, facts } = upload;
    const packed = result.timeline && (await packTimeline(result.timeline));
    return repository.withLock(ownerId, async (history) => {
      const before = await history.find(id);
      if (before?.state === 'deleted') return before;
      if (!before) requireRoom(history.usage, limits, 'live');
      const stored = before?.state === 'live' ? before : undefined;
      const storedVersion = stored?.content.analyzerVersion ?? 0;
      // Another upload has brought its own audio, which these findings may not be of.
      if (audioKey && stored?.audioBytes) return stored;

      const isOutdated = stored && storedVersion > result.analyzerVersion;
      const content = isOutdated ? stored.content : analyzed(stored?.content, facts, result, now());
      let after = liveEntry(id, content, before);
      if (audioKey && hasAudioRoom(history.usage, facts.sizeBytes, limits)) {
        after = await withAudio(history, after, audioKey, facts.sizeBytes);
      }
      if (isOutdated) return history.save({ before, after });
      const fits = packed && hasTimelineRoom(history.usage, after, packed, limits);
      const timeline = fits ? packed : undefined;
      return history.save({
        before,
        after: { ...after, timelineBytes: timeline?.length ?? 0 },
        timeline,
      });
    });
  }

  async function again(ownerId: string, entry: Entry, file: TempFile, requester: Requester) {
    if (entry.state === 'deleted') return answer(ownerId, entry, null);
    const { id, content } = entry;
    const timeline = await repository.findTimeline(ownerId, id);
    const isWhole = timeline || content.durationSec > MAX_ANALYZED_SEC + 1;
    if (content.analyzerVersion >= ANALYZER_VERSION && isWhole)
      return answer(ownerId, entry, timeline);

    await file.write(await (await attachments.findAudio(ownerId, id)).read());
    const { title, sourceType, fileName, format, sizeBytes } = content;
    const upload = { id, file, facts: { title, sourceType, fileName, format, sizeBytes } };
    const result = await measure(upload, requester);
    return answer(ownerId, await keep(ownerId, upload, result), result.timeline);
  }

  return {
    async forGuest(upload, requester) {
      const result = await measure(upload, requester);
      const content = analyzed(undefined, upload.facts, result, now());
      return { ...guestRecord(upload.id, content), timeline: result.timeline };
    },

    async forAccount(ownerId, upload, requester) {
      const { id, facts, file } = upload;
      const found = await repository.find(ownerId, id);
      if (found && found.state !== 'unreadable') {
        const known = await attachments.verifyAudio(ownerId, found);
        if (known.state === 'deleted' || known.audioBytes)
          return again(ownerId, known, file, requester);
      }
      const usage = await repository.usage(ownerId);
      if (!found) requireRoom(usage, limits, 'live');

      const result = await measure(upload, requester);
      const audio = { ownerId, id, sizeBytes: facts.sizeBytes, read: file.read };
      const saved = hasAudioRoom(usage, facts.sizeBytes, limits)
        ? await looseAudio.withStored(audio, (key) => keep(ownerId, upload, result, key))
        : await keep(ownerId, upload, result);
      await looseAudio.erase([found?.audioKey]);
      return answer(ownerId, saved, result.timeline);
    },

    async again(ownerId, id, file, requester) {
      const entry = await repository.find(ownerId, id);
      if (!entry || entry.state === 'unreadable') throw noSuchRecord();
      return again(ownerId, entry, file, requester);
    },
  };
}
