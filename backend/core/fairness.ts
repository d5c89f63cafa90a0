// Three ways to share something scarce, so that no client can keep it from the others.
import type { EventLoopUtilization } from 'node:perf_hooks';
import { setImmediate as nextRound, setTimeout as sleep } from 'node:timers/promises';

import { CodedError, serverBusy } from './errors';

type Leave = () => void;

function add(counts: Map<string, number>, client: string, amount: number): void {
  const count = (counts.get(client) ?? 0) + amount;
  if (count > 0) counts.set(client, count);
  else counts.delete(client);
}

/**
 * Gives a client a place only while it holds fewer than are free, and else throws `busy`. So one
 * client gets half of them at most, and a newcomer gets any that is left.
 */
export function createPlaces(total: number): (client: string) => Leave {
  const held = new Map<string, number>();
  let free = total;
  return (client) => {
    if ((held.get(client) ?? 0) >= free) throw serverBusy();
    add(held, client, 1);
    free--;
    return () => {
      add(held, client, -1);
      free++;
    };
  };
}

type FairQueue = <Result>(
  client: string,
  signal: AbortSignal,
  job: () => Promise<Result>,
) => Promise<Result>;

/**
 * Runs jobs on `workers`, taking clients in rotation. One client never has every worker, since a
 * long job cannot be interrupted for a newcomer. A signal rejects at once, and drops a waiting job.
 */
export function createFairQueue(workers: number): FairQueue {
  const share = Math.max(1, workers - 1);
  const running = new Map<string, number>();
  const waiting = new Set<{ client: string; start: () => Promise<void> }>();
  let idle = workers;

  function startNext(): void {
    const runs = ({ client }: { client: string }): number => running.get(client) ?? 0;
    const [next] = [...waiting].sort((a, b) => runs(a) - runs(b));
    if (!next || idle === 0 || runs(next) >= share) return;
    const { client } = next;
    waiting.delete(next);
    add(running, client, 1);
    idle--;
    void next.start().then(() => {
      add(running, client, -1);
      idle++;
      // This client's other jobs go to the back.
      for (const job of [...waiting])
        if (job.client === client && waiting.delete(job)) waiting.add(job);
      startNext();
    });
    startNext();
  }

  return (client, signal, job) =>
    new Promise((resolve, reject) => {
      const entry = { client, start: () => job().then(resolve, reject) };
      signal.addEventListener('abort', () => {
        waiting.delete(entry);
        reject(signal.reason);
      });
      waiting.add(entry);
      startNext();
    });
}

interface Line {
  active: number;
  waiting: (() => void)[];
  isMoving: boolean;
  /** The thread's busy and idle time when the last turn began. */
  lastStart?: EventLoopUtilization;
}

/** Work as short as an ordinary write needs no rest after it. */
const SHORT_WORK_MS = 8;
const LONGEST_REST_MS = 50;

/** How long to wait until the thread has been idle for as long as it was busy. */
function restOwed({ lastStart }: Line): number {
  if (!lastStart) return 0;
  const { active, idle } = performance.eventLoopUtilization(lastStart);
  return active < SHORT_WORK_MS ? 0 : Math.min(active - idle, LONGEST_REST_MS - active - idle);
}

/**
 * Lets each client have `atOnce` turns while its other requests wait. SQLite and JSON block the
 * thread, so it starts one per round of the event loop, and rests after long ones.
 */
export function createTurns(
  atOnce: number,
  mostWaiting = Infinity,
): (client: string) => Promise<Leave> {
  const lines = new Map<string, Line>();

  async function move(client: string, line: Line): Promise<void> {
    if (line.isMoving) return;
    line.isMoving = true;
    while (line.active < atOnce && line.waiting.length > 0) {
      await nextRound();
      for (let restMs; (restMs = restOwed(line)) >= 1;) await sleep(restMs);
      line.active++;
      line.lastStart = performance.eventLoopUtilization();
      line.waiting.shift()?.();
    }
    line.isMoving = false;
    if (line.active === 0) lines.delete(client);
  }

  return async (client) => {
    const line = lines.get(client) ?? { active: 0, waiting: [], isMoving: false };
    if (line.waiting.length >= mostWaiting) {
      throw new CodedError('rate_limited', 'Too many requests at once.', { retryAfterSec: 1 });
    }
    lines.set(client, line);
    const turn = new Promise<void>((start) => line.waiting.push(start));
    void move(client, line);
    await turn;
    return () => {
      line.active--;
      void move(client, line);
    };
  };
}
