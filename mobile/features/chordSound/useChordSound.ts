import { useCallback, useState } from 'react';

import { prepareForChord } from '@/features/core/microphone/audioSession';
import type { Harmony } from '@/features/theory/chords';

import { playSamples } from './speaker';
import { SAMPLE_RATE, strum } from './strum';

export const SOUND_FAILED = {
  title: 'Couldn’t play the chord',
  detail: 'End any call, check that this device has free space, and try again.',
};

interface ChordSound {
  play: (chord: Harmony) => Promise<void>;
  hasFailed: boolean;
}

/** Chords take the recording's own tuning, or the right one would sound sour over it. */
export function useChordSound(tuningCents: number | null): ChordSound {
  const [hasFailed, setHasFailed] = useState(false);
  const play = useCallback(
    async (chord: Harmony) => {
      try {
        await prepareForChord();
        playSamples(strum(chord, tuningCents ?? 0), SAMPLE_RATE);
        setHasFailed(false);
      } catch {
        setHasFailed(true);
      }
    },
    [tuningCents],
  );
  return { play, hasFailed };
}
