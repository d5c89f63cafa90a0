import type { Mode } from '@key-and-tempo/contract';

export const SEGMENT_DEGREES = 30;

/** Radii, as shares of the circle's own. */
const RINGS: Record<Mode, { inner: number; outer: number }> = {
  major: { inner: 0.7, outer: 0.99 },
  minor: { inner: 0.39, outer: 0.7 },
};

/** The drawings' radius, around the origin. */
const RADIUS = 100;
export const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`;

function point(radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** The outline of a ring's segment, `inset` drawing units clear of its neighbours. */
export function segmentPath(mode: Mode, position: number, inset: number): string {
  const outer = RADIUS * RINGS[mode].outer - inset;
  const inner = RADIUS * RINGS[mode].inner + inset;
  const corner = (radius: number, side: number): string => {
    const halfWidth = SEGMENT_DEGREES / 2 - (180 * inset) / (Math.PI * radius);
    return point(radius, position * SEGMENT_DEGREES + side * halfWidth);
  };
  return (
    `M${corner(outer, -1)}A${outer} ${outer} 0 0 1 ${corner(outer, 1)}` +
    `L${corner(inner, 1)}A${inner} ${inner} 0 0 0 ${corner(inner, -1)}z`
  );
}

/** A segment's middle, measured from the circle's top left corner, and its size there. */
export function segmentBox(
  mode: Mode,
  position: number,
  radius: number,
): Record<'x' | 'y' | 'width' | 'height', number> {
  const { inner, outer } = RINGS[mode];
  const distance = (radius * (inner + outer)) / 2;
  const step = Math.PI / 6;
  return {
    x: radius + distance * Math.sin(position * step),
    y: radius - distance * Math.cos(position * step),
    width: distance * step,
    height: radius * (outer - inner),
  };
}

/** The angle of a position that is the shortest turn from `degrees`. */
export function nearestAngle(position: number, degrees: number): number {
  const target = position * SEGMENT_DEGREES;
  return target + 360 * Math.round((degrees - target) / 360);
}
