import type { Analysis, Edits } from '@key-and-tempo/contract';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import { inBatches } from '@/features/core/inBatches';
import { createSerialQueue } from '@/features/core/serialQueue';

import { decodeRow, encodeRow, type Row, ROW_KEY_PREFIX, type Rows } from './storedRow';

interface Device {
  storage: Pick<
    AsyncStorageStatic,
    'getAllKeys' | 'multiGet' | 'setItem' | 'multiSet' | 'multiRemove'
  >;
  removeAudio: (path: string) => Promise<void>;
  now: () => number;
}

export type EditRequest = Partial<Edits> | ((analysis: Analysis) => Partial<Edits>);

/** What an id now holds. Null erases the row, and leaves no deletion for the server to hear of. */
export type RowChange = [id: string, row: Row | null];

/** The only writer of analyses on the device. A change shows once it is stored, and rejects if not. */
export interface AnalysisStore {
  rows: StoreApi<Rows>;
  /** The row that `add`, `update`, `edit` or `remove` wrote last. */
  lastWritten: StoreApi<Row | null>;
  load(): Promise<void>;
  find(id: string): Analysis | undefined;
  add(analysis: Analysis): Promise<void>;
  /** Changes what is not the user's edit. It does nothing to a row that has gone. */
  update(id: string, change: (analysis: Analysis) => Partial<Analysis>): Promise<void>;
  edit(id: string, edits: EditRequest): Promise<void>;
  remove(id: string, options?: { keepAudio: boolean }): Promise<void>;
  /** Writes many rows at once, and removes audio that they no longer name. */
  apply(plan: (rows: Rows) => RowChange[]): Promise<void>;
  /** The size of the rows, once the writes under way and their audio are dealt with. */
  storedBytes(): Promise<number>;
}

/** On a phone, `multiGet` takes time in the square of its number of keys. */
const KEYS_PER_READ = 250;

const keyOf = (id: string): string => ROW_KEY_PREFIX + id;
const audioOf = (row?: Row | null): string | null =>
  row && row.syncState !== 'deleted' ? row.localAudioPath : null;

export function createAnalysisStore({ storage, removeAudio, now }: Device): AnalysisStore {
  const rows = createStore<Rows>(() => ({}));
  const lastWritten = createStore<Row | null>(() => null);
  const inTurn = createSerialQueue();

  function find(id: string): Analysis | undefined {
    const row = rows.getState()[id];
    return row?.syncState === 'deleted' ? undefined : row;
  }

  async function write(row: Row): Promise<void> {
    await storage.setItem(keyOf(row.id), encodeRow(row));
    rows.setState({ [row.id]: row });
    lastWritten.setState(row, true);
  }

  async function writeAll(changed: Row[]): Promise<void> {
    if (changed.length === 0) return;
    await storage.multiSet(changed.map((row) => [keyOf(row.id), encodeRow(row)]));
    rows.setState(Object.fromEntries(changed.map((row) => [row.id, row])));
  }

  async function eraseAll(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await storage.multiRemove(ids.map(keyOf));
    const remaining = { ...rows.getState() };
    for (const id of ids) delete remaining[id];
    rows.setState(remaining, true);
  }

  /** The time now, or just after `version` if that is later. */
  function stampAfter(version: string): string {
    return new Date(Math.max(now(), Date.parse(version) + 1)).toISOString();
  }

  const update: AnalysisStore['update'] = (id, change) =>
    inTurn(async () => {
      const analysis = find(id);
      if (analysis) await write({ ...analysis, ...change(analysis) });
    });

  return {
    rows,
    lastWritten,
    find,
    update,
    load: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_KEY_PREFIX));
        const loaded: Record<string, Row> = {};
        for (const batch of inBatches(keys, KEYS_PER_READ)) {
          for (const [, text] of await storage.multiGet(batch)) {
            const row = decodeRow(text ?? '');
            if (row) loaded[row.id] = failIfUnfinished(row);
          }
        }
        rows.setState(loaded, true);
      }),
    storedBytes: () =>
      inTurn(async () =>
        Object.values(rows.getState()).reduce((total, row) => total + encodeRow(row).length, 0),
      ),
    add: (analysis) => inTurn(() => write(analysis)),
    edit: (id, edits) =>
      update(id, (analysis) => ({
        ...(typeof edits === 'function' ? edits(analysis) : edits),
        updatedAt: stampAfter(analysis.updatedAt),
        syncState: analysis.ownerId ? 'dirty' : 'local',
      })),
    remove: (id, options) =>
      inTurn(async () => {
        const analysis = find(id);
        if (!analysis) return;
        const { ownerId, localAudioPath, updatedAt } = analysis;
        await (ownerId
          ? write({ id, ownerId, syncState: 'deleted', updatedAt: stampAfter(updatedAt) })
          : eraseAll([id]));
        if (localAudioPath && !options?.keepAudio) await removeAudio(localAudioPath);
      }),
    apply: (plan) =>
      inTurn(async () => {
        const before = rows.getState();
        const changes = plan(before).filter(([id, row]) => row !== (before[id] ?? null));
        await writeAll(changes.flatMap(([, row]) => row ?? []));
        await eraseAll(changes.flatMap(([id, row]) => (row ? [] : id)));
        for (const [id, row] of changes) {
          const path = audioOf(before[id]);
          if (path && path !== audioOf(row)) await removeAudio(path);
        }
      }),
  };
}

/** At start-up nothing is being analysed, so an unfinished row was left by a killed app. */
function failIfUnfinished(row: Row): Row {
  if (row.syncState === 'deleted' || row.status === 'done' || row.status === 'failed') return row;
  return { ...row, status: 'failed', errorCode: 'interrupted' };
}
