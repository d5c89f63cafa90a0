import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { ListCell } from '@/components/layout/ListPage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { deleteAnalysis } from '@/features/analyses/analysisActions';
import { type Whereabouts, whereabouts } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { retryAnalysis, useJobs } from '@/features/analyses/pipeline';
import { canRetry, describeFailure } from '@/features/analyze/failures';
import { Findings, WheelBadge } from '@/features/analyze/Findings';
import { useIsOffline } from '@/features/core/deviceState';

import type { AnalysisItem } from './historyItems';
import { SwipeToDelete } from './SwipeToDelete';

const SOURCES = {
  upload: { icon: 'file', label: 'File' },
  record: { icon: 'microphone', label: 'Recording' },
} as const;

const WHEREABOUTS: Record<Whereabouts, { icon: IconName; label: string }> = {
  local: { icon: 'device', label: 'On this device' },
  waiting: { icon: 'sync', label: 'Waiting to sync' },
  audioWaiting: { icon: 'sync', label: 'Audio not uploaded' },
  synced: { icon: 'synced', label: 'Synced' },
};

const WORK = { copying: 'Waiting…', waiting: 'Waiting…', sending: 'Analyzing…' };
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

const HistoryRow = memo(function HistoryRow(item: AnalysisItem): ReactElement {
  const { analysis, group, remark, isFirst, isLast } = item;
  const { id, title, status, sourceType } = analysis;
  const phase = useJobs((jobs) => jobs[id]?.phase);
  const isWorking = phase !== undefined;
  const isOffline = useIsOffline();
  const source = SOURCES[sourceType];
  const remove = (): Promise<boolean> => deleteAnalysis(analysis);

  return (
    <ListCell heading={group} isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete rowId={id} onDelete={remove}>
        {(isSwiped) => (
          <View className="bg-card">
            <Touchable
              testID="history-row"
              className="flex-row items-center gap-3 px-4 py-3"
              accessibilityActions={ACTIONS}
              onAccessibilityAction={remove}
              onPress={() => !isSwiped && router.navigate(`/result/${id}`)}
            >
              <View role="img" aria-label={source.label}>
                <Icon name={source.icon} color="gold" />
              </View>
              <View className="flex-1 gap-0.5">
                <Text variant="row" numberOfLines={2}>
                  {title}
                </Text>
                {status === 'done' ? (
                  <Findings analysis={analysis} />
                ) : (
                  <Text variant="subtitle" tone={isWorking ? 'accent' : 'danger'}>
                    {isWorking ? WORK[phase] : describeFailure(analysis).headline}
                  </Text>
                )}
                {remark ? (
                  <Text variant="detail" tone="faint">
                    {remark}
                  </Text>
                ) : (
                  <DateAndPlace analysis={analysis} />
                )}
              </View>
              <WheelBadge analysis={analysis} />
            </Touchable>
            {!isWorking && canRetry(analysis) && (
              <Button
                kind="tinted"
                label="Retry"
                className="mx-4 mb-3"
                disabled={isOffline}
                onPress={() => !isSwiped && retryAnalysis(id)}
              />
            )}
          </View>
        )}
      </SwipeToDelete>
    </ListCell>
  );
});

function DateAndPlace({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const { createdAt } = analysis;
  const { icon, label } = WHEREABOUTS[whereabouts(analysis)];
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="detail" tone="faint">
        {format(createdAt, isThisYear(createdAt) ? 'MMM d, p' : 'PP')}
      </Text>
      <View className="shrink flex-row items-center gap-1">
        <Icon name={icon} size={14} color="faint" />
        <Text variant="detail" tone="faint" className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** How a `ListPage` draws and tells apart analyses. */
export const ANALYSIS_ROWS = {
  renderItem: ({ item }: { item: AnalysisItem }): ReactElement => <HistoryRow {...item} />,
  keyExtractor: ({ analysis }: AnalysisItem): string => analysis.id,
};
