import { MAX_ANALYZED_SEC } from '@key-and-tempo/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { formatDuration } from '@/features/core/format';
import { useTextScale } from '@/theme/useTextScale';

/** In a lower window, at normal text size, the heading shrinks to leave the key in view. */
const LOW_WINDOW = 420;

export function ResultHeading({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const { title, sourceType, durationSec, analyzedSec, createdAt } = analysis;
  const isLow = useWindowDimensions().height < LOW_WINDOW * useTextScale();
  const facts = [
    sourceType === 'record' ? 'Recording' : analysis.format.toUpperCase(),
    durationSec > 0 && formatDuration(durationSec),
    format(createdAt, 'PP'),
  ];
  return (
    <View className="gap-0.5">
      <Text role="heading" aria-level={1} variant={isLow ? 'lead' : 'heading'} numberOfLines={3}>
        {title}
      </Text>
      <Text variant={isLow ? 'detail' : 'subtitle'} tone="faint">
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
