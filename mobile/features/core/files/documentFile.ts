import { File, Paths } from 'expo-file-system';

/** Paths are stored relative to the document folder, because iOS moves it between launches. */
export function documentFile(path: string): File {
  return new File(Paths.document, path);
}
