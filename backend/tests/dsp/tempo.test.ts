import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { SAMPLE_RATE } from '../../dsp/detector';
import { createTempoDetector } from '../../dsp/tempo/tempoDetector';
import { createTrack, midiToHz, type SongOptions, synthesizeSong } from '../audio/synth';
import { synthesizeNoise, synthesizeSpeech } from '../audio/unpitched';

const A_MINOR = { tonic: 9, mode: 'minor' } as const;

function tempoOf(...chunks: Float32Array[]) {
  const detector = createTempoDetector();
  for (const chunk of chunks) detector.push(chunk);
  return detector.finish().bpm;
}

const song = (bpm: number, seconds: number, options: Partial<SongOptions> = {}) =>
  synthesizeSong({ key: A_MINOR, bpm, seconds, sampleRate: SAMPLE_RATE, ...options });
const silence = (seconds: number) => new Float32Array(seconds * SAMPLE_RATE);
const noise = (seconds: number) => synthesizeNoise('pink', seconds * SAMPLE_RATE);
const scaled = (samples: Float32Array, decibels: number) =>
  samples.map((sample) => sample * 10 ** (decibels / 20));

function heldTones(seconds: number, notes: number[]) {
  const track = createTrack(seconds, SAMPLE_RATE);
  for (const hz of notes.map(midiToHz))
    track.add(0, seconds, (time) => 0.1 * Math.sin(2 * Math.PI * hz * time));
  return track.samples;
}

describe('no steady beat', () => {
  it('in nothing, silence and near silence', () => {
    assert.equal(tempoOf(), null);
    assert.equal(tempoOf(silence(10)), null);
    assert.equal(tempoOf(scaled(noise(10), -60)), null);
    assert.equal(tempoOf(scaled(noise(10), -75)), null);
  });

  it('in one click amid silence', () => {
    assert.equal(tempoOf(silence(3), Float32Array.of(1), silence(5)), null);
    assert.equal(tempoOf(silence(8), Float32Array.of(1)), null);
  });

  for (const colour of ['white', 'pink', 'brown'] as const) {
    it(`in ${colour} noise`, () => {
      for (const seconds of [5, 8, 16, 60]) {
        assert.equal(
          tempoOf(synthesizeNoise(colour, seconds * SAMPLE_RATE, seconds)),
          null,
          `${seconds} s`,
        );
      }
    });
  }

  it('in a held chord', () => {
    assert.equal(tempoOf(heldTones(10, [60, 64, 67])), null);
    const track = createTrack(16, SAMPLE_RATE);
    for (const midi of [45, 57, 60, 64]) track.note(0, 16, midi, 0.1, 0.2);
    assert.equal(tempoOf(track.samples), null);
  });

  it('in a held chord whose detuned voices beat', () => {
    for (const detune of [0.05, 0.1, 0.2]) {
      const notes = [57, 60, 64].flatMap((midi) => [midi, midi + detune]);
      assert.equal(tempoOf(heldTones(12, notes)), null, `${detune} semitones`);
    }
  });

  it('in speech', () => {
    for (const seed of [1, 2, 3])
      assert.equal(tempoOf(synthesizeSpeech(20, SAMPLE_RATE, seed)), null);
  });
});

describe('the tempo', () => {
  it('of a sequenced song is exact to the decimal', () => {
    for (const bpm of [120, 127.5, 93.7, 140.2]) assert.equal(tempoOf(song(bpm, 20)), bpm);
  });

  it('is neither halved nor doubled from 80 to 160 BPM, down to 5 s', () => {
    for (let bpm = 80; bpm <= 160; bpm += 10) {
      for (const seconds of [5, 10])
        assert.equal(tempoOf(song(bpm, seconds)), bpm, `${bpm} for ${seconds} s`);
    }
  });

  it('is found in drums alone', () => {
    for (const bpm of [85, 100, 128, 150])
      assert.equal(tempoOf(song(bpm, 12, { key: undefined })), bpm);
  });

  it('is found without drums', () => {
    for (const bpm of [90, 110, 132]) assert.equal(tempoOf(song(bpm, 12, { drums: false })), bpm);
  });

  it('of a click track is its rate of clicks', () => {
    for (const bpm of [60, 72, 90, 120, 127.5, 160, 180, 200]) {
      const track = createTrack(15, SAMPLE_RATE);
      for (let at = 0; at < 15; at += 60 / bpm) {
        track.add(at, 0.02, (time) => Math.exp(-200 * time) * Math.sin(2 * Math.PI * 1000 * time));
      }
      assert.equal(tempoOf(track.samples), bpm);
    }
  });

  it('of a loop of slow chords is found, with or without an encoder’s padding', () => {
    const barSec = (4 * 60) / 110;
    for (const paddingSec of [0, 0.07]) {
      const track = createTrack(8 * barSec + paddingSec, SAMPLE_RATE);
      [57, 53, 60, 55, 57, 53, 48, 55].forEach((root, bar) => {
        for (const interval of [0, 7, 12])
          track.note(bar * barSec, barSec, root + interval, 0.1, 0.3);
      });
      assert.equal(tempoOf(track.samples), 110);
    }
  });

  it('is that of the song, not of a short intro', () => {
    assert.equal(tempoOf(song(90, 8), song(126, 40)), 126);
  });

  it('is pooled over excerpts that start anywhere in the bar', () => {
    const samples = song(127.5, 40);
    const detector = createTempoDetector();
    for (const start of [0, 3.3, 9.71]) {
      detector.push(samples.subarray(start * SAMPLE_RATE, (start + 30) * SAMPLE_RATE));
      detector.cut();
    }
    assert.equal(detector.finish().bpm, 127.5);
  });
});

describe('the same music has the same tempo', () => {
  const samples = song(113.4, 20);

  it('at any level', () => {
    for (const decibels of [12, 0, -20, -50])
      assert.equal(tempoOf(scaled(samples, decibels)), 113.4);
  });

  it('before and after a long silence or hiss', () => {
    assert.equal(tempoOf(silence(120), samples), 113.4);
    assert.equal(tempoOf(samples, silence(120)), 113.4);
    assert.equal(tempoOf(scaled(noise(120), -40), samples), 113.4);
  });

  it('however its samples are chunked', () => {
    const padded = new Float32Array([...silence(2), ...samples]);
    const cuts = fc.array(fc.nat(padded.length), { maxLength: 60 });
    const property = fc.property(cuts, (positions) => {
      const edges = [0, ...positions.sort((a, b) => a - b), padded.length];
      const chunks = edges.slice(1).map((end, index) => padded.subarray(edges[index], end));
      assert.equal(tempoOf(...chunks), 113.4);
    });
    fc.assert(property, { seed: 3, numRuns: 20 });
  });

  it('while another detector shares the thread', () => {
    const other = song(96, 20);
    const detectors = [createTempoDetector(), createTempoDetector()];
    for (let start = 0; start < samples.length; start += 5000) {
      detectors[0].push(samples.subarray(start, start + 5000));
      detectors[1].push(other.subarray(start, start + 5000));
    }
    assert.deepEqual(
      detectors.map((detector) => detector.finish().bpm),
      [113.4, 96],
    );
  });
});
