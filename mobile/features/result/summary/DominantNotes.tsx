import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { noteName, spoken } from '@/features/theory/keys';

export function DominantNotes({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const key = currentKey(analysis);
  const names = analysis.dominantNotes.map(({ pitchClass }) => noteName(pitchClass, key));
  return (
    <View
      accessible
      role="group"
      aria-label={`Dominant notes, strongest first: ${spoken(names.join(', '))}`}
      className="flex-row flex-wrap items-center justify-between gap-2"
    >
      <Text variant="section" tone="faint">
        Dominant notes
      </Text>
      <View className="shrink flex-row flex-wrap gap-1">
        {names.map((name, rank) => (
          <View
            key={name}
            testID="dominant-note"
            className={`flex-row items-baseline gap-1 rounded-full px-2 py-1 ${rank === 0 ? 'bg-accent-fill' : 'bg-accent-tint'}`}
          >
            <Text variant="caption" tone={rank === 0 ? 'on-fill' : 'faint'}>
              {rank + 1}
            </Text>
            <Text variant="section" tone={rank === 0 ? 'on-fill' : 'accent'}>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
