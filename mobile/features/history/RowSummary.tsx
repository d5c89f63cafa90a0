import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { describeFailure } from '@/features/analyze/failures';

const WHEREABOUTS: Record<LocalAnalysis['syncState'], { icon: IconName; label: string }> = {
  local: { icon: 'device', label: 'On this device' },
  dirty: { icon: 'sync', label: 'Waiting to sync' },
  synced: { icon: 'synced', label: 'Synced' },
};

interface RowSummaryProps {
  analysis: LocalAnalysis;
  isWorking: boolean;
}

/** The lines under a row's title: the result or what became of it, then its date and sync state. */
export function RowSummary({ analysis, isWorking }: RowSummaryProps): ReactElement {
  const isDone = analysis.status === 'done';
  const { icon, label } = WHEREABOUTS[isDone ? analysis.syncState : 'local'];
  return (
    <>
      {isDone ? (
        <Findings analysis={analysis} />
      ) : (
        <Text variant="subtitle" tone={isWorking ? 'accent' : 'danger'}>
          {isWorking ? 'Analyzing…' : describeFailure(analysis).headline}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="detail" tone="faint">
          {format(analysis.createdAt, 'MMM d, p')}
        </Text>
        <View className="shrink flex-row items-center gap-1">
          <Icon name={icon} size={14} color="faint" />
          <Text variant="detail" tone="faint" className="shrink">
            {label}
          </Text>
        </View>
      </View>
    </>
  );
}

function Findings({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const { keyOverride, bpmOverride } = analysis;
  const corrected = keyOverride ? (bpmOverride ? 'Key and tempo' : 'Key') : bpmOverride && 'Tempo';
  return (
    <>
      <Text variant="subtitle" tone="secondary">
        {describeKey(currentKey(analysis))} · {describeBpm(currentBpm(analysis))}
      </Text>
      {!!corrected && (
        <Text variant="detail" tone="gold">
          {corrected} set by you
        </Text>
      )}
    </>
  );
}
