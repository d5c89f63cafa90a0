import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export const useIsOffline = create<boolean>(() => false);

// `isInternetReachable` is false on a LAN without internet, and an unknown state counts as online.
function note({ isConnected }: NetworkState): void {
  useIsOffline.setState(isConnected === false);
}

/** Keeps `useIsOffline` current until the returned function is called. */
export function watchNetwork(): () => void {
  getNetworkStateAsync().then(note, () => note({}));
  const subscription = addNetworkStateListener(note);
  return () => subscription.remove();
}
