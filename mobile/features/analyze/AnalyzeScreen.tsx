import { ACCEPTED_FORMATS, ACCEPTED_SIZE } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListPage } from '@/components/layout/ListPage';
import { Page } from '@/components/layout/Page';
import { PageTitle } from '@/components/layout/PageTitle';
import { useIsLandscapePhone } from '@/components/layout/useIsLandscapePhone';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatCount } from '@/features/core/format';

import { AnalysisStatus } from './AnalysisStatus';
import { BatchRow } from './BatchRow';
import { NEEDS_CONNECTION } from './failures';
import { PauseNote, ProgressBar } from './JobProgress';
import { type AnalyzeScreenState, MAX_FILES, useAnalyzeScreen } from './useAnalyzeScreen';

const TITLES = { title: 'Analyze', subtitle: 'Find the key and tempo of any song' };

export function AnalyzeScreen(): ReactElement {
  const screen = useAnalyzeScreen();
  const { files } = screen.batch;
  if (files.length === 0) {
    return (
      <Page {...TITLES}>
        <News {...screen} />
        {!screen.run.isWorking && <Picker {...screen} />}
        <Privacy {...screen} />
      </Page>
    );
  }
  return (
    <ListPage
      data={files}
      keyExtractor={(file, index) => ('id' in file ? file.id : `refused ${index}`)}
      renderItem={({ item, index }) => (
        <BatchRow file={item} isFirst={index === 0} isLast={index === files.length - 1} />
      )}
      ListFooterComponent={
        <View className="w-full max-w-[640px] self-center pt-3">
          <Privacy {...screen} />
        </View>
      }
      header={
        <>
          <PageTitle {...TITLES} />
          <News {...screen} />
          <BatchSummary {...screen} />
        </>
      }
    />
  );
}

function News({ isOffline, refusal, run }: AnalyzeScreenState): ReactElement {
  return (
    <>
      {isOffline && (
        <Notice
          hue="caution"
          icon="offline"
          title={NEEDS_CONNECTION}
          detail="You can still record, tune and open your history."
        />
      )}
      {refusal && <Notice title={refusal.headline} detail={refusal.detail} />}
      {run.id && <AnalysisStatus id={run.id} onRetry={run.retry} />}
    </>
  );
}

function Privacy({ isSignedIn }: AnalyzeScreenState): ReactElement {
  return (
    <Text variant="detail" tone="faint" className="px-4">
      {isSignedIn
        ? 'Your audio is kept in your account, so your other devices can play it.'
        : 'The server erases your audio as soon as it is analyzed.'}
    </Text>
  );
}

function Picker({ isOffline, refusal, run, chooseFiles }: AnalyzeScreenState): ReactElement {
  const isLandscape = useIsLandscapePhone();
  const hasNews = isOffline || refusal !== null || run.id !== null;
  // The button must stay in view: beside the text on a low screen, and over it under a message.
  const stacking = hasNews ? 'flex-col-reverse' : 'grow';
  return (
    <Card className={`gap-4 ${isLandscape ? 'flex-row items-center' : stacking}`}>
      <View className="shrink grow items-center justify-center gap-1 rounded-control border border-dashed border-line bg-inset p-4">
        {!hasNews && !isLandscape && (
          <View className="mb-3 h-22 w-22 items-center justify-center rounded-full bg-accent-tint">
            <Icon name="analyze" size={44} color="accent" />
          </View>
        )}
        <Text variant="lead" className="text-center">
          Songs, samples or loops
        </Text>
        <Text tone="faint" className="text-center">
          {`${ACCEPTED_FORMATS},\n${ACCEPTED_SIZE}.\nOne file, or up to ${MAX_FILES} at a time.`}
        </Text>
      </View>
      <Button
        label="Choose file"
        className={isLandscape ? 'grow' : ''}
        disabled={isOffline}
        onPress={chooseFiles}
      />
    </Card>
  );
}

function BatchSummary({ batch, run, isOffline, chooseFiles }: AnalyzeScreenState): ReactElement {
  const { working, done, failed } = batch.counts;
  const total = batch.files.length;
  const isRunning = working > 0;
  return (
    <Card testID="batch-summary" className="gap-3">
      <View className="gap-0.5">
        <Text aria-live="polite" variant="lead">
          {!isRunning ? 'Finished' : isOffline ? 'Waiting' : 'Analyzing'}
        </Text>
        <Text tabular variant="subtitle" tone="secondary">
          {done} of {formatCount(total, 'file')} analyzed
          {failed > 0 && <Text variant="subtitle" tone="danger">{`, ${failed} failed`}</Text>}
        </Text>
      </View>
      {isRunning && <ProgressBar label="All files" fraction={(total - working) / total} />}
      {isRunning && <PauseNote otherwise="Keep the app open while it runs." />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind={isRunning ? 'tinted' : 'filled'}
          label={isRunning ? 'Add files' : 'Choose file'}
          className="grow"
          disabled={isOffline || run.isWorking}
          onPress={chooseFiles}
        />
        <Button
          kind="muted"
          label={isRunning ? 'Cancel all' : 'Clear list'}
          className="grow"
          onPress={isRunning ? batch.cancel : batch.clear}
        />
      </View>
    </Card>
  );
}
