import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListPage } from '@/components/layout/ListPage';
import { PageTitle } from '@/components/layout/PageTitle';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeScope';

import { ANALYSIS_ROWS } from './HistoryRow';
import { SearchField } from './SearchField';
import { type Emptiness, useHistoryScreen } from './useHistoryScreen';

export function HistoryScreen(): ReactElement {
  const { items, count, emptiness, cachedReason, search, chooseOrder, refresh, exportCsv } =
    useHistoryScreen();
  const header = (
    <>
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View className="max-w-full">
          <PageTitle title="History" subtitle={count} />
        </View>
        {count && (
          <View className="flex-row gap-2">
            <IconButton raised icon="sort" label="Sort" onPress={chooseOrder} />
            <IconButton
              raised
              icon="share"
              label="Export this list as CSV"
              disabled={items.length === 0}
              onPress={exportCsv}
            />
          </View>
        )}
      </View>
      {cachedReason && (
        <Notice hue="caution" icon="offline" title="Showing cached results" detail={cachedReason} />
      )}
      {count && <SearchField query={search.query} onChange={search.setQuery} />}
    </>
  );
  return (
    <ListPage
      {...ANALYSIS_ROWS}
      data={items}
      header={header}
      ListEmptyComponent={<Empty emptiness={emptiness} />}
      refreshing={refresh.isRunning}
      onRefresh={refresh.start}
    />
  );
}

function Empty({ emptiness }: { emptiness: Emptiness }): ReactElement {
  const { colors } = useTheme();
  switch (emptiness) {
    case 'noneFound':
      return (
        <EmptyState
          icon="search"
          title="Nothing found"
          message="Try part of a title, a key such as Am, B♭ or 8A, or a tempo such as 120 or 118-124."
        />
      );
    case 'loading':
      return (
        <View className="items-center gap-3 py-12">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="faint">Loading your history…</Text>
        </View>
      );
    case 'notFetched':
      return (
        <EmptyState
          icon="sync"
          title="Your history is not on this device"
          message="What your account holds appears here after the next sync."
        />
      );
    case 'none':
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
}
