import type { Analysis } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { encodeRow, ROW_KEY_PREFIX } from '@/features/analyses/storedRow';

/** Starts the whole app at a route, on fake timers, with these analyses already on the device. */
export async function renderApp(initialUrl = '/', stored: Analysis[] = []) {
  for (const row of stored) await AsyncStorage.setItem(ROW_KEY_PREFIX + row.id, encodeRow(row));
  renderRouter('./app', { initialUrl });
  await passTime(0);
}

export function passTime(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await passTime(0);
}

export { screen };
