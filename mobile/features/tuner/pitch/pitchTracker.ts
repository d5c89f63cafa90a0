import { createFrameCutter } from './frameCutter';
import { isSameNote } from './notes';
import { createPitchFinder } from './pitchFinder';

/** Low, because iOS adds no gain while measuring. Clarity is what keeps noise out. */
const MIN_RMS = 0.001;
/** A frame this much louder than those just before it holds a new pluck. */
const PLUCK_RISE = 1.4;
// In frames, which come 23 ms apart.
const MEDIAN_FRAMES = 3;
const FRAMES_TO_SETTLE = 5;
const FRAMES_TO_FADE = 12;

/** Takes the next samples, and gives the pitch to show for each frame that they complete. */
export type PitchTracker = (samples: Float32Array) => (number | null)[];

function rmsOf(frame: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < frame.length; i++) sum += frame[i] * frame[i];
  return Math.sqrt(sum / frame.length);
}

/** The median, if the estimates agree on a note. */
function agreedPitch(estimates: number[]): number | null {
  if (estimates.length < MEDIAN_FRAMES) return null;
  const [low, median, high] = [...estimates].sort((a, b) => a - b);
  return isSameNote(low, median) && isSameNote(high, median) ? median : null;
}

export function createPitchTracker(sampleRate: number): PitchTracker {
  const cutFrames = createFrameCutter(sampleRate);
  const findPitch = createPitchFinder();
  let levels = [0, 0, 0];
  let estimates: number[] = [];
  let shownHz: number | null = null;
  let steadyFrames = 0;
  let missedFrames = 0;

  function track(frame: Float32Array): number | null {
    const level = rmsOf(frame);
    // The frame just before shares half of this one, so it already holds part of a pluck.
    if (level > PLUCK_RISE * Math.max(levels[0], levels[1])) steadyFrames = 0;
    levels = [...levels.slice(1), level];

    const ringingHz = steadyFrames >= FRAMES_TO_SETTLE ? shownHz : null;
    const estimate = level >= MIN_RMS ? findPitch(frame, ringingHz) : null;
    estimates = estimate === null ? [] : [...estimates, estimate].slice(-MEDIAN_FRAMES);

    const hz = agreedPitch(estimates);
    if (hz !== null) {
      steadyFrames = shownHz !== null && isSameNote(hz, shownHz) ? steadyFrames + 1 : 0;
      missedFrames = 0;
      shownHz = hz;
    } else if (++missedFrames >= FRAMES_TO_FADE) {
      shownHz = null;
    }
    return shownHz;
  }

  return (samples) => {
    const pitches: (number | null)[] = [];
    cutFrames(samples, (frame) => pitches.push(track(frame)));
    return pitches;
  };
}
