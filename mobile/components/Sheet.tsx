import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** The sheet's actions, which stay in reach while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

const SLIDE_DISTANCE = 160;

/** Mount it to show it. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(SLIDE_DISTANCE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 220 })), [drop]);

  return (
    <Overlay
      label={title}
      className="items-center justify-end"
      onClose={onClose}
      onPressOutside={onClose}
    >
      <Animated.View style={[styles.frame, slide]}>
        <View className="shrink rounded-t-sheet border border-b-0 border-line bg-page">
          <View className="mt-2 h-[5px] w-11 self-center rounded-full bg-line" />
          <View className="flex-row items-start gap-3 px-5 pb-2 pt-2">
            <View className="flex-1">
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {subtitle && (
                <Text variant="subtitle" tone="faint">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton raised icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-5 py-2">{children}</View>
          </ScrollView>
          <View className="px-5 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
            {footer}
          </View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 560, maxHeight: '88%' } });
