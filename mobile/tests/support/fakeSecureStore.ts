// Stands in for expo-secure-store.

export const keychain = new Map<string, string>();

export const getItem = (key) => keychain.get(key) ?? null;
export const setItem = (key, value) => void keychain.set(key, value);
export const getItemAsync = async (key) => getItem(key);
export const setItemAsync = async (key, value) => setItem(key, value);
export const deleteItemAsync = async (key) => void keychain.delete(key);
