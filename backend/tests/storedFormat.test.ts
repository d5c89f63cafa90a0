import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { serverRecordSchema } from '@key-and-tempo/contract';

import { apiClient } from './support/api';
import { freshDatabaseUrl, runSql } from './support/database';
import { tempFolder } from './support/files';
import { startTestServer } from './support/testServer';

// Never regenerate a sample: it stands for what users already have. Add one for each new format.
const SAMPLE = join(import.meta.dirname, 'samples', 'format-1');

test('data stored in the first format opens whole, and can be added to', async () => {
  const expected = JSON.parse(readFileSync(join(SAMPLE, 'expected.json'), 'utf8'));
  const settings = { DATA_DIR: tempFolder(), DATABASE_URL: await freshDatabaseUrl() };
  cpSync(join(SAMPLE, 'data'), settings.DATA_DIR, { recursive: true });
  if (settings.DATABASE_URL) {
    await runSql(settings.DATABASE_URL, readFileSync(join(SAMPLE, 'postgres.sql'), 'utf8'));
  }
  const server = await startTestServer(settings);
  const user = apiClient(server.address, expected.token);

  const records = await user.list();
  assert.equal(records.length, expected.records.length);
  for (const [index, record] of records.entries()) {
    assert.deepEqual(serverRecordSchema.parse(record), { ...record, ...expected.records[index] });
  }
  const audio = await user.send(records[0].remoteAudioPath);
  assert.equal((await audio.arrayBuffer()).byteLength, records[0].sizeBytes);
  assert.equal((await server.signIn(expected.email)).userId, expected.userId);

  const edit = { ...records[1], title: 'Renamed', updatedAt: new Date().toISOString() };
  const { body: renamed } = await user.put(edit);
  assert.deepEqual(await user.list(records.at(-1).changedAt), [{ ...renamed, title: 'Renamed' }]);
});
