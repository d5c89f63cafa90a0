import { useWindowDimensions } from 'react-native';

const LOWEST_STACKED_HEIGHT = 500;

/** Too low for the clock, the meter and the disc to sit one above another. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < LOWEST_STACKED_HEIGHT;
}
