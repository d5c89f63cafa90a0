import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { SAMPLE_RATE } from '../../dsp/frames';
import { synthesizeGuitar, synthesizeWaltz } from '../audio/solo';
import { createTrack, midiToHz, type SongOptions, synthesizeSong } from '../audio/synth';
import { synthesizeNoise, synthesizeSpeech } from '../audio/unpitched';
import { atDecibels, createAnalyzer, hear, silence, tempoOf, toStereo } from './hear';

const A_MINOR = { tonic: 9, mode: 'minor' } as const;

const song = (bpm: number, seconds: number, options: Partial<SongOptions> = {}) =>
  synthesizeSong({ key: A_MINOR, bpm, seconds, sampleRate: SAMPLE_RATE, ...options });
const noise = (seconds: number) => synthesizeNoise('pink', seconds * SAMPLE_RATE);

const assertNear = (bpm, expected) =>
  assert.ok(Math.abs(bpm - expected) <= 0.2, `${bpm} for ${expected}`);

function heldTones(seconds: number, notes: number[]) {
  const track = createTrack(seconds, SAMPLE_RATE);
  for (const hz of notes.map(midiToHz))
    track.add(0, seconds, (time) => 0.1 * Math.sin(2 * Math.PI * hz * time));
  return track.samples;
}

describe('no steady beat', () => {
  it('in nothing, silence and near silence', async () => {
    assert.equal(await tempoOf(), null);
    assert.equal(await tempoOf(silence(10)), null);
    assert.equal(await tempoOf(atDecibels(noise(10), -60)), null);
    assert.equal(await tempoOf(atDecibels(noise(10), -75)), null);
  });

  it('in one click amid silence', async () => {
    assert.equal(await tempoOf(silence(3), Float32Array.of(1), silence(5)), null);
    assert.equal(await tempoOf(silence(8), Float32Array.of(1)), null);
  });

  for (const colour of ['white', 'pink', 'brown'] as const) {
    it(`in ${colour} noise`, async () => {
      for (const seconds of [5, 8, 16, 60]) {
        assert.equal(
          await tempoOf(synthesizeNoise(colour, seconds * SAMPLE_RATE, seconds)),
          null,
          `${seconds} s`,
        );
      }
    });
  }

  it('in a held chord', async () => {
    assert.equal(await tempoOf(heldTones(10, [60, 64, 67])), null);
    const track = createTrack(16, SAMPLE_RATE);
    for (const midi of [45, 57, 60, 64]) track.note(0, 16, midi, 0.1, 0.2);
    assert.equal(await tempoOf(track.samples), null);
  });

  it('in a held chord whose detuned voices beat', async () => {
    for (const detune of [0.05, 0.1, 0.2]) {
      const notes = [57, 60, 64].flatMap((midi) => [midi, midi + detune]);
      assert.equal(await tempoOf(heldTones(12, notes)), null, `${detune} semitones`);
    }
  });

  it('in speech', async () => {
    for (let seed = 1; seed <= 12; seed++) {
      const { bpm, timeline } = await hear(synthesizeSpeech(15, SAMPLE_RATE, seed));
      assert.deepEqual([bpm, timeline.beats], [null, []]);
    }
  });
});

