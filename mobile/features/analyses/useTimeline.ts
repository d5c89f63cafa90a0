import { ANALYZER_VERSION, MAX_ANALYZED_SEC, type Timeline } from '@key-and-tempo/contract';
import { useEffect, useMemo, useState } from 'react';

import { tokenFor, useSession } from '@/features/account/sessionStore';
import { useIsOffline } from '@/features/core/deviceState';
import { reportUnexpected } from '@/features/core/failures';

import { analysisStore } from './analysisStore';
import { getTimeline } from './api';
import type { LocalAnalysis } from './localAnalysis';

export type TimelineState =
  | { status: 'loading' | 'oldAnalyzer' | 'tooLong' }
  | { status: 'ready'; timeline: Timeline }
  | { status: 'elsewhere'; reason: 'offline' | 'signedOut' | 'notUploaded' }
  | { status: 'failed'; retry: () => void };

/** This device's copy, or else the account's, which is then kept. Null if neither can be had. */
async function loadTimeline(id: string, signal?: AbortSignal): Promise<Timeline | null> {
  const analysis = analysisStore.find(id);
  if (!analysis) return null;
  const local = await analysisStore.readTimeline(analysis);
  const token = tokenFor(analysis.ownerId);
  if (local || !analysis.hasTimeline || !token || useIsOffline.getState()) return local;

  const timeline = await getTimeline(id, { token, signal });
  const { analyzerVersion } = analysis;
  // If it cannot be kept, it still shows, and is fetched again the next time.
  analysisStore.update(id, () => ({}), { timeline, analyzerVersion }).catch(reportUnexpected);
  return timeline;
}

/** Loads an analysis's timeline. The state keeps its identity while nothing about it changes. */
export function useTimeline(analysis: LocalAnalysis): TimelineState {
  const { id, ownerId, analyzerVersion, hasTimeline, localTimelinePath } = analysis;
  const isTooLong = analysis.durationSec > MAX_ANALYZED_SEC;
  const isOffline = useIsOffline();
  const isOwner = useSession((state) => tokenFor(ownerId, state) !== null);
  const [tries, setTries] = useState(0);
  const [found, setFound] = useState<{ version: string; timeline: Timeline }>();
  const [missed, setMissed] = useState<{ attempt: string; hasFailed: boolean }>();

  const version = `${id}.${analyzerVersion}`;
  const timeline = found?.version === version ? found.timeline : null;
  const canFetch = hasTimeline && isOwner && !isOffline;
  const attempt = [version, localTimelinePath, canFetch, tries].join();
  const shouldLoad = !timeline && (!!localTimelinePath || canFetch);

  useEffect(() => {
    if (!shouldLoad) return;
    const mounted = new AbortController();
    loadTimeline(id, mounted.signal).then(
      (loaded) => {
        if (mounted.signal.aborted) return;
        if (loaded) setFound({ version, timeline: loaded });
        else setMissed({ attempt, hasFailed: false });
      },
      (error: unknown) => {
        reportUnexpected(error);
        if (!mounted.signal.aborted) setMissed({ attempt, hasFailed: true });
      },
    );
    return () => mounted.abort();
  }, [id, version, attempt, shouldLoad]);

  const miss = missed?.attempt === attempt ? missed : null;
  const ready = useMemo(() => timeline && { status: 'ready' as const, timeline }, [timeline]);
  const absent = useMemo((): TimelineState => {
    if (shouldLoad && !miss) return { status: 'loading' };
    if (miss?.hasFailed) return { status: 'failed', retry: () => setTries((count) => count + 1) };
    if (hasTimeline) return { status: 'elsewhere', reason: isOwner ? 'offline' : 'signedOut' };
    if (isTooLong) return { status: 'tooLong' };
    if (analyzerVersion < ANALYZER_VERSION) return { status: 'oldAnalyzer' };
    return { status: 'elsewhere', reason: 'notUploaded' };
  }, [shouldLoad, miss, hasTimeline, isOwner, isTooLong, analyzerVersion]);
  return ready ?? absent;
}
