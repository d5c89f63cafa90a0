import { SAMPLE_RATE } from '../../../../backend/dsp/detector';
import { midiToHz } from '../../../../backend/tests/audio/synth';
import type { Chance } from '../../chance';

/** Renders a note of a pitched instrument. */
export type Voice = (midi: number, seconds: number) => Float32Array;

const TABLE_SIZE = 512;

export function render(seconds: number, wave: (time: number) => number): Float32Array {
  const samples = new Float32Array(Math.ceil(seconds * SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) samples[index] = wave(index / SAMPLE_RATE);
  return samples;
}

/** A falling sine with a burst of noise: by its settings a kick, a snare, a tom or a cymbal. */
function drum(
  chance: Chance,
  hz: number,
  decaySec: number,
  noise: number,
  hiss: number,
): Float32Array {
  const sweep = chance.between(0, 4);
  const noiseSec = noise < 0.3 ? 0.01 : decaySec;
  let previous = 0;
  return render(5 * decaySec, (time) => {
    const white = chance.between(-1, 1);
    const coloured = white - hiss * previous;
    previous = white;
    const tone = Math.sin(2 * Math.PI * (hz * time + sweep * (1 - Math.exp(-40 * time))));
    return (
      (1 - noise) * tone * Math.exp(-time / decaySec) +
      noise * coloured * Math.exp(-time / noiseSec)
    );
  });
}

export function drawKit(chance: Chance): Record<'kick' | 'snare' | 'hat' | 'tom', Float32Array> {
  const { between } = chance;
  return {
    kick: drum(chance, between(42, 75), between(0.03, 0.16), between(0.02, 0.25), -0.8),
    snare: drum(
      chance,
      between(160, 330),
      between(0.02, 0.09),
      between(0.4, 0.95),
      between(-0.9, 0.4),
    ),
    hat: drum(chance, 0, between(0.008, 0.05), 1, between(0.6, 1)),
    tom: drum(chance, between(120, 900), between(0.015, 0.08), between(0.05, 0.4), 0),
  };
}

/** A metronome's beep, tick or burst. */
export function drawClick(chance: Chance): Float32Array {
  return drum(
    chance,
    chance.between(400, 3000),
    0.001 * 2 ** chance.between(-1, 4),
    chance.pick([0, 0, 0.3, 1]),
    0,
  );
}

/** Two detuned oscillators that grow duller as they fade: a pluck, keys, a lead or a pad. */
export function drawVoice(chance: Chance, attackSec: number, decaySec: number): Voice {
  const slope = chance.between(0.8, 2.5);
  const partials = Array.from(
    { length: 10 },
    (_, index) => chance.between(0.3, 1) / (index + 1) ** slope,
  );
  const detune = chance.happens(0.5) ? 1 : 1 + chance.between(0, 0.008);
  const releaseSec = chance.between(0.02, 0.1) + attackSec;
  const fade = Math.exp(-1 / (decaySec * SAMPLE_RATE));
  const dulling = chance.pick([0, 0.5, 1]);
  const tables = new Map<number, Float32Array>();

  function tableFor(midi: number): Float32Array {
    const audible = partials.slice(0, Math.floor(SAMPLE_RATE / 2 / midiToHz(midi)));
    const table =
      tables.get(audible.length) ??
      Float32Array.from({ length: TABLE_SIZE }, (_, at) =>
        audible.reduce(
          (sum, gain, index) =>
            sum + gain * Math.sin((2 * Math.PI * (index + 1) * at) / TABLE_SIZE),
          0,
        ),
      );
    tables.set(audible.length, table);
    return table;
  }

  return (midi, seconds) => {
    const table = tableFor(midi);
    const step = (midiToHz(midi) * TABLE_SIZE) / SAMPLE_RATE;
    const offset = chance.below(TABLE_SIZE / 3);
    const samples = new Float32Array(Math.ceil((seconds + releaseSec) * SAMPLE_RATE));
    const rise = 1 / (attackSec * SAMPLE_RATE);
    const fall = 1 / (releaseSec * SAMPLE_RATE);
    let level = 1;
    let filtered = 0;
    for (let index = 0; index < samples.length; index++) {
      const wave =
        table[(index * step) & (TABLE_SIZE - 1)] +
        table[(offset + index * step * detune) & (TABLE_SIZE - 1)];
      level *= fade;
      filtered += (1 - 0.9 * dulling * (1 - level)) * (wave - filtered);
      samples[index] =
        filtered * level * Math.min(1, index * rise, (samples.length - index) * fall);
    }
    return samples;
  };
}
