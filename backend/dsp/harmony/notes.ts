import type { Findings } from '@key-and-tempo/contract';

import { foldOctaves, type NoteRange } from '../frontEnd/chroma';
import { roundTo } from '../numbers';

/** From E2 to B6. Below are kick drums, and above mostly overtones. */
const RANGE: NoteRange = [16, 72];
const COUNT = 5;

/** The strongest pitch classes as they sound, each frame counting by its `frameWeights`. */
export function rankNotes(
  pitches: Float32Array,
  frameWeights: Float32Array,
): Findings['dominantNotes'] {
  const chroma = foldOctaves(pitches, RANGE);
  const energies = new Array<number>(12).fill(0);
  frameWeights.forEach((weight, frame) => {
    const row = chroma.subarray(12 * frame, 12 * frame + 12);
    const strongest = Math.max(1e-6, ...row);
    row.forEach((level, pitchClass) => (energies[pitchClass] += weight * (level / strongest) ** 4));
  });
  const strongest = Math.max(Number.MIN_VALUE, ...energies);
  return energies
    .map((energy, pitchClass) => ({ pitchClass, weight: roundTo(energy / strongest, 3) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, COUNT);
}
