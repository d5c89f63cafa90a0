import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { type Chord, majorDominantName } from '@/features/theory/chords';
import { spoken } from '@/features/theory/keys';
import type { Tone } from '@/theme/tones';

import { ROLE_LOOK } from './roleLook';

export function ChordFacts({ chord }: { chord: Chord }): ReactElement {
  const { degree, numeral, degreeName, role, notes, effect } = chord;
  const majorDominant = majorDominantName(chord);
  return (
    <Card className="gap-2">
      <Fact
        label="Degree"
        value={`${numeral} · ${degreeName}`}
        reading={`${degree}, ${degreeName}`}
      />
      <Fact label="Function" value={role} tone={ROLE_LOOK[role].hue} />
      <Fact label="Notes" value={notes.join(' – ')} reading={spoken(notes.join(', '))} />
      <Text tone="secondary" className="mt-1 border-t border-line pt-3">
        {effect}
        {majorDominant && ` Songs often use the major V, ${majorDominant}, for a stronger pull.`}
      </Text>
    </Card>
  );
}

interface FactProps {
  label: string;
  value: string;
  /** The value for a screen reader, where it has symbols. */
  reading?: string;
  tone?: Tone;
}

function Fact({ label, value, reading = value, tone }: FactProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${reading}`}
      className="flex-row flex-wrap items-baseline justify-between gap-x-3"
    >
      <Text variant="subtitle" tone="faint">
        {label}
      </Text>
      <Text variant="label" tone={tone} className="shrink">
        {value}
      </Text>
    </View>
  );
}
