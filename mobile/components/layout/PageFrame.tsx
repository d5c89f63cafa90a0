import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EdgeFade } from './EdgeFade';
import { usePagePadding } from './pageMetrics';
import { TopBlur } from './TopBlur';

/** The page colour and top fade around a scroll view or list. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const { paddingTop } = usePagePadding();
  const isFocused = useIsFocused();
  return (
    // On web, a tab that is not showing would otherwise keep its controls in the keyboard's path.
    <View className={`flex-1 bg-page ${isFocused ? '' : 'web:invisible'}`}>
      {children}
      <TopBlur height={paddingTop} />
      <EdgeFade edge="top" height={paddingTop} />
    </View>
  );
}
