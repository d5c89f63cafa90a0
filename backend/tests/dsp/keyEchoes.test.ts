import assert from 'node:assert/strict';
import { it } from 'node:test';

import { SAMPLE_RATE } from '../../dsp/detector';
import { echoCancellingGains } from '../../dsp/key/echoes';
import { createPeakCollector, FRAME_SIZE, POSITIONS_PER_BIN } from '../../dsp/key/peaks';
import { synthesizeNoise } from '../audio/unpitched';

const noise = synthesizeNoise('pink', 20 * SAMPLE_RATE);

function gainsFor(samples: Float32Array) {
  const collector = createPeakCollector();
  collector.push(samples);
  return echoCancellingGains(collector.finish().logSpectrum);
}

it('leaves audio without echoes alone', () => {
  assert.ok(gainsFor(noise).every((gain) => gain === 1));
});

it('raises what an echo cancels and lowers what it doubles, down to the bass', () => {
  const delay = 256;
  const gains = gainsFor(noise.map((sample, at) => sample + 0.5 * (noise[at - delay] ?? 0)));
  const combSpacing = (FRAME_SIZE / delay) * POSITIONS_PER_BIN;
  for (const tooth of [2, 9, 40]) {
    assert.ok(gains[tooth * combSpacing] < 0.75);
    assert.ok(gains[(tooth + 0.5) * combSpacing] > 1.33);
  }
});
