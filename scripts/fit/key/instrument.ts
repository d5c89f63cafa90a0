import { SAMPLE_RATE } from '../../../backend/dsp/detector';
import { midiToHz } from '../../../backend/tests/audio/synth';
import type { Chance } from '../chance';

export type Instrument = (at: number, length: number, midi: number) => void;

const TABLE_SIZE = 1024;
const MAX_HARMONICS = 24;
const SINE = Float32Array.from({ length: TABLE_SIZE }, (_, index) =>
  Math.sin((2 * Math.PI * index) / TABLE_SIZE),
);

/** A random timbre, from sine to saw or square and from pluck to pad, that adds to `track`. */
export function createInstrument(
  track: Float32Array,
  chance: Chance,
  { gain = 1, isVoice = false, isHeld = false, isPure = false } = {},
): Instrument {
  const rollOff = isPure ? chance.between(3, 12) : chance.pick([0.6, 1, 1, 1.3, 1.7, 2.2, 3.5]);
  const evenShare = chance.happens(0.2) ? 0.1 : 1;
  const amplitudes = Array.from(
    { length: MAX_HARMONICS },
    (_, index) => (index % 2 ? evenShare : 1) * chance.between(0.4, 1.2) * (index + 1) ** -rollOff,
  );
  const level = gain / Math.hypot(...amplitudes);
  const decay = Math.exp(-(isVoice || isHeld ? 0 : chance.pick([0, 0.5, 1.5, 3, 6])) / SAMPLE_RATE);
  const release = chance.pick([0.02, 0.05, 0.15, 0.4]) * SAMPLE_RATE;
  const vibratoDepth = isPure ? 0 : chance.between(0, isVoice ? 0.025 : 0.004);
  const detune = isVoice ? 0.25 : chance.between(0, 0.1);
  const tables = new Map<number, Float32Array>();

  function waveTable(hz: number): Float32Array {
    const harmonics = Math.min(MAX_HARMONICS, Math.floor(SAMPLE_RATE / 2 / hz));
    const known = tables.get(harmonics);
    if (known) return known;
    const table = new Float32Array(TABLE_SIZE);
    for (let harmonic = 1; harmonic <= harmonics; harmonic++) {
      for (let index = 0; index < TABLE_SIZE; index++) {
        table[index] += amplitudes[harmonic - 1] * SINE[(index * harmonic) % TABLE_SIZE];
      }
    }
    tables.set(harmonics, table);
    return table;
  }

  return (at, length, midi) => {
    const hz = midiToHz(midi + chance.between(-detune, detune));
    const table = waveTable(hz);
    const start = Math.round(at * SAMPLE_RATE);
    const count = Math.min(track.length - start, Math.round(length * SAMPLE_RATE + release));
    const step = (hz * TABLE_SIZE) / SAMPLE_RATE;
    let phase = chance.below(TABLE_SIZE);
    let envelope = level * chance.between(0.7, 1.1);
    for (let index = 0; index < count; index++) {
      phase += step * (1 + vibratoDepth * SINE[(index >> 1) & (TABLE_SIZE - 1)]);
      envelope *= decay;
      const fade = Math.min(1, index / 60, (count - index) / release);
      track[start + index] += envelope * fade * table[phase & (TABLE_SIZE - 1)];
    }
  };
}
