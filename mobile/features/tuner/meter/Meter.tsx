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

/** Every line keeps its place without a reading, and each part renders only when its text changes. */
export function Meter(): ReactElement {
  const limit = useIsLargeText() ? '' : 'max-h-[460px]';
  return (
    <Card className={`grow items-center justify-evenly gap-1.5 ${limit}`}>
      <View className="w-full items-center">
        <View
          aria-hidden
          className="-mb-7 w-full max-w-[480px] overflow-hidden"
          style={{ aspectRatio: BOX.width / BOX.height }}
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
