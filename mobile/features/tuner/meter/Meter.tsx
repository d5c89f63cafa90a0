import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TINT_CLASS } from '@/theme/tones';

import { formatCents, verdictOf } from '../reading';
import { useTunerStore } from '../tunerStore';
import { useIsLargeText } from '../useIsLargeText';
import { VERDICT_LOOKS } from '../verdictLook';
import { BOX } from './geometry';
import { Needle } from './Needle';
import { Scale } from './Scale';

/** From this height the note is set large enough to read from a music stand. */
const TALL_WINDOW = 760;
const FIGURE = { variant: 'row', tone: 'secondary', tabular: true, numberOfLines: 1 } as const;

/** In a low window, what the bars and the meter's lines take. The gauge has the rest. */
const HEIGHT_BESIDE_GAUGE = 255;
const GAUGE_SHAPE = BOX.width / BOX.height;
const GAUGE_WIDTH = { least: 180, most: 480 };

interface MeterProps {
  /** For a phone on its side. */
  isLow?: boolean;
}

/** Every line keeps its place without a reading, and each part renders only when its text changes. */
export function Meter({ isLow = false }: MeterProps): ReactElement {
  const { height } = useWindowDimensions();
  const growth = useIsLargeText() ? '' : 'max-h-[460px] grow';
  const fittingWidth = Math.max(GAUGE_WIDTH.least, (height - HEIGHT_BESIDE_GAUGE) * GAUGE_SHAPE);
  const spacing = isLow ? 'gap-1 px-2 py-1.5' : 'gap-1.5 p-4';
  return (
    <Card flush className={`items-center justify-evenly ${spacing} ${growth}`}>
      <View className="w-full items-center">
        <View
          aria-hidden
          className="-mb-7 w-full overflow-hidden"
          style={{ aspectRatio: GAUGE_SHAPE, maxWidth: isLow ? fittingWidth : GAUGE_WIDTH.most }}
        >
          <Scale />
          <Needle />
        </View>
        <NoteName />
      </View>
      <VerdictLabel />
      <Figures />
    </Card>
  );
}

function NoteName(): ReactElement {
  const note = useTunerStore(({ reading }) => reading?.note);
  const octave = useTunerStore(({ reading }) => reading?.octave);
  const isInTune = useTunerStore(({ reading }) => verdictOf(reading) === 'inTune');
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const isLargeText = useIsLargeText();
  const tone = isInTune ? 'good' : note ? 'ink' : 'faint';
  return (
    <View accessible testID="tuner-note" className="flex-row items-baseline">
      <Text variant={isTall && !isLargeText ? 'hero' : 'readout'} tone={tone}>
        {note ?? '–'}
      </Text>
      <Text variant="heading" tone={tone}>
        {octave}
      </Text>
    </View>
  );
}

function VerdictLabel(): ReactElement {
  const { label, hue } = useTunerStore(({ reading }) => VERDICT_LOOKS[verdictOf(reading)]);
  return (
    <View className={`min-w-40 rounded-full px-4 py-1.5 ${hue ? TINT_CLASS[hue] : 'bg-inset'}`}>
      <Text
        testID="tuner-verdict"
        aria-live="polite"
        variant="lead"
        tone={hue ?? 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {label}
      </Text>
    </View>
  );
}

function Figures(): ReactElement {
  const hz = useTunerStore(({ reading }) => `${reading?.freqHz.toFixed(1) ?? '–'} Hz`);
  const cents = useTunerStore(({ reading }) => (reading ? formatCents(reading.cents) : '– cents'));
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'items-center' : 'w-full flex-row gap-3'}>
      <Text testID="tuner-hz" {...FIGURE} className={isStacked ? '' : 'flex-1 text-right'}>
        {hz}
      </Text>
      <View className="w-[1px] bg-line" />
      <Text testID="tuner-cents" {...FIGURE} className={isStacked ? '' : 'flex-1'}>
        {cents}
      </Text>
    </View>
  );
}
