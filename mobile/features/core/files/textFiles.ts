import { documentFile } from './documentFile';

/** Null when the file is missing. */
export async function readTextFile(path: string): Promise<string | null> {
  const file = documentFile(path);
  return file.exists ? file.text() : null;
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  const file = documentFile(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  file.write(text);
}
