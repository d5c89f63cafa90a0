import { clarityOf } from '../../../backend/dsp/key/clarity';
import type { Hearing } from '../../../backend/dsp/key/hearing';
import { createAdam } from '../adam';
import { isDrums, type Material } from './material';

const ROUNDS = 3000;
const LEARNING_RATE = 0.3;
/** The pieces are many and alike, and would otherwise outweigh the recordings. */
const PIECE_WEIGHT = 0.2;
/** To refuse music its key is worse than to give drums a doubtful one. */
const MUSIC_WEIGHT = 2;

/** Logistic regression of music against drums, speech and noise. */
export function fitClarity({
  clips,
  pieces,
  singleChords,
  speechAndNoise,
}: Material): Float64Array {
  const label = (hearings: Hearing[], isMusic: boolean, weight = 1) =>
    // A silent excerpt has no signs.
    hearings
      .filter(({ claritySigns }) => claritySigns.every(Number.isFinite))
      .map(({ claritySigns }) => ({
        signs: claritySigns,
        target: Number(isMusic),
        weight: isMusic ? MUSIC_WEIGHT * weight : weight,
      }));
  const examples = [
    ...clips.flatMap(({ clip, whole, room, firstTenSeconds, middleTenSeconds }) =>
      label([whole, room, firstTenSeconds, middleTenSeconds], !isDrums(clip)),
    ),
    ...label(pieces, true, PIECE_WEIGHT),
    ...label(singleChords, true),
    ...label(speechAndNoise, false),
  ];

  const weights = new Float64Array(examples[0].signs.length);
  const gradient = new Float64Array(weights.length);
  const step = createAdam(weights);
  for (let round = 0; round < ROUNDS; round++) {
    for (const { signs, target, weight } of examples) {
      const error = weight * (1 / (1 + Math.exp(-clarityOf(signs, weights))) - target);
      for (let index = 0; index < signs.length; index++) gradient[index] += error * signs[index];
    }
    step(gradient, LEARNING_RATE * (1 - round / ROUNDS));
  }
  return weights;
}
