import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { HeaderButtons } from '@/components/layout/HeaderButtons';
import { Page } from '@/components/layout/Page';
import { retryAnalysis } from '@/features/analyses/pipeline';
import { AnalysisStatus } from '@/features/analyze/AnalysisStatus';
import { AnalysisPlayback, AnalysisPlayer } from '@/features/player/AnalysisPlayer';

import { ResultPanels } from './panels/ResultPanels';
import { ResultLayout } from './ResultLayout';
import { ResultOverlay } from './ResultOverlay';
import { ResultHeading } from './summary/ResultHeading';
import { Summary } from './summary/Summary';
import { useResultScreen } from './useResultScreen';

export function ResultScreen({ id }: { id: string }): ReactElement {
  const { analysis, hasTwoColumns, view, edit, remove } = useResultScreen(id);
  if (!analysis) return <MissingResult />;
  const isDone = analysis.status === 'done';

  return (
    <AnalysisPlayback analysis={analysis}>
      <HeaderButtons backFallback="/history">
        <IconButton raised icon="edit" label="Rename" onPress={() => edit('title')} />
        <IconButton raised icon="delete" color="danger" label="Delete" onPress={remove} />
      </HeaderButtons>
      <ResultLayout
        hasTwoColumns={hasTwoColumns && isDone}
        heading={<ResultHeading analysis={analysis} />}
        summary={
          isDone ? (
            <Summary
              analysis={analysis}
              onEditKey={() => edit('key')}
              onEditTempo={() => edit('tempo')}
            />
          ) : (
            <AnalysisStatus id={id} onRetry={() => retryAnalysis(id)} />
          )
        }
        panels={isDone && <ResultPanels analysis={analysis} view={view} />}
        player={isDone && <AnalysisPlayer analysis={analysis} />}
      />
      <ResultOverlay analysis={analysis} view={view} />
    </AnalysisPlayback>
  );
}

function MissingResult(): ReactElement {
  return (
    <Page title="Result">
      <EmptyState
        icon="history"
        title="This analysis is not here"
        message="It was deleted, or it belongs to another account."
      >
        <Button label="Open History" onPress={() => router.dismissTo('/history')} />
      </EmptyState>
    </Page>
  );
}
