import { type AudioFormat, checkAudioFile, titleFromFileName } from '@key-and-tempo/contract';
import { useRef, useState } from 'react';

import { useSession } from '@/features/account/sessionStore';
import { failureCodeOf } from '@/features/analyses/localAnalysis';
import { type AudioInput, startAnalyses } from '@/features/analyses/pipeline';
import { useIsOffline } from '@/features/core/deviceState';
import { pickFiles } from '@/features/core/files/pickFiles';
import type { PickedFile } from '@/features/core/files/types';
import { formatCount } from '@/features/core/format';

import { describeFailureCode, type Failure, UNREADABLE } from './failures';
import { type AnalysisRun, useAnalysisRun } from './useAnalysisRun';
import { type Batch, useBatch } from './useBatch';

export const MAX_FILES = 200;

export interface AnalyzeScreenState {
  /** A file that was chosen alone. */
  run: AnalysisRun;
  batch: Batch;
  /** Why the last choice was turned away before any upload. */
  refusal: Failure | null;
  isOffline: boolean;
  isSignedIn: boolean;
  chooseFiles: () => Promise<void>;
}

function asInput(file: PickedFile, format: AudioFormat): AudioInput {
  const details = {
    title: titleFromFileName(file.name),
    sourceType: 'upload' as const,
    fileName: file.name,
    format,
    sizeBytes: Math.max(0, file.sizeBytes ?? 0),
  };
  return { details, audio: file };
}

export function useAnalyzeScreen(): AnalyzeScreenState {
  const run = useAnalysisRun();
  const batch = useBatch();
  const [refusal, setRefusal] = useState<Failure | null>(null);
  const isPicking = useRef(false);

  function refuse(files: PickedFile[], reason: Failure): void {
    setRefusal(reason);
    for (const file of files) file.discard();
  }

  async function analyzeOne(file: PickedFile): Promise<void> {
    const check = checkAudioFile(file);
    if (check.ok) await run.start(asInput(file, check.format));
    else refuse([file], check);
  }

  async function analyzeMany(files: PickedFile[]): Promise<void> {
    const checked = files.map((file) => ({ file, check: checkAudioFile(file) }));
    const runs = await startAnalyses(
      checked.flatMap(({ file, check }) => (check.ok ? asInput(file, check.format) : [])),
    );
    batch.add(
      checked.map(({ file, check }) =>
        check.ok ? { id: runs.shift()!.id } : { fileName: file.name, headline: check.headline },
      ),
    );
    for (const { file, check } of checked) if (!check.ok) file.discard();
  }

  async function chooseFiles(): Promise<void> {
    // The system refuses a second picker while one is opening.
    if (isPicking.current) return;
    isPicking.current = true;
    const files = await pickFiles().catch(() => setRefusal(UNREADABLE));
    isPicking.current = false;
    if (!files?.length) return;

    run.dismiss();
    setRefusal(null);
    if (files.length > MAX_FILES) {
      return refuse(files, {
        headline: `Choose up to ${MAX_FILES} files at a time`,
        detail: `You chose ${formatCount(files.length, 'file')}, so none was started. More can be added while the first ones run.`,
      });
    }
    const isAlone = files.length === 1 && batch.counts.working === 0;
    await (isAlone ? analyzeOne(files[0]) : analyzeMany(files)).catch((error: unknown) =>
      refuse(files, describeFailureCode(failureCodeOf(error))),
    );
  }

  return {
    run,
    batch,
    refusal,
    isOffline: useIsOffline(),
    isSignedIn: useSession(({ session }) => session !== null),
    chooseFiles,
  };
}
