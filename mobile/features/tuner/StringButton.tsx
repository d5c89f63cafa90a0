import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeScope';
import { TINT_CLASS } from '@/theme/tones';

import { verdictOfString } from './reading';
import type { InstrumentString } from './strings';
import { toggleLock, useTunerStore } from './tunerStore';
import { VERDICT_LOOKS } from './verdictLook';

interface StringButtonProps {
  string: InstrumentString;
  /** Narrow enough for all strings to share a row, with an icon in place of words. */
  compact: boolean;
}

export function StringButton({ string, compact }: StringButtonProps): ReactElement {
  const { shadows } = useTheme();
  const isLocked = useTunerStore(({ locked }) => locked === string);
  const look = useTunerStore(
    ({ locked, reading }) => VERDICT_LOOKS[verdictOfString(string, locked, reading)],
  );
  const hue = look.advice ? look.hue : isLocked ? 'gold' : undefined;
  const name = `${string.note}${string.octave}`;
  const caption = look.advice?.text ?? `${string.freqHz.toFixed(2)} Hz`;
  const icon = look.advice?.icon ?? (isLocked ? 'lock' : undefined);
  const fill = hue ? TINT_CLASS[hue] : 'bg-card';
  const border = isLocked ? 'border-gold' : 'border-transparent';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLocked}
      aria-label={`${name} string, ${caption}`}
      className={`flex-1 items-center rounded-control border-2 ${compact ? 'py-1' : 'py-3'} ${fill} ${border}`}
      style={{ boxShadow: shadows.card }}
      onPress={() => toggleLock(string)}
    >
      <Text variant={compact ? 'lead' : 'heading'} tone={hue ?? 'ink'}>
        {name}
      </Text>
      {compact ? (
        <View className="h-5 justify-center">
          {icon ? (
            <Icon name={icon} size={16} color={hue} />
          ) : (
            <Text variant="caption" tone="faint">
              {string.freqHz.toFixed(1)}
            </Text>
          )}
        </View>
      ) : (
        <Text variant="detail" tone={hue ?? 'faint'} numberOfLines={1} tabular>
          {caption}
        </Text>
      )}
      {isLocked && !compact && (
        <View className="absolute right-1.5 top-1.5">
          <Icon name="lock" size={16} color="gold" />
        </View>
      )}
    </Touchable>
  );
}
