import { bpmSchema } from '@key-and-tempo/contract';

/** A longer pause than this starts a new count. */
const LONGEST_BEAT_MS = 3000;
const TAPS_KEPT = 16;

/** Reads a typed tempo to one decimal. Many keypads give a comma for the point. */
export function parseBpm(text: string): ReturnType<typeof bpmSchema.safeParse> {
  return bpmSchema.safeParse(Math.round(10 * Number(text.replace(',', '.'))) / 10);
}

export function addTap(taps: number[], timeMs: number): number[] {
  const continues = timeMs - (taps.at(-1) ?? -Infinity) <= LONGEST_BEAT_MS;
  return continues ? [...taps, timeMs].slice(-TAPS_KEPT) : [timeMs];
}

/** The least-squares line through the taps, which one early or late tap barely moves. */
export function tappedBpm(taps: number[]): number | null {
  if (taps.length < 3) return null;
  const middle = (taps.length - 1) / 2;
  let covariance = 0;
  let variance = 0;
  taps.forEach((timeMs, beat) => {
    covariance += (beat - middle) * (timeMs - taps[0]);
    variance += (beat - middle) ** 2;
  });
  return covariance > 0 ? (60_000 * variance) / covariance : null;
}
