import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Raised buttons float on the page; the others sit in a card. */
  raised?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  raised,
  ...props
}: IconButtonProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${raised ? 'bg-card' : 'bg-inset'}`}
      style={raised && { boxShadow: shadows.button }}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
