import type { Key } from '@key-and-tempo/contract';

import { formatCount } from '@/features/core/format';
import { detectedKey } from '@/features/theory/chart';
import { keyName } from '@/features/theory/keys';

import { hasOnlyCopyOfAudio, type LocalAnalysis } from './localAnalysis';

/** The user's correction, or else what was detected. */
export function currentKey(analysis: LocalAnalysis): Key | null {
  return analysis.keyOverride ?? detectedKey(analysis);
}

export function currentBpm(analysis: LocalAnalysis): number | null {
  return analysis.bpmOverride ?? analysis.bpm;
}

export function describeKey(key: Key | null): string {
  return key ? keyName(key) : 'No clear key';
}

export function describeBpm(bpm: number | null): string {
  return bpm === null ? 'No steady beat' : `${bpm.toFixed(1)} BPM`;
}

export function countAnalyses(count: number): string {
  return formatCount(count, 'analysis', 'analyses');
}

export type Whereabouts = 'local' | 'waiting' | 'audioWaiting' | 'synced';

/** How much of an analysis its account has. */
export function whereabouts(analysis: LocalAnalysis): Whereabouts {
  if (analysis.status !== 'done' || analysis.syncState === 'local') return 'local';
  if (analysis.syncState === 'dirty') return 'waiting';
  return hasOnlyCopyOfAudio(analysis) ? 'audioWaiting' : 'synced';
}
