import { MessageChannel } from 'node:worker_threads';

import { MIN_DURATION_SEC } from '@key-and-tempo/contract';
import { Piscina } from 'piscina';

import type { Limits } from '../../core/config';
import { CodedError, serverBusy } from '../../core/errors';
import type { Measurement, Outcome } from './analyseFile';
import { requireFfmpeg } from './ffmpeg';
import type { Task } from './worker';
import { workerSource } from './workerBundle';

export interface AnalysisPool {
  /** Throws a `CodedError` for audio that cannot be analysed and for a full queue. */
  analyse(path: string, signal: AbortSignal): Promise<Measurement>;
  close(): Promise<void>;
}

const MESSAGE_BY_FAULT = {
  decode_error:
    'This file can’t be read as audio. It may be damaged or unusually encoded. Try another copy.',
  too_short: `This audio is too short. Use at least ${MIN_DURATION_SEC} seconds.`,
};

/** Resolves once every worker is warm. */
export async function startAnalysisPool(limits: Limits, linkPrefix: string): Promise<AnalysisPool> {
  const pool = new Piscina<Task | null, Outcome>({
    filename: new URL('./workerEntry.mjs', import.meta.url).href,
    name: 'runTask',
    minThreads: limits.workers,
    maxThreads: limits.workers,
    workerData: await workerSource(),
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
    // An idle worker must keep its event loop running, to reap an ffmpeg that it has stopped.
    atomics: 'disabled',
  });
  // A worker that fails between tasks is replaced. Unheard, the event would end the process.
  pool.on('error', (error) => console.error('An analysis worker failed:', error));
  const warmUps = Array.from({ length: limits.workers }, () => pool.run(null, { name: 'ready' }));
  await Promise.all([requireFfmpeg(), ...warmUps]).catch(async (error: unknown) => {
    await pool.destroy();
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
        .run(
          { path, linkPrefix, isAlone: unanswered === 1, cancelPort },
          { transferList: [cancelPort] },
        )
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
      return outcome;
    },
    close: () => pool.close(),
  };
}
