import type { Key } from '@key-and-tempo/contract';

export interface SongOptions {
  /** Without a key the song is drums alone. */
  key?: Key;
  /** Four triads, one a bar, in semitones above the tonic. */
  chords?: readonly number[][];
  bpm: number;
  seconds: number;
  sampleRate?: number;
  drums?: boolean;
  /** Offset from A4 = 440 Hz. */
  cents?: number;
}

/** Uniform numbers in [0, 1), the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function midiToHz(midi: number): number {
  return 440 * 2 ** ((midi - 69) / 12);
}

/** A mono track to which sounds are added at times in seconds. */
export function createTrack(seconds: number, sampleRate: number) {
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  const random = seededRandom(1);

  function add(at: number, length: number, wave: (time: number) => number): void {
    const start = Math.round(at * sampleRate);
    const end = Math.min(samples.length, start + Math.round(length * sampleRate));
    for (let index = start; index < end; index++) {
      samples[index] += wave((index - start) / sampleRate);
    }
  }

  const noise = (): number => 2 * random() - 1;
  const sine = (hz: number, time: number): number => Math.sin(2 * Math.PI * hz * time);

  return {
    samples,
    add,
    note(at: number, length: number, midi: number, gain: number, decayPerSec = 2): void {
      const hz = midiToHz(midi);
      add(at, length, (time) => {
        const envelope =
          Math.min(1, time * 200, (length - time) * 50) * Math.exp(-decayPerSec * time);
        return gain * envelope * (sine(hz, time) + sine(2 * hz, time) / 2 + sine(3 * hz, time) / 4);
      });
    },
    kick: (at: number): void =>
      add(
        at,
        0.2,
        (time) => 0.35 * Math.exp(-22 * time) * sine(1, 48 * time + 3 * (1 - Math.exp(-35 * time))),
      ),
    snare: (at: number): void => add(at, 0.15, (time) => 0.2 * Math.exp(-30 * time) * noise()),
    hat: (at: number): void => add(at, 0.04, (time) => 0.06 * Math.exp(-110 * time) * noise()),
  };
}

// Semitones above the tonic, a chord a bar: I IV V I, and i iv V i.
// prettier-ignore
const PROGRESSIONS = {
  major: [[0, 4, 7], [5, 9, 12], [7, 11, 14], [0, 4, 7]],
  minor: [[0, 3, 7], [5, 8, 12], [7, 11, 14], [0, 3, 7]],
};

/** A plain song in 4/4 with a known key and tempo: chords, bass, melody and a backbeat. */
export function synthesizeSong(options: SongOptions): Float32Array {
  const { key, bpm, seconds, sampleRate = 44_100, drums = true, cents = 0 } = options;
  const track = createTrack(seconds, sampleRate);
  const beatSec = 60 / bpm;
  for (let beat = 0; beat * beatSec < seconds; beat++) {
    const at = beat * beatSec;
    if (drums) {
      (beat % 2 === 0 ? track.kick : track.snare)(at);
      track.hat(at);
      track.hat(at + beatSec / 2);
    }
    if (!key) continue;
    const chord = (options.chords ?? PROGRESSIONS[key.mode])[Math.floor(beat / 4) % 4];
    const tonic = 48 + key.tonic + cents / 100;
    for (const interval of chord) track.note(at, beatSec, tonic + interval, 0.06);
    track.note(at, beatSec, tonic - 12 + chord[0], 0.09);
    track.note(at, beatSec, tonic + 12 + chord[beat % 3], 0.05);
  }
  return track.samples;
}
