import { isVisibleTo, viewerId } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { filesOf } from '@/features/analyses/createAnalysisStore';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import {
  hasOnlyCopyOfAudio,
  hasOnlyCopyOfTimeline,
  type LocalAnalysis,
} from '@/features/analyses/localAnalysis';
import { encodeRow, isAnalysis } from '@/features/analyses/storedRow';
import { audioSize } from '@/features/core/files/audioFiles';
import { storedAudioBytes } from '@/features/core/files/storedBytes';
import { formatCount } from '@/features/core/format';
import { readTakes } from '@/features/record/storedDraft';

/** Such as "2 analyses, 1 change and 3 audio files". Null when the server has everything. */
export function describeOnlyHere(rows: LocalAnalysis[], drafts = 0): string | null {
  const known = rows.filter((row) => row.syncState === 'synced' || row.changedAt);
  const unknown = rows.length - known.length;
  const changes = known.filter((row) => row.syncState === 'dirty').length;
  const charts = known.filter(hasOnlyCopyOfTimeline).length;
  const audioFiles = known.filter(hasOnlyCopyOfAudio).length;
  const parts = [
    unknown && countAnalyses(unknown),
    changes && formatCount(changes, 'change'),
    charts && formatCount(charts, 'chord chart'),
    audioFiles && formatCount(audioFiles, 'audio file'),
    drafts && formatCount(drafts, 'recording'),
  ].filter((part) => part !== 0);
  const last = parts.pop();
  if (!last) return null;
  return parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}

/** What the app stores, less what belongs to another account. */
export async function storedBytes(): Promise<number> {
  await analysisStore.settled();
  const viewer = viewerId();
  let bytes = await storedAudioBytes();
  const hidden = new Set<string>();
  for (const row of Object.values(analysisStore.rows.getState()).filter(isAnalysis)) {
    if (isVisibleTo(viewer, row)) bytes += encodeRow(row).length;
    else filesOf(row).forEach((path) => hidden.add(path));
  }
  for (const take of await readTakes()) if (!isVisibleTo(viewer, take)) hidden.add(take.path);
  for (const path of hidden) bytes -= (await audioSize(path)) ?? 0;
  return bytes;
}

/** In the units of the 200 MB file limit, where a megabyte is 1024² bytes. */
export function formatBytes(bytes: number): string {
  if (bytes < 1000 * 1024) return `${Math.ceil(bytes / 1024)} KB`;
  const megabytes = bytes / 1024 ** 2;
  return megabytes < 1000 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(2)} GB`;
}
