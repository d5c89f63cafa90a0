import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Stands in for the one frame before a view is measured. */
const PHONE_CONTENT_WIDTH = 350;

export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width || PHONE_CONTENT_WIDTH, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
