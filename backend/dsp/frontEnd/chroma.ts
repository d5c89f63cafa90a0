import { CHANGE_COUNT, PITCH_BINS } from './grid';

/** From the first note up to, but without, the second, counted from C1. */
export type NoteRange = readonly [number, number];

const CHANGE_RANGES: NoteRange[] = [
  [4, 28],
  [24, 67],
];
/** In frames on either side: about an eighth note, two beats and a bar. */
const CHANGE_SPANS = [2, 5, 10];
/** Keeps noise in a pause from passing for a change. */
const QUIET_LEVEL = 0.1;

/** Twelve levels a frame, from C: the notes of `range`, less what sounds between them. */
export function foldOctaves(pitches: Float32Array, [lowest, end]: NoteRange): Float32Array {
  const frameCount = pitches.length / PITCH_BINS;
  const chroma = new Float32Array(12 * frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    for (let note = lowest; note < end; note++) {
      const at = frame * PITCH_BINS + 2 * note;
      const clear = pitches[at] - 0.5 * Math.min(pitches[at - 1], pitches[at + 1]);
      chroma[12 * frame + (note % 12)] += Math.sqrt(Math.max(0, clear));
    }
  }
  return chroma;
}

/** From 0 to 1: how unlike the `span` frames before `frame` are to those from it on. */
function changeAt(runningSums: Float64Array, frame: number, span: number): number {
  const last = runningSums.length / 12 - 1;
  const [from, to] = [Math.max(0, frame - span), Math.min(last, frame + span)];
  let distance = 0;
  let total = span * QUIET_LEVEL;
  for (let pitchClass = 0; pitchClass < 12; pitchClass++) {
    const middle = runningSums[12 * frame + pitchClass];
    const before = (middle - runningSums[12 * from + pitchClass]) ** 2 / span;
    const after = (runningSums[12 * to + pitchClass] - middle) ** 2 / span;
    distance += Math.abs(after - before);
    total += after + before;
  }
  return distance / total;
}

/** `CHANGE_COUNT` values for the start of each frame, and for the end of the last. */
export function measureChanges(pitches: Float32Array): Float32Array {
  const edgeCount = pitches.length / PITCH_BINS + 1;
  const changes = new Float32Array(CHANGE_COUNT * edgeCount);
  CHANGE_RANGES.forEach((range, rangeIndex) => {
    const chroma = foldOctaves(pitches, range);
    const runningSums = new Float64Array(12 * edgeCount);
    for (let at = 0; at < chroma.length; at++) runningSums[at + 12] = runningSums[at] + chroma[at];
    CHANGE_SPANS.forEach((span, spanIndex) => {
      const column = rangeIndex * CHANGE_SPANS.length + spanIndex;
      for (let edge = 0; edge < edgeCount; edge++) {
        changes[CHANGE_COUNT * edge + column] = changeAt(runningSums, edge, span);
      }
    });
  });
  return changes;
}
