import type { ReactElement } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

const PROBLEMS = {
  denied: {
    title: 'Microphone access is off',
    message: 'Key & Tempo needs it to hear your music. Allow it in Settings, then come back.',
  },
  missing: {
    title: 'No microphone found',
    message: 'Connect a microphone or a headset, then try again.',
  },
  busy: {
    title: 'The microphone is in use',
    message: 'A call or another app has it. Finish there, then try again.',
  },
};

interface MicrophoneCardProps {
  problem: keyof typeof PROBLEMS;
  onOpenSettings: () => void;
  onRetry: () => void;
}

export function MicrophoneCard({
  problem,
  onOpenSettings,
  onRetry,
}: MicrophoneCardProps): ReactElement {
  const isDenied = problem === 'denied';
  return (
    <Card flush role="alert">
      <EmptyState icon="microphoneOff" {...PROBLEMS[problem]}>
        {isDenied && <Button label="Open Settings" onPress={onOpenSettings} />}
        <Button label="Try again" kind={isDenied ? 'muted' : 'filled'} onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
