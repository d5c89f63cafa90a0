import { ACCEPTED_FORMATS, ACCEPTED_SIZE } from '@key-and-tempo/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListCell } from '@/components/layout/ListPage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { type Job, retryAnalysis, useJobs } from '@/features/analyses/pipeline';
import { useIsOffline } from '@/features/core/deviceState';

import { canRetry, describeFailure, type Failure } from './failures';
import { Findings, WheelBadge } from './Findings';
import { describeJob } from './JobProgress';
import type { BatchFile } from './useBatch';

interface BatchRowProps {
  file: BatchFile;
  isFirst: boolean;
  isLast: boolean;
}

const WHAT_TO_CHOOSE = `Choose ${ACCEPTED_FORMATS}, ${ACCEPTED_SIZE}.`;

export const BatchRow = memo(function BatchRow({ file, ...place }: BatchRowProps): ReactElement {
  return (
    <ListCell {...place}>
      <View testID="batch-row" className="flex-row items-center">
        {'id' in file ? (
          <AcceptedFile analysis={file} />
        ) : (
          <View accessible className="flex-1 gap-0.5 px-4 py-3">
            <Name text={file.fileName} />
            <Problem headline={file.headline} detail={WHAT_TO_CHOOSE} />
          </View>
        )}
      </View>
    </ListCell>
  );
});

function AcceptedFile({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const { id, title } = analysis;
  const isDone = analysis.status === 'done';
  const job = useJobs((jobs) => (isDone ? undefined : jobs[id]));
  const isOffline = useIsOffline();
  const action = job
    ? { icon: 'close' as const, label: `Cancel ${title}`, onPress: job.cancel }
    : canRetry(analysis) && {
        icon: 'sync' as const,
        color: 'accent' as const,
        label: `Retry ${title}`,
        disabled: isOffline,
        onPress: () => retryAnalysis(id),
      };
  return (
    <>
      <Touchable
        className="flex-1 flex-row items-center gap-3 px-4 py-3"
        onPress={() => router.navigate(`/result/${id}`)}
      >
        <View className="flex-1 gap-0.5">
          <Name text={title} />
          {isDone ? (
            <Findings analysis={analysis} />
          ) : job ? (
            <Progress job={job} />
          ) : (
            <Problem {...describeFailure(analysis)} />
          )}
        </View>
        <WheelBadge analysis={analysis} />
      </Touchable>
      {action && (
        <View className="pr-4">
          <IconButton meaning={action.label} {...action} />
        </View>
      )}
    </>
  );
}

function Name({ text }: { text: string }): ReactElement {
  return (
    <Text variant="row" numberOfLines={2}>
      {text}
    </Text>
  );
}

function Progress({ job }: { job: Job }): ReactElement {
  const isSending = job.phase === 'sending';
  return (
    <Text tabular variant="subtitle" tone={isSending ? 'accent' : 'faint'} numberOfLines={1}>
      {describeJob(job)}
      {isSending && job.uploaded < 1 && ` ${Math.floor(100 * job.uploaded)}%`}
    </Text>
  );
}

function Problem({ headline, detail }: Failure): ReactElement {
  return (
    <>
      <Text variant="subtitle" tone="danger">
        {headline}
      </Text>
      <Text variant="detail" tone="faint">
        {detail}
      </Text>
    </>
  );
}
