import { PitchDetector } from 'pitchy';

import { FRAME_LENGTH, FRAME_RATE } from './frameCutter';
import { isSameNote } from './notes';

const MIN_HZ = 30;
const MAX_HZ = 1000;
const MIN_CLARITY = 0.8;

// pitchy takes the shortest period whose fit reaches this share of the best one.
const LEAN = { neutral: 0.9, lower: 0.999, higher: 0.75 };
/** How much clearer a low note must be than its own overtone to count as still sounding. */
const MIN_CLARITY_GAIN = 0.003;

export interface Estimate {
  hz: number;
  /** How exactly the frame repeats at that pitch, up to 1. */
  clarity: number;
}

/** The pitch of one frame, or null. `ringingHz` wins for as long as the frame bears it out. */
type PitchFinder = (frame: Float32Array, ringingHz: number | null) => Estimate | null;

export function createPitchFinder(): PitchFinder {
  const detector = PitchDetector.forFloat32Array(FRAME_LENGTH);

  function estimate(frame: Float32Array, lean: number): Estimate {
    detector.clarityThreshold = lean;
    const [hz, clarity] = detector.findPitch(frame, FRAME_RATE);
    return { hz, clarity };
  }

  function reconsider(frame: Float32Array, first: Estimate, ringingHz: number): Estimate {
    if (first.hz < ringingHz) {
      const higher = estimate(frame, LEAN.higher);
      return isSameNote(higher.hz, ringingHz) ? higher : first;
    }
    // A new note an octave up also repeats at the old period, but no more clearly than at its own.
    const lower = estimate(frame, LEAN.lower);
    const hz = lower.hz * Math.round(ringingHz / lower.hz);
    const isStillThere =
      isSameNote(hz, ringingHz) && lower.clarity - first.clarity > MIN_CLARITY_GAIN;
    return isStillThere ? { hz, clarity: lower.clarity } : first;
  }

  return (frame, ringingHz) => {
    const first = estimate(frame, LEAN.neutral);
    const hasMoved = ringingHz !== null && !isSameNote(first.hz, ringingHz);
    const { hz, clarity } = hasMoved ? reconsider(frame, first, ringingHz) : first;
    return clarity >= MIN_CLARITY && hz >= MIN_HZ && hz <= MAX_HZ ? { hz, clarity } : null;
  };
}
