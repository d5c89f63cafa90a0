export const SAMPLE_RATE = 11_025;

/** Rhythm is heard in steps, 43 a second. Step n is centered on n / STEPS_PER_SEC seconds. */
export const STEP_HOP = 256;
export const STEPS_PER_SEC = SAMPLE_RATE / STEP_HOP;

/** Harmony is heard in frames, one on every eighth step. */
export const STEPS_PER_FRAME = 8;
export const FRAMES_PER_SEC = STEPS_PER_SEC / STEPS_PER_FRAME;

/** The MIDI note of C1. Seven octaves are heard from there. */
export const LOWEST_NOTE = 24;
export const NOTE_COUNT = 84;
/** One bin on each note, and one halfway to the next. */
export const PITCH_BINS = 2 * NOTE_COUNT;

export const BAND_COUNT = 64;
/** How much the bass and the treble change harmony, each over three spans. */
export const CHANGE_COUNT = 6;
export const STEP_WIDTH = BAND_COUNT + CHANGE_COUNT;

const ROWS_PER_BLOCK = 512;

/** A table of floats that grows by the row, without ever being copied. */
export interface Rows {
  /** A new row of zeros. */
  add(): Float32Array;
  at(row: number): Float32Array;
  count(): number;
}

export function createRows(width: number): Rows {
  const blocks: Float32Array[] = [];
  let count = 0;
  function at(row: number): Float32Array {
    const start = (row % ROWS_PER_BLOCK) * width;
    return blocks[Math.floor(row / ROWS_PER_BLOCK)].subarray(start, start + width);
  }
  function add(): Float32Array {
    if (count % ROWS_PER_BLOCK === 0) blocks.push(new Float32Array(ROWS_PER_BLOCK * width));
    return at(count++);
  }
  return { add, at, count: () => count };
}
