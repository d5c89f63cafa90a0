import { Platform } from 'react-native';

import { disk } from './fakeFileSystem';
import { microphone } from './fakeMicrophone';

// Stands in for expo-audio's recorder, with the behaviour of its Swift and Kotlin source.

const NATIVE_CALL_MS = 20;
const BYTES_PER_SEC = 16_000;

export const recorders: AudioRecorder[] = [];
/** The length of each file whose index was written, by URI. No other recording plays. */
export const playableSec = new Map<string, number>();

let fileCount = 0;
const nativeCall = () => new Promise((resolve) => setTimeout(resolve, NATIVE_CALL_MS));

class AudioRecorder {
  uri = '';
  isRecording = false;
  isReleased = false;
  private isPaused = false;
  private isBroken = false;
  private since = 0;
  private earlierSec = 0;
  private limitSec = 0;
  private limit;
  private listeners = new Set<(status: object) => void>();

  constructor() {
    recorders.push(this);
  }
  get currentTime() {
    return this.earlierSec + (this.isRecording ? (Date.now() - this.since) / 1000 : 0);
  }
  async prepareToRecordAsync(options) {
    await nativeCall();
    if (microphone.hardware === 'missing') throw new Error('Failed to prepare recorder');
    const folder = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    this.uri = `file:///${options.directory}/${folder}/recording-${++fileCount}${options.extension}`;
    disk.files.set(this.uri, 28);
  }
  record({ forDuration }) {
    if (microphone.hardware === 'busy' || !microphone.allowsRecording) {
      if (Platform.OS === 'android') throw new Error('start failed');
      return;
    }
    Object.assign(this, { isRecording: true, since: Date.now() });
    this.limitSec = forDuration;
    this.skipAhead(0);
  }
  async stop() {
    await nativeCall();
    this.finish();
    if (Platform.OS === 'android') return playableSec.has(this.uri) ? { url: this.uri } : {};
  }
  release() {
    clearTimeout(this.limit);
    Object.assign(this, { isRecording: false, isPaused: false, isReleased: true });
  }
  getStatus() {
    if (this.isReleased) throw new Error('The shared object was released');
    return { metering: this.isRecording ? microphone.levelDb : undefined };
  }
  getAvailableInputs() {
    return microphone.hardware === 'missing'
      ? []
      : [{ type: 'MicrophoneBuiltIn', uid: 'built-in' }];
  }
  getCurrentInput() {
    return { type: microphone.route };
  }
  setInput(uid) {
    microphone.route = this.getAvailableInputs().find((input) => input.uid === uid).type;
  }
  addListener(_name, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Records this much at once, without the readings in between. */
  skipAhead(seconds) {
    if (!this.isRecording) return;
    this.earlierSec += Math.min(seconds, this.limitSec - this.currentTime);
    clearTimeout(this.limit);
    this.limit = setTimeout(() => this.finish(), 1000 * (this.limitSec - this.currentTime));
  }
  /** What the system does on a call or in the background. It sends no event. */
  systemPause() {
    if (!this.isRecording) return;
    Object.assign(this, { earlierSec: this.currentTime, isRecording: false, isPaused: true });
  }
  systemResume() {
    if (this.isPaused)
      Object.assign(this, { since: Date.now(), isRecording: true, isPaused: false });
  }
  systemFail({ spoilsFile }) {
    this.isBroken ||= spoilsFile;
    this.listeners.forEach((listener) => listener({ isFinished: true, hasError: true }));
  }
  /** Breaks the file without a word, as a disk that fills does. */
  spoil() {
    this.isBroken = true;
  }

  private finish() {
    if (!this.isRecording && !this.isPaused) return;
    disk.files.set(this.uri, Math.round(this.currentTime * BYTES_PER_SEC) + 28);
    // Android's clock is the time since `start`, and the sound begins a little later.
    const lateSec = Platform.OS === 'android' ? 0.2 : 0;
    if (!this.isBroken) playableSec.set(this.uri, Math.max(0, this.currentTime - lateSec));
    Object.assign(this, { isRecording: false, isPaused: false, earlierSec: 0 });
    this.listeners.forEach((listener) => listener({ isFinished: true, hasError: false }));
  }
}

export const AudioModule = { AudioRecorder };

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a', ios: {}, android: {} } };
