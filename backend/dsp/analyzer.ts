import { createFrontEnd } from './frames';
import { createDownmix } from './frontEnd/downmix';
import { loadNetworks, type ModelReader } from './networks';
import { judge, type Verdict } from './verdict';

/** Listens to interleaved stereo at `SAMPLE_RATE`. How it is chunked never changes the answer. */
export interface Analyzer {
  /** Takes whole frames. The caller may reuse `stereo` once this returns. */
  push(stereo: Float32Array): void;
  finish(): Promise<Verdict>;
}

/** Call it once a thread. The function that it gives starts one analysis. */
export async function loadAnalyzer(readModel: ModelReader): Promise<() => Analyzer> {
  const networks = await loadNetworks(readModel);
  return () => {
    const downmix = createDownmix();
    const frontEnd = createFrontEnd();
    return {
      push: (stereo) => frontEnd.push(downmix(stereo)),
      finish: () => judge(frontEnd.finish(), networks),
    };
  };
}
