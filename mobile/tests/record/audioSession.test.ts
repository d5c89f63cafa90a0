import { setAudioModeAsync } from 'expo-audio';

import {
  holdMicrophone,
  prepareForChord,
  prepareForPlayback,
  releaseMicrophone,
} from '@/features/core/microphone/audioSession';
import { problemOf } from '@/features/core/microphone/problem';

import { microphone } from '../support/fakeMicrophone';

let log: string[];
beforeEach(() => (log = []));

const userNamed = (name: string, open = async () => undefined) => ({
  open: () => open().finally(() => log.push(`${name} opened`)),
  close: () => void log.push(`${name} closed`),
  onDisplaced: () => void log.push(`${name} displaced`),
});

test('starts and stops queue, and a late release does not close the new holder', async () => {
  const [tuner, take] = [userNamed('tuner'), userNamed('take')];
  await Promise.all([holdMicrophone(tuner), holdMicrophone(take), releaseMicrophone(tuner)]);
  expect(log).toEqual(['tuner opened', 'tuner closed', 'tuner displaced', 'take opened']);

  await prepareForPlayback();
  expect(log.slice(4)).toEqual(['take closed', 'take displaced']);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
  });
});

test('a chord lets other music play on, and is not left quiet by the tuner', async () => {
  const tuner = userNamed('tuner', async () => void (microphone.isMeasuring = true));
  await holdMicrophone(tuner);
  await releaseMicrophone(tuner);
  await prepareForChord();
  expect(microphone).toMatchObject({ mixes: true, allowsRecording: false, isMeasuring: false });
});

test('a user that fails to open is closed once', async () => {
  const take = userNamed('take', () => Promise.reject(new Error('start failed')));
  await expect(holdMicrophone(take)).rejects.toThrow('start failed');
  await releaseMicrophone(take);
  expect(log).toEqual(['take opened', 'take closed']);
});

test.each([
  [{ name: 'NotAllowedError', code: 0 }, 'denied'],
  [{ name: 'Error', code: 'ERR_AUDIO_PERMISSIONS' }, 'denied'],
  [{ name: 'NotFoundError', code: 8 }, 'missing'],
  [{ name: 'NotReadableError', code: 0 }, 'busy'],
])('%j means %s', (error, problem) => expect(problemOf(error)).toBe(problem));
