import type { Hue } from './palettes';

export type Tone = Hue | 'ink' | 'secondary' | 'faint' | 'on-fill';

// Tailwind finds classes by reading the source, so each is written out.
export const TEXT_CLASS: Record<Tone, string> = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  faint: 'text-faint',
  'on-fill': 'text-on-fill',
  accent: 'text-accent',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  gold: 'text-gold',
  violet: 'text-violet',
  teal: 'text-teal',
};

export const TINT_CLASS: Record<Hue, string> = {
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  caution: 'bg-caution-tint',
  danger: 'bg-danger-tint',
  gold: 'bg-gold-tint',
  violet: 'bg-violet-tint',
  teal: 'bg-teal-tint',
};
