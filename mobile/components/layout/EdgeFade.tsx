import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

export function edgeStyle(edge: EdgeFadeProps['edge'], height: number): ViewStyle {
  return { position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' };
}

/** Fades scrolling content into the page before it reaches the system bars or floating controls. */
export function EdgeFade({ edge, height }: EdgeFadeProps): ReactElement {
  const { page } = useTheme().colors;
  const towardsEdge = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[`${page}00`, `${page}E6`, page]}
      locations={[0, 0.25, 1]}
      start={{ x: 0, y: 1 - towardsEdge }}
      end={{ x: 0, y: towardsEdge }}
      style={edgeStyle(edge, height)}
    />
  );
}
