import { type Key, MAX_TRANSPOSE } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { saveEdit } from '@/features/analyses/analysisActions';
import { clampTranspose } from '@/features/theory/capo';
import { keyName, spoken } from '@/features/theory/keys';

interface TransposerProps {
  id: string;
  semitones: number;
  result: Key;
}

function describeShift(semitones: number): string {
  const size = Math.abs(semitones);
  return `${semitones < 0 ? '−' : '+'}${size} ${size === 1 ? 'semitone' : 'semitones'}`;
}

export function Transposer({ id, semitones, result }: TransposerProps): ReactElement {
  // From the stored value, so that taps made before a save lands all count.
  const shift = (by: number): void =>
    saveEdit(id, (stored) => ({
      transposeSemitones: clampTranspose(stored.transposeSemitones + by),
    }));
  return (
    <Card flush className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
      <View
        accessible
        role="group"
        testID="transposed-key"
        aria-live="polite"
        aria-label={`${spoken(keyName(result))}, ${describeShift(semitones)}`}
        className="shrink"
      >
        <Text variant="heading">{keyName(result)}</Text>
        <Text tabular variant="section" tone={semitones === 0 ? 'faint' : 'gold'}>
          {describeShift(semitones)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon="subtract"
          color="accent"
          label="Down a semitone"
          disabled={semitones <= -MAX_TRANSPOSE}
          onPress={() => shift(-1)}
        />
        <IconButton
          icon="add"
          color="accent"
          label="Up a semitone"
          disabled={semitones >= MAX_TRANSPOSE}
          onPress={() => shift(1)}
        />
      </View>
    </Card>
  );
}
