import { SAMPLE_RATE } from '../../../../backend/dsp/detector';
import type { Chance } from '../../chance';

export function mixInto(
  track: Float32Array,
  atSec: number,
  sound: Float32Array,
  gain: number,
): void {
  const start = Math.max(0, Math.round(atSec * SAMPLE_RATE));
  const length = Math.min(sound.length, track.length - start);
  for (let index = 0; index < length; index++) track[start + index] += gain * sound[index];
}

export function addEcho(samples: Float32Array, delaySec: number, feedback: number): void {
  const delay = Math.round(delaySec * SAMPLE_RATE);
  for (let index = delay; index < samples.length; index++)
    samples[index] += feedback * samples[index - delay];
}

export function addReverb(samples: Float32Array, chance: Chance): void {
  const dry = samples.slice();
  const decaySec = chance.between(0.05, 0.4);
  const wet = chance.between(0.03, 0.2);
  for (let comb = 0; comb < 6; comb++) {
    const delaySec = chance.between(0.02, 0.06);
    const tail = dry.slice();
    addEcho(tail, delaySec, Math.exp(-delaySec / decaySec));
    mixInto(samples, delaySec, tail, wet);
  }
}
