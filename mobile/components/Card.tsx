import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

interface CardProps extends ViewProps {
  /** Without padding, for rows that reach the card's edges. */
  flush?: boolean;
}

export function Card({ flush, className = '', style, ...props }: CardProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <View
      className={`rounded-card bg-card ${flush ? '' : 'p-4'} ${className}`}
      style={[{ boxShadow: shadows.card }, style]}
      {...props}
    />
  );
}
