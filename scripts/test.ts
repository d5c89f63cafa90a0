import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { runPlaywright } from './setup/browserTests';
import { ROOT, stopWith, succeeds } from './setup/commands';
import { exportApp, MOBILE } from './setup/expo';
import { ensureInstalled, FFMPEG } from './setup/programs';

const npx = (command: string, cwd = ROOT): boolean => succeeds('npx', command.split(' '), { cwd });

function nodeTests(): boolean {
  const files = ['contract/tests', 'backend/tests'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.test.ts'))
      .map((name) => join(folder, name)),
  );
  return succeeds(process.execPath, [
    '--import',
    'tsx',
    '--test',
    '--test-concurrency=2',
    '--test-reporter=spec',
    ...files,
  ]);
}

function phoneBundles(): boolean {
  // Hermes's compiler is not shipped for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  exportApp([
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    'dist/phone',
    ...bytecode,
  ]);
  return true;
}

const CHECKS: Record<string, () => boolean> = {
  lint: () => npx('eslint --max-warnings 0 .'),
  format: () => npx('prettier --check .'),
  types: () => npx('tsc') && npx('tsc', MOBILE),
  imports: () => npx('depcruise contract backend mobile training'),
  backend: nodeTests,
  app: () => npx('jest', MOBILE),
  browser: () => runPlaywright([]),
  bundles: phoneBundles,
};

const asked = process.argv.slice(2);
const names = asked.length > 0 ? asked : Object.keys(CHECKS);
const unknown = names.find((name) => !(name in CHECKS));
if (unknown)
  stopWith(`No check is named ${unknown}. Choose from: ${Object.keys(CHECKS).join(', ')}`);

ensureInstalled(FFMPEG);
const failed = names.filter((name) => {
  console.log(`\n== ${name} ==`);
  return !CHECKS[name]();
});
if (failed.length > 0) stopWith(`\nFailed checks: ${failed.join(', ')}`);
console.log(`\nPassed checks: ${names.join(', ')}`);
