import { LOW_CONFIDENCE } from '@key-and-tempo/contract';

import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import type { Tone } from '@/theme/tones';

export const USER_SET = { text: 'Set by you', tone: 'gold' } as const;

const NOTABLE_CENTS = 10;

export function keyNote({
  keyOverride,
  keyConfidence,
}: LocalAnalysis): { text: string; tone: Tone } | null {
  if (keyOverride) return USER_SET;
  if (keyConfidence === null) return null;
  if (keyConfidence < LOW_CONFIDENCE) return { text: 'Low confidence', tone: 'caution' };
  return { text: `${Math.round(100 * keyConfidence)}% confidence`, tone: 'good' };
}

export function describeTuning(cents: number | null): string | null {
  if (cents === null || Math.abs(cents) < NOTABLE_CENTS) return null;
  return `Tuned ${Math.round(Math.abs(cents))} cents ${cents < 0 ? 'flat' : 'sharp'}`;
}
