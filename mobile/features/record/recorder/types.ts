export interface Reading {
  /** `halted` is a recorder that the system, or its own time limit, has paused or stopped. */
  state: 'running' | 'halted' | 'failed';
  elapsedSec: number;
  /** The peak since the last reading, in dBFS. Digital silence is −160 or less. */
  peakDb: number;
}

/** Records one take. */
export interface Recorder {
  /** Its clock counts the sound that it was given, and is truer than the length its file states. */
  countsSound?: boolean;
  /** Gives the path of a new file. */
  prepare: () => Promise<string>;
  start: (limitSec: number) => Promise<void>;
  read: () => Reading;
  /** Lets go of the microphone, whatever came before. False if the file may be damaged. */
  stop: () => Promise<boolean>;
}

export class StorageFullError extends Error {}

/** A length in seconds. `unknown` is no verdict, so the file is kept and tried again later. */
export type Measurement = number | 'unplayable' | 'unknown';
