import { ACCEPTED_FORMATS, ACCEPTED_SIZE } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/layout/Page';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import { AnalysisStatus } from './AnalysisStatus';
import { NEEDS_CONNECTION } from './failures';
import { useAnalyzeScreen } from './useAnalyzeScreen';

export function AnalyzeScreen(): ReactElement {
  const { run, refusal, isOffline, isSignedIn, chooseFile } = useAnalyzeScreen();
  // The picker shrinks under a message, so that its button stays in view on a small phone.
  const hasNews = isOffline || refusal !== null || run.hasFailed;
  return (
    <Page title="Analyze" subtitle="Find the key and tempo of any song">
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
      {!run.isWorking && (
        <Card className={`gap-4 ${hasNews ? '' : 'grow'}`}>
          <View className="grow items-center justify-center gap-1 rounded-control border border-dashed border-line bg-inset p-4">
            {!hasNews && (
              <View className="mb-3 h-22 w-22 items-center justify-center rounded-full bg-accent-tint">
                <Icon name="analyze" size={44} color="accent" />
              </View>
            )}
            <Text variant="lead" className="text-center">
              A song, a sample or a loop
            </Text>
            <Text tone="faint" className="text-center">
              {`${ACCEPTED_FORMATS},\n${ACCEPTED_SIZE}`}
            </Text>
          </View>
          <Button label="Choose file" disabled={isOffline} onPress={chooseFile} />
        </Card>
      )}
      <Text variant="detail" tone="faint" className="px-4">
        {isSignedIn
          ? 'Your audio is kept in your account, so your other devices can play it.'
          : 'The server erases your audio as soon as it is analyzed.'}
      </Text>
    </Page>
  );
}
