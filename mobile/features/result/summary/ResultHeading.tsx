import { MAX_ANALYZED_SEC } from '@key-and-tempo/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { formatDuration } from '@/features/core/formatDuration';

export function ResultHeading({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const { title, sourceType, durationSec, analyzedSec, createdAt } = analysis;
  const facts = [
    sourceType === 'record' ? 'Recording' : analysis.format.toUpperCase(),
    durationSec > 0 && formatDuration(durationSec),
    format(createdAt, 'PP'),
  ];
  return (
    <View className="gap-0.5">
      <Text role="heading" aria-level={1} variant="heading" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="subtitle" tone="faint">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {analyzedSec !== null && durationSec > MAX_ANALYZED_SEC + 1 && (
        <Text variant="detail" tone="faint">
          Analyzed from {Math.round(analyzedSec / 60)} minutes of evenly spread excerpts.
        </Text>
      )}
    </View>
  );
}
