import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createAnalyser } from '../../dsp/analyser';
import { SAMPLE_RATE } from '../../dsp/detector';
import { synthesizeSong } from '../audio/synth';

const major = (root) => [root, root + 4, root + 7];
const minor = (root) => [root, root + 3, root + 7];

// Each major loop has the same four chords as the minor loop after it.
const LOOPS = [
  ['I V vi IV', 'major', [major(0), major(7), minor(9), major(5)]],
  ['i VI III VII', 'minor', [minor(0), major(8), major(3), major(10)]],
  ['I vi IV V', 'major', [major(0), minor(9), major(5), major(7)]],
  ['i III VII VI', 'minor', [minor(0), major(3), major(10), major(8)]],
  ['I vi ii V', 'major', [major(0), minor(9), minor(2), major(7)]],
  ['i iv VII III', 'minor', [minor(0), minor(5), major(10), major(3)]],
] as const;

function keyOf(options) {
  const mono = synthesizeSong({ sampleRate: SAMPLE_RATE, ...options });
  const analyser = createAnalyser();
  analyser.push(Float32Array.from({ length: 2 * mono.length }, (_, at) => mono[at >> 1]));
  const { keyTonic, keyMode } = analyser.finish();
  return { tonic: keyTonic, mode: keyMode };
}

for (const [name, mode, chords] of LOOPS) {
  it(`a loop of ${name} is in the key of its first chord, not its relative`, () => {
    for (const [tonic, bpm, bars, drums] of [
      [0, 120, 4, true],
      [3, 90, 4, false],
      [6, 140, 8, true],
      [9, 100, 8, false],
    ] as const) {
      const key = { tonic, mode };
      assert.deepEqual(keyOf({ key, chords, bpm, drums, seconds: (240 * bars) / bpm }), key);
    }
  });
}
