import type { ChordQuality, ChordSpan, Key } from '@key-and-tempo/contract';

import { type ChordInKey, chordInKey, diatonicChords, triadId } from './chords';

export interface ChordShare {
  chord: ChordInKey;
  /** Of the time in which any chord sounds, 0 to 1. */
  share: number;
}

export interface ChordShares {
  /** The key's seven triads, each with its sevenths counted in. */
  diatonic: ChordShare[];
  /** The song's chords from outside the key, most played first, each in its usual form. */
  others: ChordShare[];
}

/** A rarer chord is as likely a slip of the analyzer as part of the song. */
const SMALLEST_SHARE = 0.02;
const MOST_OTHERS = 8;

export function chordShares(spans: ChordSpan[], key: Key): ChordShares {
  const triads = new Map<string, { root: number; sec: number; forms: Map<ChordQuality, number> }>();
  let totalSec = 0;
  for (const { startSec, endSec, root, quality } of spans) {
    if (root === null || quality === null) continue;
    const id = triadId({ root, quality });
    const triad = triads.get(id) ?? { root, sec: 0, forms: new Map<ChordQuality, number>() };
    const sec = endSec - startSec;
    triad.forms.set(quality, (triad.forms.get(quality) ?? 0) + sec);
    triads.set(id, { ...triad, sec: triad.sec + sec });
    totalSec += sec;
  }

  const played = [...triads.values()].map(({ root, sec, forms }) => {
    const [[quality]] = [...forms].sort((one, other) => other[1] - one[1]);
    return { chord: chordInKey({ root, quality }, key), share: sec / totalSec };
  });
  return {
    diatonic: diatonicChords(key).map((chord) => ({
      chord,
      share: played.find((found) => found.chord.place.degree === chord.place.degree)?.share ?? 0,
    })),
    others: played
      .filter(({ chord, share }) => chord.place.degree === null && share >= SMALLEST_SHARE)
      .sort((one, other) => other.share - one.share)
      .slice(0, MOST_OTHERS),
  };
}
