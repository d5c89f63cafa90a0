/** Pitches end at 1 kHz, so a quarter of 44.1 kHz keeps what matters for a quarter of the work. */
export const FRAME_RATE = 11_025;
/** The span of 2048 samples at 44.1 kHz. 2048 at 48 kHz would be too short for 30 Hz. */
export const FRAME_LENGTH = 512;
const HOP = FRAME_LENGTH / 2;
const CUTOFF_HZ = 1000;

/** Calls `onFrame` for each frame that the samples complete. The frame is reused afterwards. */
export type FrameCutter = (samples: Float32Array, onFrame: (frame: Float32Array) => void) => void;

/** Turns buffers of any length and rate into low-passed frames without a DC offset. */
export function createFrameCutter(sampleRate: number): FrameCutter {
  const step = sampleRate / FRAME_RATE;
  const smoothing = 1 - Math.exp((-2 * Math.PI * CUTOFF_HZ) / sampleRate);
  const pending = new Float32Array(FRAME_LENGTH);
  const frame = new Float32Array(FRAME_LENGTH);
  let filled = 0;
  let untilNext = step;
  let firstPole = 0;
  let secondPole = 0;

  function takeFrame(): Float32Array {
    let sum = 0;
    for (let i = 0; i < FRAME_LENGTH; i++) sum += pending[i];
    const mean = sum / FRAME_LENGTH;
    for (let i = 0; i < FRAME_LENGTH; i++) frame[i] = pending[i] - mean;
    pending.copyWithin(0, HOP);
    filled -= HOP;
    return frame;
  }

  return (samples, onFrame) => {
    for (let i = 0; i < samples.length; i++) {
      firstPole += smoothing * (samples[i] - firstPole);
      const slope = smoothing * (firstPole - secondPole);
      secondPole += slope;
      // An output that falls between two inputs is read off the line between them.
      for (untilNext--; untilNext <= 0; untilNext += step) {
        pending[filled++] = secondPole + untilNext * slope;
        if (filled === FRAME_LENGTH) onFrame(takeFrame());
      }
    }
  };
}
