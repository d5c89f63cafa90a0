import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Themes what the system draws: pickers, keyboards and bars. Null follows the device. */
export function forceSystemScheme(scheme: 'light' | 'dark' | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}

/** What shows behind the app during a rotation or a transition. */
export function setWindowColor(color: string): void {
  void setBackgroundColorAsync(color);
}
