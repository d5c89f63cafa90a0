import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export interface PageTitleProps {
  title: string;
  subtitle?: string;
}

export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
  return (
    <View className="gap-0.5 pb-1">
      <Text role="heading" aria-level={1} variant="title">
        {title}
      </Text>
      {subtitle && (
        <Text variant="subtitle" tone="faint">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
