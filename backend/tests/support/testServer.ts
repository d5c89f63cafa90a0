import { join } from 'node:path';
import { after } from 'node:test';

import { type Limits, readConfig } from '../../core/config';
import { startServer } from '../../server';
import { apiClient, newEmail, signIn } from './api';
import { freshDatabaseUrl } from './database';
import { filesIn, tempFolder } from './files';
import { startMailbox } from './mailbox';
import { ISOLATED_SETTINGS } from './serverProcess';

/**
 * The whole server inside the test's process, with its own database and mailbox and a clock that
 * can be moved. It stops with the test, or the file, that started it.
 */
export async function startTestServer(
  settings: Record<string, string> = {},
  limits: Partial<Limits> = {},
) {
  const mailbox = await startMailbox();
  const config = readConfig({
    ...ISOLATED_SETTINGS,
    DATA_DIR: join(tempFolder(), '.data'),
    DATABASE_URL: settings.DATABASE_URL ?? (await freshDatabaseUrl()),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Key & Tempo <codes@example.com>',
    ...settings,
  });
  const clock = { aheadMs: 0, now: () => Date.now() + clock.aheadMs };
  const { address, close } = await startServer(
    { ...config, logLevel: 'silent', limits: { ...config.limits, workers: 1, ...limits } },
    clock.now,
  );
  after(() => Promise.all([close(), mailbox.close()]));
  return {
    address,
    clock,
    mailbox,
    dataDir: config.dataDir,
    databaseUrl: config.databaseUrl,
    guest: apiClient(address),
    signIn: (email = newEmail()) => signIn(address, email, mailbox.latestCode),
    tempFiles: () => filesIn(join(config.dataDir, 'uploads')),
    audioFiles: (userId: string) => filesIn(config.dataDir).filter((path) => path.includes(userId)),
  };
}
