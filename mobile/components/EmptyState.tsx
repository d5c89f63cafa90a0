import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <Icon name={icon} size={52} color="faint" />
      <Text role="heading" aria-level={2} variant="lead" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="faint" className="max-w-[360px] text-center">
        {message}
      </Text>
      {children && <View className="mt-3 min-w-40 max-w-full gap-3">{children}</View>}
    </View>
  );
}
