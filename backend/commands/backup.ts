import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../core/config';
import { SQLITE_FILE } from '../core/database';
import { partsOfKey } from '../services/audio/audioStore';
import { flush } from '../services/audio/folderStore';
import { openAudioStore } from '../services/audio/openAudioStore';
import { audioIn, copyAllAudio, files } from './audio';
import { recordsIn, snapshot } from './databases';

/** Tells a backup, which may be overwritten, from any other folder. */
const MARKER = 'BACKUP.txt';

/** Safe while the server runs. An earlier backup in `folder` stays whole until the new one is. */
export async function backUp(config: Config, folder: string): Promise<string> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = (await readdir(folder)).filter((name) => name !== 'lost+found');
  if (folder === config.dataDir || (names.length > 0 && !names.includes(MARKER))) {
    throw new Error(`${folder} is in use for something else. Name a new or empty folder.`);
  }
  await writeFile(join(folder, MARKER), 'A backup of Key & Tempo. See: npm run restore -- DIR\n');

  // The database first: any audio that it names is in the store by then.
  const unfinished = join(folder, 'unfinished');
  const database = await snapshot(config, unfinished);
  const copies = audioIn(folder);
  const count = await copyAllAudio(await openAudioStore(config), copies);
  const hasRecord = recordsIn(database);
  const deleted: string[] = [];
  for await (const key of copies.keys()) {
    const { ownerId, id } = partsOfKey(key);
    if (!hasRecord(ownerId, id)) deleted.push(key);
  }

  await rename(database, join(folder, SQLITE_FILE));
  await flush(folder);
  await copies.delete(deleted);
  await rm(unfinished, { recursive: true });
  return `Backed up the database and ${files(count)} to ${folder}.`;
}
