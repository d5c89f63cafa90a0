/** Pitches end at 1 kHz, so a quarter of 44.1 kHz keeps what matters for a quarter of the work. */
const WORKING_RATE = 11_025;
const CUTOFF_HZ = 1000;

/** What is left of 2048 samples at 44.1 or 48 kHz. Frames overlap by half. */
export const FRAME_LENGTH = 512;
const HOP = FRAME_LENGTH / 2;

export interface FrameCutter {
  /** The sample rate within the frames. */
  frameRate: number;
  /** Calls `onFrame` for each frame that the samples complete. The frame is reused afterwards. */
  push: (samples: Float32Array, onFrame: (frame: Float32Array) => void) => void;
}

/** Turns buffers of any length into low-passed, decimated frames without a DC offset. */
export function createFrameCutter(sampleRate: number): FrameCutter {
  const step = Math.max(1, Math.round(sampleRate / WORKING_RATE));
  const smoothing = 1 - Math.exp((-2 * Math.PI * CUTOFF_HZ) / sampleRate);
  const pending = new Float32Array(FRAME_LENGTH);
  const frame = new Float32Array(FRAME_LENGTH);
  let filled = 0;
  let skipped = 0;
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

  return {
    frameRate: sampleRate / step,
    push(samples, onFrame) {
      for (let i = 0; i < samples.length; i++) {
        firstPole += smoothing * (samples[i] - firstPole);
        secondPole += smoothing * (firstPole - secondPole);
        if (++skipped < step) continue;
        skipped = 0;
        pending[filled++] = secondPole;
        if (filled === FRAME_LENGTH) onFrame(takeFrame());
      }
    },
  };
}
