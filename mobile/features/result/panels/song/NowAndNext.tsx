import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePlayback } from '@/features/player/PlaybackProvider';
import { lastAtOrBefore } from '@/features/theory/bars';
import type { Chart, ChordChange } from '@/features/theory/chart';
import { spokenChordName } from '@/features/theory/chords';
import { isSameKey, spoken } from '@/features/theory/keys';
import { useTheme } from '@/theme/ThemeScope';
import { useTextScale } from '@/theme/useTextScale';

import type { PanelScroll } from '../../layout/panelScroll';
import type { ChordChoice } from '../../viewStore';
import { ChordSymbol } from '../chords/ChordSymbol';
import { symbolWidth } from '../chords/chordType';
import { GuitarDiagram } from '../chords/GuitarDiagram';

interface NowAndNextProps {
  chart: Chart;
  width: number;
  scroll: PanelScroll;
  onOpen: (choice: ChordChoice) => void;
}

const GAP = 8;
const PADDING = 8;
const NOW_SHARE = 0.57;
/** The tiles stay pinned, so they take this share of the page and leave the rest to the chart. */
const HEIGHT = { share: 0.24, least: 76, most: 190 };
/** Their captions grow with the text size only this far: the chords are large already. */
const LARGEST_TEXT = 1.4;
/** A chord may change this far from the barline that it belongs to. */
const EARLY_SEC = 0.2;

export function NowAndNext({ chart, width, scroll, onOpen }: NowAndNextProps): ReactElement {
  const { changes, setting, capoFret } = chart;
  const starts = useMemo(() => changes.map(({ startSec }) => startSec), [changes]);
  const now = usePlayback(({ positionSec }) => Math.max(lastAtOrBefore(starts, positionSec), 0));
  // In a loop, what follows the last chord is the first.
  const next = usePlayback(({ loop, positionSec }) => {
    const ahead = changes[now + 1]?.chord ? now + 1 : now + 2;
    const wraps = loop && positionSec < loop.endSec && !(starts[ahead] < loop.endSec - EARLY_SEC);
    return wraps ? lastAtOrBefore(starts, loop.startSec + EARLY_SEC) : ahead;
  });
  const pageHeight = useStore(scroll.store, (state) => state.height);
  const scale = Math.min(useTextScale(), LARGEST_TEXT);
  const height = Math.round(
    Math.max(Math.min(HEIGHT.share * pageHeight, HEIGHT.most, width / 3), HEIGHT.least),
  );
  const nowWidth = NOW_SHARE * (width - GAP);

  function open({ chord, shapeKey }: ChordChange): void {
    const inKey = changes.filter((change) => isSameKey(change.shapeKey, shapeKey));
    const bySymbol = new Map(inKey.flatMap(({ chord }) => (chord ? [[chord.symbol, chord]] : [])));
    const chords = [...bySymbol.values()];
    const index = chords.findIndex(({ symbol }) => symbol === chord?.symbol);
    onOpen({ chords, index, shapeKey, capoFret });
  }

  const tile = { height, scale, onOpen: open };
  return (
    <View className="gap-1.5 pb-2">
      <View className="flex-row" style={{ gap: GAP }}>
        <ChordTile isNow change={changes[now]} width={nowWidth} {...tile} />
        <ChordTile change={changes[next]} width={width - GAP - nowWidth} {...tile} />
      </View>
      {setting && (
        <Text
          testID="chart-setting"
          aria-label={spoken(setting)}
          variant="section"
          tone="gold"
          allowFontScaling={false}
          style={{ fontSize: 13 * scale, lineHeight: 18 * scale }}
        >
          {setting}
        </Text>
      )}
    </View>
  );
}

const Diagram = memo(GuitarDiagram);

interface ChordTileProps {
  isNow?: boolean;
  /** Undefined after the last chord. */
  change: ChordChange | undefined;
  width: number;
  height: number;
  scale: number;
  onOpen: (change: ChordChange) => void;
}

function ChordTile({ isNow, change, width, height, scale, onOpen }: ChordTileProps): ReactElement {
  const { colors, shadows } = useTheme();
  const chord = change?.chord ?? null;
  // The name changes with the sound, and the costlier diagram just after it.
  const drawn = useDeferredValue(chord);
  const label = isNow ? 'Now' : 'Next';
  const diagramSize = Math.min(height - 2 * PADDING, 0.47 * width);
  const textWidth = width - diagramSize - 2 * PADDING - 6;
  const captionSize = Math.min(13 * scale, textWidth / 2.8);
  const size = Math.min((isNow ? 0.56 : 0.36) * height, textWidth / symbolWidth(chord));
  return (
    <Touchable
      aria-label={`${label}: ${change ? spokenChordName(chord) : 'the end'}`}
      accessibilityHint={chord ? 'Shows the chord' : undefined}
      className="flex-row items-center rounded-card bg-card"
      style={{ width, height, padding: PADDING, boxShadow: shadows.card }}
      onPress={() => change?.chord && onOpen(change)}
    >
      <View className="flex-1 self-stretch pl-1">
        <Text
          variant="section"
          tone={isNow ? 'accent' : 'faint'}
          allowFontScaling={false}
          style={{ fontSize: captionSize, lineHeight: 1.2 * captionSize }}
        >
          {label}
        </Text>
        <View className="grow justify-center pb-1">
          {change ? (
            <ChordSymbol
              testID={isNow ? 'chord-now' : 'chord-next'}
              chord={chord}
              size={size}
              color={isNow && chord ? colors.ink : colors.secondary}
            />
          ) : (
            <Text variant="lead" tone="faint" allowFontScaling={false} style={{ fontSize: 18 }}>
              End
            </Text>
          )}
        </View>
      </View>
      {drawn && (
        <View aria-hidden style={{ width: diagramSize }}>
          <Diagram chord={drawn} color={isNow ? colors.accent : colors.secondary} />
        </View>
      )}
    </Touchable>
  );
}
