import type { Analysis } from '@key-and-tempo/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { describeFailure } from '@/features/analyze/failures';

import { currentBpm, currentKey, describeBpm, describeKey } from './describeAnalysis';

const WHEREABOUTS: Record<Analysis['syncState'], { icon: IconName; label: string }> = {
  local: { icon: 'device', label: 'On this device' },
  dirty: { icon: 'sync', label: 'Waiting to sync' },
  synced: { icon: 'synced', label: 'Synced' },
};

interface RowSummaryProps {
  analysis: Analysis;
  isWorking: boolean;
}

/** The lines under a row's title: the result or what became of it, then its date and sync state. */
export function RowSummary({ analysis, isWorking }: RowSummaryProps): ReactElement {
  const isDone = analysis.status === 'done';
  const { icon, label } = WHEREABOUTS[isDone ? analysis.syncState : 'local'];
  return (
    <>
      {isDone ? (
        <Text variant="subtitle" tone="secondary">
          <Value text={describeKey(currentKey(analysis))} isCorrected={!!analysis.keyOverride} />
          {' · '}
          <Value text={describeBpm(currentBpm(analysis))} isCorrected={!!analysis.bpmOverride} />
        </Text>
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

function Value({ text, isCorrected }: { text: string; isCorrected: boolean }): ReactElement {
  if (!isCorrected) return <>{text}</>;
  return (
    <Text variant="subtitle" tone="gold">
      {text} (set by you)
    </Text>
  );
}
