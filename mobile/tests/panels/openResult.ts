import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { analysisStore } from '@/features/analyses/analysisStore';

import { disk } from '../support/fakeFileSystem';
import { renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { withTimeline } from '../support/withTimeline';

export const NO_KEY = { keyTonic: null, keyMode: null, keyConfidence: null, runnerUpKey: null };

/** Opens a Result, by default in A minor, and gives a way to read what is stored for it. */
export async function openResult(changes = {}, timeline = null) {
  const analysis = sampleAnalysis({ localAudioPath: 'audio/song.mp3', ...changes });
  disk.files.set('file:///document/audio/song.mp3', 10);
  await renderApp(`/result/${analysis.id}`, [
    timeline ? withTimeline(analysis, timeline) : analysis,
  ]);
  return () => analysisStore.find(analysis.id);
}

export const labelsOf = (testID: string) =>
  screen
    .queryAllByTestId(testID)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

export async function resize(width: number, height: number) {
  await act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}
