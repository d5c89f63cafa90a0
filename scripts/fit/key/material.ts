import type { Key } from '@key-and-tempo/contract';

import { SAMPLE_RATE } from '../../../backend/dsp/detector';
import { createListener, type Hearing } from '../../../backend/dsp/key/hearing';
import { createTempoDetector } from '../../../backend/dsp/tempo/tempoDetector';
import { synthesizeSpeech } from '../../../backend/tests/audio/unpitched';
import { type Clip, ROOM_FILTER } from '../../../bench/corpus';
import { decodeClip } from '../decodeClip';
import { inRandomRoom, inReverberantRoom, randomNoise, remixed, transposed } from '../alterations';
import { type Chance, createChance } from '../chance';
import { composeOneChord, composePiece } from './composer';

export interface KeyedHearing extends Hearing {
  key: Key;
}

export interface Piece extends KeyedHearing {
  isLoop: boolean;
}

/** All that the verdict is given, for a version of a clip that is scored. */
export interface Trial extends Hearing {
  isWholeBars: boolean;
}

/** A clip and its altered copies, which all stay in its fold. */
export interface HeardClip {
  clip: Clip;
  whole: Trial;
  room: Trial;
  reverberant: Trial;
  firstTenSeconds: Trial;
  middleTenSeconds: Trial;
  /** Transposed and remixed. Only clips with a key have them. */
  remixes: KeyedHearing[];
}

export interface Material {
  clips: HeardClip[];
  /** Synthesised, so they belong to no fold. */
  pieces: Piece[];
  singleChords: Hearing[];
  speechAndNoise: Hearing[];
}

const PIECES_PER_STYLE = 750;
const MINOR_SHARES = { loop: 0.7, riff: 0.8, song: 0.4, jazz: 0.3 };
const REMIX_SEMITONES = [-2, -1, 0, 0, 1, 2];
const REMIX_SECONDS = 35;
const ROOM_SHARES = { clip: 0.7, piece: 0.3 };
const EXCERPT_LENGTH = 10 * SAMPLE_RATE;

export function isDrums(clip: Clip): boolean {
  return /drums|percussion/.test(clip.genre);
}

function listen(samples: Float32Array): Hearing {
  const listener = createListener();
  listener.push(samples);
  return listener.finish();
}

function trialOf(samples: Float32Array): Trial {
  const tempo = createTempoDetector();
  tempo.push(samples);
  return { ...listen(samples), isWholeBars: tempo.finish().isWholeBars };
}

function hearClip(clip: Clip, drums: Float32Array[], chance: Chance): HeardClip {
  const samples = decodeClip(clip.path);
  const excerpt = (from: number): Trial => trialOf(samples.subarray(from, from + EXCERPT_LENGTH));
  const remix = ({ tonic, mode }: Key, semitones: number): KeyedHearing => {
    const start = samples.subarray(0, REMIX_SECONDS * SAMPLE_RATE);
    const key = { tonic: (tonic + semitones + 12) % 12, mode };
    return {
      ...listen(remixed(transposed(start, semitones), drums, ROOM_SHARES.clip, chance)),
      key,
    };
  };
  const { key } = clip;
  return {
    clip,
    whole: trialOf(samples),
    room: trialOf(decodeClip(clip.path, ROOM_FILTER)),
    reverberant: trialOf(inReverberantRoom(samples, chance)),
    firstTenSeconds: excerpt(0),
    middleTenSeconds: excerpt(Math.max(0, (samples.length - EXCERPT_LENGTH) >> 1)),
    remixes: key ? REMIX_SEMITONES.map((semitones) => remix(key, semitones)) : [],
  };
}

function hearPieces(drums: Float32Array[], chance: Chance): Piece[] {
  return (['loop', 'riff', 'song', 'jazz'] as const).flatMap((style) =>
    Array.from({ length: PIECES_PER_STYLE }, () => {
      const isLoop = style === 'loop' || style === 'riff';
      const mode = chance.happens(MINOR_SHARES[style]) ? 'minor' : 'major';
      const key: Key = { tonic: chance.below(12), mode };
      const samples = composePiece(style, key, isLoop ? chance.between(5, 24) : 22, chance);
      return { ...listen(remixed(samples, drums, ROOM_SHARES.piece, chance)), key, isLoop };
    }),
  );
}

export function gatherMaterial(corpus: Clip[]): Material {
  const chance = createChance(1);
  const drums = corpus.filter(isDrums).map((clip) => decodeClip(clip.path));
  const hearMany = (count: number, make: (seconds: number, seed: number) => Float32Array) =>
    Array.from({ length: count }, (_, index) => {
      const samples = make(chance.between(5, 30), index + 1);
      return listen(chance.happens(0.3) ? inRandomRoom(samples, chance) : samples);
    });
  return {
    clips: corpus.map((clip) => hearClip(clip, drums, chance)),
    pieces: hearPieces(drums, chance),
    singleChords: hearMany(200, (seconds) =>
      remixed(composeOneChord(seconds, chance), drums, 0, chance),
    ),
    speechAndNoise: [
      ...hearMany(200, (seconds, seed) => synthesizeSpeech(seconds, SAMPLE_RATE, seed)),
      ...hearMany(60, (seconds) => randomNoise(seconds, chance)),
    ],
  };
}
