import { format } from 'date-fns';

import type { AudioInput } from '@/features/analyses/pipeline';
import { audioSize } from '@/features/core/files/audioFiles';

import type { Draft } from './storedDraft';

/** With seconds, which no two takes share. */
export function draftTitle({ title, createdAt }: Draft): string {
  return title ?? format(createdAt, 'PPpp');
}

export async function draftAsInput(draft: Draft): Promise<AudioInput> {
  return {
    details: {
      title: draftTitle(draft),
      sourceType: 'record',
      fileName: `Recording ${format(draft.createdAt, 'yyyy-MM-dd HH.mm.ss')}.m4a`,
      format: 'm4a',
      sizeBytes: (await audioSize(draft.path)) ?? 0,
    },
    audio: { path: draft.path },
    ownerId: draft.ownerId,
  };
}
