import * as fc from 'fast-check';

import { centsBetween, nearestMidi } from '@/features/tuner/pitch/notes';
import { createPitchTracker } from '@/features/tuner/pitch/pitchTracker';
import { TUNINGS } from '@/features/tuner/strings';

import { mix, noise, PLUCKED, tone } from './signals';

const [E1, E2, A2, E3, E4] = [41.2, 82.41, 110, 164.81, 329.63];
const SEEDED = { seed: 6, numRuns: 25 };

const track = (samples, sampleRate = 44_100) => createPitchTracker(sampleRate)(samples);
const notesIn = (pitches) => [...new Set(pitches.filter(Boolean).map(nearestMidi))];

function expectWithin(cents, pitches, hz) {
  const errors = pitches.slice(2).map((pitch) => Math.abs(centsBetween(pitch, hz)));
  expect(errors.length).toBeGreaterThan(0);
  expect(Math.max(...errors)).toBeLessThan(cents);
}

describe.each([44_100, 48_000])('at %d Hz', (sampleRate) => {
  const strings = [
    ...TUNINGS.guitar[0].strings,
    ...TUNINGS.bass[0].strings,
    TUNINGS.bass[1].strings[0],
  ];

  it.each(strings)('reads $note$octave within 1 cent, pure or plucked', ({ freqHz }) => {
    for (const partials of [[0.3], PLUCKED]) {
      expectWithin(1, track(tone(freqHz, { sampleRate, partials }), sampleRate), freqHz);
    }
  });

  it('reads E1 with almost no fundamental', () => {
    const partials = [0.002, 0.2, 0.1, 0.08, 0.04];
    expectWithin(1, track(tone(E1, { sampleRate, partials }), sampleRate), E1);
  });

  it('reads a quiet note on a DC offset', () => {
    const samples = tone(E1, { sampleRate, partials: [0.005] }).map((sample) => sample + 0.3);
    expectWithin(1, track(samples, sampleRate).slice(1), E1);
  });
});

it('reads any pitch in range, at any rate that Android may fall back to', () => {
  const pitches = fc.double({ min: 30.1, max: 990, noNaN: true });
  const rates = fc.constantFrom(8000, 16_000, 22_050, 44_100, 48_000);
  fc.assert(
    fc.property(pitches, rates, (hz, sampleRate) => {
      const partials = PLUCKED.slice(0, 4);
      expectWithin(2.5, track(tone(hz, { sampleRate, partials }), sampleRate).slice(-4), hz);
    }),
    SEEDED,
  );
});

it('gives the same readings however the samples are split into buffers', () => {
  const samples = mix(tone(A2), noise(0.3, 1));
  const whole = track(samples);
  expect(notesIn(whole)).toEqual([nearestMidi(A2)]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6000 }), (length) => {
      const tracker = createPitchTracker(44_100);
      const pitches = [];
      for (let start = 0; start < samples.length; start += length) {
        pitches.push(...tracker(samples.subarray(start, start + length)));
      }
      expect(pitches).toEqual(whole);
    }),
    SEEDED,
  );
});

it.each([
  ['silence', () => new Float32Array(20_000)],
  ['white noise', () => noise(3)],
  ['dull noise', () => noise(3, 0.05)],
  ['rumble', () => noise(3, 0.003)],
  ['a tone too faint to be a string', () => tone(A2, { partials: [0.0005] })],
  ['a tone above 1000 Hz', () => tone(1500, { partials: [0.3] })],
  ['a tone below 30 Hz', () => tone(27, { partials: [0.3] })],
])('shows nothing for %s', (_, samples) => {
  expect(new Set(track(samples()))).toEqual(new Set([null]));
});

it('bridges a short gap, and clears once the note has ended', () => {
  const tracker = createPitchTracker(44_100);
  tracker(tone(A2));
  expect(tracker(new Float32Array(4410))).not.toContain(null);
  expect(tracker(new Float32Array(17_640)).at(-1)).toBeNull();
});

describe('while a note rings', () => {
  it('holds the octave as the fundamental dies away', () => {
    const fading = [(time) => 0.2 * 0.1 ** time, 0.2];
    const samples = tone(E2, { seconds: 1, partials: fading });
    expect(notesIn(track(samples.subarray(-8000)))).toEqual([nearestMidi(E3)]);
    expect(notesIn(track(samples))).toEqual([nearestMidi(E2)]);
  });

  it('holds the octave as a lower string starts to ring in sympathy', () => {
    const swelling = tone(E2, { seconds: 1, partials: [(time) => 0.08 * time] });
    const samples = mix(tone(E3, { seconds: 1 }), swelling);
    expect(notesIn(track(samples.subarray(-8000)))).toEqual([nearestMidi(E2)]);
    expect(notesIn(track(samples))).toEqual([nearestMidi(E3)]);
  });

  it.each([
    [E2, A2],
    [E2, E3],
    [E2, E4],
    [A2, E4],
    [E3, E2],
    [E4, E2],
    [E1, E2],
  ])('follows a change from %d to %d Hz within 150 ms, with no gap or accent', (from, to) => {
    const tracker = createPitchTracker(44_100);
    tracker(tone(from, { seconds: 0.5 }));
    expectWithin(1, tracker(tone(to)).slice(4), to);
  });

  it('follows a pluck an octave up over a string that was left to ring', () => {
    const tracker = createPitchTracker(44_100);
    const ringing = tone(E2, { seconds: 0.8, partials: [0.04] });
    tracker(ringing.subarray(0, 22_050));
    expect(nearestMidi(tracker(mix(tone(E3), ringing.subarray(22_050))).at(-1))).toBe(
      nearestMidi(E3),
    );
  });
});
