import type { Frames } from '../frames';
import { FRAMES_PER_SEC, PITCH_BINS, STEPS_PER_FRAME } from '../frontEnd/grid';
import type { Network } from '../networks';
import { meanOf, sigmoid, softmax, sumOf } from '../numbers';
import { type Windowing, windowsOver } from '../windows';
import { CHORD_CLASSES, KEYS, NO_CHORD } from './classes';

export const HARMONY_WINDOWS: Windowing = { size: 168, multiple: 2, margin: 12 };

/** 35 dB under the loud parts: the hiss of a pause. */
const SILENT_LEVEL = 0.018;
/** From 10 dB under the loud parts down, a passage says less and less about the key. */
const FAINT_LEVEL = 0.3;
/** Whether a frame is music is judged with this many on either side, about 3 s. */
const PITCHED_REACH = 16;
/** In log odds: a doubtful key harms less than none for real music. */
const PITCHED_BIAS = 0.7;
const MIN_PITCHED_SHARE = 0.15;
const MIN_PITCHED_SEC = 1.5;
/** Both opinions on the key are too sure of themselves on new music. A loop has only the first. */
const TRUST = { inFrames: 0.19, inChordShares: 0.38, inLoopFrames: 0.45 };

/** A row for each frame. */
export interface HarmonyHearing {
  /** The chance of each chord class. */
  chords: Float32Array;
  /** The logit of each key. */
  keys: Float32Array;
  /** The same, weighed against the chords' shares of the whole window. It blurs a change of key. */
  keyVotes: Float32Array;
  /** How much the frame says about the key. It is 0 where no pitched music sounds. */
  keyWeights: Float32Array;
}

function frameLevels({ levels, pitches }: Frames): Float32Array {
  return Float32Array.from({ length: pitches.length / PITCH_BINS }, (_, frame) => {
    const center = frame * STEPS_PER_FRAME;
    return Math.min(
      1,
      meanOf(levels.subarray(Math.max(0, center - STEPS_PER_FRAME), center + STEPS_PER_FRAME)),
    );
  });
}

/** For each frame, the chance that it is part of pitched music. */
function pitchedChances(logits: Float32Array, levels: Float32Array): Float32Array {
  const weighted = logits.map((logit, frame) => logit * levels[frame]);
  return levels.map((level, frame) => {
    const [from, to] = [Math.max(0, frame - PITCHED_REACH), frame + PITCHED_REACH + 1];
    if (level < SILENT_LEVEL) return 0;
    return sigmoid(
      PITCHED_BIAS + sumOf(weighted.subarray(from, to)) / sumOf(levels.subarray(from, to)),
    );
  });
}

/** Null for silence, noise, speech and drums. */
export async function hearHarmony(
  frames: Frames,
  isLoop: boolean,
  network: Network,
): Promise<HarmonyHearing | null> {
  const levels = frameLevels(frames);
  const outputs = [CHORD_CLASSES, KEYS.length, 1, 1, KEYS.length].map(
    (width) => new Float32Array(width * levels.length),
  );
  for (const window of windowsOver(frames.pitches, PITCH_BINS, HARMONY_WINDOWS)) {
    const answers = await network(window, Number(isLoop));
    answers.forEach((answer, index) => window.copy(answer, outputs[index]));
  }
  const [chords, keys, keyWeights, pitchedLogits, keysByChords] = outputs;

  const pitched = pitchedChances(pitchedLogits, levels);
  const pitchedCount = pitched.filter((chance) => chance > 0.5).length;
  const soundingCount = levels.filter((level) => level >= SILENT_LEVEL).length;
  if (pitchedCount < Math.max(MIN_PITCHED_SEC * FRAMES_PER_SEC, MIN_PITCHED_SHARE * soundingCount))
    return null;

  pitched.forEach((chance, frame) => {
    keyWeights[frame] *= chance * Math.min(1, levels[frame] / FAINT_LEVEL);
    const row = softmax(chords.subarray(frame * CHORD_CLASSES, (frame + 1) * CHORD_CLASSES));
    if (chance === 0) row.fill(0)[NO_CHORD] = 1;
  });
  const trust = isLoop ? TRUST.inLoopFrames : TRUST.inFrames;
  const keyVotes = keys.map((logit, at) => trust * logit + TRUST.inChordShares * keysByChords[at]);
  return { chords, keys, keyVotes, keyWeights };
}
