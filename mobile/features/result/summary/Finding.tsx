import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spoken } from '@/features/theory/keys';
import type { Tone } from '@/theme/tones';

export interface FindingNote {
  text: string;
  tone: Tone;
}

interface FindingProps {
  label: string;
  value: string;
  unit?: string;
  /** "No clear key" and "No steady beat" are set smaller than an answer. */
  isAbsent: boolean;
  note: FindingNote | null;
  onPress: () => void;
}

/** The key or the tempo, large. A tap corrects it. */
export function Finding({
  label,
  value,
  unit,
  isAbsent,
  note,
  onPress,
}: FindingProps): ReactElement {
  const reading = [label, spoken(unit ? `${value} ${unit}` : value), note?.text];
  return (
    <Touchable
      testID={label.toLowerCase()}
      aria-label={reading.filter(Boolean).join(', ')}
      accessibilityHint={`Corrects the ${label.toLowerCase()}`}
      className="max-w-full grow"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="section" tone="faint">
          {label}
        </Text>
        <Icon name="edit" size={14} color="accent" />
      </View>
      <Text
        variant={isAbsent ? 'lead' : 'title'}
        tone={isAbsent ? 'secondary' : 'ink'}
        className={isAbsent ? 'py-2' : ''}
      >
        {value}
        {unit && (
          <Text variant="label" tone="faint">
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {note && (
        <Text variant="section" tone={note.tone}>
          {note.text}
        </Text>
      )}
    </Touchable>
  );
}
