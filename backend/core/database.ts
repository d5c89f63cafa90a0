import { join } from 'node:path';

import {
  CamelCasePlugin,
  type Dialect,
  Kysely,
  Migrator,
  PostgresDialect,
  sql,
  SqliteDialect,
} from 'kysely';

import { MIGRATIONS } from '../models/migrations';
import type { Database, Tables } from '../models/tables';
import type { Config } from './config';

export const SQLITE_FILE = 'database.sqlite';
const BUSY_TIMEOUT = 'pragma busy_timeout = 5000;';

export type DatabasePlace = Pick<Config, 'databaseUrl' | 'dataDir'>;

// Each driver is loaded only when it is used, to keep the server small.

async function sqliteDialect(dataDir: string): Promise<Dialect> {
  const { default: Sqlite } = await import('libsql');
  const database = new Sqlite(join(dataDir, SQLITE_FILE));
  database.exec(`
    ${BUSY_TIMEOUT}
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `);
  return new SqliteDialect({ database });
}

async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { Pool, TypeOverrides, types } = await import('pg');
  const bigintsAsNumbers = new TypeOverrides();
  bigintsAsNumbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    max: 20,
    types: bigintsAsNumbers,
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails its query and is replaced. Unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/** Connects to PostgreSQL if it is set, else to SQLite, and leaves the tables as they are. */
export async function connect({ databaseUrl, dataDir }: DatabasePlace): Promise<Database> {
  const dialect = await (databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir));
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

const migratorFor = (db: Database): Migrator =>
  new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => MIGRATIONS } });

export async function isUpToDate(db: Database): Promise<boolean> {
  return (await migratorFor(db).getMigrations()).every(({ executedAt }) => executedAt);
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(place: DatabasePlace): Promise<Database> {
  const db = await connect(place);
  const { error } = await migratorFor(db).migrateToLatest();
  if (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`the database cannot be opened (${message || code}).`, { cause: error });
  }
  return db;
}

/** SQLite's log holds earlier copies of erased rows. This empties it, unless a backup is reading. */
export async function emptySqliteLog(db: Database): Promise<void> {
  await db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    await sql`pragma wal_checkpoint(truncate)`
      .execute(connection)
      .finally(() => sql.raw(BUSY_TIMEOUT).execute(connection));
  });
}
