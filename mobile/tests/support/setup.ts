import AsyncStorage from '@react-native-async-storage/async-storage';

import { players } from './fakeAudioPlayer';
import { disk } from './fakeFileSystem';
import { resetMicrophone } from './fakeMicrophone';
import { setConnected } from './fakeNetwork';
import { standInServer } from './standInServer';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('./listLayout'),
);
jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.mock('expo-document-picker', () => jest.requireActual('./fakePicker'));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-network', () => jest.requireActual('./fakeNetwork'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakeSecureStore'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
// Metro takes its source. Jest would take a build whose worklets Babel cannot find.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

beforeEach(async () => {
  jest.clearAllMocks();
  // No test reaches a real server. One that needs answers replaces this.
  globalThis.fetch = jest.fn(async () => Promise.reject(new Error('No server')));
  await AsyncStorage.clear();
  disk.files.clear();
  disk.isFull = false;
  players.length = 0;
  resetMicrophone();
  standInServer.reset();
  setConnected(undefined);
});
