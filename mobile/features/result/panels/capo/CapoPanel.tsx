import type { Key } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { saveEdit } from '@/features/analyses/analysisActions';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import {
  capoName,
  type CapoPosition,
  capoPositions,
  shapesName,
  transposeKey,
} from '@/features/theory/capo';
import { spokenChordName } from '@/features/theory/chords';
import { keyName, spoken } from '@/features/theory/keys';
import { useTheme } from '@/theme/ThemeScope';
import { useTextScale } from '@/theme/useTextScale';

import type { ChordChoice } from '../../viewStore';
import { GuitarDiagram } from '../chords/GuitarDiagram';
import { Transposer } from './Transposer';

interface CapoPanelProps {
  analysis: LocalAnalysis;
  musicKey: Key;
  hasChart: boolean;
  width: number;
  onOpen: (choice: ChordChoice) => void;
}

/** From this width, at normal text size, a row's chords show their diagrams. */
const DIAGRAMS_FROM = 540;

export function CapoPanel(props: CapoPanelProps): ReactElement {
  const { analysis, musicKey, hasChart, width, onOpen } = props;
  const diagramWidth = width >= DIAGRAMS_FROM * useTextScale() ? Math.min(0.18 * width, 132) : null;
  const { id, capoFret, transposeSemitones } = analysis;
  const footnote = [
    'With the capo on that fret, these open shapes sound in the key above.',
    hasChart && 'Choose a row to see the song’s chart in its shapes, and tap it again to undo.',
  ];
  return (
    <>
      <Transposer analysis={analysis} musicKey={musicKey} />
      <View role="radiogroup" aria-label="Capo position">
        <Group footnote={footnote.filter(Boolean).join(' ')}>
          {capoPositions(transposeKey(musicKey, transposeSemitones)).map((position) => {
            const isChosen = position.fret === capoFret;
            return (
              <CapoRow
                key={position.fret}
                position={position}
                isChosen={isChosen}
                diagramWidth={diagramWidth}
                onChoose={() => saveEdit(id, { capoFret: isChosen ? null : position.fret })}
                onOpen={onOpen}
              />
            );
          })}
        </Group>
      </View>
    </>
  );
}

interface CapoRowProps {
  position: CapoPosition;
  isChosen: boolean;
  diagramWidth: number | null;
  onChoose: () => void;
  onOpen: (choice: ChordChoice) => void;
}

function CapoRow({
  position,
  isChosen,
  diagramWidth,
  onChoose,
  onOpen,
}: CapoRowProps): ReactElement {
  const { fret, shapeKey, shapes } = position;
  const { colors } = useTheme();
  return (
    <View testID="capo-row" className="flex-row flex-wrap items-center gap-x-1 px-3 py-1.5">
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={`${capoName(fret)}, ${spoken(keyName(shapeKey))} shapes`}
        className="grow flex-row items-center gap-2 self-stretch py-1"
        onPress={onChoose}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${isChosen ? 'bg-gold' : 'border-2 border-faint'}`}
        >
          {isChosen && <Icon name="check" size={16} color="card" />}
        </View>
        <View>
          <Text variant="row">{capoName(fret)}</Text>
          <Text variant="detail" tone={isChosen ? 'gold' : 'faint'}>
            {shapesName(shapeKey)}
          </Text>
        </View>
      </Touchable>
      <View className="shrink flex-row flex-wrap gap-1 py-0.5">
        {shapes.map((chord, index) => (
          <Touchable
            key={chord.symbol}
            aria-label={`${spokenChordName(chord)} shape`}
            className="items-center justify-center rounded-md bg-accent-tint px-2 py-1"
            onPress={() => onOpen({ chords: shapes, index, shapeKey, capoFret: fret })}
          >
            <Text variant="caption" tone="secondary">
              {chord.place.numeral}
            </Text>
            <Text variant="label" tone="accent">
              {chord.symbol}
            </Text>
            {diagramWidth && (
              <View aria-hidden className="my-1 pr-2" style={{ width: diagramWidth }}>
                <GuitarDiagram chord={chord} color={colors.accent} />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
