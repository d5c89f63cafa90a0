import { fileURLToPath } from 'node:url';

import { build, type Plugin, stop } from 'esbuild';

/** The FFT package finds its WASM file beside itself, so it stays where it is installed. */
const leaveFftInPlace: Plugin = {
  name: 'leave-fft-in-place',
  setup: ({ onResolve }) =>
    onResolve({ filter: /pffft-wasm/ }, ({ path }) => ({
      path: import.meta.resolve(path),
      external: true,
    })),
};

/**
 * Compiles worker.ts once for all threads. Loading TypeScript in each would give every worker a
 * loader thread and a compiler process of its own, at about 60 MB a worker.
 */
async function bundleWorker(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('./worker.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    format: 'esm',
    write: false,
    logLevel: 'silent',
    plugins: [leaveFftInPlace],
  }).finally(stop);
  return outputFiles[0].text;
}

let bundle: Promise<string> | undefined;

/** Built once per process, because stopping the compiler would strand a second build. */
export const workerSource = (): Promise<string> => (bundle ??= bundleWorker());
