import { fileURLToPath } from 'node:url';
import { MessageChannel } from 'node:worker_threads';

import { MIN_DURATION_SEC } from '@key-and-tempo/contract';
import { Piscina } from 'piscina';

import type { Limits } from '../../core/config';
import { CodedError, serverBusy } from '../../core/errors';
import type { Measurement, Outcome } from './analyzeFile';
import { requireFfmpeg } from './ffmpeg';
import type { Task, WorkerData } from './worker';
import { compileWorker } from './workerBundle';

export interface AnalysisPool {
  /** Throws a `CodedError` for audio that cannot be analyzed and for a full queue. */
  analyse(path: string, signal: AbortSignal): Promise<Omit<Measurement, 'timeline'>>;
  close(): Promise<void>;
}

const MODEL_FOLDER = fileURLToPath(new URL('../../dsp/models', import.meta.url));

const MESSAGE_BY_FAULT = {
  decode_error:
    'This file can’t be read as audio. It may be damaged or unusually encoded. Try another copy.',
  too_short: `This audio is too short. Use at least ${MIN_DURATION_SEC} seconds.`,
};

/** Resolves once every worker is warm. */
export async function startAnalysisPool(
  limits: Limits,
  _linkPrefix?: string,
): Promise<AnalysisPool> {
  const worker = await compileWorker();
  const pool = new Piscina<Task | null, Outcome>({
    filename: worker.path,
    name: 'runTask',
    minThreads: limits.workers,
    maxThreads: limits.workers,
    workerData: { modelFolder: MODEL_FOLDER } satisfies WorkerData,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
    // An idle worker must keep its event loop running, to reap an ffmpeg that it has stopped.
    atomics: 'disabled',
  });
  // A worker that fails between tasks is replaced. Unheard, the event would end the process.
  pool.on('error', (error) => console.error('An analysis worker failed:', error));
  const warmUps = Array.from({ length: limits.workers }, () => pool.run(null, { name: 'ready' }));
  await Promise.all([requireFfmpeg(), ...warmUps]).catch(async (error: unknown) => {
    await pool.destroy().finally(worker.remove);
    throw error;
  });
  let unanswered = 0;

  /** Settles when the worker answers, or at once when `signal` fires or time runs out. */
  function run(path: string, signal: AbortSignal): Promise<Outcome> {
    const { port1: canceller, port2: cancelPort } = new MessageChannel();
    return new Promise((resolve, reject) => {
      const cancel = (reason: unknown): void => {
        canceller.postMessage('cancel');
        reject(reason);
      };
      const tooSlow = () => cancel(serverBusy(new Error('An analysis ran out of time')));
      const deadline = setTimeout(tooSlow, limits.answerMs);
      signal.addEventListener('abort', () => cancel(signal.reason));
      pool
        .run({ path, cancelPort }, { transferList: [cancelPort] })
        .then(resolve, reject)
        .finally(() => clearTimeout(deadline));
    });
  }

  return {
    async analyse(path, signal) {
      signal.throwIfAborted();
      if (unanswered >= limits.workers + limits.waitingAnalyses) throw serverBusy();
      unanswered++;
      const outcome = await run(path, signal).finally(() => unanswered--);
      if (typeof outcome === 'string') throw new CodedError(outcome, MESSAGE_BY_FAULT[outcome]);
      const { timeline: _timeline, ...measurement } = outcome;
      return measurement;
    },
    close: () => pool.close().finally(worker.remove),
  };
}
