import { create } from 'zustand';

export type ThemeChoice = 'system' | 'light' | 'dark';

export const useSettings = create<{ theme: ThemeChoice }>(() => ({ theme: 'system' }));
