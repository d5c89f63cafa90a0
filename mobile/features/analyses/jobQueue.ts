import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { RequestFailure } from '@/features/core/api/RequestFailure';
import { reportUnexpected } from '@/features/core/failures';
import { storedValue, type ValueStorage } from '@/features/core/storedValue';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 60_000;
/** Bounds a Retry-After, which a change of the device's clock could stretch without end. */
const LONGEST_WAIT_MS = 60 * 60_000;
const RATE_WINDOW_SEC = 60;

/** Each runs one job at a time, so that an analysis never waits behind audio being stored. */
const LANES = ['analyzing', 'storing'] as const;
type LaneName = (typeof LANES)[number];

export interface Pause {
  reason: 'rate_limited' | 'connection' | 'busy';
  /** By `Date.now()`. */
  until: number;
}

export interface QueuedJob<Result> {
  signal: AbortSignal;
  /** Someone is watching it: it goes first, and does not sit out another job's back-off. */
  isUrgent?: boolean;
  /** How often it is tried again after a failure that may pass. Time offline does not count. */
  retries: number;
  /** `holdOff` keeps the next job back, for when the server has no allowance left. */
  attempt: (holdOff: (seconds: number) => void) => Promise<Result>;
}

export interface Lane {
  pause: StoreApi<Pause | null>;
  /** Settles as the job's last attempt does. The rate limit only ever delays it. */
  run<Result>(job: QueuedJob<Result>): Promise<Result>;
}

/**
 * Paces all that sends a file. It holds no list on disk: the rows say what is left to do, and are
 * queued again at launch. Only the server's Retry-After is stored.
 */
interface JobQueue extends Record<LaneName, Lane> {
  load(): Promise<void>;
  /** Ends any back-off, for when the connection is back. */
  wake(): void;
}

interface Entry {
  job: QueuedJob<unknown>;
  failures: number;
  /** Resolves the job's promise if it succeeds. */
  attempt: () => Promise<void>;
  reject: (error: unknown) => void;
}

/** Whether the same request may well succeed later. */
export function mayPass({ code }: RequestFailure): boolean {
  return ['offline', 'unreachable', 'timeout', 'busy', 'storage_full'].includes(code);
}

/** A job that has failed goes behind the rest, so that one bad file holds back no other. */
const rank = ({ job, failures }: Entry): number => (job.isUrgent ? -1 : failures);

function createLane(storage: ValueStorage, name: LaneName): Lane & Omit<JobQueue, LaneName> {
  const storedResumeAt = storedValue(storage, `resumeAt:${name}`, z.number());
  const pause = createStore<Pause | null>(() => null);
  const waiting: Entry[] = [];
  let asked: Pause = { reason: 'rate_limited', until: 0 };
  let backoff: Pause = { reason: 'connection', until: 0 };
  let failuresInARow = 0;
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function holdOff(seconds: number, reason: Pause['reason'] = 'rate_limited'): void {
    asked = { reason, until: Date.now() + Math.min(seconds * 1000, LONGEST_WAIT_MS) };
    storedResumeAt.write(asked.until).catch(reportUnexpected);
  }

  function backOff({ code, retryAfterSec }: RequestFailure): void {
    const reason = code === 'busy' || code === 'storage_full' ? 'busy' : 'connection';
    const waitMs = Math.min(FIRST_BACKOFF_MS * 2 ** failuresInARow++, LONGEST_BACKOFF_MS);
    backoff = { reason, until: Date.now() + waitMs };
    if (retryAfterSec) holdOff(retryAfterSec, reason);
  }

  function shouldRetry(entry: Entry, error: unknown): boolean {
    if (entry.job.signal.aborted || !(error instanceof RequestFailure)) return false;
    if (error.code === 'rate_limited') {
      holdOff(error.retryAfterSec ?? RATE_WINDOW_SEC);
      return true;
    }
    if (!mayPass(error)) return false;
    backOff(error);
    if (error.code === 'offline') return entry.job.retries > 0;
    return entry.failures++ < entry.job.retries;
  }

  async function attempt(entry: Entry): Promise<void> {
    isRunning = true;
    waiting.splice(waiting.indexOf(entry), 1);
    try {
      await entry.attempt();
      failuresInARow = backoff.until = 0;
    } catch (error) {
      if (shouldRetry(entry, error)) waiting.unshift(entry);
      else entry.reject(error);
    }
    isRunning = false;
    advance();
  }

  function advance(): void {
    clearTimeout(timer);
    if (isRunning) return;
    if (waiting.length === 0) return pause.setState(null, true);
    const next = waiting.reduce((best, entry) => (rank(entry) < rank(best) ? entry : best));
    const longest = !next.job.isUrgent && backoff.until > asked.until ? backoff : asked;
    const waitMs = longest.until - Date.now();
    pause.setState(waitMs > 0 ? longest : null, true);
    if (waitMs > 0) timer = setTimeout(advance, waitMs);
    else void attempt(next);
  }

  return {
    pause,
    async load() {
      const until = (await storedResumeAt.read()) ?? 0;
      asked = { reason: 'rate_limited', until: Math.min(until, Date.now() + LONGEST_WAIT_MS) };
      failuresInARow = backoff.until = 0;
    },
    wake() {
      failuresInARow = backoff.until = 0;
      advance();
    },
    run<Result>(job: QueuedJob<Result>) {
      const { signal } = job;
      if (signal.aborted) return Promise.reject(new RequestFailure('cancelled'));
      let leave: () => void;
      return new Promise<Result>((resolve, reject) => {
        const entry = {
          job,
          failures: 0,
          attempt: () => job.attempt(holdOff).then(resolve),
          reject,
        };
        leave = () => {
          if (!waiting.includes(entry)) return;
          waiting.splice(waiting.indexOf(entry), 1);
          reject(new RequestFailure('cancelled'));
          advance();
        };
        signal.addEventListener('abort', leave);
        waiting.push(entry);
        advance();
      }).finally(() => signal.removeEventListener('abort', leave));
    },
  };
}

export function createJobQueue(storage: ValueStorage): JobQueue {
  const [analyzing, storing] = LANES.map((name) => createLane(storage, name));
  return {
    analyzing,
    storing,
    load: async () => void (await Promise.all([analyzing.load(), storing.load()])),
    wake: () => [analyzing, storing].forEach((lane) => lane.wake()),
  };
}
