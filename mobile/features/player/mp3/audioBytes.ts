import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { OpenAudio } from '@/features/core/files/types';
import { newId } from '@/features/core/newId';

import { fetchBytes } from './fetchBytes';

/** The whole audio, or its first `length` bytes. */
export async function readBytes(
  source: OpenAudio['source'],
  signal: AbortSignal,
  length?: number,
): Promise<Uint8Array> {
  if (!source.uri.startsWith('file:')) return fetchBytes(source, signal, length);
  const file = new File(source.uri);
  if (!length) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

const openCopies = new Set<string>();

/** Players read files only. Copies that a killed app left behind go when the next is made. */
export function openMp3(bytes: Uint8Array<ArrayBuffer>): OpenAudio {
  const folder = new Directory(Paths.cache, 'playing');
  folder.create({ idempotent: true });
  const sweep = (): void => {
    for (const copy of folder.exists ? folder.list() : []) {
      if (!openCopies.has(copy.name)) copy.delete();
    }
  };
  sweep();
  const file = new File(folder, `${newId()}.mp3`);
  file.write(bytes);
  openCopies.add(file.name);
  return {
    source: { uri: file.uri },
    close() {
      openCopies.delete(file.name);
      sweep();
    },
  };
}
