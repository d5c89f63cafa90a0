import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

interface DiagramLabelProps {
  x: number;
  y: number;
  size: number;
  color: string;
  text: string | number;
}

// A browser would otherwise set SVG text in a serif.
const FONT_FAMILY = Platform.select({ web: 'Roboto, Helvetica, Arial, sans-serif' });

/** Text centred on a point of a drawing. */
export function DiagramLabel({ x, y, size, color, text }: DiagramLabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + 0.36 * size}
      fill={color}
      fontFamily={FONT_FAMILY}
      fontSize={size}
      fontWeight="700"
      textAnchor="middle"
    >
      {String(text)}
    </SvgText>
  );
}
