/** In rows: the longest window that a network was fitted on, and what its length must divide by. */
export interface Windowing {
  size: number;
  multiple: number;
  /** A window's answers this near to its edge give way to its neighbor's. */
  margin: number;
}

export interface Window {
  rows: Float32Array;
  width: number;
  /** Its place among the audio's `count` windows. */
  index: number;
  count: number;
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
    yield { rows, width, index, count: gaps + 1, from, to, copy };
  }
}
