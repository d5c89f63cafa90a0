import type { Span } from './playbackState';

/** The stretch of the song that the seek bar shows, and the width that it has. */
export interface Ruler extends Span {
  width: number;
}

/** A handle's target lies outside the loop, and needs this much of the bar. */
const HANDLE_ROOM = 36;
const LEAST_LOOP_WIDTH = 28;

export function secPerPoint({ startSec, endSec, width }: Ruler): number {
  return (endSec - startSec || 1) / (width || 1);
}

export function xAt(ruler: Ruler, seconds: number): number {
  return (seconds - ruler.startSec) / secPerPoint(ruler);
}

export function secondsAt(ruler: Ruler, x: number): number {
  return ruler.startSec + x * secPerPoint(ruler);
}

/** Whether both of the loop's handles are in reach, and far enough apart. */
export function canHandle(ruler: Ruler, { startSec, endSec }: Span): boolean {
  const [left, right] = [xAt(ruler, startSec), xAt(ruler, endSec)];
  const margin = Math.min(left, ruler.width - right);
  return margin >= HANDLE_ROOM && right - left >= LEAST_LOOP_WIDTH;
}

/** The stretch that has the loop as its middle third. */
export function around({ startSec, endSec }: Span): Span {
  const length = endSec - startSec;
  return { startSec: startSec - length, endSec: endSec + length };
}
