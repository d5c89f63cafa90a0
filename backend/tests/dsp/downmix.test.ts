import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { SAMPLE_RATE } from '../../dsp/frames';
import { createDownmix } from '../../dsp/frontEnd/downmix';
import { synthesizeSong } from '../audio/synth';
import { hearStereo, keyOf } from './hear';

const key = { tonic: 6, mode: 'minor' } as const;
const song = synthesizeSong({ key, bpm: 120, seconds: 8, sampleRate: SAMPLE_RATE });

const panned = (left: number, right: number) =>
  Float32Array.from(
    { length: 2 * song.length },
    (_, at) => song[at >> 1] * (at % 2 ? right : left),
  );

describe('downmix', () => {
  it('averages the channels', () => {
    assert.deepEqual([...createDownmix()(Float32Array.of(1, 0.5, -0.5, 0))], [0.75, -0.25]);
  });

  it('keeps the key of equal, one-sided and opposed channels', async () => {
    for (const [left, right] of [
      [1, 1],
      [1, 0],
      [0, 1],
      [1, -1],
      [-0.8, 1],
    ]) {
      assert.deepEqual(keyOf(await hearStereo(panned(left, right))), key);
    }
  });

  it('keeps the key when a float file holds NaN or infinity', async () => {
    const stereo = panned(1, 1);
    stereo.set([NaN, 0, Infinity, -Infinity, 0, Infinity], 2000);
    assert.deepEqual(keyOf(await hearStereo(stereo)), key);
  });

  it('gives the same samples however the input is chunked', () => {
    const stereo = panned(1, -1);
    const downmix = createDownmix();
    const parts = [stereo.subarray(0, 5000), stereo.subarray(5000)].flatMap((part) => [
      ...downmix(part),
    ]);
    assert.deepEqual(parts, [...createDownmix()(stereo)]);
  });
});
