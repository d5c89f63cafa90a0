import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/features/core/format';
import { usePlayback, usePlaybackControls } from '@/features/player/PlaybackProvider';
import { isWithin, type PlaybackState } from '@/features/player/playbackState';
import { lastAtOrBefore } from '@/features/theory/bars';
import type { ChartBar } from '@/features/theory/chart';
import { spokenChordName } from '@/features/theory/chords';
import { useTheme } from '@/theme/ThemeScope';

import { ChordSymbol } from '../chords/ChordSymbol';
import { symbolWidth } from '../chords/chordType';
import {
  BAR_PADDING,
  type BarSize,
  CHORD_GAP,
  CHORDS_HEIGHT,
  fitChords,
  LABEL_HEIGHT,
} from './chartLayout';

interface ChartBarTileProps {
  bar: ChartBar;
  size: BarSize;
  onPress: (bar: ChartBar) => void;
}

function isLooped(bar: ChartBar, { loop, loopChoice }: PlaybackState): boolean {
  const span = loopChoice ? loopChoice.first : loop;
  return span !== null && isWithin(span, (bar.startSec + bar.endSec) / 2);
}

function barName({ number, startSec }: ChartBar): string {
  return number === null ? formatDuration(startSec) : number === 0 ? 'Pickup' : String(number);
}

/** "Bar 5, A minor, then G major on beat 3". */
function spokenBar(bar: ChartBar): string {
  const chords = bar.chords.map(({ chord, beat }) => {
    const when = beat > 0 && bar.number ? ` on beat ${Math.floor(beat) + 1}` : '';
    return spokenChordName(chord) + when;
  });
  const prefix = bar.number === null ? 'At ' : bar.number > 0 ? 'Bar ' : '';
  const meter = bar.number && bar.beats.length !== 4 ? `${bar.beats.length} beats, ` : '';
  return `${prefix}${barName(bar)}, ${meter}${chords.join(', then ')}`;
}

/** Each bar watches the playback itself, so a barline re-renders two bars and no more. */
export function ChartBarTile({ bar, size, onPress }: ChartBarTileProps): ReactElement {
  const { colors } = useTheme();
  const { pressBar } = usePlaybackControls();
  const isSounding = usePlayback(({ positionSec }) => isWithin(bar, positionSec));
  const isInLoop = usePlayback((state) => isLooped(bar, state));
  const { width, height, scale } = size;
  const fitted = fitChords(bar.chords, size);

  const resting = isInLoop ? colors['accent-tint'] : colors.card;
  const backgroundColor = isSounding ? colors['accent-fill'] : resting;
  const ink = isSounding ? colors['on-fill'] : colors.ink;
  const faint = isSounding ? colors['on-fill'] : colors.faint;
  const restingBeat = isInLoop ? `${colors.accent}55` : colors.line;

  return (
    <Touchable
      testID="bar"
      aria-label={spokenBar(bar) + (isInLoop ? ', in the loop' : '')}
      aria-current={isSounding || undefined}
      accessibilityState={{ selected: isSounding }}
      style={[
        styles.tile,
        { width, height, backgroundColor, borderColor: isInLoop ? colors.accent : backgroundColor },
      ]}
      onPress={() => {
        onPress(bar);
        pressBar(bar);
      }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: faint, fontSize: 11 * scale, lineHeight: LABEL_HEIGHT * scale }}
      >
        {barName(bar)}
      </Text>
      <View style={{ height: CHORDS_HEIGHT * scale, justifyContent: 'center' }}>
        {fitted.lines.map((line, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {line.map(({ chord, beat: from, isHeld }, index) => (
              <ChordSymbol
                key={from}
                chord={chord}
                size={fitted.size}
                color={isHeld || !chord ? faint : ink}
                // A chord is as wide as it is long, so it stands over its first beat.
                style={{
                  flexBasis: 0,
                  flexGrow:
                    fitted.lines.length > 1
                      ? 1
                      : (line[index + 1]?.beat ?? (bar.beats.length || 1)) - from,
                  minWidth: fitted.size * symbolWidth(chord),
                  fontWeight: isHeld || !chord ? '400' : '700',
                }}
              />
            ))}
          </View>
        ))}
      </View>
      <BeatMarks
        bar={bar}
        lit={colors['on-fill']}
        unlit={isSounding ? `${colors['on-fill']}55` : restingBeat}
      />
    </Touchable>
  );
}

/** Apart from the tile, so that a beat re-renders these marks and no more. */
function BeatMarks({
  bar,
  lit,
  unlit,
}: {
  bar: ChartBar;
  lit: string;
  unlit: string;
}): ReactElement {
  const beat = usePlayback(({ positionSec }) =>
    isWithin(bar, positionSec) ? lastAtOrBefore(bar.beats, positionSec) : -1,
  );
  return (
    <View style={styles.beats}>
      {bar.beats.map((sec, index) => (
        <View
          key={sec}
          testID={index === beat ? 'sounding-beat' : undefined}
          style={[styles.beat, { backgroundColor: index === beat ? lit : unlit }]}
        />
      ))}
    </View>
  );
}

const BORDER = 1.5;

// Plain styles, because a page of bars mounts while the song plays.
const styles = StyleSheet.create({
  tile: {
    borderRadius: 10,
    borderWidth: BORDER,
    paddingHorizontal: BAR_PADDING - BORDER,
    paddingTop: 3,
  },
  line: { flexDirection: 'row', gap: CHORD_GAP },
  beats: { flexDirection: 'row', gap: 3, marginTop: 1 },
  beat: { flex: 1, height: 4, borderRadius: 2 },
});
