import { SUMMARY_FEATURES, tempoFeatures } from '../../../backend/dsp/tempo/candidates';
import {
  NO_BEAT_SCORE,
  score,
  type Scorer,
  type StoredScorer,
} from '../../../backend/dsp/tempo/scorer';
import { tempoAcc1 } from '../../../bench/scores';
import { createAdam } from '../adam';
import { type Chance, createChance } from '../chance';
import type { Example } from './examples';
import { measureScaling, type Scaling, storeScorer } from './scaling';

const UNITS = 32;
const EPOCHS = 14;
const BATCH_SIZE = 32;
const LEARNING_RATE = 0.003;
const WEIGHT_DECAY = 0.15;
/** The share of the channels' features hidden in each step, so that none is relied on. */
const DROPOUT = 0.5;
/** The measured features hardly change with speed, so shifting the tempo alone stretches time. */
const STRETCH_OCTAVES = 0.12;
/** Candidates that the loss hardly moves are skipped, which halves the time. */
const NEGLIGIBLE_ERROR = 0.002;
const WEIGHTS: Record<Example['version'], number> = {
  clip: 1.5,
  room: 1.5,
  excerpt: 1,
  altered: 1,
  synthetic: 0.7,
  beatless: 1,
};

/** Each candidate's features as one step of training sees them: scaled, stretched and thinned. */
function perturbed(
  { candidates }: Example,
  { means, scales }: Scaling,
  chance: Chance,
): Float32Array[] {
  const stretch = 2 ** chance.between(-STRETCH_OCTAVES, STRETCH_OCTAVES);
  const tempoStart = means.length - tempoFeatures(120).length;
  const gains = scales.slice();
  for (let index = 0; index < gains.length - SUMMARY_FEATURES; index++)
    gains[index] *= chance.happens(DROPOUT) ? 0 : 1 / (1 - DROPOUT);
  return candidates.map(({ bpm, features }) => {
    const inputs = features.slice();
    inputs.set(tempoFeatures(bpm * stretch), tempoStart);
    for (let index = 0; index < inputs.length; index++)
      inputs[index] = (inputs[index] - means[index]) * gains[index];
    return inputs;
  });
}

/** Which of the candidates, followed by "no steady beat", are right answers. */
function rightAnswers({ bpm, candidates }: Example): number[] {
  return [
    ...candidates.map((candidate) => (bpm === null ? 0 : tempoAcc1(bpm, candidate.bpm))),
    Number(bpm === null),
  ];
}

function normalised(values: number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  return values.map((value) => value / total);
}

/** Adds the gradient of the softmax loss: minus the log of the right answers' joint probability. */
function addGradient(
  gradient: Float32Array,
  scorer: Scorer,
  example: Example,
  inputs: Float32Array[],
): void {
  const activations = inputs.map(() => new Float32Array(UNITS));
  const scores = [
    ...inputs.map((features, index) => score(scorer, features, activations[index])),
    NO_BEAT_SCORE,
  ];
  const best = Math.max(...scores);
  const predicted = normalised(scores.map((value) => Math.exp(value - best)));
  const wanted = normalised(
    rightAnswers(example).map((isRight, index) => isRight * (predicted[index] + 1e-12)),
  );

  inputs.forEach((features, candidate) => {
    const error = WEIGHTS[example.version] * (predicted[candidate] - wanted[candidate]);
    if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
    const count = features.length;
    for (let unit = 0; unit < UNITS; unit++) {
      if (activations[candidate][unit] === 0) continue;
      const row = unit * (count + 2);
      const unitError = error * scorer.weights[row + count + 1];
      for (let index = 0; index < count; index++)
        gradient[row + index] += unitError * features[index];
      gradient[row + count] += unitError;
      gradient[row + count + 1] += error * activations[candidate][unit];
    }
  });
}

function shuffled<Item>(items: Item[], chance: Chance): Item[] {
  return items
    .map((item) => ({ item, order: chance.between(0, 1) }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}

export function trainScorer(allExamples: Example[]): StoredScorer {
  const chance = createChance(1);
  const examples = allExamples.filter((example) => rightAnswers(example).includes(1));
  const scaling = measureScaling(examples);
  const rowLength = scaling.means.length + 2;
  const weights = Float32Array.from({ length: UNITS * rowLength }, (_, index) => {
    const isOutputWeight = index % rowLength === rowLength - 1;
    return chance.between(-1, 1) * Math.sqrt(3 / (isOutputWeight ? UNITS : rowLength));
  });
  const scorer = { weights, units: UNITS };
  const gradient = new Float32Array(weights.length);
  const step = createAdam(weights, { weightDecay: WEIGHT_DECAY });

  const schedule = Array.from({ length: EPOCHS }, () => shuffled(examples, chance)).flat();
  schedule.forEach((example, seen) => {
    addGradient(gradient, scorer, example, perturbed(example, scaling, chance));
    if ((seen + 1) % BATCH_SIZE === 0) step(gradient, LEARNING_RATE * (1 - seen / schedule.length));
  });
  return storeScorer(scorer, scaling);
}
