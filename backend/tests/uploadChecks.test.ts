import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, test } from 'node:test';

import { analysisAnswerSchema, MAX_FILE_BYTES } from '@key-and-tempo/contract';
import fc from 'fast-check';

import { assertRefused } from './support/api';
import { filesIn, tempFolder, toneWav, wavHeader } from './support/files';
import { startTestServer } from './support/testServer';

const server = await startTestServer({}, { drainBytes: 220 * 1024 ** 2 });
const { guest } = server;
const WAV = toneWav(5);

afterEach(() => assert.deepEqual(server.tempFiles(), []));

/** A silent WAV file that takes no room on the disk. */
function sparseWav(sizeBytes: number) {
  const path = join(tempFolder(), 'big.wav');
  writeFileSync(path, wavHeader(sizeBytes - 44, 192_000, 2));
  truncateSync(path, sizeBytes);
  return path;
}

async function* zeros(megabytes: number) {
  const megabyte = Buffer.alloc(1024 ** 2);
  for (let sent = 0; sent < megabytes; sent++) yield megabyte;
}

test('a guest gets a whole Analysis, and the server keeps nothing', async () => {
  const snapshot = () => filesIn(server.dataDir).map((path) => [path, statSync(path).mtimeMs]);
  const before = snapshot();
  const fields = { id: randomUUID(), title: '<b>"Näin" 👩🏽‍🎤</b>', sourceType: 'record' };
  const { body } = await guest.upload(WAV, { name: 'take.wav', fields });
  assert.deepEqual(analysisAnswerSchema.parse(body), body);
  assert.deepEqual(body, {
    ...body,
    ...fields,
    fileName: 'take.wav',
    format: 'wav',
    sizeBytes: WAV.length,
    durationSec: 5,
    analyzedSec: 5,
    status: 'done',
    ownerId: null,
    remoteAudioPath: null,
    changedAt: null,
    syncState: 'local',
  });
  assert.deepEqual(snapshot(), before);
});

test('any file name is only text', async () => {
  for (const name of [
    'SONG.WAV',
    'Café 夜曲 #1 100%.wav',
    '-i.wav',
    '$(touch x);`y`|concat:z.wav',
  ]) {
    const { body } = await guest.upload(WAV, { name });
    assert.deepEqual([body.fileName, body.format], [name, 'wav']);
  }
  for (const fileName of ['../../"a"\n\0.wav', `${'夜'.repeat(300)}.wav`]) {
    assert.equal((await guest.upload(WAV, { fields: { fileName } })).body.fileName, fileName);
  }
});

test('the fileName field decides the format, before or after the file', async () => {
  for (const fieldsLast of [false, true]) {
    const send = (name: string, fileName: string) =>
      guest.upload(WAV, { name, fields: { fileName }, fieldsLast });
    assert.equal((await send('document:1234', 'Song.Wav')).body.format, 'wav');
    assertRefused(await send('copy.wav', 'song.aiff'), 'unsupported_format');
  }
});

test('another format is refused by name, with what is accepted', async () => {
  const answer = await guest.upload(WAV, { name: 'song.aiff' });
  assertRefused(answer, 'unsupported_format');
  assert.match(answer.body.message!, /^Unsupported format.*song\.aiff.*MP3, WAV, FLAC, OGG or M4A/);
});

test('a MIME type refuses only what is plainly not audio', async () => {
  for (const mimeType of [null, 'video/mp4']) {
    assert.equal((await guest.upload(WAV, { mimeType })).status, 200);
  }
  for (const mimeType of ['image/png', 'text/html', 'application/pdf']) {
    assertRefused(await guest.upload(WAV, { mimeType }), 'unsupported_format');
  }
});

test('exactly 200 MB is analyzed, and one byte more is refused', async () => {
  assert.equal((await guest.upload(sparseWav(MAX_FILE_BYTES))).body.sizeBytes, MAX_FILE_BYTES);
  const answer = await guest.upload(sparseWav(MAX_FILE_BYTES + 1));
  assertRefused(answer, 'too_large');
  assert.match(answer.body.message!, /^File is larger than 200 MB.*big\.wav/);
});

test('a client that keeps sending an oversized file receives the answer', async () => {
  assertRefused(await guest.upload(sparseWav(215 * 1024 ** 2)), 'too_large');
  assertRefused(await guest.upload(zeros(215)), 'too_large');
});

test('an endless upload is cut off', async () => {
  await assert.rejects(guest.upload(zeros(Infinity)));
});

test('missing or bad fields are a bad request that names the field', async () => {
  for (const fields of [
    { id: '../../etc' },
    { id: undefined },
    { title: '' },
    { title: 'Two\nlines' },
    { title: 'x'.repeat(81) },
    { sourceType: 'stream' },
  ]) {
    const answer = await guest.upload(WAV, { fields });
    assertRefused(answer, 'bad_request');
    assert.ok(answer.body.message!.startsWith(Object.keys(fields)[0]));
  }
});

async function post(body: RequestInit['body'], headers = {}) {
  const response = await guest.send('/analyses', { method: 'POST', body, headers });
  return { status: response.status, body: await response.json() };
}

test('anything but a form with one file is a bad request', async () => {
  const form = new FormData();
  Object.entries({ id: randomUUID(), title: 'Song', sourceType: 'upload' }).forEach(
    ([name, value]) => form.set(name, value),
  );
  assertRefused(await post(form), 'bad_request');
  form.append('file', new Blob([WAV]), 'a.wav');
  assert.equal((await post(form)).status, 200);
  form.append('file', new Blob([WAV]), 'b.wav');
  assertRefused(await post(form), 'bad_request');

  assertRefused(await post(undefined), 'bad_request');
  for (const type of ['application/json', 'audio/wav', 'multipart/form-data']) {
    assertRefused(await post('{}', { 'content-type': type }), 'bad_request');
  }
});

test('a form cut off anywhere is a bad request', async () => {
  const part = (name: string) => `--b\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const form = `${part('"title"')}Song\r\n${part('"file"; filename="a.wav"')}${'x'.repeat(40)}\r\n--b--`;
  await fc.assert(
    fc.asyncProperty(fc.nat(form.length), async (length) => {
      const type = { 'content-type': 'multipart/form-data; boundary=b' };
      assertRefused(await post(form.slice(0, length), type), 'bad_request');
    }),
    { seed: 2, numRuns: 150 },
  );
});
