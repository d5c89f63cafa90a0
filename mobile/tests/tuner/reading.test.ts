import * as fc from 'fast-check';

import { formatCents, readPitch, verdictOf } from '@/features/tuner/reading';
import { STRINGS } from '@/features/tuner/strings';

const A_STRING = STRINGS.guitar[1];

it.each([...STRINGS.guitar, ...STRINGS.bass])('names $freqHz Hz $note$octave', (string) => {
  const reading = readPitch(string.freqHz, null);
  expect(reading).toMatchObject(string);
  expect(verdictOf(reading)).toBe('inTune');
});

it('starts each octave at C', () => {
  expect(readPitch(246.94, null)).toMatchObject({ note: 'B', octave: 3 });
  expect(readPitch(261.63, null)).toMatchObject({ note: 'C', octave: 4 });
});

it('is never more than 50 cents from a note while unlocked', () => {
  fc.assert(
    fc.property(fc.double({ min: 30, max: 1000, noNaN: true }), (hz) => {
      expect(Math.abs(readPitch(hz, null).cents)).toBeLessThanOrEqual(50.001);
    }),
    { seed: 6 },
  );
});

it.each([
  [-601, 'wrongString'],
  [-599, 'flat'],
  [-5.1, 'flat'],
  [-4.9, 'inTune'],
  [4.9, 'inTune'],
  [5.1, 'sharp'],
  [599, 'sharp'],
  [601, 'wrongString'],
])('judges %d cents from a locked string as %s', (cents, verdict) => {
  expect(verdictOf(readPitch(110 * 2 ** (cents / 1200), A_STRING))).toBe(verdict);
});

it('writes cents with a sign, and zero without one', () => {
  expect([31.2, -1.2, -0.3].map(formatCents)).toEqual(['+31 cents', '−1 cent', '0 cents']);
});
