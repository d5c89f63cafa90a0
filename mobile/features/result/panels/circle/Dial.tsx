import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { nearestAngle, SEGMENT_DEGREES, VIEW_BOX } from './geometry';

interface DialProps {
  position: number;
  size: number;
  /** Marks drawn at the top of the circle. */
  children: ReactNode;
}

const TIMING = { duration: 260 };

/** Fades its marks in over the circle, and turns them the short way round to a new position. */
export function Dial({ position, size, children }: DialProps): ReactElement {
  const angle = useSharedValue(position * SEGMENT_DEGREES);
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, TIMING)), [opacity]);
  useEffect(
    () => angle.set(withTiming(nearestAngle(position, angle.get()), TIMING)),
    [angle, position],
  );
  const turned = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${angle.get()}deg` }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, turned]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
