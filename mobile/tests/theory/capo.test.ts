import { capoPositions, clampTranspose, transposeKey } from '@/features/theory/capo';
import { keyName } from '@/features/theory/keys';

import { EXPECTED_KEYS } from './expectedKeys';

// A guitarist's capo chart, by the key that sounds, in chromatic order.
const CHART = {
  major: [
    ['C', '0 C, 3 A, 5 G'],
    ['D♭', '1 C, 4 A, 6 G'],
    ['D', '0 D, 2 C, 5 A, 7 G'],
    ['E♭', '1 D, 3 C, 6 A'],
    ['E', '0 E, 2 D, 4 C, 7 A'],
    ['F', '1 E, 3 D, 5 C'],
    ['F♯', '2 E, 4 D, 6 C'],
    ['G', '0 G, 3 E, 5 D, 7 C'],
    ['A♭', '1 G, 4 E, 6 D'],
    ['A', '0 A, 2 G, 5 E, 7 D'],
    ['B♭', '1 A, 3 G, 6 E'],
    ['B', '2 A, 4 G, 7 E'],
  ],
  minor: [
    ['C', '3 Am'],
    ['C♯', '4 Am'],
    ['D', '0 Dm, 5 Am'],
    ['E♭', '1 Dm, 6 Am'],
    ['E', '0 Em, 2 Dm, 7 Am'],
    ['F', '1 Em, 3 Dm'],
    ['F♯', '2 Em, 4 Dm'],
    ['G', '3 Em, 5 Dm'],
    ['G♯', '4 Em, 6 Dm'],
    ['A', '0 Am, 5 Em, 7 Dm'],
    ['B♭', '1 Am, 6 Em'],
    ['B', '2 Am, 7 Em'],
  ],
};

const SHAPES = {
  C: 'I C, IV F, V G',
  G: 'I G, IV C, V D',
  D: 'I D, IV G, V A',
  A: 'I A, IV D, V E',
  E: 'I E, IV A, V B',
  Am: 'i Am, iv Dm, v Em',
  Em: 'i Em, iv Am, v Bm',
  Dm: 'i Dm, iv Gm, v Am',
};

test.each(EXPECTED_KEYS)('$name follows the chart at all 23 shifts', ({ key }) => {
  const chart = CHART[key.mode];
  const threeOctaves = [...chart, ...chart, ...chart];
  for (let shift = -11; shift <= 11; shift++) {
    const [tonic, rows] = threeOctaves[12 + key.tonic + shift];
    const transposed = transposeKey(key, shift);
    const positions = capoPositions(transposed);
    expect(keyName(transposed)).toBe(`${tonic} ${key.mode}`);
    expect(positions.map(({ fret, shapes }) => `${fret} ${shapes[0].symbol}`).join(', ')).toBe(
      rows,
    );
    for (const { shapes } of positions) {
      const chords = shapes.map(({ place, symbol }) => `${place.numeral} ${symbol}`);
      expect(chords.join(', ')).toBe(SHAPES[shapes[0].symbol]);
    }
  }
});

test('a shift stays within 11 semitones', () => {
  expect([-12, -11, 0, 11, 12].map(clampTranspose)).toEqual([-11, -11, 0, 11, 11]);
});
