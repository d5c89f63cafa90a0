import { readFile } from 'node:fs/promises';

import { loadAnalyzer } from '../../dsp/analyzer';
import { SAMPLE_RATE } from '../../dsp/frames';

export const createAnalyzer = await loadAnalyzer((fileName) =>
  readFile(new URL(`../../dsp/models/${fileName}`, import.meta.url)),
);

export function toStereo(mono: Float32Array) {
  const stereo = new Float32Array(2 * mono.length);
  for (let at = 0; at < stereo.length; at++) stereo[at] = mono[at >> 1];
  return stereo;
}

export function hearStereo(...chunks: Float32Array[]) {
  const analyzer = createAnalyzer();
  for (const chunk of chunks) analyzer.push(chunk);
  return analyzer.finish();
}

export const hear = (...chunks: Float32Array[]) => hearStereo(...chunks.map(toStereo));
export const tempoOf = async (...chunks: Float32Array[]) => (await hear(...chunks)).bpm;
export const keyOf = ({ keyTonic, keyMode }) => ({ tonic: keyTonic, mode: keyMode });

export const silence = (seconds: number) => new Float32Array(seconds * SAMPLE_RATE);
export const atDecibels = (samples: Float32Array, decibels: number) =>
  samples.map((sample) => sample * 10 ** (decibels / 20));
