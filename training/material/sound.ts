import { execFileSync } from 'node:child_process';

import { createFrontEnd, type Frames, SAMPLE_RATE } from '../../backend/dsp/frames';
import { realFft } from '../../backend/dsp/frontEnd/fft';
import type { Chance } from './chance';

/** Mono samples at `SAMPLE_RATE` from ffmpeg's `inputArgs`. */
export function decode(inputArgs: string[], input?: Buffer): Float32Array {
  const output = ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le', 'pipe:1'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', ...inputArgs, ...output], {
    input,
    maxBuffer: 2 ** 30,
  });
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function framesOf(samples: Float32Array): Frames {
  const frontEnd = createFrontEnd();
  frontEnd.push(samples);
  return frontEnd.finish();
}

export function levelOf(samples: Float32Array): number {
  let power = 1e-20;
  for (let at = 0; at < samples.length; at++) power += samples[at] * samples[at];
  return Math.sqrt(power / samples.length);
}

/** Adds `other` at `decibels` against the level of `samples`. */
export function mix(samples: Float32Array, other: Float32Array, decibels: number): Float32Array {
  const gain = (10 ** (decibels / 20) * levelOf(samples)) / levelOf(other);
  const mixed = samples.slice();
  for (let at = 0; at < Math.min(mixed.length, other.length); at++) mixed[at] += gain * other[at];
  return mixed;
}

/** Plays `speed` times as fast, and higher with it. */
export function resample(samples: Float32Array, speed: number): Float32Array {
  const output = new Float32Array(Math.floor((samples.length - 3) / speed));
  for (let at = 0; at < output.length; at++) {
    const index = Math.floor(at * speed);
    const t = at * speed - index;
    const a = samples[Math.max(0, index - 1)];
    const b = samples[index];
    const c = samples[index + 1];
    const d = samples[index + 2];
    output[at] =
      b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  }
  return output;
}

const FFT_SIZE = 2 ** 17;

/** Keeps the length and the timing: the response counts from its first strong sample. */
export function convolve(samples: Float32Array, response: Float32Array): Float32Array {
  const peak = response.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const delay = response.findIndex((sample) => Math.abs(sample) > 0.3 * peak);
  const fft = realFft(FFT_SIZE);
  const buffer = fft.buffer();
  buffer.fill(0).set(response);
  fft.forward();
  const filter = buffer.slice();
  const output = new Float32Array(samples.length + FFT_SIZE);
  const blockSize = FFT_SIZE - response.length;
  for (let start = 0; start < samples.length; start += blockSize) {
    buffer.fill(0).set(samples.subarray(start, start + blockSize));
    fft.forward();
    buffer[0] = buffer[1] = 0;
    for (let at = 2; at < FFT_SIZE; at += 2) {
      const real = buffer[at];
      buffer[at] = real * filter[at] - buffer[at + 1] * filter[at + 1];
      buffer[at + 1] = real * filter[at + 1] + buffer[at + 1] * filter[at];
    }
    fft.backward();
    for (let at = 0; at < FFT_SIZE; at++) output[start + at] += buffer[at] / FFT_SIZE;
  }
  return output.subarray(delay, delay + samples.length);
}

/** From white through pink to brown. */
export function drawNoise(length: number, chance: Chance): Float32Array {
  const [slowGain, middleGain, whiteGain] = chance.pick([
    [0, 0, 1],
    [12, 3, 0.5],
    [12, 3, 0.5],
    [20, 0, 0],
  ]);
  const noise = new Float32Array(length);
  for (let at = 0, slow = 0, middle = 0; at < length; at++) {
    const white = chance.between(-0.1, 0.1);
    slow += 0.005 * (white - slow);
    middle += 0.06 * (white - middle);
    noise[at] = slowGain * slow + middleGain * middle + whiteGain * white;
  }
  return noise;
}
