import { bpmSchema } from '@key-and-tempo/contract';

/** In pairs that undo each other. */
export const SCALINGS = [
  [
    { label: '÷2', spoken: 'Halve the tempo', factor: 1 / 2 },
    { label: '×2', spoken: 'Double the tempo', factor: 2 },
  ],
  [
    { label: '×2/3', spoken: 'Two thirds of the tempo', factor: 2 / 3 },
    { label: '×3/2', spoken: 'One and a half times the tempo', factor: 3 / 2 },
  ],
];

/** A longer pause than this starts a new count. */
const LONGEST_BEAT_MS = 3000;
const TAPS_KEPT = 16;

/** Reads a typed tempo to one decimal. Many keypads give a comma for the point. */
export function parseBpm(text: string): ReturnType<typeof bpmSchema.safeParse> {
  return bpmSchema.safeParse(Math.round(10 * Number(text.replace(',', '.'))) / 10);
}

/** A stored 44.5 is exactly half of a detected 88.9, so that doubling it gives 88.9 again. */
export function unroundedBpm(bpm: number | null, detectedBpm: number | null): number | null {
  const scalings = SCALINGS.flat().map(({ factor }) => (detectedBpm ?? 0) * factor);
  return scalings.find((scaled) => Number(scaled.toFixed(1)) === bpm) ?? bpm;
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
