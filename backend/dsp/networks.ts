import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Takes a window of rows and one number about the whole audio. Gives the model's outputs in order. */
export type Network = (rows: Float32Array, width: number, fact: number) => Promise<Float32Array[]>;

export interface Networks {
  harmony: Network;
  rhythm: Network;
}

/** Gives the bytes of a file in `models/`. */
export type ModelReader = (fileName: string) => Promise<Uint8Array>;

/** Each network is the mean of a few fits. Each of those never heard one fold of the music. */
export const HELD_OUT_FOLDS: Record<keyof Networks, number[]> = { harmony: [3], rhythm: [3] };

export const modelFileName = (name: keyof Networks, fold: number): string => `${name}-${fold}.onnx`;

// Each analysis has a thread of its own already.
const OPTIONS: InferenceSession.SessionOptions = { intraOpNumThreads: 1 };

export async function loadNetwork(models: Uint8Array[]): Promise<Network> {
  const sessions = await Promise.all(
    models.map((model) => InferenceSession.create(model, OPTIONS)),
  );
  const [{ inputNames, outputNames }] = sessions;
  return async (rows, width, fact) => {
    const inputs = {
      [inputNames[0]]: new Tensor(rows, [1, rows.length / width, width]),
      [inputNames[1]]: new Tensor(Float32Array.of(fact), [1]),
    };
    const answers = await Promise.all(sessions.map((session) => session.run(inputs)));
    return outputNames.map((name) => {
      const mean = new Float32Array(answers[0][name].size);
      for (const answer of answers) {
        const values = answer[name].data as Float32Array;
        for (let at = 0; at < mean.length; at++) mean[at] += values[at] / answers.length;
      }
      return mean;
    });
  };
}

export async function loadNetworks(readModel: ModelReader): Promise<Networks> {
  const load = async (name: keyof Networks): Promise<Network> =>
    loadNetwork(
      await Promise.all(HELD_OUT_FOLDS[name].map((fold) => readModel(modelFileName(name, fold)))),
    );
  return { harmony: await load('harmony'), rhythm: await load('rhythm') };
}

/** In rows: the longest window that a network was fitted on, and what its length must divide by. */
export interface Windowing {
  size: number;
  multiple: number;
  /** A window's answers this near to its edge give way to its neighbor's. */
  margin: number;
}

export interface Window {
  rows: Float32Array;
  /** The rows of the audio that this window answers for. */
  from: number;
  to: number;
  /** Copies those rows of an output into `whole`, which covers the audio. */
  copy(output: Float32Array, whole: Float32Array): void;
}

/** Covers `values` with evenly spread windows. A short input is padded with silence. */
export function* windowsOver(
  values: Float32Array,
  width: number,
  windowing: Windowing,
): Generator<Window> {
  const { size, multiple, margin } = windowing;
  const rowCount = values.length / width;
  const length = Math.min(size, multiple * Math.ceil(rowCount / multiple));
  const slack = Math.max(0, rowCount - size);
  const gaps = Math.ceil(slack / (size - 2 * margin));
  const startOf = (index: number): number => Math.round((index * slack) / (gaps || 1));
  const edgeBefore = (index: number): number =>
    index === 0 ? 0 : index > gaps ? rowCount : (startOf(index - 1) + size + startOf(index)) >> 1;
  for (let index = 0; index <= gaps; index++) {
    const [start, from, to] = [startOf(index), edgeBefore(index), edgeBefore(index + 1)];
    const rows = new Float32Array(length * width);
    rows.set(values.subarray(start * width, (start + length) * width));
    function copy(output: Float32Array, whole: Float32Array): void {
      const outputWidth = output.length / length;
      whole.set(
        output.subarray((from - start) * outputWidth, (to - start) * outputWidth),
        from * outputWidth,
      );
    }
    yield { rows, from, to, copy };
  }
}
