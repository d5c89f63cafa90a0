import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Separator } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { deleteAnalysis } from '@/features/analyses/analysisActions';
import { retryAnalysis, useJobs } from '@/features/analyses/pipeline';
import { useIsOffline } from '@/features/core/network';

import type { AnalysisItem } from './historyItems';
import { RowSummary } from './RowSummary';
import { SwipeToDelete } from './SwipeToDelete';

const SOURCES = {
  upload: { icon: 'file', label: 'File' },
  record: { icon: 'microphone', label: 'Recording' },
} as const;

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const HistoryRow = memo(function HistoryRow(item: AnalysisItem): ReactElement {
  const { analysis, heading, isLast } = item;
  const { id, title, status, sourceType } = analysis;
  const isWorking = useJobs((jobs) => id in jobs);
  const isOffline = useIsOffline();
  const hasFailed = status !== 'done' && !isWorking;
  const source = SOURCES[sourceType];
  const remove = (): Promise<boolean> => deleteAnalysis(analysis);
  const corners = `${heading ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;

  return (
    <View className="w-full max-w-[640px] self-center">
      {heading && (
        <Text role="heading" aria-level={2} variant="section" tone="faint" className="p-4 pb-2">
          {heading}
        </Text>
      )}
      <View className={`overflow-hidden bg-card ${corners}`}>
        {!heading && <Separator />}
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
                  <RowSummary analysis={analysis} isWorking={isWorking} />
                </View>
                <Icon name="forward" size={18} color="faint" />
              </Touchable>
              {hasFailed && (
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
      </View>
    </View>
  );
});
