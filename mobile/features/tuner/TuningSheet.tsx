import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { TUNINGS } from './strings';
import { chooseTuning, useTunerStore } from './tunerStore';

export function TuningSheet({ onClose }: { onClose: () => void }): ReactElement {
  const mode = useTunerStore((state) => state.mode);
  const chosen = useTunerStore((state) => state.tuning);
  return (
    <Sheet title="Tuning" onClose={onClose} footer={null}>
      <View role="radiogroup" aria-label="Tuning">
        <Group>
          {TUNINGS[mode].map((tuning) => (
            <Touchable
              key={tuning.name}
              role="radio"
              aria-checked={tuning === chosen}
              className="flex-row items-center gap-3 px-4 py-3"
              onPress={() => {
                chooseTuning(tuning);
                onClose();
              }}
            >
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="row">{tuning.name}</Text>
                <Text variant="subtitle" tone="faint">
                  {tuning.strings.map(({ note }) => note).join(' ')}
                </Text>
              </View>
              <View className="w-5">
                {tuning === chosen && <Icon name="check" size={20} color="accent" />}
              </View>
            </Touchable>
          ))}
        </Group>
      </View>
    </Sheet>
  );
}
