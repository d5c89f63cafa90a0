import type { Beat } from '@key-and-tempo/contract';

import { FRAMES_PER_SEC } from '../frontEnd/grid';
import { indexOfMax, roundTo } from '../numbers';

export interface Span {
  startSec: number;
  endSec: number;
}

/** A stretch in which neither chord nor key may change. */
export interface Slot extends Span {
  /** What the slot starts on. It is free where there is no beat. */
  place: 'bar' | 'beat' | 'offbeat' | 'free';
}

/** Beats further apart than this have a pause between them. */
const LONGEST_BEAT_SEC = 2;
const FRAME_SEC = 1 / FRAMES_PER_SEC;

/** Covers the audio with half beats, and with frames where there are no beats. */
export function cutIntoSlots(beats: Beat[], seconds: number): Slot[] {
  const starts: Omit<Slot, 'endSec'>[] = [];
  function addFree(from: number, to: number): void {
    for (let sec = from; sec < to - FRAME_SEC / 2; sec += FRAME_SEC)
      starts.push({ startSec: sec, place: 'free' });
  }
  addFree(0, beats[0]?.sec ?? seconds);
  beats.forEach(({ sec, inBar }, index) => {
    if (sec > seconds - FRAME_SEC) return;
    const next = beats[index + 1]?.sec ?? seconds;
    starts.push({ startSec: sec, place: inBar === 1 ? 'bar' : 'beat' });
    if (next - sec > LONGEST_BEAT_SEC) addFree(sec + FRAME_SEC, next);
    else starts.push({ startSec: (sec + next) / 2, place: 'offbeat' });
  });
  return starts.map(({ startSec, place }, index) => ({
    startSec: index === 0 ? 0 : roundTo(startSec, 3),
    endSec: roundTo(starts[index + 1]?.startSec ?? seconds, 3),
    place,
  }));
}

/** Adds up the rows of the frames in `span`, each by the seconds that it shares with it. */
export function sumOver(
  rows: Float32Array,
  width: number,
  { startSec, endSec }: Span,
): Float32Array {
  const sums = new Float32Array(width);
  const [from, to] = [startSec * FRAMES_PER_SEC + 0.5, endSec * FRAMES_PER_SEC + 0.5];
  for (let frame = Math.floor(from); frame < Math.min(to, rows.length / width); frame++) {
    const share = FRAME_SEC * (Math.min(to, frame + 1) - Math.max(from, frame));
    for (let column = 0; column < width; column++)
      sums[column] += share * rows[frame * width + column];
  }
  return sums;
}

/**
 * Viterbi over the slots: the runs of one column of `scores` that gain most, less `changeCosts`
 * for each change.
 */
export function bestRuns(
  slots: Slot[],
  scores: Float32Array,
  width: number,
  changeCosts: Record<Slot['place'], number>,
): (Span & { column: number })[] {
  const totals = new Float64Array(width);
  const runStarts = new Int32Array(width);
  // For each slot, the best path that ends there: its column, and the slot where its last run began.
  const endings = slots.map((slot, index) => {
    const afterChange = totals[indexOfMax(totals)] - changeCosts[slot.place];
    const gains = sumOver(scores, width, slot);
    for (let column = 0; column < width; column++) {
      if (afterChange > totals[column]) {
        totals[column] = afterChange;
        runStarts[column] = index;
      }
      totals[column] += gains[column];
    }
    const column = indexOfMax(totals);
    return { column, first: runStarts[column] };
  });
  const runs = [];
  for (let last = slots.length - 1; last >= 0; last = endings[last].first - 1) {
    const { column, first } = endings[last];
    runs.push({ startSec: slots[first].startSec, endSec: slots[last].endSec, column });
  }
  return runs.reverse();
}
