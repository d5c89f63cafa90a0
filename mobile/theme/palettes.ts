// Every colour that text may take has 4.5:1 contrast on the page, a card, an inset and its own tint.
const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F7F7FA',
  line: '#E5E5EA',
  scrim: '#0000004D',
  ink: '#111111',
  secondary: '#55555A',
  faint: '#66666B',
  'on-fill': '#FFFFFF',
  'accent-fill': '#006BE6',
  'danger-fill': '#D92D22',
  accent: '#0062D1',
  'accent-tint': '#E6F1FF',
  good: '#19733A',
  'good-tint': '#E4F7E9',
  caution: '#965000',
  'caution-tint': '#FFF0DC',
  danger: '#C4211A',
  'danger-tint': '#FFEBEA',
  gold: '#826100',
  'gold-tint': '#FFF4CC',
  violet: '#7239B8',
  'violet-tint': '#F3EAFD',
  teal: '#0A6C78',
  'teal-tint': '#DFF5F7',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type Scheme = 'light' | 'dark';
/** A colour that has a `-tint` to sit on. */
export type Hue = 'accent' | 'good' | 'caution' | 'danger' | 'gold' | 'violet' | 'teal';

const dark: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  line: '#3A3A3C',
  scrim: '#00000099',
  ink: '#FFFFFF',
  secondary: '#D1D1D6',
  faint: '#A1A1A8',
  'on-fill': '#FFFFFF',
  'accent-fill': '#0A6FE0',
  'danger-fill': '#D92D22',
  accent: '#55A8FF',
  'accent-tint': '#122A45',
  good: '#30D158',
  'good-tint': '#15311E',
  caution: '#FFD60A',
  'caution-tint': '#362F10',
  danger: '#FF7B73',
  'danger-tint': '#3E1C1B',
  gold: '#E8B93A',
  'gold-tint': '#352C12',
  violet: '#CB9BFA',
  'violet-tint': '#2F2142',
  teal: '#55CFDD',
  'teal-tint': '#123136',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
