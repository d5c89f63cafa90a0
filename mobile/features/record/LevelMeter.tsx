import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeScope';

import { barHeight, judgeLevel, METER_BARS } from './meter';
import { useMeter } from './recordingFlow';

const HINTS = {
  listening: { text: 'Listening…', tone: 'faint' },
  good: { text: 'Good level', tone: 'faint' },
  quiet: { text: 'Too quiet. Move closer.', tone: 'caution' },
  silent: { text: 'No sound. Is the microphone muted or in use?', tone: 'caution' },
  clipping: { text: 'Too loud. Move back a little.', tone: 'danger' },
} as const;

const PITCH = 8;
const THICKNESS = 4;
const HEIGHT = 80;

/** Upright lines, the last at the right edge. A height of 0 is a dot. */
function barsPath(heights: number[]): string {
  return heights
    .map((height, index) => {
      const x = PITCH * (METER_BARS - heights.length + index + 0.5);
      const length = Math.max(0.1, height * (HEIGHT - THICKNESS));
      return `M${x} ${((HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}

const RESTING_DOTS = barsPath(Array(METER_BARS).fill(0));

/** The last four seconds of sound, and what to do about their level. */
export function LevelMeter({ isLive }: { isLive: boolean }): ReactElement {
  const { colors } = useTheme();
  const meter = useMeter();
  const heights = meter.peaks.map(barHeight);
  const { text, tone } = HINTS[judgeLevel(meter)];
  const stroke = { strokeWidth: THICKNESS, strokeLinecap: 'round' } as const;
  return (
    <View className="gap-2">
      <View
        accessible
        role="meter"
        aria-label="Input level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (heights.at(-1) ?? 0))}
        className="aspect-[4] w-full max-w-[400px] self-center"
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${PITCH * METER_BARS} ${HEIGHT}`}>
          <Path d={RESTING_DOTS} stroke={colors.line} {...stroke} />
          <Path
            d={barsPath(heights)}
            stroke={colors[tone === 'faint' ? 'accent' : tone]}
            {...stroke}
          />
        </Svg>
      </View>
      <Text
        aria-live="polite"
        variant="subtitle"
        tone={isLive ? tone : 'faint'}
        className="text-center"
      >
        {isLive ? text : 'Tap the button to start'}
      </Text>
    </View>
  );
}
