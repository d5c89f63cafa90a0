import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PromptHost } from '@/components/Prompts';
import { loadSession } from '@/features/account/sessionStore';
import { analysisStore, forgetAudioLeftBehind, jobQueue } from '@/features/analyses/analysisStore';
import { resumeAnalyses } from '@/features/analyses/pipeline';
import { clock } from '@/features/core/clock';
import { watchNetwork } from '@/features/core/deviceState';
import { reportUnexpected } from '@/features/core/failures';
import { loadSettings } from '@/features/settings/settingsStore';

import { ChosenTheme } from './ChosenTheme';
import { watchSync } from './watchSync';

void preventAutoHideAsync();

async function loadDevice(): Promise<void> {
  await Promise.all([loadSettings(), clock.load(), jobQueue.load(), analysisStore.load()]);
  const owners = Object.values(analysisStore.rows.getState()).flatMap((row) => row.ownerId ?? []);
  await loadSession([...new Set(owners)]);
  if (Platform.OS === 'android') await forgetAudioLeftBehind().catch(reportUnexpected);
  resumeAnalyses();
}

/** Holds the splash screen until what is stored on the device has loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  useEffect(watchNetwork, []);
  useEffect(() => {
    loadDevice().then(
      () => setIsReady(true),
      (cause: unknown) => setFailure({ cause }),
    );
  }, []);
  useEffect(() => {
    if (!isReady) return;
    void hideAsync();
    return watchSync();
  }, [isReady]);

  // An empty History would look like lost data. The error boundary offers another try.
  if (failure) throw new Error('The device’s storage could not be read.', failure);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ChosenTheme>
        {children}
        <PromptHost />
      </ChosenTheme>
    </GestureHandlerRootView>
  );
}
