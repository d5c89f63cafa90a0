import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { describeBpm } from '@/features/analyses/describeAnalysis';

import type { EditorProps } from './EditorProps';
import { useTempoDraft } from './useTempoDraft';

const SCALINGS = [
  { label: '÷2', spoken: 'Halve the tempo', factor: 0.5 },
  { label: '×2', spoken: 'Double the tempo', factor: 2 },
];

/** Closing the sheet keeps a valid tempo too: Result can undo it. */
export function TempoSheet({ analysis, onClose }: EditorProps): ReactElement {
  const draft = useTempoDraft(analysis);
  const finish = (): void => void (draft.save() && onClose());
  return (
    <Sheet
      title="Tempo"
      footer={<Button label="Done" onPress={finish} />}
      subtitle={`Detected: ${describeBpm(analysis.bpm)}`}
      onClose={() => {
        draft.save();
        onClose();
      }}
    >
      <Card className="gap-3">
        <TextField
          label="Beats per minute"
          inputMode="decimal"
          selectTextOnFocus
          value={draft.text}
          error={draft.error}
          onChangeText={draft.type}
          onSubmitEditing={finish}
        />
        <View className="flex-row gap-2">
          {SCALINGS.map(({ label, spoken, factor }) => (
            <Button
              key={label}
              kind="tinted"
              className="flex-1"
              label={label}
              aria-label={spoken}
              disabled={!draft.canScale(factor)}
              onPress={() => draft.scale(factor)}
            />
          ))}
        </View>
      </Card>
      <Touchable
        className="items-center gap-1 rounded-card bg-gold-tint px-4 py-8"
        onPress={draft.tap}
      >
        <Text variant="lead" tone="gold">
          Tap along
        </Text>
        <Text tone="secondary" className="text-center">
          Tap here on each beat, eight times or more.
        </Text>
      </Touchable>
    </Sheet>
  );
}
