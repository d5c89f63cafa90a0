import { useRef, useState } from 'react';

import { saveEdit } from '@/features/analyses/analysisActions';
import { currentBpm } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';

import { addTap, parseBpm, tappedBpm } from './tempoInput';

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

export function useTempoDraft(analysis: LocalAnalysis): TempoDraft {
  const [text, setText] = useState(currentBpm(analysis)?.toFixed(1) ?? '');
  const [error, setError] = useState<string | null>(null);
  const taps = useRef<number[]>([]);
  const draft = parseBpm(text);
  const scaled = (factor: number): string => ((draft.data ?? 0) * factor).toFixed(1);

  function type(typed: string): void {
    setText(typed);
    setError(null);
  }

  return {
    text,
    error,
    type,
    canScale: (factor) => parseBpm(scaled(factor)).success,
    scale: (factor) => type(scaled(factor)),
    tap() {
      taps.current = addTap(taps.current, performance.now());
      const bpm = tappedBpm(taps.current);
      if (bpm) type(bpm.toFixed(1));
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
