import assert from 'node:assert/strict';
import { test } from 'node:test';

import { apiClient, assertRefused, deviceRecord, newEmail } from './support/api';
import { freshDatabaseUrl, POSTGRES_URL, runSql } from './support/database';
import { eventually, tempFolder, toneWav } from './support/files';
import { startTestServer } from './support/testServer';

const onPostgres = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL; see .ci/postgres' };

test('two nodes on one database and one folder act as one server', onPostgres, async () => {
  const settings = { DATA_DIR: tempFolder(), DATABASE_URL: await freshDatabaseUrl() };
  const [east, west] = await Promise.all([startTestServer(settings), startTestServer(settings)]);
  west.clock.aheadMs = -5000;

  const email = newEmail();
  await east.guest.call('POST', '/auth/code', { email });
  const code = east.mailbox.latestCode(email);
  const { idToken } = (await west.guest.call('POST', '/auth/verify', { email, code })).body;
  const clients = [east, west].map(({ address }) => apiClient(address, idToken));

  const { body: uploaded } = await clients[0].upload(toneWav(5));
  const audio = await clients[1].send(uploaded.remoteAudioPath!);
  assert.equal((await audio.arrayBuffer()).byteLength, uploaded.sizeBytes);

  // A device that pulls while both nodes write must miss nothing.
  const records = Array.from({ length: 80 }, () => deviceRecord());
  let writing = true;
  const writes = Promise.all(
    records.map((record, index) => clients[index % 2].put(record)),
  ).finally(() => (writing = false));
  const pulled = [uploaded];
  for (let turn = 0, last = false; !last; turn++) {
    last = !writing;
    pulled.push(...(await clients[turn % 2].list(pulled.at(-1)!.changedAt!)));
  }
  await writes;
  assert.deepEqual(
    pulled.map(({ id }) => id).sort(),
    [uploaded, ...records].map(({ id }) => id).sort(),
  );

  await clients[1].call('POST', '/auth/sign-out');
  assertRefused(await clients[0].call('GET', '/analyses'), 'unauthorized');
});

test('a node outlives the loss of its database connections', onPostgres, async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  await runSql(
    server.databaseUrl!,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await eventually('it writes again', async () => (await user.put(deviceRecord())).status === 200);
});
