import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { ROOT, stopWith } from './commands';

export const MOBILE = join(ROOT, 'mobile');
export const EXPO_CLI = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
/** These commands never make a phone release, even beside a production server. */
export const EXPO_ENV = { ...process.env, APP_ENV: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** `WEB_DIR` moves the web build, so that two checks can run side by side. */
export const WEB_DIR = resolve(process.env.WEB_DIR || join(MOBILE, 'dist', 'web'));

const NOT_BUNDLED = new Set(['node_modules', 'dist', 'tests', 'ios', 'android', '.expo']);

/** Bundles the app. Expo's long listing is shown only on failure. */
export function exportApp(args: string[]): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, 'export', ...args], {
    cwd: MOBILE,
    env: { ...EXPO_ENV, CI: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) stopWith(`${stdout}${stderr}\nThe app could not be bundled.`);
}

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.has(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(path) : path;
    });
}

function sourceDigest(): string {
  const paths = [...sourceFiles(MOBILE), ...sourceFiles(join(ROOT, 'contract'))];
  const digest = createHash('sha256');
  for (const path of [...paths, join(ROOT, 'package-lock.json')]) {
    digest.update(path).update(readFileSync(path));
  }
  return digest.digest('hex');
}

export function ensureWebBuild(): void {
  const stamp = join(WEB_DIR, '.source-digest');
  const digest = sourceDigest();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log('Building the web app. The first build takes a minute or two…');
  exportApp(['--platform', 'web', '--output-dir', WEB_DIR]);
  writeFileSync(stamp, digest);
}
