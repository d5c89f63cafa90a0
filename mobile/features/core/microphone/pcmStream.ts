import { type AudioStream, useAudioStream } from 'expo-audio';
import { useMemo } from 'react';

import { type PcmStream, PREFERRED_SAMPLE_RATE } from './pcmStreamTypes';

function toPcmStream(stream: AudioStream): PcmStream {
  let subscription: { remove: () => void } | undefined;
  return {
    start(onSamples) {
      subscription = stream.addListener('audioStreamBuffer', ({ data, channels, sampleRate }) => {
        // When iOS cannot convert to mono, it sends the hardware's channels one after another.
        const samples = new Float32Array(data);
        onSamples(samples.subarray(0, samples.length / channels), sampleRate);
      });
      return stream.start();
    },
    stop() {
      subscription?.remove();
      stream.stop();
    },
  };
}

export function usePcmStream(): PcmStream {
  const { stream } = useAudioStream({
    sampleRate: PREFERRED_SAMPLE_RATE,
    channels: 1,
    encoding: 'float32',
  });
  return useMemo(() => toPcmStream(stream), [stream]);
}
