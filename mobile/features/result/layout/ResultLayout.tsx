import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_BUTTONS_TOP } from '@/components/layout/pageMetrics';

import type { Columns } from './columns';

interface ResultLayoutProps {
  columns: Columns;
  header: ReactNode;
  summary: ReactNode;
  /** The scrolling page of the chosen panel, given the summary where that stands above it. */
  renderPanel: (summary: ReactNode) => ReactNode;
  selector: ReactNode;
  player: ReactNode;
}

/** The selector and the player never scroll, so nothing that they do moves them. */
export function ResultLayout(props: ResultLayoutProps): ReactElement {
  const { columns, header, summary, renderPanel, selector, player } = props;
  const insets = useSafeAreaInsets();
  const { paddingLeft, paddingRight } = columns.sideEdges;
  const paddingTop = insets.top + HEADER_BUTTONS_TOP;
  const paddingBottom = Math.max(insets.bottom, 8);
  const headerBar = (
    <View className="z-10 pb-1" style={{ paddingTop, paddingLeft, paddingRight }}>
      {header}
    </View>
  );

  if (columns.sideWidth === null) {
    return (
      <View className="flex-1 bg-page">
        {headerBar}
        {renderPanel(summary)}
        {player && (
          <View
            className="gap-1 border-t border-line bg-card pt-1"
            style={{ paddingLeft, paddingRight, paddingBottom }}
          >
            {selector}
            {player}
          </View>
        )}
      </View>
    );
  }

  return (
    <View className="flex-1 flex-row bg-page">
      <View style={{ width: columns.sideWidth }}>
        {headerBar}
        <ScrollView contentContainerStyle={{ paddingLeft, paddingRight }}>{summary}</ScrollView>
        <View style={{ paddingLeft, paddingRight, paddingBottom }}>
          <View className="mt-2 rounded-card bg-card p-2">{player}</View>
        </View>
      </View>
      <View className="flex-1">
        <View style={[columns.panelEdges, { paddingTop, paddingBottom: 0 }]}>
          <View className="rounded-full bg-card">{selector}</View>
        </View>
        {renderPanel(null)}
      </View>
    </View>
  );
}
