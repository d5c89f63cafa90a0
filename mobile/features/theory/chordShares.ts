import type { ChordSpan, Key, KeySpan } from '@key-and-tempo/contract';

import { lastAtOrBefore } from './bars';
import { type ChordInKey, chordInKey, diatonicChords, type Harmony, triadId } from './chords';
import { isSameKey, keyName } from './keys';

export interface ChordShare {
  chord: ChordInKey;
  /** Of the time in which any chord sounds, 0 to 1. */
  share: number;
}

interface ChordShares {
  /** The key's seven triads, each with its sevenths counted in. */
  diatonic: ChordShare[];
  /** The song's other chords, most played first, each in its usual form and its usual key. */
  others: { key: Key; shares: ChordShare[] }[];
}

/** A rarer chord is as likely a slip of the analyzer as part of the song. */
const SMALLEST_SHARE = 0.02;
const MOST_OTHERS = 8;

export function chordShares(spans: ChordSpan[], mainKey: Key, keys: KeySpan[]): ChordShares {
  const keyStarts = keys.map(({ startSec }) => startSec);
  const triads = new Map<string, Hearing[]>();
  for (const { startSec, endSec, root, quality } of spans) {
    if (root === null || quality === null) continue;
    const key = keys[lastAtOrBefore(keyStarts, (startSec + endSec) / 2)] ?? mainKey;
    const id = triadId({ root, quality });
    if (!triads.has(id)) triads.set(id, []);
    triads.get(id)?.push({ root, quality, key, sec: endSec - startSec });
  }
  const totalSec = lengthOf([...triads.values()].flat()) || 1;
  const diatonic = diatonicChords(mainKey).map((chord) => {
    const share = lengthOf(triads.get(triadId(chord)) ?? []) / totalSec;
    triads.delete(triadId(chord));
    return { chord, share };
  });

  const others: ChordShares['others'] = [{ key: mainKey, shares: [] }];
  const played = [...triads.values()].sort((one, other) => lengthOf(other) - lengthOf(one));
  for (const hearings of played.slice(0, MOST_OTHERS)) {
    const share = lengthOf(hearings) / totalSec;
    if (share < SMALLEST_SHARE) break;
    const { key } = mostHeard(hearings, (hearing) => keyName(hearing.key));
    const chord = chordInKey(
      mostHeard(hearings, ({ quality }) => quality),
      key,
    );
    const group = others.find((other) => isSameKey(other.key, key));
    if (group) group.shares.push({ chord, share });
    else others.push({ key, shares: [{ chord, share }] });
  }
  return { diatonic, others: others.filter(({ shares }) => shares.length > 0) };
}

interface Hearing extends Harmony {
  key: Key;
  sec: number;
}

function lengthOf(hearings: Hearing[]): number {
  return hearings.reduce((total, { sec }) => total + sec, 0);
}

/** A hearing of the kind that lasts longest in all. */
function mostHeard(hearings: Hearing[], kindOf: (hearing: Hearing) => string): Hearing {
  const lengths: Record<string, number> = {};
  for (const hearing of hearings)
    lengths[kindOf(hearing)] = (lengths[kindOf(hearing)] ?? 0) + hearing.sec;
  return hearings.reduce((best, next) =>
    lengths[kindOf(next)] > lengths[kindOf(best)] ? next : best,
  );
}
