// Three ways to share something scarce, so that no client can keep it from the others.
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
}

/**
 * Lets each client have `atOnce` turns while its other requests wait. It starts one per round of
 * the event loop, because SQLite and JSON block the thread and others must be heard in between.
 */
export function createTurns(
  atOnce: number,
  mostWaiting = Infinity,
): (client: string) => Promise<Leave> {
  const lines = new Map<string, Line>();

  function move(client: string, line: Line): void {
    if (line.isMoving) return;
    line.isMoving = true;
    setImmediate(() => {
      line.isMoving = false;
      const start = line.active < atOnce && line.waiting.shift();
      if (start) {
        line.active++;
        start();
        move(client, line);
      } else if (line.active === 0) lines.delete(client);
    });
  }

  return async (client) => {
    const line = lines.get(client) ?? { active: 0, waiting: [], isMoving: false };
    if (line.waiting.length >= mostWaiting) {
      throw new CodedError('rate_limited', 'Too many requests at once.', { retryAfterSec: 1 });
    }
    lines.set(client, line);
    move(client, line);
    await new Promise<void>((start) => line.waiting.push(start));
    return () => {
      line.active--;
      move(client, line);
    };
  };
}
