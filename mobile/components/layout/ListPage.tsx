import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Separator } from '../Group';
import { Text } from '../Text';
import { ListKeeper } from './ListKeeper';
import { PageFrame } from './PageFrame';
import { usePagePadding } from './pageMetrics';

const COLUMN = 'w-full max-w-[640px] self-center';
// FlashList would otherwise hold the old first row in place, and hide a new one above it.
const FOLLOW_NEW_ROWS = { disabled: true };
/** FlashList's default on phones. A browser's is twice that, and a search redraws all those rows. */
const DRAW_DISTANCE = 250;

/**
 * A row's size can be reported after a search has removed or reused the row. FlashList throws on
 * the old index, so the report goes to the row as it is now, if it is still there.
 */
function RowFrame({ onLayout, ...props }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/** A page that draws only the rows in view. Each row is wrapped in a `ListCell`. */
export function ListPage<Item>({
  header,
  ...props
}: FlashListProps<Item> & { header: ReactNode }): ReactElement {
  const padding = usePagePadding();
  const list = useRef<FlashListRef<Item>>(null);
  return (
    <PageFrame>
      <ListKeeper list={list}>
        <FlashList
          ref={list}
          contentContainerStyle={padding}
          progressViewOffset={padding.paddingTop}
          maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
          CellRendererComponent={RowFrame}
          drawDistance={DRAW_DISTANCE}
          keyboardShouldPersistTaps="handled"
          // In a browser any scroll counts as a drag, also the one that a shorter list causes.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          ListHeaderComponent={<View className={`gap-3 ${COLUMN}`}>{header}</View>}
          {...props}
        />
      </ListKeeper>
    </PageFrame>
  );
}

interface ListCellProps {
  /** Shown above the first row of a card. */
  heading?: string;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of an inset card. */
export function ListCell({ heading, isFirst, isLast, children }: ListCellProps): ReactElement {
  const corners = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View className={`${COLUMN} ${isFirst ? 'pt-4' : ''}`}>
      {isFirst && !!heading && (
        <Text role="heading" aria-level={2} variant="section" tone="faint" className="px-4 pb-2">
          {heading}
        </Text>
      )}
      <View className={`overflow-hidden bg-card ${corners}`}>
        {!isFirst && <Separator />}
        {children}
      </View>
    </View>
  );
}
