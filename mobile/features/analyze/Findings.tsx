import { LOW_CONFIDENCE } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { wheelCode } from '@/features/theory/keys';
import { TINT_CLASS, type Tone } from '@/theme/tones';

function isKeyInDoubt({ keyOverride, keyConfidence }: LocalAnalysis): boolean {
  return !keyOverride && keyConfidence !== null && keyConfidence < LOW_CONFIDENCE;
}

/** What a reader should know before trusting a result's key and tempo. */
export function findingNotes(analysis: LocalAnalysis): { text: string; tone: Tone }[] {
  const { keyOverride, bpmOverride } = analysis;
  const corrected = keyOverride ? (bpmOverride ? 'Key and tempo' : 'Key') : bpmOverride && 'Tempo';
  return [
    ...(isKeyInDoubt(analysis) ? [{ text: 'Low confidence', tone: 'caution' as const }] : []),
    ...(corrected ? [{ text: `${corrected} set by you`, tone: 'gold' as const }] : []),
  ];
}

/** A result as a row of a list shows it. */
export function Findings({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  return (
    <>
      <Text variant="subtitle" tone="secondary">
        {describeKey(currentKey(analysis))} · {describeBpm(currentBpm(analysis))}
      </Text>
      {findingNotes(analysis).map(({ text, tone }) => (
        <Text key={text} variant="detail" tone={tone}>
          {text}
        </Text>
      ))}
    </>
  );
}

/** At a row's end, so that the codes of a list line up. */
export function WheelBadge({ analysis }: { analysis: LocalAnalysis }): ReactElement | null {
  const key = currentKey(analysis);
  if (!key) return null;
  const isInDoubt = isKeyInDoubt(analysis);
  const fill = isInDoubt ? TINT_CLASS.caution : 'bg-inset';
  return (
    <View className={`min-w-11 items-center rounded-sm px-1.5 py-1 ${fill}`}>
      <Text tabular variant="label" tone={isInDoubt ? 'caution' : 'secondary'}>
        {wheelCode(key)}
        {isInDoubt && '?'}
      </Text>
    </View>
  );
}
