import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findingsSchema, type Key, LOW_CONFIDENCE } from '@key-and-tempo/contract';
import fc from 'fast-check';

import { SAMPLE_RATE } from '../../dsp/detector';
import { KEYS } from '../../dsp/key/correlation';
import { createKeyDetector } from '../../dsp/key/keyDetector';
import { createTrack, midiToHz, synthesizeSong } from '../audio/synth';
import { synthesizeHum, synthesizeNoise, synthesizeSpeech } from '../audio/unpitched';

const E_MINOR: Key = { tonic: 4, mode: 'minor' };
const B_FLAT_MAJOR: Key = { tonic: 10, mode: 'major' };
const NO_KEY = {
  keyTonic: null,
  keyMode: null,
  keyConfidence: null,
  runnerUpKey: null,
  tuningCents: null,
  dominantNotes: [],
};

const song = (key?: Key, options = {}) =>
  synthesizeSong({ key, bpm: 120, seconds: 8, sampleRate: SAMPLE_RATE, ...options });
const silence = (seconds: number) => new Float32Array(seconds * SAMPLE_RATE);
const atDecibels = (samples: Float32Array, decibels: number) =>
  samples.map((sample) => sample * 10 ** (decibels / 20));

function detect(...chunks: Float32Array[]) {
  const detector = createKeyDetector();
  for (const chunk of chunks) detector.push(chunk);
  return detector.finish();
}

function assertConfident(findings: ReturnType<typeof detect>, key: Key) {
  assert.deepEqual({ tonic: findings.keyTonic, mode: findings.keyMode }, key);
  assert.ok(findings.keyConfidence! >= LOW_CONFIDENCE, `confidence ${findings.keyConfidence}`);
}

