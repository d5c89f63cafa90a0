import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { guardPress, useIsNew } from './tapGuard';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Takes every tap, however quick: for steppers and tapping along. */
  repeats?: boolean;
  /** What a tap does, if that can appear or change by itself. A new meaning takes no taps at first. */
  meaning?: string;
}

/** The base of everything that is tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable(props: TouchableProps): ReactElement {
  const { className = '', repeats, meaning, onPress, style, ...rest } = props;
  const dimming = rest.disabled ? 'opacity-50' : '';
  const waiting = useIsNew(repeats ? undefined : meaning) ? 'pointer-events-none' : '';
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${dimming} ${waiting} ${className}`}
      // A new array each time: on web, NativeWind appends the classes to the one that it is given.
      style={[style]}
      onPress={guardPress(onPress, repeats)}
      {...rest}
    />
  );
}
