import {
  analysisSchema,
  editRequestSchema,
  measurementSchema,
  SYNC_PAGE_SIZE,
} from '@key-and-tempo/contract';

import { RequestFailure } from '@/features/core/api/RequestFailure';
import { putBody } from '@/features/sync/api';

import { afterPut, toInstant } from '../../../backend/modules/analyses/recordRules';
import { SAMPLE_TIMELINE, sampleAnalysis } from '../support/sampleAnalysis';

/**
 * The backend's own rules for a `PUT`, over records in memory. The rest follows docs/api.md, and
 * the browser tests hold the app against the real server.
 */
export function serverRules({ now = () => Date.now(), audioLimitBytes = 2 ** 40 } = {}) {
  /** Maps and sets by `OWNER/ID`, and every `changedAt` ever given. */
  let state = { records: new Map(), audio: new Set(), timelines: new Map(), past: new Set() };
  let lastChangedAt = 0;

  const recordsOf = (ownerId) =>
    [...state.records].flatMap(([key, record]) => (key.startsWith(`${ownerId}/`) ? [record] : []));
  const isLive = (record) => record.syncState !== 'deleted';
  const live = (ownerId) => recordsOf(ownerId).filter(isLive);
  const find = (ownerId, id) => state.records.get(`${ownerId}/${id}`);

  function save(ownerId, record) {
    lastChangedAt = Math.max(now(), lastChangedAt + 1);
    const saved = { ...record, changedAt: toInstant(lastChangedAt) };
    state.records.set(`${ownerId}/${record.id}`, saved);
    state.past.add(saved.changedAt);
    return saved;
  }

  function change(ownerId, id, make) {
    const stored = find(ownerId, id);
    if (!stored) throw new RequestFailure('not_found');
    const changes = isLive(stored) && make(stored);
    return changes ? save(ownerId, { ...stored, ...changes }) : stored;
  }

  const usage = async (ownerId) => ({
    records: recordsOf(ownerId).length,
    recordLimit: 100_000,
    audioBytes: live(ownerId).reduce(
      (sum, row) => sum + (row.remoteAudioPath ? row.sizeBytes : 0),
      0,
    ),
    audioLimitBytes,
  });

  const server = {
    live,
    usage,
    hasAudio: (ownerId, id) => state.audio.has(`${ownerId}/${id}`),
    loseAudio: (ownerId, id) => state.audio.delete(`${ownerId}/${id}`),
    timeline: async (ownerId, id) => state.timelines.get(`${ownerId}/${id}`),
    /** Returns what restores it. */
    backUp() {
      const copy = ({ records, audio, timelines, past }) => ({
        records: new Map(records),
        audio: new Set(audio),
        timelines: new Map(timelines),
        past: new Set(past),
      });
      const backup = copy(state);
      return () => void (state = copy(backup));
    },

    list: async (ownerId, since) =>
      recordsOf(ownerId)
        .filter(({ changedAt }) => changedAt > (since ?? ''))
        .sort((a, b) => (a.changedAt < b.changedAt ? -1 : 1))
        .slice(0, SYNC_PAGE_SIZE),
    hasLost: async (_ownerId, changedAt) => !state.past.has(changedAt),
    check: async (ownerId, ids) =>
      ids
        .filter((id) => find(ownerId, id))
        .map((id) =>
          change(ownerId, id, ({ remoteAudioPath }) =>
            remoteAudioPath && !server.hasAudio(ownerId, id) ? { remoteAudioPath: null } : null,
          ),
        ),

    put: (ownerId, row) => server.putBody(ownerId, putBody(row)),
    async putBody(ownerId, body) {
      const stored = find(ownerId, body.id);
      if (stored && !isLive(stored)) return stored;
      const request = { edits: editRequestSchema.parse(body), whole: analysisSchema.parse(body) };
      const content = afterPut(stored, request, now());
      if (content === stored) return stored;
      const hasTimeline =
        !!stored?.hasTimeline && stored.analyzerVersion === content.analyzerVersion;
      const record = { ...content, id: body.id, ownerId, hasTimeline, syncState: 'synced' };
      return save(ownerId, analysisSchema.parse(record));
    },
    async remove(ownerId, id) {
      const stored = find(ownerId, id);
      if (stored && !isLive(stored)) return stored;
      server.loseAudio(ownerId, id);
      return save(ownerId, { id, syncState: 'deleted', updatedAt: toInstant(now()) });
    },
    removeAll: async (ownerId) =>
      (await Promise.all(live(ownerId).map(({ id }) => server.remove(ownerId, id)))).length,

    async putAudio(ownerId, { id }) {
      const { audioBytes } = await usage(ownerId);
      return change(ownerId, id, ({ sizeBytes }) => {
        if (audioBytes + sizeBytes > audioLimitBytes) throw new RequestFailure('account_full');
        state.audio.add(`${ownerId}/${id}`);
        return { remoteAudioPath: `/analyses/${id}/audio` };
      });
    },
    putTimeline: async (ownerId, { id, analyzerVersion }, timeline) =>
      change(ownerId, id, (stored) => {
        if (stored.analyzerVersion !== analyzerVersion) return null;
        state.timelines.set(`${ownerId}/${id}`, timeline);
        return { hasTimeline: true };
      }),

    /** `POST /analyses` by an account, with an analyzer that has one answer. */
    async upload(ownerId, { id, title }) {
      const createdAt = toInstant(now());
      const row = sampleAnalysis({ id, title, createdAt, updatedAt: createdAt });
      if (!find(ownerId, id)) await server.put(ownerId, row);
      await server.putAudio(ownerId, row);
      return server.analyze(ownerId, id);
    },
    async analyze(ownerId, id) {
      const record = change(ownerId, id, () => measurementSchema.parse(sampleAnalysis()));
      return {
        ...(await server.putTimeline(ownerId, record, SAMPLE_TIMELINE)),
        timeline: SAMPLE_TIMELINE,
      };
    },
  };
  return server;
}
