import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import fc from 'fast-check';

import { SAMPLE_RATE } from '../dsp/frames';
import { decodeAudio } from '../services/analysis/decoder';
import { inspectSource } from '../services/analysis/source';
import { stereoBlocks } from '../services/analysis/stereoBlocks';
import { writeAudioFile } from './audio/encode';
import { tempFolder, toneWav, wavHeader } from './support/files';

const folder = tempFolder();
const CLICK_SECS = [0.4, 3];
const CLICKS = Float32Array.from({ length: 4 * 44_100 }, (_, index) =>
  CLICK_SECS.reduce((sum, sec) => {
    const offset = index / 44_100 - sec;
    return sum + 0.8 * Math.exp(-((offset / 0.001) ** 2)) * Math.cos(2 * Math.PI * 1000 * offset);
  }, 0),
);
const VIDEO = '-f lavfi -i color=s=16x16:r=2:d=6 -c:v mpeg4';

const encode = (name: string, args = '') =>
  writeAudioFile(join(folder, name), CLICKS, { outputArgs: args.split(' ').filter(Boolean) });

function save(content: Buffer) {
  const path = join(folder, 'saved.wav');
  writeFileSync(path, content);
  return path;
}

async function gather(blocks: AsyncIterable<Float32Array>) {
  const copies: number[][] = [];
  for await (const block of blocks) copies.push([...block]);
  return copies.flat();
}

async function decode(path: string) {
  const decoding = decodeAudio(inspectSource(path), new AbortController().signal);
  const stereo = await gather(decoding.blocks);
  assert.ok(await decoding.succeeded);
  return stereo.filter((_, index) => index % 2 === 0);
}

async function assertClicksAt(path: string, secs: number[], toleranceSec: number) {
  const samples = await decode(path);
  const peaks = [...samples.keys()].filter(
    (at) => samples[at] > 0.4 && samples[at] === Math.max(...samples.slice(at - 99, at + 99)),
  );
  const errors = peaks.map((at, index) => Math.abs(at / SAMPLE_RATE - secs[index]));
  assert.equal(peaks.length, secs.length);
  assert.ok(Math.max(...errors) <= toleranceSec, `${errors} s out`);
}

for (const [name, args] of Object.entries({
  'encoder-delay.mp3': '',
  'plain.wav': '-ar 48000',
  'plain.flac': '',
  'vorbis.ogg': '-c:a libvorbis',
  'pre-skip.opus': '',
  'edit-list.m4a': '',
})) {
  test(`a sound in ${name} is decoded at its own time, within 1 ms`, () =>
    assertClicksAt(encode(name, args), CLICK_SECS, 0.001));
}

test('sound that starts after the picture is as late as a player shows it', () =>
  assertClicksAt(encode('late.mp4', `${VIDEO} -af asetpts=PTS+1.5/TB`), [1.9, 4.5], 0.025));

const gapAfterOneSecond = (seconds: number) => `-af asetpts=PTS+gte(T\\,1)*${seconds}/TB`;

test('a dropout in a recording keeps its length, as it does in a player', async () => {
  for (const name of ['gap.m4a', 'gap.webm']) {
    await assertClicksAt(encode(name, gapAfterOneSecond(2)), [0.4, 5], 0.025);
  }
});

test('a wild timestamp adds no more than 10 s of silence', () =>
  assertClicksAt(encode('wild.webm', gapAfterOneSecond(30_000)), [0.4, 13], 0.05));

function chunk(name: string, bytes: number) {
  const content = Buffer.alloc(8 + bytes, 'loud');
  content.write(name);
  content.writeUInt32LE(bytes, 4);
  return content;
}

test('tags after a WAV’s samples are not played', async () => {
  const wav = toneWav(1);
  const clean = await decode(save(wav));
  for (const tags of [chunk('LIST', 9000), chunk('id3 ', 9000), Buffer.alloc(128, 'TAG')]) {
    assert.deepEqual(await decode(save(Buffer.concat([wav, tags]))), clean);
  }
});

test('samples past the length in a WAV’s header are decoded, wherever it stopped', async () => {
  const wav = toneWav(1);
  const clean = await decode(save(wav));
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 7990 }), async (frames) => {
      wavHeader(2 * frames, 8000).copy(wav);
      assert.deepEqual(await decode(save(wav)), clean);
    }),
    { seed: 4, numRuns: 4, examples: [[0]], endOnFailure: true },
  );
});

test('so are compressed ones', async () => {
  const wav = readFileSync(encode('adpcm.wav', '-c:a adpcm_ima_wav'));
  const clean = await decode(save(wav));
  wav.writeUInt32LE(10 * 1024, wav.indexOf('data') + 4);
  assert.deepEqual(await decode(save(wav)), clean);
});

test('so are those past the length in an RF64 header', async () => {
  const wav = readFileSync(encode('long-sizes.wav', '-rf64 always'));
  const clean = await decode(save(wav));
  wav.writeBigUInt64LE(88_200n, wav.indexOf('ds64') + 16);
  assert.deepEqual(await decode(save(wav)), clean);
});

/** Turns round every number of a mono WAV, and puts a tag after it. */
function bigEndianWav(samples: Buffer, encoding: number, bytesPerSample: number) {
  const header = wavHeader(samples.length, 44_100);
  header.write('RIFX');
  header.writeUInt16LE(encoding, 20);
  header.writeUInt16LE(bytesPerSample, 32);
  header.writeUInt16LE(8 * bytesPerSample, 34);
  const tag = chunk('LIST', 9000);
  for (const start of [4, 16, 24, 28, 40]) header.subarray(start, start + 4).reverse();
  for (const start of [20, 22, 32, 34]) header.subarray(start, start + 2).reverse();
  tag.subarray(4, 8).reverse();
  return Buffer.concat([header, samples, tag]);
}

for (const [type, encoding] of Object.entries({ s16: 1, s24: 1, f32: 3 })) {
  test(`a big-endian WAV of ${type} has the samples of a little-endian one`, async () => {
    const samples = readFileSync(encode('bare', `-f ${type}be`));
    assert.deepEqual(
      await decode(save(bigEndianWav(samples, encoding, Number(type.slice(1)) / 8))),
      await decode(encode('little.wav', `-c:a pcm_${type}le`)),
    );
  });
}

test('every channel is heard, however the stream is split', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 12 }),
      fc.nat(),
      fc.integer({ min: 1, max: 200 }),
      async (channels, pick, pieceBytes) => {
        const channel = pick % channels;
        const frames = new Float32Array(3 * channels);
        frames[channels + channel] = 1;
        const wav = Buffer.concat([
          wavHeader(0, SAMPLE_RATE, channels),
          Buffer.from(frames.buffer),
        ]);
        const pieces = Array.from({ length: Math.ceil(wav.length / pieceBytes) }, (_, index) =>
          wav.subarray(index * pieceBytes, (index + 1) * pieceBytes),
        );
        const sides = channels === 1 || channel > 1 ? [1, 1] : [1 - channel, channel];
        assert.deepEqual(await gather(stereoBlocks(Readable.from(pieces))), [0, 0, ...sides, 0, 0]);
      },
    ),
    { seed: 4 },
  ));
