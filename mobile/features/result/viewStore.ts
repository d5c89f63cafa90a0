import { createStore, type StoreApi } from 'zustand';

export type PanelName = 'chords' | 'circle' | 'capo';
export type Editor = 'title' | 'key' | 'tempo';

interface ResultView {
  panel: PanelName;
  /** An editor, or the degree of a chord. */
  overlay: Editor | number | null;
}

export type ViewStore = StoreApi<ResultView>;

/**
 * What one Result shows. It outlives the panels, which change column on rotation, and a change to
 * it re-renders only the panel or the overlay.
 */
export function createViewStore(): ViewStore {
  return createStore<ResultView>(() => ({ panel: 'chords', overlay: null }));
}
