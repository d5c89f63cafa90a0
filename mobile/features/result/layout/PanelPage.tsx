import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { hasRoomUnderSummary, type PanelScroll } from './panelScroll';

export interface PageEdges {
  paddingLeft: number;
  paddingRight: number;
  paddingBottom: number;
}

interface PanelPageProps {
  scroll: PanelScroll;
  edges: PageEdges;
  /** What scrolls away above the panel. */
  summary: ReactNode;
  /** The top of the panel, which stays in view. */
  pinned: ReactNode;
  /** Changes when the panel's height has to be found afresh. */
  contentKey: string;
  children: ReactNode;
}

const heightOf = ({ nativeEvent }: LayoutChangeEvent): number => nativeEvent.layout.height;

export function PanelPage(props: PanelPageProps): ReactElement {
  const { scroll, edges, summary, pinned, contentKey, children } = props;
  const { paddingLeft, paddingRight } = edges;
  // The summary can fold only if the panel fills the page, also before it is measured afresh.
  const room = useStore(scroll.store, (state) =>
    hasRoomUnderSummary(state) ? 0 : state.height - (pinned ? state.pinnedHeight : 0),
  );
  // A panel never shrinks while it shows, or a page scrolled to its end would move under the finger.
  const [tallest, setTallest] = useState({ contentKey, height: 0 });
  const keptHeight = tallest.contentKey === contentKey ? tallest.height : 0;

  return (
    <ScrollView
      ref={(view) => scroll.attach(view)}
      testID="result-page"
      stickyHeaderIndices={[1]}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => scroll.report(nativeEvent.contentOffset.y)}
      onLayout={(event) => scroll.store.setState({ height: heightOf(event) })}
    >
      <View
        style={{ paddingLeft, paddingRight }}
        onLayout={(event) => scroll.store.setState({ panelTop: heightOf(event) })}
      >
        {summary}
      </View>
      <View onLayout={(event) => scroll.store.setState({ pinnedHeight: heightOf(event) })}>
        <View className="bg-page pt-2" style={{ paddingLeft, paddingRight }}>
          {pinned}
        </View>
      </View>
      <View style={{ minHeight: Math.max(room, keptHeight) }}>
        <View
          key={contentKey}
          style={edges}
          onLayout={(event) => {
            if (heightOf(event) > keptHeight) setTallest({ contentKey, height: heightOf(event) });
          }}
        >
          {children}
        </View>
      </View>
    </ScrollView>
  );
}
