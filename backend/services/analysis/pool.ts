import { fileURLToPath } from 'node:url';
import { MessageChannel } from 'node:worker_threads';

import { ANALYZER_VERSION, MIN_DURATION_SEC } from '@key-and-tempo/contract';
import { Piscina } from 'piscina';

import type { Limits } from '../../core/config';
import { CodedError, serverBusy } from '../../core/errors';
import { createFairQueue, createPlaces } from '../../core/fairness';
import type { Measurement, Outcome } from './analyzeFile';
import { requireFfmpeg } from './ffmpeg';
import type { Task, WorkerData } from './worker';
import { compileWorker } from './workerBundle';

export type AnalyzerResult = Measurement & { analyzerVersion: number };

export interface Requester {
  /** Whose share of the workers is used. */
  client: string;
  /** Fires when nobody waits for the answer any more. */
  signal: AbortSignal;
}

export interface AnalysisPool {
  /** Throws a `CodedError` for audio that cannot be analyzed and for a full queue. */
  analyze(path: string, requester: Requester): Promise<AnalyzerResult>;
  close(): Promise<void>;
}

const MODEL_FOLDER = fileURLToPath(new URL('../../dsp/models', import.meta.url));

const MESSAGE_BY_FAULT = {
  decode_error:
    'This file can’t be read as audio. It may be damaged or unusually encoded. Try another copy.',
  too_short: `This audio is too short. Use at least ${MIN_DURATION_SEC} seconds.`,
};

/** Resolves once every worker is warm. */
export async function startAnalysisPool(limits: Limits): Promise<AnalysisPool> {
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
  const takePlace = createPlaces(limits.analysesInFlight);
  const whenItsTurn = createFairQueue(limits.workers);

  /** Settles when the worker is free again, also after `signal` has fired. */
  function run(path: string, signal: AbortSignal): Promise<Outcome> {
    const { port1: canceller, port2: cancelPort } = new MessageChannel();
    signal.addEventListener('abort', () => canceller.postMessage('cancel'));
    return pool.run({ path, cancelPort }, { transferList: [cancelPort] });
  }

  return {
    async analyze(path, { client, signal }) {
      signal.throwIfAborted();
      const leave = takePlace(client);
      const stop = new AbortController();
      signal.addEventListener('abort', () => stop.abort(signal.reason));
      const tooSlow = () => stop.abort(serverBusy(new Error('An analysis ran out of time')));
      const deadline = setTimeout(tooSlow, limits.answerMs);
      try {
        const outcome = await whenItsTurn(client, stop.signal, () => run(path, stop.signal));
        if (typeof outcome === 'string') throw new CodedError(outcome, MESSAGE_BY_FAULT[outcome]);
        return { ...outcome, analyzerVersion: ANALYZER_VERSION };
      } finally {
        clearTimeout(deadline);
        leave();
      }
    },
    close: () => pool.close().finally(worker.remove),
  };
}
