import { NOTE_COUNT } from './notes';

/** Keeps quiet steps from being scaled all the way up to the loud ones. */
const MEAN_LEVEL_SHARE = 0.2;

/** Weights at C1, C2 and so on up to C8, with straight lines between. */
function byOctave(weights: number[]): Float32Array {
  return Float32Array.from({ length: NOTE_COUNT }, (_, note) => {
    const octave = Math.floor(note / 12);
    return weights[octave] + ((weights[octave + 1] - weights[octave]) * (note % 12)) / 12;
  });
}

const FULL_RANGE = byOctave([0, 0.6, 0.8, 0.7, 0.9, 0.7, 0.3, 0]);
const BASS_RANGE = byOctave([0.6, 0.8, 0.7, 0.1, 0, 0, 0, 0]);

/** Twelve values a step, from C, scaled so that the strongest of `full` is near 1. */
export interface Chromagram {
  full: Float32Array;
  bass: Float32Array;
}

function levelSteps({ full, bass }: Chromagram): Chromagram {
  const strongest = new Float32Array(full.length / 12);
  for (let at = 0; at < full.length; at++) {
    const step = Math.floor(at / 12);
    strongest[step] = Math.max(strongest[step], full[at]);
  }
  const mean = strongest.reduce((sum, level) => sum + level, 1e-9) / strongest.length;
  for (let at = 0; at < full.length; at++) {
    const level = strongest[Math.floor(at / 12)] + MEAN_LEVEL_SHARE * mean;
    full[at] /= level;
    bass[at] /= level;
  }
  return { full, bass };
}

/** Folds the octaves of each step's notes together. */
export function foldChromagram(notes: Float32Array): Chromagram {
  const stepCount = notes.length / NOTE_COUNT;
  const full = new Float32Array(12 * stepCount);
  const bass = new Float32Array(12 * stepCount);
  for (let step = 0; step < stepCount; step++) {
    for (let note = 0; note < NOTE_COUNT; note++) {
      const level = notes[NOTE_COUNT * step + note];
      full[12 * step + (note % 12)] += level * FULL_RANGE[note];
      bass[12 * step + (note % 12)] += level * BASS_RANGE[note];
    }
  }
  return levelSteps({ full, bass });
}
