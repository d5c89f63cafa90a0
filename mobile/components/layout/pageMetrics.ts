import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 64;
export const HEADER_BUTTONS_TOP = 12;
export const BLUR_INTENSITY = 20;
const TITLE_TOP = 66;

/** The space under the floating tab bar. */
export function tabBarBottom(bottomInset: number): number {
  return Math.max(bottomInset, 12) + 4;
}

interface PagePadding {
  paddingTop: number;
  paddingBottom: number;
  paddingLeft: number;
  paddingRight: number;
}

/** Keeps scrolling content clear of the notch, the header buttons and the tab bar. */
export function usePagePadding(): PagePadding {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: insets.top + (hasTabBar ? 2 * GUTTER : TITLE_TOP),
    paddingBottom:
      GUTTER + (hasTabBar ? tabBarBottom(insets.bottom) + TAB_BAR_HEIGHT : insets.bottom),
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };
}
