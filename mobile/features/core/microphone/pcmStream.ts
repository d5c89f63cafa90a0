import {
  AudioModule,
  type AudioStream,
  type RecordingOptions,
  RecordingPresets,
  useAudioStream,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import type { PcmStream } from './pcmStreamTypes';
import { MicrophoneError } from './problem';

// On iOS, expo-audio taps the input without checking its format, and a bad one ends the app.

/** The phones' own rate. Another makes iOS switch the hardware just as its format is read. */
const SAMPLE_RATE = 48_000;

/** With no input the format has no rate at all. Only a recorder can list the inputs. */
function hasInput(): boolean {
  const { HIGH_QUALITY } = RecordingPresets;
  const options = { ...HIGH_QUALITY, ...HIGH_QUALITY.ios } as RecordingOptions;
  // eslint-disable-next-line import/namespace -- a native module, whose members the linter cannot see
  const recorder = new AudioModule.AudioRecorder(options);
  const inputs = recorder.getAvailableInputs();
  recorder.release();
  return inputs.length > 0;
}

function toPcmStream(stream: AudioStream): PcmStream {
  let subscription: { remove: () => void } | undefined;
  return {
    async start(onSamples) {
      if (Platform.OS === 'ios' && !hasInput()) throw new MicrophoneError('missing');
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
    sampleRate: SAMPLE_RATE,
    channels: 1,
    encoding: 'float32',
  });
  return useMemo(() => toPcmStream(stream), [stream]);
}
