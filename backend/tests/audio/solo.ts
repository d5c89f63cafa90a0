import type { Key } from '@key-and-tempo/contract';

import { createTrack, midiToHz } from './synth';

// G, Em, C and D as a guitar's open chords.
// prettier-ignore
const SHAPES = [[43, 47, 50, 55, 59, 67], [40, 47, 52, 55, 59, 64], [48, 52, 55, 60, 64], [50, 57, 62, 66]];

/** Eighth notes without drums, and a chord a bar. */
export function synthesizeGuitar(
  manner: 'picked' | 'strummed',
  bpm: number,
  seconds: number,
  sampleRate: number,
) {
  const track = createTrack(seconds, sampleRate);
  const eighthSec = 30 / bpm;
  for (let eighth = 0; eighth * eighthSec < seconds; eighth++) {
    const strings = SHAPES[Math.floor(eighth / 8) % 4];
    const at = eighth * eighthSec;
    if (manner === 'picked') {
      const string = strings.at([0, -3, -2, -1, 1, -3, -2, -1][eighth % 8])!;
      track.note(at, Math.min(3, 8 - (eighth % 8)) * eighthSec, string, 0.15, 3);
    } else if (eighth % 8 !== 1) {
      const struck = eighth % 2 === 0 ? strings : strings.slice(-3).reverse();
      struck.forEach((midi, index) =>
        track.note(at + 0.008 * index, 1.2 * eighthSec, midi, 0.06, 3),
      );
    }
  }
  return track.samples;
}

/** A bass note and two chords a bar. */
export function synthesizeWaltz(bpm: number, seconds: number, sampleRate: number) {
  const track = createTrack(seconds, sampleRate);
  const beatSec = 60 / bpm;
  for (let beat = 0; beat * beatSec < seconds; beat++) {
    const strings = SHAPES[[0, 0, 2, 3][Math.floor(beat / 3) % 4]];
    const isBass = beat % 3 === 0;
    for (const midi of isBass ? [strings[0]] : strings.slice(-3)) {
      track.note(beat * beatSec, 0.8 * beatSec, midi, isBass ? 0.25 : 0.07, 4);
    }
  }
  return track.samples;
}

// Steps of the scale, a note every 0.7 s.
const TUNE = [
  0, 2, 4, 4, 5, 4, 2, 2, 3, 2, 1, 4, 2, 1, 0, 0, 4, 7, 4, 2, 3, 5, 4, 4, 2, 0, 1, 4, 2, 1, 0, 0,
];
const SCALES = { major: [0, 2, 4, 5, 7, 9, 11, 12], minor: [0, 2, 3, 5, 7, 8, 10, 12] };

/** One singer, in tune, whose pitch swings `vibratoCents` each way. */
export function synthesizeVoice(key: Key, vibratoCents: number, sampleRate: number) {
  const noteSec = 0.7;
  const track = createTrack(TUNE.length * noteSec + 1, sampleRate);
  TUNE.forEach((step, index) => {
    const midi = 55 + ((key.tonic + 5) % 12) + SCALES[key.mode][step];
    let phase = 0;
    track.add(index * noteSec, noteSec, (time) => {
      const swing = (vibratoCents / 100) * Math.sin(2 * Math.PI * 5.6 * time);
      phase += (2 * Math.PI * midiToHz(midi + swing)) / sampleRate;
      const wave = [1, 2, 3, 4, 5].reduce(
        (sum, partial) => sum + Math.sin(partial * phase) / partial,
        0,
      );
      return 0.15 * wave * Math.min(1, 20 * time, 20 * (noteSec - time));
    });
  });
  return track.samples;
}
