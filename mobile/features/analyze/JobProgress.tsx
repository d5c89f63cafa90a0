import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Pause } from '@/features/analyses/jobQueue';
import { type Job, useJobs, useQueuePause } from '@/features/analyses/pipeline';
import { useIsOffline } from '@/features/core/deviceState';
import { formatDuration } from '@/features/core/format';
import { useScreenAwake } from '@/features/core/useScreenAwake';

export function describeJob({ phase, uploaded }: Job): string {
  if (phase !== 'sending') return 'Waiting…';
  return uploaded < 1 ? 'Uploading…' : 'Analyzing key and tempo…';
}

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.floor(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}

const PAUSE_REASONS: Record<Pause['reason'], string> = {
  rate_limited: 'Upload limit reached.',
  connection: 'Can’t reach the server.',
  busy: 'The server is busy.',
};

/** Why nothing is moving, and for how long. `otherwise` holds its place, so that nothing jumps. */
export function PauseNote({ otherwise }: { otherwise?: string }): ReactElement | null {
  const pause = useQueuePause();
  const isOffline = useIsOffline();
  if (!pause) return otherwise ? <Text tone="faint">{otherwise}</Text> : null;
  if (isOffline) return <Text tone="secondary">Paused until you are back online.</Text>;
  return <Countdown key={pause.until} {...pause} />;
}

function Countdown({ reason, until }: Pause): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text tabular tone="secondary">
      {PAUSE_REASONS[reason]} Resumes in {formatDuration(Math.ceil((until - now) / 1000))}.
    </Text>
  );
}

/** A phone that locks stops the queue. Offline it has stopped anyway. Mounted once, at the root. */
export function AwakeWhileAnalyzing(): null {
  const isWorking = useJobs((jobs) => Object.keys(jobs).length > 0);
  const isOffline = useIsOffline();
  useScreenAwake(isWorking && !isOffline);
  return null;
}
