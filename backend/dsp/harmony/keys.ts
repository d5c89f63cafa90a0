import type { Key, KeySpan } from '@key-and-tempo/contract';

import { indexOfMax, softmax, sumOf } from '../numbers';
import { KEYS } from './classes';
import type { HarmonyHearing } from './hearing';
import { type KeyMatch, matchProfiles, toChroma } from './profiles';
import { bestRuns, type Slot, type Span, sumOver } from './slots';

// Evidence is in seconds times log odds. A second of plain music gives about 4.
const LEAST_CHANCE = 0.02;
const CHANGE_COSTS = { bar: 5, beat: 6, offbeat: 7, free: 5 };
const NEEDED_EVIDENCE = { toNeighbor: 140, toOther: 35 };
/** A song that comes back to a key has more often only leaned away from it. */
const RETURN_FACTOR = 1.5;

interface KeyVerdict {
  /** The key that lasts longest. */
  main: KeyMatch;
  spans: KeySpan[];
}

/** The place of a key's signature on the circle of fifths. */
const signatureOf = ({ tonic, mode }: Key): number =>
  (7 * (tonic + (mode === 'minor' ? 3 : 0))) % 12;

/** A verse and a chorus often lean to such keys without the song having left its own. */
function areNeighbors(a: Key, b: Key): boolean {
  const distance = (signatureOf(a) - signatureOf(b) + 12) % 12;
  return a.tonic === b.tonic || distance <= 1 || distance === 11;
}

/** For each frame, the log chance of each key, times how much the frame says. */
function toEvidence({ keys, keyWeights }: HarmonyHearing): Float32Array {
  // On this scale, a second of plain music at full level counts once.
  const usualWeight = sumOf(keyWeights.map((weight) => weight * weight)) / sumOf(keyWeights);
  const evidence = keys.slice();
  keyWeights.forEach((weight, frame) => {
    const row = softmax(evidence.subarray(frame * KEYS.length, (frame + 1) * KEYS.length));
    for (let key = 0; key < row.length; key++)
      row[key] = (weight / usualWeight) * Math.log(LEAST_CHANCE + row[key]);
  });
  return evidence;
}

interface Passage extends Span {
  /** The evidence for each key, and the place of the greatest. */
  sums: Float32Array;
  best: number;
}

function join(a: Passage, b: Passage): Passage {
  const sums = a.sums.map((sum, key) => sum + b.sums[key]);
  return { startSec: a.startSec, endSec: b.endSec, sums, best: indexOfMax(sums) };
}

/** Below 1, two passages are better heard as one. */
function strengthOfChange(a: Passage, b: Passage, all: Passage[]): number {
  const both = join(a, b);
  const gain = a.sums[a.best] + b.sums[b.best] - both.sums[both.best];
  const comesBack = ({ best }: Passage): boolean =>
    all.filter((other) => other.best === best).length > 1;
  const needed = areNeighbors(KEYS[a.best], KEYS[b.best])
    ? NEEDED_EVIDENCE.toNeighbor
    : NEEDED_EVIDENCE.toOther;
  return gain / needed / (comesBack(a) || comesBack(b) ? RETURN_FACTOR : 1);
}

/** Finds each place where the key may change, then undoes the weakest until all are sure. */
function findPassages(hearing: HarmonyHearing, slots: Slot[]): Passage[] {
  const evidence = toEvidence(hearing);
  const passages = bestRuns(slots, evidence, KEYS.length, CHANGE_COSTS).map(
    ({ column, ...span }) => ({
      ...span,
      sums: sumOver(evidence, KEYS.length, span),
      best: column,
    }),
  );
  while (passages.length > 1) {
    const strengths = passages
      .slice(1)
      .map((passage, index) => strengthOfChange(passages[index], passage, passages));
    const weakest = strengths.indexOf(Math.min(...strengths));
    if (strengths[weakest] >= 1) break;
    passages.splice(weakest, 2, join(passages[weakest], passages[weakest + 1]));
  }
  return passages;
}

export function decideKeys(hearing: HarmonyHearing, slots: Slot[]): KeyVerdict {
  const { keyVotes, keyWeights } = hearing;
  const weighted = keyVotes.map((logit, at) => logit * keyWeights[Math.floor(at / KEYS.length)]);
  const sounding = keyWeights.map((weight) => Number(weight > 0));
  const totalOf = (values: Float32Array, spans: Span[]): number =>
    sumOf(spans.map((span) => sumOver(values, 1, span)[0]));

  function matchOver(spans: Span[]): KeyMatch {
    const sums = spans.map((span) => sumOver(weighted, KEYS.length, span));
    const weight = totalOf(keyWeights, spans);
    const logits = Float32Array.from(KEYS, (_, key) => sumOf(sums.map((sum) => sum[key])) / weight);
    return matchProfiles(toChroma(softmax(logits)));
  }

  const passages = findPassages(hearing, slots);
  const inKeyOf = ({ best }: Passage): Passage[] => passages.filter((other) => other.best === best);
  const matches = passages.map((passage) => matchOver(inKeyOf(passage)));
  const spans: KeySpan[] = [];
  passages.forEach(({ startSec, endSec }, index) => {
    if (matches[index].key === matches[index - 1]?.key) spans[spans.length - 1].endSec = endSec;
    else spans.push({ startSec, endSec, ...matches[index].key });
  });
  const lengths = matches.map(({ key }) =>
    totalOf(
      sounding,
      passages.filter((_, index) => matches[index].key === key),
    ),
  );
  return { main: matches[indexOfMax(lengths)], spans };
}
