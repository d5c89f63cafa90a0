import { indexOfMax, meanOf, roundTo } from '../numbers';
import type { TrackedBeat } from './beats';

const MIN_BEATS = 3;
/** A beat this near to an end of the audio is only half heard, so its time is off. */
const EDGE_SEC = 0.1;
/** Spans of this many beats are timed: long enough to hide the jitter, and whole bars of 3 or 4. */
const SPAN_BEATS = 24;
/** No beat is placed more exactly than this. */
const TIMING_ERROR_SEC = 0.006;
const SURE_SHARE = 0.4;
const MAX_ROUNDING_BPM = 0.25;

/** Longer files are songs, whose length says nothing about their tempo. */
const LONGEST_LOOP_SEC = 29;
/** MP3 and AAC encoders pad a file by up to this much. */
const PADDING_SEC = { least: -0.02, most: 0.15 };

interface Tempo {
  /** With one decimal. */
  bpm: number;
  /** Whether the audio is short, and 2, 4, 8… bars long. */
  isLoop: boolean;
}

function isLoopAt(bpm: number, seconds: number): boolean {
  const beats = 2 ** Math.round(Math.log2((seconds * bpm) / 60));
  const padding = seconds - (60 * beats) / bpm;
  return seconds < LONGEST_LOOP_SEC && padding > PADDING_SEC.least && padding < PADDING_SEC.most;
}

/** The mean of the half that lies closest together, so that a slip or a slower part counts for nothing. */
function typicalOf(values: number[], leastSlack = 0): number {
  const sorted = values.toSorted((a, b) => a - b);
  const half = sorted.length >> 1;
  const start = indexOfMax(sorted.slice(half).map((value, index) => sorted[index] - value));
  const slack = Math.max(leastSlack, sorted[start + half] - sorted[start]);
  return meanOf(
    sorted.filter(
      (value) => value >= sorted[start] - slack && value <= sorted[start + half] + slack,
    ),
  );
}

/** The tempo of the beats themselves, so the two always agree. Null if there are too few. */
export function measureTempo(tracked: TrackedBeat[], seconds: number): Tempo | null {
  const beats = tracked.filter(({ sec }) => sec > EDGE_SEC && sec < seconds - EDGE_SEC);
  if (beats.length < MIN_BEATS) return null;
  // Only the surer spans are timed, since through a break the count merely runs on.
  function periodsOver(count: number): number[] {
    const spans = beats.slice(count).map(({ sec, strength }, index) => ({
      period: (sec - beats[index].sec) / count,
      strength: Math.min(strength, beats[index].strength),
    }));
    const least = SURE_SHARE * Math.max(...spans.map(({ strength }) => strength));
    return spans.flatMap(({ period, strength }) => (strength >= least ? period : []));
  }
  const span = Math.min(SPAN_BEATS, 2 * Math.round(beats.length / 3));
  const period = typicalOf(periodsOver(span), (3 * TIMING_ERROR_SEC) / span);
  const bpm = 60 / period;

  // Most music is made at a whole number, which is preferred as far as the beats leave doubt.
  const jitterSec = typicalOf(periodsOver(1).map((interval) => Math.abs(interval - period)));
  const doubt = (bpm * (TIMING_ERROR_SEC + jitterSec)) / (period * beats.length);
  const [whole, other] = [Math.floor(bpm), Math.ceil(bpm)].sort(
    (a, b) => Math.abs(a - bpm) - Math.abs(b - bpm),
  );
  const loopBpm = [whole, other].find(
    (near) => isLoopAt(near, seconds) && Math.abs(near - bpm) < 0.1 + 4 * doubt,
  );
  const rounded =
    Math.abs(whole - bpm) < Math.min(doubt, MAX_ROUNDING_BPM) ? whole : roundTo(bpm, 1);
  return { bpm: loopBpm ?? rounded, isLoop: isLoopAt(loopBpm ?? rounded, seconds) };
}
