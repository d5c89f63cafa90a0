import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type ChordInKey, spokenChord } from '@/features/theory/chords';
import { useTheme } from '@/theme/ThemeScope';
import { TINT_CLASS } from '@/theme/tones';

import type { CardSize } from '../../gridLayout';
import { GuitarDiagram } from './GuitarDiagram';
import { ROLE_LOOK } from './roleLook';

interface ChordCardProps {
  chord: ChordInKey;
  size: CardSize;
  /** Adds the guitar diagram, and larger type if the card is wide enough. */
  isTall: boolean;
  onPress: () => void;
}

/** Every text keeps to one line, which is what makes the cards equally tall. */
export function ChordCard({ chord, size, isTall, onPress }: ChordCardProps): ReactElement {
  const { colors } = useTheme();
  const { hue, short } = ROLE_LOOK[chord.place.role];
  const isRoomy = isTall && size === 'roomy';
  return (
    <Touchable
      testID="chord-card"
      aria-label={spokenChord(chord)}
      className={`items-center rounded-card border px-0.5 ${isTall ? 'py-4' : 'py-2'} ${TINT_CLASS[hue]}`}
      // A tint alone is too near the light page to draw the card's edge.
      style={{ borderColor: `${colors[hue]}40` }}
      onPress={onPress}
    >
      <Text variant={isRoomy ? 'lead' : 'section'} tone={hue} numberOfLines={1}>
        {chord.place.numeral}
      </Text>
      <Text variant={isRoomy ? 'display' : 'heading'} numberOfLines={1}>
        {chord.symbol.replace('dim', '°')}
      </Text>
      <Text variant={isRoomy ? 'label' : 'section'} tone="secondary" numberOfLines={1}>
        {chord.quality}
      </Text>
      {isTall && (
        <View aria-hidden className="my-2 w-[88%] max-w-[132px] pr-2">
          <GuitarDiagram chord={chord} />
        </View>
      )}
      <Text variant={isRoomy ? 'section' : 'caption'} tone={hue} numberOfLines={1} className="mt-1">
        {size === 'compact' ? short : chord.place.role}
      </Text>
    </Touchable>
  );
}
