import type { Chord } from '@/features/theory/chords';
import type { Role } from '@/features/theory/degrees';
import type { Hue } from '@/theme/palettes';

/** Chords at rest are cool, those that leave home are green, and those that pull back are warm. */
export const ROLE_LOOK: Record<Role, { hue: Hue; short: string }> = {
  tonic: { hue: 'accent', short: 'tonic' },
  mediant: { hue: 'teal', short: 'mediant' },
  submediant: { hue: 'violet', short: 'submed.' },
  subdominant: { hue: 'good', short: 'subdom.' },
  dominant: { hue: 'caution', short: 'dominant' },
  'leading tone': { hue: 'danger', short: 'leading' },
  subtonic: { hue: 'danger', short: 'subtonic' },
  'secondary dominant': { hue: 'caution', short: 'secondary' },
  borrowed: { hue: 'violet', short: 'borrowed' },
  chromatic: { hue: 'teal', short: 'chromatic' },
};

export function hueOf({ place }: Chord): Hue {
  return place ? ROLE_LOOK[place.role].hue : 'accent';
}
