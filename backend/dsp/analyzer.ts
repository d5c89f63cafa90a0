import type { Findings, Timeline } from '@key-and-tempo/contract';

import { createAnalyser } from './analyser';

/** Listens to interleaved stereo at `SAMPLE_RATE`. How it is chunked never changes the answer. */
export interface Analyzer {
  /** Takes whole frames. The caller may reuse `stereo` once this returns. */
  push(stereo: Float32Array): void;
  /** The next samples do not follow on from the last: they start another excerpt. */
  cut(): void;
  finish(): Promise<Findings & { timeline: Timeline }>;
}

/** Gives the bytes of a file in `models/`. */
export type ModelReader = (fileName: string) => Promise<Uint8Array>;

/** Call it once a thread. The function that it gives starts one analysis. */
export async function loadAnalyzer(_readModel: ModelReader): Promise<() => Analyzer> {
  return () => {
    const detector = createAnalyser();
    const timeline = { beats: [], chords: [], keys: [], waveform: [] };
    return { ...detector, finish: async () => ({ ...detector.finish(), timeline }) };
  };
}
