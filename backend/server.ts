import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { sql } from 'kysely';

import type { Config } from './core/config';
import { emptySqliteLog, openDatabase } from './core/database';
import { type ReportFault, systemCode } from './core/errors';
import { addHealthRoute, createApp } from './http/app';
import { createGuards } from './http/guards';
import { createAccountRepository } from './modules/account/repository';
import { accountRoutes } from './modules/account/routes';
import { createAccounts } from './modules/account/useCases';
import { createAnalyze } from './modules/analyses/analyzeUseCases';
import { attachmentRoutes } from './modules/analyses/attachmentRoutes';
import { createAttachments } from './modules/analyses/attachmentUseCases';
import { syncRoutes } from './modules/analyses/syncRoutes';
import { createSync } from './modules/analyses/syncUseCases';
import { uploadRoutes } from './modules/analyses/uploadRoutes';
import { createAuthRepository } from './modules/auth/repository';
import { authRoutes } from './modules/auth/routes';
import { createAuth } from './modules/auth/useCases';
import { startAnalysisPool } from './services/analysis/pool';
import { openAudioStore } from './services/audio/openAudioStore';
import { startChores } from './services/chores';
import { createHealth } from './services/health';
import { createMailer } from './services/mailer';
import { createRateCounts } from './services/rateCounts';
import { openUploadFolder } from './services/uploadFolder';
import { createStorage } from './storage';

interface RunningServer {
  address: string;
  close(): Promise<void>;
}

/** How long requests under way get to finish when the server stops. */
const SHUTDOWN_GRACE_MS = 3000;

/** Wires adapters into use cases and use cases into routes, then listens. */
export async function startServer(config: Config, now = Date.now): Promise<RunningServer> {
  const { host, port, dataDir, databaseUrl, limits } = config;
  const uploads = await openUploadFolder(join(dataDir, 'uploads'), limits);
  const [pool, db, audioStore, mailer] = await Promise.all([
    startAnalysisPool(limits),
    openDatabase(config),
    openAudioStore(config),
    createMailer(config.mail),
  ]);
  const rateCounts = createRateCounts(db, now);
  // SQLite serves one node, which can count in memory.
  const app = await createApp(config, databaseUrl ? rateCounts : undefined);
  const report: ReportFault = (error, what) => app.log.error({ err: error }, what);
  const storage = createStorage(config, { db, audioStore, now, report });

  const auth = createAuth(createAuthRepository(db), mailer, now);
  const attachments = createAttachments(storage);
  const analyze = createAnalyze(pool, attachments, storage);
  const sync = createSync(attachments, storage);
  const accounts = createAccounts({
    ...storage,
    accountRepository: createAccountRepository(db),
    scrub: async () => (databaseUrl ? undefined : emptySqliteLog(db)),
    report,
  });
  const parts = {
    database: () => sql`select 1 from accounts limit 1`.execute(db),
    disk: uploads.check,
    'audio store': audioStore.check,
  };

  const guards = createGuards(app, auth.identify, limits);
  addHealthRoute(app, createHealth(parts, report));
  await app.register(authRoutes, { auth, guards });
  await app.register(accountRoutes, { accounts, guards });
  await app.register(uploadRoutes, { analyze, uploads, guards });
  await app.register(syncRoutes, { sync, guards });
  await app.register(attachmentRoutes, { attachments, uploads, guards, limits });

  await app.listen({ host, port }).catch((cause: unknown) => {
    if (systemCode(cause) !== 'EADDRINUSE') throw cause;
    throw new Error(`port ${port} is in use. Stop what is using it, or set PORT.`, { cause });
  });
  const stopChores = startChores(
    {
      'remove abandoned uploads': uploads.sweep,
      'erase loose audio': storage.looseAudio.sweep,
      'erase deleted accounts': accounts.finishRemovals,
      'remove expired codes and tokens': auth.removeExpired,
      'remove old request counts': rateCounts.removeEnded,
    },
    report,
  );
  const hostInUrl = host.includes(':') ? `[${host}]` : host;

  return {
    address: `http://${hostInUrl}:${(app.server.address() as AddressInfo).port}`,
    async close() {
      stopChores();
      const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearTimeout(cutOff);
      await uploads.close();
      await Promise.all([pool.close(), db.destroy()]);
    },
  };
}
