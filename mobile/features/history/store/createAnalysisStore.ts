import type { Analysis, Edits } from '@key-and-tempo/contract';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import { createSerialQueue } from '@/features/core/serialQueue';

import { decodeRow, encodeRow, type Row, ROW_KEY_PREFIX } from './storedRow';

interface Device {
  storage: Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem'>;
  removeAudio: (path: string) => Promise<void>;
  now: () => number;
}

export type EditRequest = Partial<Edits> | ((analysis: Analysis) => Partial<Edits>);

/** The only writer of analyses on the device. A change shows once it is stored, and rejects if not. */
export interface AnalysisStore {
  rows: StoreApi<Readonly<Record<string, Row>>>;
  load(): Promise<void>;
  find(id: string): Analysis | undefined;
  add(analysis: Analysis): Promise<void>;
  /** Changes what is not the user's edit. It does nothing to a row that has gone. */
  update(id: string, change: (analysis: Analysis) => Partial<Analysis>): Promise<void>;
  edit(id: string, edits: EditRequest): Promise<void>;
  remove(id: string, options?: { keepAudio: boolean }): Promise<void>;
  /** The time now, or just after `version` if that is later. */
  stampAfter(version: string): string;
}

export function createAnalysisStore({ storage, removeAudio, now }: Device): AnalysisStore {
  const rows = createStore<Record<string, Row>>(() => ({}));
  const inTurn = createSerialQueue();

  function find(id: string): Analysis | undefined {
    const row = rows.getState()[id];
    return row?.syncState === 'deleted' ? undefined : row;
  }

  async function write(row: Row): Promise<void> {
    await storage.setItem(ROW_KEY_PREFIX + row.id, encodeRow(row));
    rows.setState({ [row.id]: row });
  }

  async function erase(id: string): Promise<void> {
    await storage.removeItem(ROW_KEY_PREFIX + id);
    rows.setState(({ [id]: _erased, ...others }) => others, true);
  }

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
    find,
    update,
    stampAfter,
    load: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_KEY_PREFIX));
        const loaded: Record<string, Row> = {};
        for (const [, text] of await storage.multiGet(keys)) {
          const row = decodeRow(text ?? '');
          if (row) loaded[row.id] = failIfUnfinished(row);
        }
        rows.setState(loaded, true);
      }),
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
          : erase(id));
        if (localAudioPath && !options?.keepAudio) await removeAudio(localAudioPath);
      }),
  };
}

/** At start-up nothing is being analysed, so an unfinished row was left by a killed app. */
function failIfUnfinished(row: Row): Row {
  if (row.syncState === 'deleted' || row.status === 'done' || row.status === 'failed') return row;
  return { ...row, status: 'failed', errorCode: 'interrupted' };
}
