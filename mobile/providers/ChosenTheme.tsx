import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { forceSystemScheme, setWindowColor } from '@/features/core/systemAppearance';
import { useSettings } from '@/features/settings/settingsStore';
import { PALETTES } from '@/theme/palettes';
import { ThemeScope } from '@/theme/ThemeScope';

/** Applies the chosen theme to the screens, the navigator behind them and the system's bars. */
export function ChosenTheme({ children }: { children: ReactNode }): ReactElement {
  const choice = useSettings((settings) => settings.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? deviceScheme : choice;

  useLayoutEffect(() => forceSystemScheme(choice === 'system' ? null : choice), [choice]);
  useLayoutEffect(() => setWindowColor(PALETTES[scheme].page), [scheme]);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: PALETTES[scheme].page } };
  }, [scheme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope scheme={scheme}>{children}</ThemeScope>
    </ThemeProvider>
  );
}
