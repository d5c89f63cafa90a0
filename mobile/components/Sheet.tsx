import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CuedScrollView } from './CuedScrollView';
import { IconButton } from './IconButton';
import { PageTitle } from './layout/PageTitle';
import { useIsLandscapePhone } from './layout/useIsLandscapePhone';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** The close button, a tap outside, or a drag down. */
  onClose: () => void;
  /** The sheet's actions, which stay in reach while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

const SLIDE_DISTANCE = 160;
const SLIDE = { duration: 220 };
/** A drag closes the sheet if it would pass this distance, had it run on for `COAST_SEC`. */
const CLOSING_DISTANCE = 100;
const COAST_SEC = 0.1;

/** Mount it to show it. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isRoomy = !useIsLandscapePhone();
  const drop = useSharedValue(SLIDE_DISTANCE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY([-6, 6])
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && translationY + COAST_SEC * velocityY > CLOSING_DISTANCE) {
        drop.set(withTiming(height, SLIDE, () => scheduleOnRN(onClose)));
      } else drop.set(withTiming(0, SLIDE));
    });

  return (
    <Overlay
      label={title}
      className="items-center justify-end"
      onClose={onClose}
      onPressOutside={onClose}
    >
      <Animated.View style={[styles.frame, { maxHeight: isRoomy ? '88%' : '97%' }, slide]}>
        <View className="shrink rounded-t-sheet border border-b-0 border-line bg-page">
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="web:cursor-grab">
              <View
                testID="sheet-handle"
                className="mt-2 h-[5px] w-11 self-center rounded-full bg-faint opacity-50"
              />
              <View className={`flex-row items-start gap-3 px-5 ${isRoomy ? 'py-2' : 'pb-1'}`}>
                <PageTitle level={2} title={title} subtitle={subtitle} />
                <IconButton raised icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <CuedScrollView ground="page">
            <View className="gap-3 px-5 py-2">{children}</View>
          </CuedScrollView>
          <View
            className="px-5 pt-2"
            style={{ paddingBottom: Math.max(insets.bottom, isRoomy ? 16 : 8) }}
          >
            {footer}
          </View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 560 } });
