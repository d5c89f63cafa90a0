import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { lastAtOrBefore } from '@/features/theory/bars';
import type { Chart, ChartBar } from '@/features/theory/chart';
import { keyName, spoken } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import type { PanelScroll } from '../../layout/panelScroll';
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

  // The first frame makes do with the rows in view.
  const margin = chartTop === null ? 0 : MOUNT_MARGIN;
  const rowAt = (y: number): number => Math.max(lastAtOrBefore(tops, y - (chartTop ?? 0)), 0);
  const first = useStore(scroll.store, (state) => rowAt(visibleSpan(state).top - margin));
  const last = useStore(scroll.store, (state) => rowAt(visibleSpan(state).bottom + margin));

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
