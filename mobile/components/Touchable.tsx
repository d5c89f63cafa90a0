import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps;

/** The base of everything that is tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ className = '', ...props }: TouchableProps): ReactElement {
  const dimming = props.disabled ? 'opacity-50' : '';
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${dimming} ${className}`}
      {...props}
    />
  );
}
