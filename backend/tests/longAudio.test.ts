import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { MAX_ANALYZED_SEC } from '@key-and-tempo/contract';

import { writeAudioFile } from './audio/encode';
import { synthesizeSong } from './audio/synth';
import { tempFolder, wavHeader } from './support/files';
import { startTestServer } from './support/testServer';

const { guest } = await startTestServer();
const sampleRate = 8000;
const PIECE_SEC = 72;
const SONG = synthesizeSong({
  key: { tonic: 2, mode: 'major' },
  bpm: 120,
  seconds: PIECE_SEC,
  sampleRate,
});
const SILENCE = new Float32Array(SONG.length);

/** Over 20 minutes of silence before the song: only excerpts from all over can find its key. */
const lateSong = (silence: Buffer, song: Buffer, pieces: number) =>
  Buffer.concat([...Array(17).fill(silence), ...Array(pieces - 17).fill(song)]);

const pcm = (samples: Float32Array) =>
  Buffer.from(Int16Array.from(samples, (sample) => sample * 20_000).buffer);
const wav = (data: Buffer) => Buffer.concat([wavHeader(data.length, sampleRate), data]);

async function assertExcerpted(content: Buffer, name: string, pieces: number) {
  const { body } = await guest.upload(content, { name });
  assert.ok(Math.abs(body.durationSec / (pieces * PIECE_SEC) - 1) < 0.005, `${body.durationSec} s`);
  assert.ok(Math.abs(body.analyzedSec! - MAX_ANALYZED_SEC) < 30, `${body.analyzedSec} s analyzed`);
  assert.deepEqual([body.keyTonic, body.keyMode], [2, 'major']);
}

test('exactly 20 minutes is analyzed whole', async () => {
  const data = Buffer.alloc(MAX_ANALYZED_SEC * sampleRate * 2, pcm(SONG));
  const { body } = await guest.upload(wav(data), { name: 'set.wav' });
  assert.deepEqual([body.durationSec, body.analyzedSec], [MAX_ANALYZED_SEC, MAX_ANALYZED_SEC]);
});

test('longer audio is analyzed in excerpts from start to end', () =>
  assertExcerpted(wav(lateSong(pcm(SILENCE), pcm(SONG), 25)), 'set.wav', 25));

test('a long MP3 is measured by its packets, since its first frames mislead', () => {
  const mp3 = (samples: Float32Array, bitrate: string) => {
    const outputArgs = ['-b:a', bitrate, '-write_xing', '0', '-id3v2_version', '0'];
    const path = join(tempFolder(), 'piece.mp3');
    return readFileSync(writeAudioFile(path, samples, { sampleRate, outputArgs }));
  };
  return assertExcerpted(lateSong(mp3(SILENCE, '16k'), mp3(SONG, '32k'), 100), 'set.mp3', 100);
});

test('so is long raw AAC, which is joined at any byte', () => {
  const aac = (samples: Float32Array) =>
    readFileSync(writeAudioFile(join(tempFolder(), 'piece.aac'), samples, { sampleRate }));
  return assertExcerpted(
    lateSong(aac(SONG.map((sample) => sample / 1e4)), aac(SONG), 60),
    'set.m4a',
    60,
  );
});

test('a long WAV whose header claims 2 s is measured by its samples', () => {
  const data = lateSong(pcm(SILENCE), pcm(SONG), 25);
  return assertExcerpted(Buffer.concat([wavHeader(4 * sampleRate, sampleRate), data]), 'a.wav', 25);
});

test('chained Ogg, which cannot be sought in, still has 20 minutes analyzed', async () => {
  const path = writeAudioFile(join(tempFolder(), 'link.ogg'), SONG, { sampleRate });
  const content = Buffer.concat(Array(25).fill(readFileSync(path)));
  await assertExcerpted(content, 'radio.ogg', 25);
});

test('a cut-off file whose header claims over 20 minutes is analyzed whole', async () => {
  const outputArgs = ['-af', `apad=whole_dur=${2 * MAX_ANALYZED_SEC}`];
  const path = writeAudioFile(join(tempFolder(), 'set.flac'), SONG, { sampleRate, outputArgs });
  const { body } = await guest.upload(readFileSync(path).subarray(0, 200_000), { name: 'a.flac' });
  assert.ok(body.durationSec < PIECE_SEC, `${body.durationSec} s`);
  assert.equal(body.analyzedSec, body.durationSec);
});
