import { centsBetween } from '@/features/tuner/pitch/notes';
import { createPitchTracker } from '@/features/tuner/pitch/pitchTracker';

import { atLevel, HUMS, levelDb, mix, pluck, PLUCKED, tone } from './signals';

// The tracker's own rate, so that there are fewer samples to make.
const sampleRate = 11_025;
const FRAMES_A_SECOND = 43;
const MAINS = [
  [50, 'supply'],
  [50.05, 'transformer'],
  [59.95, 'buzz'],
  [100, 'supply'],
];

const hum = (hz, kind, db, seconds) =>
  atLevel(tone(hz, { seconds, sampleRate, partials: HUMS[kind] }), db);
const track = (samples) => createPitchTracker(sampleRate)(samples);
const between = (pitches, fromSec, toSec = Infinity) =>
  pitches.slice(fromSec * FRAMES_A_SECOND, toSec * FRAMES_A_SECOND);

function expectHeld(pitches, hz, cents) {
  const errors = pitches.map((pitch) => Math.abs(centsBetween(pitch, hz)));
  expect(errors.length).toBeGreaterThan(0);
  expect(Math.max(...errors)).toBeLessThan(cents);
}

/** Syllables of 120 to 260 ms, each gliding up or down, with a breath after every fifth. */
function talk(baseHz, syllables) {
  const samples = [];
  let phase = 0;
  for (let syllable = 0; syllable < syllables; syllable++) {
    const length = sampleRate * (0.19 + 0.07 * Math.sin(2.3 * syllable));
    const startCents = 250 * Math.sin(1.7 * syllable);
    const glideCents = (syllable % 3 ? -1 : 1) * (30 + 25 * (syllable % 4));
    for (let i = 0; i < length; i++) {
      const cents = startCents + (glideCents * i) / length;
      phase += (2 * Math.PI * baseHz * 2 ** (cents / 1200)) / sampleRate;
      const voice = PLUCKED.reduce((sum, size, k) => sum + size * Math.sin((k + 1) * phase), 0);
      samples.push(voice * Math.sin((Math.PI * i) / length) ** 0.5);
    }
    samples.push(...new Float32Array(syllable % 5 === 4 ? 4000 : 700));
  }
  return atLevel(new Float32Array(samples), -40);
}

describe.each(MAINS)('with hum at %d Hz from a %s', (mainsHz, kind) => {
  it.each([-55, -35])('shows nothing of it alone at %d dBFS', (db) => {
    expect(new Set(track(hum(mainsHz, kind, db, 1.5)))).toEqual(new Set([null]));
  });

  it.each([196, 246.94, 329.63])('holds %d Hz, plucked 20 dB over it, within 5 cents', (hz) => {
    const string = pluck(hz, { seconds: 3, sampleRate });
    const db = levelDb(string.subarray(0, sampleRate / 5)) - 20;
    expectHeld(between(track(mix(string, hum(mainsHz, kind, db, 3))), 0.2), hz, 5);
  });

  it('does not show it once a string is muted', () => {
    const samples = hum(mainsHz, kind, -45, 2);
    samples.set(mix(pluck(196, { seconds: 1, sampleRate }), samples));
    expect(new Set(between(track(samples), 1.4))).toEqual(new Set([null]));
  });
});

it.each([49, 61.74, 98, 110.2])('reads a steady %d Hz as quiet as hum for all of 12 s', (hz) => {
  const samples = atLevel(tone(hz, { seconds: 12, sampleRate }), -55);
  expectHeld(between(track(samples), 0.1), hz, 1);
});

it.each([50, 60, 100])('reads a loud tone or a quiet string at exactly %d Hz', (hz) => {
  expectHeld(between(track(tone(hz, { seconds: 2, sampleRate })), 0.1), hz, 1);
  expectHeld(between(track(atLevel(pluck(hz, { seconds: 2, sampleRate }), -45)), 0.5), hz, 2);
});

describe.each([110, 210])('with a quiet voice near %d Hz', (baseHz) => {
  it('shows a note less than a tenth of the time', () => {
    const pitches = track(talk(baseHz, 24));
    expect(pitches.filter(Boolean).length / pitches.length).toBeLessThan(0.1);
  });

  it.each([
    [-20, 0.15],
    [-40, 0.4],
  ])('shows a string at %d dBFS within %d s of the last word', (db, delaySec) => {
    const tracker = createPitchTracker(sampleRate);
    tracker(talk(baseHz, 6));
    const pitches = tracker(atLevel(pluck(82.41, { seconds: 1, sampleRate }), db));
    expectHeld(between(pitches, delaySec), 82.41, 2);
  });
});

it('follows a quiet string while its peg is turned', () => {
  const hzAt = (time) => 92 * 2 ** (time / 12);
  let phase = 0;
  const samples = new Float32Array(3 * sampleRate).map((_, index) => {
    const time = index / sampleRate;
    phase += (2 * Math.PI * hzAt(time)) / sampleRate;
    return 0.03 * Math.exp(-0.5 * time) * Math.sin(phase);
  });
  const pitches = between(track(samples), 0.1);
  expect(pitches).not.toContain(null);
  expectHeld(pitches.slice(-1), hzAt(3), 10);
});
