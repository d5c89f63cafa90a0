import {
  holdMicrophone,
  type MicrophoneUser,
  releaseMicrophone,
} from '@/features/core/microphone/audioSession';
import { newId } from '@/features/core/newId';

import { closeTake, measureTake, openTake, SHORTEST_TAKE_SEC } from './draftStore';
import { READING_INTERVAL_MS } from './meter';
import { createRecorder } from './recorder/deviceRecorder';
import { type Measurement, type Reading, type Recorder, StorageFullError } from './recorder/types';
import type { StopReason, TakeResult } from './recordingMachine';
import type { StoredTake } from './storedDraft';

export const MAX_TAKE_SEC = 600;
/** A recorder that halts this near the limit has reached it: the last reading is a little old. */
const LIMIT_MARGIN_SEC = 2;
/** A recorder's clock runs up to this far ahead of its file. The app's must never promise more. */
const CLOCK_LEAD_SEC = 0.3;

interface TakeListener {
  onReading: (reading: Reading) => void;
  /** The recorder has stopped by itself. It may be reported more than once. */
  onEnded: (reason: StopReason) => void;
}

export interface Take {
  /** If it rejects, the microphone is off and nothing is left behind. */
  started: Promise<void>;
  /** Releases the microphone and saves. Safe while starting, and never rejects. */
  finish: () => Promise<TakeResult>;
}

export function beginTake({ onReading, onEnded }: TakeListener): Take {
  let recorder: Recorder | undefined;
  let stored: StoredTake | undefined;
  let polling: ReturnType<typeof setInterval> | undefined;
  let result: Promise<TakeResult> = Promise.resolve('empty');

  function poll(running: Recorder): void {
    const reading = readSurely(running);
    if (reading.state === 'running') onReading(reading);
    else if (reading.state === 'failed') onEnded('failed');
    else onEnded(reading.elapsedSec >= MAX_TAKE_SEC - LIMIT_MARGIN_SEC ? 'limit' : 'interrupted');
  }

  const user: MicrophoneUser = {
    async open() {
      const opening = (recorder = createRecorder());
      const path = await opening.prepare();
      stored = { id: newId(), path, durationSec: null, createdAt: new Date().toISOString() };
      await openTake(stored).catch(() => Promise.reject(new StorageFullError()));
      await opening.start(MAX_TAKE_SEC);
      polling = setInterval(() => poll(opening), READING_INTERVAL_MS);
    },
    async close() {
      if (!recorder) return;
      clearInterval(polling);
      const clockSec = polling === undefined ? null : readSurely(recorder).elapsedSec;
      const isWhole = await recorder.stop();
      if (!stored) return;
      const take = stored;
      const isKnown = clockSec === null || (isWhole && recorder.countsSound);
      const length = isKnown ? Promise.resolve(clockSec ?? 0) : lengthOf(take, clockSec, isWhole);
      // Not awaited, so that whoever wants the microphone next does not wait for the disk.
      result = length.then((seconds) => closeTake(take, seconds));
    },
    onDisplaced: () => onEnded('interrupted'),
    mixes: true,
  };

  return {
    started: holdMicrophone(user),
    finish: () => releaseMicrophone(user).then(() => result),
  };
}

function readSurely(recorder: Recorder): Reading {
  const reading = recorder.read();
  return { ...reading, elapsedSec: Math.max(0, reading.elapsedSec - CLOCK_LEAD_SEC) };
}

/** The file's own length comes first, since the clock starts early and stops with the readings. */
async function lengthOf(
  take: StoredTake,
  clockSec: number,
  isWhole: boolean,
): Promise<Measurement> {
  const measured = await measureTake(take);
  // A whole file is kept whatever the player makes of it.
  if (isWhole) return typeof measured === 'number' && measured > clockSec - 1 ? measured : clockSec;
  // Android cannot finish a file that holds next to nothing, which is no loss.
  return typeof measured !== 'number' && clockSec < SHORTEST_TAKE_SEC ? 0 : measured;
}
