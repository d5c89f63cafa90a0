import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { guardPress } from '@/components/tapGuard';
import { Text } from '@/components/Text';
import { type CircleKey, circleLabel } from '@/features/theory/circle';
import type { Tone } from '@/theme/tones';

import { SEGMENT_DEGREES, segmentBox } from './geometry';

interface SegmentProps {
  circleKey: CircleKey;
  radius: number;
}

/** Names are part of the drawing and grow with it. The legend follows the text size. */
export function SegmentName(props: SegmentProps & { tone: Tone }): ReactElement {
  const { circleKey, radius, tone } = props;
  const { key, position, spellings } = circleKey;
  const { x, y, width } = segmentBox(key.mode, position, radius);
  const isMajor = key.mode === 'major';
  const fontSize = radius * (isMajor ? 0.115 : 0.085) * (spellings.length > 1 ? 0.8 : 1);
  const lineHeight = 1.25 * fontSize;
  // The inner ring is too narrow for two spellings on one line.
  const lines = circleLabel(circleKey).replace('/', isMajor ? '/' : '/\n');
  const top = y - (lineHeight * lines.split('\n').length) / 2;
  return (
    <Text
      variant="label"
      tone={tone}
      allowFontScaling={false}
      className="absolute text-center"
      style={{ left: x - width / 2, top, width, fontSize, lineHeight }}
    >
      {lines}
    </Text>
  );
}

/** A view turned to lie over a segment, since a screen reader cannot reach an SVG path. */
export function SegmentButton(
  props: SegmentProps & { label: string; onPress: () => void },
): ReactElement {
  const { key, position } = props.circleKey;
  const { x, y, width, height } = segmentBox(key.mode, position, props.radius);
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      testID={key.mode === 'major' ? 'outer-key' : 'inner-key'}
      className="absolute rounded-sm active:bg-scrim"
      style={{
        left: x - width / 2,
        top: y - height / 2,
        width,
        height,
        transform: [{ rotate: `${position * SEGMENT_DEGREES}deg` }],
      }}
      onPress={guardPress(props.onPress, true)}
    />
  );
}
