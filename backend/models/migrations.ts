import { type ColumnDefinitionBuilder, type Kysely, type Migration, sql } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const counter = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);
const account = (column: ColumnDefinitionBuilder) => column.notNull().references('accounts.id');

async function createFirstTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accounts')
    .ifNotExists()
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('last_changed_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .ifNotExists()
    .addColumn('token_hash', 'text', (column) => column.primaryKey())
    .addColumn('account_id', 'text', account)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sign_in_codes')
    .ifNotExists()
    .addColumn('email', 'text', required)
    .addColumn('serial', 'integer', required)
    .addColumn('salt', 'text', required)
    .addColumn('code_hash', 'text', required)
    .addColumn('tries_left', 'integer', required)
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('sign_in_codes_key', ['email', 'serial'])
    .execute();
  await schema
    .createTable('analyses')
    .ifNotExists()
    .addColumn('owner_id', 'text', account)
    .addColumn('id', 'text', required)
    .addColumn('changed_at', 'bigint', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('audio_bytes', 'bigint', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('analyses_key', ['owner_id', 'id'])
    .addUniqueConstraint('analyses_by_change', ['owner_id', 'changed_at'])
    .execute();
}

async function addSecondTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('timelines')
    .addColumn('owner_id', 'text', account)
    .addColumn('id', 'text', required)
    .addColumn('gzipped', 'bytea', required)
    .addPrimaryKeyConstraint('timelines_key', ['owner_id', 'id'])
    .execute();
  await schema
    .createTable('past_changes')
    .addColumn('owner_id', 'text', account)
    .addColumn('slot', 'integer', required)
    .addColumn('changed_at', 'bigint', required)
    .addPrimaryKeyConstraint('past_changes_key', ['owner_id', 'slot'])
    .execute();
  await schema
    .createTable('loose_audio')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('writer', 'text')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sign_in_tries')
    .addColumn('email', 'text', required)
    .addColumn('serial', 'integer', required)
    .addColumn('client', 'text', required)
    .addColumn('code_salt', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('sign_in_tries_key', ['email', 'serial'])
    .execute();
  await schema
    .createTable('rate_counts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('ends_at', 'bigint', required)
    .execute();
}

async function extendFirstTables(db: Kysely<unknown>): Promise<void> {
  const alter = (table: string) => db.schema.alterTable(table);
  for (const name of ['records', 'ids', 'audio_bytes', 'timeline_bytes', 'overwrites']) {
    await alter('accounts').addColumn(name, 'bigint', counter).execute();
  }
  await alter('accounts').addColumn('closed', 'integer', counter).execute();
  await alter('sessions').addColumn('last_used_at', 'bigint', counter).execute();
  await alter('analyses').addColumn('audio_key', 'text').execute();
  await alter('analyses').addColumn('timeline_bytes', 'integer', counter).execute();
  await alter('sign_in_codes')
    .addColumn('client', 'text', (column) => column.notNull().defaultTo(''))
    .execute();

  await sql`update sign_in_codes set code_hash = '' where tries_left = 0`.execute(db);
  await alter('sign_in_codes').dropColumn('tries_left').execute();
  await sql`update sessions set last_used_at = ${Date.now()}`.execute(db);
  await sql`update analyses set audio_key = owner_id || '/' || id where audio_bytes > 0`.execute(
    db,
  );
  await sql`
    update accounts set (records, ids, audio_bytes) = (
      select count(*) - coalesce(sum(deleted), 0), count(*), coalesce(sum(audio_bytes), 0)
      from analyses where owner_id = accounts.id
    )`.execute(db);

  for (const [name, table, columns] of [
    ['past_changes_by_time', 'past_changes', ['owner_id', 'changed_at']],
    ['sessions_by_account', 'sessions', ['account_id']],
    ['sessions_by_use', 'sessions', ['last_used_at']],
    ['closed_accounts', 'accounts', ['closed']],
  ] as const) {
    await db.schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
}

/** The first format took an `errorCode` of any length. */
async function cutLongErrorCodes(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ owner_id: string; id: string }>`
    select owner_id, id from analyses
    where deleted = 0 and record not like '%"errorCode":null%'`.execute(db);
  for (const { owner_id, id } of rows) {
    const row = sql`owner_id = ${owner_id} and id = ${id}`;
    const found = await sql<{ record: string }>`select record from analyses where ${row}`.execute(
      db,
    );
    const cut = found.rows[0].record.replace(
      /("errorCode":)("(?:[^"\\]|\\.)*")/,
      (_, name, code) => name + JSON.stringify(JSON.parse(code).slice(0, 64)),
    );
    await sql`update analyses set record = ${cut} where ${row}`.execute(db);
  }
}

async function moveToSecondFormat(db: Kysely<unknown>): Promise<void> {
  // Only on PostgreSQL does Kysely run a migration, and note it as done, in one transaction.
  if (!db.isTransaction) {
    const isDone = (await db.introspection.getTables()).some(({ name }) => name === 'timelines');
    return isDone ? undefined : db.transaction().execute(moveToSecondFormat);
  }
  await addSecondTables(db);
  await extendFirstTables(db);
  await cutLongErrorCodes(db);
}

/**
 * The versions of the stored format. Add to the list and never change a released entry. Each must
 * be safe to repeat, because on SQLite a crash can interrupt it halfway.
 */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': { up: createFirstTables },
  '002-timelines-and-bounds': { up: moveToSecondFormat },
};
