import { MIME_TYPE_BY_FORMAT } from '@key-and-tempo/contract';
import { format } from 'date-fns/format';

import { tellUser } from '@/components/Prompts';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { isDeviceFull, reportUnexpected } from '@/features/core/failures';
import { openAudio } from '@/features/core/files/audioFiles';
import { fileNameFor, type OutgoingFile } from '@/features/core/files/sharedFile';
import { shareFile } from '@/features/core/files/shareFile';
import type { OpenAudio } from '@/features/core/files/types';

import { analysesAsCsv } from './csv';

export interface ShareFailure {
  title: string;
  detail: string;
}

/** Names an error for the user, and reports it if it is a fault of the app's. */
export function describeShareFailure(error: unknown, { isDownload = false } = {}): ShareFailure {
  if (isDeviceFull(error)) {
    return {
      title: 'No room to share this',
      detail: 'Free some space on this device, then try again.',
    };
  }
  if (isDownload) {
    return { title: 'Couldn’t download the audio', detail: 'Check your connection and try again.' };
  }
  reportUnexpected(error);
  return { title: 'Couldn’t share this', detail: 'Something went wrong. Try again.' };
}

export async function shareAudio(
  file: Omit<OutgoingFile, 'content'>,
  audio: OpenAudio,
  signal?: AbortSignal,
): Promise<void> {
  await shareFile({ ...file, content: audio.source }, signal).finally(audio.close);
}

let isSharing = false;

/** Android refuses a second share sheet, and a second file would replace the one on offer. */
async function shareOnce(share: () => Promise<void>): Promise<void> {
  if (isSharing) return;
  isSharing = true;
  const failure = await share().catch((error: unknown) => describeShareFailure(error));
  isSharing = false;
  if (failure) await tellUser(failure.title, failure.detail);
}

export function shareAsCsv(analyses: LocalAnalysis[]): Promise<void> {
  const name = fileNameFor(`Key and tempo ${format(new Date(), 'yyyy-MM-dd')}`, 'csv');
  return shareOnce(async () =>
    shareFile({ name, mimeType: 'text/csv', content: analysesAsCsv(analyses) }),
  );
}

export function shareTake({ title, path }: { title: string; path: string }): Promise<void> {
  const file = { name: fileNameFor(title, 'm4a'), mimeType: MIME_TYPE_BY_FORMAT.m4a };
  return shareOnce(async () => shareAudio(file, await openAudio(path)));
}
