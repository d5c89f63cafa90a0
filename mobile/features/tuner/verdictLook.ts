import type { IconName } from '@/components/Icon';
import type { Hue } from '@/theme/palettes';

import type { Verdict } from './reading';

interface VerdictLook {
  label: string;
  hue?: Hue;
  /** What the string's own button shows. */
  advice?: { text: string; icon: IconName };
}

export const VERDICT_LOOKS: Record<Verdict, VerdictLook> = {
  none: { label: 'Play a string' },
  flat: { label: 'Flat', hue: 'caution', advice: { text: 'Tune up', icon: 'raise' } },
  inTune: { label: 'In tune', hue: 'good', advice: { text: 'Matched', icon: 'check' } },
  sharp: { label: 'Sharp', hue: 'caution', advice: { text: 'Tune down', icon: 'lower' } },
  wrongString: { label: 'Wrong string?', hue: 'danger' },
};