describe('the tempo', () => {
  it('of a sequenced song is exact to the decimal', async () => {
    for (const bpm of [120, 127.5, 93.7, 140.2]) assert.equal(await tempoOf(song(bpm, 20)), bpm);
  });

  it('is neither halved nor doubled from 80 to 160 BPM, down to 5 s', async () => {
    for (let bpm = 80; bpm <= 160; bpm += 10) {
      for (const seconds of [5, 10])
        assert.equal(await tempoOf(song(bpm, seconds)), bpm, `${bpm} for ${seconds} s`);
    }
  });

  it('is found in drums alone', async () => {
    for (const bpm of [85, 100, 128, 150])
      assert.equal(await tempoOf(song(bpm, 12, { key: undefined })), bpm);
  });

  it('is found without drums', async () => {
    for (const bpm of [90, 110, 132])
      assert.equal(await tempoOf(song(bpm, 12, { drums: false })), bpm);
  });

  it('of a click track is its rate of clicks', async () => {
    for (const bpm of [60, 72, 90, 120, 127.5, 160, 180, 200]) {
      const track = createTrack(15, SAMPLE_RATE);
      for (let at = 0; at < 15; at += 60 / bpm) {
        track.add(at, 0.02, (time) => Math.exp(-200 * time) * Math.sin(2 * Math.PI * 1000 * time));
      }
      assert.equal(await tempoOf(track.samples), bpm);
    }
  });

  it('of a loop of slow chords is found, with or without an encoder’s padding', async () => {
    const barSec = (4 * 60) / 110;
    for (const paddingSec of [0, 0.07]) {
      const track = createTrack(8 * barSec + paddingSec, SAMPLE_RATE);
      [57, 53, 60, 55, 57, 53, 48, 55].forEach((root, bar) => {
        for (const interval of [0, 7, 12])
          track.note(bar * barSec, barSec, root + interval, 0.1, 0.3);
      });
      assert.equal(await tempoOf(track.samples), 110);
    }
  });

  it('is that of the song, not of a short intro', async () => {
    assert.equal(await tempoOf(song(90, 8), song(126, 40)), 126);
  });

  it('is pooled over excerpts that start anywhere in the bar', async () => {
    const samples = song(127.5, 40);
    const excerpts = [0, 3.3, 9.71].map((start) =>
      samples.subarray(start * SAMPLE_RATE, (start + 30) * SAMPLE_RATE),
    );
    assert.equal(await tempoOf(...excerpts), 127.5);
  });

  for (const manner of ['picked', 'strummed'] as const) {
    it(`of a slow ${manner} guitar is not doubled`, async () => {
      for (const bpm of [60, 66, 71, 76])
        assertNear(await tempoOf(synthesizeGuitar(manner, bpm, 32, SAMPLE_RATE)), bpm);
    });
  }

  it('of a waltz is that of its three beats a bar', async () => {
    for (const bpm of [96, 120, 150, 177]) {
      const verdict = await hear(synthesizeWaltz(bpm, 30, SAMPLE_RATE));
      assertNear(verdict.bpm, bpm);
      for (const { sec, inBar } of verdict.timeline.beats)
        assert.equal(inBar, (Math.round((sec * bpm) / 60) % 3) + 1);
    }
  });

  it('of triplets over four kicks a bar is that of the kicks', async () => {
    for (const bpm of [110, 126, 140]) {
      const track = createTrack(30, SAMPLE_RATE);
      for (let third = 0; third < (3 * 30 * bpm) / 60; third++) {
        const at = (third * 20) / bpm;
        if (third % 3 === 0) track.kick(at);
        track.hat(at);
        track.note(
          at,
          20 / bpm,
          [57, 53, 60, 55][Math.floor(third / 12) % 4] + [0, 7, 12, 7][third % 4],
          0.12,
          6,
        );
      }
      assertNear(await tempoOf(track.samples), bpm);
    }
  });
});

describe('the same music has the same tempo', () => {
  const samples = song(113.4, 20);

  it('at any level', async () => {
    for (const decibels of [12, 0, -20, -50])
      assert.equal(await tempoOf(atDecibels(samples, decibels)), 113.4);
  });

  it('before and after a long silence or hiss', async () => {
    assert.equal(await tempoOf(silence(120), samples), 113.4);
    assert.equal(await tempoOf(samples, silence(120)), 113.4);
    assert.equal(await tempoOf(atDecibels(noise(120), -40), samples), 113.4);
  });

  it('however its samples are chunked', async () => {
    const padded = new Float32Array([...silence(2), ...samples]);
    const cuts = fc.array(fc.nat(padded.length), { maxLength: 60 });
    const property = fc.asyncProperty(cuts, async (positions) => {
      const edges = [0, ...positions.sort((a, b) => a - b), padded.length];
      const chunks = edges.slice(1).map((end, index) => padded.subarray(edges[index], end));
      assert.equal(await tempoOf(...chunks), 113.4);
    });
    await fc.assert(property, { seed: 3, numRuns: 20 });
  });

  it('while another analysis shares the thread', async () => {
    const other = song(96, 20);
    const analyzers = [createAnalyzer(), createAnalyzer()];
    for (let start = 0; start < samples.length; start += 5000) {
      analyzers[0].push(toStereo(samples.subarray(start, start + 5000)));
      analyzers[1].push(toStereo(other.subarray(start, start + 5000)));
    }
    assert.deepEqual(
      (await Promise.all(analyzers.map((analyzer) => analyzer.finish()))).map(({ bpm }) => bpm),
      [113.4, 96],
    );
  });
});
