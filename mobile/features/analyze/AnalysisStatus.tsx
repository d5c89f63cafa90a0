import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAnalysis } from '@/features/analyses/analysisStore';
import { isFaultOfFile } from '@/features/analyses/localAnalysis';
import { useJobs } from '@/features/analyses/pipeline';
import { useIsOffline } from '@/features/core/network';
import { useTheme } from '@/theme/ThemeScope';

import { describeFailure } from './failures';

interface AnalysisStatusProps {
  id: string;
  onRetry: () => void;
}

/** Progress with Cancel, or the failure with Retry. Nothing once the analysis is done or gone. */
export function AnalysisStatus({ id, onRetry }: AnalysisStatusProps): ReactElement | null {
  const analysis = useAnalysis(id);
  const job = useJobs((jobs) => jobs[id]);
  const isOffline = useIsOffline();
  if (!analysis || analysis.status === 'done') return null;

  if (job) {
    return (
      <Card className="gap-4">
        <Text variant="row" numberOfLines={2}>
          {analysis.title}
        </Text>
        <Progress uploaded={job.uploaded} />
        <Button kind="muted" label="Cancel" onPress={job.cancel} />
      </Card>
    );
  }

  const { headline, detail } = describeFailure(analysis);
  return (
    <Card className="gap-3">
      <Text variant="row" numberOfLines={2}>
        {analysis.title}
      </Text>
      <Notice title={headline} detail={detail} />
      <Button
        kind={isFaultOfFile(analysis.errorCode) ? 'muted' : 'filled'}
        label="Retry"
        disabled={isOffline}
        onPress={onRetry}
      />
    </Card>
  );
}

function Progress({ uploaded }: { uploaded: number }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.floor(100 * uploaded);
  const isUploading = percent < 100;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text aria-live="polite" variant="subtitle" tone="secondary" className="flex-1">
          {isUploading ? 'Uploading…' : 'Analyzing key and tempo…'}
        </Text>
        {isUploading && (
          <Text tabular variant="subtitle" tone="faint">
            {percent}%
          </Text>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Upload"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-line"
      >
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
