import type { Analysis } from '@key-and-tempo/contract';

import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { formatCount } from '@/features/core/formatCount';

/** What stays of a row once all that the server also has is gone. */
export function withoutCache(row: Analysis): Analysis | null {
  if (!isOnlyHere(row)) return null;
  return row.localAudioPath && row.remoteAudioPath ? { ...row, localAudioPath: null } : row;
}

const hasOnlyCopyOfAudio = (row: Analysis): boolean => !!row.localAudioPath && !row.remoteAudioPath;

/** Whether this device holds anything of the row that the server does not. */
export function isOnlyHere(row: Analysis): boolean {
  return row.syncState !== 'synced' || hasOnlyCopyOfAudio(row);
}

/** Such as "2 analyses, 1 change and 3 audio files". Null when the server has everything. */
export function describeOnlyHere(rows: Analysis[], drafts = 0): string | null {
  const known = rows.filter((row) => row.syncState === 'synced' || row.changedAt);
  const unknown = rows.length - known.length;
  const changes = known.filter((row) => row.syncState === 'dirty').length;
  const audioFiles = known.filter(hasOnlyCopyOfAudio).length;
  const parts = [
    unknown && countAnalyses(unknown),
    changes && formatCount(changes, 'change'),
    audioFiles && formatCount(audioFiles, 'audio file'),
    drafts && formatCount(drafts, 'recording'),
  ].filter((part) => part !== 0);
  const last = parts.pop();
  if (!last) return null;
  return parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}

/** In the units of the 200 MB file limit, where a megabyte is 1024² bytes. */
export function formatBytes(bytes: number): string {
  if (bytes < 1000 * 1024) return `${Math.ceil(bytes / 1024)} KB`;
  const megabytes = bytes / 1024 ** 2;
  return megabytes < 1000 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(2)} GB`;
}
