import { join } from 'node:path';

import type { Config } from '../core/config';
import { openDatabase } from '../core/database';
import type { Database } from '../models/tables';
import { createAccountRepository } from '../modules/account/repository';
import { createAttachments } from '../modules/analyses/attachmentUseCases';
import { type AudioStore, copyAudio, partsOfKey } from '../services/audio/audioStore';
import { createFolderStore } from '../services/audio/folderStore';
import { openAudioStore } from '../services/audio/openAudioStore';
import { createStorage } from '../storage';
import { using } from './databases';

export const audioIn = (folder: string): AudioStore => createFolderStore(join(folder, 'audio'));

export const files = (count: number): string => `${count} audio file${count === 1 ? '' : 's'}`;

/** Resolves to the number of files that the target then has of the source's. */
export async function copyAllAudio(from: AudioStore, to: AudioStore): Promise<number> {
  let count = 0;
  for await (const key of from.keys()) if (await copyAudio(key, from, to)) count++;
  return count;
}

/** Every key that a record names. */
export async function namedKeys(db: Database): Promise<Set<string>> {
  const rows = await db
    .selectFrom('analyses')
    .select('audioKey')
    .where('audioKey', 'is not', null)
    .execute();
  return new Set(rows.flatMap(({ audioKey }) => audioKey ?? []));
}

/** Makes each record say whether its audio is in the store. Resolves to the number that is not. */
export async function verifyAllAudio(
  config: Config,
  db: Database,
  audioStore: AudioStore,
): Promise<number> {
  const report = (_error: unknown, what: string): void => console.error(`${what}.`);
  const storage = createStorage(config, { db, audioStore, now: Date.now, report });
  const { verifyAudio } = createAttachments(storage);
  let missing = 0;
  const closed = new Set(await createAccountRepository(db).listClosed());
  for (const key of await namedKeys(db)) {
    const { ownerId, id } = partsOfKey(key);
    if (closed.has(ownerId)) continue;
    const [entry] = await storage.repository.findAll(ownerId, [id]);
    if (entry && (await verifyAudio(ownerId, entry)).audioBytes === 0) missing++;
  }
  return missing;
}

export async function copyAudioToBucket(config: Config): Promise<string> {
  if (!config.s3) throw new Error('set S3_BUCKET to the bucket to copy into.');
  const bucket = await openAudioStore(config);
  const count = await copyAllAudio(audioIn(config.dataDir), bucket);
  // A server that was started on the bucket too early has noted this audio as lost.
  const missing = await using(openDatabase(config), (db) => verifyAllAudio(config, db, bucket));
  const lacking = missing > 0 ? ` Records name ${files(missing)} that it lacks.` : '';
  return `The bucket has the folder’s ${files(count)}.${lacking}`;
}
