/** Mono samples, at the rate that the device chose. */
export type SampleListener = (samples: Float32Array, sampleRate: number) => void;

/** The live microphone. Start and stop it only through `holdMicrophone`. */
export interface PcmStream {
  start: (onSamples: SampleListener) => Promise<void>;
  /** Also cleans up after a `start` that failed. */
  stop: () => Promise<void> | void;
}
