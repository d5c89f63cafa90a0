import { useWindowDimensions } from 'react-native';

const LOWEST_STACKED_HEIGHT = 500;

/** A window so low that a screen's parts must sit side by side, and bars be packed tightly. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < LOWEST_STACKED_HEIGHT;
}
