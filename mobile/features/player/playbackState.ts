export interface Span {
  startSec: number;
  endSec: number;
}

/** The audio could not be read, decoded or streamed, ends early, or was refused by the system. */
export type PlaybackProblem = 'unread' | 'undecoded' | 'unstreamed' | 'partial' | 'refused';

export interface PlaybackState {
  hasAudio: boolean;
  /** The decoded length, which a file's own header can get wrong. */
  durationSec: number;
  isPlaying: boolean;
  /** The audio's own clock while it plays, and exactly the target after a seek. */
  positionSec: number;
  speed: number;
  /** A shift of pitch made by speed alone, as on a tape. `speed` is set aside while it is not 0. */
  semitones: number;
  loop: Span | null;
  /** Set while the user picks a loop's bars. */
  loopChoice: { first: Span | null } | null;
  problem: PlaybackProblem | null;
}

export const MIN_SPEED = 0.5;
export const MAX_SPEED = 1.25;
export const MIN_LOOP_SEC = 0.5;

export const AT_REST: PlaybackState = {
  hasAudio: false,
  durationSec: 0,
  isPlaying: false,
  positionSec: 0,
  speed: 1,
  semitones: 0,
  loop: null,
  loopChoice: null,
  problem: null,
};

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function rateOf({ speed, semitones }: PlaybackState): number {
  return semitones ? 2 ** (semitones / 12) : speed;
}

export function isWithin({ startSec, endSec }: Span, seconds: number): boolean {
  return seconds >= startSec && seconds < endSec;
}
