import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  editTimes,
  serverRecordSchema,
  SYNC_PAGE_SIZE,
  titleSchema,
} from '@key-and-tempo/contract';
import fc from 'fast-check';

import { apiClient, assertRefused, deviceRecord, recordIn } from './support/api';
import { toneWav } from './support/files';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const WAV = toneWav(5);
const LATER = '2024-06-01T00:00:00.000Z';

test('PUT creates a row, ignoring the client’s owner and audio paths', async () => {
  const user = await server.signIn();
  const sent = deviceRecord({ ownerId: 'someone', remoteAudioPath: '../../database.sqlite' });
  const { body } = await user.put(sent);
  assert.deepEqual(serverRecordSchema.parse(body), {
    ...sent,
    editedAt: editTimes(sent),
    ownerId: user.userId,
    localAudioPath: null,
    remoteAudioPath: null,
    syncState: 'synced',
    changedAt: body.changedAt,
  });
  assert.deepEqual(await user.list(), [body]);
  assertRefused(await user.call('GET', `/analyses/${sent.id}/audio`), 'not_found');
});

test('PUT changes only the user’s fields, and only if it is later', async () => {
  const user = await server.signIn();
  const { body: stored } = await user.put(deviceRecord());
  const edits = {
    title: 'Renamed',
    transposeSemitones: -3,
    keyOverride: { tonic: 2, mode: 'major' },
    bpmOverride: 60,
    capoFret: 3,
  };
  const sent = { ...stored, ...edits, bpm: 99, keyTonic: 1, fileName: 'x.wav', createdAt: LATER };

  for (const updatedAt of ['2023-01-01T00:00:00Z', '2024-01-01T02:00:00+02:00']) {
    assert.deepEqual((await user.put({ ...sent, updatedAt })).body, stored);
  }
  const { body } = await user.put({ ...sent, updatedAt: LATER });
  const editedAt = editTimes({ editedAt: {}, updatedAt: LATER });
  assert.deepEqual(body, {
    ...stored,
    ...edits,
    editedAt,
    updatedAt: LATER,
    changedAt: body.changedAt,
  });
  assert.deepEqual(await user.list(stored.changedAt), [body]);
  assert.deepEqual(await user.list(body.changedAt), []);
});

test('a clock in the future is clamped, so it cannot block later edits', async () => {
  const user = await server.signIn();
  const future = '2999-01-01T00:00:00.000Z';
  const { body } = await user.put(deviceRecord({ createdAt: future, updatedAt: future }));
  assert.ok(Math.max(Date.parse(body.createdAt), Date.parse(body.updatedAt)) <= Date.now());
  const updatedAt = new Date(Date.parse(body.updatedAt) + 1).toISOString();
  assert.equal((await user.put({ ...body, title: 'Next', updatedAt })).body.title, 'Next');
});

test('changedAt keeps rising when the server’s clock goes back', async () => {
  const user = await server.signIn();
  const { body: first } = await user.put(deviceRecord());
  server.clock.aheadMs = -3_600_000;
  const { body: second } = await user.put(deviceRecord()).finally(() => (server.clock.aheadMs = 0));
  assert.deepEqual(await user.list(first.changedAt), [second]);
});

test('a deletion is final, also for an id that the server has not seen', async () => {
  const user = await server.signIn();
  const [known, unknown] = [deviceRecord(), deviceRecord()];
  await user.put(known);
  for (const record of [known, unknown]) {
    const { id } = record;
    const { body: tombstone } = await user.remove(id);
    assert.deepEqual(Object.keys(tombstone), ['id', 'syncState', 'updatedAt', 'changedAt']);
    assert.equal(tombstone.syncState, 'deleted');
    const revived = { ...record, updatedAt: '2999-01-01T00:00:00Z' };
    assert.deepEqual((await user.put(revived)).body, tombstone);
    assert.deepEqual((await user.upload(WAV, { fields: { id } })).body, tombstone);
    assert.deepEqual((await user.remove(id)).body, tombstone);
    assert.deepEqual((await user.list()).at(-1), tombstone);
  }
  assert.deepEqual(await server.audioKeys(user.userId), []);
});

