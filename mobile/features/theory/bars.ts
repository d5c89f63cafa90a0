import type { Beat, Timeline } from '@key-and-tempo/contract';

/** A bar, or a stretch of time that has no steady beat. */
export interface Bar {
  /** From 1. A pickup is 0, and free time has none. */
  number: number | null;
  startSec: number;
  endSec: number;
  /** When each beat falls. Empty in free time. */
  beats: number[];
}

/** A wait of this many beats is a pause, not a slow beat. */
const PAUSE_BEATS = 2.5;
/** Free time shorter than this is left to the bar before it. */
const SHORTEST_FREE_SEC = 1;
/** A downbeat this near the end of the audio starts no bar. */
const SHORTEST_BAR_SEC = 0.25;
/** How far from a true half or double a tapped tempo may be, in octaves. */
const TEMPO_TOLERANCE = 0.15;

/**
 * The song from start to end, as bars where it has a beat and one stretch a chord where it has
 * none. `tempoRatio` is the user's tempo over the detected one.
 */
export function songBars({ beats, chords }: Timeline, tempoRatio: number): Bar[] {
  const changes = chords.map(({ startSec }) => startSec);
  const songEnd = chords.at(-1)?.endSec ?? 0;
  const doublings = Math.round(Math.log2(tempoRatio));
  const isRebarred = Math.abs(Math.log2(tempoRatio) - doublings) < TEMPO_TOLERANCE;

  const bars: Bar[] = [];
  let number = 0;
  function fillUpTo(endSec: number): void {
    const last = bars.at(-1);
    const startSec = last?.endSec ?? 0;
    if (endSec - startSec < SHORTEST_FREE_SEC) {
      if (last) last.endSec = endSec;
      return;
    }
    // A chord that spills a little over the edge of the gap is not one of its own.
    const margin = beats.length > 0 ? SHORTEST_FREE_SEC / 2 : 0;
    const inside = changes.filter((sec) => sec > startSec + margin && sec < endSec - margin);
    [startSec, ...inside].forEach((sec, index) =>
      bars.push({ number: null, startSec: sec, endSec: inside[index] ?? endSec, beats: [] }),
    );
  }

  for (const run of steadyRuns(beats)) {
    const [pickup, ...whole] = groupIntoBars(run);
    let counted = whole;
    for (let step = 0; isRebarred && step < Math.abs(doublings); step++) {
      counted = doublings > 0 ? counted.flatMap(splitBar) : joinBars(counted, changes);
    }
    fillUpTo(run[0].sec);
    const isOpening = number === 0;
    if (pickup.beats.length > 0) bars.push({ ...pickup, number: isOpening ? 0 : ++number });
    for (const bar of counted) bars.push({ ...bar, number: ++number });
  }
  while ((bars.at(-1)?.startSec ?? -Infinity) > songEnd - SHORTEST_BAR_SEC) bars.pop();
  fillUpTo(songEnd);
  return bars;
}

function steadyRuns(beats: Beat[]): Beat[][] {
  const gaps = beats.slice(1).map(({ sec }, index) => sec - beats[index].sec);
  const usual = [...gaps].sort((one, other) => one - other)[gaps.length >> 1];
  const runs: Beat[][] = [];
  beats.forEach((beat, index) => {
    if (index === 0 || gaps[index - 1] > PAUSE_BEATS * usual) runs.push([]);
    runs[runs.length - 1].push(beat);
  });
  return runs.filter((run) => run.length > 1);
}

/** The first bar holds the beats before the first downbeat, and may be empty. */
function groupIntoBars(run: Beat[]): Bar[] {
  const [before, last] = run.slice(-2);
  const bars: Bar[] = [{ number: null, startSec: run[0].sec, endSec: run[0].sec, beats: [] }];
  run.forEach(({ sec, inBar }, index) => {
    if (inBar === 1) bars.push({ number: null, startSec: sec, endSec: sec, beats: [] });
    const bar = bars[bars.length - 1];
    bar.beats.push(sec);
    bar.endSec = run[index + 1]?.sec ?? 2 * last.sec - before.sec;
  });
  return bars;
}

/** At twice the tempo, a bar is two with as many beats each. */
function splitBar(bar: Bar): Bar[] {
  const count = bar.beats.length;
  const beats = bar.beats.flatMap((sec, index) => [
    sec,
    (sec + (bar.beats[index + 1] ?? bar.endSec)) / 2,
  ]);
  return [
    { ...bar, endSec: beats[count], beats: beats.slice(0, count) },
    { ...bar, startSec: beats[count], beats: beats.slice(count) },
  ];
}

/** At half the tempo, two bars are one. They pair so that most chords change on a barline. */
function joinBars(bars: Bar[], changes: number[]): Bar[] {
  const votes = [0, 0];
  bars.forEach(({ startSec, endSec, beats }, index) => {
    const halfBeat = (endSec - startSec) / beats.length / 2;
    const nearest = changes[lastAtOrBefore(changes, startSec + halfBeat)];
    if (nearest > startSec - halfBeat) votes[index % 2] += 1;
  });
  const joined: Bar[] = [];
  for (let second = votes[1] > votes[0] ? 0 : 1; second <= bars.length; second += 2) {
    const pair = bars.slice(Math.max(second - 1, 0), second + 1);
    const beats = pair.flatMap((bar) => bar.beats).filter((_, index) => index % 2 === 0);
    joined.push({ ...pair[0], endSec: pair[pair.length - 1].endSec, beats });
  }
  return joined;
}

/** The index of the last of these rising values that has been reached, or −1. */
export function lastAtOrBefore(values: number[], reached: number): number {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] <= reached) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
