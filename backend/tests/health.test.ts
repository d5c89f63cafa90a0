import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { createHealth } from '../services/health';
import { assertRefused, deviceRecord } from './support/api';
import { S3_ENDPOINT } from './support/bucket';
import { POSTGRES_URL } from './support/database';
import { eventually, toneWav } from './support/files';
import { freshStorage, startTestServer } from './support/testServer';

type Server = Awaited<ReturnType<typeof startTestServer>>;
const WAV = toneWav(5);

const healthSays = ({ guest }: Server, words: RegExp) =>
  eventually(`/health says ${words}`, async () => {
    const { status, body } = await guest.call('GET', '/health');
    return words.test(`${status} ${body.message}`);
  });

/** Stands between the server and one of its services, and can cut it off. */
async function startRelay(address: string) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set<Socket>();
  const relay = createServer((near) => {
    const far = near.pipe(connect(target, url.hostname));
    far.pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String(relay.address().port);
  const cut = () => (relay.close(), sockets.forEach((socket) => socket.destroy()));
  after(cut);
  return { address: url.href, cut, mend: () => relay.listen(Number(url.port), '127.0.0.1') };
}

test('/health fails while the disk takes no write', async () => {
  const server = await startTestServer();
  rmSync(join(server.dataDir, 'uploads'), { recursive: true });
  await healthSays(server, /^503 Not working: disk\.$/);
  mkdirSync(join(server.dataDir, 'uploads'));
  await healthSays(server, /^200/);
});

test('a part that hangs is asked once, delays no answer, and comes to count as down', async () => {
  let asked = 0;
  const health = createHealth({ database: () => new Promise(() => asked++) }, () => {});
  assert.deepEqual(await health(), []);
  await eventually('it is down', async () => (await health()).includes('database'));
  assert.equal(asked, 1);
});

test(
  'without PostgreSQL /health fails, accounts wait and guests are served',
  { skip: !POSTGRES_URL },
  async () => {
    const settings = await freshStorage();
    const relay = await startRelay(settings.DATABASE_URL);
    const server = await startTestServer({ ...settings, DATABASE_URL: relay.address });
    const user = await server.signIn();
    relay.cut();
    await healthSays(server, /^503 Not working: database\.$/);
    assert.equal((await server.guest.upload(WAV)).status, 200);
    assertRefused(await user.put(deviceRecord()), 'busy');
    relay.mend();
    await healthSays(server, /^200/);
    assert.equal((await user.put(deviceRecord())).status, 200);
  },
);

test(
  'without the bucket /health fails, and no audio is taken for lost',
  { skip: !S3_ENDPOINT },
  async () => {
    const settings = await freshStorage();
    const relay = await startRelay(settings.S3_ENDPOINT);
    const server = await startTestServer({ ...settings, S3_ENDPOINT: relay.address });
    const user = await server.signIn();
    const { id } = (await user.upload(WAV)).body;
    const records = await user.list();
    relay.cut();
    await healthSays(server, /^503 Not working: audio store\.$/);
    assertRefused(await user.call('POST', '/analyses/check', { ids: [id] }), 'busy');
    assertRefused(await user.upload(WAV), 'busy');
    relay.mend();
    await healthSays(server, /^200/);
    assert.deepEqual([await user.list(), await user.audio(id)], [records, WAV]);
  },
);
