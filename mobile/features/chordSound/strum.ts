import { type Harmony, QUALITIES } from '@/features/theory/chords';
import { pitchClass } from '@/features/theory/keys';

export const SAMPLE_RATE = 22_050;

const LENGTH = Math.round(1.5 * SAMPLE_RATE);
const FADE_LENGTH = Math.round(0.4 * SAMPLE_RATE);
const STRING_GAP = Math.round(0.022 * SAMPLE_RATE);
/** A2 in MIDI. Phone speakers lose what is lower. */
const LOWEST_ROOT = 45;
/** Where the pick meets the string, as a share of its length. */
const PICK_POINT = 0.22;
const DECAY_PER_SEC = 1.1;
const STRING_LEVEL = 0.26;

/** A strummed chord in root position, `cents` away from A4 = 440 Hz. Every root is voiced alike. */
export function strum({ root, quality }: Harmony, cents: number): Float32Array {
  const [, third, fifth, seventh = 12] = QUALITIES[quality].steps;
  const bass = LOWEST_ROOT + pitchClass(root - LOWEST_ROOT);
  const mix = new Float32Array(LENGTH);
  [0, fifth, seventh, 12 + third, 12 + fifth].forEach((above, string) => {
    const hz = 440 * 2 ** ((bass + above - 69 + cents / 100) / 12);
    addPluck(mix, string * STRING_GAP, hz);
  });
  for (let left = 0; left < FADE_LENGTH; left++) mix[LENGTH - 1 - left] *= left / FADE_LENGTH;
  return mix;
}

/** A Karplus–Strong string: three multiplications a sample, since Hermes has no JIT. */
function addPluck(mix: Float32Array, start: number, hz: number): void {
  // The loop's smoothing delays by half a sample, and interpolation supplies the fraction.
  const delay = SAMPLE_RATE / hz - 0.5;
  const period = Math.floor(delay);
  const fraction = delay - period;
  const gain = Math.exp(-DECAY_PER_SEC / hz) / 2;
  const newWeight = gain * (1 - fraction);
  const oldWeight = gain * fraction;

  const pulse = Math.round(PICK_POINT * period);
  const loop = new Float32Array(period).fill((-STRING_LEVEL * pulse) / period);
  loop.fill(STRING_LEVEL * (1 - pulse / period), 0, pulse);

  let previous = 0;
  let oldest = 0;
  for (let index = start, at = 0, end = mix.length; index < end; index++) {
    const newest = loop[at];
    const sample = newWeight * newest + gain * previous + oldWeight * oldest;
    loop[at] = sample;
    mix[index] += sample;
    oldest = previous;
    previous = newest;
    if (++at === period) at = 0;
  }
}
