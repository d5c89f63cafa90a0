import type { Key } from '@key-and-tempo/contract';

import { currentBpm, currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { isSameKey, keyName, pitchClass, relativeKey, wheelCode } from '@/features/theory/keys';

import type { Entry } from './historyItems';

/** The usual reach of a turntable's pitch fader. */
export const TEMPO_REACH_PERCENT = 6;

const FEELS = [
  { ratio: 1, name: null },
  { ratio: 0.5, name: 'Half time' },
  { ratio: 2, name: 'Double time' },
];

/** The key and its three neighbors on the wheel, smoothest mix first. */
function mixingKeys(key: Key): { key: Key; group: string }[] {
  const moved = (semitones: number): Key => ({ ...key, tonic: pitchClass(key.tonic + semitones) });
  const relations: [string, Key][] = [
    ['Same key', key],
    ['Relative key', relativeKey(key)],
    ['A fifth up', moved(7)],
    ['A fifth down', moved(-7)],
  ];
  return relations.map(([relation, other]) => ({
    key: other,
    group: `${relation} · ${wheelCode(other)} · ${keyName(other)}`,
  }));
}

function tempoFit(target: number, bpm: number | null): { gap: number; remark: string } | null {
  for (const { ratio, name } of bpm === null ? [] : FEELS) {
    const percent = 100 * (Number(bpm) / (target * ratio) - 1);
    const gap = Math.abs(percent);
    // The margin keeps exactly 6% in, whichever way its division rounds.
    if (gap > TEMPO_REACH_PERCENT + 1e-9) continue;
    const drift = gap < 0.05 ? null : `${gap.toFixed(1)}% ${percent < 0 ? 'slower' : 'faster'}`;
    return { gap, remark: [name, drift].filter(Boolean).join(', ') || 'Same tempo' };
  }
  return null;
}

/**
 * The analyses that mix with `song`, by key and then by nearness of tempo. A song with no key is
 * matched on its tempo alone, and one with no tempo on its key.
 */
export function findMatches(song: LocalAnalysis, analyses: LocalAnalysis[]): Entry[] {
  const key = currentKey(song);
  const bpm = currentBpm(song);
  if (!key && bpm === null) return [];

  const inTempo = analyses
    .flatMap((analysis) => {
      if (analysis.id === song.id) return [];
      const fit = bpm === null ? { gap: 0 } : tempoFit(bpm, currentBpm(analysis));
      return fit ? { analysis, group: '', ...fit } : [];
    })
    .sort((a, b) => a.gap - b.gap || (a.analysis.id < b.analysis.id ? -1 : 1));
  if (!key) return inTempo;

  return mixingKeys(key).flatMap(({ key: wanted, group }) =>
    inTempo
      .filter(({ analysis }) => isSameKey(currentKey(analysis), wanted))
      .map((entry) => ({ ...entry, group })),
  );
}
