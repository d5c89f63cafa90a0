// Stands in for expo-audio.

export * from './fakeAudioPlayer';
export * from './fakeAudioRecorder';
export * from './fakeAudioStream';
export * from './fakeMicrophone';
