import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFrame } from '@/components/layout/PageFrame';
import { GUTTER, usePagePadding } from '@/components/layout/pageMetrics';

interface ResultLayoutProps {
  hasTwoColumns: boolean;
  heading: ReactNode;
  summary: ReactNode;
  panels: ReactNode;
  player: ReactNode;
}

/** The player keeps its place in the tree in both layouts, so rotating does not stop the song. */
export function ResultLayout(props: ResultLayoutProps): ReactElement {
  const { hasTwoColumns, heading, summary, panels, player } = props;
  const padding = usePagePadding();
  const insets = useSafeAreaInsets();
  const { paddingLeft, paddingRight } = padding;
  return (
    <PageFrame>
      <View className="w-full max-w-[1400px] flex-1 flex-row self-center">
        <View className={hasTwoColumns ? 'w-[44%] max-w-[480px]' : 'flex-1'}>
          <ScrollView
            className={hasTwoColumns ? 'grow-0' : ''}
            contentContainerStyle={[
              padding,
              { paddingBottom: GUTTER },
              hasTwoColumns && { paddingRight: GUTTER / 2, paddingBottom: GUTTER / 4 },
            ]}
          >
            <View className="gap-3">
              {heading}
              {summary}
              {!hasTwoColumns && panels}
            </View>
          </ScrollView>
          {player && (
            <View
              className={`bg-card ${hasTwoColumns ? 'mr-2 mt-2 rounded-card px-4 py-3' : 'border-t border-line pt-2'}`}
              style={
                hasTwoColumns
                  ? { marginLeft: paddingLeft, marginBottom: padding.paddingBottom }
                  : { paddingLeft, paddingRight, paddingBottom: Math.max(insets.bottom, 10) }
              }
            >
              {player}
            </View>
          )}
        </View>
        {hasTwoColumns && (
          <ScrollView
            className="flex-1"
            contentContainerStyle={[padding, { paddingLeft: GUTTER / 2 }]}
          >
            {panels}
          </ScrollView>
        )}
      </View>
    </PageFrame>
  );
}
