import type { Findings, Timeline } from '@key-and-tempo/contract';

import type { Frames } from './frames';
import { measureChordChanges, nameChords, toTriads } from './harmony/chords';
import { hearHarmony } from './harmony/hearing';
import { decideKeys } from './harmony/keys';
import { rankNotes } from './harmony/notes';
import { cutIntoSlots } from './harmony/slots';
import type { Networks } from './networks';
import { meanOf, roundTo } from './numbers';
import { countBars } from './rhythm/bars';
import { trackBeats } from './rhythm/beats';
import { hearRhythm } from './rhythm/hearing';
import { measureTempo } from './rhythm/tempo';

export type Verdict = Findings & { timeline: Timeline };

const WAVEFORM_LEVELS = 400;
/** Past this tuning, in semitones, confidence fades: at 0.5 the key a semitone away fits as well. */
const DOUBTFUL_TUNING = 0.43;
/** A flat voice can pass for held notes. But it has no beat, and keeps to no tuning. */
const MIN_AGREEMENT_WITHOUT_BEAT = 0.3;

const NO_KEY = {
  keyTonic: null,
  keyMode: null,
  keyConfidence: null,
  runnerUpKey: null,
  tuningCents: null,
};

function drawWaveform(levels: Float32Array): number[] {
  const count = Math.min(WAVEFORM_LEVELS, levels.length);
  const edgeOf = (index: number): number => Math.floor((index * levels.length) / count);
  const means = Array.from({ length: count }, (_, index) =>
    meanOf(levels.subarray(edgeOf(index), edgeOf(index + 1))),
  );
  const loudest = Math.max(...means) || 1;
  return means.map((mean) => roundTo(mean / loudest, 2));
}

function confidenceOf(gap: number, tuningSemitones: number): number {
  const tunedness = Math.min(1, (0.5 - Math.abs(tuningSemitones)) / (0.5 - DOUBTFUL_TUNING)) ** 2;
  return roundTo(tunedness * gap, 3);
}

/** The beats give the tempo, the chords help to find the bars, and chords and keys change on both. */
export async function judge(frames: Frames, networks: Networks): Promise<Verdict> {
  const { seconds, levels, pitches, tuning } = frames;
  const { pulses, roughBpm } = await hearRhythm(frames, networks.rhythm);
  const candidates = roughBpm ? trackBeats(pulses, levels, roughBpm) : [];
  const tempo = measureTempo(candidates, seconds);
  const tracked = tempo ? candidates : [];
  const bpm = tempo?.bpm ?? null;
  const waveform = drawWaveform(levels);

  const mayBeMusic = tempo !== null || tuning.agreement > MIN_AGREEMENT_WITHOUT_BEAT;
  const harmony =
    mayBeMusic && (await hearHarmony(frames, tempo?.isLoop ?? false, networks.harmony));
  if (!harmony) {
    const beats = countBars(
      tracked,
      tracked.map(() => 0),
    );
    return {
      ...NO_KEY,
      dominantNotes: [],
      bpm,
      timeline: { beats, chords: [], keys: [], waveform },
    };
  }

  const triads = toTriads(harmony.chords);
  const beats = countBars(
    tracked,
    measureChordChanges(
      triads,
      tracked.map(({ sec }) => sec),
    ),
  );
  const slots = cutIntoSlots(beats, seconds);
  const { main, spans } = decideKeys(harmony, slots);
  return {
    keyTonic: main.key.tonic,
    keyMode: main.key.mode,
    keyConfidence: confidenceOf(main.gap, tuning.semitones),
    runnerUpKey: { ...main.runnerUp },
    tuningCents: roundTo(100 * tuning.semitones, 0),
    dominantNotes: rankNotes(pitches, harmony.keyWeights),
    bpm,
    timeline: { beats, chords: nameChords(harmony.chords, triads, slots), keys: spans, waveform },
  };
}
