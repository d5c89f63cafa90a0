import { CHORD_QUALITIES, type ChordSpan, type Key } from '@key-and-tempo/contract';

// The order in which the harmony network scores keys and chords.

export const KEYS: Key[] = (['major', 'minor'] as const).flatMap((mode) =>
  Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode })),
);

/** Each quality on its twelve roots comes first, and "no chord" last. */
export const NO_CHORD = 12 * CHORD_QUALITIES.length;
export const CHORD_CLASSES = NO_CHORD + 1;

export function chordClassOf({ root, quality }: Pick<ChordSpan, 'root' | 'quality'>): number {
  return root === null || !quality ? NO_CHORD : 12 * CHORD_QUALITIES.indexOf(quality) + root;
}

/** For each quality, the place in `CHORD_QUALITIES` of the triad that it is built on. */
export const TRIAD_OF_QUALITY = CHORD_QUALITIES.map((quality) =>
  CHORD_QUALITIES.indexOf(
    ({ '7': 'maj', maj7: 'maj', min7: 'min' } as const)[quality as '7'] ?? quality,
  ),
);
