import type { Chromagram } from './chromagram';

/** In steps: up to 20 s a clip may well be a loop, and from 30 s it is a song or part of one. */
const LOOP_LENGTH = { likely: 27, unlikely: 40 };
const FADE_STEPS = 1.5;
const WEIGHT = 0.7;

/**
 * Extra weight on the strongest notes of a short clip's first second. A loop's few chords often fit
 * a key and its relative equally well, but it tends to start at home.
 */
export function openingChroma({ full, bass }: Chromagram): Float64Array {
  const { likely, unlikely } = LOOP_LENGTH;
  const share = Math.min(1, (unlikely - full.length / 12) / (unlikely - likely));
  const chroma = new Float64Array(12);
  for (let at = 0; share > 0 && at < full.length; at++) {
    const fade = Math.exp(-Math.floor(at / 12) / FADE_STEPS);
    chroma[at % 12] += WEIGHT * share * fade * (full[at] ** 2 + bass[at] ** 2);
  }
  return chroma;
}
