import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/theme/useTextScale';

import { usePlayback, usePlaybackControls } from './PlaybackProvider';
import { MAX_SPEED, MIN_SPEED, rateOf } from './playbackState';

const STEP = 0.05;
const PRESETS = [0.5, 0.75, 1];
const STEPPERS_WIDTH = 100;
const PRESET_WIDTH = 52;

const percent = (rate: number): string => `${Math.round(100 * rate)}%`;

interface SpeedButtonProps {
  isOpen: boolean;
  onPress: () => void;
}

export function SpeedButton({ isOpen, onPress }: SpeedButtonProps): ReactElement {
  const rate = usePlayback(rateOf);
  const semitones = usePlayback((state) => state.semitones);
  const isChanged = rate !== 1;
  return (
    <Touchable
      aria-label={`Speed, ${percent(rate)}${semitones ? ', transposed' : ''}`}
      aria-expanded={isOpen}
      className={`min-w-14 items-center justify-center rounded-full border px-1 ${isChanged ? 'bg-accent-tint' : 'bg-inset'} ${isOpen ? 'border-accent' : 'border-transparent'}`}
      onPress={onPress}
    >
      <Text tabular variant="section" tone={isChanged ? 'accent' : 'ink'}>
        {percent(rate)}
      </Text>
    </Touchable>
  );
}

/** Slower, as many set speeds as fit, and faster. It takes the seek bar's place, so nothing moves. */
export function SpeedStrip(): ReactElement {
  const { setSpeed } = usePlaybackControls();
  const speed = usePlayback((state) => state.speed);
  const rate = usePlayback(rateOf);
  const [width, setWidth] = useState(0);
  const room = Math.floor((width - STEPPERS_WIDTH) / (PRESET_WIDTH * useTextScale()));
  const presets = room > 0 ? PRESETS.slice(-room) : [];
  return (
    <View
      testID="speed-strip"
      className="grow basis-0 flex-row items-center gap-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <IconButton
        repeats
        icon="subtract"
        label="Slower"
        disabled={speed <= MIN_SPEED}
        onPress={() => setSpeed(speed - STEP)}
      />
      <View role="radiogroup" aria-label="Speed" className="flex-1 flex-row gap-1">
        {presets.map((preset) => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === rate}
            className={`grow items-center justify-center rounded-full px-1 ${preset === rate ? 'bg-accent-fill' : 'bg-inset'}`}
            onPress={() => setSpeed(preset)}
          >
            <Text variant="label" tone={preset === rate ? 'on-fill' : 'ink'}>
              {percent(preset)}
            </Text>
          </Touchable>
        ))}
      </View>
      <IconButton
        repeats
        icon="add"
        label="Faster"
        disabled={speed >= MAX_SPEED}
        onPress={() => setSpeed(speed + STEP)}
      />
    </View>
  );
}
