import { createAudioPlayer } from 'expo-audio';

import { audioSize, openAudio } from '@/features/core/files/audioFiles';

import type { Measurement } from './types';

const PATIENCE_MS = 5000;

/** Loads a file into a silent player, to learn whether it plays and for how long. */
export async function measureAudio(path: string): Promise<Measurement> {
  if (!(await audioSize(path))) return 'unplayable';
  const audio = await openAudio(path);
  const player = createAudioPlayer(audio.source, { keepAudioSessionActive: true });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Measurement>((resolve) => {
      timer = setTimeout(() => resolve('unknown'), PATIENCE_MS);
      player.addListener('playbackStatusUpdate', ({ error, isLoaded, duration }) => {
        if (error) resolve('unplayable');
        else if (isLoaded) resolve(duration || 'unknown');
      });
    });
  } finally {
    clearTimeout(timer);
    player.remove();
    player.release();
    audio.close?.();
  }
}
