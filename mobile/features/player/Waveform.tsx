import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Ruler, secondsAt, xAt } from './ruler';

const WAVEFORM_HEIGHT = 28;
const STROKE = 2;
const PITCH = 3.5;
const PLAIN_STROKE = 6;

interface WaveformProps extends Ruler {
  /** Without any, it is a plain track. */
  levels: readonly number[] | undefined;
  durationSec: number;
  color: string;
}

export const Waveform = memo(function Waveform(props: WaveformProps): ReactElement {
  const { levels, durationSec, color, ...ruler } = props;
  return (
    <Svg width={ruler.width} height={WAVEFORM_HEIGHT}>
      <Path
        d={levels?.length ? strokes(levels, durationSec, ruler) : plainTrack(durationSec, ruler)}
        stroke={color}
        strokeWidth={levels?.length ? STROKE : PLAIN_STROKE}
        strokeLinecap="round"
      />
    </Svg>
  );
});

function plainTrack(durationSec: number, ruler: Ruler): string {
  const left = Math.max(xAt(ruler, 0), 0) + PLAIN_STROKE / 2;
  const right = Math.min(xAt(ruler, durationSec), ruler.width) - PLAIN_STROKE / 2;
  return `M${left} ${WAVEFORM_HEIGHT / 2}H${right}`;
}

/** One upright stroke for each step of the width, by the mean level under it. */
function strokes(levels: readonly number[], durationSec: number, ruler: Ruler): string {
  const indexAt = (x: number): number =>
    Math.floor((levels.length * secondsAt(ruler, x)) / (durationSec || 1));
  const columns: { x: number; level: number }[] = [];
  for (let x = 0; x + STROKE <= ruler.width; x += PITCH) {
    const first = indexAt(x);
    if (first < 0 || first >= levels.length) continue;
    const under = levels.slice(first, Math.max(indexAt(x + PITCH), first + 1));
    columns.push({ x, level: under.reduce((sum, each) => sum + each) / under.length });
  }
  const loudest = Math.max(...columns.map(({ level }) => level)) || 1;
  return columns
    .map(({ x, level }) => {
      const height = Math.max((level / loudest) * (WAVEFORM_HEIGHT - STROKE), 0.1);
      return `M${x + STROKE / 2} ${((WAVEFORM_HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
    })
    .join('');
}
