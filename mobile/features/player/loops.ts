import { formatDuration } from '@/features/core/format';

import { clamp, isWithin, MIN_LOOP_SEC, type Span } from './playbackState';

/** A bar of the chart. A pickup is number 0, and free time has no number. */
export interface NumberedBar extends Span {
  number: number | null;
}

const FIRST_LOOP_SEC = 8;

/** The loop that the handles start from. */
export function loopFrom(positionSec: number, durationSec: number): Span {
  const startSec = clamp(positionSec, 0, Math.max(durationSec - FIRST_LOOP_SEC, 0));
  return { startSec, endSec: Math.min(startSec + FIRST_LOOP_SEC, durationSec) };
}

export function moveEdge(loop: Span, edge: keyof Span, bySec: number, durationSec: number): Span {
  const [least, most] =
    edge === 'startSec'
      ? [0, loop.endSec - MIN_LOOP_SEC]
      : [loop.startSec + MIN_LOOP_SEC, durationSec];
  return { ...loop, [edge]: clamp(loop[edge] + bySec, least, most) };
}

/** "1:07.4" */
export function preciseTime(seconds: number): string {
  const tenths = Math.round(10 * seconds);
  return `${formatDuration(tenths / 10)}.${tenths % 10}`;
}

/** "Bars 5–8", or the loop's times where it does not run from one numbered bar to another. */
export function describeLoop(loop: Span, bars: readonly NumberedBar[]): string {
  const inside = bars.filter((bar) => isWithin(loop, (bar.startSec + bar.endSec) / 2));
  const [first, last] = [inside[0]?.number, inside.at(-1)?.number];
  if (!first || !last) return `${preciseTime(loop.startSec)}–${preciseTime(loop.endSec)}`;
  return first === last ? `Bar ${first}` : `Bars ${first}–${last}`;
}
