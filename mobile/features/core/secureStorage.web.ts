// A browser has no keychain, so the web build keeps secrets with its other data.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
