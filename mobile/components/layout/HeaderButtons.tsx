import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { GUTTER, HEADER_BUTTONS_TOP } from './pageMetrics';

/** Leaves a pushed page, for `fallback` when a link opened it directly. */
export function leavePage(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface HeaderButtonsProps {
  backFallback: Href;
  /** Raised icon buttons for the right-hand side. */
  children?: ReactNode;
}

/** Back and the page's actions, floating over a pushed page. Render it beside the page. */
export function HeaderButtons({ backFallback, children }: HeaderButtonsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const top = insets.top + HEADER_BUTTONS_TOP;
  return (
    <>
      <View className="absolute z-10" style={{ top, left: insets.left + GUTTER }}>
        <IconButton raised icon="back" label="Back" onPress={() => leavePage(backFallback)} />
      </View>
      <View className="absolute z-10 flex-row gap-2" style={{ top, right: insets.right + GUTTER }}>
        {children}
      </View>
    </>
  );
}
