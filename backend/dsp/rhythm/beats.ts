import { STEPS_PER_SEC } from '../frontEnd/grid';
import { indexOfMax, sigmoid } from '../numbers';

export interface TrackedBeat {
  sec: number;
  /** The network's chance of a beat here, and that of a downbeat. */
  strength: number;
  downbeatStrength: number;
}

/** Intervals may be this many times longer or shorter than the tempo's, at a rising cost. */
const PACE_RANGE = 1.35;
const PACE_COST = 40;
/** How much one interval usually differs from the last, as a share, and the most that a change costs. */
const SWAY = 0.015;
const JUMP_COST = 5;
/** Where the network pulses at twice the tempo, its downbeats tell which pulses are the beats. */
const DOWNBEAT_SHARE = 0.7;
const LEAST_CHANCE = 0.04;
const FAINT_CHANCE = 0.1;
/** The chance of a beat at which placing one neither gains nor loses. */
const NEUTRAL_CHANCE = 0.25;
const PULSE_REACH = 3;
/** 40 dB under the loud parts. */
const SILENT_LEVEL = 0.01;
/** The count goes on through a shorter silence. */
const LONGEST_BREAK_SEC = 4;

/** Viterbi over each step and the interval that led to it, so that the tempo may drift smoothly. */
function bestSteps(gains: Float32Array, period: number): number[] {
  const shortest = Math.round(period / PACE_RANGE);
  const count = Math.round(period * PACE_RANGE) - shortest + 1;
  // Rounding to steps alone makes intervals differ.
  const sway = 0.7 + SWAY * period;
  const reach = Math.ceil(sway * Math.sqrt(2 * JUMP_COST));
  const changeCosts = Float32Array.from(
    { length: reach },
    (_, change) => 0.5 * (change / sway) ** 2,
  );
  const intervalCosts = Float32Array.from(
    { length: count },
    (_, index) => PACE_COST * Math.log((shortest + index) / period) ** 2,
  );
  const scores = new Float32Array(gains.length * count);
  const earlier = new Uint8Array(scores.length);
  const bestAt = new Uint8Array(gains.length);

  for (let step = 0; step < gains.length; step++) {
    for (let index = 0, row = step * count; index < count; index++) {
      const last = step - shortest - index;
      let best = 0;
      if (last >= 0) {
        // Any jump is open at a fixed cost, as after an edit or a held note.
        let from = bestAt[last];
        best = scores[last * count + from] - JUMP_COST;
        for (
          let other = Math.max(0, index - reach + 1);
          other < Math.min(count, index + reach);
          other++
        ) {
          const score = scores[last * count + other] - changeCosts[Math.abs(other - index)];
          if (score > best) {
            best = score;
            from = other;
          }
        }
        earlier[row + index] = from;
      }
      scores[row + index] = best + gains[step] - intervalCosts[index];
      if (scores[row + index] > scores[row + bestAt[step]]) bestAt[step] = index;
    }
  }

  const tailStart = count * Math.max(0, gains.length - Math.ceil(period));
  const end = tailStart + indexOfMax(scores.subarray(tailStart));
  const steps: number[] = [];
  for (let step = Math.floor(end / count), index = end % count; step >= 0;) {
    steps.push(step);
    [step, index] = [step - shortest - index, earlier[step * count + index]];
  }
  return steps.reverse();
}

/** The center of the beat's pulse, which places it between steps. */
function exactStep(pulses: Float32Array, step: number): number {
  const reach = Math.min(PULSE_REACH, step, pulses.length / 2 - 1 - step);
  let [moment, total] = [0, Number.MIN_VALUE];
  for (let offset = -reach; offset <= reach; offset++) {
    const weight = sigmoid(pulses[2 * (step + offset)]) ** 2;
    moment += weight * offset;
    total += weight;
  }
  return step + moment / total;
}

/** Leaves out the count before the music, after it and through its long pauses. */
function whileMusicPlays(beats: TrackedBeat[], levels: Float32Array): TrackedBeat[] {
  const sounds = ({ sec }: TrackedBeat): boolean => {
    const step = Math.round(sec * STEPS_PER_SEC);
    return levels.subarray(step, step + 4).some((level) => level > SILENT_LEVEL);
  };
  const heard = beats.flatMap((beat, index) => (sounds(beat) ? index : []));
  const first = heard.findIndex((index) => beats[index].strength > FAINT_CHANCE);
  const last = heard.findLastIndex((index) => beats[index].strength > FAINT_CHANCE);
  return heard.slice(first, last + 1).flatMap((index, place, kept) => {
    const next = kept[place + 1] ?? index + 1;
    const isPause = beats[next - 1].sec - beats[index].sec > LONGEST_BREAK_SEC;
    return beats.slice(index, isPause ? index + 1 : next);
  });
}

/** The beats near `roughBpm` that fit the network's pulses best. */
export function trackBeats(
  pulses: Float32Array,
  levels: Float32Array,
  roughBpm: number,
): TrackedBeat[] {
  const gains = new Float32Array(levels.length);
  for (let step = 0; step < gains.length; step++) {
    const chance = sigmoid(pulses[2 * step]) + DOWNBEAT_SHARE * sigmoid(pulses[2 * step + 1]);
    gains[step] = levels[step] > 0 ? Math.log((chance + LEAST_CHANCE) / NEUTRAL_CHANCE) : 0;
  }
  const beats = bestSteps(gains, (60 * STEPS_PER_SEC) / roughBpm).map((step) => ({
    sec: exactStep(pulses, step) / STEPS_PER_SEC,
    strength: sigmoid(pulses[2 * step]),
    downbeatStrength: sigmoid(pulses[2 * step + 1]),
  }));
  return whileMusicPlays(beats, levels);
}
