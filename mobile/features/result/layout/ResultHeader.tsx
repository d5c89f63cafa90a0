import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { leavePage } from '@/components/layout/HeaderButtons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { spoken } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import type { PanelScroll } from './panelScroll';

interface ResultHeaderProps {
  analysis: LocalAnalysis;
  scroll: PanelScroll;
  /** The page's actions. On a phone they give way to the folded summary. */
  children: ReactNode;
}

/** The key and tempo have gone under the header once this much of the summary has. */
const FOLDS_AT = 0.4;
const ROOM_FOR_BOTH = 600;
/** Like a navigation bar's title, the line grows with the text size only while it fits the bar. */
const LARGEST_TEXT = 1.25;
/** The gutters, Back and the chevron, in points; and "G♯ minor · 120.0 BPM", in letter heights. */
const BESIDE_LINE = 112;
const LONGEST_LINE = 12.8;

export function ResultHeader({ analysis, scroll, children }: ResultHeaderProps): ReactElement {
  const isFolded = useStore(
    scroll.store,
    ({ y, panelTop }) => panelTop > 0 && y > FOLDS_AT * panelTop,
  );
  const { width } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton raised icon="back" label="Back" onPress={() => leavePage('/history')} />
      {isFolded ? (
        <FoldedSummary analysis={analysis} onPress={scroll.unfold} />
      ) : (
        <View className="flex-1" />
      )}
      {(!isFolded || width >= ROOM_FOR_BOTH) && children}
    </View>
  );
}

function FoldedSummary(props: { analysis: LocalAnalysis; onPress: () => void }): ReactElement {
  const { analysis, onPress } = props;
  const scale = Math.min(useTextScale(), LARGEST_TEXT);
  const { width } = useWindowDimensions();
  const key = currentKey(analysis);
  const bpm = currentBpm(analysis);
  const findings = [key && describeKey(key), bpm && describeBpm(bpm)].filter(Boolean);
  const line = findings.join(' · ') || describeKey(null);
  return (
    <Touchable
      testID="folded-summary"
      aria-label={`${analysis.title}, ${spoken(line)}. Show the summary`}
      className="flex-1 flex-row items-center gap-1 pl-1"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text
          variant="caption"
          tone="faint"
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: 12 * scale, lineHeight: 15 * scale }}
        >
          {analysis.title}
        </Text>
        <Text
          variant="lead"
          numberOfLines={1}
          allowFontScaling={false}
          style={{
            fontSize: Math.min(17 * scale, (width - BESIDE_LINE) / LONGEST_LINE),
            lineHeight: 20 * scale,
          }}
        >
          {line}
        </Text>
      </View>
      <Icon name="expand" size={20} color="accent" />
    </Touchable>
  );
}
