import { join } from 'node:path';
import { after } from 'node:test';

import { type Limits, readConfig } from '../../core/config';
import { openDatabase } from '../../core/database';
import type { Database } from '../../models/tables';
import { startServer } from '../../server';
import { openAudioStore } from '../../services/audio/openAudioStore';
import { apiClient, newEmail, signIn } from './api';
import { freshBucket } from './bucket';
import { freshDatabaseUrl } from './database';
import { filesIn, tempFolder } from './files';
import { startMailbox } from './mailbox';
import { ISOLATED_SETTINGS } from './serverProcess';

/** The settings for an empty folder, database and audio store, of the kinds that the suite runs on. */
export async function freshStorage() {
  const DATA_DIR = join(tempFolder(), '.data');
  return { DATA_DIR, DATABASE_URL: await freshDatabaseUrl(), ...(await freshBucket()) };
}

/** Reaches what a server with these settings stores, behind its back. */
export async function inspectStorage(settings: Record<string, string>) {
  const config = readConfig(settings);
  const audioStore = await openAudioStore(config);
  return {
    audioStore,
    async audioKeys(userId?: string) {
      const keys = [];
      for await (const key of audioStore.keys(userId)) keys.push(key);
      return keys;
    },
    async withDatabase<Result>(use: (db: Database) => Promise<Result>) {
      const db = await openDatabase(config);
      return use(db).finally(() => db.destroy());
    },
  };
}

/**
 * The whole server inside the test's process, with its own storage and mailbox and a clock that
 * can be moved. It stops with the test, or the file, that started it.
 */
export async function startTestServer(
  changes: Record<string, string> = {},
  limits: Partial<Limits> = {},
  aheadMs = 0,
) {
  const mailbox = await startMailbox();
  const settings = {
    ...ISOLATED_SETTINGS,
    ...('DATA_DIR' in changes ? {} : await freshStorage()),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Key & Tempo <codes@example.com>',
    ...changes,
  };
  const config = readConfig(settings);
  const clock = { aheadMs, now: () => Date.now() + clock.aheadMs };
  const { address, close } = await startServer(
    { ...config, logLevel: 'silent', limits: { ...config.limits, workers: 1, ...limits } },
    clock.now,
  );
  let stopping: Promise<unknown> | undefined;
  const stop = () => (stopping ??= Promise.all([close(), mailbox.close()]));
  after(stop);
  return {
    ...(await inspectStorage(settings)),
    address,
    clock,
    mailbox,
    stop,
    dataDir: config.dataDir,
    databaseUrl: config.databaseUrl,
    guest: apiClient(address),
    signIn: (email = newEmail()) => signIn(address, email, mailbox.latestCode),
    tempFiles: () => filesIn(join(config.dataDir, 'uploads')),
  };
}
