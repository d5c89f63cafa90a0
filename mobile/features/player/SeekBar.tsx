import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/features/core/formatDuration';

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (seconds: number) => void;
}

const SCREEN_READER_STEP_SEC = 5;

/** Seeks on a tap, and at the end of a drag. */
export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(1);
  const [drag, setDrag] = useState<{ left: number; pageX: number } | null>(null);

  const secondsAt = (x: number): number => Math.min(Math.max(x / width, 0), 1) * durationSec;
  const shownSec = drag ? secondsAt(drag.pageX - drag.left) : positionSec;
  const progress = `${(100 * shownSec) / (durationSec || 1)}%` as const;

  // `locationX` is only sound at the first touch: Android later measures it from other views.
  const grab = ({ nativeEvent }: GestureResponderEvent): boolean => {
    setDrag({ left: nativeEvent.pageX - nativeEvent.locationX, pageX: nativeEvent.pageX });
    // On Android, true keeps a scroll view from taking the drag.
    return true;
  };
  const move = ({ nativeEvent: { pageX } }: GestureResponderEvent): void =>
    setDrag((current) => current && { ...current, pageX });
  const release = ({ nativeEvent }: GestureResponderEvent): void => {
    onSeek(secondsAt(drag ? nativeEvent.pageX - drag.left : nativeEvent.locationX));
    setDrag(null);
  };

  return (
    <View className="min-w-22 flex-1">
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(positionSec + (actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP_SEC)
        }
        className="z-10 h-11 justify-center web:cursor-pointer web:touch-none"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={move}
        onResponderRelease={release}
        onResponderTerminate={() => setDrag(null)}
      >
        <View
          className="h-1.5 justify-center rounded-full bg-line"
          style={{ pointerEvents: 'none' }}
        >
          <View className="h-full rounded-full bg-ink" style={{ width: progress }} />
          <View className="absolute -ml-2 h-4 w-4 rounded-full bg-ink" style={{ left: progress }} />
        </View>
      </View>
      <View aria-hidden className="-mt-3 select-none flex-row flex-wrap justify-between gap-x-2">
        <Text tabular testID="elapsed" variant="caption" tone="faint">
          {formatDuration(shownSec)}
        </Text>
        <Text tabular variant="caption" tone="faint">
          −{formatDuration(Math.floor(durationSec) - Math.floor(shownSec))}
        </Text>
      </View>
    </View>
  );
}
