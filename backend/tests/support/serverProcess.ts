import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export interface ServerProcess {
  /** Such as `http://127.0.0.1:40123`. */
  address: string;
  pid: number;
  dataDir: string;
  /** Everything printed so far. */
  output(): string;
  /** Waits for a code printed for `email` since the last call for it, and returns the newest. */
  signInCode(email: string): Promise<string>;
  /** Resolves to the exit code. It removes the data folder unless `DATA_DIR` was given. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Settings that keep a test server apart from whatever the developer's shell names. */
export const ISOLATED_SETTINGS = {
  PORT: '0',
  HOST: '127.0.0.1',
  RATE_LIMIT_PER_MINUTE: '100000',
  APP_ENV: '',
  DATABASE_URL: '',
  S3_BUCKET: '',
  S3_ENDPOINT: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  TRUST_PROXY: '',
  ACCOUNT_AUDIO_MB: '',
  WEB_DIR: '',
};

/** Starts the real server on a free port. If it exits instead, this rejects with its output. */
export async function startServerProcess(
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'key and tempo '));
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/main.ts'], {
    cwd: ROOT,
    env: { ...process.env, ...ISOLATED_SETTINGS, ...settings, DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killOnExit = (): boolean => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  let running = true;
  const exitCode = once(child, 'close').then(([code]): number | null => {
    running = false;
    process.off('exit', killOnExit);
    if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    return code;
  });

  async function printed(what: string, find: () => string | undefined): Promise<string> {
    for (const start = Date.now(); running && Date.now() - start < 90_000; await sleep(10)) {
      const found = find();
      if (found) return found;
    }
    throw new Error(`The server printed no ${what} (exit code ${child.exitCode}):\n${output}`);
  }

  const codesSeen = new Map<string, number>();
  return {
    address: await printed('address', () => /listening on (http:\S+)\n/.exec(output)?.[1]),
    pid: child.pid as number,
    dataDir,
    output: () => output,
    signInCode: (email) =>
      printed(`code for ${email}`, () => {
        const address = email.trim().toLowerCase();
        const codes = [...output.matchAll(/^Sign-in code for (\S+): (\d{6})$/gm)].filter(
          (line) => line[1] === address,
        );
        if (codes.length === (codesSeen.get(address) ?? 0)) return undefined;
        codesSeen.set(address, codes.length);
        return codes.at(-1)?.[2];
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function withServer<Result>(
  use: (server: ServerProcess) => Promise<Result>,
): Promise<Result> {
  const server = await startServerProcess();
  return use(server).finally(() => server.stop());
}
