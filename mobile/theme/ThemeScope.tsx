import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type Palette, PALETTES, type Scheme } from './palettes';

interface Theme {
  scheme: Scheme;
  /** For SVG, icons and animated views. Elsewhere use classes such as `bg-card`. */
  colors: Palette;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'button' | 'bar', string>;
}

const shadow = (y: number, blur: number, opacity: number): string =>
  `0px ${y}px ${blur}px rgba(0, 0, 0, ${opacity})`;

const THEMES: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: PALETTES.light,
    shadows: { card: shadow(1, 4, 0.08), button: shadow(6, 16, 0.08), bar: shadow(10, 24, 0.12) },
  },
  dark: {
    scheme: 'dark',
    colors: PALETTES.dark,
    shadows: { card: shadow(1, 6, 0.2), button: shadow(6, 16, 0.08), bar: shadow(10, 24, 0.3) },
  },
};

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeScopeProps {
  scheme: Scheme;
  children: ReactNode;
}

/** Gives colour classes their values. A modal needs its own: on web it renders outside the app. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
