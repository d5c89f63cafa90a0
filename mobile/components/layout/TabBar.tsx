import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EdgeFade } from './EdgeFade';
import { TAB_BAR_HEIGHT, tabBarBottom } from './pageMetrics';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Analyze', icon: 'analyze' },
  { route: 'record', label: 'Record', icon: 'microphone' },
  { route: 'tuner', label: 'Tuner', icon: 'tuner' },
  { route: 'history', label: 'History', icon: 'history' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { shadows } = useTheme();
  const bottom = tabBarBottom(insets.bottom);
  return (
    <>
      <EdgeFade edge="bottom" height={bottom + TAB_BAR_HEIGHT} />
      <View
        role="tablist"
        className="absolute w-[92%] max-w-[440px] flex-row self-center rounded-full border border-line bg-card p-[5px]"
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: shadows.bar }}
      >
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index].name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              className={`flex-1 items-center justify-center gap-0.5 rounded-full ${selected ? 'bg-accent-tint' : ''}`}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={icon} color={selected ? 'accent' : 'secondary'} />
              {/* Five labels cannot grow in one capsule, so they keep their size, as on iOS. */}
              <Text
                variant="caption"
                tone={selected ? 'accent' : 'secondary'}
                allowFontScaling={false}
                style={{ fontSize: 11, lineHeight: 14 }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
