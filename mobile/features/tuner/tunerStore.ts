import { create } from 'zustand';

import { type Reading, readPitch } from './reading';
import { type InstrumentString, type TunerMode, type Tuning, TUNINGS } from './strings';

interface TunerState {
  mode: TunerMode;
  tuning: Tuning;
  locked: InstrumentString | null;
  /** Changes many times a second, so views select only the text or verdict that they show. */
  reading: Reading | null;
}

export const useTunerStore = create<TunerState>(() => ({
  mode: 'guitar',
  tuning: TUNINGS.guitar[0],
  locked: null,
  reading: null,
}));

export function showPitch(freqHz: number | null): void {
  useTunerStore.setState(({ tuning, locked }) => ({
    reading: freqHz === null ? null : readPitch(freqHz, tuning, locked),
  }));
}

function aimAt(tuning: Tuning, locked: InstrumentString | null): void {
  useTunerStore.setState(({ reading }) => ({
    tuning,
    locked,
    reading: reading && readPitch(reading.freqHz, tuning, locked),
  }));
}

export function toggleLock(string: InstrumentString): void {
  const { tuning, locked } = useTunerStore.getState();
  aimAt(tuning, locked === string ? null : string);
}

export function chooseTuning(tuning: Tuning): void {
  if (tuning !== useTunerStore.getState().tuning) aimAt(tuning, null);
}

/** The tuning stays if the other instrument has it too. */
export function chooseMode(mode: TunerMode): void {
  const { name } = useTunerStore.getState().tuning;
  chooseTuning(TUNINGS[mode].find((tuning) => tuning.name === name) ?? TUNINGS[mode][0]);
  useTunerStore.setState({ mode });
}
