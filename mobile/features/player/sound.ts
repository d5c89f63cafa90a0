import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { OpenAudio } from '@/features/core/files/types';

/** Why a sound stopped without being asked to. */
export type StopCause = 'ended' | 'interrupted' | 'failed';

export interface Sound {
  /** Rejects when this device cannot play the source. */
  loaded: Promise<void>;
  /** The length as the player reads it, or 0 when it cannot tell. */
  lengthSec: () => number;
  clockSec: () => number;
  setRate: (rate: number, keepsPitch: boolean) => void;
  seek: (seconds: number) => Promise<void>;
  play: () => void;
  pause: () => void;
  release: () => void;
}

/** A player that stopped this near the end has finished. */
export const END_MARGIN_SEC = 0.1;

/** One expo-audio player, with the differences between its three platforms evened out. */
export function createSound(
  source: OpenAudio['source'],
  onStop: (cause: StopCause) => void,
): Sound {
  // Without `keepAudioSessionActive`, iOS shuts all the app's audio down on pause, microphone too.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let isMeantToPlay = false;
  let stopListening: () => void;

  function pause(): void {
    isMeantToPlay = false;
    player.pause();
  }

  const loaded = new Promise<void>((resolve, reject) => {
    const listener = player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
      // Only one status carries an error: the next has none, though the player stays dead.
      if (error) {
        reject(new Error(error));
        return onStop('failed');
      }
      if (isLoaded) resolve();
      // A status can be older than the last command, so the player itself is asked.
      if (!isMeantToPlay || !player.paused || player.isBuffering) return;
      // Android would otherwise go on by itself at the next seek.
      pause();
      onStop(hasEnded(player) ? 'ended' : 'interrupted');
    });
    stopListening = () => listener.remove();
  });

  return {
    loaded,
    pause,
    lengthSec: () => player.duration,
    clockSec: () => player.currentTime,
    setRate(rate, keepsPitch) {
      // Phones read the property, and the web reads the quality.
      player.shouldCorrectPitch = keepsPitch;
      player.setPlaybackRate(rate, keepsPitch ? 'high' : undefined);
    },
    // Zero tolerances, or iOS may land far from the target.
    seek: (seconds) => player.seekTo(seconds, 0, 0),
    play() {
      // Android gives its audio focus up at every seek, and only `play` takes it again.
      if (player.paused) player.play();
      isMeantToPlay = true;
    },
    release() {
      stopListening();
      pause();
      player.remove();
      player.release();
    },
  };
}

function hasEnded({ currentTime, duration }: AudioPlayer): boolean {
  return duration > 0 && currentTime >= duration - END_MARGIN_SEC;
}
