import { realFft } from './fft';

export interface Spectrogram {
  push(samples: Float32Array): void;
  /** Drops the unfinished frame, so that none spans two excerpts. */
  cut(): void;
}

/** Calls `onSpectrum` for each Hann frame, laid out as `RealFft` says. It must not keep the array. */
export function createSpectrogram(
  frameSize: number,
  hop: number,
  onSpectrum: (spectrum: Float32Array) => void,
): Spectrogram {
  const fft = realFft(frameSize);
  const window = Float32Array.from(
    { length: frameSize },
    (_, index) => Math.sin((Math.PI * index) / frameSize) ** 2,
  );
  const frame = new Float32Array(frameSize);
  let filled = 0;

  function transformFrame(): void {
    const buffer = fft.buffer();
    for (let index = 0; index < frameSize; index++) buffer[index] = frame[index] * window[index];
    fft.forward();
    onSpectrum(buffer);
  }

  return {
    push(samples) {
      for (let read = 0; read < samples.length;) {
        const count = Math.min(frameSize - filled, samples.length - read);
        frame.set(samples.subarray(read, read + count), filled);
        read += count;
        filled += count;
        if (filled === frameSize) {
          transformFrame();
          frame.copyWithin(0, hop);
          filled -= hop;
        }
      }
    },
    cut() {
      filled = 0;
    },
  };
}
