// Stands in for the live microphone stream in expo-audio.

import { microphone } from './fakeMicrophone';

const listeners = new Set<(buffer: object) => void>();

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
    if (microphone.hardware !== 'free') throw new Error('The session did not activate');
    audioStream.isStreaming = true;
  }),
  stop() {
    audioStream.isStreaming = false;
  },
};

export const useAudioStream = jest.fn(() => ({ stream: audioStream }));

/** Delivers one buffer, if the stream is running. */
export function deliverSamples(samples: Float32Array, sampleRate: number) {
  if (!audioStream.isStreaming) return;
  const buffer = { data: samples.slice().buffer, sampleRate, channels: 1, timestamp: 0 };
  listeners.forEach((listener) => listener(buffer));
}
