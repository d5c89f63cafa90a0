import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatDuration } from '@/features/core/format';

import { LevelMeter } from './LevelMeter';
import { describeLength, ENOUGH_SEC } from './messages';
import { useMeter } from './recordingFlow';
import type { RecordingState } from './recordingMachine';
import { MAX_TAKE_SEC } from './take';
import { useIsLandscapePhone } from '@/components/layout/useIsLandscapePhone';

const STATUS = {
  idle: 'Ready',
  asking: 'Ready',
  starting: 'Starting…',
  recording: 'Recording',
  saving: 'Saving…',
};

const RANGE = `Best from ${ENOUGH_SEC} s, up to ${MAX_TAKE_SEC / 60} min`;
/** On a shorter screen the card is packed tightly, so that all of it shows above the disc. */
const ROOMY_HEIGHT = 700;

/** The status, the clock and the meter. */
export function RecordingStage({ phase }: { phase: RecordingState['phase'] }): ReactElement {
  const seconds = useMeter(({ elapsedSec }) => Math.floor(elapsedSec));
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const isLandscape = useIsLandscapePhone();
  const isLive = phase !== 'idle' && phase !== 'asking';
  const isRecording = phase === 'recording';
  return (
    <Card
      className={`grow items-center justify-center ${isRoomy ? 'gap-10' : 'gap-2'} ${isLandscape ? 'flex-row' : 'flex-col'}`}
    >
      <View className={`items-center gap-1 ${isLandscape ? 'flex-1' : 'w-full'}`}>
        <View className="flex-row items-center gap-2">
          <View
            className={`h-2.5 w-2.5 rounded-full ${isRecording ? 'bg-danger-fill' : 'bg-line'}`}
          />
          <Text aria-live="polite" variant="label" tone={isRecording ? 'danger' : 'faint'}>
            {STATUS[phase]}
          </Text>
        </View>
        <Text role="timer" tabular variant="readout" maxFontSizeMultiplier={1.5}>
          {formatDuration(seconds)}
        </Text>
        <View aria-live="polite" className="max-w-full">
          {isLive ? <Chip {...describeLength(seconds)} /> : <Chip label={RANGE} />}
        </View>
      </View>
      <View className={isLandscape ? 'flex-1' : 'w-full'}>
        <LevelMeter isLive={isLive} />
      </View>
    </Card>
  );
}
