import type { Beat } from '@key-and-tempo/contract';

import { indexOfMax, roundTo } from '../numbers';
import type { TrackedBeat } from './beats';

/** The beats in a bar, and what each beat costs for the meter being rare. */
const METERS = [
  { length: 4, cost: 0 },
  { length: 3, cost: 0.02 },
  { length: 5, cost: 0.15 },
  { length: 7, cost: 0.15 },
];
/** In log odds. */
const SHORT_BAR_COST = 11;
const CHORD_CHANGE_GAIN = 2.5;

/** Viterbi over the places in a bar. At a cost, a bar may end early. */
function countIn(length: number, evidence: number[]): { score: number; places: number[] } {
  let scores = new Array<number>(length).fill(0);
  const beforeDownbeat = evidence.map((gain) => {
    const endings = scores.map(
      (score, place) => score - (place === length - 1 ? 0 : SHORT_BAR_COST),
    );
    const last = indexOfMax(endings);
    scores = [endings[last] + gain, ...scores.slice(0, -1)];
    return last;
  });
  const places = new Array<number>(evidence.length);
  for (let beat = evidence.length - 1, place = indexOfMax(scores); beat >= 0; beat--) {
    places[beat] = place;
    place = place === 0 ? beforeDownbeat[beat] : place - 1;
  }
  return { score: Math.max(...scores), places };
}

/** `chordChanges` has the chance that the chord changes on each beat, as it mostly does on a bar line. */
export function countBars(beats: TrackedBeat[], chordChanges: number[]): Beat[] {
  const evidence = beats.map(({ strength, downbeatStrength }, index) => {
    const chance = Math.min(0.98, (downbeatStrength + 0.01) / (strength + 0.04));
    return Math.log(chance / (1 - chance)) + CHORD_CHANGE_GAIN * chordChanges[index];
  });
  const counts = METERS.map(({ length }) => countIn(length, evidence));
  const { places } =
    counts[indexOfMax(counts.map(({ score }, index) => score - METERS[index].cost * beats.length))];
  return beats.map(({ sec }, index) => ({ sec: roundTo(sec, 3), inBar: places[index] + 1 }));
}
