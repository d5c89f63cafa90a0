import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { noteName, spoken } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import { useMeasuredWidth } from '../useMeasuredWidth';

/** In a narrower row, the bars alone give the strengths. */
const FIGURES_FROM = 320;

/** Each chip has a bar as long as its note is strong, beside the strongest. */
export function DominantNotes({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const hasFigures = width >= FIGURES_FROM * useTextScale();
  const key = currentKey(analysis);
  const notes = analysis.dominantNotes.map(({ pitchClass, weight }) => ({
    name: noteName(pitchClass, key),
    strength: `${Math.round(100 * weight)}%` as const,
  }));
  const reading = notes.map(({ name, strength }) => `${spoken(name)} ${strength}`).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`Dominant notes, by strength: ${reading}`}
      className="gap-1"
      onLayout={onLayout}
    >
      <Text variant="section" tone="faint">
        Dominant notes, by strength
      </Text>
      <View className="flex-row gap-1">
        {notes.map(({ name, strength }) => (
          <View
            key={name}
            testID="dominant-note"
            className="flex-1 overflow-hidden rounded-sm bg-inset"
          >
            <View className="flex-row items-baseline justify-center gap-1 pt-0.5">
              <Text variant="label">{name}</Text>
              {hasFigures && (
                <Text variant="caption" tone="faint">
                  {strength}
                </Text>
              )}
            </View>
            <View className="mt-0.5 h-1 bg-accent" style={{ width: strength }} />
          </View>
        ))}
      </View>
    </View>
  );
}
