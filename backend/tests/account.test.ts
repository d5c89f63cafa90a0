import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { sql } from 'kysely';

import { createAccountRepository } from '../modules/account/repository';
import { apiClient, assertRefused, deviceRecord, newEmail, sampleTimeline } from './support/api';
import { eventually, filesIn, pausedContent, toneWav } from './support/files';
import { freshStorage, startTestServer } from './support/testServer';

const settings = await freshStorage();
const server = await startTestServer(settings);
const WAV = toneWav(5);

async function filledAccount(email = newEmail()) {
  const user = await server.signIn(email);
  const { id } = (await user.put(deviceRecord({ title: `By ${email}` }))).body;
  await user.putAudio(id, WAV);
  await user.call('PUT', `/analyses/${id}/timeline`, sampleTimeline());
  await user.remove(deviceRecord().id);
  return { ...user, id };
}

/** Every row but the request counts, which name an account for up to an hour. */
const allRows = () =>
  server.withDatabase(async (db) => {
    const tables = (await db.withoutPlugins().introspection.getTables()).filter(
      ({ name }) => name !== 'rate_counts',
    );
    const contents = tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db));
    return JSON.stringify(await Promise.all(contents));
  });

test('deleting an account erases its address, tokens, records, timelines and audio', async () => {
  const email = newEmail();
  const [user, neighbour] = [await filledAccount(email), await filledAccount()];
  const tablet = await server.signIn(email);
  const content = pausedContent(WAV);
  const upload = tablet.upload(content.chunks);
  await eventually('the upload has begun', () => server.tempFiles().length);

  assert.deepEqual((await user.call('DELETE', '/account')).body, {});
  content.finish();
  assertRefused(await upload, 'unauthorized');
  for (const device of [user, tablet])
    assertRefused(await device.call('GET', '/account'), 'unauthorized');

  const files = filesIn(server.dataDir).filter((path) => !path.endsWith('-shm'));
  assert.ok(!files.some((path) => readFileSync(path).includes(email)));
  const rows = await allRows();
  assert.deepEqual(
    [email, user.userId, neighbour.userId].map((text) => rows.includes(text)),
    [false, false, true],
  );
  assert.deepEqual(await server.audioKeys(user.userId), []);
  assert.deepEqual(await neighbour.audio(neighbour.id), WAV);
  assert.deepEqual(await (await server.signIn(email)).list(), []);
});

test('a deletion that a crash interrupted is finished at the next start', async () => {
  const user = await filledAccount();
  await server.withDatabase((db) => createAccountRepository(db).close(user.userId));
  const restarted = await startTestServer(settings);
  assertRefused(
    await apiClient(restarted.address, user.token).call('GET', '/analyses'),
    'unauthorized',
  );
  await eventually('its rows are gone', async () => !(await allRows()).includes(user.userId));
  assert.deepEqual(await server.audioKeys(user.userId), []);
});

test('an account says what it holds', async () => {
  assert.deepEqual((await (await filledAccount()).call('GET', '/account')).body, {
    records: 1,
    recordLimit: 100_000,
    audioBytes: WAV.length,
    audioLimitBytes: 5000 * 1024 ** 2,
  });
});

test('anyone can read the privacy page', async () => {
  const page = await server.guest.send('/privacy');
  assert.equal(page.headers.get('content-type'), 'text/html; charset=utf-8');
  assert.match(await page.text(), /<h2>Deleting your account/);
});
