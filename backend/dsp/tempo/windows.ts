export interface Windows {
  add(frame: Float32Array): void;
  /** Hands over the frames that no window has held yet, and starts afresh. */
  flush(): void;
}

/**
 * Gathers frames into overlapping windows, with one series for each of a frame's first `width`
 * values. `freshFrames` counts those that no earlier window held. The series are reused afterwards.
 */
export function createWindows(
  width: number,
  size: number,
  onWindow: (series: Float32Array[], freshFrames: number) => void,
): Windows {
  const hop = 0.75 * size;
  const capacity = size + hop;
  const values = new Float32Array(width * capacity);
  let filled = 0;
  let fresh = 0;

  function handOver(): void {
    const start = Math.max(0, filled - size);
    const series = Array.from({ length: width }, (_, row) =>
      values.subarray(row * capacity + start, row * capacity + filled),
    );
    onWindow(series, fresh);
    values.copyWithin(0, start);
    filled -= start;
    fresh = 0;
  }

  return {
    add(frame) {
      for (let row = 0; row < width; row++) values[row * capacity + filled] = frame[row];
      filled++;
      fresh++;
      if (filled === size || filled === capacity) handOver();
    },
    flush() {
      if (fresh > 0) handOver();
      filled = 0;
    },
  };
}
