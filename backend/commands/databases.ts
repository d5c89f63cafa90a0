import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import Sqlite from 'libsql';

import {
  connect,
  type DatabasePlace,
  isUpToDate,
  openDatabase,
  SQLITE_FILE,
} from '../core/database';
import { systemCode } from '../core/errors';
import type { Database, Tables } from '../models/tables';
import { flush } from '../services/audio/folderStore';

/** Each table's primary key, with accounts before the tables that refer to them. */
const KEYS: { [Name in keyof Tables]: (keyof Tables[Name])[] } = {
  accounts: ['id'],
  sessions: ['tokenHash'],
  signInCodes: ['email', 'serial'],
  signInTries: ['email', 'serial'],
  analyses: ['ownerId', 'id'],
  timelines: ['ownerId', 'id'],
  pastChanges: ['ownerId', 'slot'],
  looseAudio: ['key'],
  rateCounts: ['key'],
};
const TABLES = Object.keys(KEYS) as (keyof Tables)[];
const ROWS_AT_ONCE = 500;

type Row = Record<string, unknown>;

/** SQLite's driver reads bytes as an ArrayBuffer, which neither driver writes. */
const writable = (row: Row): Row =>
  row.gzipped instanceof ArrayBuffer ? { ...row, gzipped: Buffer.from(row.gzipped) } : row;

async function copyTable(table: keyof Tables, from: Database, to: Database): Promise<void> {
  const key = sql.join(KEYS[table].map((column) => sql.ref(column)));
  for (let rest = sql`true`; ;) {
    const { rows } = await sql<Row>`
      select * from ${sql.table(table)} where ${rest} order by ${key} limit ${ROWS_AT_ONCE}`.execute(
      from,
    );
    if (rows.length === 0) return;
    await to.insertInto(table).values(rows.map(writable)).execute();
    rest = sql`(${key}) > (${sql.join(KEYS[table].map((column) => rows[rows.length - 1][column]))})`;
  }
}

/** Gives `to` the rows of `from` in place of its own, in one transaction. */
export function replaceTables(from: Database, to: Database): Promise<void> {
  return to.transaction().execute(async (target) => {
    for (const table of TABLES.toReversed()) await target.deleteFrom(table).execute();
    for (const table of TABLES) await copyTable(table, from, target);
  });
}

export async function using<Result>(
  opening: Promise<Database>,
  use: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await opening;
  return use(db).finally(() => db.destroy());
}

function copySqlite(path: string, target: string): void {
  if (!existsSync(path)) throw new Error(`there is no database at ${path}.`);
  const database = new Sqlite(path);
  database.exec('pragma busy_timeout = 5000');
  // Unlike SQLite's backup call, this does not start over when another process writes.
  database.prepare('vacuum into ?').run([target]);
  database.close();
}

async function copyPostgres(source: Database, target: string): Promise<void> {
  if (!(await isUpToDate(source))) {
    throw new Error('the database is empty or of an earlier release. Use pg_dump for that.');
  }
  // By way of a working copy, which has a log beside it. The result is one file that needs none.
  const dataDir = `${target}-working`;
  await mkdir(dataDir);
  await using(openDatabase({ dataDir }), (working) => {
    const moment = source.transaction().setIsolationLevel('repeatable read');
    return moment.execute((from) => replaceTables(from, working));
  });
  copySqlite(join(dataDir, SQLITE_FILE), target);
  await rm(dataDir, { recursive: true });
}

/** Makes `folder` anew, with an SQLite file of the database as it is at one moment. */
export async function snapshot(place: DatabasePlace, folder: string): Promise<string> {
  await rm(folder, { force: true, recursive: true });
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, SQLITE_FILE);
  if (place.databaseUrl) await using(connect(place), (source) => copyPostgres(source, path));
  else copySqlite(join(place.dataDir, SQLITE_FILE), path);
  await flush(path);
  return path;
}

/** Asks whether a snapshot has a record that is not deleted. It works on every stored format. */
export function recordsIn(path: string): (ownerId: string, id: string) => boolean {
  const query = new Sqlite(path).prepare(
    'select 1 from analyses where owner_id = ? and id = ? and deleted = 0',
  );
  return (ownerId, id) => query.all([ownerId, id]).length > 0;
}

/** Whether another process has the file open. One that is damaged counts as not in use. */
export function isSqliteInUse(path: string): boolean {
  if (!existsSync(path)) return false;
  const database = new Sqlite(path);
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    return systemCode(error) === 'SQLITE_BUSY';
  } finally {
    database.close();
  }
}
