import type { Findings } from '@key-and-tempo/contract';

import type { Detector } from './detector';
import { createDownmix } from './downmix';
import { createKeyDetector } from './key/keyDetector';
import { createTempoDetector } from './tempo/tempoDetector';

/** Takes whole frames of interleaved stereo at `SAMPLE_RATE`. */
export function createAnalyser(): Detector<Findings> {
  const downmix = createDownmix();
  const key = createKeyDetector();
  const tempo = createTempoDetector();
  return {
    push(stereo) {
      const mono = downmix(stereo);
      key.push(mono);
      tempo.push(mono);
    },
    cut() {
      key.cut();
      tempo.cut();
    },
    finish() {
      const { bpm, isWholeBars } = tempo.finish();
      return { ...key.finish(isWholeBars), bpm };
    },
  };
}
