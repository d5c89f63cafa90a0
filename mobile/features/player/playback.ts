import { createStore, type StoreApi } from 'zustand';

import type { AudioOpener } from '@/features/analyses/useAudioSource';
import { prepareForPlayback } from '@/features/core/microphone/audioSession';

import {
  AT_REST,
  clamp,
  isWithin,
  MAX_SPEED,
  MIN_SPEED,
  type PlaybackState,
  rateOf,
  type Span,
} from './playbackState';
import { END_MARGIN_SEC, type Sound } from './sound';
import { holdSound, type SoundHolder } from './soundHolder';

export interface Playback {
  store: StoreApi<PlaybackState>;
  /** Loads the audio, until the function that it returns is called. */
  attach: (open: AudioOpener) => () => void;
  play: () => void;
  pause: () => void;
  /** Pauses for the system's sake, so that only Play starts the song again. */
  interrupt: () => void;
  seek: (seconds: number) => void;
  setSpeed: (speed: number) => void;
  setSemitones: (semitones: number) => void;
  setLoop: (loop: Span | null) => void;
  chooseLoop: () => void;
  /** Seeks to the bar, or takes it as the first or last of the loop being chosen. */
  pressBar: (bar: Span) => void;
}

const TICK_MS = 30;
/** The sound is not moved for less than this, so that Play after Pause is seamless. */
const SEEK_SLACK_SEC = 0.04;
/** Players round a seek down, which would mark the bar before the one that was tapped. */
const ROUNDING_SEC = 0.05;
/** A player that finds less of the file than this share has believed a wrong header. */
const WHOLE_SHARE = 0.9;

/** The state leads and the sound follows, so the position works without audio too. */
export function createPlayback(): Playback {
  const store = createStore<PlaybackState>(() => AT_REST);
  const { getState, setState } = store;
  let holder: SoundHolder | null = null;
  let sounding: Sound | null = null;
  let session: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestStart = 0;
  let playableSec = Infinity;

  function stopFollowing(): number {
    clearTimeout(timer);
    return ++latestStart;
  }

  /** Notes how much of the file the sound has found. */
  function measure(sound: Sound): 'partial' | null {
    const lengthSec = sound.lengthSec();
    const isPartial = lengthSec > 0 && lengthSec < WHOLE_SHARE * getState().durationSec;
    playableSec = isPartial ? lengthSec : Infinity;
    return isPartial ? 'partial' : null;
  }

  function endSec(): number {
    return Math.min(getState().durationSec, playableSec);
  }

  function isAtEnd(seconds: number): boolean {
    return seconds >= endSec() - END_MARGIN_SEC;
  }

  /** The loop that playback will run into. Past its end, the song plays on. */
  function loopAhead(): Span | null {
    const { loop, positionSec } = getState();
    if (!loop || isAtEnd(loop.startSec) || positionSec >= loop.endSec) return null;
    return loop;
  }

  async function soundFromPosition(): Promise<void> {
    const start = stopFollowing();
    try {
      const [sound] = await Promise.all([holder?.load(), session]);
      if (!sound || start !== latestStart) return;
      sounding = sound;
      applyRate();
      const problem = measure(sound);
      const { positionSec } = getState();
      // A browser would start again from the beginning.
      if (isAtEnd(positionSec)) return finish();
      if (Math.abs(sound.clockSec() - positionSec) > SEEK_SLACK_SEC) await sound.seek(positionSec);
      if (start !== latestStart) return;
      sound.play();
      setState({ problem });
      follow(sound);
    } catch {
      if (start === latestStart) stop({ problem: 'refused' });
    }
  }

  function follow(sound: Sound): void {
    const state = getState();
    const clockSec = sound.clockSec();
    const loop = loopAhead();
    if (loop && clockSec >= loop.endSec) return seek(loop.startSec);
    const untilTurnMs = loop ? (1000 * (loop.endSec - clockSec)) / rateOf(state) : Infinity;
    timer = setTimeout(() => follow(sound), clamp(Math.ceil(untilTurnMs), 1, TICK_MS));
    const behindSec = state.positionSec - clockSec;
    if (behindSec < 0 || behindSec > ROUNDING_SEC) {
      setState({ positionSec: Math.min(clockSec, state.durationSec) });
    }
  }

  function applyRate(): void {
    sounding?.setRate(rateOf(getState()), getState().semitones === 0);
  }

  function stop(change?: Partial<PlaybackState>): void {
    stopFollowing();
    sounding?.pause();
    sounding = null;
    setState({ isPlaying: false, ...change });
  }

  function interrupt(): void {
    if (!getState().isPlaying) return;
    stop();
    holder?.drop();
  }

  function seek(seconds: number): void {
    setState({ positionSec: clamp(seconds, 0, getState().durationSec) });
    if (getState().isPlaying) void soundFromPosition();
  }

  function finish(): void {
    const loop = loopAhead();
    if (loop) seek(loop.startSec);
    else stop({ positionSec: endSec() });
  }

  function setLoop(loop: Span | null): void {
    setState({ loop, loopChoice: null });
    if (loop && !isWithin(loop, getState().positionSec)) seek(loop.startSec);
  }

  return {
    store,
    seek,
    setLoop,
    interrupt,
    pause: () => stop(),
    attach(open) {
      const held = holdSound(open, {
        onEnded: finish,
        onInterrupted: interrupt,
        onProblem: (problem) => stop({ problem }),
      });
      holder = held;
      setState({ hasAudio: true, problem: null });
      void held.load().then((sound) => sound && measure(sound) && setState({ problem: 'partial' }));
      return () => {
        stop({ hasAudio: false, problem: null });
        held.close();
        holder = null;
      };
    },
    play() {
      const { hasAudio, isPlaying, positionSec, loop } = getState();
      if (!hasAudio || isPlaying) return;
      const restartSec = loop && !isAtEnd(loop.startSec) ? loop.startSec : 0;
      session = prepareForPlayback();
      setState({ isPlaying: true });
      seek(isAtEnd(positionSec) ? restartSec : positionSec);
    },
    setSpeed(speed) {
      setState({ speed: clamp(Math.round(100 * speed) / 100, MIN_SPEED, MAX_SPEED), semitones: 0 });
      applyRate();
    },
    setSemitones(semitones) {
      setState({ semitones });
      applyRate();
    },
    chooseLoop: () => setState({ loop: null, loopChoice: { first: null } }),
    pressBar({ startSec, endSec }) {
      const { loopChoice } = getState();
      if (!loopChoice) return seek(startSec);
      const { first } = loopChoice;
      if (!first) return setState({ loopChoice: { first: { startSec, endSec } } });
      const loop = {
        startSec: Math.min(first.startSec, startSec),
        endSec: Math.max(first.endSec, endSec),
      };
      seek(loop.startSec);
      setLoop(loop);
    },
  };
}
