import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { Config } from './core/config';
import { openDatabase } from './core/database';
import { systemCode } from './core/errors';
import { createApp } from './http/app';
import { createAnalyse } from './modules/analyses/analyseUseCases';
import { createAnalysisRepository } from './modules/analyses/repository';
import { syncRoutes } from './modules/analyses/syncRoutes';
import { createSync } from './modules/analyses/syncUseCases';
import { uploadRoutes } from './modules/analyses/uploadRoutes';
import { createAuthRepository } from './modules/auth/repository';
import { authRoutes } from './modules/auth/routes';
import { createAuth } from './modules/auth/useCases';
import { startAnalysisPool } from './services/analysis/pool';
import { createAudioStore } from './services/audioStore';
import { createMailer } from './services/mailer';
import { openUploadFolder } from './services/uploadFolder';

export interface RunningServer {
  address: string;
  close(): Promise<void>;
}

/** How long requests under way get to finish when the server stops. */
const SHUTDOWN_GRACE_MS = 3000;

/** Wires adapters into use cases and use cases into routes, then listens. */
export async function startServer(config: Config, now = Date.now): Promise<RunningServer> {
  const { host, port, dataDir, limits, accountAudioBytes } = config;
  const uploads = await openUploadFolder(join(dataDir, 'uploads'), limits);
  const [pool, db, mailer, app] = await Promise.all([
    startAnalysisPool(limits, uploads.ownPrefix),
    openDatabase(config),
    createMailer(config.mail),
    createApp(config),
  ]);
  const audioStore = createAudioStore(join(dataDir, 'audio'));
  const repository = createAnalysisRepository(db, now);

  const auth = createAuth(createAuthRepository(db), mailer, now);
  const analyse = createAnalyse({ pool, repository, audioStore, accountAudioBytes, now });
  const sync = createSync(repository, audioStore, now);

  await app.register(authRoutes, { auth });
  await app.register(uploadRoutes, { auth, analyse, uploads });
  await app.register(syncRoutes, { auth, sync });

  await app.listen({ host, port }).catch((cause: unknown) => {
    if (systemCode(cause) !== 'EADDRINUSE') throw cause;
    throw new Error(`port ${port} is in use. Stop what is using it, or set PORT.`, { cause });
  });
  const hostInUrl = host.includes(':') ? `[${host}]` : host;

  return {
    address: `http://${hostInUrl}:${(app.server.address() as AddressInfo).port}`,
    async close() {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearTimeout(cutOff);
      await uploads.close();
      await Promise.all([pool.close(), db.destroy()]);
    },
  };
}
