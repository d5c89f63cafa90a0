import type { Key } from '@key-and-tempo/contract';

import type { Chord } from '../../bench/harte';

export interface Bar {
  /** One a beat; null where no chord sounds. */
  chords: (Chord | null)[];
  key: Key;
}

/** What a band would play from: bars of chords, and the tempo where the source gives one. */
export interface Sheet {
  bars: Bar[];
  bpm?: number;
  /** Whether each beat divides in three. */
  isCompound?: boolean;
  /** Melodies over it bend to the minor third and seventh, whatever the mode. */
  isBluesy?: boolean;
}

export function transposeBar({ chords, key }: Bar, semitones: number): Bar {
  const moved = (pitchClass: number): number => (pitchClass + semitones + 24) % 12;
  return {
    chords: chords.map((chord) => chord && { ...chord, root: moved(chord.root) }),
    key: { ...key, tonic: moved(key.tonic) },
  };
}

/** Spreads a bar's chords evenly over its beats, the earlier ones getting any left over. */
export function spreadChords<Item>(chords: Item[], beats: number): Item[] {
  return Array.from(
    { length: beats },
    (_, beat) => chords[Math.floor((beat * chords.length) / beats)],
  );
}
