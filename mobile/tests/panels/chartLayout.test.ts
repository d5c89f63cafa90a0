import * as fc from 'fast-check';

import { createPanelScroll } from '@/features/result/layout/panelScroll';
import { symbolWidth } from '@/features/result/panels/chords/chordType';
import { fitChords, layOutChart } from '@/features/result/panels/song/chartLayout';
import { buildChart } from '@/features/theory/chart';

import { sampleAnalysis } from '../support/sampleAnalysis';
import { writtenTimeline } from '../theory/writtenTimeline';

const barsOf = (text, options?) =>
  buildChart(writtenTimeline(text, options), sampleAnalysis()).bars;
const rowLengths = (bars, width, textScale = 1) =>
  layOutChart(bars, width, textScale).rows.map((row) => row.bars.length);

test('phrases line up in fours, after a pickup and after a change of key', () => {
  const keys = [
    { startSec: 0, endSec: 12.5, tonic: 9, mode: 'minor' },
    { startSec: 12.5, endSec: 20, tonic: 0, mode: 'major' },
  ];
  const bars = barsOf(`E${'| Am . . . | G . . .'.repeat(4)}`, { pickup: true, keys });
  expect(rowLengths(bars, 288)).toEqual([1, 4, 2, 2]);
  expect(rowLengths(bars, 358, 2)).toEqual([1, 2, 2, 2, 2]);
});

test('a song of crowded bars gets wider ones', () => {
  const bars = barsOf('Am Dm E7 Am | F G7 Dm E7 | Am . . . | E7 . . .');
  expect(rowLengths(bars, 358)).toEqual([2, 2]);
  expect(rowLengths(bars, 900)).toEqual([4]);
});

test('any bar’s chords fit it, and a thumb can hit it', () => {
  const symbols = fc.shuffledSubarray('C F#m7 Bbmaj7 G#dim E7 Am Db'.split(' '), { minLength: 2 });
  const widths = fc.integer({ min: 240, max: 1000 });
  fc.assert(
    fc.property(symbols, widths, fc.constantFrom(0.85, 1, 2, 3), (words, width, textScale) => {
      const bars = barsOf(words.join(' '));
      const { barSize } = layOutChart(bars, width, textScale);
      const { size, lines } = fitChords(bars[0].chords, barSize);
      expect(Math.min(barSize.width, barSize.height)).toBeGreaterThanOrEqual(44);
      expect(lines.flat()).toHaveLength(words.length);
      for (const line of lines) {
        const needed = line.reduce((sum, { chord }) => sum + size * symbolWidth(chord), 0);
        expect(needed).toBeLessThan(barSize.width);
      }
    }),
    { seed: 1 },
  );
});

test('a scroll is the user’s unless it nears where the app sent the page', () => {
  jest.useFakeTimers();
  const scroll = createPanelScroll(600);
  const isUserLedAt = (y) => (scroll.report(y), scroll.store.getState().isUserLed);
  scroll.scrollTo(300, true);
  jest.advanceTimersByTime(250);
  expect([100, 300, 300.4, 340].map(isUserLedAt)).toEqual([false, false, false, true]);
  scroll.recall();
  expect(isUserLedAt(320)).toBe(true);
});
