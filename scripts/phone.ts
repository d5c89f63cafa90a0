import { spawn } from 'node:child_process';

import { EXPO_CLI, EXPO_ENV, MOBILE } from './setup/expo';

process.env.HOST ||= '0.0.0.0';
await import('./server');

// Metro would take the backend's PORT as its own.
const { PORT, ...env } = EXPO_ENV as NodeJS.ProcessEnv;
const metro = spawn(process.execPath, [EXPO_CLI, 'start', '--dev-client'], {
  cwd: MOBILE,
  env: { ...env, EXPO_PUBLIC_API_PORT: PORT },
  stdio: 'inherit',
});
metro.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => metro.kill());
