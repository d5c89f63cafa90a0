import type { Chromagram } from './chromagram';
import { type Form, openingChroma } from './loops';

// A note says more or less about the key depending on its company: as a chord's root or an overtone,
// in a cadence or in passing. A small network hears each pitch class in its context and weighs it
// before the steps are summed. It hears only intervals, so it favours no tonic.

/** What the network hears of a step: the mean of a band over these steps around it. */
const CHANNELS = [
  { band: 'full', from: 0, to: 0 },
  { band: 'bass', from: 0, to: 0 },
  { band: 'full', from: -3, to: -1 },
  { band: 'full', from: 1, to: 3 },
] as const;

export const INPUT_COUNT = 12 * CHANNELS.length;

export interface Weighting {
  /** `INPUT_COUNT` weights for each hidden unit. */
  hidden: Float64Array;
  biases: Float64Array;
  output: Float64Array;
}

/** `INPUT_COUNT` values a step: each channel from C upwards, less its mean. */
export function buildContexts(chromagram: Chromagram): Float32Array {
  const stepCount = chromagram.full.length / 12;
  const contexts = new Float32Array(stepCount * INPUT_COUNT);
  CHANNELS.forEach(({ band, from, to }, channel) => {
    const levels = chromagram[band];
    for (let step = 0; step < stepCount; step++) {
      const start = step * INPUT_COUNT + 12 * channel;
      let sum = 0;
      for (let near = Math.max(0, step + from); near <= step + to && near < stepCount; near++) {
        for (let pitchClass = 0; pitchClass < 12; pitchClass++) {
          const level = levels[12 * near + pitchClass] / (to - from + 1);
          contexts[start + pitchClass] += level;
          sum += level;
        }
      }
      for (let at = start; at < start + 12; at++) contexts[at] -= sum / 12;
    }
  });
  return contexts;
}

/** Fills `inputs` with the context of the note at `at` in a band, as intervals above that note. */
export function readInputs(contexts: Float32Array, at: number, inputs: Float64Array): void {
  const pitchClass = at % 12;
  const start = (at - pitchClass) * CHANNELS.length;
  for (let channel = 0; channel < INPUT_COUNT; channel += 12) {
    for (let interval = 0, source = pitchClass; interval < 12; interval++) {
      inputs[channel + interval] = contexts[start + channel + source];
      source = source === 11 ? 0 : source + 1;
    }
  }
}

/** A weight from 0 to 2. The hidden units' outputs are left in `activations`. */
export function weighNote(
  { hidden, biases, output }: Weighting,
  inputs: Float64Array,
  activations: Float64Array,
): number {
  let logit = 0;
  for (let unit = 0; unit < biases.length; unit++) {
    let sum = biases[unit];
    // Four at a time, so that the additions need not wait for one another.
    for (let input = 0, at = unit * INPUT_COUNT; input < INPUT_COUNT; input += 4, at += 4) {
      sum +=
        hidden[at] * inputs[input] +
        hidden[at + 1] * inputs[input + 1] +
        (hidden[at + 2] * inputs[input + 2] + hidden[at + 3] * inputs[input + 3]);
    }
    activations[unit] = (sum + Math.abs(sum)) / 2;
    logit += activations[unit] * output[unit];
  }
  return 2 / (1 + Math.exp(-logit));
}

/** The recording's one chroma vector, with each note at the mean of the networks' weights. */
export function weighChroma(
  chromagram: Chromagram,
  form: Form,
  networks: Weighting[],
): Float64Array {
  const contexts = buildContexts(chromagram);
  const inputs = new Float64Array(INPUT_COUNT);
  const activations = new Float64Array(networks[0].biases.length);
  const chroma = openingChroma(chromagram, form);
  for (let at = 0; at < chromagram.full.length; at++) {
    readInputs(contexts, at, inputs);
    let weight = 0;
    for (const network of networks) weight += weighNote(network, inputs, activations);
    chroma[at % 12] += (chromagram.full[at] * weight) / networks.length;
  }
  return chroma;
}
