import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Separator } from '@/components/Group';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spoken } from '@/features/theory/keys';

interface ActionRowProps {
  fact: string;
  detail?: string;
  action: string;
  /** Sets the action over the fact, for a fact that only qualifies it. */
  isActionFirst?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A card's last rows: something true of the result, and the one thing to do about it. */
export function ActionRow(props: ActionRowProps): ReactElement {
  const { fact, detail, action, isActionFirst, disabled, onPress } = props;
  const facts = detail ? [fact, detail] : [fact];
  const reading = isActionFirst ? [action, ...facts] : [...facts, action];
  return (
    <>
      <Separator />
      <Touchable
        meaning={isActionFirst ? undefined : action}
        aria-label={spoken(reading.join('. '))}
        className={`justify-between gap-x-3 px-4 py-2.5 ${isActionFirst ? 'flex-col-reverse' : 'flex-row flex-wrap content-center items-center'}`}
        disabled={disabled}
        // The fact says why the action is off, so it must stay readable.
        style={disabled && { opacity: 1 }}
        onPress={onPress}
      >
        <View className="shrink">
          <Text tone="secondary">{fact}</Text>
          {detail && (
            <Text variant="detail" tone="faint">
              {detail}
            </Text>
          )}
        </View>
        <Text variant="label" tone={disabled ? 'faint' : 'accent'}>
          {action}
        </Text>
      </Touchable>
    </>
  );
}
