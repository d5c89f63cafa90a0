import type { AudioOpener } from '@/features/analyses/useAudioSource';
import type { OpenAudio } from '@/features/core/files/types';

import type { PlaybackProblem } from './playbackState';
import { createSound, type Sound, type StopCause } from './sound';

interface SoundEvents {
  onEnded: () => void;
  onInterrupted: () => void;
  onProblem: (problem: PlaybackProblem) => void;
}

export interface SoundHolder {
  /** The loaded sound, made anew if the last one was dropped. Null after `onProblem` or `close`. */
  load: () => Promise<Sound | null>;
  /** Releases the sound and keeps the audio open. */
  drop: () => void;
  close: () => void;
}

/**
 * Holds one piece of audio open, and a sound for it. A sound that failed stays dead, and one that
 * the system paused is later resumed by expo-audio unasked, so both are dropped.
 */
export function holdSound(open: AudioOpener, events: SoundEvents): SoundHolder {
  const lifetime = new AbortController();
  let audio: OpenAudio | null = null;
  let sound: Sound | null = null;
  let loading: Promise<Sound | null> | null = null;

  function drop(): void {
    if (!sound) return;
    sound.release();
    sound = loading = null;
  }

  function closeAudio(): void {
    drop();
    audio?.close?.();
    audio = loading = null;
  }

  function fail(problem: PlaybackProblem): void {
    events.onProblem(problem);
    closeAudio();
  }

  function stopped(cause: StopCause): void {
    if (cause === 'ended') events.onEnded();
    else if (cause === 'interrupted') events.onInterrupted();
    else fail(audio?.source.uri.startsWith('http') ? 'unstreamed' : 'undecoded');
  }

  async function load(): Promise<Sound | null> {
    audio ??= await open(lifetime.signal).catch(() => null);
    if (lifetime.signal.aborted) closeAudio();
    else if (!audio) fail('unread');
    if (!audio) return null;
    const made = (sound = createSound(audio.source, stopped));
    return made.loaded.then(
      () => (made === sound ? made : null),
      () => null,
    );
  }

  return {
    load: () => (loading ??= load()),
    drop,
    close() {
      lifetime.abort();
      closeAudio();
    },
  };
}
