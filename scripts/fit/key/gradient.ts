import {
  correlateWithKeys,
  KEYS,
  MODES,
  type Profiles,
  standardise,
} from '../../../backend/dsp/key/correlation';
import { type Form, openingChroma } from '../../../backend/dsp/key/loops';
import {
  INPUT_COUNT,
  readInputs,
  weighNote,
  type Weighting,
} from '../../../backend/dsp/key/weighting';
import type { Example } from './examples';

export interface Parameters extends Weighting, Record<Form, Profiles> {
  /** The log of the factor that turns correlations into logits. */
  sharpness: Float64Array;
}

/** Added to the label's probability, so that a wrong label cannot pull the fit far. */
const LABEL_DOUBT = 0.01;

/** Carries a gradient back through `standardise`. */
function throughStandardise(values: Float64Array, unitSlopes: Float64Array): Float64Array {
  const { unit, length } = standardise(values);
  const mean = unitSlopes.reduce((sum, slope) => sum + slope) / unit.length;
  const along = unitSlopes.reduce((sum, slope, index) => sum + slope * unit[index], 0);
  return unitSlopes.map((slope, index) => (slope - mean - along * unit[index]) / length);
}

/** Adds the profiles' gradient of the softmax loss over the 24 keys, and returns the chroma's. */
function throughProfiles(
  chroma: Float64Array,
  { key, form }: Example,
  model: Parameters,
  gradient: Parameters,
) {
  const scale = Math.exp(model.sharpness[0]);
  const correlations = correlateWithKeys(chroma, model[form]);
  const odds = correlations.map((correlation) => Math.exp(scale * correlation));
  const total = odds.reduce((sum, value) => sum + value);
  const label = KEYS.findIndex(({ tonic, mode }) => tonic === key.tonic && mode === key.mode);
  const trust = odds[label] / (odds[label] + LABEL_DOUBT * total);
  const unitChroma = standardise(chroma).unit;
  const chromaSlopes = new Float64Array(12);
  MODES.forEach((mode, modeIndex) => {
    const unitProfile = standardise(model[form][mode]).unit;
    const profileSlopes = new Float64Array(12);
    for (let tonic = 0, index = 12 * modeIndex; tonic < 12; tonic++, index++) {
      const slope = scale * trust * (odds[index] / total - Number(index === label));
      gradient.sharpness[0] += slope * correlations[index];
      for (let degree = 0; degree < 12; degree++) {
        chromaSlopes[(tonic + degree) % 12] += slope * unitProfile[degree];
        profileSlopes[degree] += slope * unitChroma[(tonic + degree) % 12];
      }
    }
    throughStandardise(model[form][mode], profileSlopes).forEach((slope, degree) => {
      gradient[form][mode][degree] += slope;
    });
  });
  return throughStandardise(chroma, chromaSlopes);
}

/** Returns a function that adds one example's gradient. No example may exceed `maxSteps`. */
export function createBackpropagation(
  model: Parameters,
  gradient: Parameters,
  maxSteps: number,
): (example: Example) => void {
  const notes = Array.from({ length: 12 * maxSteps }, () => ({
    inputs: new Float64Array(INPUT_COUNT),
    activations: new Float64Array(model.biases.length),
    weight: 0.5,
  }));

  return (example) => {
    const { form, chromagram, contexts } = example;
    const { full } = chromagram;
    const chroma = openingChroma(chromagram, form);
    for (let at = 0; at < full.length; at++) {
      readInputs(contexts, at, notes[at].inputs);
      notes[at].weight = weighNote(model, notes[at].inputs, notes[at].activations);
      chroma[at % 12] += full[at] * notes[at].weight;
    }
    const chromaSlopes = throughProfiles(chroma, example, model, gradient);
    const { hidden, biases, output } = gradient;
    for (let at = 0; at < full.length; at++) {
      const { inputs, activations, weight } = notes[at];
      const logitSlope = chromaSlopes[at % 12] * full[at] * weight * (1 - weight / 2);
      for (let unit = 0; unit < activations.length; unit++) {
        if (activations[unit] === 0) continue;
        const slope = logitSlope * model.output[unit];
        output[unit] += logitSlope * activations[unit];
        biases[unit] += slope;
        for (let input = 0; input < INPUT_COUNT; input++) {
          hidden[unit * INPUT_COUNT + input] += slope * inputs[input];
        }
      }
    }
  };
}
