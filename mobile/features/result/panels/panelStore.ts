import { createStore, type StoreApi } from 'zustand';

export type PanelName = 'circle' | 'chords' | 'capo';

export type PanelStore = StoreApi<{ panel: PanelName; openDegree: number | null }>;

/** Outlives the panels, which move between columns on rotation, and re-renders nothing above them. */
export function createPanelStore(): PanelStore {
  return createStore<ReturnType<PanelStore['getState']>>(() => ({
    panel: 'chords',
    openDegree: null,
  }));
}
