import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

// 'inactive' still counts: iOS reports it under a permission prompt or Control Center.
const isInFront = (state: AppStateStatus): boolean => state !== 'background';

/** Whether the app is in front of the user. */
export const useIsForeground = create<boolean>(() => isInFront(AppState.currentState));

AppState.addEventListener('change', (state) => useIsForeground.setState(isInFront(state), true));
