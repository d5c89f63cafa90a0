import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Chord } from '@/features/theory/chords';
import { DIAGRAM_FRETS, guitarShape, spokenShape } from '@/features/theory/guitar';
import { useTheme } from '@/theme/ThemeScope';

import { Deferred } from '../Deferred';
import { DiagramLabel } from './DiagramLabel';
import { hueOf } from './roleLook';

const WIDTH = 132;
const HEIGHT = 132;
const NUT_Y = 20;
const FRET_HEIGHT = 27;
const MARK_Y = 8;
const FINGER_WIDTH = 17;

const stringX = (string: number): number => 22 + 20 * string;
const wireY = (wire: number): number => NUT_Y + FRET_HEIGHT * wire;
const across = (wire: number): string => `M${stringX(0)} ${wireY(wire)}H${stringX(5)}`;
const along = (string: number): string => `M${stringX(string)} ${NUT_Y}V${wireY(DIAGRAM_FRETS)}`;

const NECK = [0, 1, 2, 3, 4].map(across).join('') + [0, 1, 2, 3, 4, 5].map(along).join('');

/** A cross over a muted string and a ring over an open one. */
function stringMark(fret: number | null, string: number): string {
  const left = stringX(string) - 4;
  if (fret === null) return `M${left} ${MARK_Y - 4}l8 8m0 -8l-8 8`;
  return fret === 0 ? `M${left} ${MARK_Y}a4 4 0 0 0 8 0a4 4 0 0 0 -8 0` : '';
}

interface GuitarDiagramProps {
  chord: Chord;
  /** The fingers' colour, where it is not that of the chord's function. */
  color?: string;
  /** The strong colour under the diagram, which is then drawn in the card's. */
  litBy?: string;
}

export function GuitarDiagram({ chord, color, litBy }: GuitarDiagramProps): ReactElement {
  const { colors } = useTheme();
  const pen = (usual: string): string => (litBy ? colors.card : usual);
  const shape = guitarShape(chord);
  const { frets, presses, firstFret } = shape;
  const fretY = (fret: number): number => wireY(fret - firstFret + 0.5);
  // A round-ended line is a barre, or a dot when it has next to no length.
  const fingers = presses.map(
    ({ fret, firstString, lastString }) =>
      `M${stringX(firstString)} ${fretY(fret)}H${stringX(lastString) + 0.01}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={spokenShape(shape)}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Deferred>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} fill="none">
          <Path d={NECK} stroke={pen(colors.faint)} />
          <Path
            d={frets.map(stringMark).join('')}
            stroke={pen(colors.secondary)}
            strokeWidth={1.5}
          />
          {firstFret === 1 ? (
            <Path d={across(0)} stroke={pen(colors.ink)} strokeWidth={4} strokeLinecap="round" />
          ) : (
            <DiagramLabel
              x={5}
              y={fretY(firstFret)}
              size={13}
              color={pen(colors.ink)}
              text={firstFret}
            />
          )}
          <Path
            d={fingers.join('')}
            stroke={pen(color ?? colors[hueOf(chord)])}
            strokeWidth={FINGER_WIDTH}
            strokeLinecap="round"
          />
          {presses.map(({ finger, fret, firstString }) => (
            <DiagramLabel
              key={finger}
              x={stringX(firstString)}
              y={fretY(fret)}
              size={11}
              color={litBy ?? colors.card}
              text={finger}
            />
          ))}
        </Svg>
      </Deferred>
    </View>
  );
}
