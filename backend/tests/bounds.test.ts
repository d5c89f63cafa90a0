import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { packTimeline } from '../modules/analyses/rowFormat';
import { assertRefused, deviceRecord, sampleTimeline } from './support/api';
import { toneWav } from './support/files';
import { startTestServer } from './support/testServer';

const TIMELINE = sampleTimeline();
const small = await startTestServer(
  {},
  {
    accountRecords: 2,
    accountIds: 4,
    accountTimelineBytes: (await packTimeline(TIMELINE)).length,
    accountWritesPerHour: 20,
  },
);
const server = await startTestServer();

test('past its records an account takes no new one, and can still edit and delete', async () => {
  const user = await small.signIn();
  const records = [1, 2, 3].map(() => deviceRecord());
  const answers = await Promise.all(records.map(user.put));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 409]);
  const refused = await user.upload(toneWav(5));
  assertRefused(refused, 'account_full');
  assert.match(refused.body.message!, /at most 2 analyses/);

  const [first] = await user.list();
  assert.equal(
    (await user.put({ ...first, capoFret: 1, updatedAt: '2025-01-01T00:00:00Z' })).body.capoFret,
    1,
  );
  await user.remove(first.id);
  assert.equal((await user.put(deviceRecord())).status, 200);
});

test('tombstones are bounded too, but a record can always be deleted', async () => {
  const user = await small.signIn();
  const { body: record } = await user.put(deviceRecord());
  for (let count = 0; count < 3; count++)
    assert.equal((await user.remove(randomUUID())).status, 200);
  assertRefused(await user.remove(randomUUID()), 'account_full');
  assertRefused(await user.put(deviceRecord()), 'account_full');
  assert.equal((await user.remove(record.id)).status, 200);
});

test('timelines have a quota, and deleting makes room', async () => {
  const user = await small.signIn();
  const [first, second] = [deviceRecord(), deviceRecord()];
  await Promise.all([first, second].map(user.put));
  const send = ({ id }) => user.call('PUT', `/analyses/${id}/timeline`, TIMELINE);
  assert.deepEqual([(await send(first)).status, (await send(first)).status], [200, 200]);
  assertRefused(await send(second), 'account_full');
  await user.remove(first.id);
  assert.equal((await send(second)).status, 200);
});

test('writes are limited per account, and reading goes on', async () => {
  const [user, other] = [await small.signIn(), await small.signIn()];
  const record = deviceRecord();
  for (let count = 0; count < 20; count++) await user.put(record);
  const refused = await user.remove(record.id);
  assertRefused(refused, 'rate_limited');
  assert.ok(Number(refused.headers.get('retry-after')) > 0);
  assert.equal((await user.list()).length, 1);
  assert.equal((await other.put(record)).status, 200);
});

test('nothing unbounded is stored, and a page of the largest records stays under 1 MB', async () => {
  const user = await server.signIn();
  const long = 'x'.repeat(9000);
  const instant = `2024-01-01T00:00:00.${'0'.repeat(9000)}Z`;
  const largest = { fileName: '\0'.repeat(1024), ownerId: long, localAudioPath: long, more: long };
  const times = { createdAt: instant, fieldTimes: { title: instant } };
  for (let count = 0; count < 150; count++) {
    assert.equal((await user.put(deviceRecord({ ...largest, ...times }))).status, 200);
  }
  const page = await user.list();
  assert.ok(JSON.stringify(page[0]).length < 7500);
  assert.ok(JSON.stringify(page).length < 1024 ** 2);
  assert.equal(page.length + (await user.list(page.at(-1).changedAt)).length, 150);
});

test('other requests are served in the middle of deleting a long history', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const { body: first } = await user.put(deviceRecord());
  const total = 3001;
  await server.withDatabase(async (db) => {
    const row = await db
      .selectFrom('analyses')
      .selectAll()
      .where('id', '=', first.id)
      .executeTakeFirstOrThrow();
    for (let count = 1; count < total; count += 1000) {
      const copies = Array.from({ length: 1000 }, (_, index) => ({
        ...row,
        id: randomUUID(),
        changedAt: count + index,
      }));
      await db.insertInto('analyses').values(copies).execute();
    }
    await db
      .updateTable('accounts')
      .set({ records: total, ids: total })
      .where('id', '=', user.userId)
      .execute();
  });

  const deletion = user.call('DELETE', '/analyses');
  const seen = [];
  while (seen.at(-1) !== 0) {
    await other.put(deviceRecord());
    seen.push((await user.call('GET', '/account')).body.records);
  }
  assert.deepEqual((await deletion).body, { deleted: total });
  assert.ok(seen.some((left) => left > 0 && left < total));
});