describe('key of music', () => {
  for (const [seconds, bpm] of [
    [5, 120],
    [8, 96],
    [10, 127.5],
  ]) {
    it(`is right and confident in all 24 keys from ${seconds} s at ${bpm} BPM`, () => {
      for (const key of KEYS) assertConfident(detect(song(key, { seconds, bpm })), key);
    });
  }

  it('is right, if unsure, when the clip stops before the progression comes home', () => {
    for (const key of KEYS) {
      const { keyTonic, keyMode } = detect(song(key, { seconds: 6, bpm: 96 }));
      assert.deepEqual({ tonic: keyTonic, mode: keyMode }, key);
    }
  });

  it('comes with a runner-up and five ranked notes, as the contract describes', () => {
    const findings = detect(song(E_MINOR));
    findingsSchema.parse({ ...findings, bpm: null });
    assert.ok(findings.runnerUpKey);
    assert.notDeepEqual(findings.runnerUpKey, E_MINOR);
    const weights = findings.dominantNotes.map(({ weight }) => weight);
    assert.deepEqual(
      weights,
      [...weights].sort((a, b) => b - a),
    );
    assert.deepEqual([weights.length, weights[0]], [5, 1]);
    const strongest = findings.dominantNotes.slice(0, 2).map(({ pitchClass }) => pitchClass);
    assert.deepEqual(new Set(strongest), new Set([4, 11]));
  });

  const chordPlayers: Record<
    string,
    (track: ReturnType<typeof createTrack>, midi: number) => void
  > = {
    held: (track, midi) => track.note(0, 6, midi, 0.1, 0),
    'held in pure tones': (track, midi) =>
      track.add(0, 6, (time) => 0.2 * Math.sin(2 * Math.PI * midiToHz(midi) * time)),
    'struck every second': (track, midi) => {
      for (let at = 0; at < 6; at++) track.note(at, 1, midi, 0.1);
    },
  };
  for (const [manner, play] of Object.entries(chordPlayers)) {
    it(`is that of one chord, ${manner}`, () => {
      for (const key of KEYS) {
        const track = createTrack(6, SAMPLE_RATE);
        for (const interval of [0, key.mode === 'major' ? 4 : 3, 7]) {
          play(track, 52 + ((key.tonic + 8) % 12) + interval);
        }
        const { keyTonic, keyMode } = detect(track.samples);
        assert.deepEqual({ tonic: keyTonic, mode: keyMode }, key);
      }
    });
  }

  it('is the same at any level', () => {
    for (const decibels of [20, -20, -50]) {
      assertConfident(detect(atDecibels(song(B_FLAT_MAJOR), decibels)), B_FLAT_MAJOR);
    }
  });

  it('is the same after a long silence, hiss or hum', () => {
    const hiss = atDecibels(synthesizeNoise('pink', 60 * SAMPLE_RATE), -45);
    for (const pause of [silence(120), hiss, synthesizeHum(60, 1, 40, SAMPLE_RATE)])
      assertConfident(detect(pause, song(E_MINOR)), E_MINOR);
  });

  it('holds up to 40 cents off, and the offset is measured within 5', () => {
    for (const key of [E_MINOR, B_FLAT_MAJOR]) {
      for (const cents of [-40, -23, 0, 12, 40]) {
        const findings = detect(song(key, { cents }));
        assertConfident(findings, key);
        assert.ok(Math.abs(findings.tuningCents! - cents) <= 5, `${findings.tuningCents} cents`);
      }
    }
  });

  it('is unsure a quarter tone off, where the next key fits as well', () => {
    for (const cents of [-49, 48]) {
      assert.ok(detect(song(E_MINOR, { cents })).keyConfidence! < LOW_CONFIDENCE);
    }
  });

  it('is not decided by an intro in another key', () => {
    const body = song(E_MINOR, { seconds: 32 });
    for (const key of KEYS) assertConfident(detect(song(key), body), E_MINOR);
  });

  it('joins the excerpts of a long file', () => {
    const detector = createKeyDetector();
    for (const key of [B_FLAT_MAJOR, E_MINOR, E_MINOR, E_MINOR, E_MINOR]) {
      detector.push(song(key));
      detector.cut();
    }
    assertConfident(detector.finish(), E_MINOR);
  });

  it('does not depend on how the samples are chunked', () => {
    const samples = song(B_FLAT_MAJOR, { seconds: 5 });
    const whole = detect(samples);
    const cuts = fc.array(fc.nat(samples.length), { maxLength: 30 });
    const property = fc.property(cuts, (points) => {
      const edges = [0, ...points.sort((a, b) => a - b), samples.length];
      const chunks = edges.slice(1).map((end, index) => samples.subarray(edges[index], end));
      assert.deepEqual(detect(...chunks), whole);
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('no clear key', () => {
  it('in silence, near silence or no samples at all', () => {
    assert.deepEqual(detect(), NO_KEY);
    assert.deepEqual(detect(silence(10)), NO_KEY);
    assert.deepEqual(detect(atDecibels(song(E_MINOR), -80)), NO_KEY);
    assert.deepEqual(detect(atDecibels(synthesizeNoise('white', 10 * SAMPLE_RATE), -55)), NO_KEY);
  });

  for (const colour of ['white', 'pink', 'brown'] as const) {
    it(`in ${colour} noise`, () => {
      for (const seconds of [5, 30]) {
        assert.deepEqual(detect(synthesizeNoise(colour, seconds * SAMPLE_RATE, seconds)), NO_KEY);
      }
    });
  }

  it('in mains hum', () => {
    for (const hz of [50, 49.96, 60, 60.03]) {
      for (const rollOff of [0.5, 1, 2, 3]) {
        assert.deepEqual(detect(synthesizeHum(hz, rollOff, 10, SAMPLE_RATE)), NO_KEY);
      }
    }
  });

  it('in drums alone', () => {
    for (const bpm of [70, 120, 174]) assert.deepEqual(detect(song(undefined, { bpm })), NO_KEY);
  });

  it('or no confident one, in speech', () => {
    // The fit uses seeds up to 200.
    for (let seed = 1001; seed <= 1012; seed++) {
      const { keyConfidence } = detect(synthesizeSpeech(12, SAMPLE_RATE, seed));
      assert.ok((keyConfidence ?? 0) < LOW_CONFIDENCE, `confidence ${keyConfidence}`);
    }
  });
});
