import { succeeds } from './commands';
import { ensureWebBuild, WEB_DIR } from './expo';
import { CHROMIUM, ensureInstalled, FFMPEG } from './programs';

export function runPlaywright(args: string[]): boolean {
  ensureInstalled(FFMPEG);
  ensureInstalled(CHROMIUM);
  ensureWebBuild();
  return succeeds('npx', ['playwright', 'test', ...args], { env: { ...process.env, WEB_DIR } });
}
