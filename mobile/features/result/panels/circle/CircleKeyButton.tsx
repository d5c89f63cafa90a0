import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/Text';
import { type CircleKey, circleLabel } from '@/features/theory/circle';
import type { Tone } from '@/theme/tones';

import { RINGS, SEGMENT_DEGREES } from './geometry';

interface CircleKeyButtonProps {
  circleKey: CircleKey;
  radius: number;
  label: string;
  tone: Tone;
  onPress: () => void;
}

/** A segment's name and touch target: a view turned to lie over it, which screen readers can reach. */
export function CircleKeyButton(props: CircleKeyButtonProps): ReactElement {
  const { circleKey, radius, label, tone, onPress } = props;
  const { key, position, spellings } = circleKey;
  const { inner, outer } = RINGS[key.mode];
  const distance = (radius * (inner + outer)) / 2;
  const width = (2 * Math.PI * distance) / 12;
  const height = radius * (outer - inner);
  const angle = position * SEGMENT_DEGREES;
  const isMajor = key.mode === 'major';
  const fontSize = radius * (isMajor ? 0.115 : 0.085) * (spellings.length > 1 ? 0.8 : 1);
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={`${isMajor ? 'outer' : 'inner'}-key`}
      className="absolute items-center justify-center active:opacity-70"
      style={{
        left: radius - width / 2,
        top: radius - height / 2,
        width,
        height,
        transform: [{ rotate: `${angle}deg` }, { translateY: -distance }],
      }}
      onPress={onPress}
    >
      {/* Names are part of the drawing and grow with it; the legend follows the text size. */}
      <Text
        variant="label"
        tone={tone}
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize, lineHeight: 1.25 * fontSize, transform: [{ rotate: `${-angle}deg` }] }}
      >
        {isMajor ? circleLabel(circleKey) : circleLabel(circleKey).replace('/', '/\n')}
      </Text>
    </Pressable>
  );
}
