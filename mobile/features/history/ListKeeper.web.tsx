import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';

/**
 * Rests the list while its screen is covered. A browser gives covered rows no height, so FlashList
 * would mount every one of them in the attempt to fill the screen.
 */
export function ListKeeper({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
