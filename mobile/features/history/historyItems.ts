import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { keyName, wheelCode } from '@/features/theory/keys';

import { foldedTitle } from './search';

export type Order = 'date' | 'title' | 'key' | 'tempo';

/** An analysis in its place. Neighbors with the same `group` share a card under that heading. */
export interface Entry {
  analysis: LocalAnalysis;
  group: string;
  /** A line of the list's own, in place of the row's date. */
  remark?: string;
}

export interface AnalysisItem extends Entry {
  isFirst: boolean;
  isLast: boolean;
}

function periodOf(time: number, today: number): { heading: string; start: number } {
  const recent = [
    { heading: 'Today', start: today },
    { heading: 'Yesterday', start: +subDays(today, 1) },
    { heading: 'Previous 7 days', start: +subDays(today, 7) },
  ];
  return (
    recent.find(({ start }) => time >= start) ?? {
      heading: format(time, 'MMMM yyyy'),
      start: +startOfMonth(time),
    }
  );
}

/** Newest first by creation, so that renaming does not reorder. */
function byDate(analyses: LocalAnalysis[], today: number): Entry[] {
  let period = { heading: '', start: Infinity };
  return analyses
    .map((analysis) => ({ analysis, time: Date.parse(analysis.createdAt) }))
    .sort((a, b) => b.time - a.time || (a.analysis.id < b.analysis.id ? 1 : -1))
    .map(({ analysis, time }) => {
      if (time < period.start) period = periodOf(time, today);
      return { analysis, group: period.heading };
    });
}

type Placing = (analysis: LocalAnalysis) => { rank: number | string; group: string };

const NO_RESULT = { rank: 1e6, group: 'Not analyzed' };
const LAST = NO_RESULT.rank - 1;

const PLACINGS: Record<Exclude<Order, 'date'>, Placing> = {
  // Numbers are padded so that "Loop 2" comes before "Loop 10".
  title: (analysis) => ({
    rank: foldedTitle(analysis).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
    group: '',
  }),
  // Round the wheel, so that keys that mix are next to each other, and slowest first within a key.
  key(analysis) {
    const key = currentKey(analysis);
    if (!key) return { rank: LAST, group: describeKey(null) };
    const code = wheelCode(key);
    const step = 2 * parseInt(code) + (key.mode === 'major' ? 1 : 0);
    return {
      rank: 1000 * step + (currentBpm(analysis) ?? 999),
      group: `${code} · ${keyName(key)}`,
    };
  },
  tempo(analysis) {
    const bpm = currentBpm(analysis);
    if (bpm === null) return { rank: LAST, group: describeBpm(null) };
    const decade = 10 * Math.floor(bpm / 10);
    return { rank: bpm, group: `${decade}–${decade + 9} BPM` };
  },
};

/** Equals stay newest first. `today` is the last midnight. */
export function sortAnalyses(analyses: LocalAnalysis[], order: Order, today: number): Entry[] {
  const dated = byDate(analyses, today);
  if (order === 'date') return dated;
  return dated
    .map(({ analysis }) => {
      const hasPlace = order === 'title' || analysis.status === 'done';
      return { analysis, ...(hasPlace ? PLACINGS[order](analysis) : NO_RESULT) };
    })
    .sort((a, b) => (a.rank < b.rank ? -1 : a.rank > b.rank ? 1 : 0));
}

export function asItems(entries: Entry[]): AnalysisItem[] {
  return entries.map(({ analysis, group, remark }, index) => ({
    analysis,
    group,
    remark,
    isFirst: entries[index - 1]?.group !== group,
    isLast: entries[index + 1]?.group !== group,
  }));
}
