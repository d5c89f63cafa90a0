import { createHash } from 'node:crypto';
import { hostname } from 'node:os';

import { systemCode } from './errors';

const MACHINE = createHash('sha256').update(hostname()).digest('hex').slice(0, 12);

/** Marks unfinished work, so that it is spared while this process lives and swept up after it. */
export const THIS_PROCESS = `${MACHINE}_${process.pid}`;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return systemCode(error) === 'EPERM';
  }
}

/** Whether work that starts with `mark` will never finish. On another machine only age tells. */
export function isAbandoned(mark: string, touchedAt: number, longestMs: number): boolean {
  if (Date.now() - touchedAt > longestMs) return true;
  const [machine, pid] = mark.split('_');
  if (machine !== MACHINE) return false;
  // In a container, the process that crashed had the same id as this one.
  if (Number(pid) === process.pid) return touchedAt < performance.timeOrigin;
  return !isRunning(Number(pid));
}
