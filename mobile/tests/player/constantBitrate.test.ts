import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { toConstantBitrate } from '@/features/player/mp3/constantBitrate';
import { withExactSeeking } from '@/features/player/mp3/exactSeeking';
import { readFrames } from '@/features/player/mp3/frames';

import { disk, File } from '../support/fakeFileSystem';

const folder = mkdtempSync(join(tmpdir(), 'mp3-'));
afterAll(() => rmSync(folder, { recursive: true }));

const run = (program, args) => execFileSync(program, ['-v', 'quiet', ...args], { maxBuffer: 1e8 });

/** A tone, then noise, which needs many more bits. */
function encode(args: string, name = 'in.mp3') {
  const sound = 'aevalsrc=if(lt(t\\,2)\\,sin(2000*t)/4\\,random(0)-0.5)|sin(900*t)/4:d=4';
  run('ffmpeg', ['-y', '-f', 'lavfi', '-i', sound, ...args.split(' '), join(folder, name)]);
  return new Uint8Array(readFileSync(join(folder, name)));
}

function inspect(bytes) {
  const path = join(folder, 'inspected.mp3');
  writeFileSync(path, bytes);
  const places = run('ffprobe', ['-show_entries', 'packet=pos', '-of', 'json', path]);
  return {
    samples: run('ffmpeg', ['-i', path, '-f', 's16le', '-']),
    places: JSON.parse(String(places)).packets.map(({ pos }) => Number(pos)),
  };
}

const joined = (...parts) => new Uint8Array(Buffer.concat(parts));
const BARE = '-write_xing 0 -id3v2_version 0';

test.each([
  ['with no index', () => encode('-q:a 2 -write_xing 0')],
  ['with a Xing table and a tag', () => encode('-q:a 0 -metadata title=Song')],
  ['at 48 kHz in mono', () => encode('-q:a 5 -ar 48000 -ac 1')],
  ['as MPEG-2', () => encode('-q:a 4 -ar 22050')],
  ['as MPEG-2.5 in mono', () => encode('-q:a 9 -ar 8000 -ac 1')],
  ['of two files joined', () => joined(encode(`-b:a 64k ${BARE}`), encode(`-b:a 320k ${BARE}`))],
])('a varying bitrate %s becomes constant, and sounds exactly the same', async (_name, make) => {
  const original = make();
  const widened = await toConstantBitrate(original);
  const { samples, places } = inspect(widened);
  expect(samples.equals(inspect(original).samples)).toBe(true);

  const step = (places.at(-1) - places[0]) / (places.length - 1);
  const strays = places.map((place, index) => Math.abs(place - places[0] - index * step));
  expect(Math.max(...strays)).toBeLessThan(3);
  expect(await toConstantBitrate(widened)).toBeNull();
});

test.each([
  ['a constant bitrate', '-b:a 128k', 'in.mp3'],
  ['a constant bitrate with no tag', `-b:a 128k ${BARE}`, 'in.mp3'],
  ['raw AAC', '-b:a 128k', 'in.aac'],
  ['WAV', '-ac 1', 'in.wav'],
])('%s is left as it is', async (_name, args, name) => {
  expect(await toConstantBitrate(encode(args, name))).toBeNull();
});

test('a cut or damaged file keeps nearly all its frames', async () => {
  const whole = encode(`-q:a 4 ${BARE}`);
  const count = (bytes) => readFrames(bytes).frames.length;
  const place = fc.nat(whole.length - 20);
  const damage = fc.tuple(fc.nat(300), place, fc.uint8Array({ minLength: 1, maxLength: 12 }));
  await fc.assert(
    fc.asyncProperty(damage, async ([cut, at, junk]) => {
      const damaged = whole.slice();
      damaged.set(junk, at);
      const widened = await toConstantBitrate(damaged.subarray(cut, -1 - cut));
      expect(count(widened)).toBeGreaterThan(count(whole) - 8);
    }),
    { seed: 13, numRuns: 300 },
  );
});

describe('on a phone', () => {
  const MISNAMED = 'file:///document/audio/song.wav';
  const open = (source) => withExactSeeking(async () => ({ source }))(new AbortController().signal);

  test('the copy is played from the cache, and goes with those that a killed app left', async () => {
    const original = encode('-q:a 2');
    new File(MISNAMED).write(original);
    new File('file:///cache/playing/left.mp3').write(original);
    const audio = await open({ uri: MISNAMED });
    expect([...disk.files.keys()]).toEqual([MISNAMED, audio.source.uri]);
    expect(disk.contents.get(audio.source.uri)).toEqual(await toConstantBitrate(original));
    audio.close();
    expect([...disk.files.keys()]).toEqual([MISNAMED]);
  });

  test('with no room for the copy, the file itself is played', async () => {
    new File(MISNAMED).write(encode('-q:a 2'));
    disk.isFull = true;
    expect((await open({ uri: MISNAMED })).source.uri).toBe(MISNAMED);
  });

  test.each([
    ['in.mp3', 2, /^file:\/\/\/cache/],
    ['in.flac', 1, /^https:/],
  ])('the account’s %s takes %d requests before it plays', async (name, requests, uri) => {
    const bytes = encode('-q:a 2', name);
    const headers = { Authorization: 'Bearer token' };
    globalThis.fetch = jest.fn(async (_uri, { headers: { Range } }) => ({
      ok: true,
      arrayBuffer: async () => (Range === 'bytes=0-3' ? bytes.slice(0, 4) : bytes).buffer,
    }));
    const audio = await open({ uri: 'https://server.test/audio', headers });
    expect(audio.source.uri).toMatch(uri);
    expect(fetch.mock.calls).toMatchObject(Array(requests).fill([expect.any(String), { headers }]));
    audio.close?.();
  });
});
