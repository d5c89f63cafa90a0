import { SAMPLE_RATE } from '../../../backend/dsp/detector';
import { type Candidate, findCandidates } from '../../../backend/dsp/tempo/candidates';
import { createRhythmMeter, type Rhythm } from '../../../backend/dsp/tempo/rhythm';
import { type Clip, ROOM_FILTER } from '../../../bench/corpus';
import { decodeClip } from '../decodeClip';
import { mixed, randomNoise, shelved, transposed } from '../alterations';
import { type Chance, createChance } from '../chance';
import { synthesizePiece } from './synthetic/arrange';
import { synthesizeBeatless } from './synthetic/beatless';

export const FOLDS = [1, 2, 3, 4, 5];
const ALTERED_COPIES = 10;
const PIECES = 4000;
const BEATLESS_SOUNDS = 1200;
const EXCERPT_SEC = 10;

export interface Example {
  version: 'clip' | 'room' | 'excerpt' | 'altered' | 'synthetic' | 'beatless';
  kind: string;
  /** Every copy of a clip stays in the clip's fold. */
  fold: number;
  bpm: number | null;
  bpmIsExact?: boolean;
  candidates: Candidate[];
  /** What refining needs, kept only where it is reported. */
  rhythm?: Pick<Rhythm, 'longCorrelation' | 'seconds'>;
}

function measure(samples: Float32Array): Pick<Example, 'candidates' | 'rhythm'> {
  const meter = createRhythmMeter();
  meter.push(samples);
  const rhythm = meter.finish();
  if (!rhythm) return { candidates: [] };
  const { longCorrelation, seconds } = rhythm;
  return { candidates: findCandidates(rhythm), rhythm: { longCorrelation, seconds } };
}

/** `position` runs from 0 at the start to 1 at the end. */
function excerpt(samples: Float32Array, seconds: number, position: number): Float32Array {
  const length = Math.min(samples.length, Math.round(seconds * SAMPLE_RATE));
  const start = Math.round(position * (samples.length - length));
  return samples.subarray(start, start + length);
}

/** Another tone, and sometimes noise. */
function recoloured(samples: Float32Array, chance: Chance): Float32Array {
  const bass = shelved(samples, chance.between(100, 400), 2 ** chance.between(-2.5, 1.5));
  const toned = shelved(bass, chance.between(800, 2300), 2 ** chance.between(-1.2, 1.8));
  if (chance.happens(0.75)) return toned;
  return mixed(
    toned,
    randomNoise(toned.length / SAMPLE_RATE, chance),
    10 ** chance.between(-2, -0.5),
  );
}

type TempoClip = Clip & { bpm: number };

/** Loops mostly keep their length. Songs are cut short, long, or to whole bars like a loop. */
function alteredSeconds(
  { kind, bpm }: TempoClip,
  seconds: number,
  copy: number,
  chance: Chance,
): number {
  if (kind === 'loop' && copy % 3 !== 1) return seconds;
  const loopLengths = [16, 32]
    .map((beats) => (60 * beats) / bpm)
    .filter((length) => length >= 5 && length < seconds);
  if (copy % 5 === 0 && loopLengths.length > 0) return chance.pick(loopLengths);
  return Math.min(
    copy % 2 ? chance.between(15, 45) : chance.between(6, 16),
    seconds * chance.between(0.7, 1),
  );
}

export function clipExamples(clip: TempoClip, seed: number): Example[] {
  const { kind, fold, bpm, bpmIsExact } = clip;
  const chance = createChance(seed);
  const samples = decodeClip(clip.path);
  const room = decodeClip(clip.path, ROOM_FILTER);
  const label = { kind, fold, bpm, bpmIsExact };

  const altered = Array.from({ length: ALTERED_COPIES }, (_, copy): Example => {
    const source = copy % 3 === 2 ? room : samples;
    const part = excerpt(
      source,
      alteredSeconds(clip, source.length / SAMPLE_RATE, copy, chance),
      chance.between(0, 1),
    );
    const semitones = chance.between(-1.8, 1.8);
    const { candidates } = measure(recoloured(transposed(part, semitones), chance));
    return { version: 'altered', kind, fold, bpm: bpm * 2 ** (semitones / 12), candidates };
  });
  const examples: Example[] = [
    { version: 'clip', ...label, ...measure(samples) },
    { version: 'room', ...label, ...measure(room) },
    ...altered,
  ];
  if (kind === 'loop') return examples;
  return [
    ...examples,
    { version: 'excerpt', ...label, ...measure(excerpt(samples, EXCERPT_SEC, 0.5)) },
  ];
}

export function syntheticExamples(): Example[] {
  const foldOf = (index: number): number => FOLDS[index % FOLDS.length];
  const pieces = Array.from({ length: PIECES }, (_, index): Example => {
    const { samples, bpm, kind } = synthesizePiece(createChance(10_000 + index));
    return { version: 'synthetic', kind, fold: foldOf(index), bpm, ...measure(samples) };
  });
  const beatless = Array.from({ length: BEATLESS_SOUNDS }, (_, index): Example => {
    const { candidates } = measure(synthesizeBeatless(createChance(100_000 + index)));
    return { version: 'beatless', kind: 'beatless', fold: foldOf(index), bpm: null, candidates };
  });
  return [...pieces, ...beatless];
}
