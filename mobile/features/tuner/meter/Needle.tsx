import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeScope';

import { verdictOf } from '../reading';
import { useTunerStore } from '../tunerStore';
import { VERDICT_LOOKS } from '../verdictLook';
import { BOX, degreesAt, PIVOT, RADIUS } from './geometry';

/** A little longer than the gap between readings, so that the needle never stops in between. */
const GLIDE = { duration: 140, easing: Easing.out(Easing.quad) };
const WIDTH = 12;
const TIP = PIVOT.y - RADIUS.outer - 1;
const TAIL = TIP + 46;

// A strip centred on the pivot, since a view turns about its middle.
const STRIP = {
  position: 'absolute',
  top: 0,
  left: `${(100 * (PIVOT.x - WIDTH / 2)) / BOX.width}%`,
  width: `${(100 * WIDTH) / BOX.width}%`,
  height: `${(100 * 2 * PIVOT.y) / BOX.height}%`,
} as const;

/** Turns without rendering, and renders only to change colour. */
export function Needle(): ReactElement {
  const { colors } = useTheme();
  const hue = useTunerStore(({ reading }) => VERDICT_LOOKS[verdictOf(reading)].hue);
  const degrees = useSharedValue(0);
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(
    () =>
      useTunerStore.subscribe(({ reading }, before) => {
        if (reading === before.reading) return;
        degrees.set(withTiming(degreesAt(reading?.cents ?? 0), GLIDE));
      }),
    [degrees],
  );

  const line = { x1: WIDTH / 2, x2: WIDTH / 2, y1: TIP, y2: TAIL, strokeLinecap: 'round' } as const;
  return (
    <Animated.View testID="tuner-needle" style={[STRIP, turn]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${2 * PIVOT.y}`}>
        <Line {...line} stroke={colors.card} strokeWidth={9} />
        <Line {...line} stroke={colors[hue ?? 'faint']} strokeWidth={5} />
      </Svg>
    </Animated.View>
  );
}
