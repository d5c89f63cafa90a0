import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope, useTheme } from '@/theme/ThemeScope';

import { OverlayWindow, type OverlayWindowProps } from './OverlayWindow';
import { guardPress, TapShield } from './tapGuard';

interface OverlayProps extends OverlayWindowProps {
  /** Places the content in the window. */
  className: string;
  onPressOutside?: () => void;
}

/** A scrim over the whole app that keeps its content above the keyboard. Mount it to show it. */
export function Overlay(props: OverlayProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <OverlayWindow label={props.label} onClose={props.onClose}>
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>
          <KeyboardAvoidingView behavior="padding" className={`flex-1 ${props.className}`}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0 bg-scrim"
              onPress={guardPress(props.onPressOutside)}
            />
            {props.children}
          </KeyboardAvoidingView>
          <TapShield />
        </ThemeScope>
      </GestureHandlerRootView>
    </OverlayWindow>
  );
}
