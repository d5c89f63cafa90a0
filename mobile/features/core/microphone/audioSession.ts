import { setAudioModeAsync } from 'expo-audio';

/** Call before every playback: iOS stays record-only after the microphone has been used. */
export function prepareForPlayback(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
  });
}
