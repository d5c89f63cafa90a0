import type { Key } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Group } from '@/components/Group';
import { Text } from '@/components/Text';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { type CapoPosition, capoPositions, transposeKey } from '@/features/theory/capo';
import { spoken } from '@/features/theory/keys';

import { Transposer } from './Transposer';

export function CapoPanel(props: { analysis: LocalAnalysis; musicKey: Key }): ReactElement {
  const { analysis, musicKey } = props;
  const transposed = transposeKey(musicKey, analysis.transposeSemitones);
  return (
    <>
      <Transposer id={analysis.id} semitones={analysis.transposeSemitones} result={transposed} />
      <Group footnote="With the capo on that fret, these open shapes sound in the key above.">
        {capoPositions(transposed).map((position) => (
          <CapoRow key={position.fret} {...position} />
        ))}
      </Group>
    </>
  );
}

function CapoRow({ fret, shapes }: CapoPosition): ReactElement {
  const names = spoken(shapes.map(({ name }) => name).join(', '));
  return (
    <View
      accessible
      role="group"
      testID="capo-row"
      aria-label={`Capo ${fret}, ${shapes[0].name} shapes: ${names}`}
      className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2"
    >
      <View>
        <Text variant="row">Capo {fret}</Text>
        <Text variant="detail" tone="faint">
          {shapes[0].symbol} shapes
        </Text>
      </View>
      <View className="shrink flex-row flex-wrap gap-1.5">
        {shapes.map(({ place: { numeral }, symbol }) => (
          <View key={numeral} className="min-w-12 items-center rounded-md bg-inset px-2 py-1">
            <Text variant="caption" tone="faint">
              {numeral}
            </Text>
            <Text variant="label">{symbol}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
