import { realFft } from './fft';

export interface Spectrogram {
  push(samples: Float32Array): void;
  /** Completes the frames that are centered on the last samples. */
  finish(): void;
}

/** Samples are copied in this many frames' lengths at a time, not once a hop. */
const BACKLOG_FRAMES = 8;

/** Four samples a turn, since this is among the hottest loops and V8 does not unroll it. */
function applyWindow(
  samples: Float32Array,
  start: number,
  window: Float32Array,
  output: Float32Array,
): void {
  for (let index = 0, { length } = window; index < length; index += 4) {
    const at = start + index;
    output[index] = samples[at] * window[index];
    output[index + 1] = samples[at + 1] * window[index + 1];
    output[index + 2] = samples[at + 2] * window[index + 2];
    output[index + 3] = samples[at + 3] * window[index + 3];
  }
}

/**
 * Calls `onSpectrum` for each Hann frame, laid out as `RealFft` says. It must not keep the array.
 * Frame n is centered on sample n × hop, and a sine's peak is as high as its amplitude.
 */
export function createSpectrogram(
  frameSize: number,
  hop: number,
  onSpectrum: (spectrum: Float32Array) => void,
): Spectrogram {
  const fft = realFft(frameSize);
  const window = Float32Array.from(
    { length: frameSize },
    (_, index) => (4 / frameSize) * Math.sin((Math.PI * index) / frameSize) ** 2,
  );
  const backlog = new Float32Array(BACKLOG_FRAMES * frameSize);
  let filled = frameSize / 2;

  function transformWholeFrames(): void {
    let start = 0;
    for (; start + frameSize <= filled; start += hop) {
      const buffer = fft.buffer();
      applyWindow(backlog, start, window, buffer);
      fft.forward();
      onSpectrum(buffer);
    }
    backlog.copyWithin(0, start, filled);
    filled -= start;
  }

  function push(samples: Float32Array): void {
    for (let read = 0; read < samples.length;) {
      const count = Math.min(backlog.length - filled, samples.length - read);
      backlog.set(samples.subarray(read, read + count), filled);
      read += count;
      filled += count;
      transformWholeFrames();
    }
  }

  return { push, finish: () => push(new Float32Array(frameSize / 2)) };
}
