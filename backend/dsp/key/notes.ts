import { type PeakFrame, PITCH_AT, POSITION_COUNT } from './peaks';

const LOWEST_NOTE = 24;
/** From C1 to B7. */
export const NOTE_COUNT = 84;
/** A step lasts 0.74 s. */
const FRAMES_PER_STEP = 4;

/** For each position, its nearest note, and a gain that falls the further it is out of tune. */
function mapPositionsToNotes(tuningSemitones: number) {
  const noteAt = new Uint8Array(POSITION_COUNT);
  const gainAt = new Float32Array(POSITION_COUNT);
  for (let position = 0; position < POSITION_COUNT; position++) {
    const pitch = PITCH_AT[position] - tuningSemitones - LOWEST_NOTE;
    const note = Math.round(pitch);
    if (note < 0 || note >= NOTE_COUNT) continue;
    noteAt[position] = note;
    gainAt[position] = Math.cos(Math.PI * (pitch - note)) ** 2;
  }
  return { noteAt, gainAt };
}

/** `NOTE_COUNT` levels a step: the peaks added to their notes, and compressed. */
export function measureNotes(frames: PeakFrame[], tuningSemitones: number): Float32Array {
  const { noteAt, gainAt } = mapPositionsToNotes(tuningSemitones);
  const stepCount = Math.floor(frames.length / FRAMES_PER_STEP);
  const notes = new Float32Array(NOTE_COUNT * stepCount);
  for (let frame = 0; frame < stepCount * FRAMES_PER_STEP; frame++) {
    const start = NOTE_COUNT * Math.floor(frame / FRAMES_PER_STEP);
    const { positions, weights } = frames[frame];
    for (let peak = 0; peak < positions.length; peak++) {
      notes[start + noteAt[positions[peak]]] += weights[peak] * gainAt[positions[peak]];
    }
  }
  for (let at = 0; at < notes.length; at++) notes[at] = Math.cbrt(notes[at] * notes[at]);
  return notes;
}
