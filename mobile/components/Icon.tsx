import { type AndroidSymbol, type SFSymbol, SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeScope';

const SYMBOLS = {
  account: ['person.crop.circle', 'account_circle'],
  add: ['plus', 'add'],
  analyze: ['waveform', 'graphic_eq'],
  back: ['chevron.left', 'chevron_left'],
  chart: ['doc.plaintext', 'description'],
  check: ['checkmark', 'check'],
  close: ['xmark', 'close'],
  delete: ['trash', 'delete'],
  device: ['iphone', 'smartphone'],
  edit: ['pencil', 'edit'],
  expand: ['chevron.down', 'expand_more'],
  file: ['music.note', 'music_note'],
  forward: ['chevron.right', 'chevron_right'],
  history: ['clock', 'history'],
  info: ['info.circle', 'info'],
  lock: ['lock.fill', 'lock'],
  loop: ['repeat', 'repeat'],
  lower: ['arrow.down', 'arrow_downward'],
  microphone: ['mic', 'mic'],
  microphoneOff: ['mic.slash', 'mic_off'],
  moreBelow: ['chevron.down', 'keyboard_arrow_down'],
  offline: ['wifi.slash', 'wifi_off'],
  raise: ['arrow.up', 'arrow_upward'],
  search: ['magnifyingglass', 'search'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'share'],
  signOut: ['rectangle.portrait.and.arrow.right', 'logout'],
  skipBack: ['gobackward.10', 'replay_10'],
  skipForward: ['goforward.10', 'forward_10'],
  sort: ['arrow.up.arrow.down', 'swap_vert'],
  sound: ['speaker.wave.2', 'volume_up'],
  storage: ['internaldrive', 'hard_drive'],
  subtract: ['minus', 'remove'],
  sync: ['arrow.triangle.2.circlepath', 'sync'],
  synced: ['checkmark.icloud', 'cloud_done'],
  theme: ['circle.lefthalf.filled', 'contrast'],
  tuner: ['tuningfork', 'speed'],
  warning: ['exclamationmark.triangle', 'warning'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [ios, material] = SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        // Android draws the symbol as text, which would outgrow its box at large text sizes.
        size={Platform.OS === 'android' ? size / fontScale : size}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}
