import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_CLASS, type Tone } from '@/theme/tones';

const VARIANT_CLASS = {
  hero: 'text-hero font-extrabold',
  readout: 'text-readout font-extrabold',
  display: 'text-display font-extrabold',
  title: 'text-title font-extrabold',
  heading: 'text-heading font-bold',
  lead: 'text-lead font-semibold',
  row: 'text-row font-medium',
  subtitle: 'text-label font-medium',
  label: 'text-label font-semibold',
  body: 'text-body',
  section: 'text-detail font-bold',
  detail: 'text-detail',
  caption: 'text-caption font-semibold',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASS;
  tone?: Tone;
  /** Digits of equal width, for numbers that change in place. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASS[variant]} ${TEXT_CLASS[tone]} ${className}`}
      style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
