import type { ReportFault } from '../core/errors';

const INTERVAL_MS = 60_000;

/** Runs each chore now and again a minute after it ends. The result stops them. */
export function startChores(
  chores: Record<string, () => Promise<unknown>>,
  report: ReportFault,
): () => void {
  const timers = new Map<string, NodeJS.Timeout>();
  let isStopped = false;

  async function run(name: string): Promise<void> {
    // A chore that a stop or a failure cuts short is made up for by the next round.
    await chores[name]().catch((error) => isStopped || report(error, `Could not ${name}`));
    if (!isStopped) timers.set(name, setTimeout(run, INTERVAL_MS, name).unref());
  }

  Object.keys(chores).forEach(run);
  return () => {
    isStopped = true;
    timers.forEach(clearTimeout);
  };
}
