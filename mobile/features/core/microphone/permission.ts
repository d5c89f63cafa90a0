import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { MicrophoneError } from './problem';

/**
 * Shows the system's dialog if it is needed, and rejects on a refusal. While the dialog is up the
 * app is 'inactive' on iOS and in the 'background' on Android.
 */
export async function askForMicrophone(): Promise<void> {
  if ((await getRecordingPermissionsAsync()).granted) return;
  if (!(await requestRecordingPermissionsAsync()).granted) throw new MicrophoneError('denied');
}

/** Calls back when the user returns with the permission given. It never asks. */
export function watchForPermission(onAllowed: () => void): () => void {
  let isWatching = true;
  const subscription = AppState.addEventListener('change', async (state) => {
    if (state !== 'active') return;
    const { granted } = await getRecordingPermissionsAsync();
    if (granted && isWatching) onAllowed();
  });
  return () => {
    isWatching = false;
    subscription.remove();
  };
}

export function openMicrophoneSettings(): Promise<void> {
  return openSettings();
}
