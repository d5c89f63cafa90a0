import { ONSET_CHANNELS } from './channels';
import { FRAMES_PER_SEC } from './frames';
import { loopFeatures, loopTempi } from './loopLength';
import { type Periodicity, WINDOW_FRAMES } from './periodicity';
import type { Rhythm } from './rhythm';
import { interpolate } from './series';

export interface Candidate {
  bpm: number;
  /** The channels' features, then `SUMMARY_FEATURES` more that end with the `tempoFeatures`. */
  features: Float32Array;
}

export const SUMMARY_FEATURES = 18;

const SLOWEST_BPM = 48;
const FASTEST_BPM = 250;
const GRID_RATIO = 1.002;
const STRONGEST_PEAKS = 12;
/** Tempi closer than this are the same candidate. */
const MIN_SPACING = 0.03;
/** Lags in beats, and how much each counts when candidates are gathered. */
const COMB_BEATS = [0.5, 1, 2, 3, 4, 6, 8];
const COMB_WEIGHTS = [0.5, 1, 1, 0.5, 1, 0.25, 0.5];
const PULSE_SHARE = 0.4;

/** Where each channel is read: its correlation at lags in beats, its power at cycles a beat. */
const LAG_BEATS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 3 / 2, 2, 3, 4, 6, 8];
const CYCLES_PER_BEAT = [1 / 4, 1 / 2, 1, 2, 3, 4, 8];
/** In octaves from 120 BPM. */
const TEMPO_KNOTS = [-1.2, -0.925, -0.65, -0.375, -0.1, 0.175, 0.45, 0.725, 1];
const KNOT_SPACING = 0.275;

const framesPerBeat = (bpm: number): number => (60 * FRAMES_PER_SEC) / bpm;

function onsetCorrelation(channels: Periodicity[]): Float32Array {
  const mixed = new Float32Array(WINDOW_FRAMES);
  channels.slice(0, ONSET_CHANNELS).forEach(({ correlation }, channel) => {
    const share = channel === 0 ? PULSE_SHARE : (1 - PULSE_SHARE) / (ONSET_CHANNELS - 1);
    for (let lag = 0; lag < WINDOW_FRAMES; lag++) mixed[lag] += share * correlation[lag];
  });
  return mixed;
}

function salience(correlation: Float32Array, bpm: number): number {
  let sum = 0;
  for (let tooth = 0; tooth < COMB_BEATS.length; tooth++) {
    sum += COMB_WEIGHTS[tooth] * interpolate(correlation, COMB_BEATS[tooth] * framesPerBeat(bpm));
  }
  return sum;
}

/** The tempi at which the salience peaks, strongest first. */
function salientTempi(correlation: Float32Array): number[] {
  const grid: { bpm: number; strength: number }[] = [];
  for (let bpm = SLOWEST_BPM; bpm <= FASTEST_BPM; bpm *= GRID_RATIO) {
    grid.push({ bpm, strength: salience(correlation, bpm) });
  }
  return grid
    .filter(
      ({ strength }, index) =>
        strength > grid[index - 1]?.strength && strength >= grid[index + 1]?.strength,
    )
    .sort((a, b) => b.strength - a.strength)
    .map(({ bpm }) => bpm);
}

function distinct(tempi: number[]): number[] {
  const kept: number[] = [];
  for (const bpm of tempi) {
    const isNew = kept.every((other) => Math.abs(bpm / other - 1) > MIN_SPACING);
    if (isNew && bpm >= SLOWEST_BPM && bpm <= FASTEST_BPM) kept.push(bpm);
  }
  return kept;
}

function amplitudeNear(cumulativePower: Float32Array, bin: number): number {
  const reach = 1 + 0.015 * bin;
  const share =
    interpolate(cumulativePower, bin + reach) - interpolate(cumulativePower, bin - reach - 1);
  return Math.sqrt(Math.max(0, share));
}

/** The tempo itself, as a slope and as overlapping ramps. */
export function tempoFeatures(bpm: number): number[] {
  const octaves = Math.log2(bpm / 120);
  return [
    octaves,
    ...TEMPO_KNOTS.map((knot) => Math.max(0, 1 - Math.abs(octaves - knot) / KNOT_SPACING)),
  ];
}

/** The tempi worth considering, each described for the scorer. */
export function findCandidates({ channels, seconds }: Rhythm): Candidate[] {
  const mixed = onsetCorrelation(channels);
  const peaks = distinct(salientTempi(mixed)).slice(0, STRONGEST_PEAKS);
  const octaves = peaks.slice(0, 2).flatMap((bpm) => [2 * bpm, bpm / 2]);
  const bestSalience = salience(mixed, peaks[0] ?? SLOWEST_BPM);
  const texture = channels.flatMap(({ mean, deviation, skew }) => [
    Math.log(Math.abs(mean) + 1e-3),
    Math.log(deviation + 1e-3),
    Math.asinh(skew),
  ]);

  return distinct([...peaks, ...octaves, ...loopTempi(seconds)]).map((bpm) => {
    const period = framesPerBeat(bpm);
    const features = [...texture];
    for (const { correlation, cumulativePower } of channels) {
      for (const beats of LAG_BEATS) features.push(interpolate(correlation, beats * period));
      for (const cycles of CYCLES_PER_BEAT) {
        features.push(amplitudeNear(cumulativePower, (2 * WINDOW_FRAMES * cycles) / period));
      }
    }
    const strength = salience(mixed, bpm);
    // Chance alone gives short audio higher correlations, and hides its longest lags.
    const evidence = [Math.log(Math.min(30, seconds + 1)), Math.min(1, (seconds * bpm) / 60 / 12)];
    features.push(
      strength,
      strength - bestSalience,
      ...evidence,
      ...loopFeatures(seconds, bpm),
      ...tempoFeatures(bpm),
    );
    return { bpm, features: new Float32Array(features) };
  });
}
