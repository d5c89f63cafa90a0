import { SAMPLE_RATE } from '../../backend/dsp/frames';
import type { Clip, LabeledBeat } from '../../bench/corpus';
import type { Chance } from './chance';
import type { Example, Labels } from './example';
import { type Rooms, throughAnyRoom } from './rooms';
import { decode, resample } from './sound';

/** Whether each altered copy of a clip goes through a room. */
const COPIES_IN_ROOMS = [false, true, true, true];

const isDrumLoop = ({ kind, genre }: Clip): boolean =>
  kind === 'loop' && /drum|percussion/.test(genre);

/** Loops and the guitar takes start on a bar line and keep to a click, so their tempo gives beats. */
function beatsByTempo({ kind, bpm }: Clip, seconds: number): LabeledBeat[] | undefined {
  const count = (seconds * (bpm ?? 0)) / 60;
  const isWholeBars = Math.abs(Math.log2(count) - Math.round(Math.log2(count))) < 0.02;
  if (!bpm || !(kind === 'guitar' || (kind === 'loop' && isWholeBars))) return undefined;
  return Array.from({ length: Math.round(count) }, (_, beat) => ({
    sec: (60 * beat) / bpm,
    inBar: (beat % 4) + 1,
  }));
}

function labelsOf(clip: Clip, seconds: number): Labels {
  const { key, kind, genre, bpm } = clip;
  const silent = [{ startSec: 0, endSec: seconds, root: null, quality: null }];
  return {
    // The labels call nearly all blues minor, where a guitarist who plays E7 says E major.
    keys: key
      ? [{ startSec: 0, tonic: key.tonic, mode: genre === 'blues' ? null : key.mode }]
      : undefined,
    chords: isDrumLoop(clip) ? silent : (clip.chords ?? clip.modelChords),
    hasLooseSevenths: clip.chords !== undefined,
    beats: clip.beats ?? beatsByTempo(clip, seconds),
    bpm: bpm ?? undefined,
    // Rap that has no key label may have no key.
    isPitched: isDrumLoop(clip) ? false : key || genre !== 'hiphop' ? true : undefined,
    isLoop: kind === 'loop',
  };
}

/** The labels of the same audio played `semitones` higher, and faster with it. */
function spedUp(labels: Labels, semitones: number): Labels {
  const speed = 2 ** (semitones / 12);
  const moved = (pitchClass: number): number => (pitchClass + semitones + 12) % 12;
  return {
    ...labels,
    keys: labels.keys?.map((key) => ({ ...key, tonic: moved(key.tonic) })),
    chords: labels.chords?.map(({ startSec, endSec, root, quality }) => ({
      startSec: startSec / speed,
      endSec: endSec / speed,
      root: root === null ? null : moved(root),
      quality,
    })),
    beats: labels.beats?.map((beat) => ({ ...beat, sec: beat.sec / speed })),
    bpm: labels.bpm && labels.bpm * speed,
  };
}

function sourceOf(clip: Clip): string {
  if (isDrumLoop(clip)) return 'real drums';
  return { guitar: 'real guitar', rendered: 'scores', loop: 'real loop' }[clip.kind] ?? 'real song';
}

/** The clip as it is, and copies at other speeds and through rooms, all in the clip's fold. */
export function* examplesOfClip(clip: Clip, rooms: Rooms, chance: Chance): Generator<Example> {
  const samples = decode(['-i', clip.path]);
  const labels = labelsOf(clip, samples.length / SAMPLE_RATE);
  const origin = { source: sourceOf(clip), fold: clip.fold };
  yield { ...origin, samples, labels };
  for (const isInRoom of COPIES_IN_ROOMS) {
    const semitones = chance.pick([-2, -1, 1, 2]);
    const sped = resample(samples, 2 ** (semitones / 12));
    yield {
      ...origin,
      source: origin.source + (isInRoom ? ' in a room' : ''),
      samples: isInRoom ? throughAnyRoom(sped, rooms, chance) : sped,
      labels: spedUp(labels, semitones),
    };
  }
}
