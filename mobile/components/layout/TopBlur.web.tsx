import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

import { edgeStyle } from './EdgeFade';
import { BLUR_INTENSITY } from './pageMetrics';

// The masked view does nothing in a browser.
const MASK = { maskImage: 'linear-gradient(black 75%, transparent)' } as ViewStyle;

export function TopBlur({ height }: { height: number }): ReactElement {
  const { scheme } = useTheme();
  return (
    <BlurView tint={scheme} intensity={BLUR_INTENSITY} style={[edgeStyle('top', height), MASK]} />
  );
}
