import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

/** Where in the target the finger came down, and how far it has moved since. */
export interface Drag {
  downX: number;
  movedX: number;
}

interface DragTargetProps extends Pick<ViewProps, 'className' | 'style'> {
  label: string;
  seconds: number;
  maxSec: number;
  valueText: string;
  /** Null when the drag is over. */
  onDrag: (drag: Drag | null) => void;
  onDrop: (drag: Drag) => void;
  /** A screen reader's swipe: 1 or -1. */
  onStep: (direction: number) => void;
  children: ReactNode;
}

/** A time that a finger drags sideways and a screen reader steps. */
export function DragTarget(props: DragTargetProps): ReactElement {
  const { label, seconds, maxSec, valueText, onDrag, onDrop, onStep, children } = props;
  const down = useRef({ pageX: 0, locationX: 0 });
  // `locationX` is only sound at the first touch: Android later measures it from other views.
  const dragOf = ({ nativeEvent }: GestureResponderEvent): Drag => ({
    downX: down.current.locationX,
    movedX: nativeEvent.pageX - down.current.pageX,
  });

  return (
    <View
      accessible
      // Not `role="slider"`: iOS has no trait for it, and it would override this one.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor(maxSec)}
      aria-valuenow={Math.floor(seconds)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onStep(actionName === 'increment' ? 1 : -1)
      }
      className={`web:cursor-pointer web:touch-none ${props.className}`}
      style={props.style}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        const { pageX, locationX } = event.nativeEvent;
        down.current = { pageX, locationX };
        onDrag(dragOf(event));
        // On Android, true keeps a scroll view from taking the drag.
        return true;
      }}
      onResponderMove={(event) => onDrag(dragOf(event))}
      onResponderRelease={(event) => {
        onDrop(dragOf(event));
        onDrag(null);
      }}
      onResponderTerminate={() => onDrag(null)}
    >
      <View className="flex-1" style={{ pointerEvents: 'none' }}>
        {children}
      </View>
    </View>
  );
}
