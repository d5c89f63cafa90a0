import type { Key } from '@key-and-tempo/contract';

import type { Hearing } from '../../../backend/dsp/key/hearing';
import { buildContexts, INPUT_COUNT } from '../../../backend/dsp/key/weighting';
import { createAdam } from '../adam';
import { type Chance, createChance } from '../chance';
import { createBackpropagation, type Example, type Parameters } from './gradient';
import type { HeardClip, Material } from './material';

const HIDDEN_UNITS = 8;
const BATCHES = 400;
const BATCH = { clips: 32, pieces: 14 };
const LEARNING_RATE = 0.05;
const WEIGHT_DECAY = 0.05;
const RENDERED_WEIGHT = 0.5;
const REMIX_SHARE = 0.25;
const ROOM_SHARE = 0.3;
/** 30 s. */
const CROP_STEPS = 40;
/** Each crop's inputs are offset at random by up to this, or the network learns songs by heart. */
const INPUT_JITTER = 0.17;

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
    major: new Float64Array(12),
    minor: new Float64Array(12),
    sharpness: new Float64Array(1),
  };
}

function cropExample(hearing: Hearing, key: Key, fromStart: boolean, chance: Chance): Example {
  const { full, bass } = hearing.chromagram;
  const steps = Math.min(full.length / 12, CROP_STEPS);
  const start = fromStart ? 0 : 12 * chance.below(full.length / 12 - steps + 1);
  const end = start + 12 * steps;
  const chromagram = { full: full.subarray(start, end), bass: bass.subarray(start, end) };
  const contexts = buildContexts(chromagram);
  for (let input = 0; input < INPUT_COUNT; input++) {
    const offset = chance.between(-INPUT_JITTER, INPUT_JITTER);
    for (let at = input; at < contexts.length; at += INPUT_COUNT) contexts[at] += offset;
  }
  return { key, chromagram, contexts };
}

function drawClip(clips: HeardClip[], chance: Chance): Example {
  for (;;) {
    const { clip, whole, room, remixes } = chance.pick(clips);
    if (!clip.key || (clip.kind === 'rendered' && !chance.happens(RENDERED_WEIGHT))) continue;
    const remix = chance.pick(remixes);
    if (chance.happens(REMIX_SHARE)) return cropExample(remix, remix.key, false, chance);
    return cropExample(chance.happens(ROOM_SHARE) ? room : whole, clip.key, false, chance);
  }
}

/** Fits the note weighting and the two profiles together. */
export function fitWeighting({ clips, pieces }: Material, seed: number): Parameters {
  const chance = createChance(seed);
  const model = createParameters();
  model.hidden.set(model.hidden.map(() => chance.between(-0.08, 0.08)));
  model.output.set(model.output.map((_, unit) => (unit % 2 ? 0.1 : -0.1)));
  model.major.set(FIRST_PROFILES.major);
  model.minor.set(FIRST_PROFILES.minor);
  model.sharpness[0] = Math.log(10);

  const gradient = createParameters();
  const addGradient = createBackpropagation(model, gradient, CROP_STEPS);
  const optimisers = (Object.keys(model) as (keyof Parameters)[]).map((name) => {
    const weightDecay = name === 'hidden' || name === 'output' ? WEIGHT_DECAY : 0;
    return { name, step: createAdam(model[name], { weightDecay }) };
  });
  for (let batch = 0; batch < BATCHES; batch++) {
    for (let count = 0; count < BATCH.clips; count++) addGradient(drawClip(clips, chance));
    for (let count = 0; count < BATCH.pieces; count++) {
      const piece = chance.pick(pieces);
      addGradient(cropExample(piece, piece.key, piece.isLoop, chance));
    }
    const learningRate = LEARNING_RATE * (1 - batch / BATCHES);
    for (const { name, step } of optimisers) step(gradient[name], learningRate);
  }
  return model;
}
