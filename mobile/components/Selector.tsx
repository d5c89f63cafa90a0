import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectorProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few pills, which wrap when large text needs the room. */
export function Selector<Value extends string>(props: SelectorProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        const look = chosen ? 'border-accent-fill bg-accent-fill' : 'border-line bg-card';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen}
            className={`grow items-center justify-center rounded-full border px-3 py-2 ${look}`}
            onPress={() => props.onChange(value)}
          >
            <Text variant="label" tone={chosen ? 'on-fill' : 'ink'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
