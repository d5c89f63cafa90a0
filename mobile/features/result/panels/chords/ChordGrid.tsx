import type { Key } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';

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

export function ChordGrid({ musicKey, width, onOpen }: ChordGridProps): ReactElement {
  const layout = chordGridLayout(width, useTextScale());
  return (
    <TileGrid layout={layout}>
      {diatonicChords(musicKey).map((chord) => (
        <ChordCard
          key={chord.degree}
          chord={chord}
          size={layout.size}
          onPress={() => onOpen(chord.degree)}
        />
      ))}
    </TileGrid>
  );
}
