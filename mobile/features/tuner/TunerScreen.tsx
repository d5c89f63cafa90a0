import type { ReactElement } from 'react';

import { Page } from '@/components/layout/Page';
import { MicrophoneCard } from '@/components/MicrophoneCard';
import { Selector } from '@/components/Selector';

import { Meter } from './meter/Meter';
import { StringGrid } from './StringGrid';
import { useTunerScreen } from './useTunerScreen';

const MODES = [
  { value: 'guitar', label: 'Guitar' },
  { value: 'bass', label: 'Bass' },
] as const;

export function TunerScreen(): ReactElement {
  const { mode, problem, chooseMode, retry, openSettings } = useTunerScreen();
  return (
    <Page title="Tuner">
      {problem ? (
        <MicrophoneCard problem={problem} onOpenSettings={openSettings} onRetry={retry} />
      ) : (
        <>
          <Selector label="Instrument" options={MODES} value={mode} onChange={chooseMode} />
          <Meter />
          <StringGrid mode={mode} />
        </>
      )}
    </Page>
  );
}
