import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

// 'inactive' still counts: iOS reports it under a permission prompt or Control Center.
const isInFront = (state: AppStateStatus): boolean => state !== 'background';

/** Whether the app is in front of the user. */
export const useIsForeground = create<boolean>(() => isInFront(AppState.currentState));

AppState.addEventListener('change', (state) => useIsForeground.setState(isInFront(state), true));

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
