// On Node 20 a worker thread does not inherit the TypeScript loader.
import { register } from 'tsx/esm/api';

register();

export const { runTask, ready } = await import('./worker.ts');
