import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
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

/**
 * The versions of the stored format. Add to the list and never change a released entry. Each must
 * be safe to repeat, because on SQLite a crash can interrupt it halfway.
 */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': { up: createFirstTables },
};
