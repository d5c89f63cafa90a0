import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { usePagePadding } from '@/components/layout/pageMetrics';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeScope';

import { useIsLandscapePhone } from '@/components/layout/useIsLandscapePhone';

/** What the page leaves free for the disc: below it, or in landscape at its side. */
export const DISC_CLEARANCE = 88;

interface RecordDiscProps {
  isTaking: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Stands above the tab bar, so Stop is where Record was, however the page scrolls. */
export function RecordDisc({ isTaking, disabled, onPress }: RecordDiscProps): ReactElement | null {
  const { shadows } = useTheme();
  const { paddingBottom, paddingRight } = usePagePadding();
  const isBeside = useIsLandscapePhone();
  if (!useIsFocused()) return null;
  const label = isTaking ? 'Stop recording' : 'Start recording';
  return (
    <Touchable
      aria-label={label}
      meaning={label}
      className={`absolute h-22 w-22 items-center justify-center self-center rounded-full ${isTaking ? 'bg-danger-fill' : 'bg-accent-fill'}`}
      style={[
        { bottom: paddingBottom, boxShadow: shadows.bar },
        isBeside && { right: paddingRight },
      ]}
      disabled={disabled}
      onPress={onPress}
    >
      {isTaking ? (
        <View className="h-7 w-7 rounded-[6px] bg-on-fill" />
      ) : (
        <Icon name="microphone" size={40} color="on-fill" />
      )}
    </Touchable>
  );
}
