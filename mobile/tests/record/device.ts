import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';

import { useIsForeground } from '@/features/core/deviceState';
import { useDrafts } from '@/features/record/draftStore';
import { useRecording } from '@/features/record/recordingFlow';
import { IDLE } from '@/features/record/recordingMachine';

import { playableSec, recorders } from '../support/fakeAudioRecorder';

export function resetRecording(os = 'ios') {
  Platform.OS = os as typeof Platform.OS;
  recorders.length = 0;
  playableSec.clear();
  useIsForeground.setState(true, true);
  useRecording.setState(IDLE, true);
  useDrafts.setState({ drafts: [], cutOff: null });
}

export const drafts = () => useDrafts.getState().drafts;
export const unreleased = () => recorders.filter(({ isReleased }) => !isReleased);
export const draftKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft:'));

/** As on a phone, the recorder is paused and resumed before JavaScript hears of the change. */
export function setAppState(state: 'active' | 'background') {
  const isActive = state === 'active';
  recorders.forEach((recorder) => (isActive ? recorder.systemResume() : recorder.systemPause()));
  useIsForeground.setState(isActive, true);
  for (const [name, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (name === 'change') listener(state);
  }
}

/** Makes every write to AsyncStorage fail until the returned function is called. */
export function fillStorage() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockImplementation(() => Promise.reject(new Error('database or disk is full')));
  return () => setItem.mockImplementation(working);
}
