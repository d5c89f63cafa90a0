import assert from 'node:assert/strict';
import { it } from 'node:test';

import { SAMPLE_RATE } from '../../dsp/frames';
import { synthesizeSong } from '../audio/synth';
import { hear, keyOf } from './hear';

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

for (const [name, mode, chords] of LOOPS) {
  it(`a loop of ${name} is in the key of its first chord, not its relative`, async () => {
    for (const [tonic, bpm, bars, drums] of [
      [0, 120, 4, true],
      [3, 90, 4, false],
      [6, 140, 8, true],
      [9, 100, 8, false],
    ] as const) {
      const key = { tonic, mode };
      const options = {
        key,
        chords,
        bpm,
        drums,
        seconds: (240 * bars) / bpm,
        sampleRate: SAMPLE_RATE,
      };
      assert.deepEqual(keyOf(await hear(synthesizeSong(options))), key);
    }
  });
}
