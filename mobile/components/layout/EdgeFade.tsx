import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeScope';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
  color?: ColorName;
}

export function edgeStyle(edge: EdgeFadeProps['edge'], height: number): ViewStyle {
  return { position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' };
}

/** Fades scrolling content into the page before it reaches the system bars or floating controls. */
export function EdgeFade({ edge, height, color = 'page' }: EdgeFadeProps): ReactElement {
  const ground = useTheme().colors[color];
  const towardsEdge = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[`${ground}00`, `${ground}E6`, ground]}
      locations={[0, 0.25, 1]}
      start={{ x: 0, y: 1 - towardsEdge }}
      end={{ x: 0, y: towardsEdge }}
      style={edgeStyle(edge, height)}
    />
  );
}
