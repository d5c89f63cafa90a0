// Stands in for the live microphone stream in expo-audio.

import { Platform } from 'react-native';

import { microphone } from './fakeMicrophone';

const HARDWARE_RATE = 48_000;

let requestedRate = HARDWARE_RATE;
const listeners = new Set<(buffer: object) => void>();

/** Called where iOS would raise an exception that nothing catches, which ends the app. */
export const crash = jest.fn();

export const audioStream = {
  isStreaming: false,
  addListener(event, listener) {
    if (event === 'audioStreamBuffer') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  start: jest.fn(async () => {
    if (microphone.permission !== 'granted') {
      throw Object.assign(new Error('Not allowed'), { code: 'ERR_AUDIO_PERMISSIONS' });
    }
    if (microphone.hardware === 'busy') throw new Error('The session did not activate');
    if (Platform.OS === 'ios') {
      microphone.isMeasuring = true;
      // The tap is installed unchecked: on no format at all, or on one that may be changing.
      if (microphone.hardware === 'missing' || requestedRate !== HARDWARE_RATE) crash();
    } else if (microphone.hardware === 'missing') {
      throw Object.assign(new Error('No input'), { code: 'ERR_AUDIO_STREAM_UNSUPPORTED_CONFIG' });
    }
    audioStream.isStreaming = true;
  }),
  stop() {
    audioStream.isStreaming = false;
  },
};

export const useAudioStream = jest.fn(({ sampleRate }) => {
  requestedRate = sampleRate;
  return { stream: audioStream };
});

/** Delivers one buffer, if the stream is running. */
export function deliverSamples(samples: Float32Array, sampleRate: number) {
  if (!audioStream.isStreaming) return;
  const buffer = { data: samples.slice().buffer, sampleRate, channels: 1, timestamp: 0 };
  listeners.forEach((listener) => listener(buffer));
}
