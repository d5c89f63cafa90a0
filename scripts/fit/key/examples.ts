import type { Key } from '@key-and-tempo/contract';

import { type Chromagram, foldChromagram } from '../../../backend/dsp/key/chromagram';
import type { Form } from '../../../backend/dsp/key/loops';
import { NOTE_COUNT } from '../../../backend/dsp/key/notes';
import { buildContexts, INPUT_COUNT } from '../../../backend/dsp/key/weighting';
import type { Chance } from '../chance';
import type { HeardClip, KeyedHearing, Piece } from './material';

export interface Example {
  key: Key;
  form: Form;
  chromagram: Chromagram;
  contexts: Float32Array;
}

/** 30 s. */
export const CROP_STEPS = 40;
const RENDERED_WEIGHT = 0.5;
const REMIX_SHARE = 0.45;
/** The others stand for loops with a tail, or whose tempo is missed. */
const RECOGNISED_LOOP_SHARE = 0.8;
/** Each crop's inputs are offset at random by up to this, or the network learns songs by heart. */
const INPUT_JITTER = 0.17;
const MAX_NOTE_LOG_GAIN = 0.9;

/** Gives each note a gain of its own, as a room does. */
function coloured(notes: Float32Array, chance: Chance): Float32Array {
  const depth = chance.between(0, MAX_NOTE_LOG_GAIN);
  const result = notes.slice();
  for (let note = 0; note < NOTE_COUNT; note++) {
    const gain = Math.exp(chance.between(-depth, depth));
    for (let at = note; at < result.length; at += NOTE_COUNT) result[at] *= gain;
  }
  return result;
}

function cropExample({ notes, key }: KeyedHearing, form: Form, chance: Chance): Example {
  const start = NOTE_COUNT * chance.below(Math.max(0, notes.length / NOTE_COUNT - CROP_STEPS) + 1);
  const crop = notes.subarray(start, start + NOTE_COUNT * CROP_STEPS);
  const chromagram = foldChromagram(coloured(crop, chance));
  const contexts = buildContexts(chromagram);
  for (let input = 0; input < INPUT_COUNT; input++) {
    const offset = chance.between(-INPUT_JITTER, INPUT_JITTER);
    for (let at = input; at < contexts.length; at += INPUT_COUNT) contexts[at] += offset;
  }
  return { key, form, chromagram, contexts };
}

export function drawClip(clips: HeardClip[], chance: Chance): Example {
  for (;;) {
    const { clip, whole, remixes } = chance.pick(clips);
    if (!clip.key || (clip.kind === 'rendered' && !chance.happens(RENDERED_WEIGHT))) continue;
    const hearing = chance.happens(REMIX_SHARE)
      ? chance.pick(remixes)
      : { ...whole, key: clip.key };
    return cropExample(hearing, clip.kind === 'loop' ? 'loop' : 'song', chance);
  }
}

export function drawPiece(pieces: Piece[], chance: Chance): Example {
  const piece = chance.pick(pieces);
  const isLoop = piece.isLoop && chance.happens(RECOGNISED_LOOP_SHARE);
  return cropExample(piece, isLoop ? 'loop' : 'song', chance);
}
