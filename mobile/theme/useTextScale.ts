import { useWindowDimensions } from 'react-native';

/** The user's text size, where 1 is normal. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
