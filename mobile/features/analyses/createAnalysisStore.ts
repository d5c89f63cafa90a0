import { type Edits, editTimes, type Timeline, timelineSchema } from '@key-and-tempo/contract';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  decodeValue,
  encodeValue,
  readValues,
  type StoredValue,
  storedValue,
  type ValueStorage,
} from '@/features/core/storedValue';
import { createSerialQueue } from '@/features/core/tasks';

import { asUnsent, type LocalAnalysis } from './localAnalysis';
import {
  decodeRow,
  encodeRow,
  isAnalysis,
  type Row,
  ROW_KEY_PREFIX,
  type Rows,
  syncCursor,
} from './storedRow';

interface Device {
  storage: ValueStorage &
    Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;
  files: {
    readText: (path: string) => Promise<string | null>;
    writeText: (path: string, text: string) => Promise<void>;
    remove: (path: string) => Promise<void>;
  };
  now: () => number;
  accountId: () => string | null;
}

export type EditRequest = Partial<Edits> | ((analysis: LocalAnalysis) => Partial<Edits>);

/** What an id now holds. Null takes the row off this device, and the server hears nothing of it. */
export type RowChange = [id: string, row: Row | null];

/** The only writer of analyses on the device. A change shows once it is stored, and rejects if not. */
export interface AnalysisStore {
  /** Every account's. Screens read them through `useAnalysis` and `useVisibleAnalyses`. */
  rows: StoreApi<Rows>;
  /** The row that `add`, `update`, `edit` or `remove` wrote last. */
  lastWritten: StoreApi<Row | null>;
  load(): Promise<void>;
  find(id: string): LocalAnalysis | undefined;
  add(analysis: LocalAnalysis): Promise<void>;
  /**
   * Changes what is not the user's edit. It does nothing to a row that has gone. A timeline is
   * stored with the change, if the row is then of the same analyzer.
   */
  update(
    id: string,
    change: (analysis: LocalAnalysis) => Partial<LocalAnalysis>,
    found?: { timeline: Timeline | null; analyzerVersion: number },
  ): Promise<void>;
  edit(id: string, edits: EditRequest): Promise<void>;
  remove(id: string, options?: { keepAudio: boolean }): Promise<void>;
  /** Writes many rows at once, and removes the files that they no longer name. */
  apply(plan: (rows: Rows) => RowChange[]): Promise<void>;
  /** Gives an account the rows of its former owners, to be sent whole. */
  claim(ownerId: string, formerOwners: (string | null)[]): Promise<void>;
  /** Null when this device has none that it can read. */
  readTimeline(analysis: Pick<LocalAnalysis, 'localTimelinePath'>): Promise<Timeline | null>;
  /** How the user left an analysis's player. It never syncs, and goes with the row. */
  playback<Value>(id: string, schema: z.ZodType<Value>): StoredValue<Value>;
  /** Resolves once the writes under way and their files are dealt with. */
  settled(): Promise<void>;
}

const keyOf = (id: string): string => ROW_KEY_PREFIX + id;
const playbackKeyOf = (id: string): string => `playback:${id}`;

export function filesOf(row?: Row | null): string[] {
  if (!row || !isAnalysis(row)) return [];
  return [row.localAudioPath, row.localTimelinePath].filter((path) => path !== null);
}

