import { Platform } from 'react-native';

import { playableSec } from './fakeAudioRecorder';

// Stands in for expo-audio's player, with the behaviour of its Swift and Kotlin source.

const SONG_SEC = 180;
const STATUS_EVERY_MS = 500;

export const players: AudioPlayer[] = [];
export const livePlayers = () => players.filter(({ isReleased }) => !isReleased);

/** A recording plays once its index is written. `playableSec` can also give a song NaN: no decoder. */
const lengthOf = (uri) => playableSec.get(uri) ?? (/\/(Expo)?Audio\//.test(uri) ? NaN : SONG_SEC);

class AudioPlayer {
  readonly isBuffering = false;
  duration = 0;
  playing = false;
  rate = 1;
  shouldCorrectPitch = true;
  /** Fixed when the rate is set, not when the property is. */
  keepsPitch = true;
  isReleased = false;
  private isLoaded = false;
  /** ExoPlayer's flag, which outlasts the end of the file. */
  private playWhenReady = false;
  /** Set when the system pauses the player, and cleared only by resuming it. */
  private wasPlaying = false;
  private fromSec = 0;
  private since = 0;
  private timer;
  private listeners = new Set<(status) => void>();

  constructor(public source) {
    players.push(this);
    if (source) void Promise.resolve().then(() => this.load());
  }

  get currentTime() {
    const playedSec = this.playing ? (this.rate * (Date.now() - this.since)) / 1000 : 0;
    return Math.min(this.fromSec + playedSec, this.duration);
  }
  get paused() {
    return !this.playing;
  }

  addListener(_name, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  play = jest.fn(() => {
    if (this.isReleased) throw new Error('The shared object was released');
    this.playWhenReady = true;
    this.run(this.isLoaded && this.currentTime < this.duration);
  });
  pause = jest.fn(() => {
    if (this.isReleased) throw new Error('The shared object was released');
    this.playWhenReady = false;
    this.run(false);
  });
  seekTo = jest.fn(async (seconds) => {
    await Promise.resolve();
    const goesOn = Platform.OS === 'android' ? this.playWhenReady : this.playing;
    this.run(false, { isSilent: true });
    // ExoPlayer keeps whole milliseconds.
    this.fromSec = Math.floor(1000 * seconds) / 1000;
    this.run(goesOn && this.isLoaded && seconds < this.duration);
  });
  setPlaybackRate(rate) {
    this.run(this.playing, { rate, isSilent: true });
    this.keepsPitch = this.shouldCorrectPitch;
  }
  replace(source) {
    this.source = source;
    this.load();
  }
  remove() {}
  release() {
    this.run(false, { isSilent: true });
    this.isReleased = true;
  }

  /** The error is in one status. The next has none, and the player stays dead. */
  fail() {
    this.isLoaded = false;
    this.run(false, { isSilent: true });
    this.send({ error: 'Source error' });
    this.send();
  }
  /** On entering the background, and on iOS when headphones are unplugged. */
  systemPause() {
    this.wasPlaying ||= this.playing;
    this.run(false);
  }
  /** On entering the foreground. */
  systemResume() {
    if (this.wasPlaying && !this.isReleased) this.run(true);
    this.wasPlaying = false;
  }

  private load() {
    const length = lengthOf(this.source.uri);
    if (Number.isNaN(length)) return this.fail();
    Object.assign(this, { duration: length, isLoaded: true, fromSec: 0 });
    this.send();
  }
  private run(playing, { rate = this.rate, isSilent = false } = {}) {
    Object.assign(this, { fromSec: this.currentTime, since: Date.now(), playing, rate });
    clearTimeout(this.timer);
    const leftMs = Math.ceil((1000 * (this.duration - this.fromSec)) / rate);
    if (playing) this.timer = setTimeout(() => this.tick(), Math.min(leftMs, STATUS_EVERY_MS));
    if (!isSilent) this.send();
  }
  private tick() {
    const didJustFinish = this.currentTime >= this.duration;
    this.run(!didJustFinish, { isSilent: true });
    this.send({ didJustFinish });
  }
  /** Each status is whole, and reaches JavaScript after the call that caused it. */
  private send(extra = {}) {
    const { playing, currentTime, duration, isLoaded } = this;
    const status = { playing, currentTime, duration, isLoaded, error: null, ...extra };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }
}

export const createAudioPlayer = (source) => new AudioPlayer(source);
