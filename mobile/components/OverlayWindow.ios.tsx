import { type ReactElement, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayWindowProps } from './OverlayWindow';

// A Modal is a view controller, and iOS refuses to present one while another is showing or leaving.
// React Native never tries again, so that dialog would stay unseen. This is a plain view.
export function OverlayWindow({ label, onClose, children }: OverlayWindowProps): ReactElement {
  // The keyboard of a field on the screen below would cover the buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View
        aria-label={label}
        entering={FadeIn.duration(200)}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
        // As in a Modal, no touch bubbles up to the screen that rendered it.
        onStartShouldSetResponder={() => true}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
