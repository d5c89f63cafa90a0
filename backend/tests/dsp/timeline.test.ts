import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { type Key, timelineSchema } from '@key-and-tempo/contract';
import fc from 'fast-check';

import { SAMPLE_RATE } from '../../dsp/frames';
import { KEYS } from '../../dsp/harmony/classes';
import { synthesizeSong } from '../audio/synth';
import { synthesizeNoise } from '../audio/unpitched';
import { hear, keyOf, silence } from './hear';

const major = (tonic: number): Key => ({ tonic, mode: 'major' });
const song = (key: Key | undefined, seconds: number, options = {}) =>
  synthesizeSong({ key, bpm: 120, seconds, sampleRate: SAMPLE_RATE, ...options });
const spanAt = (spans, sec: number) => spans.find(({ endSec }) => sec < endSec);
const nameOf = ({ root, quality }) => `${root} ${quality}`;

describe('beats', () => {
  it('fall on the music’s, counted from its bar lines, wherever the file starts', async () => {
    for (const [bpm, skippedSec] of [
      [120, 0],
      [97, 0.9],
      [143, 1.3],
    ]) {
      const samples = song(major(7), 70, { bpm }).subarray(Math.round(skippedSec * SAMPLE_RATE));
      const { beats } = (await hear(samples)).timeline;
      assert.ok(
        Math.abs(beats.length - ((70 - skippedSec) * bpm) / 60) < 2,
        `${beats.length} beats`,
      );
      for (const { sec, inBar } of beats) {
        const count = Math.round(((sec + skippedSec) * bpm) / 60);
        assert.ok(Math.abs(sec + skippedSec - (60 * count) / bpm) < 0.05, `a beat at ${sec} s`);
        assert.equal(inBar, (count % 4) + 1);
      }
    }
  });

  it('are found in drums, which have no chords', async () => {
    const { beats, chords } = (await hear(song(undefined, 16))).timeline;
    assert.deepEqual([beats.length, chords], [32, []]);
  });
});

describe('chords', () => {
  it('are named, and change on the bar line', async () => {
    const minor = { tonic: 9, mode: 'minor' } as const;
    const { chords, beats } = (await hear(song(minor, 40))).timeline;
    for (let bar = 0; bar < 20; bar++) {
      assert.equal(
        nameOf(spanAt(chords, 2 * bar + 1)),
        ['9 min', '2 min', '4 maj', '9 min'][bar % 4],
      );
    }
    assert.equal(chords.length, 16);
    for (const { startSec } of chords.slice(1))
      assert.equal(beats.find(({ sec }) => sec === startSec)?.inBar, 1);
  });
});

describe('pauses', () => {
  it('keep their time, and hold no chord, beat or level', async () => {
    const { timeline } = await hear(silence(7), song(major(0), 16), silence(9), song(major(0), 16));
    const { chords, beats, keys, waveform } = timeline;
    const names = [3, 8, 10, 27, 33, 37].map((sec) => nameOf(spanAt(chords, sec)));
    assert.deepEqual(names, ['null null', '0 maj', '5 maj', 'null null', '0 maj', '7 maj']);
    assert.ok(Math.abs(beats[0].sec - 7) < 0.035, `the first beat is at ${beats[0].sec} s`);
    assert.deepEqual(
      beats.filter(({ sec }) => sec > 23.1 && sec < 31.9),
      [],
    );
    assert.equal(beats.find(({ sec }) => Math.abs(sec - 32) < 0.035)?.inBar, 1);
    assert.deepEqual(keys, [{ startSec: 0, endSec: 48, ...major(0) }]);
    const isLoudAt = (sec: number) => waveform[Math.floor((sec / 48) * waveform.length)] > 0.1;
    assert.deepEqual([3, 15, 27, 40].map(isLoudAt), [false, true, false, true]);
  });
});

describe('keys', () => {
  it('show a change within two bars, and the longest is the main one', async () => {
    for (const [from, to, firstSec, secondSec] of [
      [0, 2, 64, 32],
      [0, 2, 32, 64],
      [7, 8, 96, 24],
      [4, 1, 40, 56],
    ]) {
      const verdict = await hear(song(major(from), firstSec), song(major(to), secondSec));
      const { keys } = verdict.timeline;
      assert.deepEqual(
        keys.map(({ tonic, mode }) => ({ tonic, mode })),
        [major(from), major(to)],
      );
      assert.ok(Math.abs(keys[1].startSec - firstSec) <= 4, `a change at ${keys[1].startSec} s`);
      assert.deepEqual(keyOf(verdict), major(firstSec > secondSec ? from : to));
    }
  });

  it('are one where only the verse leans to the relative minor', async () => {
    const chords = [
      [9, 12, 16],
      [5, 9, 12],
      [0, 4, 7],
      [7, 11, 14],
    ];
    const [verse, chorus] = [song(major(2), 32, { chords }), song(major(2), 32)];
    const { timeline } = await hear(verse, chorus, verse, chorus);
    assert.deepEqual(timeline.keys, [{ startSec: 0, endSec: 128, ...major(2) }]);
  });
});

it('any audio gives a valid timeline, in order and without gaps, that agrees with the findings', async () => {
  const seconds = fc.integer({ min: 1, max: 14 });
  const part = fc.oneof(
    seconds.map(silence),
    seconds.map((length) => synthesizeNoise('pink', length * SAMPLE_RATE)),
    fc
      .tuple(fc.constantFrom(...KEYS), seconds, fc.integer({ min: 50, max: 220 }))
      .map(([key, length, bpm]) => song(key, length + 0.37, { bpm })),
  );
  const property = fc.asyncProperty(
    fc.array(part, { minLength: 1, maxLength: 4 }),
    async (parts) => {
      const verdict = await hear(...parts);
      const { beats, chords, keys } = timelineSchema.parse(verdict.timeline);
      const duration = parts.reduce((sum, { length }) => sum + length, 0) / SAMPLE_RATE;
      for (const spans of [chords, keys]) {
        assert.equal(spans.length > 0, verdict.keyTonic !== null);
        spans.forEach(({ startSec, endSec }, index) => {
          assert.equal(startSec, spans[index - 1]?.endSec ?? 0);
          assert.ok(endSec > startSec);
        });
        if (spans.length > 0) assert.ok(Math.abs(spans.at(-1)!.endSec - duration) < 0.001);
      }
      assert.equal(
        keys.some(({ tonic, mode }) => tonic === verdict.keyTonic && mode === verdict.keyMode),
        keys.length > 0,
      );
      assert.equal(beats.length > 0, verdict.bpm !== null);
      assert.ok(
        beats.every(({ sec }, index) => sec <= duration && sec > (beats[index - 1]?.sec ?? -1)),
      );
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
