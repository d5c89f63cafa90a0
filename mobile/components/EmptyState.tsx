import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useIsLandscapePhone } from './layout/useIsLandscapePhone';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  // On a low screen the icon would push the buttons under the tab bar.
  const isLow = useIsLandscapePhone();
  return (
    <View className={`items-center gap-2 px-4 ${isLow ? 'py-5' : 'py-8'}`}>
      {!isLow && <Icon name={icon} size={52} color="faint" />}
      <Text
        role="heading"
        aria-level={2}
        variant="lead"
        className={`text-center ${isLow ? '' : 'mt-2'}`}
      >
        {title}
      </Text>
      <Text tone="faint" className="max-w-[360px] text-center">
        {message}
      </Text>
      {children && (
        <View
          className={`min-w-40 max-w-full gap-3 ${isLow ? 'mt-1 flex-row flex-wrap justify-center' : 'mt-3'}`}
        >
          {children}
        </View>
      )}
    </View>
  );
}
