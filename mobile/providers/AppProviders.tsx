import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PromptHost } from '@/components/Prompts';
import { watchNetwork } from '@/features/core/network';
import { analysisStore } from '@/features/history/store/analysisStore';

import { AppTheme } from './AppTheme';

void preventAutoHideAsync();

/** Holds the splash screen until what is stored on the device has loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(watchNetwork, []);
  useEffect(() => {
    void analysisStore.load().then(() => setIsReady(true));
  }, []);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <AppTheme>
        {children}
        <PromptHost />
      </AppTheme>
    </GestureHandlerRootView>
  );
}
