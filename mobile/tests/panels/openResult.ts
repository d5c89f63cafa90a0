import { analysisStore } from '@/features/analyses/analysisStore';

import { renderApp } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

export const NO_KEY = { keyTonic: null, keyMode: null, keyConfidence: null, runnerUpKey: null };

/** Opens a Result, by default in A minor, and gives a way to read what is stored for it. */
export async function openResult(changes = {}) {
  const analysis = sampleAnalysis(changes);
  await renderApp(`/result/${analysis.id}`, [analysis]);
  return () => analysisStore.find(analysis.id);
}
