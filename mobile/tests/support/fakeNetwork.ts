// Stands in for expo-network.

let state = {};
const listeners = new Set<(state: object) => void>();

/** Undefined is a state that the system does not know yet. */
export function setConnected(isConnected: boolean | undefined) {
  state = { isConnected, isInternetReachable: false };
  listeners.forEach((listener) => listener(state));
}

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
