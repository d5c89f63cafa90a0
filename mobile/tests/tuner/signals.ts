interface ToneOptions {
  seconds?: number;
  sampleRate?: number;
  /** The amplitude of each harmonic, fixed or as a function of time. */
  partials?: (number | ((time: number) => number))[];
}

export const PLUCKED = [0.2, 0.15, 0.08, 0.05, 0.03, 0.02];

export function tone(
  hz: number,
  { seconds = 0.3, sampleRate = 44_100, partials = PLUCKED }: ToneOptions = {},
) {
  const { sin, PI } = Math;
  return new Float32Array(Math.round(seconds * sampleRate)).map((_, index) => {
    const time = index / sampleRate;
    return partials.reduce<number>((sum, partial, harmonic) => {
      const amplitude = typeof partial === 'number' ? partial : partial(time);
      return sum + amplitude * sin(2 * PI * hz * (harmonic + 1) * time + harmonic);
    }, 0);
  });
}

/** Seeded noise: white at `brightness` 1, a rumble near 0. */
export function noise(seconds: number, brightness = 1, seed = 1) {
  const gain = 0.2 / Math.sqrt(brightness);
  let value = 0;
  return new Float32Array(seconds * 44_100).map(() => {
    seed = (seed * 16_807) % 2_147_483_647;
    value += brightness * (seed / 2 ** 30 - 1 - value);
    return gain * value;
  });
}

export const mix = (a: Float32Array, b: Float32Array) => a.map((sample, i) => sample + b[i]);

export const levelDb = (samples: Float32Array) =>
  10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);

export function atLevel(samples: Float32Array, db: number) {
  const gain = 10 ** ((db - levelDb(samples)) / 20);
  return samples.map((sample) => gain * sample);
}

/** The overtones of three kinds of mains hum. */
export const HUMS = {
  supply: [1, 0.5, 0.33, 0.25, 0.2, 0.16],
  transformer: [1, 0, 0.6, 0, 0.35, 0, 0.2],
  buzz: [0.3, 1, 0.5, 0.6, 0.3, 0.4, 0.2, 0.2],
};

/** A string that fades by 9 dB a second, and its overtones faster. */
export function pluck(hz: number, options: ToneOptions) {
  const partials = PLUCKED.map(
    (amplitude, harmonic) => (time: number) => amplitude * Math.exp(-(1 + 0.3 * harmonic) * time),
  );
  return tone(hz, { ...options, partials });
}
