import { execFile } from 'node:child_process';

import { ISOLATED_SETTINGS, ROOT } from './serverProcess';

/** Runs `npm run NAME -- ARGS` without the installation that comes before it. */
export function runCommand(settings: Record<string, string>, name: string, ...args: string[]) {
  const options = { cwd: ROOT, env: { ...process.env, ...ISOLATED_SETTINGS, ...settings } };
  const npmArgs = ['run', '--silent', '--ignore-scripts', name, '--', ...args];
  return new Promise<{ ok: boolean; output: string }>((resolve) =>
    execFile('npm', npmArgs, options, (error, stdout, stderr) =>
      resolve({ ok: !error, output: stdout + stderr }),
    ),
  );
}
