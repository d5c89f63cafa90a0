import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export interface PageTitleProps {
  title: string;
  subtitle?: string;
}

/** A page's heading is of level 1, and a sheet's of level 2. */
export function PageTitle(props: PageTitleProps & { level?: 1 | 2 }): ReactElement {
  const { title, subtitle, level = 1 } = props;
  return (
    <View className={level === 1 ? 'gap-0.5 pb-1' : 'flex-1'}>
      <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'}>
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
