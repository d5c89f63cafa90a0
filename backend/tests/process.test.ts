import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { readConfig } from '../core/config';
import { openUploadFolder } from '../services/uploadFolder';
import { apiClient, deviceRecord, newEmail, recordIn, signIn } from './support/api';
import { eventually, pausedContent, tempFolder, toneWav } from './support/files';
import { startServerProcess } from './support/serverProcess';
import { freshStorage, startTestServer } from './support/testServer';

const WAV = toneWav(5);
const { limits } = readConfig({});

/** Leaves an upload hanging halfway, with its file on the server's disk. */
async function beginUpload({ address, dataDir }: { address: string; dataDir: string }) {
  apiClient(address)
    .upload(pausedContent(WAV).chunks)
    .catch(() => {});
  await eventually('the upload has begun', () => readdirSync(join(dataDir, 'uploads')).length);
}

test('every acknowledged write survives kill -9, and its leftovers do not', async (context) => {
  const settings = await freshStorage();
  const uploads = join(settings.DATA_DIR, 'uploads');
  const first = await startServerProcess(settings);
  context.after(() => first.stop('SIGKILL'));
  const user = await signIn(first.address, newEmail(), first.signInCode);
  const acknowledged = [recordIn((await user.upload(WAV)).body)];
  await beginUpload(first);

  await (await openUploadFolder(uploads, limits)).close();
  assert.equal(readdirSync(uploads).length, 1, 'another node’s start spares a live upload');

  const writers = [1, 2, 3, 4].map(async (lane) => {
    for (;;) {
      const record = deviceRecord();
      const { body } = await (lane === 1 ? user.remove(record.id) : user.put(record));
      if (acknowledged.push(body) === 40) first.stop('SIGKILL');
    }
  });
  await Promise.allSettled(writers);
  await first.stop('SIGKILL');

  const second = await startServerProcess(settings);
  context.after(() => second.stop('SIGKILL'));
  assert.deepEqual(readdirSync(uploads), []);
  const again = apiClient(second.address, user.token);
  const stored = new Map((await again.list()).map((record) => [record.id, record]));
  assert.ok(acknowledged.length >= 40);
  for (const record of acknowledged) assert.deepEqual(stored.get(record.id), record);
  const audio = await again.send(acknowledged[0].remoteAudioPath!);
  assert.ok(WAV.equals(Buffer.from(await audio.arrayBuffer())));
});

test('another machine’s upload is removed only once it is too old to be live', async () => {
  const folder = join(tempFolder(), 'uploads');
  mkdirSync(folder);
  for (const name of ['elsewhere_1_live', 'elsewhere_1_old']) writeFileSync(join(folder, name), '');
  utimesSync(join(folder, 'elsewhere_1_old'), 0, 0);
  await (await openUploadFolder(folder, limits)).close();
  assert.deepEqual(readdirSync(folder), ['elsewhere_1_live']);
});

test('the server prints one line, refuses a busy port, and stops cleanly', async (context) => {
  const server = await startServerProcess({ DATA_DIR: tempFolder() });
  context.after(() => server.stop('SIGKILL'));
  await assert.rejects(
    startServerProcess({ PORT: new URL(server.address).port }),
    /exit code 1\):\nThe server cannot start: port \d+ is in use\..*\n$/,
  );
  await beginUpload(server);
  assert.equal(await server.stop('SIGINT'), 0);
  assert.match(server.output(), /^.* http:\/\/127\.0\.0\.1:\d+\n$/);
  assert.deepEqual(readdirSync(join(server.dataDir, 'uploads')), []);
});

test('without ffmpeg the server says so and exits', () =>
  assert.rejects(
    startServerProcess({ PATH: tempFolder() }),
    /exit code 1\):\nThe server cannot start: ffmpeg does not run\..*\n$/,
  ));

test('kill -9 while audio comes and goes leaves no orphan and no false claim', async (context) => {
  const settings = await freshStorage();
  const first = await startServerProcess(settings);
  context.after(() => first.stop('SIGKILL'));
  const user = await signIn(first.address, newEmail(), first.signInCode);
  let stored = 0;
  const writers = [0, 1, 2, 3, 4, 5].map(async (lane) => {
    for (;;) {
      const { id } = (await user.put(deviceRecord())).body;
      await user.putAudio(id, WAV);
      if (++stored === 30) first.stop('SIGKILL');
      if (lane % 2) await user.remove(id);
    }
  });
  await Promise.allSettled(writers);
  await first.stop('SIGKILL');

  const second = await startTestServer(settings);
  const again = apiClient(second.address, user.token);
  const claimed = (await again.list()).filter((record) => record.remoteAudioPath);
  assert.ok(stored >= 30 && claimed.length > 0);
  for (const { id } of claimed) assert.deepEqual(await again.audio(id), WAV);
  await eventually(
    'the orphans are gone',
    async () => (await second.audioKeys()).length === claimed.length,
  );
});
