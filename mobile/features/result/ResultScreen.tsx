import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { HeaderButtons } from '@/components/layout/HeaderButtons';
import { Page } from '@/components/layout/Page';
import { AnalysisStatus } from '@/features/analyze/AnalysisStatus';
import { retryAnalysis } from '@/features/analyze/pipeline';
import { AnalysisPlayer } from '@/features/player/AnalysisPlayer';

import { KeyPickerSheet } from './corrections/KeyPickerSheet';
import { RenameDialog } from './corrections/RenameDialog';
import { TempoSheet } from './corrections/TempoSheet';
import { OpenChord } from './panels/chords/OpenChord';
import { ResultPanels } from './panels/ResultPanels';
import { ResultLayout } from './ResultLayout';
import { ResultHeading } from './summary/ResultHeading';
import { Summary } from './summary/Summary';
import { useResultScreen } from './useResultScreen';

export function ResultScreen({ id }: { id: string }): ReactElement {
  const { analysis, hasTwoColumns, panelStore, editor, setEditor, remove } = useResultScreen(id);
  if (!analysis) return <MissingResult />;
  const isDone = analysis.status === 'done';
  const editKey = (): void => setEditor('key');
  const close = (): void => setEditor(null);

  return (
    <>
      <HeaderButtons backFallback="/history">
        <IconButton raised icon="edit" label="Rename" onPress={() => setEditor('title')} />
        <IconButton raised icon="delete" color="danger" label="Delete" onPress={remove} />
      </HeaderButtons>
      <ResultLayout
        hasTwoColumns={hasTwoColumns && isDone}
        heading={<ResultHeading analysis={analysis} />}
        summary={
          isDone ? (
            <Summary
              analysis={analysis}
              onEditKey={editKey}
              onEditTempo={() => setEditor('tempo')}
            />
          ) : (
            <AnalysisStatus id={id} onRetry={() => retryAnalysis(id)} />
          )
        }
        panels={
          isDone && <ResultPanels analysis={analysis} store={panelStore} onPickKey={editKey} />
        }
        player={isDone && <AnalysisPlayer analysis={analysis} />}
      />
      <OpenChord analysis={analysis} store={panelStore} />
      {editor === 'title' && <RenameDialog analysis={analysis} onClose={close} />}
      {editor === 'key' && <KeyPickerSheet analysis={analysis} onClose={close} />}
      {editor === 'tempo' && <TempoSheet analysis={analysis} onClose={close} />}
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
