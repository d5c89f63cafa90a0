import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface SwipeToDeleteProps {
  /** The list reuses this view for other rows, which must not inherit an open swipe. */
  rowId: string;
  onDelete: () => Promise<unknown>;
  /** While swiped, the row must ignore presses: on web a swipe also presses it. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({ rowId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === rowId;
  const isLeftOpen = swipedId !== null && !isSwiped;

  useEffect(() => {
    if (isLeftOpen) swipeable.current?.close();
  }, [isLeftOpen]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(rowId)}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={() => (
        <View className="w-22 items-center justify-center">
          {isSwiped && (
            <Touchable
              aria-label="Delete"
              className="h-13 w-13 items-center justify-center rounded-full bg-danger-fill"
              onPress={() => onDelete().then(() => swipeable.current?.close())}
            >
              <Icon name="delete" color="on-fill" />
            </Touchable>
          )}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}
