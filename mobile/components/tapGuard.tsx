/**
 * A tap that was not aimed at what it lands on does nothing. That is the second tap of a double tap,
 * and any tap on a control that has only just appeared or changed its meaning.
 *
 * Such a tap misses the control, rather than being dropped by it. So gestures and text fields are
 * covered too, and a test driver, which waits until a control can be hit, needs no sleeps.
 */
import { type ReactElement, useEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { create } from 'zustand';

export const SETTLE_MS = 500;
/** How far from the first tap the second may land. */
const REACH = 28;

interface Spot {
  x: number;
  y: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

const useLastTap = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** A press by keyboard or screen reader has no place. */
function spotOf(event?: GestureResponderEvent): Spot | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : null;
}

function isShielded({ x, y }: Spot): boolean {
  const { spot } = useLastTap.getState();
  return !!spot && Math.abs(x - spot.x) < REACH && Math.abs(y - spot.y) < REACH;
}

function shield(spot: Spot): void {
  useLastTap.setState({ spot });
  const lift = (): void =>
    useLastTap.setState((last) => (last.spot === spot ? { spot: null } : last));
  // Counted from the frame that shows what the tap did, however long that takes to draw.
  requestAnimationFrame(() => setTimeout(lift, SETTLE_MS));
}

/** Wraps the `onPress` of anything that cannot be a `Touchable`. */
export function guardPress(onPress?: PressHandler | null, repeats = false): PressHandler {
  return (event) => {
    const spot = spotOf(event);
    // While the app is busy, a phone finds the second tap's target before the shield is drawn.
    if (spot && isShielded(spot)) return;
    if (spot && !repeats) shield(spot);
    onPress?.(event);
  };
}

/** Covers the place of the last tap. It comes last in the app's root and in each overlay. */
export function TapShield(): ReactElement | null {
  const spot = useLastTap((last) => last.spot);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      collapsable={false}
      className="absolute z-50 select-none web:cursor-pointer"
      style={{ left: spot.x - REACH, top: spot.y - REACH, width: 2 * REACH, height: 2 * REACH }}
      onStartShouldSetResponder={() => true}
    />
  );
}

/** True for a moment after `meaning` first shows, and after each change of it. */
export function useIsNew(meaning: string | undefined): boolean {
  const [settled, setSettled] = useState<string>();
  if (settled !== undefined && settled !== meaning) setSettled(undefined);
  useEffect(() => {
    if (meaning === undefined) return;
    const timer = setTimeout(() => setSettled(meaning), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [meaning]);
  return settled !== meaning;
}
