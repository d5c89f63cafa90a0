import type { Key } from '@key-and-tempo/contract';

import type { BarChord, ChartBar } from '@/features/theory/chart';

import { symbolWidth } from '../chords/chordType';

export const BAR_GAP = 4;
export const BAR_PADDING = 6;
export const CHORD_GAP = 5;

// At normal text size.
export const LABEL_HEIGHT = 14;
export const CHORDS_HEIGHT = 32;
export const KEY_MARK_HEIGHT = 30;
const NARROWEST_BAR = 66;
const CHORD_SIZE = { largest: 24, smallestOnOneLine: 14, onTwoLines: 14 };

/** A bar's height without its text: padding and the beat marks. */
const BAR_FRAME = 16;
/** A chart this wide is on a tablet, which stands further away. */
const WIDE_FROM = 540;
const WIDE_SCALE = 1.35;
/** With more crowded bars than this, a row holds fewer. */
const MOST_CROWDED = 0.25;

export interface ChartRow {
  top: number;
  /** Shown above the row's bars. */
  newKey: Key | null;
  bars: ChartBar[];
}

export interface BarSize {
  width: number;
  height: number;
  /** Of the text in it. */
  scale: number;
}

export interface ChartLayout {
  rows: ChartRow[];
  barSize: BarSize;
  height: number;
}

/** Rows have known heights, so the chart can mount a few of them and scroll exactly to any. */
export function layOutChart(bars: ChartBar[], width: number, textScale: number): ChartLayout {
  const scale = Math.max(textScale, width >= WIDE_FROM ? WIDE_SCALE : 1);
  const sizeAt = (columns: number): BarSize => ({
    width: (width + BAR_GAP) / columns - BAR_GAP,
    height: Math.ceil(BAR_FRAME + scale * (LABEL_HEIGHT + CHORDS_HEIGHT)),
    scale,
  });
  const isWideEnough = (columns: number): boolean => sizeAt(columns).width >= scale * NARROWEST_BAR;
  const crowded = bars.filter(({ chords }) => !fitsOneLine(chords, sizeAt(4))).length;
  const fitsFour = isWideEnough(4) && crowded <= MOST_CROWDED * bars.length;
  const columns = fitsFour ? 4 : isWideEnough(2) ? 2 : 1;
  const barSize = sizeAt(columns);

  const rows: ChartRow[] = [];
  let bottom = 0;
  bars.forEach((bar, index) => {
    const row = rows.at(-1);
    const before = bars[index - 1];
    // Counting starts on a new row, so that phrases of four bars line up.
    const startsCounting = !!bar.number && !before?.number;
    if (row && row.bars.length < columns && !bar.newKey && !startsCounting) row.bars.push(bar);
    else {
      rows.push({ top: bottom, newKey: bar.newKey, bars: [bar] });
      bottom += barSize.height + BAR_GAP + (bar.newKey ? Math.ceil(scale * KEY_MARK_HEIGHT) : 0);
    }
  });
  return { rows, barSize, height: bottom };
}

/** The largest type in which a bar's chords fit, on one line or else on two. */
export function fitChords(chords: BarChord[], bar: BarSize): { size: number; lines: BarChord[][] } {
  if (fitsOneLine(chords, bar)) {
    const size = Math.min(fittingSize(chords, bar), bar.scale * CHORD_SIZE.largest);
    return { size, lines: [chords] };
  }
  const half = Math.ceil(chords.length / 2);
  const lines = [chords.slice(0, half), chords.slice(half)];
  const sizes = lines.map((line) => fittingSize(line, bar));
  return { size: Math.min(...sizes, bar.scale * CHORD_SIZE.onTwoLines), lines };
}

function fitsOneLine(chords: BarChord[], bar: BarSize): boolean {
  return chords.length < 2 || fittingSize(chords, bar) >= bar.scale * CHORD_SIZE.smallestOnOneLine;
}

function fittingSize(line: BarChord[], bar: BarSize): number {
  const room = bar.width - 2 * BAR_PADDING - CHORD_GAP * (line.length - 1);
  return room / line.reduce((width, { chord }) => width + symbolWidth(chord), 0);
}
