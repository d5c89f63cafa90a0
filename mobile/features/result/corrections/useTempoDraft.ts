import { useRef, useState } from 'react';

import { saveEdit } from '@/features/analyses/analysisActions';
import { currentBpm } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';

import { addTap, parseBpm, tappedBpm, unroundedBpm } from './tempoInput';

interface TempoDraft {
  text: string;
  error: string | null;
  type: (text: string) => void;
  canScale: (factor: number) => boolean;
  scale: (factor: number) => void;
  tap: () => void;
  /** Stores the draft, or shows why it is no tempo and returns false. */
  save: () => boolean;
}

/** Scaling works on the unrounded tempo, so that ÷2 and ×2 undo each other. */
interface Draft {
  text: string;
  exactBpm: number | null;
}

const draftOf = (bpm: number | null): Draft => ({ text: bpm?.toFixed(1) ?? '', exactBpm: bpm });

export function useTempoDraft(analysis: LocalAnalysis): TempoDraft {
  const [{ text, exactBpm }, setDraft] = useState(() =>
    draftOf(unroundedBpm(currentBpm(analysis), analysis.bpm)),
  );
  const [error, setError] = useState<string | null>(null);
  const taps = useRef<number[]>([]);
  const draft = parseBpm(text);
  const scaled = (factor: number): Draft => draftOf((exactBpm ?? draft.data ?? 0) * factor);

  function change(next: Draft): void {
    setDraft(next);
    setError(null);
  }

  return {
    text,
    error,
    type: (typed) => change({ text: typed, exactBpm: null }),
    canScale: (factor) => parseBpm(scaled(factor).text).success,
    scale: (factor) => change(scaled(factor)),
    tap() {
      taps.current = addTap(taps.current, performance.now());
      const bpm = tappedBpm(taps.current);
      if (bpm) change(draftOf(bpm));
    },
    save() {
      if (!draft.success) setError(draft.error.issues[0].message);
      else if (draft.data !== currentBpm(analysis)) {
        saveEdit(analysis.id, { bpmOverride: draft.data === analysis.bpm ? null : draft.data });
      }
      return draft.success;
    },
  };
}
