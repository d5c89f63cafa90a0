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
import { SCALINGS } from './tempoInput';
import { useTempoDraft } from './useTempoDraft';

/** Only Done keeps the draft. */
export function TempoSheet({ analysis, onClose }: EditorProps): ReactElement {
  const draft = useTempoDraft(analysis);
  const finish = (): void => void (draft.save() && onClose());
  return (
    <Sheet
      title="Tempo"
      footer={<Button label="Done" onPress={finish} />}
      subtitle={`Detected: ${describeBpm(analysis.bpm)}`}
      onClose={onClose}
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
        <View className="flex-row flex-wrap gap-2">
          {SCALINGS.map((pair) => (
            <View key={pair[0].label} className="grow flex-row gap-2">
              {pair.map(({ label, spoken, factor }) => (
                <Button
                  key={label}
                  repeats
                  kind="tinted"
                  className="grow"
                  label={label}
                  aria-label={spoken}
                  disabled={!draft.canScale(factor)}
                  onPress={() => draft.scale(factor)}
                />
              ))}
            </View>
          ))}
        </View>
      </Card>
      <Touchable
        repeats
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
