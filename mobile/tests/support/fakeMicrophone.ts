// Stands in for the microphone's permission and the audio mode in expo-audio.

const fresh = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user answers in the system's dialog. A promise keeps the dialog open. */
  answer: 'granted' as 'granted' | 'denied' | Promise<'granted' | 'denied'>,
  hardware: 'free' as 'free' | 'busy' | 'missing',
  allowsRecording: false,
  /** On iOS, a recorder or player that starts without this stops another app's music. */
  mixes: true,
  /** The tuner's stream turns it on, and only a mode with no options turns it off. */
  isMeasuring: false,
  route: 'MicrophoneBuiltIn',
  levelDb: -20,
});

export const microphone = fresh();

export const resetMicrophone = () => Object.assign(microphone, fresh());

export const getRecordingPermissionsAsync = async () => ({
  granted: microphone.permission === 'granted',
});

export const requestRecordingPermissionsAsync = jest.fn(async () => {
  if (microphone.permission === 'undetermined') microphone.permission = await microphone.answer;
  return getRecordingPermissionsAsync();
});

export const setAudioModeAsync = jest.fn(async (mode) => {
  microphone.allowsRecording = mode.allowsRecording;
  microphone.mixes = mode.interruptionMode === 'mixWithOthers';
  microphone.isMeasuring &&= microphone.mixes || microphone.allowsRecording;
});
