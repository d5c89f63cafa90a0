import type { Analysis, Key } from '@key-and-tempo/contract';

import { formatCount } from '@/features/core/formatCount';
import { keyName } from '@/features/theory/keys';

export function detectedKey({ keyTonic, keyMode }: Analysis): Key | null {
  return keyTonic === null || keyMode === null ? null : { tonic: keyTonic, mode: keyMode };
}

/** The user's correction, or else what was detected. */
export function currentKey(analysis: Analysis): Key | null {
  return analysis.keyOverride ?? detectedKey(analysis);
}

export function currentBpm(analysis: Analysis): number | null {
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
