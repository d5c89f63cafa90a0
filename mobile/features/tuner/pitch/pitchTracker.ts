import { createFrameCutter, type Frame, rmsOf } from './frameCutter';
import { createHumProofFinder } from './hum';
import { isSameNote } from './notes';
import { createStringGate } from './stringGate';

/** Low, because iOS adds no gain while measuring. Clarity is what keeps noise out. */
const MIN_RMS = 0.001;
/** A frame this much louder than those just before it holds a new pluck. */
const PLUCK_RISE = 1.4;
// In frames, which come 23 ms apart.
const MEDIAN_FRAMES = 3;
const FRAMES_TO_SETTLE = 5;
const FRAMES_TO_FADE = { certain: 12, likely: 3 };

/** Takes the next samples, and gives the pitch to show for each frame that they complete. */
export type PitchTracker = (samples: Float32Array) => (number | null)[];

/** The median, if the estimates agree on a note. */
function agreedPitch(estimates: number[]): number | null {
  if (estimates.length < MEDIAN_FRAMES) return null;
  const [low, median, high] = [...estimates].sort((a, b) => a - b);
  return isSameNote(low, median) && isSameNote(high, median) ? median : null;
}

export function createPitchTracker(sampleRate: number): PitchTracker {
  const cutFrames = createFrameCutter(sampleRate);
  const findPitch = createHumProofFinder();
  const judge = createStringGate();
  let levels = [0, 0, 0];
  let estimates: number[] = [];
  let shownHz: number | null = null;
  let steadyFrames = 0;
  let framesLeft = 0;

  function track(frame: Frame): number | null {
    const level = rmsOf(frame.samples);
    // The frame just before shares half of this one, so it already holds part of a pluck.
    if (level > PLUCK_RISE * Math.max(levels[0], levels[1])) steadyFrames = 0;
    levels = [...levels.slice(1), level];

    const ringingHz = steadyFrames >= FRAMES_TO_SETTLE ? shownHz : null;
    const estimate = level >= MIN_RMS ? findPitch(frame, ringingHz) : null;
    estimates = estimate === null ? [] : [...estimates, estimate].slice(-MEDIAN_FRAMES);

    const hz = agreedPitch(estimates);
    const standing = judge(hz, level);
    if (hz !== null && standing !== 'other') {
      steadyFrames = shownHz !== null && isSameNote(hz, shownHz) ? steadyFrames + 1 : 0;
      framesLeft = FRAMES_TO_FADE[standing];
      shownHz = hz;
    } else if (--framesLeft <= 0) {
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
