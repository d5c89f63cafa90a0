import { CHORD_QUALITIES, type ChordSpan } from '@key-and-tempo/contract';

import { indexOfMax } from '../numbers';
import { CHORD_CLASSES, NO_CHORD, TRIAD_OF_QUALITY } from './classes';
import { bestRuns, type Slot, sumOver } from './slots';

// Changes are found between triads, so that a seventh that comes and goes does not split a chord.
const TRIADS = [...new Set(TRIAD_OF_QUALITY)];
const NO_TRIAD = 12 * TRIADS.length;
const TRIAD_CLASSES = NO_TRIAD + 1;
const TRIAD_OF_CLASS = Uint8Array.from({ length: CHORD_CLASSES }, (_, chord) =>
  chord === NO_CHORD
    ? NO_TRIAD
    : 12 * TRIADS.indexOf(TRIAD_OF_QUALITY[Math.floor(chord / 12)]) + (chord % 12),
);

/** In seconds times log odds. */
const CHANGE_COSTS = { bar: 0.2, beat: 0.5, offbeat: 1, free: 0.6 };
/** Caps what one wrong frame can cost. */
const LEAST_CHANCE = 0.01;

/** For each frame, the chance of each triad and of none. */
export function toTriads(chords: Float32Array): Float32Array {
  const triads = new Float32Array((chords.length / CHORD_CLASSES) * TRIAD_CLASSES);
  for (let at = 0, row = 0; at < chords.length; row += TRIAD_CLASSES) {
    for (let chord = 0; chord < CHORD_CLASSES; chord++)
      triads[row + TRIAD_OF_CLASS[chord]] += chords[at++];
  }
  return triads;
}

/** For each beat, from 0 to 1: how unlike the chord before it is to the one after. */
export function measureChordChanges(triads: Float32Array, beatSecs: number[]): number[] {
  const edges = [beatSecs[0], ...beatSecs, beatSecs[beatSecs.length - 1]];
  const chances = edges.slice(1).map((endSec, index) => {
    const length = endSec - edges[index];
    return length > 0
      ? sumOver(triads, TRIAD_CLASSES, { startSec: edges[index], endSec }).map(
          (sum) => sum / length,
        )
      : null;
  });
  return beatSecs.map((_, beat) => {
    const [before, after] = [chances[beat], chances[beat + 1]];
    return before && after
      ? before.reduce((sum, chance, triad) => sum + Math.abs(chance - after[triad]) / 2, 0)
      : 0;
  });
}

export function nameChords(chords: Float32Array, triads: Float32Array, slots: Slot[]): ChordSpan[] {
  const scores = triads.map((chance) => Math.log(LEAST_CHANCE + chance));
  return bestRuns(slots, scores, TRIAD_CLASSES, CHANGE_COSTS).map(({ column, ...span }) => {
    if (column === NO_TRIAD) return { ...span, root: null, quality: null };
    const sums = sumOver(chords, CHORD_CLASSES, span);
    const chord = indexOfMax(
      sums.map((sum, other) => (TRIAD_OF_CLASS[other] === column ? sum : -1)),
    );
    return { ...span, root: chord % 12, quality: CHORD_QUALITIES[Math.floor(chord / 12)] };
  });
}
