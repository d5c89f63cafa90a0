import { MODES } from '../../../backend/dsp/key/correlation';
import { FORMS } from '../../../backend/dsp/key/loops';
import { INPUT_COUNT } from '../../../backend/dsp/key/weighting';
import { createAdam } from '../adam';
import { createChance } from '../chance';
import { CROP_STEPS, drawClip, drawPiece } from './examples';
import { createBackpropagation, type Parameters } from './gradient';
import type { Material } from './material';

const HIDDEN_UNITS = 8;
const BATCHES = 300;
const BATCH = { clips: 32, pieces: 20 };
const LEARNING_RATE = 0.05;
const WEIGHT_DECAY = 0.05;

// prettier-ignore
const FIRST_PROFILES = {
  major: [1, 0, 0.45, 0, 0.65, 0.4, 0, 0.85, 0, 0.4, 0, 0.35],
  minor: [1, 0, 0.4, 0.65, 0, 0.4, 0, 0.85, 0.35, 0, 0.3, 0.2],
};

function createParameters(): Parameters {
  return {
    hidden: new Float64Array(HIDDEN_UNITS * INPUT_COUNT),
    output: new Float64Array(HIDDEN_UNITS),
    biases: new Float64Array(HIDDEN_UNITS),
    song: { major: new Float64Array(12), minor: new Float64Array(12) },
    loop: { major: new Float64Array(12), minor: new Float64Array(12) },
    sharpness: new Float64Array(1),
  };
}

const undecayed = (parameters: Parameters): Float64Array[] => [
  parameters.biases,
  parameters.sharpness,
  ...FORMS.flatMap((form) => MODES.map((mode) => parameters[form][mode])),
];

/** Fits the note weighting and the profiles together. */
export function fitWeighting({ clips, pieces }: Material, seed: number): Parameters {
  const chance = createChance(seed);
  const model = createParameters();
  model.hidden.set(model.hidden.map(() => chance.between(-0.08, 0.08)));
  model.output.set(model.output.map((_, unit) => (unit % 2 ? 0.1 : -0.1)));
  for (const form of FORMS) for (const mode of MODES) model[form][mode].set(FIRST_PROFILES[mode]);
  model.sharpness[0] = Math.log(10);

  const gradient = createParameters();
  const addGradient = createBackpropagation(model, gradient, CROP_STEPS);
  const decayed = [model.hidden, model.output];
  const steps = [
    ...decayed.map((values) => createAdam(values, { weightDecay: WEIGHT_DECAY })),
    ...undecayed(model).map((values) => createAdam(values)),
  ];
  const slopes = [gradient.hidden, gradient.output, ...undecayed(gradient)];
  for (let batch = 0; batch < BATCHES; batch++) {
    for (let count = 0; count < BATCH.clips; count++) addGradient(drawClip(clips, chance));
    for (let count = 0; count < BATCH.pieces; count++) addGradient(drawPiece(pieces, chance));
    const learningRate = LEARNING_RATE * (1 - batch / BATCHES);
    steps.forEach((step, index) => step(slopes[index], learningRate));
  }
  return model;
}
