import { SAMPLE_RATE, strum } from '@/features/chordSound/strum';
import { encodeWav } from '@/features/chordSound/wav';

import { CHORD_STEPS } from '../theory/expectedKeys';

// Jest looks globals up slowly.
const { abs, cos, hypot, max, PI } = Math;
const hzOf = (midi: number) => 440 * 2 ** ((midi - 69) / 12);

/** Goertzel's measure of one frequency, over half a second after the last string is struck. */
function strength(samples: Float32Array, hz: number) {
  const turn = (2 * PI * hz) / SAMPLE_RATE;
  const weight = 2 * cos(turn);
  let last = 0;
  let before = 0;
  for (let index = 0; index < 11_000; index++) {
    const next = samples[2200 + index] * (1 - abs(index / 5500 - 1)) + weight * last - before;
    before = last;
    last = next;
  }
  return hypot(last - before * cos(turn), before * Math.sin(turn));
}

test.each(Object.entries(CHORD_STEPS))(
  'every %s chord sounds its notes, unclipped',
  (quality, steps) => {
    for (let root = 0; root < 12; root++) {
      const samples = strum({ root, quality }, 0);
      const loudest = Array.from({ length: 12 }, (_, note) => ({
        note,
        level: max(...[36, 48, 60, 72].map((octave) => strength(samples, hzOf(octave + note)))),
      })).sort((one, other) => other.level - one.level);
      expect(new Set(loudest.slice(0, steps.length).map(({ note }) => note))).toEqual(
        new Set(steps.map((step) => (root + step) % 12)),
      );
      const peak = samples.reduce((highest, sample) => max(highest, abs(sample)), 0);
      expect(peak).toBeGreaterThan(0.3);
      expect(peak).toBeLessThan(1);
      expect(samples.at(-1)).toBeCloseTo(0, 6);
    }
  },
);

test.each([-40, 0, 25])('a chord is tuned to a recording that is %i cents off', (cents) => {
  const samples = strum({ root: 9, quality: 'maj' }, cents);
  const third = (offset: number) => strength(samples, hzOf(61 + (cents + offset) / 100));
  expect(third(0)).toBeGreaterThan(max(third(-2), third(2)));
});

test('samples become a mono 16-bit WAV file', () => {
  const file = Buffer.from(encodeWav(Float32Array.of(0, 1, -1), 22_050));
  expect(file.toString('hex')).toBe(
    [
      '52494646 2a000000 57415645',
      '666d7420 10000000 0100 0100 22560000 44ac0000 0200 1000',
      '64617461 06000000 0000 ff7f 0180',
    ]
      .join('')
      .replaceAll(' ', ''),
  );
});
