import { checkAudioFile, MIME_TYPE_BY_FORMAT } from '@key-and-tempo/contract';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { useAudioSource } from '@/features/analyses/useAudioSource';
import { type TimelineState, useTimeline } from '@/features/analyses/useTimeline';
import { fileNameFor } from '@/features/core/files/sharedFile';
import { shareFile } from '@/features/core/files/shareFile';
import { hasChords } from '@/features/theory/chart';

import { chartAsText } from './chartText';
import { describeShareFailure, shareAudio, type ShareFailure } from './share';

interface ShareSheetProps {
  analysis: LocalAnalysis;
  onClose: () => void;
}

const NO_CHART: Partial<Record<TimelineState['status'], string>> = {
  loading: 'Loading…',
  elsewhere: 'The chords are not on this device',
  failed: 'The chords could not be loaded',
};

/** The one that it came with, so that an `.opus` or `.mp4` opens where it did before. */
function audioExtension({ fileName, format }: LocalAnalysis): string {
  return checkAudioFile({ name: fileName }).ok
    ? fileName.trim().split('.').at(-1)!.toLowerCase()
    : format;
}

/** Sends one result's chord chart or audio out of the app. Mount it to show it. */
export function ShareSheet({ analysis, onClose }: ShareSheetProps): ReactElement {
  const { title, format, localAudioPath } = analysis;
  const state = useTimeline(analysis);
  const timeline = state.status === 'ready' && hasChords(state.timeline) ? state.timeline : null;
  const { open, absence } = useAudioSource(analysis);
  const [running, setRunning] = useState<{ what: 'chart' | 'audio'; request: AbortController }>();
  const [failure, setFailure] = useState<ShareFailure | null>(null);
  useEffect(() => () => running?.request.abort(), [running]);

  // This sheet stays open meanwhile, since iOS cannot present its own from one that is closing.
  function share(what: 'chart' | 'audio', send: (signal: AbortSignal) => Promise<void>): void {
    const request = new AbortController();
    setRunning({ what, request });
    setFailure(null);
    send(request.signal).then(
      () => !request.signal.aborted && onClose(),
      (error: unknown) => {
        if (request.signal.aborted) return;
        setFailure(
          describeShareFailure(error, { isDownload: what === 'audio' && !localAudioPath }),
        );
        setRunning(undefined);
      },
    );
  }

  function shareChart(): void {
    if (!timeline) return;
    const file = { name: fileNameFor(title, 'txt'), mimeType: 'text/plain' };
    share('chart', async (signal) =>
      shareFile({ ...file, content: chartAsText(analysis, timeline) }, signal),
    );
  }

  function shareSound(): void {
    if (!open) return;
    const name = fileNameFor(title, audioExtension(analysis));
    const file = { name, mimeType: MIME_TYPE_BY_FORMAT[format] };
    share('audio', async (signal) => shareAudio(file, await open(signal), signal));
  }

  const audioDetail =
    running?.what === 'audio'
      ? 'Getting it ready…'
      : `The original ${audioExtension(analysis).toUpperCase()} file`;
  return (
    <Sheet
      title="Share"
      subtitle={title}
      onClose={onClose}
      footer={<Button kind="muted" label="Cancel" onPress={onClose} />}
    >
      {failure && <Notice {...failure} />}
      <Group>
        <Row
          icon="chart"
          title="Chord chart"
          detail={
            timeline
              ? 'Plain text, with key, tempo and capo'
              : (NO_CHART[state.status] ?? 'This result has no chart')
          }
          disabled={!timeline || !!running}
          onPress={shareChart}
        />
        <Row
          icon="analyze"
          title="Audio"
          detail={open ? audioDetail : absence}
          disabled={!open || !!running}
          onPress={shareSound}
        />
      </Group>
    </Sheet>
  );
}
