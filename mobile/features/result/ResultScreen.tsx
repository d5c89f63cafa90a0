import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { leavePage } from '@/components/layout/HeaderButtons';
import { Page } from '@/components/layout/Page';
import { deleteAnalysis } from '@/features/analyses/analysisActions';
import { useAnalysis } from '@/features/analyses/analysisStore';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { retryAnalysis } from '@/features/analyses/pipeline';
import { AnalysisStatus } from '@/features/analyze/AnalysisStatus';
import { AnalysisPlayback, AnalysisPlayer } from '@/features/player/AnalysisPlayer';

import { ResultHeader } from './layout/ResultHeader';
import { ResultLayout } from './layout/ResultLayout';
import { ResultPanels, ResultSelector } from './panels/ResultPanels';
import { ResultOverlay } from './ResultOverlay';
import { ResultHeading } from './summary/ResultHeading';
import { Summary } from './summary/Summary';
import { useResult } from './useResult';
import type { Editor } from './viewStore';

export function ResultScreen({ id }: { id: string }): ReactElement {
  const analysis = useAnalysis(id);
  const [isLeaving, setIsLeaving] = useState(false);
  // The page stays mounted while it slides away, and should not call its own removal a loss.
  if (!analysis) return isLeaving ? <View className="flex-1 bg-page" /> : <MissingResult />;

  function leave(): void {
    setIsLeaving(true);
    leavePage('/history');
  }

  async function remove(doomed: LocalAnalysis): Promise<void> {
    setIsLeaving(true);
    if (await deleteAnalysis(doomed)) leave();
    else setIsLeaving(false);
  }

  return (
    <AnalysisPlayback analysis={analysis}>
      <PresentResult analysis={analysis} onDelete={() => remove(analysis)} onLeave={leave} />
    </AnalysisPlayback>
  );
}

interface PresentResultProps {
  analysis: LocalAnalysis;
  onDelete: () => void;
  onLeave: () => void;
}

function PresentResult({ analysis, onDelete, onLeave }: PresentResultProps): ReactElement {
  const result = useResult(analysis);
  const { heard, chart, columns, view, scroll } = result;
  const isDone = analysis.status === 'done';
  const edit = (overlay: Editor): void => view.setState({ overlay });

  return (
    <>
      <ResultLayout
        columns={columns}
        header={
          <ResultHeader analysis={analysis} scroll={scroll}>
            <IconButton raised icon="share" label="Share" onPress={() => edit('share')} />
            <IconButton raised icon="edit" label="Rename" onPress={() => edit('title')} />
            <IconButton raised icon="delete" color="danger" label="Delete" onPress={onDelete} />
          </ResultHeader>
        }
        summary={
          <View className="gap-3 pb-1.5 pt-1.5">
            <ResultHeading analysis={analysis} />
            {isDone ? (
              <Summary result={result} onEdit={edit} />
            ) : (
              <AnalysisStatus
                id={analysis.id}
                onRetry={() => retryAnalysis(analysis.id)}
                onLeave={onLeave}
              />
            )}
          </View>
        }
        renderPanel={(summary) =>
          isDone ? (
            <ResultPanels result={result} summary={summary} />
          ) : (
            <ScrollView contentContainerStyle={columns.sideEdges}>{summary}</ScrollView>
          )
        }
        selector={<ResultSelector result={result} />}
        player={
          isDone && (
            <AnalysisPlayer
              analysis={analysis}
              waveform={heard?.waveform}
              bars={chart?.hasBars ? chart.bars : undefined}
              onChooseBars={() => result.showPanel('song')}
            />
          )
        }
      />
      <ResultOverlay analysis={analysis} view={view} />
    </>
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
