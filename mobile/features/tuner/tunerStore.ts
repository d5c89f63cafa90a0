import { create } from 'zustand';

import { type Reading, readPitch } from './reading';
import type { InstrumentString, TunerMode } from './strings';

export interface TunerState {
  mode: TunerMode;
  locked: InstrumentString | null;
  /** Changes many times a second, so views select only the text or verdict that they show. */
  reading: Reading | null;
}

export const useTunerStore = create<TunerState>(() => ({
  mode: 'guitar',
  locked: null,
  reading: null,
}));

export function showPitch(freqHz: number | null): void {
  useTunerStore.setState(({ locked }) => ({
    reading: freqHz === null ? null : readPitch(freqHz, locked),
  }));
}

function lock(locked: InstrumentString | null): void {
  useTunerStore.setState(({ reading }) => ({
    locked,
    reading: reading && readPitch(reading.freqHz, locked),
  }));
}

export function toggleLock(string: InstrumentString): void {
  lock(useTunerStore.getState().locked === string ? null : string);
}

export function chooseMode(mode: TunerMode): void {
  if (mode === useTunerStore.getState().mode) return;
  lock(null);
  useTunerStore.setState({ mode });
}
