import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { ValueStorage } from './storedValue';

// A backup must not carry a secret to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain on iOS, and Keystore-encrypted preferences on Android. */
export const secureStorage: ValueStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, text) => setItemAsync(key, text, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
