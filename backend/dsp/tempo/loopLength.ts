/** Longer files are songs, whose length says nothing about their tempo. */
const LONGEST_LOOP_SEC = 50;
/** MP3 and AAC encoders pad a file by up to this much. */
const MAX_PADDING_SEC = 0.13;
const TYPICAL_PADDING_SEC = 0.03;
const LOOP_BEATS = [8, 16, 32, 64, 128];

/** The tempi at which a file of this length is a loop of 2, 4, 8, 16 or 32 bars. */
export function loopTempi(seconds: number): number[] {
  if (seconds > LONGEST_LOOP_SEC) return [];
  return LOOP_BEATS.map((beats) => (60 * beats) / (seconds - TYPICAL_PADDING_SEC));
}

/** 1 when the file is `beats` long, padding aside, and falling to 0 as it misses that. */
function fit(seconds: number, bpm: number, beats: number, slack: number): number {
  if (seconds > LONGEST_LOOP_SEC) return 0;
  const excess = seconds - (60 * beats) / bpm;
  const miss = Math.max(0, -excess, excess - MAX_PADDING_SEC);
  return Math.exp(-0.5 * (miss / (0.015 + slack * seconds)) ** 2);
}

const nearestPowerOfTwo = (value: number): number => 2 ** Math.round(Math.log2(value));

/** How well the length suits a loop at this tempo. */
export function loopFeatures(seconds: number, bpm: number): number[] {
  const beats = (seconds * bpm) / 60;
  const evenBeats = nearestPowerOfTwo(beats);
  const evenFit = fit(seconds, bpm, evenBeats, 0.003);
  return [
    evenFit,
    evenFit * Math.log2(evenBeats / 24),
    fit(seconds, bpm, 3 * nearestPowerOfTwo(beats / 3), 0.0015),
    fit(seconds, bpm, 4 * Math.round(beats / 4), 0.001),
  ];
}

/** Whether the file is 2, 4, 8… whole bars at exactly this tempo. */
export function isLoopOf(seconds: number, bpm: number): boolean {
  return fit(seconds, bpm, nearestPowerOfTwo((seconds * bpm) / 60), 0) > 0.5;
}
