import { Paths } from 'expo-file-system';

/** All the audio that the app keeps, recordings included. */
export async function storedAudioBytes(): Promise<number> {
  return Paths.document.size ?? 0;
}
