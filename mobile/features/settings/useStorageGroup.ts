import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useVisibleAnalyses } from '@/features/analyses/analysisStore';
import { useDrafts } from '@/features/record/draftStore';

import { describeOnlyHere, formatBytes, storedBytes } from './localData';

interface StorageGroupState {
  used: string;
  onlyHere: string | null;
}

/** Measuring walks every file, so it waits for the screen to show and for changes to settle. */
const SETTLE_MS = 200;

export function useStorageGroup(): StorageGroupState {
  const analyses = useVisibleAnalyses();
  const draftCount = useDrafts(({ drafts }) => drafts.length);
  const isFocused = useIsFocused();
  const [used, setUsed] = useState('');

  useEffect(() => {
    // A failure is the Record tab's to report.
    if (isFocused)
      useDrafts
        .getState()
        .loadDrafts()
        .catch(() => undefined);
  }, [isFocused]);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => {
      storedBytes().then(
        (bytes) => setUsed(formatBytes(bytes)),
        () => setUsed('Unknown'),
      );
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isFocused, analyses, draftCount]);

  const onlyHere = useMemo(() => describeOnlyHere(analyses, draftCount), [analyses, draftCount]);
  return { used, onlyHere };
}
