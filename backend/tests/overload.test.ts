import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs, { existsSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { apiClient, assertRefused } from './support/api';
import { eventually, pausedContent, tempFolder, toneWav } from './support/files';
import { startTestServer } from './support/testServer';

const WAV = toneWav(5);
const REAL_FFMPEG = execFileSync('which', ['ffmpeg']).toString().trim();

// The servers of this file find ffmpeg only in `bin`, where a test can swap it.
const bin = tempFolder();
const [ffmpeg, pidFile] = [join(bin, 'ffmpeg'), join(bin, 'pid')];
process.env.PATH = bin;

function fakeFfmpeg(name: string, script: string) {
  writeFileSync(join(bin, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  return join(bin, name);
}
const HUNG_FFMPEG = fakeFfmpeg('hung', `echo $$ > "${pidFile}"; exec /bin/sleep 600`);
const KILLED_FFMPEG = fakeFfmpeg('killed', '/bin/dd if=/dev/zero bs=88200 count=9; kill -9 $$');

function useFfmpeg(program: string) {
  for (const path of [ffmpeg, pidFile]) rmSync(path, { force: true });
  symlinkSync(program, ffmpeg);
}
const hungPid = () => existsSync(pidFile) && Number(readFileSync(pidFile, 'utf8'));

function isGone(pid: number) {
  try {
    return !process.kill(pid, 0);
  } catch {
    return true;
  }
}

useFfmpeg(REAL_FFMPEG);
const server = await startTestServer({}, { analysesInFlight: 4, uploadsInFlight: 6 });
const { guest } = server;

function startCancellable(content: Parameters<typeof guest.upload>[0]) {
  const controller = new AbortController();
  const answer = guest.upload(content, { signal: controller.signal });
  const ended = answer.catch(() => {});
  return { answer, cancel: () => (controller.abort(), ended) };
}

afterEach(async () => {
  useFfmpeg(REAL_FFMPEG);
  await eventually('the temporary files are gone', () => server.tempFiles().length === 0);
  assert.equal((await guest.upload(WAV)).status, 200);
});

test('a client that goes away during the analysis stops its ffmpeg', async () => {
  useFfmpeg(HUNG_FFMPEG);
  const upload = startCancellable(WAV);
  await eventually('ffmpeg runs', hungPid);
  const pid = Number(hungPid());
  await upload.cancel();
  await eventually('ffmpeg has ended', () => isGone(pid));
});

test('past the queue an upload gets busy with Retry-After, and /health answers', async () => {
  useFfmpeg(HUNG_FFMPEG);
  const running = startCancellable(WAV);
  await eventually('ffmpeg runs', hungPid);
  const others = [startCancellable(WAV), startCancellable(WAV)];
  const refused = await Promise.race(others.map(({ answer }) => answer));
  assertRefused(refused, 'busy');
  assert.ok(Number(refused.headers['retry-after']) > 0);
  assert.equal((await guest.call('GET', '/health')).status, 200);
  await Promise.all([...others, running].map(({ cancel }) => cancel()));
});

test('too many uploads in flight get busy, and abandoned ones free their places', async () => {
  const paused = [1, 2, 3].map(() => startCancellable(pausedContent(WAV).chunks));
  await eventually('all have begun', () => server.tempFiles().length === 3);
  assertRefused(await guest.upload(Buffer.alloc(20e6)), 'busy');
  await Promise.all(paused.map(({ cancel }) => cancel()));
});

test('a missing or killed ffmpeg is the server’s fault, not the file’s', async () => {
  rmSync(ffmpeg);
  assertRefused(await guest.upload(WAV), 'internal');
  useFfmpeg(KILLED_FFMPEG);
  assertRefused(await guest.upload(WAV), 'internal');
});

test('a full disk is a clear error', async ({ mock }) => {
  const full = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });
  for (const method of ['write', 'writev'] as const) {
    mock.method(fs, method, (...args) => args.at(-1)(full));
  }
  const answer = await guest.upload(Buffer.alloc(20e6)).finally(() => mock.restoreAll());
  assertRefused(answer, 'storage_full');
});

test('a hung ffmpeg is ended when time runs out', async () => {
  const impatient = await startTestServer({}, { answerMs: 1000 });
  useFfmpeg(HUNG_FFMPEG);
  assertRefused(await impatient.guest.upload(WAV), 'busy');
  await eventually('ffmpeg has ended', () => !hungPid() || isGone(Number(hungPid())));
  assert.deepEqual(impatient.tempFiles(), []);
});

test('a stalled upload is cut off', async () => {
  const impatient = await startTestServer({}, { stallMs: 300 });
  await assert.rejects(impatient.guest.upload(pausedContent(WAV).chunks));
  await eventually('its file is gone', () => impatient.tempFiles().length === 0);
});

test('an upload that only trickles is cut off, and a slow but steady one is not', async () => {
  const impatient = await startTestServer({}, { stallMs: 1500, progressBytes: 4000 });
  async function* inPieces(bytes: number) {
    for (let start = 0; start < WAV.length; start += bytes) {
      yield WAV.subarray(start, start + bytes);
      await sleep(100);
    }
  }
  const trickling = assert.rejects(impatient.guest.upload(inPieces(1)));
  assert.equal((await impatient.guest.upload(inPieces(4000))).status, 200);
  await trickling;
  await eventually('its file is gone', () => impatient.tempFiles().length === 0);
});

test('a client that fills its share of the queue keeps no other waiting', async () => {
  const shared = await startTestServer(
    { TRUST_PROXY: '127.0.0.1' },
    { workers: 2, analysesInFlight: 4 },
  );
  const greedy = apiClient(shared.address, undefined, '192.0.2.1');
  const controller = new AbortController();
  useFfmpeg(HUNG_FFMPEG);
  const answers = [1, 2, 3].map(() => greedy.upload(WAV, { signal: controller.signal }));
  assertRefused(await Promise.race(answers), 'busy');
  await eventually('ffmpeg runs', hungPid);

  useFfmpeg(REAL_FFMPEG);
  assert.equal((await shared.guest.upload(WAV)).status, 200);
  controller.abort();
  const ends = await Promise.allSettled(answers);
  assert.equal(ends.filter(({ status }) => status === 'rejected').length, 2, 'they never ran');
});
