import type { ChordSpan, Key, KeySpan } from '@key-and-tempo/contract';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { lastAtOrBefore } from '@/features/theory/bars';
import { triadId } from '@/features/theory/chords';
import { type ChordShare, chordShares } from '@/features/theory/chordShares';
import { isSameKey, keyName } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import { chordGridLayout, rowsOf } from '../../gridLayout';
import { TileGrid } from '../../TileGrid';
import type { ChordChoice } from '../../viewStore';
import { ChordCard } from './ChordCard';

interface ChordsPanelProps {
  musicKey: Key;
  /** The song's own chords, when they are known. */
  spans: ChordSpan[] | null;
  keys: KeySpan[];
  width: number;
  onOpen: (choice: ChordChoice) => void;
}

/** A window this large both ways, at normal text size, has height to spare for taller cards. */
const SPACIOUS_FROM = 700;

export function ChordsPanel({
  musicKey,
  spans,
  keys,
  width,
  onOpen,
}: ChordsPanelProps): ReactElement {
  const textScale = useTextScale();
  const window = useWindowDimensions();
  const isSpacious = Math.min(window.width, window.height) >= SPACIOUS_FROM * textScale;
  const layout = chordGridLayout(width, textScale, isSpacious);
  const { diatonic, others } = chordShares(spans ?? [], musicKey, keys);

  const triadAt = useMemo(() => {
    const starts = spans?.map(({ startSec }) => startSec) ?? [];
    return (sec: number): string | null => {
      const { root = null, quality = null } = spans?.[lastAtOrBefore(starts, sec)] ?? {};
      return root === null || quality === null ? null : triadId({ root, quality });
    };
  }, [spans]);

  /** A card's sheet steps through the chords that are numbered in the same key. */
  function cards(shares: ChordShare[], key: Key, testID: string): ReactElement[] {
    const chords = [{ key: musicKey, shares: diatonic }, ...others]
      .filter((group) => isSameKey(group.key, key))
      .flatMap((group) => group.shares.map(({ chord }) => chord));
    return shares.map(({ chord, share }) => (
      <ChordCard
        key={triadId(chord)}
        testID={testID}
        chord={chord}
        share={spans ? share : null}
        size={layout.size}
        isTall={isSpacious}
        triadAt={triadAt}
        onPress={() => onOpen({ chords, index: chords.indexOf(chord), shapeKey: key, capoFret: 0 })}
      />
    ));
  }

  return (
    <>
      <TileGrid layout={layout}>{cards(diatonic, musicKey, 'chord-card')}</TileGrid>
      {others.map(({ key, shares }) => (
        <View key={keyName(key)} className="gap-2 pt-2">
          <Text role="heading" aria-level={2} variant="section" tone="faint">
            Also in this song{isSameKey(key, musicKey) ? '' : `, in ${keyName(key)}`}
          </Text>
          <TileGrid fromLeft layout={rowsOf(shares.length, layout.columns)}>
            {cards(shares, key, 'other-chord')}
          </TileGrid>
        </View>
      ))}
    </>
  );
}
