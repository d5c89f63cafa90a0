import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build, type Plugin, stop } from 'esbuild';

interface CompiledWorker {
  path: string;
  /** The file must stay while a pool may replace one of its threads. */
  remove(): Promise<void>;
}

/** These find their WASM or native code beside themselves, so they stay where they are installed. */
const leaveBinariesInPlace: Plugin = {
  name: 'leave-binaries-in-place',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^(@echogarden\/pffft-wasm|onnxruntime-node)/ }, ({ path }) => ({
      path: import.meta.resolve(path),
      external: true,
    })),
};

async function bundleWorker(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('./worker.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    format: 'esm',
    write: false,
    logLevel: 'silent',
    plugins: [leaveBinariesInPlace],
  }).finally(stop);
  return outputFiles[0].text;
}

/** Built once per process, because stopping the compiler would strand a second build. */
let bundle: Promise<string> | undefined;

/**
 * Writes worker.ts as one JavaScript file for all threads. Loading TypeScript in each would give
 * every worker a loader thread and a compiler process of its own, at about 60 MB a worker.
 */
export async function compileWorker(): Promise<CompiledWorker> {
  const source = await (bundle ??= bundleWorker());
  const folder = await mkdtemp(join(tmpdir(), 'key-and-tempo-worker-'));
  const path = join(folder, 'worker.mjs');
  await writeFile(path, source);
  return { path, remove: () => rm(folder, { recursive: true, force: true }) };
}
