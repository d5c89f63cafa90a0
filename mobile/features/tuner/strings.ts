export type TunerMode = 'guitar' | 'bass';

export interface InstrumentString {
  note: string;
  octave: number;
  freqHz: number;
}

/** Standard tuning, from the lowest string up. */
export const STRINGS: Record<TunerMode, readonly InstrumentString[]> = {
  guitar: [
    { note: 'E', octave: 2, freqHz: 82.41 },
    { note: 'A', octave: 2, freqHz: 110 },
    { note: 'D', octave: 3, freqHz: 146.83 },
    { note: 'G', octave: 3, freqHz: 196 },
    { note: 'B', octave: 3, freqHz: 246.94 },
    { note: 'E', octave: 4, freqHz: 329.63 },
  ],
  bass: [
    { note: 'E', octave: 1, freqHz: 41.2 },
    { note: 'A', octave: 1, freqHz: 55 },
    { note: 'D', octave: 2, freqHz: 73.42 },
    { note: 'G', octave: 2, freqHz: 98 },
  ],
};
