import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import type { LocalAnalysis } from '@/features/analyses/localAnalysis';

export interface AnalysisItem {
  analysis: LocalAnalysis;
  /** Set on the first row of each group. */
  heading: string | null;
  isLast: boolean;
}

interface Period {
  heading: string;
  start: number;
}

function periodOf(time: number, today: number): Period {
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

/** Newest first by creation, so that renaming does not reorder. `today` is the last midnight. */
export function historyItems(analyses: LocalAnalysis[], today: number): AnalysisItem[] {
  const dated = analyses
    .map((analysis) => ({ analysis, time: Date.parse(analysis.createdAt) }))
    .sort((a, b) => b.time - a.time || (a.analysis.id < b.analysis.id ? 1 : -1));

  let periodStart = Infinity;
  return dated.map(({ analysis, time }, index) => {
    const period = time < periodStart ? periodOf(time, today) : null;
    periodStart = period?.start ?? periodStart;
    const isLast = (dated[index + 1]?.time ?? -Infinity) < periodStart;
    return { analysis, heading: period?.heading ?? null, isLast };
  });
}
