import type { Chromagram } from './chromagram';

/** A loop is a few bars that repeat. Everything else is a song, or part of one. */
export const FORMS = ['song', 'loop'] as const;
export type Form = (typeof FORMS)[number];

/** In steps: up to 20 s a clip may well be a loop, and from 29 s it is not taken for one. */
const LOOP_LENGTH = { likely: 27, unlikely: 39 };
const FADE_STEPS = 1.5;
/** By the step, so that a loop played twice has the key that it has played once. */
const LOOP_WEIGHT = 0.33;
/** A short song gets some weight too, since a loop with a tail passes for one. */
const SONG_WEIGHT = 1.4;

export function formOf({ full }: Chromagram, isWholeBars: boolean): Form {
  return isWholeBars && full.length / 12 < LOOP_LENGTH.unlikely ? 'loop' : 'song';
}

/**
 * Extra weight on the strongest notes of a short clip's first second. A loop's few chords often fit
 * a key and its relative equally well, but it tends to start at home.
 */
export function openingChroma({ full, bass }: Chromagram, form: Form): Float64Array {
  const { likely, unlikely } = LOOP_LENGTH;
  const steps = full.length / 12;
  const shortness = Math.min(1, (unlikely - steps) / (unlikely - likely));
  const weight = form === 'loop' ? LOOP_WEIGHT * steps : SONG_WEIGHT * shortness;
  const chroma = new Float64Array(12);
  for (let at = 0; weight > 0 && at < full.length; at++) {
    const fade = Math.exp(-Math.floor(at / 12) / FADE_STEPS);
    chroma[at % 12] += weight * fade * (full[at] ** 2 + bass[at] ** 2);
  }
  return chroma;
}
