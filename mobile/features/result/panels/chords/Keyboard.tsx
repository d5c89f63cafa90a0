import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Chord } from '@/features/theory/chords';
import { spoken } from '@/features/theory/keys';
import { PALETTES } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeScope';

import { Deferred } from '../Deferred';
import { DiagramLabel } from './DiagramLabel';
import { keyboardLayout, type PianoKey, WHITE_KEYS } from './keyboardLayout';
import { hueOf } from './roleLook';

const WHITE = { width: 22, height: 104 };
const BLACK = { width: 16, height: 62 };
const WIDTH = WHITE_KEYS * WHITE.width + 2;
const HEIGHT = WHITE.height + 2;

// A piano is black and white in either theme.
const { light } = PALETTES;

const sizeOf = (key: PianoKey): typeof WHITE => (key.isBlack ? BLACK : WHITE);
const middleOf = (key: PianoKey): number => 1 + key.centre * WHITE.width;

function outline(key: PianoKey): string {
  const { width, height } = sizeOf(key);
  return `M${middleOf(key) - width / 2} 1v${height - 3}q0 3 3 3h${width - 6}q3 0 3 -3V1z`;
}

export function Keyboard({ chord }: { chord: Chord }): ReactElement {
  const keys = keyboardLayout(chord);
  const held = keys.filter(({ chordNote }) => chordNote >= 0);
  const { colors } = useTheme();
  const hue = colors[hueOf(chord)];
  const paint = (among: PianoKey[], black: boolean, fill: string): ReactElement | null => {
    const outlines = among.filter(({ isBlack }) => isBlack === black).map(outline);
    if (outlines.length === 0) return null;
    return <Path d={outlines.join('')} fill={fill} stroke={black ? light.ink : light.faint} />;
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Keyboard: ${spoken(chord.notes.join(', '))}`}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Deferred>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {paint(keys, false, light.card)}
          {paint(held, false, hue)}
          {paint(keys, true, light.ink)}
          {paint(held, true, hue)}
          {held.map((key) => (
            <DiagramLabel
              key={key.chordNote}
              x={middleOf(key)}
              y={sizeOf(key).height - 11}
              size={key.isBlack ? 10 : 13}
              color={colors.card}
              text={chord.notes[key.chordNote]}
            />
          ))}
        </Svg>
      </Deferred>
    </View>
  );
}
