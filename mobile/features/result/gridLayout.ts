export const TILE_GAP = 8;
const TILE_PADDING = 8;
/** What a compact chord card saves by setting its text tight, so that four fit a 320-point phone. */
const TIGHT_SAVING = 4;

// The widest line of text that each size of tile holds, at normal text size.
export const TEXT_WIDTH = { compact: 62, regular: 85.5, roomy: 104 };

export type CardSize = keyof typeof TEXT_WIDTH;

export interface GridLayout {
  columns: number;
  /** How many tiles each row holds. */
  rows: number[];
}

// Short rows are centred. Each pattern is symmetrical, and only the tonic ever stands alone.
const CHORD_ROWS: Record<number, number[]> = {
  7: [7],
  4: [4, 3],
  3: [2, 3, 2],
  2: [1, 2, 2, 2],
  1: [1, 1, 1, 1, 1, 1, 1],
};

function fits(size: CardSize, columns: number, width: number, textScale: number): boolean {
  const tileWidth = (width - TILE_GAP * (columns - 1)) / columns;
  return tileWidth >= TILE_PADDING + TEXT_WIDTH[size] * textScale;
}

export function chordGridLayout(
  width: number,
  textScale: number,
  hasHeight: boolean,
): GridLayout & { size: CardSize } {
  // One row of seven is worth having only if it needs no abbreviations and saves scarce height.
  const columns =
    !hasHeight && fits('regular', 7, width, textScale)
      ? 7
      : ([4, 3, 2].find((count) =>
          fits('compact', count, width + count * TIGHT_SAVING, textScale),
        ) ?? 1);
  const sizes: CardSize[] = ['roomy', 'regular'];
  const size = sizes.find((wanted) => fits(wanted, columns, width, textScale)) ?? 'compact';
  return { columns, rows: CHORD_ROWS[columns], size };
}

/** Twelve keys in full rows. */
export function keyGridLayout(width: number, textScale: number): GridLayout {
  const columns = [6, 4, 3, 2].find((count) => fits('compact', count, width, textScale)) ?? 1;
  return rowsOf(12, columns);
}

export function rowsOf(tiles: number, columns: number): GridLayout {
  const length = Math.ceil(tiles / columns);
  return {
    columns,
    rows: Array.from({ length }, (_, row) => Math.min(tiles - row * columns, columns)),
  };
}
