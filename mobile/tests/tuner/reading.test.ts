import * as fc from 'fast-check';

import { formatCents, readPitch, verdictOf } from '@/features/tuner/reading';
import { TUNINGS } from '@/features/tuner/strings';

const [STANDARD] = TUNINGS.guitar;
const A_STRING = STANDARD.strings[1];

it('has each tuning’s strings, and names their pitches as the tuning does', () => {
  const namesOf = (tuning) =>
    tuning.strings
      .map(({ freqHz }) => readPitch(freqHz, tuning, null))
      .map(({ note, octave }) => note + octave)
      .join(' ');
  const listOf = (mode) => TUNINGS[mode].map((tuning) => `${tuning.name}: ${namesOf(tuning)}`);
  expect(listOf('guitar')).toEqual([
    'Standard: E2 A2 D3 G3 B3 E4',
    'Drop D: D2 A2 D3 G3 B3 E4',
    'Half step down: E♭2 A♭2 D♭3 G♭3 B♭3 E♭4',
    'DADGAD: D2 A2 D3 G3 A3 D4',
    'Open G: D2 G2 D3 G3 B3 D4',
  ]);
  expect(listOf('bass')).toEqual([
    'Standard: E1 A1 D2 G2',
    'Drop D: D1 A1 D2 G2',
    'Half step down: E♭1 A♭1 D♭2 G♭2',
  ]);
  expect(STANDARD.strings.map(({ freqHz }) => freqHz.toFixed(2)).join(' ')).toBe(
    '82.41 110.00 146.83 196.00 246.94 329.63',
  );
});

it('starts each octave at C', () => {
  expect(readPitch(246.94, STANDARD, null)).toMatchObject({ note: 'B', octave: 3 });
  expect(readPitch(261.63, STANDARD, null)).toMatchObject({ note: 'C', octave: 4 });
});

it('is never more than 50 cents from a note while unlocked', () => {
  fc.assert(
    fc.property(fc.double({ min: 30, max: 1000, noNaN: true }), (hz) => {
      expect(Math.abs(readPitch(hz, STANDARD, null).cents)).toBeLessThanOrEqual(50.001);
    }),
    { seed: 6 },
  );
});

it.each([
  [-601, 'wrongString'],
  [-599, 'flat'],
  [-5.6, 'flat'],
  [-5.4, 'inTune'],
  [5.4, 'inTune'],
  [5.6, 'sharp'],
  [599, 'sharp'],
  [601, 'wrongString'],
])('judges %d cents from a locked string as %s', (cents, verdict) => {
  expect(verdictOf(readPitch(110 * 2 ** (cents / 1200), STANDARD, A_STRING))).toBe(verdict);
});

it('calls a note in tune exactly when the figure shown is 5 cents or less', () => {
  fc.assert(
    fc.property(fc.double({ min: 109.4, max: 110.6, noNaN: true }), (hz) => {
      const reading = readPitch(hz, STANDARD, null);
      const shown = Number(/\d+/.exec(formatCents(reading.cents))[0]);
      expect(verdictOf(reading) === 'inTune').toBe(shown <= 5);
    }),
    { seed: 6, examples: [[110.335], [109.666]] },
  );
});

it('writes cents with a sign, and zero without one', () => {
  expect([31.2, -1.2, -0.3].map(formatCents)).toEqual(['+31 cents', '−1 cent', '0 cents']);
});
