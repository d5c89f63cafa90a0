import { setAudioModeAsync } from 'expo-audio';

import { createSerialQueue } from '../serialQueue';

/** Something that listens: a take, or the tuner. */
export interface MicrophoneUser {
  open: () => Promise<void>;
  /** Called once after each `open`, even one that failed. */
  close: () => Promise<void> | void;
  /** Called after `close` when the microphone was taken away, not released. */
  onDisplaced?: () => void;
}

const inTurn = createSerialQueue();
let holder: MicrophoneUser | null = null;

// iOS resets every field that is left out.
function setMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording,
  });
}

async function closeHolder(): Promise<void> {
  const closing = holder;
  holder = null;
  await closing?.close();
}

async function displaceHolder(): Promise<void> {
  const displaced = holder;
  await closeHolder().catch(() => undefined);
  displaced?.onDisplaced?.();
}

/**
 * Opens `user` in place of any other holder. Ask for the permission first, so that no dialog holds
 * up the queue. If it rejects, the microphone is off again and `problemOf` names the cause.
 */
export function holdMicrophone(user: MicrophoneUser): Promise<void> {
  return inTurn(async () => {
    if (holder === user) return;
    await displaceHolder();
    await setMode(true);
    holder = user;
    try {
      await user.open();
    } catch (error) {
      await closeHolder().catch(() => undefined);
      throw error;
    }
  });
}

/** Closes `user` if it holds the microphone. Safe at any time, even while it is still opening. */
export function releaseMicrophone(user: MicrophoneUser): Promise<void> {
  return inTurn(async () => {
    if (holder === user) await closeHolder();
  });
}

/** Call before every playback: iOS stays record-only after the microphone has been used. */
export function prepareForPlayback(): Promise<void> {
  return inTurn(async () => {
    await displaceHolder();
    await setMode(false);
  });
}
