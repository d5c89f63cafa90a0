import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Freeze } from 'react-freeze';

import type { ListKeeperProps } from './ListKeeper';

/**
 * Holds the list as it was while its screen is covered. A browser gives covered rows no height, so
 * FlashList would lose its place and mount every row in the attempt to fill the screen.
 */
export function ListKeeper({ list, children }: ListKeeperProps): ReactElement {
  const isFocused = useIsFocused();
  useEffect(() => {
    // A scroll that ended under the cover was reported as an offset of 0.
    const scroller = list.current?.getScrollableNode() as Element | undefined;
    if (isFocused) scroller?.dispatchEvent(new Event('scroll'));
  }, [isFocused, list]);
  return <Freeze freeze={!isFocused}>{children}</Freeze>;
}
