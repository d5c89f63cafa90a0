import { useTextScale } from '@/theme/useTextScale';

/** Whether the user's text is too large for the tuner's figures and strings to share their rows. */
export function useIsLargeText(): boolean {
  return useTextScale() > 1.15;
}
