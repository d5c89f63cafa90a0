import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { storedValue } from '@/features/core/storedValue';

const settingsSchema = z.object({ theme: z.enum(['system', 'light', 'dark']) });

type Settings = z.infer<typeof settingsSchema>;
export type ThemeChoice = Settings['theme'];

export const useSettings = create<Settings>(() => ({ theme: 'system' }));

// public/index.html reads this too, to paint the page before the app has loaded.
const storedSettings = storedValue(AsyncStorage, 'settings', settingsSchema);

export async function loadSettings(): Promise<void> {
  const settings = await storedSettings.read();
  if (settings) useSettings.setState(settings);
}

/** It applies at once, and rejects if it could not be kept for the next launch. */
export function setTheme(theme: ThemeChoice): Promise<void> {
  useSettings.setState({ theme });
  return storedSettings.write(useSettings.getState());
}
