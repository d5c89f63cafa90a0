import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Selector } from '@/components/Selector';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { chooseMode, useTunerStore } from './tunerStore';

const MODES = [
  { value: 'guitar', label: 'Guitar' },
  { value: 'bass', label: 'Bass' },
] as const;

/** The instrument and its tuning. */
export function InstrumentBar({ onPickTuning }: { onPickTuning: () => void }): ReactElement {
  const mode = useTunerStore((state) => state.mode);
  const tuning = useTunerStore((state) => state.tuning);
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow">
        <Selector label="Instrument" options={MODES} value={mode} onChange={chooseMode} />
      </View>
      <Touchable
        aria-label={`Tuning: ${tuning.name}`}
        className="grow flex-row items-center justify-center gap-0.5 rounded-full bg-accent-tint py-2 pl-3 pr-2"
        onPress={onPickTuning}
      >
        <Text variant="label" tone="accent">
          {tuning.shortName}
        </Text>
        <Icon name="expand" size={16} color="accent" />
      </Touchable>
    </View>
  );
}
