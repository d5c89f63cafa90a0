import * as fc from 'fast-check';

import { chordGridLayout, keyGridLayout, TILE_GAP } from '@/features/result/gridLayout';
import { nearestAngle } from '@/features/result/panels/circle/geometry';

const sum = (rows: number[]) => rows.reduce((total, count) => total + count, 0);

test.each([
  [248, 1, [2, 3, 2], 'compact'],
  [288, 1, [4, 3], 'compact'],
  [398, 1, [4, 3], 'regular'],
  [549, 1, [4, 3], 'roomy'],
  [862, 1, [7], 'roomy'],
  [358, 2, [1, 2, 2, 2], 'compact'],
  [862, 2, [4, 3], 'regular'],
])('%i points at text size %d give rows of %j', (width, textScale, rows, size) => {
  expect(chordGridLayout(width, textScale, false)).toMatchObject({ rows, size });
});

test('a tablet spends its height on two rows of cards that need no abbreviations', () => {
  expect(chordGridLayout(736, 1, true)).toMatchObject({ rows: [4, 3], size: 'roomy' });
});

test('at any size, every tile has a place that a thumb can hit, and more width never costs a column', () => {
  const widths = fc.integer({ min: 200, max: 1400 });
  const textScales = fc.double({ min: 0.8, max: 3.5, noNaN: true });
  fc.assert(
    fc.property(widths, textScales, (width, textScale) => {
      for (const [layOut, tiles] of [
        [(width, textScale) => chordGridLayout(width, textScale, false), 7],
        [keyGridLayout, 12],
      ] as const) {
        const { columns, rows } = layOut(width, textScale);
        expect(sum(rows)).toBe(tiles);
        expect(Math.max(...rows)).toBe(columns);
        expect((width + TILE_GAP) / columns - TILE_GAP).toBeGreaterThanOrEqual(44);
        expect(layOut(width + 40, textScale).columns).toBeGreaterThanOrEqual(columns);
      }
    }),
    { seed: 1 },
  );
});

test('marks on the circle turn the short way round', () => {
  expect([nearestAngle(11, 0), nearestAngle(0, 330), nearestAngle(2, -330)]).toEqual([
    -30, 360, -300,
  ]);
});
