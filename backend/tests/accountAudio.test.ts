import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { test } from 'node:test';

import { readConfig } from '../core/config';
import { createAttachments } from '../modules/analyses/attachmentUseCases';
import { createLooseAudio } from '../modules/analyses/looseAudio';
import { createSync } from '../modules/analyses/syncUseCases';
import { newAudioKey } from '../services/audio/audioStore';
import { createStorage } from '../storage';
import { assertRefused, deviceRecord, recordIn } from './support/api';
import { eventually, pausedContent, toneWav } from './support/files';
import { startTestServer } from './support/testServer';

const WAV = toneWav(5);
const server = await startTestServer({ ACCOUNT_AUDIO_MB: String((2.5 * WAV.length) / 1024 ** 2) });

test('a signed-in upload is stored, and its audio streams whole or by Range', async () => {
  const user = await server.signIn();
  const { body } = await user.upload(WAV, { name: 'take.wav' });
  assert.deepEqual([body.ownerId, body.syncState], [user.userId, 'synced']);
  assert.deepEqual(await user.list(), [recordIn(body)]);

  const play = (range?: string) =>
    user.send(body.remoteAudioPath!, { headers: range && { range } });
  const whole = await play();
  assert.equal(whole.headers.get('content-type'), 'audio/wav');
  assert.equal(whole.headers.get('cache-control'), 'private, no-store');
  assert.ok(WAV.equals(Buffer.from(await whole.arrayBuffer())));

  for (const [range, start, end] of [
    ['bytes=100-199', 100, 199],
    ['bytes=-10', WAV.length - 10, WAV.length - 1],
    ['bytes=80000-', 80_000, WAV.length - 1],
  ] as const) {
    const part = await play(range);
    assert.equal(part.status, 206);
    assert.equal(part.headers.get('content-range'), `bytes ${start}-${end}/${WAV.length}`);
    assert.deepEqual(Buffer.from(await part.arrayBuffer()), WAV.subarray(start, end + 1));
  }
  const beyond = await play('bytes=9000000-');
  assert.equal(beyond.status, 416);
  assert.equal(beyond.headers.get('content-range'), `bytes */${WAV.length}`);
  assert.equal((await beyond.json()).errorCode, 'bad_request');
});

test('repeating an id gives one record, with its edits and dates kept', async () => {
  const user = await server.signIn();
  const fields = { id: randomUUID().toUpperCase() };
  const [first, second] = await Promise.all([1, 2].map(() => user.upload(WAV, { fields })));
  assert.deepEqual(first.body, second.body);
  const edit = { ...first.body, title: 'Renamed', updatedAt: '2999-01-01T00:00:00Z' };
  const { body: renamed } = await user.put(edit);
  assert.deepEqual((await user.upload(WAV, { fields })).body, {
    ...renamed,
    timeline: first.body.timeline,
  });
  assert.deepEqual(await user.list(), [renamed]);
  assert.equal((await server.audioKeys(user.userId)).length, 1);
});

test('audio that follows a PUT joins its row, and other devices hear of it', async () => {
  const user = await server.signIn();
  const { body: row } = await user.put(deviceRecord({ title: 'Mine', bpmOverride: 70 }));
  const { body } = await user.upload(WAV, { fields: { id: row.id } });
  assert.deepEqual(
    [body.title, body.bpmOverride, body.createdAt, body.updatedAt, body.remoteAudioPath],
    ['Mine', 70, row.createdAt, row.updatedAt, `/analyses/${row.id}/audio`],
  );
  assert.deepEqual(await user.list(row.changedAt), [recordIn(body)]);
});

test('a failed upload stores nothing', async () => {
  const user = await server.signIn();
  assertRefused(await user.upload(toneWav(2)), 'too_short');
  assert.deepEqual([await user.list(), await server.audioKeys(user.userId)], [[], []]);
});

test('a row deleted during its upload stays deleted', async () => {
  const user = await server.signIn();
  const [id, content] = [randomUUID(), pausedContent(WAV)];
  const answer = user.upload(content.chunks, { fields: { id } });
  await eventually('the upload has begun', () => server.tempFiles().length);
  const { body: tombstone } = await user.remove(id);
  content.finish();
  assert.deepEqual((await answer).body, tombstone);
  assert.deepEqual([await server.audioKeys(user.userId), server.tempFiles()], [[], []]);
});

test('past the account’s quota results still sync, and deleting makes room', async () => {
  const user = await server.signIn();
  const answers = await Promise.all([1, 2, 3].map(() => user.upload(WAV)));
  const rows = await user.list();
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.deepEqual(
    rows.map((row) => Boolean(row.remoteAudioPath)),
    [true, true, false],
  );
  assert.equal((await server.audioKeys(user.userId)).length, 2);

  await user.remove(rows[0].id);
  assertRefused(await user.call('GET', rows[0].remoteAudioPath), 'not_found');
  assert.equal((await server.audioKeys(user.userId)).length, 1);
  assert.ok((await user.upload(WAV, { fields: { id: rows[2].id } })).body.remoteAudioPath);

  await user.call('DELETE', '/analyses');
  assert.deepEqual([await server.audioKeys(user.userId), server.tempFiles()], [[], []]);
});

