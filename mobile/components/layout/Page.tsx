import { createContext, type ReactElement, type ReactNode, use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewProps } from 'react-native';

import { EdgeFade } from './EdgeFade';
import { PageFrame } from './PageFrame';
import { GUTTER, usePagePadding } from './pageMetrics';
import { PageTitle, type PageTitleProps } from './PageTitle';

interface PageProps extends PageTitleProps {
  /** The height of a control that stands above the tab bar. The page ends above it. */
  clearance?: number;
  children: ReactNode;
}

const RevealContext = createContext<(part: View) => void>(() => undefined);

/** A titled page that scrolls, in a column of readable width. */
export function Page({ title, subtitle, clearance, children }: PageProps): ReactElement {
  const padding = usePagePadding();
  const marginBottom = clearance ? padding.paddingBottom + clearance : 0;
  const paddingBottom = clearance ? GUTTER : padding.paddingBottom;
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const frame = useRef<View>(null);
  const scrolled = useRef(0);

  function reveal(part: View): void {
    frame.current?.measure((_x, _y, _width, visible) =>
      part.measureLayout(column.current!, (_left, top, _partWidth, height) => {
        const needed = padding.paddingTop + top + height + paddingBottom - visible;
        if (needed > scrolled.current) scroller.current?.scrollTo({ y: needed });
      }),
    );
  }

  return (
    <PageFrame>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View ref={frame} collapsable={false} className="flex-1" style={{ marginBottom }}>
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[padding, { paddingBottom, flexGrow: 1 }]}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
          >
            <View
              ref={column}
              collapsable={false}
              className="w-full max-w-[640px] grow gap-3 self-center"
            >
              <PageTitle title={title} subtitle={subtitle} />
              <RevealContext value={reveal}>{children}</RevealContext>
            </View>
          </ScrollView>
          {!!clearance && <EdgeFade edge="bottom" height={GUTTER} />}
        </View>
      </KeyboardAvoidingView>
    </PageFrame>
  );
}

/** A part of a `Page` that, on appearing, scrolls the page as far as it takes to show its end. */
export function Revealed(props: ViewProps): ReactElement {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  const hasAppeared = useRef(false);

  function revealOnce(): void {
    if (hasAppeared.current || !part.current) return;
    hasAppeared.current = true;
    reveal(part.current);
  }

  return <View ref={part} onLayout={revealOnce} {...props} />;
}
