import { openBlob } from '@/features/core/files/blobStore.web';
import type { OpenAudio } from '@/features/core/files/types';

export { fetchBytes as readBytes } from './fetchBytes';

export function openMp3(bytes: Uint8Array<ArrayBuffer>): OpenAudio {
  return openBlob(new Blob([bytes], { type: 'audio/mpeg' }));
}