export function createAnalysisStore({ storage, files, now, accountId }: Device): AnalysisStore {
  const rows = createStore<Rows>(() => ({}));
  const lastWritten = createStore<Row | null>(() => null);
  const inTurn = createSerialQueue();

  function find(id: string): LocalAnalysis | undefined {
    const row = rows.getState()[id];
    return row && isAnalysis(row) ? row : undefined;
  }

  async function writeAll(changed: Row[]): Promise<void> {
    if (changed.length === 0) return;
    const pairs = changed.map((row): [string, string] => [keyOf(row.id), encodeRow(row)]);
    await (pairs.length === 1 ? storage.setItem(...pairs[0]) : storage.multiSet(pairs));
    rows.setState(Object.fromEntries(changed.map((row) => [row.id, row])));
  }

  async function eraseAll(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await storage.multiRemove(ids.map(keyOf));
    const remaining = { ...rows.getState() };
    for (const id of ids) delete remaining[id];
    rows.setState(remaining, true);
  }

  async function commit(planned: RowChange[], keptFile?: string | null): Promise<void> {
    const before = rows.getState();
    const changes = planned.filter(([id, row]) => row !== (before[id] ?? null));
    const replaced = changes.flatMap(([id, row]) => (find(id) ? { was: before[id], row } : []));

    // First, so that a kill cannot leave rows missing behind a cursor that has passed them.
    const left = replaced.filter(({ was, row }) => was.ownerId !== row?.ownerId);
    for (const ownerId of new Set(left.flatMap(({ was }) => was.ownerId ?? []))) {
      await syncCursor(storage, ownerId).erase();
    }
    await writeAll(changes.flatMap(([, row]) => row ?? []));
    await eraseAll(changes.flatMap(([id, row]) => (row ? [] : id)));

    const gone = replaced.flatMap(({ was }) => (find(was.id) ? [] : playbackKeyOf(was.id)));
    if (gone.length > 0) await storage.multiRemove(gone);
    for (const { was, row } of replaced) {
      const kept = [keptFile, ...filesOf(row)];
      for (const path of filesOf(was)) if (!kept.includes(path)) await files.remove(path);
    }
  }

  async function write(row: Row, keptFile?: string | null): Promise<void> {
    await commit([[row.id, row]], keptFile);
    lastWritten.setState(row, true);
  }

  /** The time now, or just after `version` if that is later. */
  function stampAfter(version: string): string {
    return new Date(Math.max(now(), Date.parse(version) + 1)).toISOString();
  }

  const update: AnalysisStore['update'] = (id, change, found) =>
    inTurn(async () => {
      const analysis = find(id);
      if (!analysis) return;
      const next = { ...analysis, ...change(analysis) };
      if (found?.timeline && found.analyzerVersion === next.analyzerVersion) {
        next.localTimelinePath = `timelines/${id}.${next.analyzerVersion}.json`;
        await files.writeText(next.localTimelinePath, encodeValue(found.timeline));
      }
      await write(next);
    });

  const apply: AnalysisStore['apply'] = (plan) => inTurn(() => commit(plan(rows.getState())));

  return {
    rows,
    lastWritten,
    find,
    update,
    apply,
    load: () =>
      inTurn(async () => {
        const loaded = await readValues(storage, ROW_KEY_PREFIX, decodeRow);
        rows.setState(Object.fromEntries(loaded.map((row) => [row.id, afterLaunch(row)])), true);
      }),
    settled: () => inTurn(async () => undefined),
    add: (analysis) => inTurn(() => write(analysis)),
    edit: (id, request) =>
      update(id, (analysis) => {
        const edits = typeof request === 'function' ? request(analysis) : request;
        const updatedAt = stampAfter(analysis.updatedAt);
        const times = Object.fromEntries(Object.keys(edits).map((field) => [field, updatedAt]));
        return {
          ...edits,
          editedAt: { ...editTimes(analysis), ...times },
          updatedAt,
          syncState: analysis.ownerId ? 'dirty' : 'local',
        };
      }),
    remove: (id, options) =>
      inTurn(async () => {
        const analysis = find(id);
        if (!analysis) return;
        const { ownerId } = analysis;
        const keptFile = options?.keepAudio ? analysis.localAudioPath : null;
        // Whoever holds the phone after a sign-out has no say over the account.
        if (!ownerId || ownerId !== accountId()) return commit([[id, null]], keptFile);
        const updatedAt = stampAfter(analysis.updatedAt);
        await write({ id, ownerId, syncState: 'deleted', updatedAt, changedAt: null }, keptFile);
      }),
    claim: (ownerId, formerOwners) =>
      apply((all) =>
        Object.values(all)
          .filter((row) => formerOwners.includes(row.ownerId))
          .map((row) => [
            row.id,
            { ...(isAnalysis(row) ? asUnsent(row) : row), ownerId, changedAt: null },
          ]),
      ),
    readTimeline: async ({ localTimelinePath }) =>
      localTimelinePath
        ? decodeValue(await files.readText(localTimelinePath), timelineSchema)
        : null,
    playback(id, schema) {
      const stored = storedValue(storage, playbackKeyOf(id), schema);
      return {
        ...stored,
        read: () => inTurn(stored.read),
        write: (value) => inTurn(async () => find(id) && stored.write(value)),
      };
    },
  };
}

/** A row that a killed app left unfinished has failed, unless its batch is to go on. */
function afterLaunch(row: Row): Row {
  if (!isAnalysis(row) || row.status === 'done' || row.status === 'failed') return row;
  return row.isInBatch ? row : { ...row, status: 'failed', errorCode: 'interrupted' };
}
