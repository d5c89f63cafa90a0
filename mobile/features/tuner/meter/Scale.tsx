import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeScope';

import { IN_TUNE_CENTS } from '../reading';
import { BOX, degreesAt, MAX_CENTS, pointAt, RADIUS } from './geometry';

const TICK_CENTS = 2.5;
const TICKS = Array.from(
  { length: (2 * MAX_CENTS) / TICK_CENTS + 1 },
  (_, index) => index * TICK_CENTS - MAX_CENTS,
);
const LABELS = new Map([
  [-50, '−50'],
  [-25, '−25'],
  [0, '0'],
  [25, '+25'],
  [50, '+50'],
]);
// A browser would set SVG text in a serif.
const FONT = Platform.select({ web: 'system-ui, sans-serif' });

const BAND = { radius: RADIUS.outer - 12, width: 32 };
const bandStart = pointAt(-IN_TUNE_CENTS - TICK_CENTS / 2, BAND.radius);
const bandEnd = pointAt(IN_TUNE_CENTS + TICK_CENTS / 2, BAND.radius);
const BAND_PATH = `M ${bandStart.x} ${bandStart.y} A ${BAND.radius} ${BAND.radius} 0 0 1 ${bandEnd.x} ${bandEnd.y}`;

/** The still part of the gauge: ticks from −50 to +50 cents, green where a note is in tune. */
export function Scale(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
      <Path d={BAND_PATH} fill="none" stroke={colors['good-tint']} strokeWidth={BAND.width} />
      {TICKS.map((cents) => {
        const isMajor = LABELS.has(cents);
        const isInTune = Math.abs(cents) <= IN_TUNE_CENTS;
        const from = pointAt(cents, RADIUS.outer - (isMajor ? 0 : 5));
        const to = pointAt(cents, RADIUS.outer - (isMajor ? 24 : 19));
        return (
          <Line
            key={cents}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={isInTune ? colors.good : colors.faint}
            strokeOpacity={isMajor || isInTune ? 1 : 0.4}
            strokeWidth={2}
            strokeLinecap="round"
          />
        );
      })}
      {[...LABELS].map(([cents, label]) => {
        const { x, y } = pointAt(cents, RADIUS.labels);
        return (
          <SvgText
            key={cents}
            transform={`translate(${x} ${y}) rotate(${degreesAt(cents)})`}
            textAnchor="middle"
            fontFamily={FONT}
            fontSize={12}
            fontWeight="600"
            fill={colors.faint}
          >
            {label}
          </SvgText>
        );
      })}
    </Svg>
  );
}
