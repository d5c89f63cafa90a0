import type { Key, Mode } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { type TextStyle, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { CIRCLE_KEYS, type CircleKey, circleKeyName } from '@/features/theory/circle';
import { circlePosition, isSameKey, noteName, relativeKey, spoken } from '@/features/theory/keys';
import { useTheme } from '@/theme/ThemeScope';
import type { Tone } from '@/theme/tones';

import { Deferred } from '../Deferred';
import { Dial } from './Dial';
import { segmentPath, VIEW_BOX } from './geometry';
import { SegmentButton, SegmentName } from './Segment';

interface CircleOfFifthsProps {
  musicKey: Key;
  /** What the legend calls the key's mark. */
  markName: string;
  tapped: CircleKey | null;
  size: number;
  onTap: (key: CircleKey) => void;
}

// Segments are drawn small and stroked with round joins, which rounds their corners.
const ROUNDED = { strokeWidth: 5, strokeLinejoin: 'round' } as const;
const ROUNDED_INSET = 3.2;

const ringPath = (mode: Mode): string =>
  Array.from({ length: 12 }, (_, position) => segmentPath(mode, position, ROUNDED_INSET)).join('');
const RING_PATHS = { major: ringPath('major'), minor: ringPath('minor') };

export function CircleOfFifths(props: CircleOfFifthsProps): ReactElement {
  const { musicKey, markName, tapped, size, onTap } = props;
  const { colors } = useTheme();
  const relative = relativeKey(musicKey);
  const solid = (d: string, color: string): ReactElement => (
    <Path d={d} fill={color} stroke={color} {...ROUNDED} />
  );

  function toneOf(key: Key): Tone {
    if (isSameKey(key, musicKey)) return 'on-fill';
    if (isSameKey(key, relative)) return 'accent';
    return key.mode === 'major' ? 'ink' : 'secondary';
  }

  function labelOf(circleKey: CircleKey): string {
    const name = spoken(circleKeyName(circleKey));
    if (isSameKey(circleKey.key, musicKey)) return `${name}, ${markName}`;
    return isSameKey(circleKey.key, relative) ? `${name}, Relative key` : name;
  }

  return (
    // Clipped, or the corners of a turned dial would widen the page.
    <View
      role="group"
      aria-label="Circle of fifths"
      className="self-center overflow-hidden"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {solid(RING_PATHS.major, colors.line)}
        {solid(RING_PATHS.minor, colors.inset)}
      </Svg>
      <Deferred>
        <Dial position={circlePosition(musicKey)} size={size}>
          {solid(segmentPath(musicKey.mode, 0, ROUNDED_INSET), colors['accent-fill'])}
          {solid(segmentPath(relative.mode, 0, ROUNDED_INSET), colors.accent)}
          <Path
            d={segmentPath(relative.mode, 0, ROUNDED_INSET)}
            fill={colors['accent-tint']}
            stroke={colors['accent-tint']}
            {...ROUNDED}
            strokeWidth={3}
          />
        </Dial>
      </Deferred>
      {tapped && (
        <Dial position={tapped.position} size={size}>
          <Path
            d={segmentPath(tapped.key.mode, 0, 0.4)}
            fill="none"
            stroke={colors.ink}
            {...ROUNDED}
            strokeWidth={1.6}
          />
        </Dial>
      )}
      <Hub
        tonic={tapped?.spellings.join('/') ?? noteName(musicKey.tonic, musicKey)}
        mode={(tapped?.key ?? musicKey).mode}
        size={size}
      />
      <Deferred>
        <View aria-hidden className="absolute inset-0">
          {CIRCLE_KEYS.map((circleKey, index) => (
            <SegmentName
              key={index}
              circleKey={circleKey}
              radius={size / 2}
              tone={toneOf(circleKey.key)}
            />
          ))}
        </View>
        {CIRCLE_KEYS.map((circleKey, index) => (
          <SegmentButton
            key={index}
            circleKey={circleKey}
            radius={size / 2}
            label={labelOf(circleKey)}
            onPress={() => onTap(circleKey)}
          />
        ))}
      </Deferred>
    </View>
  );
}

/** The name in the middle. The legend says the same to a screen reader. */
function Hub({ tonic, mode, size }: { tonic: string; mode: Mode; size: number }): ReactElement {
  const type = (share: number): TextStyle => ({
    fontSize: share * size,
    lineHeight: 1.2 * share * size,
  });
  return (
    <View aria-hidden testID="circle-hub" className="absolute inset-0 items-center justify-center">
      <Text variant="title" allowFontScaling={false} style={type(0.1)}>
        {tonic}
      </Text>
      <Text variant="label" tone="faint" allowFontScaling={false} style={type(0.048)}>
        {mode}
      </Text>
    </View>
  );
}
