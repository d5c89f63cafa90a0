import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';

import { ThemeScope, useTheme } from '@/theme/ThemeScope';

import { guardPress, TapShield } from './tapGuard';

interface OverlayProps {
  label: string;
  /** Places the content in the window. */
  className: string;
  /** Android's back button, or Escape. */
  onClose: () => void;
  onPressOutside?: () => void;
  children: ReactNode;
}

/** A scrim over the whole app that keeps its content above the keyboard. Mount it to show it. */
export function Overlay(props: OverlayProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={props.label}
      onRequestClose={props.onClose}
    >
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
    </Modal>
  );
}
