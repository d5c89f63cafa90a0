/** The gauge's drawing box. The pivot lies below it, which leaves the middle free for the note. */
export const BOX = { width: 320, height: 116 };
export const PIVOT = { x: BOX.width / 2, y: 232 };
export const RADIUS = { labels: 219, outer: 208 };
export const MAX_CENTS = 50;
const MAX_DEGREES = 42;

/** Clockwise from upright, pinned at the ends of the scale. */
export function degreesAt(cents: number): number {
  return Math.max(-1, Math.min(1, cents / MAX_CENTS)) * MAX_DEGREES;
}

export function pointAt(cents: number, radius: number): { x: number; y: number } {
  const radians = (degreesAt(cents) * Math.PI) / 180;
  return { x: PIVOT.x + radius * Math.sin(radians), y: PIVOT.y - radius * Math.cos(radians) };
}
