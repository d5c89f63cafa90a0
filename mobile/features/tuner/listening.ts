import {
  holdMicrophone,
  type MicrophoneUser,
  releaseMicrophone,
} from '@/features/core/microphone/audioSession';
import type { PcmStream } from '@/features/core/microphone/pcmStreamTypes';
import { type MicrophoneProblem, problemOf } from '@/features/core/microphone/problem';

import { createPitchTracker, type PitchTracker } from './pitch/pitchTracker';
import { showPitch } from './tunerStore';

/** A call or a change of headset ends the stream without any event. Buffers are 100 ms apart. */
const STALL_MS = 1500;
const MAX_SILENT_RESTARTS = 3;

/**
 * Feeds the tuner from the microphone until the returned function is called. `onProblem` hears
 * null each time the microphone opens.
 */
export function startListening(
  stream: PcmStream,
  onProblem: (problem: MicrophoneProblem | null) => void,
): () => void {
  let isWanted = true;
  let silentRestarts = 0;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let tracker: { sampleRate: number; track: PitchTracker } | null = null;
  const user: MicrophoneUser = { open: () => stream.start(hear), close: stream.stop };

  function hear(samples: Float32Array, sampleRate: number): void {
    if (!isWanted) return;
    silentRestarts = 0;
    expectSamples();
    if (tracker?.sampleRate !== sampleRate) {
      tracker = { sampleRate, track: createPitchTracker(sampleRate) };
    }
    const pitches = tracker.track(samples);
    if (pitches.length > 0) showPitch(pitches[pitches.length - 1]);
  }

  function expectSamples(): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(restart, STALL_MS);
  }

  async function open(): Promise<void> {
    const problem = await holdMicrophone(user).then(() => null, problemOf);
    if (!isWanted) return;
    if (!problem) expectSamples();
    onProblem(problem);
  }

  function close(): void {
    clearTimeout(watchdog);
    tracker = null;
    showPitch(null);
    // After an unmount the native stream has already stopped itself, and refuses calls.
    releaseMicrophone(user).catch(() => undefined);
  }

  function restart(): void {
    close();
    if (++silentRestarts > MAX_SILENT_RESTARTS) onProblem('busy');
    else void open();
  }

  void open();
  return () => {
    isWanted = false;
    close();
  };
}
