import { createBandMeter } from './frontEnd/bands';
import { measureChanges } from './frontEnd/chroma';
import {
  BAND_COUNT,
  CHANGE_COUNT,
  createRows,
  type Rows,
  SAMPLE_RATE,
  STEP_WIDTH,
  STEPS_PER_FRAME,
} from './frontEnd/grid';
import { createPartialMeter, FINE_BINS, toPitches } from './frontEnd/partials';
import { createTuningVotes, estimateTuning, type Tuning } from './frontEnd/tuning';

export { SAMPLE_RATE };

/** All that the detectors hear. Amplitudes are relative to the audio's loud parts. */
export interface Frames {
  seconds: number;
  /** `STEP_WIDTH` values a step: the bands' amplitudes, then how much the harmony changes. */
  steps: Float32Array;
  /** The amplitude of each step. */
  levels: Float32Array;
  /** `PITCH_BINS` amplitudes a frame. */
  pitches: Float32Array;
  tuning: Tuning;
}

/** Turns mono samples into timed frames as they arrive, however they are chunked. */
interface FrontEnd {
  push(samples: Float32Array): void;
  finish(): Frames;
}

/** About -82 dBFS. Audio with nothing louder is silence, and is not scaled up. */
const SILENT_LEVEL = 8e-5;

function measureLevels(bands: Rows): Float32Array {
  const levels = new Float32Array(bands.count());
  for (let step = 0; step < levels.length; step++) {
    const row = bands.at(step);
    let power = 0;
    for (let band = 0; band < BAND_COUNT; band++) power += row[band] * row[band];
    levels[step] = Math.sqrt(power);
  }
  return levels;
}

/** The mean level, each step counting by its own level, so that pauses count for nothing. */
function loudLevel(levels: Float32Array): number {
  let [sum, squares] = [Number.MIN_VALUE, 0];
  for (let step = 0; step < levels.length; step++) {
    sum += levels[step];
    squares += levels[step] * levels[step];
  }
  return squares / sum;
}

function joinSteps(bands: Rows, changes: Float32Array, gain: number): Float32Array {
  const steps = new Float32Array(bands.count() * STEP_WIDTH);
  const lastEdge = changes.length / CHANGE_COUNT - 1;
  for (let step = 0; step < bands.count(); step++) {
    const row = bands.at(step);
    const start = step * STEP_WIDTH;
    for (let band = 0; band < BAND_COUNT; band++) steps[start + band] = gain * row[band];
    // A frame starts half a frame before its center.
    const edge = Math.min(step / STEPS_PER_FRAME + 0.5, lastEdge - 1e-6);
    const share = edge % 1;
    for (let column = 0, at = CHANGE_COUNT * Math.floor(edge); column < CHANGE_COUNT; column++) {
      steps[start + BAND_COUNT + column] =
        changes[at + column] * (1 - share) + changes[at + CHANGE_COUNT + column] * share;
    }
  }
  return steps;
}

export function createFrontEnd(): FrontEnd {
  const bands = createRows(BAND_COUNT);
  const partials = createRows(FINE_BINS);
  const peakVotes = createTuningVotes();
  const meters = [createBandMeter(bands), createPartialMeter(partials, peakVotes.add)];
  let sampleCount = 0;

  return {
    push(samples) {
      sampleCount += samples.length;
      for (const meter of meters) meter.push(samples);
    },
    finish() {
      for (const meter of meters) meter.finish();
      const levels = measureLevels(bands);
      const loud = loudLevel(levels);
      const gain = loud > SILENT_LEVEL ? 1 / loud : 0;
      const tuning = estimateTuning(peakVotes, partials);
      const pitches = toPitches(partials, tuning.semitones, gain);
      return {
        seconds: sampleCount / SAMPLE_RATE,
        steps: joinSteps(bands, measureChanges(pitches), gain),
        levels: levels.map((level) => gain * level),
        pitches,
        tuning,
      };
    },
  };
}
