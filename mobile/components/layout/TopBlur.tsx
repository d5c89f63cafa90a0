import MaskedView from '@react-native-masked-view/masked-view';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

import { EdgeFade, edgeStyle } from './EdgeFade';
import { BLUR_INTENSITY } from './pageMetrics';

/** Blurs what scrolls under the top fade. Android would need the whole page in a blur target. */
export function TopBlur({ height }: { height: number }): ReactElement | null {
  const { scheme } = useTheme();
  if (Platform.OS === 'android') return null;
  return (
    <MaskedView
      pointerEvents="none"
      style={edgeStyle('top', height)}
      maskElement={<EdgeFade edge="top" height={height} />}
    >
      <BlurView tint={scheme} intensity={BLUR_INTENSITY} style={{ height }} />
    </MaskedView>
  );
}
