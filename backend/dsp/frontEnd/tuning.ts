import type { Rows } from './grid';
import { FINE_BINS, FINE_PER_SEMITONE, FINE_START_NOTE } from './partials';

/** Below A2, kick drums abound and a bin is too wide to tell cents. */
const LOWEST_CLEAR_NOTE = 45;
/** Fine bins with less than this share of a frame's strongest belong to no cluster. */
const CLUSTER_FLOOR = 0.02;
/** In fine bins: the space between a vibrato's sidebands, and the width of a wide vibrato. */
const CLUSTER = { gap: 5, width: 14 };
const MIN_CLUSTER_AGREEMENT = 0.5;

export interface Tuning {
  /** From A4 = 440 Hz, -0.5 to 0.5. */
  semitones: number;
  /** 1 if all notes lie on that grid of semitones, and near 0 if they lie anywhere. */
  agreement: number;
}

/** The circular mean of notes' offsets from equal temperament. */
interface TuningVotes {
  add(note: number, weight: number): void;
  result(): Tuning;
}

export function createTuningVotes(): TuningVotes {
  const weightByCent = new Float64Array(100);
  return {
    add(note, weight) {
      if (note >= LOWEST_CLEAR_NOTE) weightByCent[((100 * note + 0.5) | 0) % 100] += weight;
    },
    result() {
      let [x, y, total] = [0, 0, Number.MIN_VALUE];
      weightByCent.forEach((weight, cents) => {
        x += weight * Math.cos((2 * Math.PI * cents) / 100);
        y += weight * Math.sin((2 * Math.PI * cents) / 100);
        total += weight;
      });
      return { semitones: Math.atan2(y, x) / (2 * Math.PI), agreement: Math.hypot(x, y) / total };
    },
  };
}

/** Votes with the center of each group of neighboring peaks. */
function voteByClusters(powers: Float32Array, votes: TuningVotes): void {
  let strongest = 0;
  for (let fine = 0; fine < FINE_BINS; fine++) strongest = Math.max(strongest, powers[fine]);
  const floor = CLUSTER_FLOOR * strongest;
  for (let first = 0; first < FINE_BINS; first++) {
    if (powers[first] <= floor) continue;
    let [last, power, moment] = [first, 0, 0];
    for (let fine = first; fine < FINE_BINS && fine <= last + CLUSTER.gap; fine++) {
      if (powers[fine] > floor) last = fine;
      power += powers[fine];
      moment += powers[fine] * fine;
    }
    if (last - first <= CLUSTER.width) {
      votes.add(FINE_START_NOTE + moment / power / FINE_PER_SEMITONE, Math.sqrt(power));
    }
    first = last;
  }
}

/**
 * Single peaks tell the tuning most exactly. But a wide vibrato dwells at its two extremes, which
 * puts the peaks between the notes, so where the centers of the peaks' clusters agree on another
 * tuning, they are believed.
 */
export function estimateTuning(peakVotes: TuningVotes, frames: Rows): Tuning {
  const clusterVotes = createTuningVotes();
  for (let frame = 0; frame < frames.count(); frame++) {
    voteByClusters(frames.at(frame), clusterVotes);
  }
  const [byPeaks, byClusters] = [peakVotes.result(), clusterVotes.result()];
  const differ = Math.cos(2 * Math.PI * (byPeaks.semitones - byClusters.semitones)) < 0.5;
  const isVibrato =
    differ && byClusters.agreement > Math.max(MIN_CLUSTER_AGREEMENT, byPeaks.agreement);
  const { semitones } = isVibrato ? byClusters : byPeaks;
  return { semitones, agreement: Math.max(byPeaks.agreement, byClusters.agreement) };
}
