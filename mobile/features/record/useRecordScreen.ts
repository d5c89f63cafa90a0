import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { confirmRemoval } from '@/components/Prompts';
import { useAnalysis } from '@/features/analyses/analysisStore';
import { DEVICE_FULL } from '@/features/analyze/failures';
import { type AnalysisRun, useAnalysisRun } from '@/features/analyze/useAnalysisRun';
import { useIsForeground, useIsOffline } from '@/features/core/deviceState';
import { formatDuration } from '@/features/core/format';
import { watchForPermission } from '@/features/core/microphone/permission';
import type { MicrophoneProblem } from '@/features/core/microphone/problem';
import { useScreenAwake } from '@/features/core/useScreenAwake';

import { draftAsInput, draftTitle } from './describeDraft';
import { lendDraft, useDrafts } from './draftStore';
import {
  CUT_OFF,
  describeEnding,
  DRAFTS_UNREADABLE,
  type Message,
  NO_SPACE,
  NOT_DISCARDED,
} from './messages';
import { send, useRecording } from './recordingFlow';
import type { RecordingState } from './recordingMachine';
import type { Draft } from './storedDraft';

interface RecordScreenState {
  phase: RecordingState['phase'];
  /** From the moment the microphone opens until the take is saved. */
  isTaking: boolean;
  problem: MicrophoneProblem | null;
  messages: Message[];
  drafts: Draft[];
  run: AnalysisRun;
  hasFailedAnalysis: boolean;
  isOffline: boolean;
  toggleRecording: () => void;
  analyze: (draft: Draft) => void;
  discard: (draft: Draft) => Promise<void>;
}

/** Only opening the microphone would show that it is free again, so word that it is busy expires. */
const BUSY_NEWS_MS = 10_000;

function forgetEndings(): void {
  send({ type: 'dismiss' });
  useDrafts.setState({ cutOff: null });
}

export function useRecordScreen(): RecordScreenState {
  const state = useRecording();
  const { drafts, cutOff, loadDrafts, discardDraft } = useDrafts();
  const run = useAnalysisRun();
  const analysis = useAnalysis(run.id ?? '');
  const [failure, setFailure] = useState<Message | null>(null);
  const isTaking = state.phase !== 'idle' && state.phase !== 'asking';
  const { refusal = null, ending } = state.phase === 'idle' ? state : {};

  useScreenAwake(isTaking);
  useFocusEffect(
    useCallback(() => {
      loadDrafts().catch(() => setFailure(DRAFTS_UNREADABLE));
      return () => send({ type: 'tab' });
    }, [loadDrafts]),
  );
  // Straight from the store, since nothing renders promptly in the background.
  useEffect(
    () =>
      useIsForeground.subscribe((isInFront) =>
        send({ type: isInFront ? 'foreground' : 'background' }),
      ),
    [],
  );
  useEffect(() => {
    if (refusal === 'denied') return watchForPermission(() => send({ type: 'dismiss' }));
    if (refusal !== 'busy') return;
    const timer = setTimeout(() => send({ type: 'dismiss' }), BUSY_NEWS_MS);
    return () => clearTimeout(timer);
  }, [refusal]);
  // Takes also go by other ways: erased in Settings, or hidden by another account's sign-in.
  useEffect(
    () =>
      useDrafts.subscribe((now, before) => {
        if (now.drafts.length < before.drafts.length) forgetEndings();
      }),
    [],
  );

  /** Each action starts from a screen without the last one's messages. */
  function clearMessages(): void {
    forgetEndings();
    setFailure(null);
  }

  function toggleRecording(): void {
    clearMessages();
    run.dismiss();
    send({ type: 'tap' });
  }

  function analyze(draft: Draft): void {
    clearMessages();
    lendDraft(draft.id, async () => run.start(await draftAsInput(draft))).catch(() =>
      setFailure({ title: DEVICE_FULL.headline, detail: DEVICE_FULL.detail }),
    );
  }

  async function discard(draft: Draft): Promise<void> {
    const take = `“${draftTitle(draft)}” (${formatDuration(draft.durationSec)})`;
    const question = `${take} will be deleted from this device.`;
    if (!(await confirmRemoval('Discard this take?', question, 'Discard'))) return;
    clearMessages();
    await discardDraft(draft.id).catch(() => setFailure(NOT_DISCARDED));
  }

  const messages = [
    refusal === 'storage' ? NO_SPACE : null,
    // A later attempt to save that take has the last word.
    ending && !(ending.result === 'unsaved' && cutOff) ? describeEnding(ending) : null,
    cutOff && CUT_OFF[cutOff],
    failure,
  ];
  return {
    phase: state.phase,
    isTaking,
    problem: refusal === 'storage' ? null : refusal,
    messages: messages.filter((message) => message !== null),
    drafts,
    run,
    hasFailedAnalysis: analysis?.status === 'failed' && !run.isWorking,
    isOffline: useIsOffline(),
    toggleRecording,
    analyze,
    discard,
  };
}
