import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { storedValue, type ValueStorage } from './storedValue';

/** The server's time comes in whole seconds and late, so smaller differences are noise. */
const TOLERANCE_MS = 2000;

/** The device's clock, corrected by the server's. The correction is kept for offline launches. */
interface Clock {
  now(): number;
  load(): Promise<void>;
  noteServerTime(epochMs: number): void;
}

export function createClock(storage: ValueStorage, deviceNow: () => number): Clock {
  const storedOffset = storedValue(storage, 'clockOffset', z.number());
  let offsetMs = 0;
  return {
    now: () => deviceNow() + offsetMs,
    async load() {
      offsetMs = (await storedOffset.read()) ?? 0;
    },
    noteServerTime(epochMs) {
      const measured = epochMs - deviceNow();
      if (Math.abs(measured - offsetMs) <= TOLERANCE_MS) return;
      offsetMs = measured;
      // If it cannot be stored, the next launch measures it again.
      storedOffset.write(offsetMs).catch(() => undefined);
    },
  };
}

export const clock = createClock(AsyncStorage, () => Date.now());
