// Stands in for expo-audio.

export * from './fakeAudioPlayer';

export const setAudioModeAsync = jest.fn(async () => undefined);
