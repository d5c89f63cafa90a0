import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { withBuildSettings } from '@/plugins/withBuildSettings';

// Jest compiles the config's imports itself.
jest.mock('tsx/cjs', () => ({}));

const RELEASE = { APP_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com/$v1' };
const shell = { ...process.env };
let folder: string;

beforeEach(() => {
  Object.assign(process.env, RELEASE);
  folder = mkdtempSync(join(tmpdir(), 'release-'));
});
afterEach(() => {
  for (const name of [...Object.keys(RELEASE), 'BUILD_NUMBER']) delete process.env[name];
  Object.assign(process.env, shell);
  rmSync(folder, { recursive: true });
});

const { mods } = withBuildSettings({ name: 'App', slug: 'app' });
const run = (mod, modResults = {}) =>
  mod({ modResults, modRequest: { platformProjectRoot: folder, nextMod: (config) => config } });
const outputOf = (program, args, env = {}) => execFileSync(program, args, { env }).toString();

test('Xcode’s script phases get the settings without the shell', async () => {
  writeFileSync(join(folder, '.xcode.env'), 'export NODE_BINARY=node');
  await run(mods.ios.dangerous);
  const script = `mkdir "$PODS_ROOT"; source "$PODS_ROOT/../.xcode.env"; printenv NODE_BINARY APP_ENV EXPO_PUBLIC_API_URL`;
  const env = { PODS_ROOT: join(folder, 'Pods'), PATH: process.env.PATH };
  expect(outputOf('bash', ['-c', script], env)).toBe(
    `node\nproduction\n${RELEASE.EXPO_PUBLIC_API_URL}\n`,
  );
});

test('so does the Node that Gradle bundles with', async () => {
  await run(mods.android.dangerous);
  const { modResults } = await run(mods.android.appBuildGradle, { contents: '' });
  const [, file] = /--env-file=.*file\("(.*)"\)/.exec(modResults.contents);
  const args = [`--env-file=${join(folder, file)}`, '-p', 'process.env.EXPO_PUBLIC_API_URL'];
  expect(outputOf(process.execPath, args)).toBe(`${RELEASE.EXPO_PUBLIC_API_URL}\n`);
});

function buildNumbers() {
  let config;
  jest.isolateModules(() => (config = jest.requireActual('@/app.config').default));
  return [config.ios.buildNumber, config.android.versionCode];
}

test('a later release has a higher build number, unless one is given', () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T10:00Z') });
  const [, first] = buildNumbers();
  jest.advanceTimersByTime(60_000);
  expect(buildNumbers()).toEqual([String(first + 1), first + 1]);
  process.env.BUILD_NUMBER = '42';
  expect(buildNumbers()).toEqual(['42', 42]);
  process.env.BUILD_NUMBER = '1.2';
  expect(buildNumbers).toThrow('BUILD_NUMBER');
});
