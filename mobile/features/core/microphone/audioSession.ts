import { setAudioModeAsync } from 'expo-audio';

import { createSerialQueue } from '../tasks';

/** Something that listens: a take, or the tuner. */
export interface MicrophoneUser {
  open: () => Promise<void>;
  /** Called once after each `open`, even one that failed. */
  close: () => Promise<void> | void;
  /** Called after `close` when the microphone was taken away, not released. */
  onDisplaced?: () => void;
  /** Another app's music plays on, so that it can be recorded. */
  mixes?: boolean;
}

const inTurn = createSerialQueue();
let holder: MicrophoneUser | null = null;

// iOS resets every field that is left out.
function setMode(allowsRecording: boolean, mixes = false): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: mixes ? 'mixWithOthers' : 'doNotMix',
    allowsRecording,
  });
}

async function closeHolder(): Promise<void> {
  const closing = holder;
  if (!closing) return;
  holder = null;
  await closing.close();
  // iOS stays in its recording mode until told. The tuner's also plays quietly, and only a mode
  // that does not mix clears it. Every playback sets the mode again, so a failure can pass.
  await setMode(false, closing.mixes).catch(() => undefined);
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
    await setMode(true, user.mixes);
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

function takeSpeaker(mixes: boolean): Promise<void> {
  return inTurn(async () => {
    await displaceHolder();
    await setMode(false, mixes);
  });
}

/** Call each time before a song or a take plays. It stops another app's music. */
export function prepareForPlayback(): Promise<void> {
  return takeSpeaker(false);
}

/** Call each time before a chord sounds. Whatever is playing, in any app, plays on. */
export function prepareForChord(): Promise<void> {
  return takeSpeaker(true);
}
