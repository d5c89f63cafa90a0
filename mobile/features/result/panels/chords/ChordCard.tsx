import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePlayback } from '@/features/player/PlaybackProvider';
import { type ChordInKey, spokenChord, triadId } from '@/features/theory/chords';
import { useTheme } from '@/theme/ThemeScope';
import { useTextScale } from '@/theme/useTextScale';

import { type CardSize, TEXT_WIDTH } from '../../gridLayout';
import { ChordSymbol } from './ChordSymbol';
import { symbolWidth } from './chordType';
import { GuitarDiagram } from './GuitarDiagram';
import { ROLE_LOOK } from './roleLook';

interface ChordCardProps {
  chord: ChordInKey;
  /** Its share of the song, 0 to 1. Null when the song's chords are not known. */
  share: number | null;
  size: CardSize;
  /** Adds the guitar diagram, and larger type if the card is wide enough. */
  isTall: boolean;
  testID: string;
  triadAt: (sec: number) => string | null;
  onPress: () => void;
}

function describeShare(share: number): string {
  return share > 0 && share < 0.005 ? '<1%' : `${Math.round(100 * share)}%`;
}

/** Every text keeps to one line, which is what makes the cards equally tall. */
export function ChordCard(props: ChordCardProps): ReactElement {
  const { chord, share, size, isTall, testID, triadAt, onPress } = props;
  const { colors } = useTheme();
  const textScale = useTextScale();
  const isLit = usePlayback(
    ({ isPlaying, positionSec }) => isPlaying && triadAt(positionSec) === triadId(chord),
  );
  const { numeral, role } = chord.place;
  const { hue, short } = ROLE_LOOK[role];
  const isRoomy = isTall && size === 'roomy';
  const symbolSize = textScale * (isRoomy ? 40 : 24);
  // A lit card is filled with its hue, on which the card colour reads in both themes.
  const ink = isLit ? colors.card : colors.ink;
  const tinted = { color: isLit ? colors.card : colors[hue] };
  const shareText = share === null ? null : describeShare(share);

  return (
    <Touchable
      testID={testID}
      aria-label={spokenChord(chord)}
      aria-current={isLit || undefined}
      accessibilityState={{ selected: isLit }}
      accessibilityHint={shareText ? `${shareText} of the song` : undefined}
      className={`items-center rounded-card border ${isTall ? 'py-3' : 'py-2'}`}
      // A tint alone is too near the light page to draw the card's edge.
      style={{
        backgroundColor: colors[isLit ? hue : (`${hue}-tint` as const)],
        borderColor: `${colors[hue]}40`,
      }}
      onPress={onPress}
    >
      <Text variant={isRoomy ? 'lead' : 'section'} numberOfLines={1} style={tinted}>
        {numeral}
      </Text>
      <ChordSymbol
        chord={chord}
        size={Math.min(symbolSize, (textScale * TEXT_WIDTH[size]) / symbolWidth(chord))}
        color={ink}
        lineHeight={1.25 * symbolSize}
      />
      <Text
        variant={isRoomy ? 'label' : 'section'}
        numberOfLines={1}
        style={{ color: isLit ? colors.card : colors.secondary }}
      >
        {chord.quality === '7' ? 'dom7' : chord.quality}
      </Text>
      {isTall && (
        <View aria-hidden className="my-2 w-[88%] max-w-[120px] pr-2">
          <GuitarDiagram chord={chord} litBy={isLit ? colors[hue] : undefined} />
        </View>
      )}
      <Text
        variant={isRoomy ? 'section' : 'caption'}
        numberOfLines={1}
        className="mt-1"
        style={[tinted, size === 'compact' && { letterSpacing: -0.4 * textScale }]}
      >
        {size === 'compact' || role === 'secondary dominant' ? short : role}
      </Text>
      {share !== null && (
        <View className="mt-1 w-[78%] items-center gap-0.5">
          <View
            className="h-1 w-full rounded-full"
            style={{ backgroundColor: `${tinted.color}30` }}
          >
            <View
              className="h-full rounded-full"
              style={{ width: `${100 * share}%`, backgroundColor: tinted.color }}
            />
          </View>
          <Text tabular variant="caption" style={{ color: ink }}>
            {shareText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
