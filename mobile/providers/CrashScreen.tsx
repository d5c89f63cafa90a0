import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { reportCrash } from '@/features/core/crashReports';

import { ChosenTheme } from './ChosenTheme';

/** Takes the place of the whole app after an error. The router hides the splash screen for it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <ChosenTheme>
      <ScrollView className="flex-1 bg-page" contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow justify-center py-12">
          <EmptyState
            icon="warning"
            title="Something went wrong"
            message="Nothing that you saved has been removed. If this happens again, close the app and reopen it."
          >
            <Button label="Try again" onPress={retry} />
          </EmptyState>
        </View>
      </ScrollView>
    </ChosenTheme>
  );
}
