import { documentFile } from './documentFile';
import type { OpenAudio } from './types';

/** Null when the file is missing. */
export async function audioSize(path: string): Promise<number | null> {
  const file = documentFile(path);
  return file.exists ? file.size : null;
}

export async function openAudio(path: string): Promise<OpenAudio> {
  return { source: { uri: documentFile(path).uri } };
}

export async function removeAudio(path: string): Promise<void> {
  const file = documentFile(path);
  if (file.exists) file.delete();
}
