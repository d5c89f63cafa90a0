import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { analysisStore } from '@/features/analyses/analysisStore';

import { AT_REST, MAX_SPEED, MIN_SPEED, type PlaybackState } from './playbackState';

const seconds = z.number().min(0);
const practiceSchema = z.object({
  positionSec: seconds,
  speed: z.number().min(MIN_SPEED).max(MAX_SPEED),
  loop: z.object({ startSec: seconds, endSec: seconds }).nullable(),
});

type Practice = z.infer<typeof practiceSchema>;

/** An app that is killed while it plays loses this much of its place. */
const SAVE_EVERY_SEC = 3;

/** Restores an analysis's position, speed and loop, and stores their changes until it is stopped. */
export function keepPractice(id: string, store: StoreApi<PlaybackState>): () => void {
  const stored = analysisStore.playback(id, practiceSchema);
  let saved: Practice = AT_REST;

  // Losing one's place is not worth a message, so failures are dropped.
  void stored.read().then(
    (practice) => {
      if (!practice || saved !== AT_REST) return;
      saved = practice;
      store.setState(practice);
    },
    () => undefined,
  );

  return store.subscribe(({ positionSec, speed, loop, isPlaying }) => {
    const movedSec = Math.abs(positionSec - saved.positionSec);
    const hasMoved = movedSec > (isPlaying ? SAVE_EVERY_SEC : 0);
    if (!hasMoved && speed === saved.speed && loop === saved.loop) return;
    saved = { positionSec, speed, loop };
    void stored.write(saved).catch(() => undefined);
  });
}
