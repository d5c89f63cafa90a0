/** Pitches end at 1 kHz, so a quarter of 44.1 kHz keeps what matters for a quarter of the work. */
export const FRAME_RATE = 11_025;
/** The span of 2048 samples at 44.1 kHz. 2048 at 48 kHz would be too short for 30 Hz. */
export const FRAME_LENGTH = 512;
/** Samples kept from before each frame: a little over one cycle of the mains. */
export const LEAD = 222;
const HOP = FRAME_LENGTH / 2;
const CUTOFF_HZ = 1000;

export interface Frame {
  /** Without a DC offset. */
  samples: Float32Array;
  /** The same samples with their offset, after the `LEAD` that came before them. */
  withLead: Float32Array;
}

/** Calls `onFrame` for each frame that the samples complete. The frame is reused afterwards. */
type FrameCutter = (samples: Float32Array, onFrame: (frame: Frame) => void) => void;

export function rmsOf(samples: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < samples.length; i++) sum += samples[i] * samples[i];
  return Math.sqrt(sum / samples.length);
}

/** Turns buffers of any length and rate into low-passed frames. */
export function createFrameCutter(sampleRate: number): FrameCutter {
  const step = sampleRate / FRAME_RATE;
  const smoothing = 1 - Math.exp((-2 * Math.PI * CUTOFF_HZ) / sampleRate);
  const pending = new Float32Array(LEAD + FRAME_LENGTH);
  const frame = { samples: new Float32Array(FRAME_LENGTH), withLead: pending };
  let filled = LEAD;
  let untilNext = step;
  let firstPole = 0;
  let secondPole = 0;

  function emitFrame(onFrame: (frame: Frame) => void): void {
    const { samples } = frame;
    let sum = 0;
    for (let i = 0; i < FRAME_LENGTH; i++) sum += pending[LEAD + i];
    const mean = sum / FRAME_LENGTH;
    for (let i = 0; i < FRAME_LENGTH; i++) samples[i] = pending[LEAD + i] - mean;
    onFrame(frame);
    pending.copyWithin(0, HOP);
    filled -= HOP;
  }

  return (samples, onFrame) => {
    for (let i = 0; i < samples.length; i++) {
      firstPole += smoothing * (samples[i] - firstPole);
      const slope = smoothing * (firstPole - secondPole);
      secondPole += slope;
      // An output that falls between two inputs is read off the line between them.
      for (untilNext--; untilNext <= 0; untilNext += step) {
        pending[filled++] = secondPole + untilNext * slope;
        if (filled === LEAD + FRAME_LENGTH) emitFrame(onFrame);
      }
    }
  };
}
