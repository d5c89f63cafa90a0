const A4_HZ = 440;
const A4_MIDI = 69;

export function centsBetween(hz: number, referenceHz: number): number {
  return 1200 * Math.log2(hz / referenceHz);
}

export function nearestMidi(hz: number): number {
  return Math.round(centsBetween(hz, A4_HZ) / 100) + A4_MIDI;
}

export function midiToHz(midi: number): number {
  return A4_HZ * 2 ** ((midi - A4_MIDI) / 12);
}

/** True across the waver of one note, and false for the next semitone. */
export function isSameNote(hz: number, otherHz: number): boolean {
  return Math.abs(centsBetween(hz, otherHz)) < 60;
}
