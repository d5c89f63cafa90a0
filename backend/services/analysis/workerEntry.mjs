import { workerData } from 'piscina';

// The pool passes in worker.ts as JavaScript. See workerBundle.ts.
const source = `${workerData}\n//# sourceURL=analysis-worker.js`;

export const { runTask, ready } = await import(
  `data:text/javascript,${encodeURIComponent(source)}`
);
