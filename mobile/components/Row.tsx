import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const ROW_CLASS = 'flex-row items-center gap-3 px-4 py-3.5';

export function Row(props: RowProps): ReactElement {
  const { title, detail, value, icon, destructive, disabled, onPress } = props;
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'danger' : 'gold'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="row" tone={destructive ? 'danger' : 'ink'} className="max-w-full">
            {title}
          </Text>
          {!!value && (
            <Text variant="subtitle" tone="faint" className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {detail && (
          <Text variant="detail" tone="faint">
            {detail}
          </Text>
        )}
      </View>
      {onPress && !destructive && <Icon name="forward" size={18} color="faint" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS} disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  );
}
