import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageFrame } from '@/components/layout/PageFrame';
import { usePagePadding } from '@/components/layout/pageMetrics';
import { PageTitle } from '@/components/layout/PageTitle';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { useTheme } from '@/theme/ThemeScope';

import type { AnalysisItem } from './historyItems';
import { HistoryRow } from './HistoryRow';
import { ListKeeper } from './ListKeeper';
import { useHistoryScreen } from './useHistoryScreen';

const renderRow = ({ item }: { item: AnalysisItem }): ReactElement => <HistoryRow {...item} />;
const keyOf = ({ analysis }: AnalysisItem): string => analysis.id;
// FlashList would otherwise hold the old first row in place, and hide a new one above it.
const FOLLOW_NEW_ROWS = { disabled: true };

export function HistoryScreen(): ReactElement {
  const { items, cachedReason, isLoading, isRefreshing, refresh } = useHistoryScreen();
  const padding = usePagePadding();
  return (
    <PageFrame>
      <ListKeeper>
        <FlashList
          data={items}
          renderItem={renderRow}
          keyExtractor={keyOf}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
          ListHeaderComponent={
            <View className="w-full max-w-[640px] gap-3 self-center">
              <PageTitle
                title="History"
                subtitle={items.length > 0 ? countAnalyses(items.length) : undefined}
              />
              {cachedReason && (
                <Notice
                  hue="caution"
                  icon="offline"
                  title="Showing cached results"
                  detail={cachedReason}
                />
              )}
            </View>
          }
          ListEmptyComponent={isLoading ? Loading : NoAnalyses}
          refreshing={isRefreshing}
          onRefresh={refresh}
          progressViewOffset={padding.paddingTop}
        />
      </ListKeeper>
    </PageFrame>
  );
}

function Loading(): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-3 py-12">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text tone="faint">Loading your history…</Text>
    </View>
  );
}

function NoAnalyses(): ReactElement {
  return (
    <EmptyState
      icon="history"
      title="No analyses yet"
      message="Every file or recording that you analyze is saved here, and opens offline."
    >
      <Button label="Analyze" onPress={() => router.navigate('/')} />
      <Button kind="muted" label="Record" onPress={() => router.navigate('/record')} />
    </EmptyState>
  );
}
