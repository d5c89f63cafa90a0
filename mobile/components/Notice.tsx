import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Hue } from '@/theme/palettes';
import { TINT_CLASS } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  detail?: string;
  hue?: Hue;
  icon?: IconName;
}

/** A message shown in place, and read out when it appears. */
export function Notice({
  title,
  detail,
  hue = 'danger',
  icon = 'warning',
}: NoticeProps): ReactElement {
  return (
    <View role="alert" className={`flex-row gap-3 rounded-control px-4 py-3 ${TINT_CLASS[hue]}`}>
      <Icon name={icon} size={20} color={hue} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={hue}>
          {title}
        </Text>
        {detail && <Text tone="secondary">{detail}</Text>}
      </View>
    </View>
  );
}
