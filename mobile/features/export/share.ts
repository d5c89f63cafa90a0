import { MIME_TYPE_BY_FORMAT } from '@key-and-tempo/contract';
import { format } from 'date-fns/format';

import { tellUser } from '@/components/Prompts';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { openAudio } from '@/features/core/files/audioFiles';
import { fileNameFor, type OutgoingFile } from '@/features/core/files/sharedFile';
import { shareFile } from '@/features/core/files/shareFile';
import type { OpenAudio } from '@/features/core/files/types';

import { analysesAsCsv } from './csv';

export const NOT_SHARED = {
  title: 'Couldn’t share this',
  detail: 'This device’s storage may be full. Free some space, then try again.',
};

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
  await share().catch(() => void tellUser(NOT_SHARED.title, NOT_SHARED.detail));
  isSharing = false;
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
