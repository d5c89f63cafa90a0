import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { writeTextFile } from '@/features/core/files/textFiles';
import { encodeValue } from '@/features/core/storedValue';

import { SAMPLE_TIMELINE } from './sampleAnalysis';

/** Puts the timeline on the fake disk, and gives the row that names it. */
export function withTimeline(row: LocalAnalysis, timeline = SAMPLE_TIMELINE): LocalAnalysis {
  const localTimelinePath = `timelines/${row.id}.${row.analyzerVersion}.json`;
  void writeTextFile(localTimelinePath, encodeValue(timeline));
  return { ...row, localTimelinePath };
}
