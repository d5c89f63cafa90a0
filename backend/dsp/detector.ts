export const SAMPLE_RATE = 11_025;

/** Listens to mono samples as they arrive. The answer never depends on how they were chunked. */
export interface Detector<Answer> {
  /** The caller may reuse `samples` once this returns. */
  push(samples: Float32Array): void;
  /** The next samples do not follow on from the last: they start another excerpt. */
  cut(): void;
  finish(): Answer;
}
