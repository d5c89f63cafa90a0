import type { Key } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { diatonicChords } from '@/features/theory/chords';
import { useTextScale } from '@/theme/useTextScale';

import { chordGridLayout } from '../../gridLayout';
import { TileGrid } from '../../TileGrid';
import { ChordCard } from './ChordCard';

interface ChordGridProps {
  musicKey: Key;
  width: number;
  onOpen: (degree: number) => void;
}

/** A window this large both ways, at normal text size, has height to spare for taller cards. */
const SPACIOUS_FROM = 700;

export function ChordGrid({ musicKey, width, onOpen }: ChordGridProps): ReactElement {
  const textScale = useTextScale();
  const window = useWindowDimensions();
  const isSpacious = Math.min(window.width, window.height) >= SPACIOUS_FROM * textScale;
  const layout = chordGridLayout(width, textScale);
  return (
    <TileGrid layout={layout}>
      {diatonicChords(musicKey).map((chord, index) => (
        <ChordCard
          key={index}
          chord={chord}
          size={layout.size}
          isTall={isSpacious}
          onPress={() => onOpen(index + 1)}
        />
      ))}
    </TileGrid>
  );
}
