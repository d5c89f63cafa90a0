import type { Key } from '@key-and-tempo/contract';
import { createStore, type StoreApi } from 'zustand';

import type { Chord } from '@/features/theory/chords';

export type PanelName = 'song' | 'chords' | 'circle' | 'capo';
export type Editor = 'title' | 'key' | 'tempo' | 'share';

/** One of several chords, which the chord sheet steps through. */
export interface ChordChoice {
  chords: Chord[];
  index: number;
  /** The key that they are written in. */
  shapeKey: Key | null;
  /** They sound this many semitones above their names. */
  capoFret: number;
}

interface ResultView {
  /** Null until the user chooses. */
  panel: PanelName | null;
  overlay: Editor | ChordChoice | null;
}

export type ViewStore = StoreApi<ResultView>;

/**
 * What one Result shows. It outlives the panels, which change column on rotation, and a change to
 * it re-renders only the panel or the overlay.
 */
export function createViewStore(): ViewStore {
  return createStore<ResultView>(() => ({ panel: null, overlay: null }));
}
