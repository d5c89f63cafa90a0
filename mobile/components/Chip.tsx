import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Hue } from '@/theme/palettes';
import { TINT_CLASS } from '@/theme/tones';

import { Text } from './Text';

interface ChipProps {
  label: string;
  hue?: Hue;
}

export function Chip({ label, hue = 'accent' }: ChipProps): ReactElement {
  return (
    <View className={`max-w-full rounded-md px-2.5 py-1 ${TINT_CLASS[hue]}`}>
      <Text variant="caption" tone={hue}>
        {label}
      </Text>
    </View>
  );
}
