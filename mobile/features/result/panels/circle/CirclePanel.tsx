import type { Key } from '@key-and-tempo/contract';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { type CircleKey, circleKeyName, describeSignature } from '@/features/theory/circle';
import { keyName, relativeKeyName, spoken } from '@/features/theory/keys';

import { CircleOfFifths } from './CircleOfFifths';

interface CirclePanelProps {
  musicKey: Key;
  isCorrected: boolean;
  width: number;
}

const CARD_PADDING = 8;
/** At this size the inner ring's segments are 44 points wide. */
const THUMB_SIZE = 310;
const LARGEST_SIZE = 520;

const describeTapped = (tapped: CircleKey): string =>
  `${circleKeyName(tapped)}, ${describeSignature(tapped.key)}`;

export function CirclePanel({ musicKey, isCorrected, width }: CirclePanelProps): ReactElement {
  const [tapped, setTapped] = useState<CircleKey | null>(null);
  const { height } = useWindowDimensions();
  const size = Math.min(width - 2 * CARD_PADDING, Math.max(0.6 * height, THUMB_SIZE), LARGEST_SIZE);
  const markName = isCorrected ? 'Your key' : 'Detected key';

  function tap(circleKey: CircleKey): void {
    setTapped(circleKey);
    AccessibilityInfo.announceForAccessibility(spoken(describeTapped(circleKey)));
  }

  return (
    <Card flush className="pt-3">
      <CircleOfFifths
        musicKey={musicKey}
        markName={markName}
        tapped={tapped}
        size={size}
        onTap={tap}
      />
      <View testID="circle-legend" className="gap-2 p-4">
        <LegendRow swatch="bg-accent-fill" label={markName} value={keyName(musicKey)} />
        <LegendRow
          swatch="border-2 border-accent bg-accent-tint"
          label="Relative key"
          value={relativeKeyName(musicKey)}
        />
        {tapped && (
          <LegendRow swatch="border-2 border-ink" label="Tapped" value={describeTapped(tapped)} />
        )}
        <Text variant="detail" tone="faint">
          Major keys are outside and minor keys inside. Tap one to name it.
        </Text>
      </View>
    </Card>
  );
}

function LegendRow(props: { swatch: string; label: string; value: string }): ReactElement {
  const { swatch, label, value } = props;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spoken(value)}`}
      className="flex-row items-center gap-2"
    >
      <View className={`h-5 w-5 rounded-[6px] ${swatch}`} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="subtitle" tone="secondary" className="shrink">
          {label}
        </Text>
        <Text variant="label" className="shrink">
          {value}
        </Text>
      </View>
    </View>
  );
}
