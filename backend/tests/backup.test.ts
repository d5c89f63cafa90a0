import assert from 'node:assert/strict';
import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import {
  apiClient,
  assertRefused,
  deviceRecord,
  newEmail,
  sampleTimeline,
  signIn,
} from './support/api';
import { freshBucket, S3_ENDPOINT } from './support/bucket';
import { runCommand } from './support/commands';
import { filesIn, tempFolder } from './support/files';
import { startServerProcess } from './support/serverProcess';
import { freshStorage, startTestServer } from './support/testServer';

const audioOf = (id: string) => Buffer.from(id.repeat(100));

async function succeed(...command: Parameters<typeof runCommand>) {
  const { ok, output } = await runCommand(...command);
  assert.ok(ok, output);
  return output;
}

/** Sends a record, its timeline and its audio, as a device does. */
async function send(client: ReturnType<typeof apiClient>, record = deviceRecord()) {
  await client.put(record);
  await client.call('PUT', `/analyses/${record.id}/timeline`, sampleTimeline());
  return (await client.putAudio(record.id, audioOf(record.id))).body;
}

test('a backup made under writes restores whole, and a device makes up the rest', async (context) => {
  const settings = await freshStorage();
  const backup = join(tempFolder(), 'new', 'backup');
  const first = await startServerProcess(settings);
  context.after(() => first.stop('SIGKILL'));
  const user = await signIn(first.address, newEmail(), first.signInCode);
  const [kept, dropped] = [await send(user), await send(user)];
  await succeed(settings, 'backup', backup);
  await user.remove(dropped.id);

  let isBackingUp = true;
  const writing = (async () => {
    while (isBackingUp) {
      const [, passing] = [await send(user), await send(user)];
      await user.remove(passing.id);
    }
  })();
  await succeed(settings, 'backup', backup).finally(() => (isBackingUp = false));
  await writing;
  assert.ok(!filesIn(backup).some((path) => path.includes(dropped.id)));

  const later = await send(user);
  const lateEmail = newEmail();
  const lateUser = await signIn(first.address, lateEmail, first.signInCode);
  await first.stop();
  const aside = /is in (.*)\. Delete/.exec(await succeed(settings, 'restore', backup))![1];
  assert.ok(
    filesIn(aside).some((path) => path.includes(later.id)),
    'nothing is destroyed',
  );

  const second = await startTestServer(settings);
  const device = apiClient(second.address, user.token);
  const withAudio = [];
  for (
    let page = await device.list();
    page.length > 0;
    page = await device.list(page.at(-1).changedAt)
  ) {
    withAudio.push(...page.filter((record) => record.remoteAudioPath));
  }
  assert.deepEqual(withAudio[0], kept);
  assert.ok(withAudio.length > 1, 'it has writes from while it ran');
  for (const { id } of withAudio) assert.deepEqual(await device.audio(id), audioOf(id));
  assert.equal((await second.audioKeys()).length, withAudio.length);
  assert.deepEqual(
    (await device.call('GET', `/analyses/${kept.id}/timeline`)).body,
    sampleTimeline(),
  );

  // Another device's write takes the account's time past the one that was lost.
  await device.put(deviceRecord());
  assert.equal(await device.hasLost(kept.changedAt), false);
  assert.equal(await device.hasLost(kept.changedAt, later.changedAt), true);
  assert.deepEqual(await device.check(later.id), []);
  const resent = await send(device, later);
  assert.deepEqual(resent, { ...later, changedAt: resent.changedAt });

  assertRefused(
    await apiClient(second.address, lateUser.token).call('GET', '/account'),
    'unauthorized',
  );
  assert.notEqual((await second.signIn(lateEmail)).userId, lateUser.userId);
});

test('a backup that lacks a file restores elsewhere, with no record claiming it', async () => {
  const [settings, backup] = [await freshStorage(), tempFolder()];
  const user = await (await startTestServer(settings)).signIn();
  const [whole, lacking] = [await send(user), await send(user)];
  await succeed(settings, 'backup', backup);
  rmSync(filesIn(backup).find((path) => path.includes(lacking.id))!);

  const elsewhere = { DATA_DIR: join(tempFolder(), 'new') };
  assert.match(await succeed(elsewhere, 'restore', backup), /lacks 1 audio file/);
  const device = apiClient((await startTestServer(elsewhere)).address, user.token);
  const [first, second] = await device.list();
  assert.deepEqual([first, second.id, second.remoteAudioPath], [whole, lacking.id, null]);
  assert.equal((await device.call('GET', '/account')).body.audioBytes, whole.sizeBytes);
});

test('the commands refuse what would destroy data', async () => {
  const settings = { DATA_DIR: tempFolder() };
  const server = await startTestServer(settings);
  const user = await server.signIn();
  const record = await send(user);
  const other = tempFolder();
  writeFileSync(join(other, 'database.sqlite'), 'Not a database. '.repeat(100));

  assert.match((await runCommand(settings, 'backup', other)).output, /new or empty folder/);
  assert.deepEqual(readdirSync(other), ['database.sqlite']);
  assert.match((await runCommand(settings, 'restore', other)).output, /stop the server first/);
  await server.stop();

  const copy = { DATA_DIR: tempFolder() };
  cpSync(settings.DATA_DIR, copy.DATA_DIR, { recursive: true });
  assert.match((await runCommand(copy, 'restore', other)).output, /not a database/);
  assert.deepEqual(await apiClient((await startTestServer(copy)).address, user.token).list(), [
    record,
  ]);
});

test('a plain copy of older files is noticed too', async () => {
  const first = await startTestServer({ DATA_DIR: tempFolder() });
  const user = await first.signIn();
  const { body: record } = await user.put(deviceRecord());
  const older = { DATA_DIR: tempFolder() };
  cpSync(first.dataDir, older.DATA_DIR, { recursive: true });
  const { body: renamed } = await user.put({
    ...record,
    title: 'Lost',
    updatedAt: '2025-01-01T00:00:00Z',
  });

  const device = apiClient((await startTestServer(older)).address, user.token);
  await device.put({ id: record.id, capoFret: 2, updatedAt: '2025-02-01T00:00:00Z' });
  assert.equal(await device.hasLost(record.changedAt), false);
  assert.equal(await device.hasLost(renamed.changedAt), true);
});

const onS3 = { skip: !S3_ENDPOINT && 'needs TEST_S3_ENDPOINT; see .ci/s3' };

test('a folder is copied into a bucket, even after a start on the empty bucket', onS3, async () => {
  const onFolder = { ...(await freshStorage()), S3_BUCKET: '', S3_ENDPOINT: '' };
  const first = await startTestServer(onFolder);
  const user = await first.signIn();
  const records = [await send(user), await send(user)];
  await first.stop();

  const onBucket = { ...onFolder, ...(await freshBucket()) };
  const device = apiClient((await startTestServer(onBucket)).address, user.token);
  assertRefused(await device.call('GET', records[0].remoteAudioPath), 'not_found');
  assert.match(await succeed(onBucket, 'copy-audio'), /folder’s 2 audio files\.\n/);
  rmSync(join(onFolder.DATA_DIR, 'audio'), { recursive: true });
  assert.equal((await device.list()).filter((record) => record.remoteAudioPath).length, 2);
  for (const { id } of records) assert.deepEqual(await device.audio(id), audioOf(id));
});
