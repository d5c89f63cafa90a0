import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runSql(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** The `DATABASE_URL` of a new, empty database, which is '' when the suite runs on SQLite. */
export async function freshDatabaseUrl() {
  if (!POSTGRES_URL) return '';
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(POSTGRES_URL, `create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}
