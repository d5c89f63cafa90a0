import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * Removes the list while its screen is covered. A browser gives covered rows no height, so FlashList
 * would mount every one of them in the attempt to fill the screen.
 */
export function ListKeeper({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}
