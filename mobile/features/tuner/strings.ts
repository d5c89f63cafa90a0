import { midiToHz } from './pitch/notes';

export type TunerMode = 'guitar' | 'bass';

export interface InstrumentString {
  note: string;
  octave: number;
  midi: number;
  freqHz: number;
}

export interface Tuning {
  name: string;
  /** Fits beside the instruments on the narrowest phone. */
  shortName: string;
  /** From the lowest string up. */
  strings: readonly InstrumentString[];
}

const SHARP_NAMES = ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'];
const FLAT_NAMES = ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'];

export function stringAt(midi: number, names = SHARP_NAMES): InstrumentString {
  return {
    note: names[midi % 12],
    octave: Math.floor(midi / 12) - 1,
    midi,
    freqHz: midiToHz(midi),
  };
}

// Players say E flat tuning, never D sharp.
const tuning = (name: string, midis: number[], shortName = name): Tuning => ({
  name,
  shortName,
  strings: midis.map((midi) => stringAt(midi, FLAT_NAMES)),
});

const GUITAR = [
  tuning('Standard', [40, 45, 50, 55, 59, 64]),
  tuning('Drop D', [38, 45, 50, 55, 59, 64]),
  tuning('Half step down', [39, 44, 49, 54, 58, 63], 'Half step'),
  tuning('DADGAD', [38, 45, 50, 55, 57, 62]),
  tuning('Open G', [38, 43, 50, 55, 59, 62]),
];

/** A bass has the guitar's four lowest strings, an octave down. */
const onBass = ({ name, shortName, strings }: Tuning): Tuning =>
  tuning(
    name,
    strings.slice(0, 4).map(({ midi }) => midi - 12),
    shortName,
  );

/** Standard comes first. */
export const TUNINGS: Record<TunerMode, readonly Tuning[]> = {
  guitar: GUITAR,
  bass: GUITAR.slice(0, 3).map(onBass),
};
