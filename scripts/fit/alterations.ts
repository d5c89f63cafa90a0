import { SAMPLE_RATE } from '../../backend/dsp/detector';
import type { Chance } from './chance';

/** Plays the samples faster or slower, which moves their pitch. */
export function transposed(samples: Float32Array, semitones: number): Float32Array {
  const speed = 2 ** (semitones / 12);
  const result = new Float32Array(Math.floor((samples.length - 2) / speed));
  for (let index = 0; index < result.length; index++) {
    const whole = Math.floor(index * speed);
    result[index] =
      samples[whole] + (index * speed - whole) * (samples[whole + 1] - samples[whole]);
  }
  return result;
}

/** Scales what lies below `hz` by `gain`. */
export function shelved(samples: Float32Array, hz: number, gain: number): Float32Array {
  const follow = 1 - Math.exp((-2 * Math.PI * hz) / SAMPLE_RATE);
  const result = new Float32Array(samples.length);
  let low = 0;
  for (let index = 0; index < samples.length; index++) {
    low += follow * (samples[index] - low);
    result[index] = samples[index] + (gain - 1) * low;
  }
  return result;
}

function loudness(samples: Float32Array): number {
  let energy = 1e-12;
  for (let index = 0; index < samples.length; index++) energy += samples[index] ** 2;
  return Math.sqrt(energy / samples.length);
}

/** Adds `other`, repeated as needed, at `level` times the loudness of `samples`. */
export function mixed(samples: Float32Array, other: Float32Array, level: number): Float32Array {
  const gain = (level * loudness(samples)) / loudness(other);
  const result = samples.slice();
  for (let index = 0; index < result.length; index++)
    result[index] += gain * other[index % other.length];
  return result;
}

/** White noise with more or less of a rumble. */
export function randomNoise(seconds: number, chance: Chance): Float32Array {
  const white = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (let index = 0; index < white.length; index++) white[index] = chance.between(-0.02, 0.02);
  return shelved(white, chance.between(20, 600), chance.pick([1, 4, 10, 100]));
}

interface Reflection {
  seconds: number;
  gain: number;
}

/** A small speaker, the reflections and some noise. */
function inRoom(samples: Float32Array, chance: Chance, reflect: () => Reflection[]): Float32Array {
  const cutoff = chance.between(100, 300);
  const direct = shelved(shelved(samples, cutoff, 0), cutoff, 0);
  const result = direct.slice();
  for (const { seconds, gain } of reflect()) {
    const delay = Math.round(seconds * SAMPLE_RATE);
    for (let index = delay; index < result.length; index++)
      result[index] += gain * direct[index - delay];
  }
  return mixed(result, randomNoise(7, chance), chance.between(0.02, 0.3));
}

/** A room with a few distinct echoes. */
export function inRandomRoom(samples: Float32Array, chance: Chance): Float32Array {
  return inRoom(samples, chance, () =>
    Array.from({ length: chance.below(6) }, () => ({
      seconds: chance.between(0.005, 0.12),
      gain: chance.between(0.1, 0.5),
    })),
  );
}

/** A room whose 60 reflections fade 60 dB in 0.5 s, and together lie 0 to 10 dB under the sound. */
export function inReverberantRoom(samples: Float32Array, chance: Chance): Float32Array {
  return inRoom(samples, chance, () => {
    const delays = Array.from({ length: 60 }, () => chance.between(0.003, 0.2));
    const gains = delays.map((seconds) => chance.pick([-1, 1]) * 10 ** (-6 * seconds));
    const scale = 10 ** chance.between(-0.5, 0) / Math.hypot(...gains);
    return delays.map((seconds, index) => ({ seconds, gain: scale * gains[index] }));
  });
}

/** The same music in another mix, and as often as `roomShare` in a room, at the same pitch. */
export function remixed(
  samples: Float32Array,
  drums: Float32Array[],
  roomShare: number,
  chance: Chance,
): Float32Array {
  const toned = shelved(samples, chance.between(100, 1200), 2 ** chance.between(-2, 2));
  const band = chance.happens(0.4)
    ? mixed(toned, chance.pick(drums), chance.between(0.3, 1.4))
    : toned;
  if (!chance.happens(roomShare)) return band;
  return chance.pick([inRandomRoom, inReverberantRoom])(band, chance);
}