test('audio is stored by PUT as bytes or as a form, with no analysis', async () => {
  const user = await server.signIn();
  const form = new FormData();
  form.set('file', new Blob(['Not audio']), 'song.mp3');
  for (const content of [form, Buffer.from('Not audio'), 'Not audio']) {
    const { body: row } = await user.put(deviceRecord());
    const { body } = await user.putAudio(row.id, content);
    const added = { remoteAudioPath: `/analyses/${row.id}/audio`, sizeBytes: 9 };
    assert.deepEqual(await user.list(row.changedAt), [
      { ...row, ...added, changedAt: body.changedAt },
    ]);
    assert.deepEqual((await user.putAudio(row.id, WAV)).body, body);
    assert.equal(String(await user.audio(row.id)), 'Not audio');
    const head = await user.send(added.remoteAudioPath, { method: 'HEAD' });
    assert.equal(head.headers.get('content-length'), '9');
  }
});

test('a PUT of audio that cannot be kept says why, and leaves nothing', async () => {
  const user = await server.signIn();
  const { id } = (await user.put(deviceRecord())).body;
  assertRefused(await user.putAudio(randomUUID(), WAV), 'not_found');
  assertRefused(await user.putAudio(id, Buffer.alloc(0)), 'bad_request');
  assertRefused(await user.putAudio(id, Buffer.alloc(3 * WAV.length)), 'account_full');
  const megabytes = Readable.from(Array(201).fill(Buffer.alloc(1024 ** 2)));
  assertRefused(await user.putAudio(id, megabytes), 'too_large');

  const cut = new PassThrough();
  const dropped = assert.rejects(user.putAudio(id, cut));
  cut.write(WAV);
  await eventually('the upload has begun', () => server.tempFiles().length);
  cut.destroy(new Error('No signal'));
  await dropped;
  await eventually('its file is gone', () => server.tempFiles().length === 0);

  const { body: tombstone } = await user.remove(id);
  assert.deepEqual((await user.putAudio(id, WAV)).body, tombstone);
  assert.deepEqual(await server.audioKeys(user.userId), []);
});

test('a record stops claiming audio that is gone, and any upload stores it again', async () => {
  const user = await server.signIn();
  const { id } = (await user.upload(WAV)).body;
  const lose = async () => server.audioStore.delete(await server.audioKeys(user.userId));
  const play = () => user.send(`/analyses/${id}/audio`);
  for (const notice of [() => user.check(id), play]) {
    const [before] = await user.list();
    await lose();
    await notice();
    assert.equal((await user.list(before.changedAt))[0].remoteAudioPath, null);
    assert.equal((await user.call('GET', '/account')).body.audioBytes, 0);
    await user.putAudio(id, WAV);
  }
  for (const upload of [() => user.putAudio(id, WAV), () => user.upload(WAV, { fields: { id } })]) {
    await lose();
    await upload();
    assert.deepEqual(await user.audio(id), WAV);
  }
  assert.deepEqual(await user.check(id, randomUUID()), await user.list());
});

test('a sweep erases what a crash left on its way in or out, and nothing else', async () => {
  const user = await server.signIn();
  const { id } = (await user.upload(WAV)).body;
  const [kept] = await server.audioKeys(user.userId);
  const [leaving, abandoned, arriving] = [1, 2, 3].map(() => newAudioKey(user.userId, id));
  for (const key of [leaving, abandoned, arriving])
    await server.audioStore.put(key, Readable.from([WAV]), WAV.length);

  await server.withDatabase(async (db) => {
    const notes = [
      { key: leaving, writer: null, createdAt: Date.now() },
      { key: abandoned, writer: 'elsewhere_1', createdAt: 0 },
      { key: arriving, writer: 'elsewhere_1', createdAt: Date.now() },
    ];
    await db.insertInto('looseAudio').values(notes).execute();
    await createLooseAudio(db, server.audioStore, assert.fail).sweep();
    assert.deepEqual(await db.selectFrom('looseAudio').selectAll().execute(), [notes[2]]);
  });
  assert.deepEqual((await server.audioKeys(user.userId)).sort(), [kept, arriving].sort());
});

test('on a full disk, a deletion makes room by erasing its audio first', async ({ mock }) => {
  const user = await server.signIn();
  const { id } = (await user.upload(WAV)).body;
  await server.withDatabase(async (db) => {
    const { audioStore } = server;
    const storage = createStorage(readConfig({}), {
      db,
      audioStore,
      now: Date.now,
      report: assert.fail,
    });
    const { withLock } = storage.repository;
    mock.method(storage.repository, 'withLock', (ownerId, change) =>
      withLock(ownerId, async (history) => {
        const result = await change(history);
        if ((await server.audioKeys(ownerId)).length === 0) return result;
        throw Object.assign(new Error('Disk full'), { code: 'SQLITE_FULL' });
      }),
    );
    await createSync(createAttachments(storage), storage).remove(user.userId, id);
  });
  assert.equal((await user.list())[0].syncState, 'deleted');
});
