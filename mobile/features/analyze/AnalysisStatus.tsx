import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { deleteAnalysis } from '@/features/analyses/analysisActions';
import { useAnalysis } from '@/features/analyses/analysisStore';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { type Job, useJobs } from '@/features/analyses/pipeline';
import { useIsOffline } from '@/features/core/deviceState';
import { useTheme } from '@/theme/ThemeScope';

import { canRetry, describeFailure } from './failures';
import { describeJob, PauseNote, ProgressBar } from './JobProgress';

interface AnalysisStatusProps {
  id: string;
  onRetry: () => void;
  /** For the analysis's own page, which shows the title, and must close on Cancel or Remove. */
  onLeave?: () => void;
}

/** Progress with Cancel, the failure with its way out, or the result. Nothing once the row is gone. */
export function AnalysisStatus({ id, onRetry, onLeave }: AnalysisStatusProps): ReactElement | null {
  const analysis = useAnalysis(id);
  const job = useJobs((jobs) => jobs[id]);
  if (!analysis) return null;
  return (
    <Card className="gap-3">
      {!onLeave && (
        <Text variant="row" numberOfLines={2}>
          {analysis.title}
        </Text>
      )}
      {job ? (
        <Working job={job} onLeave={onLeave} />
      ) : analysis.status === 'done' ? (
        <Ready analysis={analysis} />
      ) : (
        <Failed analysis={analysis} onRetry={onRetry} onLeave={onLeave} />
      )}
    </Card>
  );
}

function Working({ job, onLeave }: { job: Job; onLeave?: () => void }): ReactElement {
  const { colors } = useTheme();
  function cancel(): void {
    onLeave?.();
    job.cancel();
  }
  return (
    <>
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text aria-live="polite" variant="subtitle" tone="secondary" className="flex-1">
          {describeJob(job)}
        </Text>
        {job.phase === 'sending' && job.uploaded < 1 && (
          <Text tabular variant="subtitle" tone="faint">
            {Math.floor(100 * job.uploaded)}%
          </Text>
        )}
      </View>
      <ProgressBar label="Upload" fraction={job.uploaded} />
      <PauseNote />
      <Button kind="muted" label="Cancel" className="mt-1" onPress={cancel} />
    </>
  );
}

function Ready({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const findings = `${describeKey(currentKey(analysis))} · ${describeBpm(currentBpm(analysis))}`;
  return (
    <>
      <Notice hue="good" icon="check" title="Analysis finished" detail={findings} />
      <Button
        kind="tinted"
        label="Open result"
        onPress={() => router.navigate(`/result/${analysis.id}`)}
      />
    </>
  );
}

function Failed(
  props: Omit<AnalysisStatusProps, 'id'> & { analysis: LocalAnalysis },
): ReactElement {
  const { analysis, onRetry, onLeave } = props;
  const isOffline = useIsOffline();
  const { headline, detail } = describeFailure(analysis);
  async function remove(): Promise<void> {
    if (await deleteAnalysis(analysis)) onLeave?.();
  }
  return (
    <>
      <Notice title={headline} detail={detail} />
      {canRetry(analysis) ? (
        <Button label="Retry" disabled={isOffline} onPress={onRetry} />
      ) : (
        <Button kind="muted" label="Remove from History" onPress={remove} />
      )}
    </>
  );
}
