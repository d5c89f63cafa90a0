import { setTimeout as sleep } from 'node:timers/promises';

import type { ReportFault } from '../core/errors';

/** How long a request waits for fresh findings before it takes the last ones. */
const PATIENCE_MS = 25;
/** A part that is silent for this long counts as down. */
const SILENCE_MS = 3000;

/** Resolves to the names of the parts that are down. A part is down if its check rejects. */
export type Health = () => Promise<string[]>;

export function createHealth(
  checks: Record<string, () => Promise<unknown>>,
  report: ReportFault,
): Health {
  const down = new Set<string>();
  const underWay = new Map<string, Promise<void>>();

  function markDown(part: string, error: unknown): void {
    if (!down.has(part)) report(error, `The ${part} is not working`);
    down.add(part);
  }

  /** However often it is asked, a part has one check at a time. */
  function examine(part: string): Promise<void> {
    const known = underWay.get(part);
    if (known) return known;
    const silence = setTimeout(markDown, SILENCE_MS, part, new Error('No answer')).unref();
    const finding = checks[part]()
      .then(
        () => void down.delete(part),
        (error) => markDown(part, error),
      )
      .finally(() => {
        clearTimeout(silence);
        underWay.delete(part);
      });
    underWay.set(part, finding);
    return finding;
  }

  return async () => {
    await Promise.race([Promise.all(Object.keys(checks).map(examine)), sleep(PATIENCE_MS)]);
    return [...down];
  };
}
