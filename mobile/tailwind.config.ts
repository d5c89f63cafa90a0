import type { Config } from 'tailwindcss';

import { PALETTES } from './theme/palettes';

type FontSize = [string, { lineHeight: string; letterSpacing: string }];

// Text is in rem so that it follows a browser's text size, as it follows a phone's. Space is not.
const type = (size: number, line: number, tracking = 0): FontSize => [
  `${size / 16}rem`,
  { lineHeight: `${line / 16}rem`, letterSpacing: `${tracking}px` },
];
const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 22, 40,
];

export default {
  content: ['./{app,components,features,providers,theme}/**/*.{ts,tsx}'],
  darkMode: 'class',
  // Both would add rules to every element on web, which slows each style pass. Views reset themselves.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: {
      none: '0px',
      sm: '8px',
      md: '12px',
      control: '14px',
      card: '18px',
      sheet: '28px',
      full: '9999px',
    },
    fontSize: {
      hero: type(88, 96, -2),
      readout: type(56, 64, -1.5),
      display: type(40, 46, -1.2),
      title: type(32, 38, -0.9),
      heading: type(24, 30, -0.4),
      lead: type(18, 24),
      row: type(17, 22),
      label: type(15, 20),
      body: type(14, 20),
      detail: type(13, 18),
      caption: type(12, 16),
    },
  },
} satisfies Config;
