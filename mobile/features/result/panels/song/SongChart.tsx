import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { usePlaybackControls } from '@/features/player/PlaybackProvider';
import { lastAtOrBefore } from '@/features/theory/bars';
import type { Chart, ChartBar } from '@/features/theory/chart';
import { keyName, spoken } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import type { PanelScroll, ScrollState } from '../../layout/panelScroll';
import { ChartBarTile } from './ChartBarTile';
import { BAR_GAP, type BarSize, type ChartRow, KEY_MARK_HEIGHT, layOutChart } from './chartLayout';
import { useFollowing, visibleSpan } from './following';

interface SongChartProps {
  chart: Chart;
  width: number;
  scroll: PanelScroll;
}

/** Rows are mounted this far beyond the screen, ready for a scroll or a screen reader's next step. */
const MOUNT_MARGIN = 280;

export function SongChart({ chart, width, scroll }: SongChartProps): ReactElement {
  const textScale = useTextScale();
  const layout = useMemo(
    () => layOutChart(chart.bars, width, textScale),
    [chart, width, textScale],
  );
  const tops = useMemo(() => layout.rows.map(({ top }) => top), [layout]);
  const [chartTop, setChartTop] = useState<number | null>(null);
  const onPressBar = useFollowing(layout, chartTop, scroll);

  // Until it is placed, the chart makes do with one screen: the one that it is about to show.
  const placedTop = useDeferredValue(chartTop);
  const playback = usePlaybackControls().store;
  const [opening] = useState(() => {
    const { positionSec } = playback.getState();
    const { top, bottom } = visibleSpan(scroll.store.getState());
    const rowTop = layout.rows.findLast(({ bars }) => bars[0].startSec <= positionSec)?.top ?? 0;
    const shift = top >= 0 && rowTop > bottom ? rowTop : 0;
    return { top: top + shift, bottom: bottom + shift };
  });
  function rowAt(state: ScrollState, edge: 'top' | 'bottom', margin: number): number {
    const y = placedTop === null ? opening[edge] : visibleSpan(state)[edge] - placedTop + margin;
    return Math.max(lastAtOrBefore(tops, y), 0);
  }
  const first = useStore(scroll.store, (state) => rowAt(state, 'top', -MOUNT_MARGIN));
  const last = useStore(scroll.store, (state) => rowAt(state, 'bottom', MOUNT_MARGIN));

  return (
    <View>
      <Text variant="detail" tone="faint" className="pb-2">
        {chart.hasBars ? '' : 'No steady beat, so the chords go by time. '}
        Chords are detected and may be wrong.
      </Text>
      <View
        role="group"
        aria-label="Chart"
        style={{ height: layout.height }}
        onLayout={({ nativeEvent }) => setChartTop(nativeEvent.layout.y)}
      >
        {layout.rows.slice(first, last + 1).map((row) => (
          <Row key={row.top} row={row} barSize={layout.barSize} onPressBar={onPressBar} />
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  row: ChartRow;
  barSize: BarSize;
  onPressBar: (bar: ChartBar) => void;
}

const Row = memo(function Row({ row, barSize, onPressBar }: RowProps) {
  const mark = row.newKey && `Changes to ${keyName(row.newKey)}`;
  const { scale } = barSize;
  return (
    <View className="absolute inset-x-0" style={{ top: row.top }}>
      {mark && (
        <View
          className="flex-row items-center gap-2"
          style={{ height: Math.ceil(scale * KEY_MARK_HEIGHT) }}
        >
          <Text
            role="heading"
            aria-level={2}
            aria-label={spoken(mark)}
            variant="section"
            tone="violet"
            allowFontScaling={false}
            style={{ fontSize: 13 * Math.min(scale, 1.7), lineHeight: 18 * scale }}
          >
            {mark}
          </Text>
          <View className="flex-1 border-t border-violet" />
        </View>
      )}
      <View className="flex-row" style={{ gap: BAR_GAP }}>
        {row.bars.map((bar) => (
          <ChartBarTile key={bar.startSec} bar={bar} size={barSize} onPress={onPressBar} />
        ))}
      </View>
    </View>
  );
});
