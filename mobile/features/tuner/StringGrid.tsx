import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';

import { StringButton } from './StringButton';
import { useTunerStore } from './tunerStore';
import { useIsLargeText } from './useIsLargeText';

/** Below this, two rows would push the strings under the tab bar. */
const MIN_HEIGHT_FOR_TWO_ROWS = 780;

export function StringGrid(): ReactElement {
  const strings = useTunerStore(({ tuning }) => tuning.strings);
  const locked = useTunerStore((state) => state.locked);
  const isLargeText = useIsLargeText();
  const compact = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_ROWS && !isLargeText;
  const columns = isLargeText ? 2 : strings.length / (compact ? 1 : 2);
  const rows = Array.from({ length: strings.length / columns }, (_, row) =>
    strings.slice(row * columns, (row + 1) * columns),
  );

  return (
    <View role="group" aria-label="Strings" className="gap-2">
      {rows.map((row, index) => (
        <View key={index} className={`flex-row ${compact ? 'gap-1' : 'gap-2'}`}>
          {row.map((string) => (
            <StringButton key={string.midi} string={string} compact={compact} />
          ))}
        </View>
      ))}
      <Text variant="detail" tone="faint" className="text-center">
        {locked
          ? `Tap ${locked.note}${locked.octave} again to unlock it`
          : 'Tap a string to lock the target'}
      </Text>
    </View>
  );
}
