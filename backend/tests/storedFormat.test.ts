import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { serverRecordSchema } from '@key-and-tempo/contract';
import { sql } from 'kysely';

import { using } from '../commands/databases';
import { connect, openDatabase } from '../core/database';
import { apiClient } from './support/api';
import { freshDatabaseUrl, runSql } from './support/database';
import { tempFolder } from './support/files';
import { startTestServer } from './support/testServer';

// Never regenerate a sample: it stands for what users already have. Add one for each new format.
async function copyOfSample(name: string) {
  const sample = join(import.meta.dirname, 'samples', name);
  const expected = JSON.parse(readFileSync(join(sample, 'expected.json'), 'utf8'));
  const [dataDir, databaseUrl] = [tempFolder(), await freshDatabaseUrl()];
  cpSync(join(sample, 'data'), dataDir, { recursive: true });
  if (databaseUrl) await runSql(databaseUrl, readFileSync(join(sample, 'postgres.sql'), 'utf8'));
  async function start() {
    // On the day that the sample was made, so that its token has not expired.
    const aheadMs = Date.parse(expected.records.at(-1).changedAt) - Date.now();
    const server = await startTestServer(
      { DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
      {},
      aheadMs,
    );
    return { server, user: apiClient(server.address, expected.token) };
  }
  return { expected, place: { dataDir, databaseUrl }, start };
}

for (const [name, analyzerVersion] of [
  ['format-1', 1],
  ['format-2', 2],
] as const) {
  test(`data stored in ${name} opens whole, and can be added to`, async () => {
    const { expected, start } = await copyOfSample(name);
    const { server, user } = await start();

    const records = await user.list();
    assert.equal(records.length, expected.records.length);
    for (const [index, record] of records.entries()) {
      assert.deepEqual(serverRecordSchema.parse(record), { ...record, ...expected.records[index] });
    }
    const [heard, other] = records;
    assert.equal(heard.analyzerVersion, analyzerVersion);
    assert.equal((await user.audio(heard.id)).length, heard.sizeBytes);
    for (const [id, timeline] of Object.entries(expected.timelines ?? {})) {
      assert.deepEqual((await user.call('GET', `/analyses/${id}/timeline`)).body, timeline);
    }
    assert.equal(await user.hasLost(heard.changedAt, ...(expected.overwritten ?? [])), false);
    const usage = (await user.call('GET', '/account')).body;
    assert.deepEqual([usage.records, usage.audioBytes], [records.length - 1, heard.sizeBytes]);
    assert.equal((await server.signIn(expected.email)).userId, expected.userId);

    const { body: renamed } = await user.put({
      ...other,
      title: 'Renamed',
      updatedAt: '2999-01-01T00:00:00Z',
    });
    assert.deepEqual(await user.list(records.at(-1).changedAt), [{ ...renamed, title: 'Renamed' }]);
    await user.remove(heard.id);
    assert.deepEqual(await server.audioKeys(), []);
  });
}

test('a title and an error code that only the first format took still open', async () => {
  const { expected, place, start } = await copyOfSample('format-1');
  const odd = {
    ...expected.records[1],
    title: 'a\n\u202E"errorCode":"b"',
    errorCode: '"'.repeat(30_000),
  };
  await using(connect(place), (db) =>
    db
      .updateTable('analyses')
      .set({ record: JSON.stringify(odd) })
      .where('id', '=', odd.id)
      .execute(),
  );
  const { user } = await start();
  const [record] = await user.check(odd.id);
  assert.deepEqual(record, { ...record, ...odd, errorCode: '"'.repeat(64) });
  const { body } = await user.put({ ...record, capoFret: 1, updatedAt: '2999-01-01T00:00:00Z' });
  assert.deepEqual([body.title, body.capoFret], [odd.title, 1]);
});

test('on SQLite, an upgrade that was made but not yet noted is not made twice', async () => {
  const place = { dataDir: (await copyOfSample('format-1')).place.dataDir };
  await using(openDatabase(place), (db) =>
    sql`delete from kysely_migration where name like '002%'`.execute(db),
  );
  const account = await using(openDatabase(place), (db) =>
    db.selectFrom('accounts').selectAll().executeTakeFirst(),
  );
  assert.deepEqual([account?.records, account?.ids], [3, 4]);
});
