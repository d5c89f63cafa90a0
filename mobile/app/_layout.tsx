import '@/theme/global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/providers/AppProviders';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
