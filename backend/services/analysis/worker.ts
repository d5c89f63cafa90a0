import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type MessagePort, receiveMessageOnPort, workerData } from 'node:worker_threads';

import { loadAnalyzer } from '../../dsp/analyzer';
import { SAMPLE_RATE } from '../../dsp/frames';
import { analyzeFile, type Outcome } from './analyzeFile';

export interface WorkerData {
  /** This file runs from a compiled copy, so it cannot tell where the models lie. */
  modelFolder: string;
}

export interface Task {
  path: string;
  /** Any message cancels the task. Piscina's own way would end the thread and orphan ffmpeg. */
  cancelPort: MessagePort;
}

const WARM_UP_SEC = 60;
/** V8 specializes its code to the first analyzer, and compiles it again for later ones. */
const WARM_UP_ROUNDS = 3;

const { modelFolder } = workerData as WorkerData;
const createAnalyzer = await loadAnalyzer((fileName) => readFile(join(modelFolder, fileName)));

/** Analyzes a pulsing chord, so that the first upload meets compiled code. */
async function warmUp(): Promise<void> {
  const second = Float32Array.from({ length: 2 * SAMPLE_RATE }, (_, index) => {
    const time = (index >> 1) / SAMPLE_RATE;
    const chord = [220, 262, 330].reduce((sum, hz) => sum + Math.sin(2 * Math.PI * hz * time), 0);
    return 0.2 * Math.exp(-12 * (time % 0.5)) * (chord + Math.random() - 0.5);
  });
  const analyzer = createAnalyzer();
  for (let count = 0; count < WARM_UP_SEC; count++) analyzer.push(second);
  await analyzer.finish();
}

for (let round = 0; round < WARM_UP_ROUNDS; round++) await warmUp();

export async function runTask({ path, cancelPort }: Task): Promise<Outcome> {
  const cancel = new AbortController();
  if (receiveMessageOnPort(cancelPort)) cancel.abort();
  cancelPort.once('message', () => cancel.abort());
  return analyzeFile(path, createAnalyzer, cancel.signal).finally(() => cancelPort.close());
}

/** Answers once the thread has loaded and warmed up. */
export function ready(): void {}