test('history comes in pages, and deleting it all leaves a tombstone for each row', async () => {
  const user = await server.signIn();
  const records = Array.from({ length: SYNC_PAGE_SIZE + 10 }, () => deviceRecord());
  for (let start = 0; start < records.length; start += 30) {
    await Promise.all(records.slice(start, start + 30).map(user.put));
  }
  async function pull(since = '') {
    const first = await user.list(since);
    const second = await user.list(first.at(-1).changedAt);
    assert.deepEqual([first.length, second.length], [SYNC_PAGE_SIZE, 10]);
    const all = [...first, ...second];
    assert.deepEqual(all.map(({ id }) => id).sort(), records.map(({ id }) => id).sort());
    assert.ok(all.every((row, index) => index === 0 || row.changedAt > all[index - 1].changedAt));
    return all;
  }
  const { changedAt } = (await pull()).at(-1);

  assert.deepEqual((await user.call('DELETE', '/analyses')).body, { deleted: records.length });
  assert.ok((await pull(changedAt)).every(({ syncState }) => syncState === 'deleted'));
  assert.deepEqual((await user.call('DELETE', '/analyses')).body, { deleted: 0 });
});

test('one account cannot list, change, overwrite, delete or hear another’s records', async () => {
  const [owner, other] = await Promise.all([server.signIn(), server.signIn()]);
  const { body: original } = await owner.upload(WAV);
  const { id } = original;

  assert.deepEqual(await other.list(), []);
  assertRefused(await other.call('GET', `/analyses/${id}/audio`), 'not_found');
  const { body: copy } = await other.put({ ...original, title: 'Mine', updatedAt: LATER });
  assert.deepEqual([copy.ownerId, copy.remoteAudioPath], [other.userId, null]);
  assertRefused(await other.call('GET', `/analyses/${id}/audio`), 'not_found');
  assert.equal((await other.upload(toneWav(6, 330), { fields: { id } })).status, 200);
  assert.equal((await server.guest.upload(toneWav(6, 330), { fields: { id } })).status, 200);
  await other.remove(id);
  await other.call('DELETE', '/analyses');

  assert.deepEqual(await owner.list(), [recordIn(original)]);
  const audio = await owner.send(`/analyses/${id}/audio`);
  assert.ok(WAV.equals(Buffer.from(await audio.arrayBuffer())));
});

test('every account route refuses a missing or unknown token', async () => {
  const open = ['/health', '/privacy', '/auth/code', '/auth/verify', 'POST /analyses'];
  const { paths } = (await server.guest.call('GET', '/openapi.json')).body;
  const routes = Object.keys(paths)
    .flatMap((path) => Object.keys(paths[path]).map((method) => [method.toUpperCase(), path]))
    .filter((route) => route[0] !== 'HEAD' && !open.some((name) => route.join(' ').endsWith(name)));
  assert.equal(routes.length, 14);
  const stranger = apiClient(server.address, 'unknown');
  for (const client of [server.guest, stranger]) {
    for (const [method, path] of routes) {
      assertRefused(await client.call(method, path.replace('{id}', randomUUID())), 'unauthorized');
    }
  }
  assertRefused(await stranger.upload(Buffer.alloc(20e6)), 'unauthorized');
});

test('bad records, ids and times are refused and store nothing', async () => {
  const user = await server.signIn();
  for (const fault of [
    { id: 'no-uuid' },
    { title: ' ' },
    { title: 'x'.repeat(81) },
    { transposeSemitones: 12 },
    { bpmOverride: 0 },
    { capoFret: 8 },
    { errorCode: 'x'.repeat(65) },
    { fileName: 'x'.repeat(1025) },
    { updatedAt: 'yesterday' },
  ]) {
    assertRefused(await user.put(deviceRecord(fault)), 'bad_request');
  }
  assertRefused(await user.call('PUT', `/analyses/${randomUUID()}`, deviceRecord()), 'bad_request');
  assertRefused(await user.remove('..%2F..%2Fuploads'), 'bad_request');
  assertRefused(await user.call('GET', '/analyses?since=yesterday'), 'bad_request');
  assert.deepEqual(await user.list(), []);
});

test('any title and file name stay the text that they were', async () => {
  const user = await server.signIn();
  const titles = fc
    .string({ unit: 'binary', maxLength: 80 })
    .filter((title) => titleSchema.safeParse(title).data === title);
  const examples = [`'); drop table analyses; --`, '<b>"Hi"</b> & \\ $1 ?', '👩🏽‍🎤 夜 é'];
  await fc.assert(
    fc.asyncProperty(titles, async (title) => {
      const fileName = `\0\ud83d${title}.mp3`;
      const { body } = await user.put(deviceRecord({ title, fileName }));
      const listed = (await user.list()).at(-1);
      assert.deepEqual([listed.id, listed.title, listed.fileName], [body.id, title, fileName]);
    }),
    { seed: 7, numRuns: 30, examples: examples.map((title) => [title]) },
  );
});
