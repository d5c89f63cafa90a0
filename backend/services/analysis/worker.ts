import { type MessagePort, receiveMessageOnPort } from 'node:worker_threads';

import { createAnalyser } from '../../dsp/analyser';
import { SAMPLE_RATE } from '../../dsp/detector';
import { analyseFile, type Outcome } from './analyseFile';
import { createStandbyDecoder, type StandbyDecoder } from './standbyDecoder';

export interface Task {
  path: string;
  /** The start of any path at which the worker may put a temporary link. */
  linkPrefix: string;
  /** A lone task goes to the first worker, so only that one spends memory on a standby ffmpeg. */
  isAlone: boolean;
  /** Any message cancels the task. Piscina's own way would end the thread and orphan ffmpeg. */
  cancelPort: MessagePort;
}

const WARM_UP_SEC = 60;
/** V8 specialises its code to the first analyser, and compiles it again for later ones. */
const WARM_UP_ROUNDS = 3;

/** Analyses a pulsing chord, so that the first upload meets compiled code. */
function warmUp(): void {
  const second = Float32Array.from({ length: 2 * SAMPLE_RATE }, (_, index) => {
    const time = (index >> 1) / SAMPLE_RATE;
    const chord = [220, 262, 330].reduce((sum, hz) => sum + Math.sin(2 * Math.PI * hz * time), 0);
    return 0.2 * Math.exp(-12 * (time % 0.5)) * (chord + Math.random() - 0.5);
  });
  const analyser = createAnalyser();
  for (let count = 0; count < WARM_UP_SEC; count++) analyser.push(second);
  analyser.finish();
}

for (let round = 0; round < WARM_UP_ROUNDS; round++) warmUp();

let standby: StandbyDecoder | undefined;

export async function runTask(task: Task): Promise<Outcome> {
  const { path, linkPrefix, isAlone, cancelPort } = task;
  const decoder = (standby ??= createStandbyDecoder(linkPrefix));
  const cancel = new AbortController();
  if (receiveMessageOnPort(cancelPort)) cancel.abort();
  cancelPort.once('message', () => cancel.abort());
  return analyseFile(path, decoder, cancel.signal).finally(() => {
    cancelPort.close();
    // After the answer has gone.
    if (isAlone) setImmediate(() => decoder.prepare(path));
  });
}

/** Answers once the thread has loaded and warmed up. */
export function ready(): void {}
