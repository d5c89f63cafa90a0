import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
} from 'expo-audio';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { MicrophoneError } from '@/features/core/microphone/problem';

import { type Recorder, StorageFullError } from './types';

export { measureAudio as salvageAudio } from './measureAudio';

const { HIGH_QUALITY } = RecordingPresets;
const OPTIONS: RecordingOptions = {
  ...HIGH_QUALITY,
  directory: 'document',
  isMeteringEnabled: true,
  // The source that Android requires to be free of gain control and noise suppression.
  android: { ...HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};

/** Twice the longest take: an M4A whose index cannot be written at the end is lost whole. */
const NEEDED_BYTES = 20e6;
/** iOS meters the average, which lies at least this far under the peaks of music. */
const IOS_CREST_DB = 6;

// Each take has its own native recorder: only `release` frees one that was prepared and never
// started, which iOS would otherwise start by itself on returning to the foreground.
export function createRecorder(): Recorder {
  const isIos = Platform.OS === 'ios';
  // Unlike `prepareToRecordAsync`, the constructor takes the platform's options at the top level.
  // eslint-disable-next-line import/namespace -- a native module, whose members the linter cannot see
  const native = new AudioModule.AudioRecorder({
    ...OPTIONS,
    ...(isIos ? OPTIONS.ios : OPTIONS.android),
  } as RecordingOptions);
  let hasFailed = false;
  let elapsedSec = 0;
  const subscription = native.addListener('recordingStatusUpdate', (status) => {
    hasFailed ||= status.hasError || status.mediaServicesDidReset === true;
  });

  function explain(error: unknown): never {
    throw native.getAvailableInputs().length === 0 ? new MicrophoneError('missing') : error;
  }

  return {
    async prepare() {
      if (Paths.availableDiskSpace < NEEDED_BYTES) throw new StorageFullError();
      await native.prepareToRecordAsync(OPTIONS).catch(explain);
      if (isIos) await avoidHeadsetMicrophone(native).catch(() => undefined);
      // The file is one folder deep in the document folder, on both platforms.
      return native.uri!.split('/').slice(-2).join('/');
    },
    async start(limitSec) {
      try {
        native.record({ forDuration: limitSec });
        // iOS does not report a refusal to start.
        if (!native.isRecording) throw new MicrophoneError('busy');
      } catch (error) {
        explain(error);
      }
    },
    read() {
      // Not the status's fields, which on iOS run on through a call and are zero after a stop.
      const { isRecording, currentTime } = native;
      if (isRecording) elapsedSec = Math.max(elapsedSec, currentTime);
      const { metering = -160 } = native.getStatus();
      return {
        state: hasFailed ? 'failed' : isRecording ? 'running' : 'halted',
        elapsedSec,
        peakDb: metering + (isIos && metering > -120 ? IOS_CREST_DB : 0),
      };
    },
    async stop() {
      try {
        // Android answers with a status, which has no `url` if the file could not be finished.
        const status = (await native.stop()) as { url?: string } | undefined;
        return !hasFailed && (isIos || Boolean(status?.url));
      } catch {
        return false;
      } finally {
        subscription.remove();
        native.release();
      }
    },
  };
}

/** iOS prefers a Bluetooth headset's microphone, which filters for speech. */
async function avoidHeadsetMicrophone(native: AudioRecorder): Promise<void> {
  if ((await native.getCurrentInput()).type !== 'BluetoothHFP') return;
  const builtIn = native.getAvailableInputs().find(({ type }) => type === 'MicrophoneBuiltIn');
  if (builtIn) native.setInput(builtIn.uid);
}
