import { type AudioSource, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { prepareForPlayback } from '@/features/core/microphone/audioSession';

export interface Playback {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
  toggle: () => Promise<void>;
  seek: (seconds: number) => Promise<void>;
}

/** A player that stopped this near the end has finished, so Play starts it again. */
const END_MARGIN_SEC = 0.1;

export function usePlayback(source: AudioSource, durationSec: number): Playback {
  // Without `keepAudioSessionActive`, iOS shuts all the app's audio down on pause, microphone too.
  const player = useAudioPlayer(source, { updateInterval: 200, keepAudioSessionActive: true });
  const status = useAudioPlayerStatus(player);
  const isFocused = useIsFocused();
  const [seekTarget, setSeekTarget] = useState<number | null>(null);
  const [playFailed, setPlayFailed] = useState(false);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  async function seek(seconds: number): Promise<void> {
    const target = Math.min(Math.max(seconds, 0), durationSec);
    setSeekTarget(target);
    // Zero tolerances, or iOS may land far from the tap.
    await player.seekTo(target, 0, 0).catch(() => undefined);
    setSeekTarget((latest) => (latest === target ? null : latest));
  }

  async function toggle(): Promise<void> {
    if (status.playing) return player.pause();
    try {
      await prepareForPlayback();
      if (player.currentTime >= (player.duration || durationSec) - END_MARGIN_SEC) await seek(0);
      player.play();
      setPlayFailed(false);
    } catch {
      setPlayFailed(true);
    }
  }

  return {
    isPlaying: status.playing,
    hasFailed: playFailed || Boolean(status.error),
    positionSec: Math.min(seekTarget ?? status.currentTime, durationSec),
    toggle,
    seek,
  };
}
