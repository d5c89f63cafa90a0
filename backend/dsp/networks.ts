import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { Window } from './windows';

/** Takes a window and one number about the whole audio. Gives the model's outputs in order. */
export type Network = (window: Window, fact: number) => Promise<Float32Array[]>;

export interface Networks {
  harmony: Network;
  rhythm: Network;
}

/** Gives the bytes of a file in `models/`. */
export type ModelReader = (fileName: string) => Promise<Uint8Array>;

/** Each network is the mean of a few fits. Each of those never heard one fold of the music. */
export const HELD_OUT_FOLDS: Record<keyof Networks, number[]> = {
  harmony: [3, 4, 5],
  rhythm: [1, 3],
};

export const modelFileName = (name: keyof Networks, fold: number): string => `${name}-${fold}.onnx`;

/** In longer audio the fits take turns, which is quicker and still pools them for key and tempo. */
const MOST_WINDOWS_FOR_ALL_FITS = 3;
const FITS_IN_A_TURN: Record<keyof Networks, number> = { harmony: 2, rhythm: 1 };

// Windows are too small to gain from more threads, and an arena for each fit costs 15 MB a worker.
const OPTIONS: InferenceSession.SessionOptions = { intraOpNumThreads: 1, enableCpuMemArena: false };

function meanOfOutputs(outputs: Tensor[]): Float32Array {
  const mean = new Float32Array(outputs[0].size);
  for (const output of outputs) {
    const values = output.data as Float32Array;
    for (let at = 0; at < mean.length; at++) mean[at] += values[at] / outputs.length;
  }
  return mean;
}

export async function loadNetwork(
  name: keyof Networks,
  readModel: ModelReader,
  folds = HELD_OUT_FOLDS[name],
): Promise<Network> {
  const fits = await Promise.all(
    folds.map(async (fold) =>
      InferenceSession.create(await readModel(modelFileName(name, fold)), OPTIONS),
    ),
  );
  const [{ inputNames, outputNames }] = fits;
  return async ({ rows, width, index, count }, fact) => {
    const inputs = {
      [inputNames[0]]: new Tensor(rows, [1, rows.length / width, width]),
      [inputNames[1]]: new Tensor(Float32Array.of(fact), [1]),
    };
    const hasTurn = (_: unknown, place: number): boolean =>
      count <= MOST_WINDOWS_FOR_ALL_FITS || (index + place) % fits.length < FITS_IN_A_TURN[name];
    const answers = await Promise.all(fits.filter(hasTurn).map((fit) => fit.run(inputs)));
    return outputNames.map((output) => meanOfOutputs(answers.map((answer) => answer[output])));
  };
}

export async function loadNetworks(readModel: ModelReader): Promise<Networks> {
  return {
    harmony: await loadNetwork('harmony', readModel),
    rhythm: await loadNetwork('rhythm', readModel),
  };
}
