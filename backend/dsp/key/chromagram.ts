import { type PeakFrame, PITCH_AT, POSITION_COUNT } from './peaks';

const LOWEST_NOTE = 24;
const NOTE_COUNT = 84;
/** A step lasts 0.74 s. */
const FRAMES_PER_STEP = 4;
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

/** For each position, its nearest note, and a gain that falls the further it is out of tune. */
function mapPositionsToNotes(tuningSemitones: number, echoGains: Float32Array) {
  const noteAt = new Uint8Array(POSITION_COUNT);
  const gainAt = new Float32Array(POSITION_COUNT);
  for (let position = 0; position < POSITION_COUNT; position++) {
    const pitch = PITCH_AT[position] - tuningSemitones - LOWEST_NOTE;
    const note = Math.round(pitch);
    if (note < 0 || note >= NOTE_COUNT) continue;
    noteAt[position] = note;
    gainAt[position] = echoGains[position] * Math.cos(Math.PI * (pitch - note)) ** 2;
  }
  return { noteAt, gainAt };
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

/** Adds the peaks of each step to their notes, compresses those, and folds the octaves. */
export function foldChromagram(
  frames: PeakFrame[],
  tuningSemitones: number,
  echoGains: Float32Array,
): Chromagram {
  const { noteAt, gainAt } = mapPositionsToNotes(tuningSemitones, echoGains);
  const stepCount = Math.floor(frames.length / FRAMES_PER_STEP);
  const full = new Float32Array(12 * stepCount);
  const bass = new Float32Array(12 * stepCount);
  const notes = new Float32Array(NOTE_COUNT);
  for (let step = 0; step < stepCount; step++) {
    notes.fill(0);
    for (let frame = step * FRAMES_PER_STEP; frame < (step + 1) * FRAMES_PER_STEP; frame++) {
      const { positions, weights } = frames[frame];
      for (let peak = 0; peak < positions.length; peak++) {
        notes[noteAt[positions[peak]]] += weights[peak] * gainAt[positions[peak]];
      }
    }
    for (let note = 0; note < NOTE_COUNT; note++) {
      const level = Math.sqrt(notes[note]);
      full[12 * step + (note % 12)] += level * FULL_RANGE[note];
      bass[12 * step + (note % 12)] += level * BASS_RANGE[note];
    }
  }
  return levelSteps({ full, bass });
}
