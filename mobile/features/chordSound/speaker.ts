import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/features/core/newId';

import { encodeWav } from './wav';

// One player for the app's life: Android builds each on its main thread.
let player: AudioPlayer | undefined;

/** Plays mono samples in place of the last ones, and over the song if that is playing. */
export function playSamples(samples: Float32Array, sampleRate: number): void {
  // With `keepAudioSessionActive`, iOS leaves the app's audio alone when this one ends or pauses.
  player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
  player.pause();
  player.replace({ uri: writeOnlyFile(encodeWav(samples, sampleRate)) });
  player.play();
}

/** Players read files only. A new name each time keeps them from mixing two sounds up. */
function writeOnlyFile(bytes: Uint8Array): string {
  const folder = new Directory(Paths.cache, 'chord');
  folder.create({ idempotent: true });
  for (const earlier of folder.list()) earlier.delete();
  const file = new File(folder, `${newId()}.wav`);
  file.write(bytes);
  return file.uri;
}
