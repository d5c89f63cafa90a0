import { seededRandom } from './synth';

type NoiseColour = 'white' | 'pink' | 'brown';

/** Each low-pass stage as [how closely it follows its input, gain]. Three stages approximate pink. */
// prettier-ignore
const NOISE_STAGES: Record<NoiseColour, number[][]> = {
  white: [[1, 1]],
  pink: [[0.004, 12], [0.05, 3], [0.5, 1]],
  brown: [[0.005, 20]],
};

export function synthesizeNoise(colour: NoiseColour, length: number, seed = 1): Float32Array {
  const random = seededRandom(seed);
  const stages = NOISE_STAGES[colour];
  const levels = stages.map(() => 0);
  return Float32Array.from({ length }, () => {
    const white = 0.4 * (random() - 0.5);
    return stages.reduce((sum, [follow, gain], stage) => {
      levels[stage] += follow * (white - levels[stage]);
      return sum + gain * levels[stage];
    }, 0);
  });
}

/** Syllables of a buzz with gliding pitch through two formants, with hisses and pauses between. */
export function synthesizeSpeech(seconds: number, sampleRate: number, seed = 1): Float32Array {
  const random = seededRandom(Math.imul(seed, 0x9e3779b1));
  const between = (low: number, high: number): number => low + random() * (high - low);
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  const voiceHz = between(90, 230);
  const range = between(0.1, 0.4);
  for (let start = 0; start < samples.length;) {
    const length = Math.round(between(0.1, 0.35) * sampleRate);
    const fromHz = voiceHz * 2 ** between(-range, range);
    const glideHz = fromHz * range * between(-0.6, 0.4);
    const formants = [between(300, 800), between(900, 2300)].map((hz) => ({
      twiceCosine: 2 * Math.cos((2 * Math.PI * hz) / sampleRate),
      last: 0,
      beforeLast: 0,
    }));
    const damping = Math.exp((-Math.PI * 120) / sampleRate);
    const isHiss = random() < 0.15;
    for (let index = 0, phase = 0; index < length && start + index < samples.length; index++) {
      phase = (phase + (fromHz + (glideHz * index) / length) / sampleRate) % 1;
      let sound = isHiss ? between(-0.1, 0.1) : phase - 0.5;
      for (const formant of formants) {
        const rung = damping * (formant.twiceCosine * formant.last - damping * formant.beforeLast);
        sound = 0.2 * sound + rung;
        formant.beforeLast = formant.last;
        formant.last = sound;
      }
      samples[start + index] = 0.3 * sound * Math.sin((Math.PI * index) / length);
    }
    start += length + Math.round((random() < 0.15 ? 0.4 : between(0, 0.06)) * sampleRate);
  }
  return samples;
}

/** The buzz of the mains over a faint hiss. The higher `rollOff`, the duller it is. */
export function synthesizeHum(hz: number, rollOff: number, seconds: number, sampleRate: number) {
  return synthesizeNoise('white', seconds * sampleRate).map((hiss, index) => {
    let buzz = 0;
    for (let harmonic = 1; harmonic <= 20; harmonic++) {
      buzz += Math.sin((2 * Math.PI * hz * harmonic * index) / sampleRate) / harmonic ** rollOff;
    }
    return 0.03 * buzz + 0.01 * hiss;
  });
}
