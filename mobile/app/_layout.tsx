import '@/theme/global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { TapShield } from '@/components/tapGuard';
import { AwakeWhileAnalyzing } from '@/features/analyze/JobProgress';
import { startCrashReports } from '@/features/core/crashReports';
import { AppProviders } from '@/providers/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/providers/CrashScreen';

startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_KEY);

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
      <AwakeWhileAnalyzing />
      <TapShield />
    </AppProviders>
  );
}
