export const READING_INTERVAL_MS = 100;
export const METER_BARS = 40;

type LevelVerdict = 'listening' | 'good' | 'quiet' | 'silent' | 'clipping';

export interface Meter {
  elapsedSec: number;
  /** The latest peaks in dBFS, oldest first. It never grows past `METER_BARS`. */
  peaks: number[];
}

export const EMPTY_METER: Meter = { elapsedSec: 0, peaks: [] };

const FLOOR_DB = -60;
const SILENT_DB = -120;
const QUIET_DB = -45;
const CLIPPING_DB = -0.5;
/** Two seconds, so that neither a rest nor one knock raises a hint. */
const JUDGED_READINGS = 20;
const CLIPPED_READINGS = 3;

export function addReading({ peaks }: Meter, elapsedSec: number, peakDb: number): Meter {
  return { elapsedSec, peaks: [...peaks.slice(1 - METER_BARS), peakDb] };
}

/** From 0 to 1. Squared, so that beats stand out where music usually lies. */
export function barHeight(peakDb: number): number {
  return Math.min(1, Math.max(0, 1 - peakDb / FLOOR_DB)) ** 2;
}

export function judgeLevel({ peaks }: Meter): LevelVerdict {
  const recent = peaks.slice(-JUDGED_READINGS);
  if (recent.filter((peak) => peak >= CLIPPING_DB).length >= CLIPPED_READINGS) return 'clipping';
  const loudest = Math.max(...recent);
  if (loudest >= QUIET_DB) return 'good';
  if (recent.length < JUDGED_READINGS) return 'listening';
  return loudest <= SILENT_DB ? 'silent' : 'quiet';
}
