import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { useVisibleAnalyses } from '@/features/analyses/analysisStore';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { cancelAnalyses, useJobs } from '@/features/analyses/pipeline';
import { reportUnexpected } from '@/features/core/failures';
import { storedValue } from '@/features/core/storedValue';

const refusedSchema = z.object({ fileName: z.string(), headline: z.string() });
const entrySchema = z.union([z.object({ id: z.string() }), refusedSchema]);
const storedEntries = storedValue(AsyncStorage, 'batch', z.array(entrySchema));

/** A file that was turned away before any upload. It has no row. */
export type RefusedFile = z.infer<typeof refusedSchema>;
export type BatchEntry = z.infer<typeof entrySchema>;
export type BatchFile = LocalAnalysis | RefusedFile;

/** The files that were chosen together. The queue runs them; this only lists them. */
export interface Batch {
  files: BatchFile[];
  counts: { working: number; done: number; failed: number };
  /** Joins a batch that is running, and replaces one that has ended. */
  add: (entries: BatchEntry[]) => void;
  cancel: () => void;
  clear: () => void;
}

const hasRow = (entry: BatchEntry): entry is { id: string } => 'id' in entry;

export function useBatch(): Batch {
  // Null until it is read.
  const [entries, setEntries] = useState<BatchEntry[] | null>(null);
  const analyses = useVisibleAnalyses();

  useEffect(() => {
    storedEntries.read().then((stored) => setEntries((now) => now ?? stored), reportUnexpected);
  }, []);
  useEffect(() => {
    if (!entries) return;
    (entries.some(hasRow) ? storedEntries.write(entries) : storedEntries.erase()).catch(
      reportUnexpected,
    );
  }, [entries]);

  const files = useMemo(() => {
    if (!entries?.length) return [];
    const rows = new Map(analyses.map((analysis) => [analysis.id, analysis]));
    return entries.flatMap((entry): BatchFile | [] =>
      hasRow(entry) ? (rows.get(entry.id) ?? []) : entry,
    );
  }, [entries, analyses]);
  const rows = files.filter((file) => 'id' in file);
  // With its last row go the refused files' names, which the next account must not see.
  if (rows.length === 0 && entries?.some(hasRow)) setEntries([]);

  const unfinished = rows.filter(({ status }) => status !== 'done').map(({ id }) => id);
  const working = useJobs((jobs) => unfinished.filter((id) => id in jobs).length);
  const done = rows.length - unfinished.length;

  function add(added: BatchEntry[]): void {
    const ids = new Set(added.filter(hasRow).map(({ id }) => id));
    setEntries((now) => {
      const others = (now ?? []).filter((entry) => !hasRow(entry) || !ids.has(entry.id));
      const isRunning = others.some((entry) => hasRow(entry) && entry.id in useJobs.getState());
      return isRunning ? [...others, ...added] : added;
    });
  }

  return {
    files,
    counts: { working, done, failed: files.length - working - done },
    add,
    cancel: () => cancelAnalyses(unfinished),
    clear: () => setEntries([]),
  };
}
