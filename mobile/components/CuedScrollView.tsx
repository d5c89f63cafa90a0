import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';

import { Icon } from './Icon';
import { EdgeFade } from './layout/EdgeFade';

const CUE_HEIGHT = 28;
/** No more than the content's own padding, so nothing worth a cue. */
const NEGLIGIBLE = 10;

interface CuedScrollViewProps {
  /** The colour behind it. */
  ground: ColorName;
  children: ReactNode;
}

/** Scrolls when it must, and points down for as long as something is hidden there. */
export function CuedScrollView({ ground, children }: CuedScrollViewProps): ReactElement {
  const measures = useRef({ content: 0, visible: Infinity, scrolled: 0 });
  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof measures.current>): void {
    const { content, visible, scrolled } = Object.assign(measures.current, change);
    setHasMore(content - visible - scrolled > NEGLIGIBLE);
  }

  return (
    <View className="shrink">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => note({ visible: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => note({ content })}
        onScroll={({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <>
          <EdgeFade edge="bottom" height={CUE_HEIGHT} color={ground} />
          <View testID="more-below" className="pointer-events-none absolute bottom-0 self-center">
            <Icon name="moreBelow" size={20} color="secondary" />
          </View>
        </>
      )}
    </View>
  );
}
