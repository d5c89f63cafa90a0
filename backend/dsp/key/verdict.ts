import type { Findings } from '@key-and-tempo/contract';

import { clarityOf } from './clarity';
import { correlateWithKeys, KEYS } from './correlation';
import type { Hearing } from './hearing';
import { formOf } from './loops';
import type { KeyModel } from './model';
import { weighChroma } from './weighting';

export type KeyFindings = Omit<Findings, 'bpm'>;

/** About 1.5 s of sound. */
const MIN_STEPS = 2;
/** The gap between correlations that gives a confidence of 0.63 in plainly pitched music. */
const GAP_SCALE = 0.16;
/** The clarity at which confidence is halved. */
const DOUBTFUL_CLARITY = 3;
/** Past this tuning, in semitones, confidence fades: at 0.5 the key a semitone away fits as well. */
const DOUBTFUL_TUNING = 0.43;
const DOMINANT_NOTE_COUNT = 5;

const round = (value: number): number => Math.round(1000 * value) / 1000;

/** The pitch classes as they sound, without the weighting that serves the key. */
function rankNotes(full: Float32Array): KeyFindings['dominantNotes'] {
  const energies = new Array<number>(12).fill(0);
  for (let at = 0; at < full.length; at++) energies[at % 12] += full[at] ** 3;
  const strongest = Math.max(...energies);
  return energies
    .map((energy, pitchClass) => ({ pitchClass, weight: round(energy / strongest) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, DOMINANT_NOTE_COUNT);
}

export function decideKey(hearing: Hearing, isWholeBars: boolean, model: KeyModel): KeyFindings {
  const { chromagram, claritySigns, tuningSemitones } = hearing;
  const clarity = clarityOf(claritySigns, model.clarity);
  if (chromagram.full.length < 12 * MIN_STEPS || clarity < 0) {
    const noKey = { keyTonic: null, keyMode: null, keyConfidence: null, runnerUpKey: null };
    return { ...noKey, tuningCents: null, dominantNotes: [] };
  }
  const form = formOf(chromagram, isWholeBars);
  const chroma = weighChroma(chromagram, form, model.networks);
  const [best, second] = correlateWithKeys(chroma, model[form])
    .map((correlation, index) => ({ correlation, key: KEYS[index] }))
    .sort((a, b) => b.correlation - a.correlation);
  const gap = best.correlation - second.correlation;
  const pitchedness = 1 / (1 + Math.exp(DOUBTFUL_CLARITY - clarity));
  const tunedness = Math.min(1, (0.5 - Math.abs(tuningSemitones)) / (0.5 - DOUBTFUL_TUNING)) ** 2;
  return {
    keyTonic: best.key.tonic,
    keyMode: best.key.mode,
    keyConfidence: round(pitchedness * tunedness * (1 - Math.exp(-gap / GAP_SCALE))),
    runnerUpKey: { ...second.key },
    // Adding 0 turns -0 into 0.
    tuningCents: Math.round(100 * tuningSemitones) + 0,
    dominantNotes: rankNotes(chromagram.full),
  };
}
