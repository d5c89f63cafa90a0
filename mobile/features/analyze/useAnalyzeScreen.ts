import { checkAudioFile, titleFromFileName } from '@key-and-tempo/contract';
import { useRef, useState } from 'react';

import { useSession } from '@/features/account/sessionStore';
import { pickFile } from '@/features/core/files/pickFile';
import type { PickedFile } from '@/features/core/files/types';
import { useIsOffline } from '@/features/core/network';

import { DEVICE_FULL, type Failure } from './failures';
import { type AnalysisRun, useAnalysisRun } from './useAnalysisRun';

const UNREADABLE: Failure = {
  headline: 'Couldn’t open that file',
  detail: 'If it is stored in the cloud, download it to this device and choose it again.',
};

interface AnalyzeScreenState {
  run: AnalysisRun;
  /** Why the last file was turned away before any upload. */
  refusal: Failure | null;
  isOffline: boolean;
  isSignedIn: boolean;
  chooseFile: () => Promise<void>;
}

export function useAnalyzeScreen(): AnalyzeScreenState {
  const run = useAnalysisRun();
  const [refusal, setRefusal] = useState<Failure | null>(null);
  const isPicking = useRef(false);

  async function analyze(file: PickedFile): Promise<void> {
    run.dismiss();
    const check = checkAudioFile(file);
    setRefusal(check.ok ? null : check);
    if (!check.ok) return file.discard();
    const details = {
      title: titleFromFileName(file.name),
      sourceType: 'upload' as const,
      fileName: file.name,
      format: check.format,
      sizeBytes: Math.max(0, file.sizeBytes ?? 0),
    };
    await run.start({ details, audio: file }).catch(() => setRefusal(DEVICE_FULL));
  }

  async function chooseFile(): Promise<void> {
    // The system refuses a second picker while one is opening.
    if (isPicking.current) return;
    isPicking.current = true;
    const file = await pickFile().catch(() => setRefusal(UNREADABLE));
    isPicking.current = false;
    if (!file) return;
    await analyze(file);
  }

  return {
    run,
    refusal,
    isOffline: useIsOffline(),
    isSignedIn: useSession(({ session }) => session !== null),
    chooseFile,
  };
}
