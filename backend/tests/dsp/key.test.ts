import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findingsSchema, type Key, LOW_CONFIDENCE } from '@key-and-tempo/contract';
import fc from 'fast-check';

import { SAMPLE_RATE } from '../../dsp/frames';
import { KEYS } from '../../dsp/harmony/classes';
import { synthesizeVoice } from '../audio/solo';
import { createTrack, midiToHz, synthesizeSong } from '../audio/synth';
import { synthesizeHum, synthesizeNoise, synthesizeSpeech } from '../audio/unpitched';
import { atDecibels, hear, keyOf, silence } from './hear';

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

function assertConfident(findings, key: Key) {
  assert.deepEqual(keyOf(findings), key);
  assert.ok(findings.keyConfidence >= LOW_CONFIDENCE, `confidence ${findings.keyConfidence}`);
}

function assertNoKey({ bpm, timeline, ...findings }) {
  assert.deepEqual(findings, NO_KEY, `at ${bpm} BPM`);
  assert.deepEqual([timeline.keys, timeline.chords], [[], []]);
}

describe('key of music', () => {
  for (const [seconds, bpm] of [
    [5, 120],
    [8, 96],
    [10, 127.5],
  ]) {
    it(`is right and confident in all 24 keys from ${seconds} s at ${bpm} BPM`, async () => {
      for (const key of KEYS) assertConfident(await hear(song(key, { seconds, bpm })), key);
    });
  }

  it('is right, if unsure, when the clip stops before the progression comes home', async () => {
    for (const key of KEYS) {
      const { keyTonic, keyMode } = await hear(song(key, { seconds: 6, bpm: 96 }));
      assert.deepEqual({ tonic: keyTonic, mode: keyMode }, key);
    }
  });

  it('comes with a runner-up and five ranked notes, as the contract describes', async () => {
    const findings = await hear(song(E_MINOR));
    findingsSchema.parse(findings);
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

  it('has its relative as the runner-up where the chords fit both', async () => {
    const chords = [
      [0, 4, 7],
      [7, 11, 14],
      [9, 12, 16],
      [5, 9, 12],
    ];
    const findings = await hear(song(B_FLAT_MAJOR, { chords, seconds: 34 }));
    assert.deepEqual(
      [keyOf(findings), findings.runnerUpKey],
      [B_FLAT_MAJOR, { tonic: 7, mode: 'minor' }],
    );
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
    it(`is that of one chord, ${manner}`, async () => {
      for (const key of KEYS) {
        const track = createTrack(6, SAMPLE_RATE);
        for (const interval of [0, key.mode === 'major' ? 4 : 3, 7]) {
          play(track, 52 + ((key.tonic + 8) % 12) + interval);
        }
        const { keyTonic, keyMode } = await hear(track.samples);
        assert.deepEqual({ tonic: keyTonic, mode: keyMode }, key);
      }
    });
  }

  it('is the same at any level', async () => {
    for (const decibels of [20, -20, -50]) {
      assertConfident(await hear(atDecibels(song(B_FLAT_MAJOR), decibels)), B_FLAT_MAJOR);
    }
  });

  it('is the same after a long silence, hiss or hum', async () => {
    const hiss = atDecibels(synthesizeNoise('pink', 60 * SAMPLE_RATE), -45);
    for (const pause of [silence(120), hiss, synthesizeHum(60, 1, 40, SAMPLE_RATE)])
      assertConfident(await hear(pause, song(E_MINOR)), E_MINOR);
  });

  it('holds up to 40 cents off, and the offset is measured within 5', async () => {
    for (const key of [E_MINOR, B_FLAT_MAJOR]) {
      for (const cents of [-40, -23, 0, 12, 40]) {
        const findings = await hear(song(key, { cents }));
        assertConfident(findings, key);
        assert.ok(Math.abs(findings.tuningCents! - cents) <= 5, `${findings.tuningCents} cents`);
      }
    }
  });

  it('is unsure a quarter tone off, where the next key fits as well', async () => {
    for (const cents of [-49, 48]) {
      assert.ok((await hear(song(E_MINOR, { cents }))).keyConfidence! < LOW_CONFIDENCE);
    }
  });

  it('is not decided by an intro in another key', async () => {
    const body = song(E_MINOR, { seconds: 32 });
    for (const key of KEYS) assertConfident(await hear(song(key), body), E_MINOR);
  });

  it('is major over dominant sevenths, which are named as such', async () => {
    const seventh = (root) => [root, root + 4, root + 7, root + 10];
    for (const tonic of [2, 4, 7, 9]) {
      const key = { tonic, mode: 'major' } as const;
      for (const roots of [
        [0, 0, 5, 0],
        [0, 5, 0, 7],
      ]) {
        const findings = await hear(song(key, { chords: roots.map(seventh), seconds: 31 }));
        assert.deepEqual(keyOf(findings), key);
        const { root, quality } = findings.timeline.chords[0];
        assert.deepEqual([root, quality], [tonic, '7']);
      }
    }
  });

  it('is not decided by a long, faint pad on the flat seventh', async () => {
    for (const tonic of [0, 4, 9]) {
      const key = { tonic, mode: 'major' } as const;
      const pad = createTrack(30, SAMPLE_RATE);
      for (const interval of [10, 14, 17]) pad.note(0, 30, 48 + tonic + interval, 0.008, 0);
      const findings = await hear(pad.samples, song(key, { seconds: 60 }));
      assertConfident(findings, key);
      assert.equal(findings.timeline.keys.length, 1);
    }
  });

  it('and the tuning of a lone voice hold under a wide vibrato', async () => {
    for (const [key, cents] of [
      [E_MINOR, 50],
      [B_FLAT_MAJOR, 60],
      [{ tonic: 2, mode: 'major' }, 70],
    ] as const) {
      const findings = await hear(synthesizeVoice(key, cents, SAMPLE_RATE));
      assert.deepEqual(keyOf(findings), key);
      assert.ok(Math.abs(findings.tuningCents!) <= 10, `${findings.tuningCents} cents`);
    }
  });

  it('does not depend on how the samples are chunked', async () => {
    const samples = song(B_FLAT_MAJOR, { seconds: 5 });
    const whole = await hear(samples);
    const cuts = fc.array(fc.nat(samples.length), { maxLength: 30 });
    const property = fc.asyncProperty(cuts, async (points) => {
      const edges = [0, ...points.sort((a, b) => a - b), samples.length];
      const chunks = edges.slice(1).map((end, index) => samples.subarray(edges[index], end));
      assert.deepEqual(await hear(...chunks), whole);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('no clear key', () => {
  it('in silence, near silence or no samples at all', async () => {
    assertNoKey(await hear());
    assertNoKey(await hear(silence(10)));
    assertNoKey(await hear(atDecibels(song(E_MINOR), -80)));
    assertNoKey(await hear(atDecibels(synthesizeNoise('white', 10 * SAMPLE_RATE), -55)));
  });

  for (const colour of ['white', 'pink', 'brown'] as const) {
    it(`in ${colour} noise`, async () => {
      for (const seconds of [5, 30]) {
        assertNoKey(await hear(synthesizeNoise(colour, seconds * SAMPLE_RATE, seconds)));
      }
    });
  }

  it('in mains hum', async () => {
    for (const hz of [50, 49.96, 60, 60.03]) {
      for (const rollOff of [0.5, 1, 2, 3]) {
        assertNoKey(await hear(synthesizeHum(hz, rollOff, 10, SAMPLE_RATE)));
      }
    }
  });

  it('in drums alone', async () => {
    for (const bpm of [70, 120, 174]) assertNoKey(await hear(song(undefined, { bpm })));
  });

  it('in speech', async () => {
    for (let seed = 1; seed <= 12; seed++)
      assertNoKey(await hear(synthesizeSpeech(15, SAMPLE_RATE, seed)));
  });
});
