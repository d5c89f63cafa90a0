import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../core/config';
import { emptySqliteLog, openDatabase, SQLITE_FILE } from '../core/database';
import type { Database } from '../models/tables';
import { copyAudio } from '../services/audio/audioStore';
import { flush } from '../services/audio/folderStore';
import { openAudioStore } from '../services/audio/openAudioStore';
import { audioIn, files, namedKeys, verifyAllAudio } from './audio';
import { isSqliteInUse, replaceTables, snapshot, using } from './databases';

async function replaceSqlite({ dataDir }: Config, restored: string, aside: string): Promise<void> {
  for (const name of ['', '-wal', '-shm'].map((ending) => SQLITE_FILE + ending)) {
    if (!existsSync(join(dataDir, name))) continue;
    await mkdir(aside, { recursive: true, mode: 0o700 });
    await rename(join(dataDir, name), join(aside, name));
  }
  await rename(restored, join(dataDir, SQLITE_FILE));
  await flush(dataDir);
}

function replacePostgres(config: Config, restored: Database, aside: string): Promise<void> {
  return using(openDatabase(config), async (db) => {
    if (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst())
      await snapshot(config, aside);
    await replaceTables(restored, db);
  });
}

/** Puts a backup in place of what the server holds. Whatever that displaces is set aside. */
export async function restore(config: Config, folder: string): Promise<string> {
  const { dataDir, databaseUrl } = config;
  if (!databaseUrl && isSqliteInUse(join(dataDir, SQLITE_FILE)))
    throw new Error('stop the server first.');
  const unfinished = join(dataDir, 'restoring');
  const aside = join(dataDir, `before-restore-${new Date().toISOString().replaceAll(':', '')}`);
  const store = await openAudioStore(config);

  // A copy is upgraded and checked first, so that a bad backup changes nothing.
  const restored = await snapshot({ dataDir: folder }, unfinished);
  const { named, missing } = await using(openDatabase({ dataDir: unfinished }), async (db) => {
    const named = await namedKeys(db);
    for (const key of named) await copyAudio(key, audioIn(folder), store);
    const missing = await verifyAllAudio(config, db, store);
    await emptySqliteLog(db);
    if (databaseUrl) await replacePostgres(config, db, aside);
    return { named, missing };
  });
  if (!databaseUrl) await replaceSqlite(config, restored, aside);
  await rm(unfinished, { recursive: true });

  for await (const key of store.keys()) {
    if (!named.has(key) && (await copyAudio(key, store, audioIn(aside)))) await store.delete([key]);
  }
  return [
    `Restored the database and ${files(named.size - missing)} from ${folder}.`,
    missing > 0 &&
      `The backup lacks ${files(missing)}, which devices that have them will send again.`,
    existsSync(aside) && `What it replaced is in ${aside}. Delete that once all is well.`,
  ]
    .filter(Boolean)
    .join('\n');
}
