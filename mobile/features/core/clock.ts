import AsyncStorage from '@react-native-async-storage/async-storage';

import { createClock } from './createClock';

export const clock = createClock(AsyncStorage, () => Date.now());
