import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextStyle } from 'react-native';

import type { Chord } from '@/features/theory/chords';

import { splitSymbol, SUFFIX_SIZE } from './chordType';

interface ChordSymbolProps {
  chord: Chord | null;
  /** In points, with the user's text size already counted in. */
  size: number;
  color: string;
  lineHeight?: number;
  style?: TextStyle;
  testID?: string;
}

export function ChordSymbol(props: ChordSymbolProps): ReactElement {
  const { chord, size, color, lineHeight = 1.15 * size, style, testID } = props;
  const { root, suffix } = splitSymbol(chord);
  return (
    <Text
      testID={testID}
      numberOfLines={1}
      // Half a chord name would be a wrong chord, so a wider font shrinks rather than being cut.
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={[{ color, fontSize: size, lineHeight, fontWeight: '700' }, style]}
    >
      {root}
      {suffix !== '' && (
        <Text style={[styles.suffix, { fontSize: SUFFIX_SIZE * size }]}>{suffix}</Text>
      )}
    </Text>
  );
}

// In a browser, smaller type on the same baseline would make the line taller.
const styles = StyleSheet.create({
  suffix: Platform.select({ web: { lineHeight: 0 }, default: {} }),
});
