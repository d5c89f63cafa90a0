import assert from 'node:assert/strict';
import { test } from 'node:test';

import { apiClient, assertRefused, deviceRecord, newEmail } from './support/api';
import { POSTGRES_URL, runSql } from './support/database';
import { eventually, tempFolder, toneWav } from './support/files';
import { freshStorage, startTestServer } from './support/testServer';

const onPostgres = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL; see .ci/postgres' };

/** With a bucket they share no disk. Without one they share the folder. */
async function startTwoNodes(changes = {}) {
  const settings = { ...(await freshStorage()), ...changes };
  const ownFolder = settings.S3_BUCKET ? { DATA_DIR: tempFolder() } : {};
  return Promise.all([startTestServer(settings), startTestServer({ ...settings, ...ownFolder })]);
}

test('two nodes on one database and one audio store act as one server', onPostgres, async () => {
  const [east, west] = await startTwoNodes();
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

test('rate limits hold across nodes', onPostgres, async () => {
  const nodes = await startTwoNodes({ RATE_LIMIT_PER_MINUTE: '5' });
  const upload = (turn: number) => nodes[turn % 2].guest.upload(Buffer.alloc(1), { name: 'a.txt' });
  const answers = await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(upload));
  assert.deepEqual(
    answers.map(({ status }) => status).sort(),
    [415, 415, 415, 415, 415, 429, 429, 429],
  );

  const waitSec = Number((await upload(0)).headers['retry-after']);
  for (const { clock } of nodes) clock.aheadMs = waitSec * 1000;
  assert.equal((await upload(0)).headers['x-ratelimit-remaining'], '4');
  assert.equal((await upload(1)).headers['x-ratelimit-remaining'], '3');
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
