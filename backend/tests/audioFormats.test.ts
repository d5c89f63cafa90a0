import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, test } from 'node:test';

import fc from 'fast-check';

import { writeAudioFile } from './audio/encode';
import { synthesizeSong } from './audio/synth';
import { assertRefused } from './support/api';
import { tempFolder, toneWav, wavHeader } from './support/files';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { guest } = server;
const folder = tempFolder();
const SECONDS = 12;
const SONG = synthesizeSong({ key: { tonic: 9, mode: 'minor' }, bpm: 120, seconds: SECONDS });

function encode(name: string, args = '', seconds = SECONDS) {
  const samples = SONG.subarray(0, Math.round(seconds * 44_100));
  const outputArgs = args.split(' ').filter(Boolean);
  return readFileSync(writeAudioFile(join(folder, name), samples, { outputArgs }));
}
const firstHalf = (file: Buffer) => file.subarray(0, file.length >> 1);
const MP3 = encode('plain.mp3');
const FLAC = encode('plain.flac');

afterEach(() => assert.deepEqual(server.tempFiles(), []));

async function assertHeard(content: Buffer, name: string, seconds = SECONDS) {
  const { body } = await guest.upload(content, { name });
  assert.deepEqual([body.errorCode, body.keyTonic, body.keyMode], [null, 9, 'minor']);
  assert.ok(Math.abs(body.durationSec - seconds) <= 0.3, `${body.durationSec} s`);
  assert.ok(Math.abs(body.bpm! - 120) <= 0.5, `${body.bpm} BPM`);
}

for (const [name, args] of Object.entries({
  'vbr-without-header.mp3': '-q:a 4 -write_xing 0 -ar 22050',
  'six-channels.wav': '-ac 6 -ar 48000 -c:a pcm_s24le',
  'opposed-channels.wav': '-af pan=stereo|c0=c0|c1=-1*c0 -c:a pcm_f32le -rf64 always',
  'high-resolution.flac': '-ar 96000',
  'vorbis.ogg': '-c:a libvorbis',
  'opus.ogg': '-c:a libopus',
  'index-last.m4a': '-ac 2',
  'fragmented-alac.m4a': '-c:a alac -movflags empty_moov -frag_duration 1000000',
  'voice-note.opus': '-b:a 24k',
  'flac.oga': '',
  'audiobook.m4b': '',
  'video.mp4': `-f lavfi -i color=s=16x16:r=2:d=${SECONDS} -c:v mpeg4`,
  'long-name.wave': '-f wav',
  'raw-aac.m4a': '-f adts',
  'raw-aac.mp3': '-f adts',
  'webm.ogg': '-f webm -live 1',
  'mpeg-ts.mp3': '-f mpegts -c:a aac',
  'aiff.wav': '-f aiff',
  'w64.wav': '-f w64',
  'caf.m4a': '-f caf',
  'wma.mp3': '-f asf',
  'flv.mp3': '-f flv',
  'third-of-three-channels.wav': '-af pan=2.1|c2=c0',
  'fourth-of-six-channels.wav': '-af pan=5.1|c3=c0',
  'default-track-second.m4a':
    `-f lavfi -i anullsrc=d=${SECONDS} -map 1 -map 0 ` +
    '-disposition:a:0 0 -disposition:a:1 default',
})) {
  test(`${name} gives the song’s key, tempo and length`, () =>
    assertHeard(encode(name, args), name));
}

test('the content decides the decoder, so an MP3 named .wav works', () =>
  assertHeard(MP3, 'song.wav'));

test('a WAV whose header still claims 2 s or 10 s is heard to its end', async () => {
  const wav = encode('stale.wav');
  for (const seconds of [2, 10]) {
    wav.writeUInt32LE(seconds * 2 * 44_100, wav.indexOf('data') + 4);
    await assertHeard(wav, 'stale.wav');
  }
});

test('a field recorder’s ten channels are heard, with the music in the last', () => {
  const frames = new Int16Array(10 * SONG.length);
  SONG.forEach((sample, index) => (frames[10 * index + 9] = 20_000 * sample));
  const header = wavHeader(frames.byteLength, 44_100, 10);
  return assertHeard(Buffer.concat([header, Buffer.from(frames.buffer)]), 'poly.wav');
});

test('a 2 MB ID3 tag in front of the audio is skipped', async () => {
  const tag = Buffer.concat([Buffer.from('ID3\x03\0\0\x01\0\0\0'), Buffer.alloc(2 * 1024 ** 2)]);
  await assertHeard(Buffer.concat([tag, MP3]), 'song.mp3');
  await assertHeard(Buffer.concat([tag, FLAC]), 'song.flac');
});

test('a download cut off halfway is analyzed as far as it goes', async () => {
  for (const [name, file] of Object.entries({ 'a.mp3': MP3, 'a.flac': FLAC })) {
    const { body } = await guest.upload(firstHalf(file), { name });
    assert.ok(Math.abs(body.durationSec - SECONDS / 2) < 0.5, `${name}: ${body.durationSec} s`);
  }
});

test('an M4A that lost its index cannot be decoded', async () => {
  const answer = await guest.upload(firstHalf(encode('whole.m4a')), { name: 'half.m4a' });
  assertRefused(answer, 'decode_error');
});

test('exactly 5.0 s passes, and 4.9 s is too short', async () => {
  for (const sampleRate of [8000, 48_000]) {
    assert.equal((await guest.upload(toneWav(5, 440, sampleRate))).body.durationSec, 5);
  }
  assert.equal((await guest.upload(encode('five.mp3', '', 5))).body.durationSec, 5);
  assertRefused(await guest.upload(toneWav(4.9)), 'too_short');
  assertRefused(await guest.upload(encode('short.m4a', '', 4.9)), 'too_short');
  assertRefused(await guest.upload(toneWav(0.2)), 'too_short');
});

test('an empty file, text and a video without sound cannot be decoded', async () => {
  const video = encode('silent.mp4', '-f lavfi -i color=s=16x16:d=6 -c:v mpeg4 -an', 0);
  for (const content of [Buffer.alloc(0), Buffer.from('Lyrics\n'.repeat(999)), video]) {
    assertRefused(await guest.upload(content), 'decode_error');
  }
});

test('a playlist cannot make the server open another file', async () => {
  const target = join(folder, 'private.mp3');
  const segment = join(folder, 'private.ts');
  writeFileSync(target, MP3);
  writeFileSync(segment, encode('segment.ts'));
  for (const playlist of [
    ...[target, segment].map(
      (path) => `#EXTM3U\n#EXT-X-TARGETDURATION:12\n#EXTINF:12,\n${path}\n#EXT-X-ENDLIST\n`,
    ),
    `ffconcat version 1.0\nfile '${target}'\n`,
  ]) {
    assertRefused(await guest.upload(Buffer.from(playlist), { name: 'a.m4a' }), 'decode_error');
  }
});

test('random bytes cannot be decoded, under any name', async () => {
  const bytes = fc.uint8Array({ minLength: 20_000, maxLength: 60_000 });
  const names = fc.constantFrom('a.mp3', 'a.wav', 'a.flac', 'a.ogg', 'a.m4a');
  await fc.assert(
    fc.asyncProperty(bytes, names, async (content, name) => {
      assertRefused(await guest.upload(Buffer.from(content), { name }), 'decode_error');
    }),
    { seed: 3, numRuns: 8, endOnFailure: true },
  );
});
