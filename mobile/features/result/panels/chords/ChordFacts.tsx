import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Chord } from '@/features/theory/chords';
import { spoken } from '@/features/theory/keys';
import type { Tone } from '@/theme/tones';

import { hueOf } from './roleLook';

export function ChordFacts({ chord }: { chord: Chord }): ReactElement {
  const { place, notes } = chord;
  const degreeName = place?.degreeName ?? 'outside the key';
  return (
    <Card className="gap-2">
      {place && (
        <Fact
          label="Degree"
          value={`${place.numeral} · ${degreeName}`}
          reading={`${place.degree ?? place.spokenNumeral}, ${degreeName}`}
        />
      )}
      {place && <Fact label="Function" value={place.role} tone={hueOf(chord)} />}
      <Fact label="Notes" value={notes.join(' – ')} reading={spoken(notes.join(', '))} />
      {place && (
        <Text tone="secondary" className="mt-1 border-t border-line pt-3">
          {place.effect}
        </Text>
      )}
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
