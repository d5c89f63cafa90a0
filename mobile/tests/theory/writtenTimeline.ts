import type { Timeline } from '@key-and-tempo/contract';

const ROOTS = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const QUALITIES = { '': 'maj', m: 'min', 7: '7', maj7: 'maj7', m7: 'min7', dim: 'dim' };

function harmonyOf(symbol: string) {
  const [, letter, sign, suffix] = symbol.match(/^([A-G])([#b]?)(.*)$/) ?? [];
  if (!letter) return { root: null, quality: null };
  const root = (ROOTS[letter] + ['b', '', '#'].indexOf(sign) + 11) % 12;
  return { root, quality: QUALITIES[suffix] };
}

/**
 * A timeline from a chart with one word a beat, such as "G | C . . . | F . G7 .". "." holds the
 * chord and "N" is none. With `pickup`, the first bar is the end of a bar of four.
 */
export function writtenTimeline(
  text: string,
  { bpm = 120, pickup = false, keys = [] } = {},
): Timeline {
  const beatSec = 60 / bpm;
  const beats = [];
  const chords = [];
  text.split('|').forEach((bar, barIndex) => {
    const words = bar.trim().split(/\s+/);
    const skipped = pickup && barIndex === 0 ? 4 - words.length : 0;
    words.forEach((word, index) => {
      const sec = beats.length * beatSec;
      beats.push({ sec, inBar: skipped + index + 1 });
      if (word !== '.') chords.push({ startSec: sec, ...harmonyOf(word) });
      chords.at(-1).endSec = beats.length * beatSec;
    });
  });
  const waveform = Array.from({ length: 400 }, (_, at) => 0.3 + 0.6 * Math.abs(Math.sin(at / 7)));
  return { beats, chords, keys, waveform };
}
