import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  filled: { fill: 'bg-accent-fill', tone: 'on-fill' },
  tinted: { fill: 'bg-accent-tint', tone: 'accent' },
  muted: { fill: 'bg-line', tone: 'ink' },
  destructive: { fill: 'bg-danger-fill', tone: 'on-fill' },
  plain: { fill: '', tone: 'accent' },
} as const;

export type ButtonKind = keyof typeof KINDS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  icon,
  busy = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-3.5 ${fill} ${className}`}
      disabled={disabled || busy}
      aria-busy={busy}
      meaning={label}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} color={tone} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
