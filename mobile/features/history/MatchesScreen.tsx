import { Redirect } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { HeaderButtons } from '@/components/layout/HeaderButtons';
import { ListPage } from '@/components/layout/ListPage';
import { PageTitle } from '@/components/layout/PageTitle';
import { Text } from '@/components/Text';
import { useAnalysis, useVisibleAnalyses } from '@/features/analyses/analysisStore';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { shareAsCsv } from '@/features/export/share';
import { wheelCode } from '@/features/theory/keys';

import { asItems } from './historyItems';
import { ANALYSIS_ROWS } from './HistoryRow';
import { findMatches, TEMPO_REACH_PERCENT } from './matches';

function describeRule(song: LocalAnalysis): string {
  const key = currentKey(song);
  const bpm = currentBpm(song);
  const rules = [
    key && `in ${describeKey(key)} (${wheelCode(key)}) or a key next to it on the wheel`,
    bpm && `within ${TEMPO_REACH_PERCENT}% of ${describeBpm(bpm)}, or of half or double that`,
  ].filter(Boolean);
  return rules.length > 0
    ? `Your analyses ${rules.join(', and ')}.`
    : 'It has no key or tempo to match.';
}

export function MatchesScreen({ id }: { id: string }): ReactElement {
  const song = useAnalysis(id);
  const analyses = useVisibleAnalyses();
  const items = useMemo(() => asItems(song ? findMatches(song, analyses) : []), [song, analyses]);
  if (!song) return <Redirect href="/history" />;

  const exportCsv = (): void => void shareAsCsv([song, ...items.map(({ analysis }) => analysis)]);
  return (
    <>
      <HeaderButtons backFallback={`/result/${id}`}>
        {items.length > 0 && (
          <IconButton raised icon="share" label="Export this list as CSV" onPress={exportCsv} />
        )}
      </HeaderButtons>
      <ListPage
        {...ANALYSIS_ROWS}
        data={items}
        header={
          <>
            <PageTitle title="Matches" subtitle={`For “${song.title}”`} />
            <Text tone="secondary">{describeRule(song)}</Text>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matches yet"
            message="Analyze more songs or loops, and those that mix with this one appear here."
          />
        }
      />
    </>
  );
}
